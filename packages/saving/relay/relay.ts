// A service worker that downloads and decrypts a file into an ordinary HTTP response, which is how a browser can be
// made to write to disk, or play a video, without holding the file. It gets a file's key from the page for each
// response and keeps nothing, so the browser may stop it between requests. An origin has room for one such worker,
// so this one also starts the web app when the server is out of reach.
import { openRemoteFile } from '@sealpost/client/remote-file';
import { CHUNK_BYTES, type Bytes } from '@sealpost/sealing';
import { freeBehind } from '@sealpost/sealing/buffers';
import { readContent } from '../src/content';
import { packFailure, RELAY_PATH, type FileWanted, type Order, type Report } from '../src/messages';
import { APP_FOLDERS, appResponse } from './kept-app';

declare const self: ServiceWorkerGlobalScope;

const PAGE_REPLY_MS = 5000;
const REPORT_EVERY_MS = 200;
/** Enough that the browser never waits for the cipher, and little enough that memory stays flat. */
const BYTES_AHEAD = 8 * CHUNK_BYTES;

function bodyOf({ body }: Order, port: MessagePort) {
  const over = new AbortController();
  const { signal } = over;
  const pieces =
    'file' in body
      ? openRemoteFile(body.file, { signal, range: body.range })
      : readContent(body.content, signal);
  // The stream holds BYTES_AHEAD and one piece more, of any size, so the browser has read any this far behind that one.
  const spent = freeBehind(4 * BYTES_AHEAD);
  let newest: Bytes | undefined;
  const tell = (report: Report) => port.postMessage(report);
  let doneBytes = 0;
  const reporting = setInterval(() => tell(doneBytes), REPORT_EVERY_MS);

  function end(how: Report) {
    clearInterval(reporting);
    // WebKit freezes the whole worker if a signal aborts inside a stream's `cancel`, as when a video is skipped in.
    setTimeout(() => over.abort());
    tell(how);
    port.close();
  }

  return new ReadableStream<Bytes>(
    {
      start(controller) {
        port.onmessage = () => {
          controller.error(new Error('The page stopped this.'));
          end('unwanted');
        };
      },
      async pull(controller) {
        try {
          const { done, value } = await pieces.next();
          if (done) {
            controller.close();
            return end('done');
          }
          doneBytes += value.length;
          controller.enqueue(value);
          if (newest) spent(newest);
          newest = value;
        } catch (error) {
          end({ failure: packFailure(error) });
          throw error;
        }
      },
      cancel: () => end('unwanted'),
    },
    new ByteLengthQueuingStrategy({ highWaterMark: BYTES_AHEAD }),
  );
}

async function respond({ url, headers }: Request): Promise<Response> {
  const wanted: FileWanted = { url, range: headers.get('range') };
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const replies = pages.map(async (page) => {
    const { port1, port2 } = new MessageChannel();
    page.postMessage(wanted, [port2]);
    const { data: order } = await new Promise<MessageEvent<Order>>((resolve) => (port1.onmessage = resolve));
    return new Response(bodyOf(order, port1), {
      status: order.status,
      headers: { ...order.headers, 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' },
    });
  });
  const silence = new Promise<Response>((resolve) =>
    setTimeout(() => resolve(Response.error()), PAGE_REPLY_MS),
  );
  return Promise.race([...replies, silence]);
}

/** The Static Routing API, which not every browser has. */
type InstallEvent = ExtendableEvent & { addRoutes?(rules: object[]): Promise<void> };

self.addEventListener('install', (event: InstallEvent) => {
  void self.skipWaiting();
  // Spares every other request, uploads above all, the trip through this worker.
  void event.addRoutes?.([
    ...[RELAY_PATH, ...APP_FOLDERS].map((path) => ({
      condition: { urlPattern: `${path}*` },
      source: 'fetch-event',
    })),
    { condition: { requestMode: 'navigate' }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ]);
});
// Pages write to be taken under control, and during a transfer so that Firefox doesn't stop this worker as idle.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const response = new URL(request.url).pathname.startsWith(RELAY_PATH)
    ? respond(request)
    : appResponse(request);
  if (response) event.respondWith(response);
});
