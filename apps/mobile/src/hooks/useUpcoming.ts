import { upcomingStops } from '@sealpost/client';
import { useMemo } from 'react';
import { useContents } from './useContents';
import { useNow } from './useNow';
import { useReader } from './useReader';

export function useUpcoming() {
  const packages = useContents((contents) => contents.packages);
  const people = useContents(({ peopleById }) => peopleById);
  const { timeZone } = useReader();
  const now = useNow();
  return useMemo(
    () => ({ ...upcomingStops(packages, people, now, timeZone), now }),
    [packages, people, now, timeZone],
  );
}
