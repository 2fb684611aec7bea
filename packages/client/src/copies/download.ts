// A copy's ZIP, as the server offers it. Nothing here holds a key, so a long download can go on after the vault has locked.
import { isRefusal, routes, type ResponseOf } from '@sealpost/contract';
import type { Bytes } from '@sealpost/sealing';
import { Unreachable, type Api } from '../http/api';

const RANGE_BYTES = 8 * 1024 * 1024;
/** An hour's download must outlast a change of network, so a range is tried for about three minutes. */
const MOST_TRIES = 60;
const LONGEST_PAUSE_MS = 3000;
const SHORTEST_PAUSE_MS = 40;

export interface CopyDownload {
  sizeBytes: number;
  /** For a browser to download by itself. It needs no token, and gives the file no name. */
  url: string;
  /** Follows a download of `url` until the server has sent all of it, and throws if it never can. */
  untilSent(following?: { signal?: AbortSignal; onProgress?(bytes: number): void }): Promise<void>;
  /** The same address, a range at a time. The ZIP is whole only if this ends without throwing. */
  pieces(signal?: AbortSignal): AsyncGenerator<Bytes>;
  /** Ends the address, and any download of it. */
  end(): Promise<void>;
}

const pause = (milliseconds: number) =>
  new Promise((resume) => setTimeout(resume, Math.min(milliseconds, LONGEST_PAUSE_MS)));

const isFinal = (error: unknown) => isRefusal(error) && error.status < 500;

export function downloadOf(
  api: Pick<Api, 'call' | 'urlOf'>,
  { id, ticket, sizeBytes }: ResponseOf<typeof routes.orderCopy>,
): CopyDownload {
  async function rangeFrom(start: number, signal?: AbortSignal): Promise<Bytes> {
    const range = { start, end: Math.min(start + RANGE_BYTES, sizeBytes) };
    for (let tries = 1; ; tries++) {
      try {
        const bytes = await api.call(routes.downloadCopy, { params: { ticket } }, { range, signal });
        if (bytes.length !== range.end - start) throw new Unreachable();
        return bytes;
      } catch (error) {
        if (signal?.aborted || isFinal(error) || tries === MOST_TRIES) throw error;
        await pause(200 * tries);
      }
    }
  }

  return {
    sizeBytes,
    url: api.urlOf(routes.downloadCopy, { params: { ticket } }),
    async untilSent({ signal, onProgress } = {}) {
      for (const began = Date.now(); ;) {
        try {
          const { sentBytes } = await api.call(routes.getCopyProgress, { params: { id } }, { signal });
          onProgress?.(sentBytes);
          if (sentBytes === sizeBytes) return;
        } catch (error) {
          if (signal?.aborted || isFinal(error)) throw error;
        }
        // The longer it has taken, the less a moment more matters.
        await pause(Math.max((Date.now() - began) / 30, SHORTEST_PAUSE_MS));
      }
    },
    async *pieces(signal) {
      // In order, which lets the server carry a file's checksum on from one range to the next.
      for (let start = 0; start < sizeBytes; start += RANGE_BYTES) yield await rangeFrom(start, signal);
    },
    end: () => api.call(routes.endCopy, { params: { id } }),
  };
}
