import type { Clock } from '../clock/clock';
import type { Context } from '../context';
import type { HealthCheck } from '../feature';
import { later, MINUTE } from '../time';

/** Longer than a restart or a sweep takes, so that only work which is stuck counts. */
export const overdueBefore = (clock: Clock) => later(clock.now(), -10 * MINUTE);

export async function healthProblems(context: Context, checks: HealthCheck[]): Promise<string[]> {
  const problems: string[] = [];
  try {
    for (const check of checks) {
      const problem = await check(context);
      if (problem) problems.push(problem);
    }
  } catch (err) {
    context.log.error({ err }, 'health check failed');
    problems.push('The database cannot be reached.');
  }
  return problems;
}
