import { type ConditionTree, sameConditions } from '@sealpost/conditions';
import { useState } from 'react';

/** Undo and redo for a tree that its owner holds. Each is undefined when there is nowhere to go. */
export function useHistory(tree: ConditionTree, onChange: (tree: ConditionTree) => void) {
  const [{ past, future }, setHistory] = useState({
    past: [] as ConditionTree[],
    future: [] as ConditionTree[],
  });
  const [previous, ...earlier] = past;
  const [next, ...later] = future;
  const go = (to: ConditionTree, history: { past: ConditionTree[]; future: ConditionTree[] }) => {
    setHistory(history);
    onChange(to);
  };
  return {
    change(changed: ConditionTree) {
      if (!sameConditions(changed, tree)) go(changed, { past: [tree, ...past], future: [] });
    },
    undo: previous && (() => go(previous, { past: earlier, future: [tree, ...future] })),
    redo: next && (() => go(next, { past: [tree, ...past], future: later })),
  };
}
