import { eq } from 'drizzle-orm';
import { crc32 } from 'node:zlib';
import { selectBlobs } from '../../../features/items/integrity';
import { itemVersions } from '../../../features/items/tables';
import { forEachBlob } from '../../../platform/blobs/for-each-blob';
import type { Context } from '../../../platform/context';
import { copyOut, readBack, type SizedBlob } from '../../../platform/off-site/blob-copies';
import { PlaceUnusable } from '../../../platform/off-site/place';
import { blobPrefix, piecesOf, type SealedPlace } from '../../../platform/off-site/sealed-place';
import { byteProgress, type Say } from '../../../platform/operations/report';
import { DAYS_KEPT } from './prune';
import type { Snapshot } from './snapshots';

/** Few, since each holds pieces in memory on a machine that has little. */
const AT_ONCE = 2;

/**
 * Gives a function that sees to it that the place has a sound copy of each of some blobs. A copy is read back when it is
 * made, and again at every thirtieth backup.
 */
export function blobCopier(
  context: Context,
  place: SealedPlace,
  last: Snapshot | undefined,
  say: Say,
  stopping?: AbortSignal,
) {
  const { db, blobs } = context;
  const turn = ((last?.number ?? 0) + 1) % DAYS_KEPT;
  const trusted = new Set(last?.blobs.filter(({ key }) => crc32(key) % DAYS_KEPT !== turn).map(blobPrefix));

  async function secure(blob: SizedBlob & { checksum: number | null }, sizes: Map<string, number>) {
    stopping?.throwIfAborted();
    const prefix = blobPrefix(blob);
    const pieces = piecesOf(prefix, blob.size);
    const isListed = pieces.every(({ name, storedSize }) => sizes.get(name) === storedSize);
    if (isListed && (trusted.has(prefix) || (await readBack(place, blob)))) return true;
    if (pieces.some(({ name }) => sizes.has(name))) await place.removeAll(prefix);
    if (!(await copyOut(blobs, place, blob, stopping))) return false;
    if (await readBack(place, blob)) return true;
    throw new PlaceUnusable(`What is written to ${place.name} comes back changed.`);
  }

  /** `lacking` counts those that neither side has a sound copy of. Undefined if one was deleted before its turn. */
  return async (named: SizedBlob[]) => {
    const sizes = new Map((await place.list('blobs/')).map(({ name, size }) => [name, size]));
    const checksums = new Map((await selectBlobs(db)).map((blob) => [blobPrefix(blob), blob.checksum]));
    const onBytes = byteProgress(say, 'Copying blobs', named);
    const copied: SizedBlob[] = [];
    let wasDeleted = false;
    await forEachBlob(
      named,
      async (blob) => {
        if (await secure({ ...blob, checksum: checksums.get(blobPrefix(blob)) ?? null }, sizes)) {
          copied.push(blob);
          trusted.add(blobPrefix(blob));
        } else if ((await db.$count(itemVersions, eq(itemVersions.blobKey, blob.key))) === 0)
          wasDeleted = true;
        onBytes(blob.size);
      },
      AT_ONCE,
    );
    return wasDeleted ? undefined : { copied, lacking: named.length - copied.length };
  };
}
