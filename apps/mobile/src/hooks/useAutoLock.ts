import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { mustLock, readClocks, type Clocks } from '@/security/timeAway';
import { usePrompts } from '@/store/prompts';
import { lock } from '@/store/session';

/** Covers the vault as the app leaves the screen, and on its return locks before uncovering if it was away too long. */
export function useAutoLock() {
  useEffect(() => {
    let left: Clocks | undefined;

    function follow(state: AppStateStatus) {
      const away = state === 'background' || state === 'inactive';
      if (away) left ??= readClocks();
      else if (left) {
        if (mustLock(left, readClocks())) void lock();
        left = undefined;
      }
      usePrompts.setState({ covered: away });
    }

    // The owner may have left while the key was being worked out.
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      subscription.remove();
      usePrompts.setState({ covered: false });
    };
  }, []);
}
