import { lte, min } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context, Transaction } from '../../platform/context';
import type { Duty } from '../../platform/feature';
import { lockOwner } from './owner-lock';

export const OWNERS_A_RUN = 100;

type Stepping = PgTable & {
  ownerId: AnyPgColumn<{ data: string; notNull: true }>;
  nextStepAt: AnyPgColumn<{ data: Date }>;
};

/** A clock that is ahead may be right, after an outage in which the owner could not cancel. Its leap makes up for that. */
const mayHaveBeenDown = ({ clock }: Context) => (clock.doubt()?.aheadMs ?? 0) > 0;

/** One owner's failure holds up nobody else. */
export async function forEachOwner(owners: { id: string }[], work: (ownerId: string) => Promise<void>) {
  const failures: unknown[] = [];
  for (const { id } of owners) await work(id).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/**
 * The duty that moves on the waits in a table, one owner at a time. `step` runs under the owner's lock and must read
 * the rows itself: a cancel, a vote or another server may have come first.
 */
export const defineSteps = (
  name: string,
  table: Stepping,
  step: (context: Context, tx: Transaction, ownerId: string, now: Date) => Promise<void>,
): Duty => ({
  name,
  async nextDueAt(context) {
    if (mayHaveBeenDown(context)) return null;
    const [row] = await context.db.select({ at: min(table.nextStepAt) }).from(table);
    return row?.at ?? null;
  },
  async run(context) {
    const owners = await context.db
      .selectDistinct({ id: table.ownerId })
      .from(table)
      .where(lte(table.nextStepAt, context.clock.now()))
      .limit(OWNERS_A_RUN);
    await forEachOwner(owners, (ownerId) =>
      context.db.transaction(async (tx) => {
        await context.clock.hold(tx);
        if (mayHaveBeenDown(context)) return;
        await lockOwner(tx, ownerId);
        await step(context, tx, ownerId, context.clock.now());
      }),
    );
  },
});
