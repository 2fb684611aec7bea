import { and, lt, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { courierProblem } from '../../features/deliveries/courier-problem';
import { awaitsMailServer, deliveries } from '../../features/deliveries/tables';
import { damageProblem } from '../../features/items/integrity';
import type { Duty } from '../../platform/feature';
import { packages } from '../../features/packages/tables';
import { later, MINUTE } from '../../platform/time';
import { heldSince } from '../../platform/operations/hold';

/** Longer than a restart or a sweep takes, so that only work which is stuck counts. */
const OVERDUE_MS = 10 * MINUTE;
/** A job that has thrown this often has been failing for about as long. */
const STUCK_RETRIES = 15;

async function overdueWork(context: Context, duties: Duty[], before: Date): Promise<string[]> {
  const { rows } = await context.db.execute<{ name: string }>(sql`
    select distinct name from pgboss.job
    where state <= 'active' and (
      least(start_after, (data->>'blockedSince')::timestamptz) < ${before.toISOString()}
      or retry_count >= ${STUCK_RETRIES})`);
  const names = rows.map(({ name }) => name);
  for (const duty of duties) {
    const dueAt = await duty.nextDueAt(context);
    if (dueAt && dueAt < before) names.push(duty.name);
  }
  return names;
}

/** What is wrong with the server, in words that tell a stranger nothing about any account. */
export async function healthProblems(context: Context, duties: Duty[]): Promise<string[]> {
  const { db, clock, log } = context;
  const before = later(clock.now(), -OVERDUE_MS);
  try {
    const overdue = await overdueWork(context, duties, before);
    return [
      await courierProblem(context),
      await damageProblem(db),
      (await heldSince(db)) && 'Deliveries are held after a restore.',
      overdue.length > 0 && `Work is overdue: ${overdue.join(', ')}.`,
      (await db.$count(packages, lt(packages.stuckSince, before))) > 0 &&
        'A package that is due cannot be released. The log names it.',
      (await db.$count(deliveries, and(awaitsMailServer, lt(deliveries.createdAt, before)))) > 0 &&
        'Deliveries are overdue: the mail server could not be reached.',
    ].flatMap((problem) => problem || []);
  } catch (err) {
    log.error({ err }, 'health check failed');
    return ['The database cannot be reached.'];
  }
}
