import { type PackageRow, Refusal } from '@sealpost/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { type WholePackage, withContents } from './contents';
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
  const stored = await withContents(db, await storedPackages(db, ownerId, ids));
  return stored.map((row) => ({
    id: row.id,
    revision: row.revision,
    state: row.state,
    deleted: row.deleted,
    encRecord: row.encRecord,
    conditionTree: row.conditionTree,
    itemIds: row.itemIds,
    recipientIds: row.recipientIds,
    repeatContents: row.repeatContents,
    keyCards: row.keyCards,
    wrappedKeys: row.wrappedKeys,
    courierKeyId: row.courierKeyId,
    activatedAt: row.activatedAt?.toISOString() ?? null,
    evaluatedUntil: row.evaluatedUntil?.toISOString() ?? null,
    onceSent: row.onceSent,
    manualAt: row.manualAt?.toISOString() ?? null,
    quorumAt: row.quorumAt?.toISOString() ?? null,
    deathConfirmed: row.deathConfirmed,
    occurrence: row.occurrence,
    sentItemIds: row.sentItemIds,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export interface PackageTarget {
  ownerId: string;
  id: string;
  /** The revision that the owner was looking at. Only a deletion goes ahead without one. */
  revision?: number;
}

/** The package that a request is about, if it is this owner's and unchanged since they saw it. */
export async function packageFor(
  db: Database,
  { ownerId, id, revision }: PackageTarget,
): Promise<WholePackage> {
  const [row] = await withContents(db, await storedPackages(db, ownerId, [id]));
  if (!row || row.deleted) throw new Refusal('not_found');
  if (revision !== undefined && revision !== row.revision) throw new Refusal('stale', { packageIds: [id] });
  return row;
}

export async function packageRow(db: Database, { ownerId, id }: PackageTarget): Promise<PackageRow> {
  const [row] = await packageRows(db, ownerId, [id]);
  if (!row) throw new Refusal('not_found');
  return row;
}
