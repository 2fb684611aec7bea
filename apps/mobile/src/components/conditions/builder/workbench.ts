import type { Package } from '@sealpost/client';
import type { ConditionTree, Fix, Problem, WordingContext } from '@sealpost/conditions';
import type { SheetTask } from './ConditionSheet';

/** What every card and group of the builder works with. */
export interface Workbench {
  tree: ConditionTree;
  saved?: Package;
  context: WordingContext;
  problems: Problem[];
  change: (tree: ConditionTree) => void;
  open: (task: SheetTask) => void;
  /** What a tap on the fix does; undefined where this screen cannot do it. */
  fixer: (fix: Fix, problem: Problem) => (() => void) | undefined;
}
