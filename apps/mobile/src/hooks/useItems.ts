import type { Item, Package } from '@sealpost/client';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { idOf, useUploads } from '@/store/items/uploads';
import { useContents } from './useContents';
import { useVault } from './useVault';

/** The vault's items, newest first, with those that only this device's upload queue knows of. */
export function useItems(): { items: Item[]; itemsById: ReadonlyMap<string, Item> } {
  const vault = useVault();
  const items = useContents((contents) => contents.items);
  const itemsById = useContents((contents) => contents.itemsById);
  const queue = useUploads((uploads) => uploads.queue);
  return useMemo(() => {
    const onlyQueued = queue
      .filter((queued) => queued.accountId === vault.contents.account.id && !itemsById.has(idOf(queued)))
      .map(({ upload, queuedAt }) => vault.items.describe(upload, queuedAt));
    if (onlyQueued.length === 0) return { items, itemsById };
    const all = [...onlyQueued.reverse(), ...items];
    return { items: all, itemsById: new Map(all.map((item) => [item.id, item])) };
  }, [vault, items, itemsById, queue]);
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

export const useRoutedItem = () => useItems().itemsById.get(useLocalSearchParams<{ id: string }>().id);
