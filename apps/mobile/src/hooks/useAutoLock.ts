import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { absence, isRecentOn, readClocks, type Clocks } from '@/security/timeAway';
import { usePrompts } from '@/store/prompts';
import { currentAccount, lock } from '@/store/session';
import { useVault } from './useVault';

const CHECK_EVERY_MS = 1000;

/** Covers the vault as the app leaves the screen, and on its return locks before uncovering if it was away too long. */
export function useAutoLock() {
  const vault = useVault();
  useEffect(() => {
    let left: (Clocks & { onServer: Date }) | undefined;
    let overdue = false;
    /** Counts changes, so that a late answer from the server is not acted on. */
    let turn = 0;

    function check() {
      const away = left && absence(left, readClocks());
      if (away === 'long') overdue = true;
      return away;
    }

    async function follow(state: AppStateStatus) {
      const thisTurn = ++turn;
      const away = check();
      if (state === 'background' || state === 'inactive') {
        left ??= { ...readClocks(), onServer: vault.now() };
        return usePrompts.setState({ covered: true });
      }
      if (left && away === 'unknown' && !overdue) {
        const recent = await isRecentOn(currentAccount().server, left.onServer);
        if (thisTurn !== turn) return;
        overdue ||= !recent;
      }
      left = undefined;
      // Not sooner, so that a long download can finish in a hidden tab.
      if (overdue) void lock();
      usePrompts.setState({ covered: false });
    }

    // The owner may have left while the key was being worked out.
    void follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    // A hidden page keeps running, so it notices a computer's sleep on waking, before the clock can be set back.
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => {
      turn++;
      subscription.remove();
      clearInterval(timer);
      usePrompts.setState({ covered: false });
    };
  }, [vault]);
}
