import { Unreachable, UPLOAD_CHUNK_BYTES } from '@sealpost/client';
import { Refusal, routes } from '@sealpost/contract';
import { randomBytes } from 'node:crypto';
import { describe, expect, test } from '../support/api-test';
import { deviceOf, fillPlan, storedContent } from '../support/queue-device';

const GB = 2 ** 30;
const film = randomBytes(UPLOAD_CHUNK_BYTES + 600_000);
const photo = randomBytes(1000);

/** Adds the film, and loses the connection once its first part is through. */
async function addFilmAndCut(device) {
  device.parts.mockImplementationOnce((...request) => device.sendPart(...request).finally(device.goOffline));
  const id = await device.addFile(film);
  await device.untilStatus(id, 'offline');
  return id;
}

const offsetsSentBy = ({ parts }) => parts.mock.calls.map(([, { query }]) => query.offset);

describe('an upload that was cut', () => {
  test('resumes after a restart, from where the server is', async ({ owner }) => {
    const device = await deviceOf(owner);
    const id = await addFilmAndCut(device);
    await device.restart();
    await device.goOnline();
    await device.untilEmpty();
    expect((await storedContent(owner, id)).equals(film)).toBe(true);
    expect(offsetsSentBy(device).filter((offset) => offset === 0)).toHaveLength(1);
  });

  test('goes on while the vault is locked, and shows as finished at the next unlock', async ({ owner }) => {
    const device = await deviceOf(owner);
    const id = await addFilmAndCut(device);
    device.queue.lock();
    await device.goOnline();
    await device.untilEmpty();
    await device.queue.unlock(device.vault);
    expect(device.vault.contents.items).toMatchObject([{ id, uploaded: true }]);
    expect((await storedContent(owner, id)).equals(film)).toBe(true);
  });

  test('waits for its own account, and takes no room from another', async ({ world, owner }) => {
    const device = await deviceOf(owner);
    device.goOffline();
    const id = await device.addFile(photo);
    await device.untilStatus(id, 'offline');
    device.queue.signOut();
    await device.goOnline();

    const { vault } = await world.newOwner({ name: 'Omar' });
    await device.queue.unlock(vault);
    expect(device.queue.lackOfRoomFor(vault.contents, Array(50).fill(1))).toBeUndefined();
    expect(await storedContent(owner, id)).toBeUndefined();
    device.queue.signOut();

    await device.queue.unlock(device.vault);
    await device.untilEmpty();
    expect(await storedContent(owner, id)).toEqual(photo);
  });
});

test('ciphertext that a crash damaged is never sent', async ({ owner }) => {
  const device = await deviceOf(owner);
  device.goOffline();
  const id = await device.addFile(photo);
  await expect.poll(() => device.storage.parts.size).toBe(1);
  device.queue.stop();
  device.storage.parts.get(id).get(0).fill(0, 500);
  device.calls.mockClear();

  await device.goOnline();
  await device.restart();
  await device.untilStatus(id, 'lost');
  expect(device.progressOf(id).failure.message).toContain('closed before it had finished');
  await device.queue.cancel(device.vault, id);
  await device.untilEmpty();
  expect(device.calls.mock.calls.filter(([{ path }]) => path.startsWith('/items'))).toEqual([]);
  expect(device.parts).not.toHaveBeenCalled();
});

test.for(['rate_limited', 'unavailable', 'disk_full'])(
  'an upload that meets %s is tried again by itself',
  async (code, { owner }) => {
    const device = await deviceOf(owner);
    device.parts.mockRejectedValueOnce(new Refusal(code));
    const id = await device.addFile(photo);
    await device.untilStatus(id, 'busy');
    await device.untilEmpty();
    expect(await storedContent(owner, id)).toEqual(photo);
  },
);

test('many uploads at once all arrive', async ({ owner }) => {
  const device = await deviceOf(owner);
  for (let count = 0; count < 30; count++) await device.addFile(photo);
  await device.untilEmpty();
  expect(device.vault.contents.items.filter(({ uploaded }) => uploaded)).toHaveLength(30);
});

test('an upload that was removed on another device stays stopped until the owner tries again', async ({
  owner,
}) => {
  const device = await deviceOf(owner);
  device.parts.mockImplementationOnce(async (route, request, ...rest) => {
    await owner.vault.refresh();
    await owner.vault.items.remove(owner.vault.contents.items[0]);
    return device.sendPart(route, request, ...rest);
  });
  const id = await device.addFile(photo);
  await device.untilStatus(id, 'refused');
  device.queue.retry(id);
  await device.untilEmpty();
  expect(await storedContent(owner, id)).toEqual(photo);
});

