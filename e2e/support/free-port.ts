import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** For a program that must come back on the same port after a restart. */
export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
