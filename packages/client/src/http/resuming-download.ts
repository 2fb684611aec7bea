import { isRefusal } from '@sealpost/contract/links';
import type { Bytes } from '@sealpost/sealing';
import { cipherFeed } from '@sealpost/sealing/buffers';
import { failureOf, Unreachable } from './api';

const RETRY_AFTER_MS = [200, 1000, 4000];
/** Firefox takes in a response as fast as it comes, however slowly it is read, so none may be larger than this. */
const WINDOW_BYTES = 16 * 1024 * 1024;

export interface Download {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

/** fetch rather than axios, whose browser transport shows nothing of a response until it has all of it. */
function request({ url, headers, signal }: Download, start: number, end: number): Promise<Response> {
  const range = `bytes=${start}-${Math.min(start + WINDOW_BYTES, end) - 1}`;
  const response = fetch(url, { headers: { ...headers, range }, cache: 'no-store', signal });
  // A failure is thrown when its turn comes; until then it must not count as unhandled.
  response.catch(() => undefined);
  return response;
}

/** Asks for each window while the one before it is being read, and ends early if one comes short. */
async function* streamWindows(download: Download, start: number, end: number) {
  const feed = cipherFeed();
  const finished = new AbortController();
  const abort = () => finished.abort();
  const ask = (from: number) =>
    from < end ? request({ ...download, signal: finished.signal }, from, end) : undefined;
  download.signal?.throwIfAborted();
  download.signal?.addEventListener('abort', abort, { signal: finished.signal });
  try {
    for (let at = start, next = ask(at); next;) {
      const response: Response = await next;
      if (!response.ok || !response.body) throw failureOf(await response.text());
      const windowEnd = at + WINDOW_BYTES;
      next = ask(windowEnd);
      for await (const piece of feed(response.body)) {
        at += piece.length;
        yield piece;
      }
      if (at !== windowEnd) return;
    }
  } finally {
    abort();
  }
}

/** Streams the bytes from `start` up to `end` for the cipher, and carries on from where it was when the connection drops. */
export async function* resumingDownload(
  download: Download,
  start: number,
  end: number,
): AsyncGenerator<Bytes> {
  let at = start;
  let failures = 0;
  while (at < end) {
    try {
      for await (const piece of streamWindows(download, at, end)) {
        at += piece.length;
        failures = 0;
        yield piece;
      }
      if (at < end) throw new Unreachable();
    } catch (error) {
      if (download.signal?.aborted || (isRefusal(error) && error.status < 500)) throw error;
      const delay = RETRY_AFTER_MS[failures++];
      if (delay === undefined) throw isRefusal(error) ? error : new Unreachable(error);
      await new Promise((resume) => setTimeout(resume, delay));
    }
  }
}
