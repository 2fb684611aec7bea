// The page's half of relay/relay.ts.
import { CHUNK_BYTES, newId, type Bytes } from '@sealpost/sealing';
import {
  RELAY_PATH,
  type Demand,
  type FileWanted,
  type ResponseHead,
  type Supply,
} from '../../relay/messages';

const START_MS = 5000;
const KEEP_AWAKE_MS = 10_000;

export interface RelayedResponse extends ResponseHead {
  body: AsyncGenerator<Bytes, void>;
  /** `stopped` means that the browser wanted no more: the download was cancelled, or the video was skipped in. */
  onEnd?(how: 'done' | 'stopped'): void;
  onFailure(error: unknown): void;
}

/** Whether the relay now answers this page. It can't in some private windows and mail apps, or over plain HTTP. */
export async function startRelay(): Promise<boolean> {
  const takeControl = async () => {
    const workers = navigator.serviceWorker;
    await workers.register('/pages/relay.js', { scope: '/r/' });
    const { active } = await workers.ready;
    if (workers.controller) return true;
    active?.postMessage('claim');
    return new Promise<boolean>((resolve) =>
      workers.addEventListener('controllerchange', () => resolve(true)),
    );
  };
  const givenUp = new Promise<boolean>((resolve) => setTimeout(resolve, START_MS, false));
  return Promise.race([takeControl().catch(() => false), givenUp]);
}

function supply(port: MessagePort, { status, headers, body, onEnd, onFailure }: RelayedResponse) {
  const send = (message: Supply | ResponseHead, moved: ArrayBuffer[] = []) =>
    port.postMessage(message, moved);
  port.onmessage = async ({ data }: MessageEvent<Demand>) => {
    try {
      if (data === 'stop') {
        onEnd?.('stopped');
        await body.return(undefined);
        return;
      }
      // Demands overlap, and a generator answers them in order.
      const { done, value } = await body.next();
      // A whole decrypted chunk has its buffer to itself, so it can be moved instead of copied.
      if (!done) return send(value, value.length === CHUNK_BYTES ? [value.buffer] : []);
      send('done');
      onEnd?.('done');
    } catch (error) {
      send('failed');
      onFailure(error);
    }
  };
  send({ status, headers: { ...headers, 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' } });
}

/** Gives an address, good until `signal` aborts, at which the browser gets what `respond` makes. */
export function offer(respond: (range: string | null) => RelayedResponse, signal: AbortSignal): string {
  const workers = navigator.serviceWorker;
  const address = location.origin + RELAY_PATH + newId();
  const onWanted = ({ data, ports: [port] }: MessageEvent<FileWanted>) => {
    if (port && data.url === address) supply(port, respond(data.range));
  };
  workers.addEventListener('message', onWanted, { signal });
  workers.startMessages();
  const keepAwake = setInterval(() => workers.controller?.postMessage('awake'), KEEP_AWAKE_MS);
  signal.addEventListener('abort', () => clearInterval(keepAwake));
  return address;
}
