import type { Context } from '../platform/context';
import type { Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { HOUR, later } from '../platform/time';
import { clockProblem } from '../workflows/operations/clock';

/** Wherever the operator is, their date is that of some moment from 12 hours behind UTC to 14 ahead. */
const ZONE_HOURS = [-12, 0, 14];

/** The operator types the date, so that a clock which is years out cannot be confirmed unread. */
export async function confirmTime(context: Context, today: string, say: Say): Promise<void> {
  const { clock } = context;
  const hostTime = later(clock.now(), clock.doubt()?.aheadMs ?? 0);
  if (
    !ZONE_HOURS.some(
      (hours) =>
        later(hostTime, hours * HOUR)
          .toISOString()
          .slice(0, 10) === today,
    )
  ) {
    throw new OperatorError(
      `This machine’s clock says ${hostTime.toISOString()}, which is not ${today}. Nothing was confirmed. ` +
        'Correct the clock, or give today’s date as YYYY-MM-DD.',
    );
  }
  await clock.confirm(context);
  say(`The vault’s time is now ${clock.now().toISOString()}. What is due by then goes out.`);
}

/** A restored vault carries on from the time of its backup, so nothing after that counts as overdue yet. */
export async function sayIfInDoubt(context: Context, say: Say): Promise<void> {
  const problem = await clockProblem(context);
  if (problem) say(`${problem} Until then, what fell due after the carried time is neither listed nor sent.`);
}
