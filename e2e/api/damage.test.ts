import { allOf } from '@sealpost/conditions';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { problemsOf } from '../support/damage';
import { said } from '../support/operator';
import { addressOf, lettersAt, newestDelivery, on, scheduleFor } from '../support/sending';
import { subjectsFor } from '../support/verifiers';
import { DAY, HOUR, MINUTE, type World } from '../support/world';

const WARNING = 'Something in your vault needs repair';

/** The vault's only blob. */
async function blobIn({ context: { db, blobs } }: World) {
  const [{ blobKey: key, sizeBytes }] = await db.select().from(itemVersions);
  const bytes = await buffer(await blobs.read(key, 0, sizeBytes));
  const store = (content: Uint8Array) => blobs.remove(key).then(() => blobs.append(key, 0, content));
  return {
    key,
    remove: () => blobs.remove(key),
    flip: () => store(bytes.map((byte, at) => (at === 40 ? byte ^ 1 : byte))),
    putBack: () => store(bytes),
  };
}

test.for(['remove', 'flip'] as const)(
  'a delivery waits for a blob that met a %s since the last scrub, and goes once it is back',
  async (harm, { world, owner }) => {
    const { ana } = await scheduleFor(owner, allOf(on('2027-01-11')));
    await world.advanceBy(HOUR);
    const blob = await blobIn(world);
    await blob[harm]();
    await world.advanceTo('2027-01-11T10:00:00Z');
    expect(await world.mailTo(addressOf(ana))).toEqual([]);
    expect(await newestDelivery(world, owner)).toMatchObject({
      status: 'pending',
      failReason: 'item_damaged',
    });
    expect(await subjectsFor(world, owner)).toContain(WARNING);
    expect(await problemsOf(world)).toMatch('A blob is missing or damaged');

    await blob.putBack();
    await world.advanceBy(5 * MINUTE);
    expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toEqual([
      'A letter: With all my love.',
    ]);
    expect(await problemsOf(world)).toBe('200');
  },
);

test('the scrub reads a blob monthly, and tells of its damage once', async ({ world, owner }) => {
  await owner.addMessage();
  await world.advanceBy(HOUR);
  await (await blobIn(world)).flip();
  await world.advanceBy(29 * DAY);
  expect(await problemsOf(world)).toBe('200');
  await world.advanceBy(DAY);
  await world.advanceBy(HOUR);
  expect(await problemsOf(world)).toMatch('503');
  expect((await subjectsFor(world, owner)).filter((subject) => subject === WARNING)).toHaveLength(1);
});

test('an upload of many chunks has the checksum of its blob, and one without gets it', async ({
  world,
  owner,
}) => {
  const { db } = world.context;
  await owner.addFile('long.bin', randomBytes(10 * 1024 * 1024));
  const [{ checksum }] = await db.select().from(itemVersions);
  await db.update(itemVersions).set({ checksum: null });
  await world.advanceBy(HOUR);
  expect(checksum).not.toBeNull();
  expect(await db.select().from(itemVersions)).toMatchObject([{ checksum, damage: null }]);
});

test('a store that cannot be read fails the scrub, and alarms no owner', async ({ world, owner }) => {
  await owner.addMessage();
  const reading = vi.spyOn(world.context.blobs, 'read').mockRejectedValue(new Error('No route to the store'));
  await expect(world.advanceBy(HOUR)).rejects.toThrow('scrub-blobs');
  expect(await problemsOf(world)).toMatch(/^503 .*scrub-blobs/);
  reading.mockRestore();
  await world.advanceBy(HOUR);
  expect(await problemsOf(world)).toBe('200');
  expect(await subjectsFor(world, owner)).not.toContain(WARNING);
});

test('a blob that is written off holds up nothing', async ({ world, owner }) => {
  const { ana } = await scheduleFor(owner, allOf(on('2027-01-11')));
  const blob = await blobIn(world);
  expect(await said(world, { task: 'write-off', key: blob.key })).toMatch('found no damaged blob');
  await blob.remove();
  await world.advanceBy(DAY);
  expect(await said(world, { task: 'write-off', key: blob.key })).toMatch('Written off');
  await world.advanceBy(5 * MINUTE);
  expect(await world.linksTo(addressOf(ana))).toHaveLength(1);
  expect(await said(world, { task: 'check' })).toMatch('but 1 written off');
  expect(await problemsOf(world)).toBe('200');
});