describe('a cancelled upload', () => {
  const usageOf = async ({ vault }) => vault.refresh().then(() => vault.contents.usage);

  test('gives its room back once online, even after a restart', async ({ owner }) => {
    const device = await deviceOf(owner);
    const id = await addFilmAndCut(device);
    await device.queue.cancel(device.vault, id);
    expect(device.storage.parts.size).toBe(0);
    expect(await usageOf(owner)).toMatchObject({ items: 1 });

    await device.restart();
    expect(device.queue.store.getState()).toMatchObject({ queue: [], cancelledIds: [id] });
    expect(device.queue.lackOfRoomFor(device.vault.contents, Array(50).fill(1))).toBeUndefined();
    await device.goOnline();
    await device.untilEmpty();
    expect(await usageOf(owner)).toMatchObject({ items: 0, storageBytes: 0 });
  });

  test('leaves nothing when its request for room was still on its way', async ({ owner }) => {
    const device = await deviceOf(owner);
    const call = device.calls.getMockImplementation();
    let deliver;
    const delivered = new Promise((resolve) => (deliver = resolve));
    device.calls.mockImplementation(async (route, ...rest) => {
      if (route === routes.createItem) await delivered;
      return call(route, ...rest);
    });
    const id = await device.addFile(photo);
    await expect.poll(() => device.calls.mock.lastCall?.[0]).toBe(routes.createItem);
    await device.queue.cancel(device.vault, id);
    await device.vault.refresh();
    deliver();
    await device.untilEmpty();
    expect(await usageOf(owner)).toMatchObject({ items: 0 });
  });

  test('stays, and the owner is told, if only its last reply had been lost', async ({ owner }) => {
    const device = await deviceOf(owner);
    device.parts.mockImplementationOnce(async (...request) => {
      await device.sendPart(...request).finally(device.goOffline);
      throw new Unreachable();
    });
    const id = await device.addFile(photo);
    await device.untilStatus(id, 'offline');
    await device.queue.cancel(device.vault, id);
    await device.goOnline();
    await device.untilEmpty();
    expect(device.events.onCancelledTooLate.mock.calls).toMatchObject([[{ id }]]);
    expect(await storedContent(owner, id)).toEqual(photo);
  });
});

describe('the plan’s limit', () => {
  test('stops uploads with one prompt, and they go by themselves once there is room', async ({ owner }) => {
    const device = await deviceOf(owner);
    device.goOffline();
    const ids = [await device.addFile(photo), await device.addFile(photo)];
    await fillPlan(owner, 50);
    await device.goOnline();
    for (const id of ids) await device.untilStatus(id, 'no-room');
    await expect
      .poll(() => device.events.onNoRoom.mock.calls)
      .toEqual([
        ['The Free plan holds 50 items, and has no room for more. The Personal plan has enough room.'],
      ]);

    await owner.vault.items.remove(owner.vault.contents.items[0]);
    await device.vault.refresh();
    await expect.poll(() => device.queue.store.getState().queue.length, { timeout: 60_000 }).toBe(1);

    await owner.vault.account.setPlan('personal');
    await device.vault.refresh();
    await device.untilEmpty();
    for (const id of ids) expect(await storedContent(owner, id)).toEqual(photo);
    expect(device.events.onNoRoom).toHaveBeenCalledOnce();
  });

  test('is named with what would fit', async ({ owner }) => {
    await fillPlan(owner, 4, 2 * GB);
    await fillPlan(owner, 44);
    const { queue, vault } = await deviceOf(owner);
    const reasonFor = (...sizes) => queue.lackOfRoomFor(vault.contents, sizes)?.message;
    expect(reasonFor(1, 1)).toBeUndefined();
    expect(reasonFor(1, 1, 1)).toBe(
      'The Free plan holds 50 items, so there is room for 2 of these 3. The Personal plan has enough room.',
    );
    expect(reasonFor(GB, 1.5 * GB)).toBe(
      'The Free plan holds 10 GB, of which 2 GB is free. These need 2.5 GB. The Personal plan has enough room.',
    );
    expect(reasonFor(...Array(1000).fill(1))).toContain('Delete something to make room.');
  });
});
