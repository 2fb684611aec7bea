// Starts the web app from the copy that src/keep-app.ts made. Nothing here writes to a cache, so no answer of the
// API and nothing decrypted can end up in one.
import { APP_CACHE, APP_DOCUMENT } from '../src/messages';

export const APP_FOLDERS = ['/_expo/', '/assets/'];
/** Documents of the server's that are not the app. */
const NOT_THE_APP = /^\/(r|v|alive|stop|report|about|pages|copies|health)(\/|$)/;
/** A line that is up but carries nothing is no connection either. */
const SERVER_REPLY_MS = 5000;

const kept = (request: Request | string) => caches.match(request, { cacheName: APP_CACHE, ignoreVary: true });

/** The server is asked first, so that an upgrade takes effect at the next start. */
async function documentFor(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const silence = new Promise<undefined>((resolve) => setTimeout(resolve, SERVER_REPLY_MS));
  const answer = await Promise.race([fresh.catch(() => undefined), silence]);
  // A proxy answers 502 and the like for a server that is down.
  if (answer && answer.status < 500) return answer;
  return (await kept(APP_DOCUMENT)) ?? fresh;
}

/** Undefined for a request that is not for the app's own files. */
export function appResponse(request: Request): Promise<Response> | undefined {
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET' || NOT_THE_APP.test(pathname)) return undefined;
  if (request.mode === 'navigate') return documentFor(request);
  if (!APP_FOLDERS.some((folder) => pathname.startsWith(folder))) return undefined;
  return kept(request).then((file) => file ?? fetch(request));
}
