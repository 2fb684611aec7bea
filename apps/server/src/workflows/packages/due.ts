import { changePackage } from '@sealpost/contract';
import { and, eq, lte, min, sql } from 'drizzle-orm';
import { lockOwners } from '../../features/accounts/owner-lock';
import { among, inPortions } from '../../platform/database/many-rows';
import type { Context } from '../../platform/context';
import type { Duty } from '../../platform/feature';
import { later, MINUTE } from '../../platform/time';
import { storeOutcomes } from './outcomes';
import { withContents } from '../../features/packages/contents';
import { BATCH, birthDatesFor } from '../../features/packages/schedule';
import { packages } from '../../features/packages/tables';
import { settleMovedRepeats } from '../../features/packages/zone-rules';
import { withoutBrokenSilences } from '../../features/check-ins/store';

type Due = { id: string; ownerId: string };

const SET_ASIDE_MINUTES = 5;

/** About what a batch of small packages writes. Large ones go a few at a time, so that others are served in between. */
const ROWS_AT_A_TIME = 2000;

/** About how many rows a send writes: two for an item, whose key is 120 bytes, and five for a recipient. */
const rowsOfSend = sql<number>`(
  coalesce((select max(pg_column_size(by_item_id)) / 60 from package_item_keys where package_id = packages.id), 0) +
  (select 5 * count(*) from package_recipients where package_id = packages.id))`.mapWith(Number);

const send = (context: Context, due: Due[]) =>
  context.db.transaction(async (tx) => {
    await lockOwners(tx, due);
    // Read again under the locks: an edit, a cancel or another server may have come first.
    const rows = await tx.select().from(packages).where(among(packages.id, due));
    const now = context.clock.now();
    const birthDates = await birthDatesFor(tx, rows);
    const outcomes = (await withContents(tx, await withoutBrokenSilences(tx, rows)))
      .map((row) => settleMovedRepeats(row, birthDates, now))
      .map((before) => ({ before, ...changePackage(before, { kind: 'time' }, birthDates, now) }));
    await storeOutcomes(context, tx, outcomes, birthDates, now);
  });

/** One damaged package must not hold up those that are due with it, or after it. */
async function sendOrSetAside(context: Context, one: Due): Promise<void> {
  try {
    await send(context, [one]);
  } catch (err) {
    context.log.error({ err, packageId: one.id }, 'package could not be sent');
    const now = context.clock.now();
    await context.db
      .update(packages)
      .set({
        nextDueAt: later(now, SET_ASIDE_MINUTES * MINUTE),
        stuckSince: sql`coalesce(${packages.stuckSince}, ${packages.nextDueAt})`,
      })
      .where(and(eq(packages.id, one.id), lte(packages.nextDueAt, now)));
  }
}

export const sendDuePackages: Duty = {
  name: 'send-packages',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(packages.nextDueAt) }).from(packages);
    return row?.at ?? null;
  },
  async run(context) {
    const next = await context.db
      .select({ id: packages.id, ownerId: packages.ownerId, size: rowsOfSend })
      .from(packages)
      .where(lte(packages.nextDueAt, context.clock.now()))
      .orderBy(packages.nextDueAt)
      .limit(BATCH);
    const [due] = inPortions(next, ROWS_AT_A_TIME);
    if (!due) return;
    await send(context, due).catch(async () => {
      for (const one of due) await sendOrSetAside(context, one);
    });
  },
};
