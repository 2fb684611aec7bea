import { isRefusal } from '@sealpost/contract/links';
import type { Bytes } from '@sealpost/sealing';
import { failureOf, Unreachable } from '../api';

const RETRY_AFTER_MS = [200, 1000, 4000];

export interface Download {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

/** fetch rather than axios, whose browser transport holds a whole response in memory. */
async function* streamRange({ url, headers, signal }: Download, start: number, end: number) {
  const range = `bytes=${start}-${end - 1}`;
  const response = await fetch(url, { headers: { ...headers, range }, cache: 'no-store', signal });
  if (!response.ok || !response.body) throw failureOf(await response.text());
  // Safari cannot iterate a stream.
  const reader = response.body.getReader();
  try {
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) yield piece.value;
  } finally {
    reader.cancel().catch(() => undefined);
  }
}

/** Streams the bytes from `start` up to `end`, and carries on from where it was when the connection drops. */
export async function* resumingDownload(
  download: Download,
  start: number,
  end: number,
): AsyncGenerator<Bytes> {
  let at = start;
  let failures = 0;
  while (at < end) {
    try {
      for await (const piece of streamRange(download, at, end)) {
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
