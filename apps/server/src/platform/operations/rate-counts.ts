import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import type { Context, Database } from '../context';
import type { Chore } from '../feature';
import { later } from '../time';
import { rateCounts } from './tables';

const keyOf = ({ codeKey }: Context, subject: string) =>
  createHmac('sha256', codeKey).update(`rate:${subject}`).digest('base64url');

/**
 * Counts one use of `subject` in a window that opens with its first use, and gives the count so far.
 * All processes share the count. Subjects are stored as an HMAC, because they hold IP and email addresses.
 */
export async function countUse(
  context: Context,
  subject: string,
  windowMs: number,
  db: Database = context.db,
) {
  const now = context.clock.now();
  const key = keyOf(context, subject);
  const over = lte(rateCounts.resetsAt, now);
  const fresh = { count: 1, resetsAt: later(now, windowMs) };
  const [row = fresh] = await db
    .insert(rateCounts)
    .values({ key, ...fresh })
    .onConflictDoUpdate({
      target: rateCounts.key,
      set: {
        count: sql`case when ${over} then 1 else ${rateCounts.count} + 1 end`,
        resetsAt: sql`case when ${over} then excluded.resets_at else ${rateCounts.resetsAt} end`,
      },
    })
    .returning({ count: rateCounts.count, resetsAt: rateCounts.resetsAt });
  return row;
}

/** The count so far, without adding to it. */
export async function usesOf(context: Context, subject: string): Promise<number> {
  const running = and(
    eq(rateCounts.key, keyOf(context, subject)),
    gt(rateCounts.resetsAt, context.clock.now()),
  );
  const [row] = await context.db.select({ count: rateCounts.count }).from(rateCounts).where(running);
  return row?.count ?? 0;
}

export async function resetCount(context: Context, subject: string): Promise<void> {
  await context.db.delete(rateCounts).where(eq(rateCounts.key, keyOf(context, subject)));
}

export const forgetRateCounts: Chore = {
  name: 'forget-rate-counts',
  async run({ db, clock }) {
    await db.delete(rateCounts).where(lte(rateCounts.resetsAt, clock.now()));
  },
};
