import { startTestServer, type TestServerOptions } from '@sealpost/server/testing';
import { inbox } from './mail';
import { signUp, type OwnerOptions } from './owner';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Where the fake clock starts, so that no test depends on the day it runs. It is 07:00 in Toronto. */
export const START = '2027-01-10T12:00:00.000Z';

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The real server in memory, with a mailbox to read and people to use it. */
export async function startWorld(options: TestServerOptions = {}) {
  const server = await startTestServer({ now: START, ...options });
  const mail = inbox(async () => {
    await server.settle();
    return server.mailbox.mails;
  });
  return { ...server, ...mail, newOwner: (owner?: OwnerOptions) => signUp(server.url, mail, owner) };
}
