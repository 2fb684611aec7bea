import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

/** How long a stream of lone statements may keep a transaction from beginning. */
const GIVE_WAY_MS = 50;

/**
 * Shares one connection. Transactions go one at a time, and each first gives way to lone statements and to those that
 * follow from their answers. So a request that reads five times waits for one transaction, and not for five.
 */
export function takeTurns() {
  const statements = new Set<Promise<unknown>>();
  const oneAtATime = pLimit(1);

  async function giveWay() {
    const until = performance.now() + GIVE_WAY_MS;
    while (statements.size > 0 && performance.now() < until) {
      await Promise.allSettled(statements);
      await setImmediate();
    }
  }

  return {
    statement<Result>(running: Promise<Result>): Promise<Result> {
      statements.add(running);
      return running.finally(() => statements.delete(running));
    },
    transaction: <Result>(run: () => Promise<Result>) => oneAtATime(() => giveWay().then(run)),
  };
}
