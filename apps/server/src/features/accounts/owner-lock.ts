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

/** Locks many accounts, in one order so that two batches cannot deadlock. Gives the ids of those that exist. */
export async function lockOwners(tx: Transaction, rows: { ownerId: string }[]): Promise<Set<string>> {
  const ids = rows.map((row) => row.ownerId);
  const found = await tx
    .select({ id: users.id })
    .from(users)
    .where(among(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
  return new Set(found.map(({ id }) => id));
}
