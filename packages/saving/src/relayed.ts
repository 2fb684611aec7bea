// The page's half of relay/relay.ts.
import { newId } from '@sealpost/sealing';
import { RELAY_PATH, unpackFailure, type FileWanted, type Order, type Report } from './messages';

const START_MS = 5000;
const KEEP_AWAKE_MS = 10_000;

export interface Offer {
  /** Ends the offer, and any response that is under way. */
  signal: AbortSignal;
  orderFor(range: string | null): Order;
  onProgress?(bytes: number): void;
  onEnd?(how: 'done' | 'unwanted'): void;
  onFailure(error: Error): void;
}

export const registerRelay = () => navigator.serviceWorker.register('/pages/relay.js', { scope: '/' });

/** Whether the relay now answers this page. It can't in some private windows and mail apps, or over plain HTTP. */
export async function startRelay(): Promise<boolean> {
  const takeControl = async () => {
    const workers = navigator.serviceWorker;
    await registerRelay();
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

function follow(port: MessagePort, { signal, onProgress, onEnd, onFailure }: Offer) {
  const stop = () => port.postMessage('stop');
  signal.addEventListener('abort', stop);
  port.onmessage = ({ data: report }: MessageEvent<Report>) => {
    if (typeof report === 'number') return onProgress?.(report);
    signal.removeEventListener('abort', stop);
    port.close();
    if (typeof report === 'string') onEnd?.(report);
    else if (!signal.aborted) onFailure(unpackFailure(report.failure));
  };
}

/** Gives an address at which the browser gets what is ordered. */
export function relayAddress(offer: Offer): string {
  const { signal } = offer;
  signal.throwIfAborted();
  const workers = navigator.serviceWorker;
  const address = location.origin + RELAY_PATH + newId();
  const onWanted = ({ data, ports: [port] }: MessageEvent<FileWanted>) => {
    if (!port || data.url !== address) return;
    port.postMessage(offer.orderFor(data.range));
    follow(port, offer);
  };
  workers.addEventListener('message', onWanted, { signal });
  workers.startMessages();
  const keepAwake = setInterval(() => workers.controller?.postMessage('awake'), KEEP_AWAKE_MS);
  signal.addEventListener('abort', () => clearInterval(keepAwake));
  return address;
}
