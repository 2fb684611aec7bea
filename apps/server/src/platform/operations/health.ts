import type { Clock } from '../clock/clock';
import type { Context, Problem } from '../context';
import type { HealthCheck } from '../feature';
import { later, MINUTE } from '../time';

/** Longer than a restart or a sweep takes, so that only work which is stuck counts. */
export const overdueBefore = (clock: Clock) => later(clock.now(), -10 * MINUTE);

export const SEE_THE_LOG = '“journalctl -u sealpost” shows the log.';

/** A check for one problem. `find` says what is wrong, if anything is. */
export const healthCheck =
  (
    name: string,
    advice: string,
    find: (context: Context) => Promise<string | false | null | undefined>,
  ): HealthCheck =>
  async (context) => {
    const what = await find(context);
    return what ? [{ name, what, advice }] : [];
  };

export async function healthProblems(context: Context, checks: HealthCheck[]): Promise<Problem[]> {
  const problems: Problem[] = [];
  try {
    for (const check of checks) problems.push(...(await check(context)));
  } catch (err) {
    context.log.error({ err }, 'health check failed');
    problems.push({
      name: 'database',
      what: 'The database cannot be reached.',
      advice: `See that it is running and that its disk has room, then restart Sealpost. ${SEE_THE_LOG}`,
    });
  }
  return problems;
}
