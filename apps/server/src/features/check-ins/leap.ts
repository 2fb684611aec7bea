import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/context';
import type { Leap } from '../../platform/operations/vault-clock';
import { DAY, HOUR, later } from '../../platform/time';
import { checkIns } from '../accounts/check-in-tables';
import { users } from '../accounts/tables';

/** Days are being counted. */
export const isAsked = and(inArray(checkIns.stage, ['asking', 'looking_in']), isNotNull(checkIns.nextStepAt));

/** Nobody saw the time of a leap pass, so none of it is silence. */
export async function checkInsAfterLeap(tx: Transaction, { byMs, to }: Leap): Promise<void> {
  // The small leap of an ordinary restart must not touch every owner, and is no day lost from a count of months.
  if (Math.abs(byMs) >= DAY) {
    const by = sql`make_interval(secs => ${byMs / 1000})`;
    const now = sql`${to.toISOString()}::timestamptz`;
    await tx
      .update(checkIns)
      .set({
        quietSince: sql`least(greatest(${checkIns.quietSince}, ${users.lastActiveAt}) + ${by}, ${now})`,
        nextStepAt: sql`${checkIns.nextStepAt} + ${by}`,
      })
      .from(users)
      .where(eq(users.id, checkIns.ownerId));
  }
  // The day that a leap interrupts starts again. One of minutes is let pass, or frequent restarts would hold it for ever.
  if (Math.abs(byMs) >= HOUR)
    await tx
      .update(checkIns)
      .set({ nextStepAt: later(to, DAY) })
      .where(isAsked);
}
