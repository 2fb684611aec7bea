import { visitDelivery } from '@sealpost/client/recipient';
import { allOf } from '@sealpost/conditions';
import { MAX_THUMBNAIL_BYTES, routes } from '@sealpost/contract';
import { randomBytes } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import { backupOf } from '../support/operator';
import { deviceOf } from '../support/queue-device';
import { addressOf, on } from '../support/sending';
import { databaseDump } from '../support/stored';
import { pickedFile, uploadFile } from '../support/uploading';
import { startWorld } from '../support/world';

const picture = new Uint8Array(randomBytes(3 * 1024));
const addPhoto = ({ vault }) => uploadFile(vault, pickedFile('Lake.jpg', randomBytes(5000), 'image/jpeg'));

async function current({ vault }, { id }) {
  await vault.refresh();
  return vault.contents.itemsById.get(id);
}

async function drawingDevice(owner, draw = async () => picture) {
  const device = await deviceOf(owner);
  device.storage.drawThumbnail = draw;
  await device.restart();
  return device;
}

async function thumbnailOnServer(owner, id) {
  await expect.poll(async () => (await current(owner, { id }))?.hasThumbnail, { timeout: 60_000 }).toBe(true);
  return owner.vault.thumbnails.read(await current(owner, { id }));
}

describe('the thumbnail of a new file', () => {
  test('outlasts a restart offline, and reaches the server only sealed', async ({ world, owner }) => {
    const device = await drawingDevice(owner);
    device.goOffline();
    const id = await device.addFile(randomBytes(1000));
    await expect.poll(() => device.progressOf(id).stagedBytes, { timeout: 60_000 }).toBeGreaterThan(1000);
    const rows = device.storage.rows('uploads', owner.vault.contents.account.id);
    await expect.poll(async () => (await rows.read()).get(id), { timeout: 60_000 }).toContain('encThumbnail');
    await device.restart();
    await device.goOnline();
    expect(await thumbnailOnServer(owner, id)).toEqual(picture);

    await owner.addMessage('For Lily', 'Unmistakable words');
    const stored = Object.values(await databaseDump(world)).join('\n');
    const decoded = Buffer.concat(stored.split(/[^\w-]+/).map((text) => Buffer.from(text, 'base64url')));
    for (const plain of [Buffer.from(picture.subarray(0, 18)), Buffer.from('Unmistakable')]) {
      expect(decoded.includes(plain)).toBe(false);
      for (const encoding of ['utf8', 'hex', 'base64', 'base64url'])
        expect(stored).not.toContain(plain.toString(encoding));
    }
  });

  test('holds up no upload, even one that ends before it is begun or while locked', async ({ owner }) => {
    let finish;
    const drawn = new Promise((resolve) => (finish = resolve));
    const device = await drawingDevice(owner, () => drawn);
    const ids = [];
    for (let count = 0; count < 3; count++) ids.push(await device.addFile(randomBytes(10)));
    await device.untilEmpty();
    device.queue.lock();
    finish(picture);
    for (const id of ids) expect(await thumbnailOnServer(owner, id)).toEqual(picture);
  });

  test('is left out if the file cannot be drawn', async ({ owner }) => {
    const device = await drawingDevice(owner, vi.fn().mockRejectedValue(new Error('Not a picture.')));
    const id = await device.addFile(randomBytes(10));
    await device.untilEmpty();
    expect(await current(owner, { id })).toMatchObject({ uploaded: true });
    expect(await current(owner, { id })).not.toHaveProperty('hasThumbnail');
  });
});

test('one added later changes no item or package, looks like no rollback, and is delivered', async ({
  world,
  owner,
}) => {
  const [ana, photo, unsent] = [await owner.addPerson('Ana'), await addPhoto(owner), await addPhoto(owner)];
  await owner.activatePackage({
    itemIds: [photo.id],
    recipientIds: [ana.id],
    conditionTree: allOf(on('2027-03-01')),
  });
  await owner.vault.refresh();
  const before = owner.vault.sealedVault;
  const other = await owner.openOnAnotherDevice();
  await world.advanceBy(60_000);

  for (const item of [photo, photo, unsent]) await other.thumbnails.add(item, picture);
  await owner.vault.items.rename(unsent, 'Renamed from an older copy');
  await Promise.all([owner.vault.refresh(), other.refresh()]);
  expect(owner.vault.sealedVault.packages).toEqual(before.packages);
  expect(owner.vault.sealedVault.items.find(({ id }) => id === photo.id)).toEqual({
    ...before.items.find(({ id }) => id === photo.id),
    hasThumbnail: true,
  });
  // Sealing is refused while a device suspects that the vault has gone back.
  await owner.addPerson('Leo');

  await world.advanceTo('2027-03-02T00:00:00Z');
  const visit = await visitDelivery(await world.linkTo(addressOf(ana)));
  const pass = await visit.enterCode(await world.codeAfter(addressOf(ana), visit.requestCode));
  const [delivered] = (await visit.open(pass)).items;
  expect(await delivered.thumbnail()).toEqual(picture);
  const { url, headers } = delivered.content;
  expect((await fetch(`${url.replace(photo.id, unsent.id)}/thumbnail`, { headers })).status).toBe(404);
});

test('it is limited in size, backed up, and deleted with its item or account', async ({ world, owner }) => {
  const [one, two] = [await addPhoto(owner), await addPhoto(owner)];
  const { thumbnails } = owner.vault;
  await expect(thumbnails.add(one, new Uint8Array(MAX_THUMBNAIL_BYTES + 1))).rejects.toMatchObject({
    code: 'invalid_request',
  });
  for (const item of [one, two]) await thumbnails.add(item, new Uint8Array(MAX_THUMBNAIL_BYTES));
  const rowsIn = async (server) => (await databaseDump(server))['public.item_thumbnails'];

  const restored = await startWorld({ keys: world.keys, restoreFrom: await backupOf(world) });
  onTestFinished(restored.close);
  expect(await rowsIn(restored)).toEqual(await rowsIn(world));

  await owner.vault.items.remove(one);
  expect(await rowsIn(world)).not.toContain(one.id);
  expect(await rowsIn(world)).toContain(two.id);
  await owner.vault.api.call(routes.deleteAccount, {});
  expect(await rowsIn(world)).toBe('');
});

test('a letter’s first line belongs to one version of its text', async ({ owner }) => {
  const letter = await owner.addMessage('For Lily', `\n Dear Lily,\n\nYou are five. ${'🎂'.repeat(200)}`);
  expect(letter.firstLine).toBe(`Dear Lily, You are five. ${'🎂'.repeat(95)}…`);
  await owner.editMessage(letter, 'Second thoughts.');
  // As a device does that opened the earlier text a moment before.
  await owner.vault.thumbnails.addFirstLine(letter, 'Dear Lily,');
  expect((await current(owner, letter)).firstLine).toBe('Second thoughts.');

  const { upload } = owner.vault.items.prepareMessage({ title: 'Older', text: 'Hello' });
  const { item: older } = await owner.vault.items.reserve({
    item: { ...upload.item, encFirstLine: undefined },
  });
  expect((await current(owner, older)).firstLine).toBeUndefined();
  await owner.vault.thumbnails.addFirstLine(await current(owner, older), 'Hello');
  expect(await current(owner, older)).toMatchObject({ firstLine: 'Hello', updatedAt: older.updatedAt });
});
