import { useSyncExternalStore } from 'react';
import { useVault } from './useVault';

/** Where the server's vault has gone back from what this device knew. Almost always empty. */
export function useDifferences() {
  const vault = useVault();
  return useSyncExternalStore(vault.subscribe, vault.rollback.differences);
}
