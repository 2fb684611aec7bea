import { Unreachable } from '@sealpost/client';
import { MAX_FILE_BYTES } from '@sealpost/contract';
import { describe, expect, test } from '../support/api-test';
import { deviceOf, fillPlan } from '../support/queue-device';

/** Every message on the server, as `title: text`. */
async function lettersOf({ vault }) {
  await vault.refresh();
  const messages = vault.contents.items.filter(({ type }) => type === 'message');
  const letters = messages.map(async (item) => `${item.title}: ${await vault.items.readMessage(item)}`);
  return (await Promise.all(letters)).sort();
}

/** A letter whose edit waits on a device that is offline. */
async function editOffline(owner, title = 'A letter', text = 'Mine') {
  const letter = await owner.addMessage('A letter', 'First');
  const device = await deviceOf(owner);
  device.goOffline();
  const id = await device.queue.editMessage(device.vault, letter, { title, text });
  await device.untilStatus(id, 'offline');
  return { letter, device, id };
}

async function editOnBoth(owner) {
  const { letter, device, id } = await editOffline(owner);
  const theirs = await owner.editMessage(letter, 'Theirs');
  await device.goOnline();
  await device.untilStatus(id, 'conflict');
  return { theirs, device, id };
}

test('an edit made offline outlasts a restart, and brings its new title', async ({ owner }) => {
  const { device } = await editOffline(owner, 'A better letter');
  await device.restart();
  await device.goOnline();
  await device.untilEmpty();
  expect(await lettersOf(owner)).toEqual(['A better letter: Mine']);
});

test('an edit of the text keeps a title that was changed elsewhere', async ({ owner }) => {
  const { letter, device } = await editOffline(owner);
  await owner.vault.items.rename(letter, 'Renamed');
  await device.goOnline();
  await device.untilEmpty();
  expect(await lettersOf(owner)).toEqual(['Renamed: Mine']);
});

test('an edit whose last reply was lost is no conflict with itself', async ({ owner }) => {
  const { device } = await editOffline(owner);
  device.parts.mockImplementationOnce(async (...request) => {
    await device.sendPart(...request);
    throw new Unreachable();
  });
  await device.goOnline();
  await device.untilEmpty();
  expect(await lettersOf(owner)).toEqual(['A letter: Mine']);
});

test('an edit that is overtaken halfway does not replace the one that overtook it', async ({ owner }) => {
  const { letter, device, id } = await editOffline(owner);
  device.parts.mockImplementationOnce(async (...request) => {
    await owner.editMessage(letter, 'Theirs');
    return device.sendPart(...request);
  });
  await device.goOnline();
  await device.untilStatus(id, 'conflict');
  expect(await lettersOf(owner)).toEqual(['A letter: Theirs']);
});

test('of two edits that wait on one device, one is stored and the other kept', async ({ owner }) => {
  const { letter, device } = await editOffline(owner);
  await device.queue.editMessage(device.vault, letter, { title: 'A letter', text: 'From another tab' });
  await device.restart();
  await device.goOnline();
  const statuses = () => Object.values(device.queue.store.getState().progress).map(({ status }) => status);
  await expect.poll(statuses, { timeout: 60_000 }).toEqual(['conflict']);
  const kept = await device.queue.readMessage(device.vault, device.queue.store.getState().queue[0]);
  expect([...(await lettersOf(owner)), `${kept.title}: ${kept.text}`].sort()).toEqual([
    'A letter: From another tab',
    'A letter: Mine',
  ]);
});

test('reading a message that was rewritten elsewhere brings the vault up to date', async ({ owner }) => {
  const letter = await owner.addMessage('A letter', 'First');
  const { vault } = await deviceOf(owner);
  await owner.editMessage(letter, 'Theirs');
  await expect(vault.items.readMessage(letter)).rejects.toThrow();
  expect(await vault.items.readMessage(vault.contents.items[0])).toBe('Theirs');
});

describe('a letter edited on two devices', () => {
  test('keeps both texts across a restart and on a full plan, until there is room for both', async ({
    owner,
  }) => {
    const { device, id } = await editOnBoth(owner);
    await fillPlan(owner, 49);
    await device.restart();
    await device.untilStatus(id, 'conflict');
    await expect(device.queue.keepAsNew(device.vault, id)).rejects.toMatchObject({ code: 'item_limit' });
    expect(device.progressOf(id).status).toBe('conflict');
    expect(await lettersOf(owner)).toEqual(['A letter: Theirs']);

    await device.vault.account.setPlan('personal');
    await device.queue.keepAsNew(device.vault, id);
    await device.untilEmpty();
    expect(await lettersOf(owner)).toEqual(['A letter (other version): Mine', 'A letter: Theirs']);
  });

  test('takes this device’s text only in place of the one that the owner saw, on a full plan too', async ({
    owner,
  }) => {
    const { theirs, device, id } = await editOnBoth(owner);
    await fillPlan(owner, 49);
    const third = await owner.editMessage(theirs, 'Third');
    const again = await device.queue.replaceOther(device.vault, id, theirs);
    await device.untilStatus(again, 'conflict');
    expect(await lettersOf(owner)).toEqual(['A letter: Third']);

    await device.queue.replaceOther(device.vault, again, third);
    await device.untilEmpty();
    expect(await lettersOf(owner)).toEqual(['A letter: Mine']);
  });

  test('stays as the vault has it when the edit is discarded', async ({ owner }) => {
    const { device, id } = await editOnBoth(owner);
    await device.queue.cancel(device.vault, id);
    await device.untilEmpty();
    expect(await lettersOf(owner)).toEqual(['A letter: Theirs']);
  });
});

test('an edit of a letter that was deleted meanwhile can be kept as a new one', async ({ owner }) => {
  const { letter, device, id } = await editOffline(owner);
  await owner.vault.items.remove(letter);
  await device.restart();
  await device.goOnline();
  await device.untilStatus(id, 'conflict');
  expect(await lettersOf(owner)).toEqual([]);
  await device.queue.keepAsNew(device.vault, id);
  await device.untilEmpty();
  expect(await lettersOf(owner)).toEqual(['A letter: Mine']);
});

test('a longer text waits while the plan’s storage is full, and then goes by itself', async ({ owner }) => {
  const { device, id } = await editOffline(owner, 'A letter', 'Much longer');
  await owner.vault.account.setPlan('personal');
  await fillPlan(owner, 5, MAX_FILE_BYTES);
  await owner.vault.account.setPlan('free');
  await device.goOnline();
  await device.untilStatus(id, 'no-room');
  await device.vault.account.setPlan('personal');
  await device.untilEmpty();
  expect(await lettersOf(owner)).toEqual(['A letter: Much longer']);
});
