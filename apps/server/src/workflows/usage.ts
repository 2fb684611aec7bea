import { limitPassed, Refusal, type Usage } from '@sealpost/contract';
import { and, eq, not, or, sum } from 'drizzle-orm';
import type { Database, Transaction } from '../platform/context';
import { isUploaded, items, itemVersions } from '../features/items/tables';
import { people } from '../features/people/tables';
import type { Owner } from '../features/accounts/tables';

/** An upload counts in full from its start. A message's earlier versions, kept for old links, do not count. */
export async function storageUsedBy(db: Database, ownerId: string): Promise<number> {
  const [row] = await db
    .select({ bytes: sum(itemVersions.sizeBytes) })
    .from(itemVersions)
    .innerJoin(items, eq(items.id, itemVersions.itemId))
    .where(and(eq(items.ownerId, ownerId), or(eq(items.versionId, itemVersions.id), not(isUploaded))));
  return Number(row?.bytes ?? 0);
}

/** Refuses what the plan has no room for. The caller holds the owner's lock, so parallel requests take turns. */
export async function requireRoom(tx: Transaction, owner: Owner, more: Partial<Usage>): Promise<void> {
  const used = {
    storageBytes: await storageUsedBy(tx, owner.id),
    items: await tx.$count(items, eq(items.ownerId, owner.id)),
    people: await tx.$count(people, eq(people.ownerId, owner.id)),
  };
  const limit = limitPassed(owner.plan, used, more);
  if (limit) throw new Refusal(limit);
}
