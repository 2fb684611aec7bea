import { router } from 'expo-router';
import { useEffect } from 'react';
import { EmptyState, Screen } from '@/components/kit';
import { lock, useSession } from '@/store/session';

/** Shown when a screen fails to draw. The auto-lock went down with it, so the vault locks at once. */
export function ErrorScreen() {
  useEffect(() => {
    void lock();
    // Unlocking must not lead back to the screen that failed.
    useSession.setState({ returnTo: undefined });
  }, []);
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This screen could not be shown"
        message="Your vault is safe and has been locked. Active packages are not affected."
        action={{ label: 'Start again', onPress: () => router.replace('/unlock') }}
      />
    </Screen>
  );
}
