// A service worker that turns bytes decrypted by the page into an ordinary HTTP response, which is how a browser
// can be made to write to disk, or play a video, without holding the file. It has no keys and keeps no state,
// so the browser may stop it between requests.
import { RELAY_PATH, type Demand, type FileWanted, type ResponseHead, type Supply } from './messages';

declare const self: ServiceWorkerGlobalScope;

const PAGE_REPLY_MS = 5000;

const nextMessage = <T>(port: MessagePort) =>
  new Promise<T>((resolve) => (port.onmessage = ({ data }: MessageEvent<T>) => resolve(data)));

function bodyFrom(port: MessagePort) {
  const demand = (what: Demand) => port.postMessage(what);
  return new ReadableStream<Uint8Array>(
    {
      async pull(controller) {
        demand('more');
        const supply = await nextMessage<Supply>(port);
        if (supply === 'done') controller.close();
        else if (supply === 'failed') controller.error(new Error('The file did not arrive whole.'));
        else controller.enqueue(supply);
      },
      cancel: () => demand('stop'),
    },
    { highWaterMark: 4 },
  );
}

async function respond({ url, headers }: Request): Promise<Response> {
  const wanted: FileWanted = { url, range: headers.get('range') };
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const replies = pages.map(async (page) => {
    const { port1, port2 } = new MessageChannel();
    page.postMessage(wanted, [port2]);
    const head = await nextMessage<ResponseHead>(port1);
    return new Response(bodyFrom(port1), head);
  });
  const silence = new Promise<Response>((resolve) =>
    setTimeout(() => resolve(Response.error()), PAGE_REPLY_MS),
  );
  return Promise.race([...replies, silence]);
}

self.addEventListener('install', () => void self.skipWaiting());
// Pages write to be taken under control, and during a transfer so that Firefox doesn't stop this worker as idle.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).pathname.startsWith(RELAY_PATH)) event.respondWith(respond(event.request));
});
