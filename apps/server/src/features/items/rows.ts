import { Refusal, type ItemRow } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { hasThumbnail, items, itemVersions, type Item, type ItemVersion } from './tables';

interface StoredItem {
  item: Item;
  /** The current one. */
  version: ItemVersion;
  hasThumbnail: boolean;
}

export function storedItems(db: Database, ownerId: string, ids: string[]): Promise<StoredItem[]> {
  return db
    .select({ item: items, version: itemVersions, hasThumbnail })
    .from(items)
    .innerJoin(itemVersions, eq(itemVersions.id, items.versionId))
    .where(and(eq(items.ownerId, ownerId), among(items.id, ids)))
    .orderBy(items.createdAt, items.id);
}

export async function findItem(db: Database, ownerId: string, id: string): Promise<StoredItem> {
  const [stored] = await storedItems(db, ownerId, [id]);
  if (!stored) throw new Refusal('not_found');
  return stored;
}

export const isComplete = (version: ItemVersion) => version.receivedBytes === version.sizeBytes;

export const itemRow = ({ item, version, hasThumbnail }: StoredItem): ItemRow => ({
  id: item.id,
  type: item.type,
  encTitle: item.encTitle,
  wrappedItemKey: item.wrappedItemKey,
  versionId: version.id,
  sizeBytes: version.sizeBytes,
  encMeta: version.encMeta,
  encFirstLine: version.encFirstLine ?? undefined,
  hasThumbnail: hasThumbnail || undefined,
  uploaded: isComplete(version),
  damaged: version.damage !== null,
  createdAt: item.createdAt.toISOString(),
  updatedAt: item.updatedAt.toISOString(),
});

export const itemRows = async (db: Database, ownerId: string, ids: string[]) =>
  (await storedItems(db, ownerId, ids)).map(itemRow);
