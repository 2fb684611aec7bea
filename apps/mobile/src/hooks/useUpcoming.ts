import { upcomingStops } from '@sealpost/client';
import { useMemo } from 'react';
import { useContents } from './useContents';
import { useReader } from './useReader';

export function useUpcoming() {
  const packages = useContents((contents) => contents.packages);
  const people = useContents(({ peopleById }) => peopleById);
  const { timeZone } = useReader();
  return useMemo(() => upcomingStops(packages, people, timeZone), [packages, people, timeZone]);
}
