import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

const oneAtATime = pLimit(1);

/**
 * Lets one piece of background work go on in each turn of the event loop. The embedded database works on this
 * thread and never yields by itself, so pieces that began together would keep every request waiting for them all.
 */
export const takeTurn = (): Promise<void> => oneAtATime(() => setImmediate());
