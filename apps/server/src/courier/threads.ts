import Tinypool from 'tinypool';
import { locations } from '../locations';
import { THREAD_LIMITS } from '../platform/thread-limits';
import { MINUTE } from '../platform/time';
import type openEnvelope from './open-envelope';

export const OPENING_THREADS = 2;

/**
 * Opening an envelope costs more than all the rest of a delivery, so it is kept off the thread that serves requests.
 * A thread takes far longer to start than a mail to go, so one is started now and kept. The other holds
 * 20 MB, and is there only in a rush.
 */
export function openingInThreads(): typeof openEnvelope {
  const pool = new Tinypool({
    filename: locations.envelopeThread,
    resourceLimits: THREAD_LIMITS,
    minThreads: 1,
    idleTimeout: MINUTE,
    maxThreads: OPENING_THREADS,
    // Otherwise a thread sits idle after each envelope, until the busy main thread hands it the next.
    concurrentTasksPerWorker: 100,
  });
  return (opening) => pool.run(opening);
}
