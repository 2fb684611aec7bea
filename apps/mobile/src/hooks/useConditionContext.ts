import { conditionContext, type Package } from '@sealpost/client';
import type { ConditionTree, WordingContext } from '@sealpost/conditions';
import type { Schedule } from '@sealpost/contract';
import { useCallback, useMemo } from 'react';
import { useContents } from './useContents';
import { useNow } from './useNow';
import { useReader } from './useReader';

/** What the engine needs to check or word a tree: see `conditionContext`. */
export function useConditionContextFor() {
  const people = useContents((contents) => contents.peopleById);
  const now = useNow();
  const reader = useReader();
  return useCallback(
    (recipientIds: string[], saved?: Package, edits?: Partial<Schedule>): WordingContext => ({
      ...conditionContext(people, recipientIds, now, saved, edits),
      reader,
    }),
    [people, now, reader],
  );
}

/** For the package as it would be with this tree saved. */
export function useConditionContext(
  tree: ConditionTree,
  recipientIds: string[],
  saved?: Package,
): WordingContext {
  const contextFor = useConditionContextFor();
  return useMemo(
    () => contextFor(recipientIds, saved, { conditionTree: tree }),
    [contextFor, tree, recipientIds, saved],
  );
}
