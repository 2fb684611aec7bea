import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { readClocks, wasBrief, type Clocks } from '@/security/timeAway';
import { usePrompts } from '@/store/prompts';
import { lock } from '@/store/session';

const CHECK_EVERY_MS = 1000;

/** Covers the vault as the app leaves the screen, and on its return locks before uncovering if it was away too long. */
export function useAutoLock() {
  useEffect(() => {
    let left: Clocks | undefined;
    let overdue = false;
    const check = () => void (overdue ||= left !== undefined && !wasBrief(left, readClocks()));

    function follow(state: AppStateStatus) {
      check();
      const away = state === 'background' || state === 'inactive';
      left = away ? (left ?? readClocks()) : undefined;
      // Not sooner, so that a long download can finish in a hidden tab.
      if (!away && overdue) void lock();
      usePrompts.setState({ covered: away });
    }

    // The owner may have left while the key was being worked out.
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    // A hidden page keeps running, so it notices a computer's sleep on waking, before the clock can be set back.
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
      usePrompts.setState({ covered: false });
    };
  }, []);
}
