import { addNetworkStateListener } from 'expo-network';
import { useSegments } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { useOnline } from './useOnline';
import { useVault } from './useVault';

const ONLINE_EVERY_MS = 60_000;
const OFFLINE_EVERY_MS = 10_000;

/** Refreshes after unlock, on opening a tab, on return to the app, on reconnection, and now and then in between. */
export function useFreshVault() {
  const vault = useVault();
  const online = useOnline();
  const segments: string[] = useSegments();
  const tab = segments[1] === '(tabs)' ? segments[2] : undefined;

  const refresh = useCallback(() => {
    // The offline strip tells of a failure, and the next refresh tries again.
    if (useSession.getState().vault === vault) vault.refresh().catch(() => undefined);
  }, [vault]);

  const refreshedOnce = useRef(false);
  useEffect(() => {
    if (tab || !refreshedOnce.current) refresh();
    refreshedOnce.current = true;
  }, [tab, refresh]);

  useEffect(() => {
    const timer = setInterval(
      () => AppState.currentState === 'active' && refresh(),
      online ? ONLINE_EVERY_MS : OFFLINE_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [online, refresh]);

  useEffect(() => {
    const returning = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) refresh();
      else useConnection.setState({ online: false });
    });
    return () => {
      returning.remove();
      network.remove();
    };
  }, [refresh]);
}
