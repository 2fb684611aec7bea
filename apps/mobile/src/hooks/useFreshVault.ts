import { useQuery } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useConnection } from '@/store/connection';
import { useContents } from './useContents';
import { useOnline } from './useOnline';
import { useVault } from './useVault';

const ONLINE_EVERY_MS = 60_000;
const OFFLINE_EVERY_MS = 10_000;
/** Mail mostly leaves within a second, but can be held for a day. */
const AFTER_SENDING_MS = [1000, 3000, 8000, 20_000];

/** Refreshes after unlock, on opening a tab, on return to the app, on reconnection, and now and then in between. */
export function useFreshVault() {
  const vault = useVault();
  // The vault keeps what is fetched, and the offline strip tells of a failure.
  const { refetch } = useQuery({
    queryKey: ['vault'],
    queryFn: () => vault.refresh().then(() => null),
    refetchInterval: useOnline() ? ONLINE_EVERY_MS : OFFLINE_EVERY_MS,
  });

  const segments: string[] = useSegments();
  const tab = segments[1] === '(tabs)' ? segments[2] : undefined;
  useEffect(() => {
    if (tab) void refetch();
  }, [tab, refetch]);

  const sending = useContents(({ packages }) =>
    packages.reduce((sum, { unsent }) => sum + (unsent?.sending ?? 0), 0),
  );
  useEffect(() => {
    if (sending === 0) return;
    const timers = AFTER_SENDING_MS.map((wait) => setTimeout(() => void refetch(), wait));
    return () => timers.forEach(clearTimeout);
  }, [sending, refetch]);

  useEffect(() => {
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void refetch();
      else useConnection.setState({ online: false });
    });
    return () => network.remove();
  }, [refetch]);
}
