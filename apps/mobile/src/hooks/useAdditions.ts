import type { Addition } from '@sealpost/client';
import { useEffect, useMemo } from 'react';
import { ADDITIONS_KEY, additionsIn, watchAdditions } from '@/store/additions';
import { useDrafts } from '@/store/drafts';
import { reportFailure } from './useAction';
import { useItems } from './useItems';
import { useVault } from './useVault';

export function useAdditionsWatch() {
  const vault = useVault();
  useEffect(() => watchAdditions(vault, reportFailure), [vault]);
}

/** The additions that the server does not have yet, without any whose upload was cancelled. */
export function useWaitingAdditions(packageId?: string): (Addition & { packageId: string })[] {
  const stored = useDrafts((drafts) => drafts[ADDITIONS_KEY]);
  const { itemsById } = useItems();
  return useMemo(
    () =>
      additionsIn(stored).filter(
        (one) => (packageId === undefined || one.packageId === packageId) && itemsById.has(one.itemId),
      ),
    [stored, packageId, itemsById],
  );
}
