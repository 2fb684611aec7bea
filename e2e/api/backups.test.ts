import { allOf } from '@sealpost/conditions';
import { backUp } from '@sealpost/server/workflows/backups/back-up';
import { dailyBackup } from '@sealpost/server/workflows/backups/daily';
import { runTask } from '@sealpost/server/cli/tasks';
import { cpSync, readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { expect, test } from '../support/api-test';
import { LETTER_AND_PHOTO, sendLetterAndPhoto } from '../support/installation';
import { scratchFolder } from '../support/programs';
import { openAs, openDelivery } from '../support/recipient';
import { sampleRequests } from '../support/sample-requests';
import { on } from '../support/sending';
import { databaseDump, storedBlobs } from '../support/stored';
import { DAY, startWorld } from '../support/world';

function newFolder() {
  const { path, remove } = scratchFolder();
  onTestFinished(remove);
  return path;
}

async function backupOf(world) {
  const folder = newFolder();
  await world.settle();
  await backUp(world.context, folder, { withBlobs: true }, () => undefined);
  return folder;
}

async function restored(world, now = world.clock.now()) {
  const again = await startWorld({ now, keys: world.keys, restoreFrom: await backupOf(world) });
  onTestFinished(again.close);
  return again;
}

async function said(world, call) {
  const lines = [];
  await runTask(world.context, call, (line) => lines.push(line)).catch((error) => lines.push(error.message));
  return lines.join('\n');
}

test('a restored vault has every row and byte of the original', async ({ world, owner }) => {
  await sampleRequests(world, owner);
  const again = await restored(world);
  const rows = async (of) =>
    Object.fromEntries(
      Object.entries(await databaseDump(of)).filter(([table]) => /^public\.(?!server_facts)/.test(table)),
    );
  expect(await rows(again)).toEqual(await rows(world));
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

test('the daily backup keeps the last seven days', async () => {
  const dataDir = newFolder();
  const world = await startWorld({ env: { DATA_DIR: dataDir }, extraFeatures: [{ chores: [dailyBackup] }] });
  onTestFinished(world.close);
  await world.newOwner();
  for (let day = 0; day < 9; day++) await world.advanceBy(DAY);
  expect(readdirSync(join(dataDir, 'backups')).sort()).toEqual(
    [13, 14, 15, 16, 17, 18, 19].map((day) => `2027-01-${day}`),
  );
});
