import { certainOf, dayOf, type Facts, NEVER, trueFrom, withAllGranted } from '../schedule/facts';
import { type Occasion, occasionsFrom } from '../schedule/repeats';
import { repeatOpensAt } from '../schedule/sends';
import { DAY, millisOf } from '../time/calendar';
import { clockAt, isTimeZone, offsetAt, resolveWallTime } from '../time/zones';
import { clockOf, isOnBirthday, isRepeat, isTimed, type Repeat, type Timed } from '../tree/kinds';
import type { ConditionGroup, ConditionTree } from '../tree/schema';
import {
  conditionsIn,
  conditionsOfKind,
  groupsIn,
  hasRepeat,
  needs,
  repeatsIn,
  sameConditions,
} from '../tree/walk';
import { isSound } from './flaws';
import { personIn, type Problem, problemAt, type ProblemContext } from './problem';

const NIGHT_ENDS = '06:00';
/** Clocks are only ever changed between these hours. */
const CLOCK_CHANGES = { from: '22:00', until: '04:00' };
const YEAR_OF = { weekly: 53, monthly: 12, yearly: 1 };
const SHORTEST_GAP_MS = { weekly: 7 * DAY, monthly: 28 * DAY, yearly: 365 * DAY };

const frequencyOf = (repeat: Repeat) => (repeat.kind === 'recurring' ? repeat.params.frequency : 'yearly');

function otherBirthdays(tree: ConditionTree, { recipientIds }: ProblemContext): Problem[] {
  const birthdays = conditionsIn(tree)
    .filter(isOnBirthday)
    .filter(({ params }) => params.recipientId !== '');
  return birthdays.flatMap((birthday) => {
    const subject = birthday.params.recipientId;
    const isFirst = birthdays.find(({ params }) => params.recipientId === subject) === birthday;
    const personId = recipientIds.find((id) => id !== subject);
    return isFirst && personId ? [problemAt(birthday, 'other-birthday', { personId })] : [];
  });
}

/** An event may never happen, or nobody may be left to say that it has. */
const withoutFallback = (tree: ConditionTree, facts: Facts): Problem[] =>
  conditionsOfKind(tree, 'event')
    .filter((event) => needs(tree, 'event') && trueFrom(event, facts) === NEVER)
    .slice(0, 1)
    .map((event) => problemAt(event, 'no-fallback'));

function manualWithDeath(group: ConditionGroup): Problem[] {
  const manual = group.children.find((child) => needs(child, 'manual'));
  const death = group.children.find((child) => needs(child, 'death'));
  return group.kind === 'and' && manual && death && manual !== death
    ? [problemAt(group, 'manual-with-death')]
    : [];
}

/** Members of an OR that, at their very soonest, come after another member is sure to be true. */
function overtaken(group: ConditionGroup, facts: Facts, now: number): Problem[] {
  if (group.kind !== 'or') return [];
  const certain = certainOf(facts);
  const sure = group.children.map((child) => trueFrom(child, certain));
  const firstAt = Math.min(...sure);
  const first = group.children[sure.indexOf(firstAt)];
  if (!first || firstAt < now) return [];
  return group.children.flatMap((child) => {
    if (child === first || hasRepeat(child)) return [];
    const soonest = trueFrom(child, withAllGranted(child, facts, now));
    return soonest !== NEVER && soonest >= firstAt
      ? [problemAt(child, 'never-matters', { otherNodeId: first.id })]
      : [];
  });
}

/** The coming moments of a condition that are worth a look. */
function momentsOf(condition: Timed, facts: Facts, now: number): Array<Omit<Occasion, 'key'>> {
  const { time, timeZone } = clockOf(condition);
  if (isRepeat(condition)) {
    const nearChange = time >= CLOCK_CHANGES.from || time < CLOCK_CHANGES.until;
    return occasionsFrom(condition, facts, now, nearChange ? YEAR_OF[frequencyOf(condition)] : 1);
  }
  const date = dayOf(condition, facts);
  return date
    ? [{ date, ...resolveWallTime(date, time, timeZone) }].filter(({ millis }) => millis > now)
    : [];
}

function clockWarnings(condition: Timed, facts: Facts, context: ProblemContext): Problem[] {
  const moments = momentsOf(condition, facts, millisOf(context.now));
  const [next] = moments;
  if (!next) return [];

  // A night hour that was chosen on the recipient's own clock was meant.
  const chosenOffset = offsetAt(next.millis, condition.params.timeZone);
  const sleeper = context.recipientIds.find((id) => {
    const zone = personIn(context, id)?.timeZone;
    if (!zone || !isTimeZone(zone) || offsetAt(next.millis, zone) === chosenOffset) return false;
    return clockAt(next.millis, zone).time < NIGHT_ENDS;
  });
  const odd = moments.find(({ oddity }) => oddity);
  return [
    ...(odd?.oddity ? [problemAt(condition, `${odd.oddity}-time`, { date: odd.date })] : []),
    ...(sleeper ? [problemAt(condition, 'night-arrival', { personId: sleeper, date: next.date })] : []),
  ];
}

/** A changed repeat that falls soon after the one that it replaces last fell, as from 09:00 to 18:00 on the same day. */
function repeatsSoon(tree: ConditionTree, facts: Facts, { saved, now }: ProblemContext): Problem[] {
  if (!saved) return [];
  const onlyIn = (one: ConditionTree, other: ConditionTree) =>
    repeatsIn(one).filter(
      (repeat) => isSound(repeat) && !conditionsIn(other).some((each) => sameConditions(each, repeat)),
    );
  return onlyIn(tree, saved.tree).flatMap((repeat) => {
    const from = Math.max(millisOf(now), repeatOpensAt(tree, repeat.id, facts));
    const [next] = occasionsFrom(repeat, facts, from, 1);
    if (!next) return [];
    const since = next.millis - SHORTEST_GAP_MS[frequencyOf(repeat)] / 2;
    const last = onlyIn(saved.tree, tree)
      .flatMap((old) => {
        const openedAt = repeatOpensAt(saved.tree, old.id, { ...facts, evaluatedUntil: null });
        return occasionsFrom(old, facts, Math.max(since, openedAt), YEAR_OF[frequencyOf(old)]);
      })
      .filter(({ millis }) => millis <= millisOf(now))
      .at(-1);
    return last ? [problemAt(repeat, 'repeats-soon', { date: last.date })] : [];
  });
}

export function findWarnings(tree: ConditionTree, facts: Facts, context: ProblemContext): Problem[] {
  const sound = conditionsIn(tree).filter(isSound);
  const lone = sound.filter((condition) => condition.kind === 'death' && condition.params.quorum === 1);
  return [
    ...otherBirthdays(tree, context),
    ...groupsIn(tree).flatMap((group) => [
      ...manualWithDeath(group),
      ...overtaken(group, facts, millisOf(context.now)),
    ]),
    ...withoutFallback(tree, facts),
    ...repeatsSoon(tree, facts, context),
    ...lone.map((condition) => problemAt(condition, 'lone-verifier')),
    ...sound.filter(isTimed).flatMap((condition) => clockWarnings(condition, facts, context)),
  ];
}
