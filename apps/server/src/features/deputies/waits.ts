// The week in which a change can be stopped. It begins when everyone's notice is out, and is counted a day at a time.
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import type { MailTry } from '../../platform/outbox/outbox';
import { isOurFault, isPostponed } from '../../platform/outbox/retries';
import { DAY, later, MINUTE } from '../../platform/time';
import { addressChanges, type StoredChange } from './tables';

/** A day that ends later than this after its time was one on which the server was down. */
const LATE_MS = 10 * MINUTE;

/** The wait after one of its days has ended. */
export function afterDay({ daysLeft, nextStepAt }: StoredChange, now: Date) {
  const counts = now.getTime() - Number(nextStepAt) <= LATE_MS;
  return { daysLeft: daysLeft - Number(counts), nextStepAt: later(now, DAY) };
}

/** A mailbox that refuses the notice holds nothing up, but mail that we could not send does. */
export const isOut = ({ outcome }: MailTry) => !isOurFault(outcome) && !isPostponed(outcome);

/** `reader` is one of the owner's mailboxes, or a deputy's address. */
export async function noticeIsOut(
  { clock }: Context,
  tx: Database,
  changeId: string,
  reader: string,
): Promise<void> {
  const { id, stage, awaited, nextStepAt } = addressChanges;
  const waiting = and(eq(id, changeId), eq(stage, 'waiting'), isNull(nextStepAt));
  const left = sql`array_remove(${awaited}, ${reader}::text)`;
  const firstDayEnds = sql`${later(clock.now(), DAY).toISOString()}::text::timestamptz`;
  await tx
    .update(addressChanges)
    .set({ awaited: left, nextStepAt: sql`case when cardinality(${left}) = 0 then ${firstDayEnds} end` })
    .where(waiting);
}
