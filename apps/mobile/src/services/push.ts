import type { OwnerNotice } from '@sealpost/contract';
import { QueryObserver } from '@tanstack/react-query';
import { queries } from './queries';
import { deviceStore } from './deviceStore';

/** A kind and an id. A push vendor would see these, so they never carry a name. */
export type PushMessage = Pick<OwnerNotice, 'kind' | 'packageId'>;

/** All that the app asks of a push vendor. Email is the channel that deliveries and warnings rely on. */
export interface PushService {
  /** Starts receiving this account's messages, and gives the function that stops it. */
  register(): () => void;
  /** Gives the function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

const ASK_EVERY_MS = 30_000;

/** How far this device has read an account's notices. */
export const pushProgress = (accountId: string) => deviceStore('push', accountId);

/** Needs no vendor: asks the server for its notices while the app is open, and hands on each of them once. */
export function localPush(accountId: string, noticesAfter: (sequence: number) => Promise<OwnerNotice[]>) {
  const handlers = new Set<(message: PushMessage) => void>();
  const progress = pushProgress(accountId);
  const emit = ({ kind, packageId }: PushMessage) =>
    handlers.forEach((handler) => handler({ kind, packageId }));

  async function ask({ signal }: { signal: AbortSignal }) {
    const notices = await noticesAfter(Number((await progress.read()).get('sequence') ?? 0));
    const last = notices.at(-1);
    if (!last || signal.aborted) return null;
    notices.forEach(emit);
    await progress.change([['sequence', String(last.sequence)]]);
    return null;
  }

  // After a failure the notices wait on the server for the next try.
  const polling = { queryKey: ['notices', accountId], queryFn: ask, refetchInterval: ASK_EVERY_MS };

  const service: PushService = {
    register: () => new QueryObserver(queries, polling).subscribe(() => undefined),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return { ...service, emitTestNotification: emit };
}
