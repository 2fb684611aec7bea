import type { Contents } from '@sealpost/client';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useVault } from './useVault';

/** Part of the decrypted vault, kept up to date. The caller is drawn again only when that part changes. */
export function useContents<Part>(select: (contents: Contents) => Part): Part {
  const vault = useVault();
  return useSyncExternalStoreWithSelector(vault.subscribe, () => vault.contents, null, select);
}
