import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the range that systems hand out for port 0, so no other test is given it while its program is down. */
const RANGE = [20_000, 32_768] as const;

/** For a program that must come back on the same port after a restart. */
export async function freePort(): Promise<number> {
  const port = randomInt(...RANGE);
  const probe = createServer().listen(port, '127.0.0.1');
  return once(probe, 'listening').then(
    () => once(probe.close(), 'close').then(() => port),
    (error: NodeJS.ErrnoException) => (error.code === 'EADDRINUSE' ? freePort() : Promise.reject(error)),
  );
}
