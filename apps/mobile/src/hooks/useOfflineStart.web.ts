import { keepApp } from '@sealpost/saving';
import { useEffect } from 'react';

/** Time for the vault to be drawn and refreshed first. */
const WAIT_MS = 2000;

/** Has the browser keep the app's own files, so that it starts with no connection. */
export function useOfflineStart() {
  useEffect(() => {
    // It fails offline, over plain HTTP and in some private windows. The next unlock tries again.
    const timer = setTimeout(() => keepApp().catch(() => undefined), WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
}
