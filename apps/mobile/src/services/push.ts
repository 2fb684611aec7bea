import type { OwnerNotice } from '@sealpost/contract';
import { AppState } from 'react-native';
import { shelf } from './shelf';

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
export const pushProgress = (accountId: string) => shelf('push', accountId);

/** Needs no vendor: asks the server for its notices while the app is open, and hands on each of them once. */
export function localPush(accountId: string, noticesAfter: (sequence: number) => Promise<OwnerNotice[]>) {
  const handlers = new Set<(message: PushMessage) => void>();
  const progress = pushProgress(accountId);
  const emit = ({ kind, packageId }: PushMessage) =>
    handlers.forEach((handler) => handler({ kind, packageId }));

  function register() {
    let registered = true;
    let asking = false;
    async function ask() {
      if (asking || AppState.currentState === 'background') return;
      asking = true;
      try {
        const notices = await noticesAfter(Number((await progress.read()).get('sequence') ?? 0));
        const last = notices.at(-1);
        if (!last || !registered) return;
        notices.forEach(emit);
        await progress.change([['sequence', String(last.sequence)]]);
      } catch {
        // Offline. The notices wait on the server for the next try.
      } finally {
        asking = false;
      }
    }
    void ask();
    const timer = setInterval(() => void ask(), ASK_EVERY_MS);
    return () => {
      registered = false;
      clearInterval(timer);
    };
  }

  const service: PushService = {
    register,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return { ...service, emitTestNotification: emit };
}
