import { type FirstDates, type Move, MOVE_STAGES, Refusal } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { storeOwner } from '../../features/accounts/account';
import { withOwner } from '../../features/accounts/owner-lock';
import { items } from '../../features/items/tables';
import { packages } from '../../features/packages/tables';
import { people } from '../../features/people/tables';
import type { Context, Transaction } from '../../platform/context';
import { updateRows } from '../../platform/database/many-rows';

/** The ids of one owner's items or people. */
export async function idsOwned(tx: Transaction, table: typeof items | typeof people, ownerId: string) {
  const rows = await tx.select({ id: table.id }).from(table).where(eq(table.ownerId, ownerId));
  return new Set(rows.map(({ id }) => id));
}

/** Beside people and packages of its own, a vault could hold each of them twice. */
async function requireNewAccount(tx: Transaction, ownerId: string): Promise<void> {
  const held =
    (await tx.$count(people, eq(people.ownerId, ownerId))) +
    (await tx.$count(packages, and(eq(packages.ownerId, ownerId), eq(packages.deleted, false))));
  if (held > 0) throw new Refusal('vault_in_use');
}

async function storeDates(tx: Transaction, ownerId: string, dates: FirstDates): Promise<void> {
  const [itemIds, personIds] = [await idsOwned(tx, items, ownerId), await idsOwned(tx, people, ownerId)];
  const itemRows = dates.items
    .filter(({ id }) => itemIds.has(id))
    .map(({ id, createdAt }) => ({ id, createdAt: new Date(createdAt) }));
  const personRows = dates.people
    .filter(({ id }) => personIds.has(id))
    .map(({ id, createdAt, checkedAt }) => ({
      id,
      createdAt: new Date(createdAt),
      checkedAt: new Date(checkedAt ?? createdAt),
    }));
  await updateRows(tx, items, ['createdAt'], itemRows);
  await updateRows(tx, people, ['createdAt', 'checkedAt'], personRows);
}

export const saveMove = (
  context: Context,
  ownerId: string,
  { dates, ...move }: Move & { dates?: FirstDates },
) =>
  withOwner(context, ownerId, async (tx, owner) => {
    const before = owner.move;
    // One that has brought no person or package yet can give way to another.
    if (before?.id !== move.id) await requireNewAccount(tx, ownerId);
    else if (MOVE_STAGES.indexOf(move.stage) < MOVE_STAGES.indexOf(before.stage)) throw new Refusal('stale');
    if (dates && before?.stage === 'arriving') await storeDates(tx, ownerId, dates);
    await storeOwner(tx, owner, { move });
  });

/** Runs a step that only a vault on its way in may take, under its owner's lock. */
export const whileArriving = <Result>(
  context: Context,
  ownerId: string,
  step: (tx: Transaction) => Promise<Result>,
) =>
  withOwner(context, ownerId, (tx, { move }) => {
    if (move?.stage !== 'arriving') throw new Refusal('not_found', {}, 'No vault is being brought in.');
    return step(tx);
  });
