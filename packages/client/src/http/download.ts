import type { Bytes } from '@sealpost/sealing';

const RANGE_BYTES = 4 * 1024 * 1024;
const RANGES_AHEAD = 3;

/** Fetches a blob as ranges, a few at a time, so that memory stays flat where responses can't be streamed. */
export async function* inRanges(
  sizeBytes: number,
  fetchRange: (range: { start: number; end: number }) => Promise<Bytes>,
): AsyncGenerator<Bytes> {
  const ahead: Promise<Bytes>[] = [];
  for (let start = 0; start < sizeBytes; start += RANGE_BYTES) {
    const range = fetchRange({ start, end: Math.min(start + RANGE_BYTES, sizeBytes) });
    // A failure is thrown when its turn comes; until then it must not count as unhandled.
    range.catch(() => undefined);
    ahead.push(range);
    for (const next of ahead.splice(0, ahead.length - RANGES_AHEAD + 1)) yield await next;
  }
  for (const next of ahead) yield await next;
}
