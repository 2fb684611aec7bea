import { uniq } from 'es-toolkit';
import { forEachBlob } from '../../../platform/blobs/for-each-blob';
import { blobPrefix, type SealedPlace } from '../../../platform/off-site/sealed-place';
import { dropCopiesBefore } from './journal-copies';
import { dayOf, readSnapshots, snapshotPrefix } from './snapshots';

/** So whatever is deleted from the vault has left the backups after this many more. */
export const DAYS_KEPT = 30;

/** Keeps the last snapshot of each of the latest days, and removes all that none of them needs. */
export async function prune(place: SealedPlace): Promise<void> {
  const days = new Set<string>();
  const needed = new Set<string>();
  const moments: string[] = [];
  for await (const snapshot of readSnapshots(place)) {
    if (days.size === DAYS_KEPT) break;
    if (days.has(dayOf(snapshot))) continue;
    days.add(dayOf(snapshot));
    moments.push(snapshot.createdAt);
    needed.add(snapshotPrefix(snapshot.number));
    for (const blob of snapshot.blobs) needed.add(blobPrefix(blob));
  }
  const [earliest] = moments.sort();
  if (!earliest) return;

  // Snapshots go first, so that none is left naming a blob that has gone.
  for (const kind of ['snapshots/', 'blobs/']) {
    const prefixes = uniq(
      (await place.list(kind)).flatMap(({ name }) => /^[^/]+\/[^/]+\//.exec(name)?.[0] ?? []),
    );
    await forEachBlob(
      prefixes.filter((prefix) => !needed.has(prefix)),
      (prefix) => place.removeAll(prefix),
    );
  }
  await dropCopiesBefore(place, earliest);
}
