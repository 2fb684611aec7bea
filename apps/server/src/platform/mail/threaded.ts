import Tinypool from 'tinypool';
import { locations } from '../../locations';
import { THREAD_LIMITS } from '../thread-limits';
import type { Mailer } from './mailer';
import type { smtpMailer } from './smtp';

/** Encoding and sending is half of the work that a rush would give the thread that serves requests. */
export function smtpInThread(...settings: Parameters<typeof smtpMailer>): Mailer {
  const pool = new Tinypool({
    filename: locations.smtpThread,
    workerData: settings,
    resourceLimits: THREAD_LIMITS,
    maxThreads: 1,
    minThreads: 1,
    concurrentTasksPerWorker: 1000,
    // Waiting on an atomic would stop the thread from hearing that an idle connection has closed.
    useAtomics: false,
  });
  return {
    send: (mail) => pool.run(mail).catch(() => ({ outcome: 'unreachable', reason: 'thread ended' })),
    isReachable: () => pool.run(undefined, { name: 'isReachable' }).catch(() => false),
  };
}
