import { Refusal } from '@sealpost/contract';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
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

const { encRecord: _record, encNote: _note, sentItemIds: _sent, ...outline } = getTableColumns(packages);

/** A package without the columns that grow with its contents, for rules that look at all of an owner's. */
export type PackageOutline = Pick<StoredPackage, keyof typeof outline>;

export const packageOutlines = (db: Database, ownerId: string, where?: SQL): Promise<PackageOutline[]> =>
  db
    .select(outline)
    .from(packages)
    .where(and(eq(packages.ownerId, ownerId), where));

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
