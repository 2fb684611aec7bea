// Whether the store still holds what was uploaded. Call these outside a transaction: they read blobs.
import { and, eq, isNotNull, not, type SQL, type SQLWrapper } from 'drizzle-orm';
import { checksumOf, type OnPiece } from '../../platform/blobs/checksum';
import { forEachBlob } from '../../platform/blobs/for-each-blob';
import type { Context, Database } from '../../platform/context';
import { among, amongSelected, updateRows } from '../../platform/database/many-rows';
import { hasCode } from '../../platform/disk';
import { healthCheck } from '../../platform/operations/health';
import { lockOwners } from '../accounts/owner-lock';
import { damageMail } from './damage-mail';
import { isUploaded, items, itemVersions } from './tables';

/** The most that a look just before a send reads through, so that a long video makes no link late. */
const READ_BEFORE_SEND_BYTES = 64 * 1024 * 1024;

/** The blobs of finished uploads. */
export const selectBlobs = (db: Database, where?: SQL) =>
  db
    .select({
      id: itemVersions.id,
      itemId: itemVersions.itemId,
      ownerId: items.ownerId,
      key: itemVersions.blobKey,
      size: itemVersions.sizeBytes,
      checksum: itemVersions.checksum,
      damage: itemVersions.damage,
      writtenOff: itemVersions.writtenOff,
    })
    .from(itemVersions)
    .innerJoin(items, eq(items.id, itemVersions.itemId))
    .where(and(isUploaded, where));

export type StoredBlob = Awaited<ReturnType<typeof selectBlobs>>[number];

export const awaitsRepair = and(isNotNull(itemVersions.damage), not(itemVersions.writtenOff));

/** The blob as it stands now that reading it gave this checksum, or null for too few bytes. */
export function judged(blob: StoredBlob, found: number | null): StoredBlob {
  if (found === null) return { ...blob, damage: 'missing' };
  const checksum = blob.checksum ?? found;
  return found === checksum
    ? { ...blob, checksum, damage: null, writtenOff: false }
    : { ...blob, damage: 'changed' };
}

/** Reads a blob through. Rejects if the store cannot say, as when S3 is out of reach. */
export async function inspect({ blobs }: Context, blob: StoredBlob, onPiece?: OnPiece): Promise<StoredBlob> {
  try {
    return judged(blob, await checksumOf(blobs, blob.key, blob.size, onPiece));
  } catch (error) {
    // A disk answers so for a sector that it can no longer read.
    if (hasCode(error, 'EIO')) return { ...blob, damage: 'changed' };
    throw error;
  }
}

/** Stores what was found, and tells the owners of blobs that were sound until now. */
export async function recordFindings(context: Context, found: StoredBlob[]): Promise<void> {
  if (found.length === 0) return;
  const checkedAt = context.clock.now();
  await context.db.transaction(async (tx) => {
    await lockOwners(tx, found);
    const before = new Map(
      (await selectBlobs(tx, among(itemVersions.id, found))).map((one) => [one.id, one]),
    );
    const rows = found.map((blob) => ({
      ...blob,
      checkedAt,
      writtenOff: blob.damage !== null && (before.get(blob.id)?.writtenOff ?? false),
    }));
    await updateRows(tx, itemVersions, ['checksum', 'checkedAt', 'damage', 'writtenOff'], rows);
    const harmed = found.filter(({ id, damage }) => damage && before.get(id)?.damage === null);
    for (const { key, damage } of harmed) context.log.error({ blob: key, damage }, 'blob is damaged');
    await damageMail.queue(context, tx, harmed);
  });
}

/** Those of the versions that a query selects which a recipient could not open right now, and that are worth waiting for. */
export async function unusableVersions(context: Context, versionIds: SQLWrapper): Promise<string[]> {
  const wanted = and(amongSelected(itemVersions.id, versionIds), not(itemVersions.writtenOff));
  const blobs = await selectBlobs(context.db, wanted).orderBy(itemVersions.sizeBytes);
  const unusable = new Set<string>();
  const news: StoredBlob[] = [];
  let allowance = READ_BEFORE_SEND_BYTES;

  await forEachBlob(blobs, async (blob) => {
    try {
      const isRead = (allowance -= blob.size) >= 0 || blob.damage !== null;
      if (!isRead && (await context.blobs.size(blob.key)) >= blob.size) return;
      const found = await inspect(context, blob);
      if (found.damage) unusable.add(blob.id);
      if (found.damage !== blob.damage) news.push(found);
    } catch (err) {
      context.log.error({ err, blob: blob.key }, 'blob could not be read');
      unusable.add(blob.id);
    }
  });
  await recordFindings(context, news);
  return [...unusable];
}

export const damageProblem = healthCheck(
  'damage',
  'It is put back within the hour if the off-site backup has it. If not, run “sealpost repair” with another backup, or “sealpost write-off”. The disk may be failing.',
  async ({ db }) =>
    (await db.$count(itemVersions, awaitsRepair)) > 0 &&
    'A blob is missing or damaged. “sealpost check” names it.',
);
