import type { OpenVault } from '../open-vault';
import type { QueuedUpload, QueueState } from './queue-state';
import { mayPass } from './sending';

/** Cancelled uploads. Each is noted on the device until the server has given its room back. */
export function cancellations({ device, store, events }: QueueState) {
  const notesOf = (accountId: string) => device.rows('cancelled-uploads', accountId);
  const change = (next: (ids: string[]) => string[]) =>
    store.setState(({ cancelledIds }) => ({ cancelledIds: [...new Set(next(cancelledIds))] }));
  let underWay: Promise<unknown> | undefined;
  let running = false;

  async function giveBack(vault: OpenVault, itemId: string) {
    await underWay;
    await vault.refresh();
    const item = vault.contents.itemsById.get(itemId);
    // Another device may have put a finished item in a package since, so only the owner deletes that.
    if (item?.uploaded) events.onCancelledTooLate?.(item);
    else if (item) await vault.items.remove(item);
  }

  return {
    async add(accountId: string, itemId: string, queued?: QueuedUpload) {
      await notesOf(accountId).change([[itemId, '']]);
      underWay = Promise.allSettled([underWay, queued?.reserving]);
      change((ids) => [...ids, itemId]);
    },

    async load(accountId: string) {
      const noted = [...(await notesOf(accountId).read()).keys()];
      if (store.getState().sender?.accountId === accountId) change((ids) => [...ids, ...noted]);
      return noted;
    },

    async forget(accountId: string) {
      const noted = [...(await notesOf(accountId).read()).keys()];
      await notesOf(accountId).change(noted.map((itemId) => [itemId, undefined]));
    },

    /** Never rejects: what a failure leaves is taken up by the next call. */
    async tellServer() {
      if (running) return;
      running = true;
      try {
        for (;;) {
          const { vault, cancelledIds } = store.getState();
          const [itemId] = cancelledIds;
          if (!vault || !itemId) return;
          await giveBack(vault, itemId).catch(
            (failure: unknown) => mayPass(failure) && Promise.reject(failure),
          );
          await notesOf(vault.contents.account.id).change([[itemId, undefined]]);
          change((ids) => ids.filter((id) => id !== itemId));
        }
      } catch {
        return;
      } finally {
        running = false;
      }
    },
  };
}
