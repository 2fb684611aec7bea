/**
 * Errors that lie in the tree itself, whoever it names and whatever the date. A tree with one never
 * sends, so a rule added here would also stop packages that are already active.
 */
import { isCalendarDate, isClockTime } from '../time/calendar';
import { isTimeZone } from '../time/zones';
import { clockOf, isRepeat, isTimed } from '../tree/kinds';
import { type Condition, CONDITION_LIMITS, type ConditionGroup, type ConditionTree } from '../tree/schema';
import { conditionsIn, conditionsOfKind, hasRepeat, isGroup, needs, requiredWith } from '../tree/walk';
import { type Problem, problemAt, type ProblemCode } from './problem';

const within = (value: number, { min, max }: { min: number; max: number }) =>
  Number.isInteger(value) && value >= min && value <= max;

const dateCode = (date: string): ProblemCode => (date === '' ? 'no-date' : 'no-such-date');

type Check = [ProblemCode, passes: boolean];

const isAge = (years: number) => within(years, CONDITION_LIMITS.age);

const delayCheck = ({ delayDays = 0 }): Check => [
  'delay-out-of-range',
  within(delayDays, CONDITION_LIMITS.delayDays),
];

function kindChecks({ kind, params }: Condition): Check[] {
  switch (kind) {
    case 'date':
      return [[dateCode(params.date), isCalendarDate(params.date)]];
    case 'recurring': {
      const { startDate, endDate = startDate } = params;
      const datesExist = isCalendarDate(startDate) && isCalendarDate(endDate);
      return [
        [dateCode(startDate), datesExist],
        ['repeat-ends-before-start', !datesExist || endDate >= startDate],
      ];
    }
    case 'age':
      return [['age-out-of-range', isAge(params.years)]];
    case 'birthday':
      return [['no-such-date', isCalendarDate(`${params.year}-01-01`)]];
    case 'birthdays': {
      const { fromAge = CONDITION_LIMITS.age.min, toAge = fromAge } = params;
      const agesExist = isAge(fromAge) && isAge(toAge);
      return [
        ['age-out-of-range', agesExist],
        ['repeat-ends-before-start', !agesExist || toAge >= fromAge],
      ];
    }
    case 'event':
      return [
        ['no-event-name', params.name?.trim() !== ''],
        ['no-confirmers', params.confirmerIds.length > 0],
        ['hold-out-of-range', within(params.holdDays ?? 0, CONDITION_LIMITS.holdDays)],
        delayCheck(params),
      ];
    case 'silence':
      return [['months-out-of-range', within(params.months, CONDITION_LIMITS.silentMonths)]];
    case 'death': {
      const verifiers = new Set(params.verifierIds).size;
      return [
        ['no-verifiers', verifiers > 0],
        ['quorum-out-of-range', verifiers === 0 || within(params.quorum, { min: 1, max: verifiers })],
        ['waiting-days-out-of-range', within(params.waitingDays, CONDITION_LIMITS.waitingDays)],
        delayCheck(params),
      ];
    }
    default:
      return [];
  }
}

function checksOf(condition: Condition): Check[] {
  const checks = kindChecks(condition);
  if (isTimed(condition)) {
    const { time, timeZone } = clockOf(condition);
    checks.push(['no-such-time', isClockTime(time)], ['unknown-zone', isTimeZone(timeZone)]);
  }
  return checks;
}

const conditionFlaws = (condition: Condition): Problem[] =>
  checksOf(condition).flatMap(([code, passes]) => (passes ? [] : [problemAt(condition, code)]));

/** Whether a condition's own values make sense, so that its moments can be worked out. */
export const isSound = (condition: Condition): boolean => checksOf(condition).every(([, passes]) => passes);

/** A repeat never stays true, so one that waits for another waits for ever. */
const requiresTwoRepeats = ({ kind, children }: ConditionGroup) =>
  kind === 'and' && children.filter(hasRepeat).length > 1 && children.some((child) => needs(child, isRepeat));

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
  const extra = (kind: 'death' | 'manual' | 'silence') =>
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
    ...extra('silence'),
  ];
}
