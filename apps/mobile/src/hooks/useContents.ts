import type { Contents } from '@sealpost/client';
import { useSyncExternalStore } from 'react';
import { useVault } from './useVault';

/** Part of the decrypted vault, kept up to date. `select` runs at each render, so it may build new values. */
export function useContents<Part>(select: (contents: Contents) => Part): Part {
  const vault = useVault();
  return select(useSyncExternalStore(vault.subscribe, () => vault.contents));
}
