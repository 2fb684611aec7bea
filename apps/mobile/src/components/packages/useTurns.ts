import { turnsOf, type Package } from '@sealpost/client';
import type { Schedule } from '@sealpost/contract';
import { useMemo } from 'react';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';

const NONE: ReadonlyMap<string, string> = new Map();

/** By item id, when it goes, in a repeat that sends one at a time. */
export function useTurns(schedule?: Schedule, saved?: Package) {
  const people = useContents(({ peopleById }) => peopleById);
  const now = useNow();
  return useMemo(
    () => (schedule ? turnsOf(schedule, saved, people, now) : NONE),
    [schedule, saved, people, now],
  );
}
