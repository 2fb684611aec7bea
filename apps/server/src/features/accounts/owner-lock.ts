import { Refusal } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { among } from '../../platform/database/many-rows';
import type { Context, Transaction } from '../../platform/context';
import { users, type Owner } from './tables';

/**
 * Every change to an owner's items, people, packages or votes takes this lock first, so such changes happen one
 * after another and cannot deadlock. Undefined if the account has been erased.
 */
export async function lockOwner(tx: Transaction, ownerId: string): Promise<Owner | undefined> {
  const [owner] = await tx.select().from(users).where(eq(users.id, ownerId)).for('no key update');
  return owner;
}

/** Runs a request's change in one transaction, under the owner's lock. */
export function withOwner<Result>(
  context: Context,
  ownerId: string,
  change: (tx: Transaction, owner: Owner) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (tx) => {
    const owner = await lockOwner(tx, ownerId);
    if (!owner) throw new Refusal('not_found');
    return change(tx, owner);
  });
}

/** For work on many accounts at once. The locks are taken in one order, so two batches cannot deadlock. */
export async function lockOwners(tx: Transaction, rows: { ownerId: string }[]): Promise<void> {
  const ids = rows.map((row) => row.ownerId);
  await tx
    .select({ id: users.id })
    .from(users)
    .where(among(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
}
