// The page's half of relay/kept-app.ts.
import { APP_CACHE, APP_DOCUMENT } from './messages';
import { registerRelay } from './relayed';

/** Written by the web app's build. */
const FILE_LIST = '/app-files.json';

/** Keeps the server's present build of the web app in place of an earlier one, whole or not at all. */
export async function keepApp(): Promise<void> {
  await registerRelay();
  await navigator.locks.request(APP_CACHE, async () => {
    const files = (await (await fetch(FILE_LIST)).json()) as string[];
    const cache = await caches.open(APP_CACHE);
    const kept = (await cache.keys()).map(({ url }) => new URL(url).pathname);
    // A file's name holds the hash of its contents, so only the document can have changed under its name.
    const wanted = [APP_DOCUMENT, ...files];
    await cache.addAll([APP_DOCUMENT, ...files.filter((path) => !kept.includes(path))]);
    const outdated = kept.filter((path) => !wanted.includes(path));
    await Promise.all(outdated.map((path) => cache.delete(path, { ignoreVary: true })));
  });
}
