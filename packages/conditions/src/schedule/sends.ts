import { findFlaws } from '../problems/flaws';
import { type Instant, millisOf } from '../time/calendar';
import type { ConditionTree } from '../tree/schema';
import { repeatsIn, requiredWith } from '../tree/walk';
import { type Facts, NEVER, trueFrom, withAllGranted } from './facts';
import { occasionsFrom } from './repeats';

/** The moment from which a repeat's occasions send: all that it waits for is true, and it is not yet settled. */
export function repeatOpensAt(tree: ConditionTree, id: string, facts: Facts): number {
  const settled = facts.evaluatedUntil ?? undefined;
  return Math.max(
    millisOf(facts.activatedAt),
    settled === undefined ? -Infinity : millisOf(settled) + 1,
    ...requiredWith(tree, id).map((node) => trueFrom(node, facts)),
  );
}

/**
 * The first `limit` sends that have not gone, in order. The one-time send stays in the list until
 * `onceSent`, even when its moment is behind `evaluatedUntil`: a pause delays it but never loses it.
 */
export function upcomingDeliveries(tree: ConditionTree, facts: Facts, limit: number): Date[] {
  if (findFlaws(tree).length > 0) return [];
  const once = facts.onceSent ? NEVER : Math.max(millisOf(facts.activatedAt), trueFrom(tree, facts));
  const repeats = repeatsIn(tree).flatMap((repeat) =>
    occasionsFrom(repeat, facts, repeatOpensAt(tree, repeat.id, facts), limit).map(({ millis }) => millis),
  );
  return [...new Set([once, ...repeats])]
    .filter(Number.isFinite)
    .sort((a, b) => a - b)
    .slice(0, Math.max(0, limit))
    .map((millis) => new Date(millis));
}

/** What should go out by `now`. However many moments were missed, they make one send. */
export function dueSend(tree: ConditionTree, facts: Facts, now: Instant): { once: boolean } | null {
  const [next] = upcomingDeliveries(tree, facts, 1);
  const isDue = next !== undefined && next.getTime() <= millisOf(now);
  if (!isDue) return null;
  return { once: !facts.onceSent && trueFrom(tree, facts) <= millisOf(now) };
}

/** Whether activating, resuming or saving with these facts would send straight away. */
export const sendsAtOnce = (tree: ConditionTree, facts: Facts, now: Instant): boolean =>
  dueSend(tree, facts, now) !== null;

/** Whether any send is left, counting a tap, a death or an event that may yet come. */
export function canSendAgain(tree: ConditionTree, facts: Facts): boolean {
  const hopeful = withAllGranted(tree, facts, facts.evaluatedUntil ?? facts.activatedAt);
  return upcomingDeliveries(tree, hopeful, 1).length > 0;
}
