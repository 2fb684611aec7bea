import { Refusal, type ItemEdit, type NewItem, type UploadState } from '@sealpost/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { withOwner } from '../../features/accounts/owner-lock';
import { requireRoom } from '../usage';
import type { Context, Database, Transaction } from '../../platform/context';
import { discardVersions } from '../../features/items/discard';
import { findItem, isComplete, itemRow, storedItems } from '../../features/items/rows';
import { storeBytes } from '../../features/items/store-bytes';
import { isUploaded, items, itemVersions, type ItemVersion } from '../../features/items/tables';
import { discardUnneeded } from './unneeded-versions';

/** Room for 50,000 of the longest characters. Earlier versions are kept free of charge, so they must stay small. */
const MAX_MESSAGE_BYTES = 4 * 1024 * 1024;

type NewVersion = Pick<NewItem, 'versionId' | 'sizeBytes' | 'encMeta' | 'encFirstLine'>;

interface ItemTarget {
  ownerId: string;
  id: string;
}

async function findVersion(db: Database, { ownerId, id }: ItemTarget, versionId: string) {
  const [found] = await db
    .select({ version: itemVersions })
    .from(itemVersions)
    .innerJoin(items, eq(items.id, itemVersions.itemId))
    .where(and(eq(itemVersions.id, versionId), eq(items.id, id), eq(items.ownerId, ownerId)));
  return found?.version;
}

const uploadState = async (
  db: Database,
  { ownerId, id }: ItemTarget,
  receivedBytes: number,
): Promise<UploadState> => ({
  receivedBytes,
  item: itemRow(await findItem(db, ownerId, id)),
});

/** Answers a repeated call. It must describe the same bytes, or a resumed upload would join two different files. */
function resume(
  tx: Transaction,
  target: ItemTarget,
  begun: ItemVersion | undefined,
  { sizeBytes }: NewVersion,
) {
  if (begun?.sizeBytes !== sizeBytes) throw new Refusal('already_exists');
  return uploadState(tx, target, begun.receivedBytes);
}

async function begin(
  { clock }: Context,
  tx: Transaction,
  target: ItemTarget,
  { versionId, sizeBytes, encMeta, encFirstLine }: NewVersion,
) {
  const [begun] = await tx
    .insert(itemVersions)
    .values({
      id: versionId,
      itemId: target.id,
      sizeBytes,
      encMeta,
      encFirstLine,
      blobKey: randomUUID(),
      touchedAt: clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!begun) throw new Refusal('already_exists');
  return uploadState(tx, target, 0);
}

function requireMessageSize({ sizeBytes }: NewVersion): void {
  if (sizeBytes > MAX_MESSAGE_BYTES) throw new Refusal('too_large', {}, 'That message is too long.');
}

export const createItem = (context: Context, ownerId: string, item: NewItem) =>
  withOwner(context, ownerId, async (tx, owner) => {
    const { id, type, encTitle, wrappedItemKey, versionId, sizeBytes } = item;
    const target = { ownerId, id };
    const [known] = await storedItems(tx, ownerId, [id]);
    if (known) return resume(tx, target, await findVersion(tx, target, versionId), item);

    if (type === 'message') requireMessageSize(item);
    await requireRoom(tx, owner, { items: 1, storageBytes: sizeBytes });
    const now = context.clock.now();
    const [created] = await tx
      .insert(items)
      .values({ id, ownerId, type, encTitle, wrappedItemKey, versionId, createdAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning({ id: items.id });
    if (!created) throw new Refusal('already_exists');
    return begin(context, tx, target, item);
  });

export const createVersion = (context: Context, target: ItemTarget, next: ItemEdit) =>
  withOwner(context, target.ownerId, async (tx, owner) => {
    const { item, version } = await findItem(tx, target.ownerId, target.id);
    if (item.type !== 'message')
      throw new Refusal('invalid_request', {}, 'Only a message’s content can be edited.');
    const begun = await findVersion(tx, target, next.versionId);
    if (begun) return resume(tx, target, begun, next);

    if (next.baseVersionId && next.baseVersionId !== version.id) throw new Refusal('stale');
    requireMessageSize(next);
    // The latest edit takes the place of any that never finished, so its base is still current at its last byte.
    await discardVersions(context, tx, sql`${eq(itemVersions.itemId, item.id)} and ${not(isUploaded)}`);
    if (!isComplete(version))
      await tx.update(items).set({ versionId: next.versionId }).where(eq(items.id, item.id));
    const growth = next.sizeBytes - (isComplete(version) ? version.sizeBytes : 0);
    if (growth > 0) await requireRoom(tx, owner, { storageBytes: growth });
    return begin(context, tx, target, next);
  });

interface Chunk {
  versionId: string;
  offset: number;
  bytes: AsyncIterable<Buffer>;
}

async function versionAwaiting(db: Database, target: ItemTarget, { versionId, offset }: Chunk) {
  const version = await findVersion(db, target, versionId);
  if (!version) throw new Refusal('not_found');
  if (offset !== version.receivedBytes)
    throw new Refusal('wrong_offset', { receivedBytes: version.receivedBytes });
  return version;
}

/** The bytes are made durable first and acknowledged second. No lock is held while the line or the store is slow. */
export async function appendChunk(context: Context, target: ItemTarget, chunk: Chunk): Promise<UploadState> {
  const begun = await versionAwaiting(context.db, target, chunk);
  const { receivedBytes, checksum } = await storeBytes(context.blobs, begun, chunk.bytes);

  return withOwner(context, target.ownerId, async (tx) => {
    const version = await versionAwaiting(tx, target, chunk);
    if (version.blobKey !== begun.blobKey)
      throw new Refusal('wrong_offset', { receivedBytes: version.receivedBytes });
    const now = context.clock.now();
    await tx
      .update(itemVersions)
      .set({ receivedBytes, checksum, touchedAt: now })
      .where(eq(itemVersions.id, version.id));
    if (receivedBytes === version.sizeBytes) {
      const { item } = await findItem(tx, target.ownerId, target.id);
      await tx.update(items).set({ versionId: version.id, updatedAt: now }).where(eq(items.id, item.id));
      if (item.versionId !== version.id) await discardUnneeded(context, tx, target.ownerId);
    }
    return uploadState(tx, target, receivedBytes);
  });
}
