import { createContext, startTransition, useContext, useEffect, useState } from 'react';
import { useVault } from './useVault';

const TICK_MS = 15_000;

export const Now = createContext(new Date(NaN));

/** The server's time, to within a quarter of a minute. For the exact moment of an action, call `vault.now()`. */
export const useNow = () => useContext(Now);

/** The value for `Now`: one clock for all screens, so that their rows tick together. */
export function useTickingClock(): Date {
  const vault = useVault();
  const [now, setNow] = useState(vault.now);
  useEffect(() => {
    const tick = setInterval(() => startTransition(() => setNow(vault.now())), TICK_MS);
    // A refresh may correct the clock by much more than a tick.
    const stop = vault.subscribe(() => {
      const corrected = vault.now();
      setNow((shown) => (Math.abs(corrected.getTime() - shown.getTime()) > TICK_MS ? corrected : shown));
    });
    return () => {
      clearInterval(tick);
      stop();
    };
  }, [vault]);
  return now;
}
