import { conditionsIn, type ConditionKind, type ConditionTree } from '@sealpost/conditions';
import type { PackageState } from '@sealpost/contract';
import type { Tone } from '@sealpost/contract/colours';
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
const KIND_LOOKS: [ConditionKind, Look][] = [
  ['death', { icon: 'leaf-outline', tone: 'success' }],
  ['age', { icon: 'gift-outline', tone: 'accent' }],
  ['recurring', { icon: 'repeat-outline', tone: 'primary' }],
  ['date', { icon: 'calendar-outline', tone: 'warning' }],
];

export function lookOf(tree: ConditionTree): Look {
  const kinds = conditionsIn(tree).map(({ kind }) => kind);
  const [, look] = KIND_LOOKS.find(([kind]) => kinds.includes(kind)) ?? [];
  return look ?? { icon: 'paper-plane-outline', tone: 'primary' };
}
