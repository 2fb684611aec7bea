import { isSound } from '../problems/flaws';
import { DAY, type Instant, isCalendarDate, millisOf, yearsAfter } from '../time/calendar';
import { resolveWallTime } from '../time/zones';
import type { Condition, ConditionNode, ConditionOf } from '../tree/schema';
import { isGroup } from '../tree/walk';

/** What has happened to a package. With its tree, this decides every send. */
export interface Facts {
  activatedAt: Instant;
  /** Calendar dates, by person id. */
  birthDates: Readonly<Record<string, string | null | undefined>>;
  /** When the owner tapped Send now. */
  manualAt?: Instant | null;
  /** When the wait after enough confirmations of death began. */
  quorumAt?: Instant | null;
  /** Occurrences of repeats up to and including this moment are settled. */
  evaluatedUntil?: Instant | null;
  /** The one-time send has gone, and never arms again. */
  onceSent?: boolean | null;
}

/** The moment of something that has not happened and has no date. Later than any other, as min and max need. */
export const NEVER = Infinity;

export const BIRTHDAY_TIME = '09:00';

const momentOrNever = (instant: Instant | null | undefined): number =>
  instant === null || instant === undefined ? NEVER : millisOf(instant);

export function birthdayOf({ params }: ConditionOf<'age'>, facts: Facts): string | undefined {
  const birthDate = facts.birthDates[params.recipientId];
  return typeof birthDate === 'string' && isCalendarDate(birthDate)
    ? yearsAfter(birthDate, params.years)
    : undefined;
}

function conditionTrueFrom(condition: Condition, facts: Facts): number {
  if (!isSound(condition)) return NEVER;
  switch (condition.kind) {
    case 'now':
      return millisOf(facts.activatedAt);
    case 'date':
      return resolveWallTime(condition.params.date, condition.params.time, condition.params.timeZone).millis;
    case 'age': {
      const birthday = birthdayOf(condition, facts);
      return birthday ? resolveWallTime(birthday, BIRTHDAY_TIME, condition.params.timeZone).millis : NEVER;
    }
    case 'manual':
      return momentOrNever(facts.manualAt);
    case 'death':
      return momentOrNever(facts.quorumAt) + condition.params.waitingDays * DAY;
    case 'recurring':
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

/** The facts if the tap and the confirmations that are still missing came at `soonest`. */
export const withAllGranted = (facts: Facts, soonest: Instant): Facts => ({
  ...facts,
  manualAt: facts.manualAt ?? soonest,
  quorumAt: facts.quorumAt ?? soonest,
});
