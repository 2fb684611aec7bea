import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

/** Enough for the statements of a usual request. An endless stream of them must not keep a transaction out. */
const MOST_ROUNDS = 8;

/**
 * Shares one connection. Transactions go one at a time, and each first gives way to lone statements and to those that
 * follow from their answers. So a request that reads five times waits for one transaction, and not for five.
 */
export function takeTurns() {
  const statements = new Set<Promise<unknown>>();
  const oneAtATime = pLimit(1);

  async function giveWay() {
    for (let round = 0; round < MOST_ROUNDS && statements.size > 0; round++) {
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
