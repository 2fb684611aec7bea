import Tinypool from 'tinypool';
import { locations } from '../../locations';
import type { Mailer } from './mailer';
import type { smtpMailer } from './smtp';

/** A mail takes several exchanges with its server, and on this thread each would wait for the embedded database. */
export function smtpInThread(...settings: Parameters<typeof smtpMailer>): Mailer {
  const thread = new Tinypool({
    filename: locations.smtpThread,
    workerData: settings,
    minThreads: 1,
    maxThreads: 1,
    // The mailer has its own queue, in which one address cannot hold up another.
    concurrentTasksPerWorker: Number.MAX_SAFE_INTEGER,
    // An idle thread would otherwise sleep, and not notice a connection closing.
    useAtomics: false,
  });
  return {
    send: (mail) =>
      thread.run(mail).catch(() => ({ outcome: 'unreachable', reason: 'the mail thread stopped' })),
  };
}
