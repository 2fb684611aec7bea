import { allOf } from '@sealpost/conditions';
import { dailyBackup } from '@sealpost/server/workflows/backups/daily';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { cpSync, readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { LETTER_AND_PHOTO, sendLetterAndPhoto } from '../support/installation';
import { backupOf, newFolder, said } from '../support/operator';
import { openAs, openDelivery } from '../support/recipient';
import { sampleRequests } from '../support/sample-requests';
import { on } from '../support/sending';
import { databaseDump, storedBlobs } from '../support/stored';
import { DAY, startWorld } from '../support/world';

async function restored(world, now = world.clock.now()) {
  const again = await startWorld({ now, keys: world.keys, restoreFrom: await backupOf(world) });
  onTestFinished(again.close);
  return again;
}

test('a restored vault has every row and byte of the original', async ({ world, owner }) => {
  await sampleRequests(world, owner);
  // The upkeep that a server does at its start then finds nothing to change in the restored vault.
  await world.advanceBy(0);
  const again = await restored(world);
  const rows = async (of) =>
    Object.fromEntries(
      Object.entries(await databaseDump(of)).filter(([table]) => /^public\.(?!server_facts)/.test(table)),
    );
  // All but a copy that waits to be downloaded.
  expect(await rows(again)).toEqual({ ...(await rows(world)), 'public.copy_orders': '' });
  expect(await storedBlobs(again)).toEqual(await storedBlobs(world));
});

test('a link that may have been revoked since the backup opens nothing until the release', async ({
  world,
  owner,
}) => {
  const address = await sendLetterAndPhoto(owner);
  const link = await world.linkTo(address);
  const again = await restored(world);
  const open = () => openAs(again, address, link.replace(world.url, again.url));
  await expect(open()).rejects.toMatchObject({ code: 'unavailable' });
  await said(again, { task: 'release' });
  expect((await open()).items).toMatchObject(LETTER_AND_PHOTO);
});

test('a restored vault sends no link until it is released, but owners can sign in', async ({
  world,
  owner,
}) => {
  const overdue = await sendLetterAndPhoto(owner, allOf(on('2027-02-01')));
  await world.settle();
  world.mailbox.unreachable = true;
  const queued = await sendLetterAndPhoto(owner);
  const again = await restored(world, new Date('2027-03-01'));
  await again.advanceBy(3 * DAY);

  expect(again.mailbox.mails).toEqual([]);
  expect((await fetch(`${again.url}/health`)).status).toBe(503);
  const listed = await said(again, { task: 'held' });
  expect(listed).toMatch(/overdue since 2027-02-01T09:00/);
  expect(listed).toMatch(/mail unsent since 2027-01-10/);
  await again.newOwner();

  await said(again, { task: 'release' });
  for (const address of [overdue, queued]) {
    expect((await openDelivery(again, await again.linkTo(address))).items).toMatchObject(LETTER_AND_PHOTO);
  }
  expect((await fetch(`${again.url}/health`)).status).toBe(200);
});

test('a damaged or unfinished backup is refused', async ({ world, owner }) => {
  await owner.addMessage();
  const whole = await backupOf(world);
  const blob = readdirSync(whole, { recursive: true }).find((name) => name.length > 40);
  for (const [damage, message] of [
    [(folder) => rmSync(join(folder, 'manifest.json')), 'not a finished backup'],
    [(folder) => truncateSync(join(folder, 'database.jsonl.gz'), 300), 'is damaged. Nothing was restored'],
    [(folder) => writeFileSync(join(folder, blob), '!', { flag: 'r+' }), 'missing or damaged'],
  ]) {
    const folder = newFolder();
    cpSync(whole, folder, { recursive: true });
    damage(folder);
    await expect(startWorld({ restoreFrom: folder })).rejects.toThrow(message);
  }
  expect(await said(world, { task: 'backup', folder: whole, withBlobs: true })).toMatch('is not empty');
});

test('check and backup both name a blob that a pending delivery has lost', async ({ world, owner }) => {
  await sendLetterAndPhoto(owner, allOf(on('2045-01-01')));
  expect(await said(world, { task: 'check' })).not.toMatch('FAIL');
  const { rows } = await world.context.db.execute('select blob_key from item_versions');
  await world.context.blobs.remove(rows[0].blob_key);
  await world.context.db.execute(`update package_recipients set envelope = 'AQ' || repeat('A', 40)`);

  const report = await said(world, { task: 'check' });
  expect(report).toMatch(new RegExp(`FAIL  Blobs.*${rows[0].blob_key} .*a pending delivery needs`, 's'));
  expect(report).toMatch(/FAIL {2}Envelopes.*package /s);
  expect(await said(world, { task: 'backup', folder: newFolder(), withBlobs: true })).toMatch(
    'has 1 missing or damaged blob',
  );
});

test('the daily backup keeps the last seven days, and the blobs that they name', async () => {
  const world = await startWorld({ extraFeatures: [{ chores: [dailyBackup] }] });
  onTestFinished(world.close);
  const { db, blobs, settings } = world.context;
  const blobKeys = async () => (await db.select().from(itemVersions)).map(({ blobKey }) => blobKey);
  const owner = await world.newOwner();
  await owner.addMessage();
  const [named] = await blobKeys();
  await world.advanceBy(DAY);
  await owner.addMessage();
  const unnamed = (await blobKeys()).find((key) => key !== named);

  await owner.vault.account.remove();
  await world.settle();
  expect(await blobs.size(unnamed)).toBe(0);
  for (let day = 0; day < 6; day++) await world.advanceBy(DAY);
  expect(readdirSync(join(settings.dataDir, 'backups'))).toContain('2027-01-11');
  expect(await blobs.size(named)).toBeGreaterThan(0);

  for (let day = 0; day < 2; day++) await world.advanceBy(DAY);
  expect(readdirSync(join(settings.dataDir, 'backups')).sort()).toEqual(
    [13, 14, 15, 16, 17, 18, 19].map((day) => `2027-01-${day}`),
  );
  expect(await blobs.size(named)).toBe(0);
});

test('a letter that is edited while the blobs are being copied is in the backup', async ({
  world,
  owner,
}) => {
  const letter = await owner.addMessage();
  await owner.activatePackage({ itemIds: [letter.id], conditionTree: allOf(on('2027-02-01')) });
  const { blobs } = world.context;
  await world.advanceBy(1);
  vi.spyOn(blobs, 'read').mockImplementationOnce(async (...range) => {
    await owner.editMessage(letter, 'Second thoughts.');
    await world.settle();
    return blobs.read(...range);
  });
  const again = await restored(world);
  expect(await storedBlobs(again)).toEqual(await storedBlobs(world));
  expect(await said(again, { task: 'check' })).toMatch('ok    Blobs: 1 blob');
});
