import type { Facts } from '../schedule/facts';
import type { Instant } from '../time/calendar';
import type { ConditionNode, ConditionTree } from '../tree/schema';

const ERROR_CODES = [
  'empty-group',
  'too-deep',
  'too-many',
  'unknown-zone',
  'no-date',
  'no-such-date',
  'no-such-time',
  'age-out-of-range',
  'no-verifiers',
  'quorum-out-of-range',
  'waiting-days-out-of-range',
  'delay-out-of-range',
  'no-event-name',
  'no-confirmers',
  'hold-out-of-range',
  'months-out-of-range',
  'repeat-ends-before-start',
  'now-with-others',
  'two-repeats',
  'second-death',
  'second-manual',
  'second-silence',
  'unknown-person',
  'no-birth-date',
  'no-birth-year',
  'shared-address',
  'time-passed',
  'already-that-age',
  'repeat-never-falls',
  'already-sent',
] as const;

const WARNING_CODES = [
  'other-birthday',
  'manual-with-death',
  'never-matters',
  'lone-verifier',
  'no-fallback',
  'skipped-time',
  'repeated-time',
  'night-arrival',
  'repeats-soon',
] as const;

export const PROBLEM_CODES = [...ERROR_CODES, ...WARNING_CODES] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** Codes and ids only, so the server can return one. `explainProblem` puts it into words. */
export interface Problem {
  severity: 'error' | 'warning';
  code: ProblemCode;
  nodeId: string;
  personId?: string;
  /** The other condition involved, such as the one that always comes first. */
  otherNodeId?: string;
  /** The calendar date concerned, such as the night on which the clocks change. */
  date?: string;
}

export interface ConditionPerson {
  id: string;
  /** The server knows no names. */
  name?: string;
  email: string;
  birthDate?: string | null;
  timeZone?: string | null;
}

export interface ProblemContext {
  people: readonly ConditionPerson[];
  recipientIds: readonly string[];
  now: Instant;
  /** For a package whose items have days of their own: the ids of those to go at each moment. */
  planned?: ReadonlyMap<number, string[]>;
  /** Leave it out for a draft: all of a draft is new. */
  saved?: {
    /** The conditions that the active or paused package has now. */
    tree: ConditionTree;
    /** As they will be once the tree in hand is saved. */
    facts: Facts;
    isPaused?: boolean;
    /** How many more sends have something to hold, if the items can run out. */
    sendsLeft?: number;
  };
}

const warningCodes: readonly ProblemCode[] = WARNING_CODES;

export const problemAt = (
  node: ConditionNode,
  code: ProblemCode,
  details?: Pick<Problem, 'personId' | 'otherNodeId' | 'date'>,
): Problem => ({
  severity: warningCodes.includes(code) ? 'warning' : 'error',
  code,
  nodeId: node.id,
  ...details,
});

export const personIn = (context: Pick<ProblemContext, 'people'>, id: string | undefined) =>
  context.people.find((person) => person.id === id);

// Wording one tree asks many times, and an owner can have a thousand people.
const birthDatesOf = new WeakMap<ProblemContext['people'], Facts['birthDates']>();

/** The facts to plan with: a draft is treated as if it were activated now. */
export function factsOf({ people, now, saved }: Omit<ProblemContext, 'recipientIds'>): Facts {
  const birthDates =
    birthDatesOf.get(people) ?? Object.fromEntries(people.map((person) => [person.id, person.birthDate]));
  birthDatesOf.set(people, birthDates);
  return { activatedAt: now, ...saved?.facts, birthDates };
}
