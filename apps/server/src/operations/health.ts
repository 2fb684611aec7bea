import type { Context } from '../context';
import type { Duty } from '../feature';

/** Longer than a restart or a sweep takes, so that only work which is stuck counts. */
const OVERDUE_MS = 10 * 60_000;

/** What is wrong with the server, in words that tell a stranger nothing about any account. */
export async function healthProblems(context: Context, duties: Duty[]): Promise<string[]> {
  const problems: string[] = [];
  if (!(await context.courier.publicKey()))
    problems.push('The courier’s key is missing, or the courier is down.');
  try {
    for (const duty of duties) {
      const dueAt = await duty.nextDueAt(context);
      if (dueAt && context.clock.now().getTime() - dueAt.getTime() > OVERDUE_MS) {
        problems.push(`Work is overdue: ${duty.name}.`);
      }
    }
  } catch (err) {
    context.log.error({ err }, 'health check failed');
    problems.push('The database cannot be reached.');
  }
  return problems;
}
