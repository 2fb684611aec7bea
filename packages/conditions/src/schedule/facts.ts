import { isSound } from '../problems/flaws';
import { birthdayIn, hasBirthYear, isBirthDate } from '../time/birth-dates';
import { DAY, type Instant, millisOf, yearsAfter } from '../time/calendar';
import { resolveWallTime } from '../time/zones';
import { clockOf, countsYears, type OnBirthday } from '../tree/kinds';
import type { Condition, ConditionNode, ConditionOf } from '../tree/schema';
import { conditionsOfKind, isGroup } from '../tree/walk';

/** What has happened to a package. With its tree, this decides every send. */
export interface Facts {
  activatedAt: Instant;
  /** By person id. One may lack its year: "--02-11". */
  birthDates: Readonly<Record<string, string | null | undefined>>;
  /** When the owner tapped Send now. */
  manualAt?: Instant | null;
  /** When the wait after enough confirmations of death began. */
  quorumAt?: Instant | null;
  /** When the owner's time to stop each reported event ended, by the id of its condition. */
  eventsAt?: Readonly<Record<string, Instant | null | undefined>>;
  /** When the owner had been silent for long enough, and nobody had said that they are alive. */
  silentAt?: Instant | null;
  /** Occasions of repeats up to and including this moment are settled. */
  evaluatedUntil?: Instant | null;
  /** The one-time send has gone, and never arms again. */
  onceSent?: boolean | null;
}

/** The moment of something that has not happened and has no date. Later than any other, as min and max need. */
export const NEVER = Infinity;

const momentOrNever = (instant: Instant | null | undefined): number =>
  instant === null || instant === undefined ? NEVER : millisOf(instant);

/** Nothing unless enough of it is known for this condition. */
export function birthDateFor(
  condition: OnBirthday,
  { birthDates }: Pick<Facts, 'birthDates'>,
): string | undefined {
  const birthDate = birthDates[condition.params.recipientId];
  if (typeof birthDate !== 'string' || !isBirthDate(birthDate)) return undefined;
  return hasBirthYear(birthDate) || !countsYears(condition) ? birthDate : undefined;
}

/** The day of a condition that falls once, in its own zone. */
export function dayOf(condition: ConditionOf<'date' | 'age' | 'birthday'>, facts: Facts): string | undefined {
  if (condition.kind === 'date') return condition.params.date;
  const birthDate = birthDateFor(condition, facts);
  if (!birthDate) return undefined;
  return condition.kind === 'age'
    ? yearsAfter(birthDate, condition.params.years)
    : birthdayIn(birthDate, condition.params.year);
}

// A node's id is any text, "constructor" included.
const eventAt = (id: string, { eventsAt = {} }: Facts) =>
  Object.keys(eventsAt).includes(id) ? eventsAt[id] : undefined;

function conditionTrueFrom(condition: Condition, facts: Facts): number {
  if (!isSound(condition)) return NEVER;
  switch (condition.kind) {
    case 'now':
      return millisOf(facts.activatedAt);
    case 'date':
    case 'age':
    case 'birthday': {
      const day = dayOf(condition, facts);
      const { time, timeZone } = clockOf(condition);
      return day ? resolveWallTime(day, time, timeZone).millis : NEVER;
    }
    case 'manual':
      return momentOrNever(facts.manualAt);
    case 'death': {
      const { waitingDays, delayDays = 0 } = condition.params;
      return momentOrNever(facts.quorumAt) + (waitingDays + delayDays) * DAY;
    }
    case 'event':
      return momentOrNever(eventAt(condition.id, facts)) + (condition.params.delayDays ?? 0) * DAY;
    case 'silence':
      return momentOrNever(facts.silentAt);
    case 'recurring':
    case 'birthdays':
      return NEVER;
  }
}

/** The moment from which a node is true and stays true. Repeats count as false, and so does an empty group. */
export function trueFrom(node: ConditionNode, facts: Facts): number {
  if (!isGroup(node)) return conditionTrueFrom(node, facts);
  if (node.children.length === 0) return NEVER;
  const moments = node.children.map((child) => trueFrom(child, facts));
  return node.kind === 'and' ? Math.max(...moments) : Math.min(...moments);
}

/** The facts if all that has no date, and has not happened yet, came at `soonest`. */
export const withAllGranted = (node: ConditionNode, facts: Facts, soonest: Instant): Facts => ({
  ...facts,
  manualAt: facts.manualAt ?? soonest,
  quorumAt: facts.quorumAt ?? soonest,
  silentAt: facts.silentAt ?? soonest,
  eventsAt: Object.fromEntries(
    conditionsOfKind(node, 'event').map(({ id }) => [id, eventAt(id, facts) ?? soonest]),
  ),
});

/** The facts that nobody can take back, as they can a tap or a report. */
export const certainOf = (facts: Facts): Facts => ({
  ...facts,
  manualAt: null,
  quorumAt: null,
  silentAt: null,
  eventsAt: {},
});
