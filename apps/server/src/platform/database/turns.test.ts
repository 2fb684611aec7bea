import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { takeTurns } from './turns';

/** One connection, on which each piece of work takes a moment. */
function connection() {
  const done: string[] = [];
  const inOrder = pLimit(1);
  const run = (name: string) =>
    inOrder(async () => {
      await new Promise(setImmediate);
      done.push(name);
    });
  const turns = takeTurns();
  return {
    done,
    read: () => turns.statement(run('read')),
    write: () => turns.transaction(() => run('write')),
  };
}

test('a request that reads several times waits for one transaction only', async () => {
  const { done, read, write } = connection();
  const writes = [write(), write(), write()];
  await new Promise(setImmediate);
  for (let count = 0; count < 4; count++) await read();
  await Promise.all(writes);
  expect(done).toEqual(['write', 'read', 'read', 'read', 'read', 'write', 'write']);
});

test('reads that never end do not keep a transaction out', async () => {
  const { done, read, write } = connection();
  const reading = (async () => {
    while (!done.includes('write') && done.length < 1000) await read();
  })();
  await Promise.all([write(), reading]);
  expect(done.length).toBeLessThan(100);
});
