import { isSound } from '../problems/flaws';
import { type Instant, millisOf } from '../time/calendar';
import { isOnBirthday, isRepeat } from '../tree/kinds';
import type { Condition, ConditionNode, ConditionTree } from '../tree/schema';
import { conditionsOfKind, contains, repeatsIn, requiredWith } from '../tree/walk';
import { birthDateFor, type Facts, NEVER, trueFrom } from './facts';
import { occasionsFrom } from './repeats';
import { repeatOpensAt, sendsAtOnce } from './sends';

/** Whether a condition can still bear on a send: once the one-time send has gone, only repeats and what they wait for do. */
export function stillMatters(
  tree: ConditionTree,
  condition: Condition,
  facts: Pick<Facts, 'onceSent'>,
): boolean {
  if (!facts.onceSent || isRepeat(condition)) return true;
  return repeatsIn(tree).some((repeat) =>
    requiredWith(tree, repeat.id).some((node) => contains(node, condition.id)),
  );
}

export type Standing =
  | { state: 'met'; at: Date }
  | { state: 'due'; at: Date }
  /** For a tap, confirmations, a birth date, or whatever a repeat comes after. */
  | { state: 'waiting' }
  /** A repeat has ended, or the one-time send went without this condition. */
  | { state: 'over' };

export function standingOf(tree: ConditionTree, condition: Condition, facts: Facts, now: Instant): Standing {
  if (!isSound(condition) || (isOnBirthday(condition) && !birthDateFor(condition, facts)))
    return { state: 'waiting' };
  if (isRepeat(condition)) {
    const opensAt = repeatOpensAt(tree, condition.id, facts);
    const from = opensAt === NEVER ? millisOf(now) : Math.max(opensAt, millisOf(now));
    const [next] = occasionsFrom(condition, facts, from, 1);
    if (!next) return { state: 'over' };
    return opensAt === NEVER ? { state: 'waiting' } : { state: 'due', at: new Date(next.millis) };
  }
  const at = trueFrom(condition, facts);
  if (at <= millisOf(now)) return { state: 'met', at: new Date(at) };
  if (!stillMatters(tree, condition, facts)) return { state: 'over' };
  return at === NEVER ? { state: 'waiting' } : { state: 'due', at: new Date(at) };
}

export type SendNowEffect =
  | { effect: 'sends' }
  /** The tap is kept as a standing approval until these are true too. */
  | { effect: 'waits'; awaiting: ConditionNode[] }
  /** No Manual condition is left to meet. */
  | { effect: 'no-manual' };

/** What a tap on Send now would do. */
export function sendNowEffect(tree: ConditionTree, facts: Facts, now: Instant): SendNowEffect {
  const [manual] = conditionsOfKind(tree, 'manual');
  if (!manual || trueFrom(manual, facts) !== NEVER || !stillMatters(tree, manual, facts)) {
    return { effect: 'no-manual' };
  }
  const tapped = { ...facts, manualAt: now, evaluatedUntil: now };
  if (sendsAtOnce(tree, tapped, now)) return { effect: 'sends' };
  const awaiting = requiredWith(tree, manual.id).filter((node) => trueFrom(node, tapped) > millisOf(now));
  return awaiting.length > 0 ? { effect: 'waits', awaiting } : { effect: 'no-manual' };
}
