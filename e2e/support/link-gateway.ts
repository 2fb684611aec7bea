import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const TRACKING = 'utm_source=gateway&utm_medium=email';

/** What gateways make of a link on its way through. */
const REWRITES: ((link: string) => string)[] = [
  (link) => link.replace(/#|$/, `?${TRACKING}$&`),
  (link) => `${link}?${TRACKING}`,
  (link) => link.replace('#', '%23'),
  (link) => `${link.replace('#', '%23')}?${TRACKING}`,
];

/** A mail gateway on loopback. It wraps links in its own address, and scans each before it redirects a reader. */
export async function startLinkGateway() {
  const known = new Set<string>();
  const scans: number[] = [];

  async function scan(target: string) {
    for (const method of ['HEAD', 'GET']) {
      const page = await fetch(target, { method, headers: { accept: 'text/html' }, redirect: 'manual' });
      await page.arrayBuffer();
      if (method === 'GET') scans.push(page.status);
    }
  }
  const server = createServer((request, response) => {
    const target = new URL(request.url ?? '', 'http://gateway').searchParams.get('url') ?? '';
    if (!known.has(target)) return void response.writeHead(404).end();
    scan(target).then(
      () => response.writeHead(302, { location: target }).end(),
      () => response.writeHead(502).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    /** The status of each page that the scanner was given. */
    scans,
    /** The link as it may stand in a mail that has been through the gateway, in each of its ways. */
    wrap: (link: string) =>
      [...new Set(REWRITES.map((rewrite) => rewrite(link)))].map((target) => {
        known.add(target);
        return `http://127.0.0.1:${port}/click?url=${encodeURIComponent(target)}&data=05%7C01`;
      }),
    /** The address in a reader's browser after a click. */
    async click(wrapped: string): Promise<string> {
      const location = (await fetch(wrapped, { redirect: 'manual' })).headers.get('location');
      if (!location) throw new Error('The gateway gave no redirect.');
      return location;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
