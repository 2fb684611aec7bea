import { plannerOf, type Package } from '@sealpost/client';
import type { Schedule } from '@sealpost/contract';
import { useMemo } from 'react';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';

export function usePlanner(schedule: Schedule, saved?: Package, rowsAhead?: number) {
  const people = useContents(({ peopleById }) => peopleById);
  const now = useNow();
  return useMemo(
    () => plannerOf(schedule, saved, people, now, rowsAhead),
    [schedule, saved, people, now, rowsAhead],
  );
}
