import { setTimeout as sleep } from 'node:timers/promises';

/** A piece that takes no longer than this is in nobody's way. */
const BRIEF_MS = 5;

/**
 * Does one piece of one owner's long task, and then rests for about as long. Another's request takes many small
 * steps, and without the rest each of them would wait for a piece.
 */
export async function thenRest<Result>(piece: () => Result | Promise<Result>): Promise<Result> {
  const began = performance.now();
  const result = await piece();
  await sleep(Math.max(0, performance.now() - began - BRIEF_MS));
  return result;
}
