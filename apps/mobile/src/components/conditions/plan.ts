import type { Package } from '@sealpost/client';
import type { ConditionTree } from '@sealpost/conditions';

/** A tree with its recipients, and the saved package that it belongs to, if there is one yet. */
export interface PlanProps {
  tree: ConditionTree;
  recipientIds: string[];
  saved?: Package;
}
