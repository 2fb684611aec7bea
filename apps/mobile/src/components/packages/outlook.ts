import type { Package } from '@sealpost/client';
import { conditionsOfKind, countOf } from '@sealpost/conditions';
import { isLive } from '@sealpost/contract';

export const waitsForTap = ({ conditionTree, manualAt }: Package) =>
  manualAt === null && conditionsOfKind(conditionTree, 'manual').length > 0;

export const hasStandingApproval = ({ state, manualAt, onceSent }: Package) =>
  isLive(state) && manualAt !== null && !onceSent;

/** Where a package stands when it has no date to show. */
export function withoutDate(planned: Package): string {
  const { state, conditionTree, occurrence } = planned;
  if (state === 'draft') return 'Not activated yet';
  if (state === 'paused') return 'Held until you resume it';
  if (state !== 'active') return occurrence > 1 ? `Sent ${countOf(occurrence, 'time')}` : 'Sent';
  const afterDeath = conditionsOfKind(conditionTree, 'death').length > 0;
  const onTap = waitsForTap(planned);
  if (afterDeath) return onTap ? 'Waits for its conditions' : 'Kept until after your death';
  return onTap ? 'Waits for you to send it' : 'Waits for its conditions';
}

export const countsOf = ({ itemIds, recipientIds }: Pick<Package, 'itemIds' | 'recipientIds'>) =>
  `${countOf(itemIds.length, 'item')} · ${countOf(recipientIds.length, 'recipient')}`;
