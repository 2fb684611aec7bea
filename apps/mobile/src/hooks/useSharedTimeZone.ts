import { useEffect } from 'react';
import { useOnline } from './useOnline';
import { useVault } from './useVault';

/** Tells the server this device's zone, so that a deadline in a mail is on the owner's clock. */
export function useSharedTimeZone(timeZone: string) {
  const vault = useVault();
  const isOnline = useOnline();
  // It does not follow the account's zone, or two devices in different zones would keep overwriting each other.
  useEffect(() => {
    if (!isOnline || vault.contents.account.timeZone === timeZone) return;
    // If it fails, the next unlock tries again.
    vault.account.update({ timeZone }).catch(() => undefined);
  }, [vault, isOnline, timeZone]);
}
