import { idSchema, LIVE_STATES } from '@sealpost/contract';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { chunk, sortBy } from 'es-toolkit';
import { awaitsSending, deliveries, deliveryWraps, snapshotItems } from '../features/deliveries/tables';
import { inspect, judged, recordFindings, selectBlobs, type StoredBlob } from '../features/items/integrity';
import { items, itemVersions } from '../features/items/tables';
import { packageItems, packages } from '../features/packages/tables';
import { forEachBlob } from '../platform/blobs/for-each-blob';
import type { Context, Database } from '../platform/context';
import { byteProgress, counted, listed, type Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { copyBlob } from '../workflows/backups/copy-blob';
import { blobsIn, readManifest } from '../workflows/backups/format';

const isDamaged = isNotNull(itemVersions.damage);

/** The versions that a live package or an unsent delivery holds. */
async function awaitedVersions(db: Database): Promise<Set<string>> {
  const rows = await db
    .select({ id: items.versionId })
    .from(packageItems)
    .innerJoin(packages, eq(packages.id, packageItems.packageId))
    .innerJoin(items, eq(items.id, packageItems.itemId))
    .where(inArray(packages.state, LIVE_STATES))
    .union(
      db
        .select({ id: snapshotItems.versionId })
        .from(deliveries)
        .innerJoin(deliveryWraps, eq(deliveryWraps.id, deliveries.id))
        .innerJoin(snapshotItems, eq(snapshotItems.snapshotId, deliveryWraps.snapshotId))
        .where(awaitsSending),
    );
  return new Set(rows.map(({ id }) => id));
}

async function requireNoDamage(db: Database): Promise<void> {
  const damaged = (await selectBlobs(db, isDamaged)).filter(({ writtenOff }) => !writtenOff);
  if (damaged.length === 0) return;
  const awaited = await awaitedVersions(db);
  const lines = sortBy(damaged, [({ id }) => Number(!awaited.has(id))]).map(
    ({ id, key, itemId, damage }) =>
      `${key} of item ${itemId}${awaited.has(id) ? ', which a pending delivery needs,' : ''} ${damage === 'missing' ? 'is missing or cut short' : 'has changed'}`,
  );
  throw new OperatorError(
    `${counted(damaged.length, 'blob')} to put back with “sealpost repair”:${listed(lines)}`,
  );
}

/** Reads every blob through, as fast as the store allows. */
export async function checkBlobs(context: Context, say: Say): Promise<string> {
  const blobs = await selectBlobs(context.db);
  const onBytes = byteProgress(say, 'Reading blobs', blobs);
  let writtenOff = 0;
  for (const batch of chunk(blobs, 1000)) {
    const found: StoredBlob[] = [];
    await forEachBlob(batch, async (blob) =>
      found.push(await inspect(context, blob, (piece) => onBytes(piece.length))),
    );
    await recordFindings(context, found);
    writtenOff += found.filter((blob) => blob.writtenOff).length;
  }
  await requireNoDamage(context.db);
  return `${counted(blobs.length, 'blob')}, none missing or damaged${writtenOff > 0 ? ` but ${writtenOff} written off` : ''}`;
}

export async function repairFromBackup(context: Context, folder: string, say: Say): Promise<void> {
  const copies = new Map((await readManifest(folder)).blobs?.map((copy) => [copy.key, copy]));
  const from = blobsIn(folder);
  const damaged = await selectBlobs(context.db, isDamaged);
  const onBytes = byteProgress(say, 'Copying blobs', damaged);
  const found: StoredBlob[] = [];
  await forEachBlob(damaged, async (blob) => {
    const copy = await copyBlob(blob, from, null, () => undefined).catch(() => undefined);
    if (!copy || copy.sha256 !== copies.get(blob.key)?.sha256 || judged(blob, copy.checksum).damage) return;
    await context.blobs.remove(blob.key);
    await copyBlob(blob, from, context.blobs, onBytes);
    found.push(await inspect(context, blob));
  });
  await recordFindings(context, found);
  say(`Put back ${counted(found.filter(({ damage }) => !damage).length, 'blob')} from ${folder}.`);
  await requireNoDamage(context.db);
}

export async function writeOff({ db }: Context, key: string, say: Say): Promise<void> {
  const written = idSchema.safeParse(key).success
    ? await db
        .update(itemVersions)
        .set({ writtenOff: true })
        .where(and(eq(itemVersions.blobKey, key), isDamaged))
        .returning()
    : [];
  if (written.length === 0) throw new OperatorError(`“sealpost check” has found no damaged blob ${key}.`);
  say('Written off. Deliveries that hold it now go, and their recipients can open everything but this item.');
}
