/**
 * Errors that lie in the tree itself, whoever it names and whatever the date. A tree with one never
 * sends, so a rule added here would also stop packages that are already active.
 */
import { isCalendarDate, isClockTime } from '../time/calendar';
import { isTimeZone } from '../time/zones';
import { type Condition, CONDITION_LIMITS, type ConditionGroup, type ConditionTree } from '../tree/schema';
import { conditionsIn, conditionsOfKind, hasRepeat, isGroup, needs, requiredWith } from '../tree/walk';
import { type Problem, problemAt, type ProblemCode } from './problem';

const within = (value: number, { min, max }: { min: number; max: number }) =>
  Number.isInteger(value) && value >= min && value <= max;

const dateCode = (date: string): ProblemCode => (date === '' ? 'no-date' : 'no-such-date');

function checksOf({ kind, params }: Condition): Array<[ProblemCode, passes: boolean]> {
  switch (kind) {
    case 'date':
      return [
        [dateCode(params.date), isCalendarDate(params.date)],
        ['no-such-time', isClockTime(params.time)],
        ['unknown-zone', isTimeZone(params.timeZone)],
      ];
    case 'recurring': {
      const { startDate, endDate = startDate } = params;
      const datesExist = isCalendarDate(startDate) && isCalendarDate(endDate);
      return [
        [dateCode(startDate), datesExist],
        ['repeat-ends-before-start', !datesExist || endDate >= startDate],
        ['no-such-time', isClockTime(params.time)],
        ['unknown-zone', isTimeZone(params.timeZone)],
      ];
    }
    case 'age':
      return [
        ['age-out-of-range', within(params.years, CONDITION_LIMITS.age)],
        ['unknown-zone', isTimeZone(params.timeZone)],
      ];
    case 'death': {
      const verifiers = new Set(params.verifierIds).size;
      return [
        ['no-verifiers', verifiers > 0],
        ['quorum-out-of-range', verifiers === 0 || within(params.quorum, { min: 1, max: verifiers })],
        ['waiting-days-out-of-range', within(params.waitingDays, CONDITION_LIMITS.waitingDays)],
      ];
    }
    default:
      return [];
  }
}

const conditionFlaws = (condition: Condition): Problem[] =>
  checksOf(condition).flatMap(([code, passes]) => (passes ? [] : [problemAt(condition, code)]));

/** Whether a condition's own values make sense, so that its moments can be worked out. */
export const isSound = (condition: Condition): boolean => checksOf(condition).every(([, passes]) => passes);

/** A repeat never stays true, so one that waits for another waits for ever. */
const requiresTwoRepeats = ({ kind, children }: ConditionGroup) =>
  kind === 'and' &&
  children.filter(hasRepeat).length > 1 &&
  children.some((child) => needs(child, 'recurring'));

function groupFlaws(group: ConditionGroup, level: number): Problem[] {
  const flaws = group.children.filter(isGroup).flatMap((child) => groupFlaws(child, level + 1));
  if (group.children.length === 0) flaws.push(problemAt(group, 'empty-group'));
  if (level === CONDITION_LIMITS.depth + 1) flaws.push(problemAt(group, 'too-deep'));
  if (requiresTwoRepeats(group)) flaws.push(problemAt(group, 'two-repeats'));
  return flaws;
}

export function findFlaws(tree: ConditionTree): Problem[] {
  const conditions = conditionsIn(tree);
  const held = conditionsOfKind(tree, 'now').filter(({ id }) => requiredWith(tree, id).length > 0);
  const extra = (kind: 'death' | 'manual') =>
    conditionsOfKind(tree, kind)
      .slice(1)
      .map((node) => problemAt(node, `second-${kind}`));
  return [
    ...groupFlaws(tree, 1),
    ...conditions.flatMap(conditionFlaws),
    ...conditions.slice(CONDITION_LIMITS.conditions).map((node) => problemAt(node, 'too-many')),
    ...held.map((node) => problemAt(node, 'now-with-others')),
    ...extra('death'),
    ...extra('manual'),
  ];
}
