import type { Context } from '../context';
import type { Duty } from '../feature';

/** A duty that this process does after each stretch of running time, whatever the clock or the database say. */
export function periodic(name: string, everyMs: number, work: (context: Context) => Promise<unknown>): Duty {
  let ranAt = performance.now();
  const isDue = () => performance.now() - ranAt >= everyMs;
  return {
    name,
    runsWhileHeld: true,
    nextDueAt: async ({ clock }) => (isDue() ? clock.now() : null),
    async run(context) {
      if (isDue()) await work(context).finally(() => (ranAt = performance.now()));
    },
  };
}
