import Fastify from 'fastify';
import type { AddressInfo } from 'node:net';
import { isLoopback } from '../settings';
import { DAY, later } from '../time';
import type { Mailbox } from './mailbox';
import { mailboxPage, type ClockView } from './page';

const SHOWN = 100;

/** Given only to the mailbox of a server on a fake clock. */
interface ClockControl {
  view(): Promise<ClockView>;
  advanceTo(instant: Date): Promise<void>;
}

/** The page shows everyone's codes and links, so it listens on loopback alone, on a port of its own. */
export async function startMailboxSite(mailbox: Mailbox, port: number, clock?: ClockControl) {
  const site = Fastify({ forceCloseConnections: true });
  site.addHook('onRequest', async (request, reply) => {
    // Another site could reach this port by pointing its own name at 127.0.0.1, or by posting a form to it.
    const foreignPost = request.method === 'POST' && request.headers['sec-fetch-site'] === 'cross-site';
    if (!isLoopback(request.hostname) || foreignPost)
      return reply.code(403).send('Open the mailbox as localhost.');
    reply.headers({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    });
  });
  site.get('/', async (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(mailboxPage(await mailbox.newest(SHOWN), await clock?.view())),
  );
  site.get('/mails.json', () => mailbox.newest(SHOWN));
  if (clock) {
    site.addContentTypeParser('application/x-www-form-urlencoded', (_request, _body, done) => done(null));
    site.post('/next-delivery', async (_request, reply) => {
      const { nextDeliveryAt } = await clock.view();
      if (nextDeliveryAt) await clock.advanceTo(nextDeliveryAt);
      return reply.redirect('/', 303);
    });
    // Long enough for a usual death wait, a hold or a deputy's change, whose steps would each take a press.
    site.post('/two-weeks', async (_request, reply) => {
      await clock.advanceTo(later((await clock.view()).now, 14 * DAY));
      return reply.redirect('/', 303);
    });
  }
  await site.listen({ port, host: '127.0.0.1' });
  return {
    url: `http://localhost:${(site.server.address() as AddressInfo).port}`,
    close: () => site.close(),
  };
}
