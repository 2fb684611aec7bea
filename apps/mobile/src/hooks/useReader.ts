import { isTimeZone, type Reader } from '@sealpost/conditions';
import { useCalendars } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';

/** Browsers tell their kind of clock only when asked to format an hour. */
const localeUses12Hours = () =>
  new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export const OwnersClock = createContext<Reader>({ timeZone: 'UTC' });

/** The owner's own clock: the device's zone, and its choice of 12 or 24 hours. */
export const useReader = () => useContext(OwnersClock);

/** The value for `OwnersClock`. Asking the system takes too long to do for each row. */
export function useDeviceClock(): Reader {
  const [{ timeZone, uses24hourClock }] = useCalendars();
  return useMemo(
    () => ({
      timeZone: timeZone && isTimeZone(timeZone) ? timeZone : 'UTC',
      hour12: uses24hourClock === null ? localeUses12Hours() : !uses24hourClock,
    }),
    [timeZone, uses24hourClock],
  );
}
