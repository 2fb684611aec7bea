// Turns a ZIP's parts into its bytes. It is the same work on a phone, in a page and in the relay.
import { MAX_JOINED_BYTES, MAX_JOINED_ITEMS } from '@sealpost/contract/limits';
import { isRefusal } from '@sealpost/contract/links';
import { joinPieces, type Bytes } from '@sealpost/sealing';
import { failureOf, Unreachable } from '../http/api';
import { isBlob, type Part } from './zip/parts';

const REQUESTS_AHEAD = 4;
/** An hour's download must outlast a change of network, so a request is tried for about three minutes. */
const MOST_TRIES = 60;
const LONGEST_PAUSE_MS = 3000;

/** One request: several whole blobs, or a range of one. */
export interface Batch {
  versionIds: string[];
  range: { start: number; end: number };
  /** What to write, in order. A number stands for that many bytes of the answer. */
  layout: (Bytes | number)[];
}

export type FetchBatch = (batch: Batch, signal: AbortSignal) => Promise<Bytes>;

/** All that it takes to download a copy. It is plain data, and holds no key. */
export interface RemoteCopy {
  /** Wants only the list of versions at its end. */
  url: string;
  headers: Record<string, string>;
  parts: Part[];
}

const emptyBatch = (): Batch => ({ versionIds: [], range: { start: 0, end: 0 }, layout: [] });

function* batchesOf(parts: Part[]): Generator<Batch> {
  let open = emptyBatch();
  for (const part of parts) {
    if (!isBlob(part)) {
      open.layout.push(part);
      continue;
    }
    const { versionId, sizeBytes } = part;
    if (open.range.end + sizeBytes > MAX_JOINED_BYTES || open.versionIds.length === MAX_JOINED_ITEMS) {
      yield open;
      open = emptyBatch();
    }
    if (sizeBytes <= MAX_JOINED_BYTES) {
      open.versionIds.push(versionId);
      open.layout.push(sizeBytes);
      open.range.end += sizeBytes;
      continue;
    }
    for (let start = 0; start < sizeBytes; start += MAX_JOINED_BYTES) {
      const end = Math.min(start + MAX_JOINED_BYTES, sizeBytes);
      yield { versionIds: [versionId], range: { start, end }, layout: [end - start] };
    }
  }
  yield open;
}

async function answerTo(batch: Batch, fetchBatch: FetchBatch, signal: AbortSignal): Promise<Bytes> {
  if (batch.versionIds.length === 0) return new Uint8Array(0);
  for (let tries = 1; ; tries++) {
    try {
      const answer = await fetchBatch(batch, signal);
      if (answer.length !== batch.range.end - batch.range.start) throw new Unreachable();
      return answer;
    } catch (error) {
      if (signal.aborted || (isRefusal(error) && (error.status < 500 || tries === MOST_TRIES))) throw error;
      if (tries === MOST_TRIES) throw new Unreachable(error);
      await new Promise((resume) => setTimeout(resume, Math.min(200 * tries, LONGEST_PAUSE_MS)));
    }
  }
}

/** Always a buffer of its own, which whoever takes it may free. */
async function laidOut({ layout }: Batch, answer: Bytes): Promise<Bytes> {
  if (layout.length === 1 && answer.length > 0) return answer;
  let at = 0;
  return joinPieces(
    layout.map((next) => (typeof next === 'number' ? answer.subarray(at, (at += next)) : next)),
  );
}

/** Holds a few requests' worth at a time. The ZIP is whole only if this ends without throwing. */
export async function* copyPieces(
  parts: Part[],
  fetchBatch: FetchBatch,
  signal?: AbortSignal,
): AsyncGenerator<Bytes> {
  const over = new AbortController();
  const abort = () => over.abort();
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  const ahead: Promise<Bytes>[] = [];
  try {
    for (const batch of batchesOf(parts)) {
      const piece = answerTo(batch, fetchBatch, over.signal).then((answer) => laidOut(batch, answer));
      // A failure is thrown when its turn comes; until then it must not count as unhandled.
      piece.catch(() => undefined);
      ahead.push(piece);
      for (const next of ahead.splice(0, ahead.length - REQUESTS_AHEAD + 1)) yield await next;
    }
    for (const next of ahead) yield await next;
  } finally {
    signal?.removeEventListener('abort', abort);
    abort();
  }
}

/** For a page or the relay, by `fetch`. */
export const openRemoteCopy = ({ url, headers, parts }: RemoteCopy, signal?: AbortSignal) =>
  copyPieces(
    parts,
    async ({ versionIds, range: { start, end } }, signal) => {
      const response = await fetch(url + versionIds.join(), {
        headers: { ...headers, range: `bytes=${start}-${end - 1}` },
        cache: 'no-store',
        signal,
      });
      if (!response.ok) throw failureOf(await response.text());
      return new Uint8Array(await response.arrayBuffer());
    },
    signal,
  );
