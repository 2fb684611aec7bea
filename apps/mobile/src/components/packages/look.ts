import { conditionsIn, type ConditionKind, type ConditionTree } from '@sealpost/conditions';
import type { PackageState } from '@sealpost/contract';
import type { Tone } from '@sealpost/contract/colours';
import { CONDITION_LOOKS } from '@/components/conditions/kinds';
import type { IconName } from '@/components/kit';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const STATE_LOOK: Record<PackageState, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
  draft: { label: 'Draft', tone: 'neutral' },
  delivered: { label: 'Delivered', tone: 'primary' },
  cancelled: { label: 'Deleted', tone: 'neutral' },
};

/** In the order in which they say most about a package. */
const TELLING_KINDS: ConditionKind[] = [
  'birthdays',
  'birthday',
  'age',
  'event',
  'death',
  'silence',
  'recurring',
  'date',
  'manual',
  'now',
];

export function lookOf(tree: ConditionTree): Look {
  const kinds = conditionsIn(tree).map(({ kind }) => kind);
  return CONDITION_LOOKS[TELLING_KINDS.find((kind) => kinds.includes(kind)) ?? 'date'];
}
