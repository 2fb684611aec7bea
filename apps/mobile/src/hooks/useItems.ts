import type { Item, OpenVault, Package, QueuedUpload } from '@sealpost/client';
import { useMemo } from 'react';
import { useUploads } from '@/store/items/uploads';
import { useContents } from './useContents';
import { useVault } from './useVault';

/** What this device has queued for the account that is signed in, oldest first. */
export function useQueuedUploads(): QueuedUpload[] {
  const accountId = useContents(({ account }) => account.id);
  const queue = useUploads((uploads) => uploads.queue);
  return useMemo(() => queue.filter((queued) => queued.accountId === accountId), [queue, accountId]);
}

/** An item's upload, or the oldest edit of it that waits on this device. */
export const useUploadOf = (itemId: string) =>
  useUploads(({ queue, sender }) =>
    queue.find(({ upload, accountId }) => upload.item.id === itemId && accountId === sender?.accountId),
  );

export const useUploadStatus = (queued?: QueuedUpload) =>
  useUploads(({ progress }) => queued && progress[queued.id]?.status);

/** By vault, so that nothing decrypted outlasts a lock. */
const described = new WeakMap<OpenVault, WeakMap<QueuedUpload, Item>>();

/** The same item each time. With 200 files queued, each one's arrival would otherwise open and draw the rest again. */
function itemOf(vault: OpenVault, queued: QueuedUpload): Item {
  const known = described.get(vault) ?? new WeakMap<QueuedUpload, Item>();
  const item = known.get(queued) ?? vault.items.describe(queued.upload, queued.queuedAt);
  described.set(vault, known.set(queued, item));
  return item;
}

/** The vault's items, newest first, with those that are only queued and without those whose upload was cancelled. */
export function useItems(): { items: Item[]; itemsById: ReadonlyMap<string, Item> } {
  const vault = useVault();
  const items = useContents((contents) => contents.items);
  const itemsById = useContents((contents) => contents.itemsById);
  const queue = useQueuedUploads();
  const cancelledIds = useUploads((uploads) => uploads.cancelledIds);
  return useMemo(() => {
    const onlyQueued = queue
      .filter(({ upload }) => !upload.edit && !itemsById.has(upload.item.id))
      .map((queued) => itemOf(vault, queued));
    if (onlyQueued.length + cancelledIds.length === 0) return { items, itemsById };
    const all = [...onlyQueued.reverse(), ...items].filter(
      ({ id, uploaded }) => uploaded || !cancelledIds.includes(id),
    );
    return { items: all, itemsById: new Map(all.map((item) => [item.id, item])) };
  }, [vault, items, itemsById, queue, cancelledIds]);
}

/** For each item id, the packages that hold it. */
export function usePackagesByItem(): ReadonlyMap<string, Package[]> {
  const packages = useContents((contents) => contents.packages);
  return useMemo(() => {
    const holders = new Map<string, Package[]>();
    for (const holder of packages) {
      for (const itemId of holder.itemIds) {
        if (!holders.has(itemId)) holders.set(itemId, []);
        holders.get(itemId)?.push(holder);
      }
    }
    return holders;
  }, [packages]);
}
