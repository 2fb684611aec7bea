import { conditionContext, type Package } from '@sealpost/client';
import type { WordingContext } from '@sealpost/conditions';
import { useCallback, useMemo } from 'react';
import { useContents } from './useContents';
import { useNow } from './useNow';
import { useReader } from './useReader';

/** What the engine needs to check or word a tree. `saved` is the package being shown or edited, if there is one. */
export function useConditionContextFor() {
  const people = useContents((contents) => contents.peopleById);
  const now = useNow();
  const reader = useReader();
  return useCallback(
    (recipientIds: string[], saved?: Package): WordingContext => ({
      ...conditionContext(people, recipientIds, now, saved),
      reader,
    }),
    [people, now, reader],
  );
}

export function useConditionContext(recipientIds: string[], saved?: Package): WordingContext {
  const contextFor = useConditionContextFor();
  return useMemo(() => contextFor(recipientIds, saved), [contextFor, recipientIds, saved]);
}
