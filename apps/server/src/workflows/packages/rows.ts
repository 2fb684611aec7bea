import { type PackageRow, Refusal, tiesOf } from '@sealpost/contract';
import { unsentOf } from '../../features/deliveries/unsent';
import { withContents } from '../../features/packages/contents';
import { type PackageTarget, storedPackages } from '../../features/packages/rows';
import type { Database } from '../../platform/context';

/** A package can list a thousand items, so this many are about a megabyte. */
export const PACKAGES_AT_A_READ = 10;

/** Those of `ids` that are this owner's packages, as their app sees them. */
export async function packageRows(db: Database, ownerId: string, ids: string[]): Promise<PackageRow[]> {
  const stored = await withContents(db, await storedPackages(db, ownerId, ids));
  const unsent = await unsentOf(db, ownerId, ids);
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
    ties: tiesOf(row),
    keyCards: row.keyCards,
    wrappedKeys: row.wrappedKeys,
    courierKeyId: row.courierKeyId,
    activatedAt: row.activatedAt?.toISOString() ?? null,
    evaluatedUntil: row.evaluatedUntil?.toISOString() ?? null,
    onceSent: row.onceSent,
    manualAt: row.manualAt?.toISOString() ?? null,
    quorumAt: row.quorumAt?.toISOString() ?? null,
    deathConfirmed: row.deathConfirmed,
    events: row.events,
    silentAt: row.silentAt?.toISOString() ?? null,
    occurrence: row.occurrence,
    sentItemIds: row.sentItemIds,
    movedIn: row.movedIn || undefined,
    unsent: unsent.get(row.id),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export async function packageRow(db: Database, { ownerId, id }: PackageTarget): Promise<PackageRow> {
  const [row] = await packageRows(db, ownerId, [id]);
  if (!row) throw new Refusal('not_found');
  return row;
}
