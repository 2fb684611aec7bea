import { conditionContext, type Package } from '@sealpost/client';
import type { WordingContext } from '@sealpost/conditions';
import { useMemo } from 'react';
import { useContents } from './useContents';
import { useNow } from './useNow';
import { useReader } from './useReader';

/** What the engine needs to check or word a tree. `saved` is the package being shown or edited, if there is one. */
export function useConditionContext(recipientIds: string[], saved?: Package): WordingContext {
  const people = useContents((contents) => contents.peopleById);
  const now = useNow();
  const reader = useReader();
  return useMemo(
    () => ({ ...conditionContext(people, recipientIds, now, saved), reader }),
    [people, recipientIds, now, saved, reader],
  );
}
