import type { PackageRow } from '@sealpost/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { contentsOf } from './contents';
import { packages, type StoredPackage } from './tables';

/** An owner's packages as stored, oldest first: all of them, or those of `ids` that are theirs. */
export function storedPackages(db: Database, ownerId: string, ids?: string[]): Promise<StoredPackage[]> {
  return db
    .select()
    .from(packages)
    .where(and(eq(packages.ownerId, ownerId), ids && inArray(packages.id, ids)))
    .orderBy(packages.createdAt, packages.id);
}

/** The same, as the owner's app sees them. */
export async function packageRows(db: Database, ownerId: string, ids?: string[]): Promise<PackageRow[]> {
  const stored = await storedPackages(db, ownerId, ids);
  const contents = await contentsOf(db, stored);
  return stored.map((row) => ({
    id: row.id,
    revision: row.revision,
    state: row.state,
    deleted: row.deleted,
    encRecord: row.encRecord,
    conditionTree: row.conditionTree,
    ...contents(row.id),
    repeatContents: row.repeatContents,
    keyCards: row.keyCards,
    wrappedKeys: row.wrappedKeys,
    courierKeyId: row.courierKeyId,
    activatedAt: row.activatedAt?.toISOString() ?? null,
    evaluatedUntil: row.evaluatedUntil?.toISOString() ?? null,
    onceSent: row.onceSent,
    manualAt: row.manualAt?.toISOString() ?? null,
    quorumAt: row.quorumAt?.toISOString() ?? null,
    occurrence: row.occurrence,
    sentItemIds: row.sentItemIds,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}
