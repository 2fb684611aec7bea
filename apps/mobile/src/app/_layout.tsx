import { Slot } from 'expo-router';
import { useEffect } from 'react';
import { PlansSlot } from '@/components/kit/Prompts';
import { AppFrame } from '@/components/navigation/AppFrame';
import { ToastExpiry } from '@/components/navigation/ToastExpiry';
import { PlansSheet } from '@/components/plans/PlansSheet';
import { Themed } from '@/contexts/theme';
import { hideFromAppSwitcher } from '@/security/screenPrivacy';
import { watchOverFiles } from '@/store/items/lifecycle';
import { lock, restoreSession, useSession } from '@/store/session';

export default function RootLayout() {
  const ready = useSession((session) => session.ready);
  useEffect(() => watchOverFiles(), []);
  useEffect(() => {
    void restoreSession();
    // Where the system refuses, the cover that the app draws on leaving still hides the vault.
    hideFromAppSwitcher().catch(() => undefined);
    // Android can close the app's window and keep its memory. The auto-lock goes with the window.
    return () => void lock();
  }, []);
  return (
    <Themed>
      <PlansSlot value={<PlansSheet />}>
        <AppFrame ready={ready}>
          <Slot />
          <ToastExpiry />
        </AppFrame>
      </PlansSlot>
    </Themed>
  );
}
