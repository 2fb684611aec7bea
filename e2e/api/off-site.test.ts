import { itemVersions } from '@sealpost/server/features/items/tables';
import { parseBackupKey, readBackupKey } from '@sealpost/server/platform/off-site/key';
import { openOffSite } from '@sealpost/server/platform/off-site/open';
import { takeLease } from '@sealpost/server/platform/operations/lease';
import { DAYS_KEPT, prune } from '@sealpost/server/workflows/backups/off-site/prune';
import {
  dumpOf,
  manifestName,
  newestSnapshot,
  snapshotNumbers,
} from '@sealpost/server/workflows/backups/off-site/snapshots';
import { tryRestoring } from '@sealpost/server/workflows/backups/trial-restore';
import { hostingFeature } from '@sealpost/server/workflows/hosting/feature';
import { randomBytes } from 'node:crypto';
import { readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { filesUnder, flipBit, problemsOf } from '../support/damage';
import { newFolder, said } from '../support/operator';
import { subjectsFor } from '../support/verifiers';
import { DAY, HOUR, START, startWorld } from '../support/world';

/** A server whose first backup, of an empty vault, is made. Only its chores run, so that no test hangs on real time. */
async function startBackedUp() {
  const BACKUP_DIR = newFolder();
  const world = await startWorld({
    env: { BACKUP_DIR },
    extraFeatures: [{ ...hostingFeature(), duties: [] }],
  });
  onTestFinished(world.close);
  await world.advanceBy(1);
  const folder = join(BACKUP_DIR, 'sealpost-backup');
  const copies = () => filesUnder(join(folder, 'blobs')).sort();
  return { world, folder, copies, place: await openOffSite(world.context.settings) };
}

test('a daily backup copies only what is new, shows its holder nothing, and mends either side', async () => {
  const { world, folder, copies, place } = await startBackedUp();
  const { db, blobs, settings } = world.context;
  expect(await problemsOf(world)).toMatch('The successor’s sheet has not been made');
  const key = await readBackupKey(settings);
  expect(await said(world, { task: 'sheet' })).toContain(`Backup key: ${key}`);
  expect(parseBackupKey(key.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o'))).toBe(key);
  expect(await problemsOf(world)).toBe('200');

  const owner = await world.newOwner();
  await owner.addFile('film.mp4', randomBytes(2_500_000));
  await world.advanceBy(DAY);
  const [{ blobKey, sizeBytes }] = await db.select().from(itemVersions);
  const sound = await buffer(await blobs.read(blobKey, 0, sizeBytes));
  const pieces = copies();
  expect(pieces).toHaveLength(2);
  const everything = Buffer.concat(filesUnder(folder).map((path) => readFileSync(path)));
  for (const known of [owner.email, key, sound.subarray(100, 132), gzipSync('').subarray(0, 8)])
    expect(everything.includes(known)).toBe(false);

  // The vault loses the blob, and the scrub puts it back before anyone need be told.
  await blobs.remove(blobKey);
  await world.advanceBy(HOUR);
  expect((await buffer(await blobs.read(blobKey, 0, sizeBytes))).equals(sound)).toBe(true);
  expect(await subjectsFor(world, owner)).not.toContain('Something in your vault needs repair');

  const inodes = () => pieces.map((path) => [statSync(path).ino, statSync(path).mtimeMs]);
  const before = inodes();
  await owner.addMessage();
  await world.advanceBy(DAY);
  expect([inodes(), copies().length, await snapshotNumbers(place)]).toEqual([before, 3, [3, 2, 1]]);

  // The backup's copy is cut short, and is made again.
  writeFileSync(pieces[0], 'rot');
  expect(await said(world, { task: 'off-site-backup' })).toMatch(/2 blobs .* It passed a trial restore/);
  expect([statSync(pieces[0]).size > 2_000_000, await snapshotNumbers(place)]).toEqual([true, [4, 2, 1]]);

  // Where both sides are damaged, nothing is put back and the damage is told.
  flipBit(pieces[1], 50);
  await blobs.remove(blobKey);
  await world.advanceBy(HOUR);
  expect([await blobs.size(blobKey), await problemsOf(world)]).toEqual([
    0,
    expect.stringMatching('A blob is missing'),
  ]);
});

test('an erased account has left the backups after 30 more', async () => {
  const { world, folder, copies, place } = await startBackedUp();
  const owner = await world.newOwner();
  await owner.addMessage();
  await world.advanceBy(DAY);
  await owner.vault.account.remove();
  await world.advanceBy(DAY);

  // Further days are as this one, so its snapshot stands for them.
  const latest = await newestSnapshot(place);
  const addDay = (day: number) =>
    place.putJson(manifestName(2 + day), {
      ...latest,
      createdAt: new Date(Date.parse(START) + (1 + day) * DAY),
    });
  for (let day = 2; day < DAYS_KEPT; day++) await addDay(day);
  await prune(place);
  expect([copies().length, (await snapshotNumbers(place)).at(-1)]).toEqual([1, 2]);
  await addDay(DAYS_KEPT);
  await prune(place);
  expect([copies().length, (await snapshotNumbers(place)).at(-1)]).toEqual([0, 3]);
  expect(filesUnder(folder).filter((path) => path.includes('snapshots/2/'))).toEqual([]);
});

test('a backup that could not be restored, or has nowhere sound to go, fails', async () => {
  const { world, folder, place } = await startBackedUp();
  const { db, settings } = world.context;
  await (await world.newOwner()).addMessage();
  await world.advanceBy(DAY);
  const dump = dumpOf(place, await newestSnapshot(place));
  const lines = gunzipSync(await buffer(dump.read()))
    .toString()
    .trim()
    .split('\n');
  const tryWith = (changed: string[]) =>
    tryRestoring(db, {
      ...dump,
      entries: changed.length,
      read: () => Readable.from([gzipSync(changed.join('\n'))]),
    });
  const isOwner = (line: string) => JSON.parse(line).table === 'users';
  await expect(tryWith(lines.filter((line) => !isOwner(line)))).rejects.toMatchObject({
    cause: { code: '23503' },
  });
  await expect(tryRestoring(db, { ...dump, entries: dump.entries + 1 })).rejects.toThrow('is damaged');

  const endLease = await takeLease(db, 'off-site-backup');
  expect(await said(world, { task: 'off-site-backup' })).toMatch('under way already');
  await endLease();

  const keyFile = join(settings.keysDir, 'backup.key');
  const key = readFileSync(keyFile);
  writeFileSync(keyFile, '0'.repeat(32));
  expect(await said(world, { task: 'off-site-backup' })).toMatch('do not open with');
  expect(await snapshotNumbers(place)).toEqual([2, 1]);
  writeFileSync(keyFile, key);

  // A disk that is not mounted leaves an empty folder. Only the operator can say that it is a new disk.
  renameSync(folder, `${folder}-away`);
  await expect(world.advanceBy(DAY)).rejects.toMatchObject({
    cause: { message: expect.stringMatching('earlier backups are gone') },
  });
  expect(await problemsOf(world)).toMatch('off-site-backup');
  expect(await said(world, { task: 'off-site-backup' })).toMatch('It passed a trial restore');
  expect(await problemsOf(world)).not.toMatch('off-site-backup');
});
