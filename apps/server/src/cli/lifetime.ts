import { hasCode } from '../platform/disk';
import type { Log } from '../platform/log';
import { OperatorError } from '../platform/operator-error';

/** For requests under way to finish. */
export const GRACE_MS = 10_000;
/** Work that is still stuck after this is left for the next start, which repeats it. */
const LAST_CALL_MS = 20_000;

/** On SIGINT or SIGTERM, finishes what is under way and exits. */
export function stopOnSignal(stop: () => Promise<unknown>, log: Log): void {
  let stopping = false;
  async function onSignal() {
    // A terminal signals npm and its child alike, and npm passes its own signal on.
    if (stopping) return;
    stopping = true;
    log.info('stopping');
    setTimeout(() => process.exit(1), LAST_CALL_MS);
    await stop();
    process.exit(0);
  }
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
}

export const explainListenFailure = (variable: string, port: number) => (error: unknown) => {
  if (hasCode(error, 'EADDRINUSE'))
    throw new OperatorError(`Port ${port} is in use. Set ${variable} to another.`);
  if (hasCode(error, 'EACCES'))
    throw new OperatorError(`This user may not listen on port ${port}. Change ${variable}.`);
  if (hasCode(error, 'EADDRNOTAVAIL', 'ENOTFOUND', 'EAI_AGAIN'))
    throw new OperatorError('HOST is not an address of this machine.');
  throw error;
};
