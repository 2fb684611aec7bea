import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { forEachBlob } from '../../../platform/blobs/for-each-blob';
import { createFileOnce, unlessMissing } from '../../../platform/disk';
import { readBack } from '../../../platform/off-site/blob-copies';
import { storeBackupKey } from '../../../platform/off-site/key';
import { openPlace } from '../../../platform/off-site/place';
import { sealedPlace } from '../../../platform/off-site/sealed-place';
import { byteProgress, counted } from '../../../platform/operations/report';
import { OperatorError } from '../../../platform/operator-error';
import type { Settings } from '../../../platform/settings';
import type { Backup } from '../restore';
import { fetchJournal } from './journal-copies';
import { dayOf, dumpOf, readSnapshots, snapshotNumbers } from './snapshots';

/** The newest backup that opens, or the last of one day. Nothing is written. */
export async function findSnapshot(settings: Settings, key: string, day?: string) {
  const place = await sealedPlace(await openPlace(settings), key);
  if ((await snapshotNumbers(place)).length === 0)
    throw new OperatorError(`There is no Sealpost backup in ${place.name}.`);
  const days: string[] = [];
  for await (const snapshot of readSnapshots(place)) {
    if (day === undefined || day === dayOf(snapshot)) return { place, key, snapshot };
    days.push(dayOf(snapshot));
  }
  throw new OperatorError(
    days.length > 0
      ? `There is no backup of ${day}. There is one of each of these days: ${days.join(', ')}.`
      : `That key does not open the backups in ${place.name}. Check each group of it against the sheet.`,
  );
}

export type FoundSnapshot = Awaited<ReturnType<typeof findSnapshot>>;

export async function putKeysBack(settings: Settings, { key, snapshot }: FoundSnapshot): Promise<void> {
  const files = Object.entries(snapshot.keys).map(([name, text]) => ({
    path: join(settings.keysDir, name),
    text,
  }));
  for (const { path, text } of files) {
    const present = await unlessMissing(readFile(path, 'utf8'));
    if (present !== undefined && present.trim() !== text.trim()) {
      throw new OperatorError(
        `${path} is not the key in this backup. Nothing was restored. If no vault needs it, move ${settings.keysDir} away.`,
      );
    }
  }
  for (const { path, text } of files) await createFileOnce(path, text);
  await storeBackupKey(settings, key);
}

export const asBackup = ({ place, snapshot }: FoundSnapshot): Backup => ({
  manifest: snapshot,
  dump: dumpOf(place, snapshot),
  async putFilesBack({ blobs, settings }, say) {
    await fetchJournal(settings, place, snapshot.journal?.id);
    const onBytes = byteProgress(say, 'Copying blobs', snapshot.blobs);
    let lost = 0;
    // One bad copy must not keep a family from all the rest. The scrub finds what is missing, and tells its owner.
    await forEachBlob(snapshot.blobs, async (blob) => {
      if (!(await readBack(place, { ...blob, checksum: null }, blobs))) lost++;
      onBytes(blob.size);
    });
    if (lost > 0)
      say(`The backup has no sound copy of ${counted(lost, 'blob')}. “sealpost check” says which.`);
  },
});
