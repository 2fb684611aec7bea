// A service worker that turns bytes decrypted by the page into an ordinary HTTP response, which is how a browser
// can be made to write to disk, or play a video, without holding the file. It has no keys and keeps no state,
// so the browser may stop it between requests.
import { CHUNK_BYTES } from '@sealpost/sealing';
import { releaseBehind } from '@sealpost/sealing/release';
import { RELAY_PATH, type Demand, type FileWanted, type ResponseHead, type Supply } from './messages';

declare const self: ServiceWorkerGlobalScope;

const PAGE_REPLY_MS = 5000;
/** Enough that neither side waits for the other, and few enough that memory stays flat. */
const PIECES_AHEAD = 16;

function bodyFrom(port: MessagePort) {
  const demand = (what: Demand) => port.postMessage(what);
  // The stream holds at most PIECES_AHEAD, so the browser has long since read any this far back.
  const done = releaseBehind(3 * PIECES_AHEAD * CHUNK_BYTES);
  let awaited = 0;
  return new ReadableStream<Uint8Array>(
    {
      start(controller) {
        port.onmessage = ({ data }: MessageEvent<Supply>) => {
          awaited--;
          if (typeof data !== 'string') {
            controller.enqueue(data);
            return done(data);
          }
          port.onmessage = null;
          if (data === 'done') controller.close();
          else controller.error(new Error('The file did not arrive whole.'));
        };
      },
      pull({ desiredSize }) {
        for (; awaited < (desiredSize ?? 0); awaited++) demand('more');
      },
      cancel() {
        port.onmessage = null;
        demand('stop');
      },
    },
    { highWaterMark: PIECES_AHEAD },
  );
}

async function respond({ url, headers }: Request): Promise<Response> {
  const wanted: FileWanted = { url, range: headers.get('range') };
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const replies = pages.map(async (page) => {
    const { port1, port2 } = new MessageChannel();
    page.postMessage(wanted, [port2]);
    const head = await new Promise<MessageEvent<ResponseHead>>((resolve) => (port1.onmessage = resolve));
    return new Response(bodyFrom(port1), head.data);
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
