// A family, and short ways to write conditions about them.
import {
  ageCondition,
  birthdayCondition,
  birthdaysCondition,
  type Clause,
  type ConditionOf,
  type ConditionTree,
  dateCondition,
  deathCondition,
  eventCondition,
  explainProblem,
  findProblems,
  recurringCondition,
  silenceCondition,
  summarize,
  type WordingContext,
} from '../src';

export const NOW = '2027-01-10T12:00:00Z';
export const TORONTO = 'America/Toronto';

const person = (name: string, birthDate: string | null = null, timeZone = TORONTO) => ({
  id: name.toLowerCase(),
  name,
  email: `${name.toLowerCase()}@example.com`,
  birthDate,
  timeZone,
});

export const people = [
  person('Maya', '2020-05-17'),
  person('Leo', '2020-02-29'),
  person('Jo', '1985-03-02'),
  person('Ana'),
  person('Raj'),
  person('Sam'),
  person('Priya', null, 'Australia/Sydney'),
  person('Ma', null, 'Asia/Kolkata'),
  person('Lola', '--02-11', 'Asia/Manila'),
  { ...person('Annie'), email: ' Ana@Example.com ' },
];

export const facts = {
  activatedAt: NOW,
  birthDates: Object.fromEntries(people.map(({ id, birthDate }) => [id, birthDate])),
};

export const to = (recipients: string, more: Partial<WordingContext> = {}): WordingContext => ({
  people,
  recipientIds: recipients.split(' ').filter(Boolean),
  now: NOW,
  reader: { timeZone: TORONTO },
  ...more,
});

export const on = (date: string, time = '09:00', timeZone = TORONTO) =>
  dateCondition({ date, time, timeZone });

export const turns = (recipientId: string, years: number) =>
  ageCondition({ recipientId, years, timeZone: TORONTO });

export const death = (verifiers = 'ana raj sam', quorum = 2, waitingDays = 14) =>
  deathCondition({ verifierIds: verifiers.split(' ').filter(Boolean), quorum, waitingDays });

export const afterDeath = (delayDays: number) => deathCondition({ ...death().params, delayDays });

export const birthday = (recipientId: string, year: number, time = '09:00', timeZone = TORONTO) =>
  birthdayCondition({ recipientId, year, time, timeZone });

export const birthdays = (recipientId: string, more: Partial<ConditionOf<'birthdays'>['params']> = {}) =>
  birthdaysCondition({ recipientId, time: '09:00', timeZone: TORONTO, ...more });

export const event = (more: Partial<ConditionOf<'event'>['params']> = {}) =>
  eventCondition({ confirmerIds: ['ana', 'raj'], ...more });

export const silence = (months = 12) => silenceCondition({ months });

type Repeat = ConditionOf<'recurring'>['params'];

export const every = (frequency: Repeat['frequency'], startDate: string, more: Partial<Repeat> = {}) =>
  recurringCondition({ frequency, startDate, time: '09:00', timeZone: TORONTO, ...more });

const bullets = (clauses: Clause[], indent = ''): string[] =>
  clauses.flatMap(({ text, detail, clauses: nested }) => [
    `${indent}- ${text}${detail ? ` (${detail})` : ''}`,
    ...bullets(nested, `${indent}  `),
  ]);

/** The whole summary, as one paragraph or an indented list. */
export function said(tree: ConditionTree, context: WordingContext) {
  const { lead, clauses, notes } = summarize(tree, context);
  return [lead, ...bullets(clauses), ...notes].join(clauses.length > 0 ? '\n' : ' ');
}

export const explained = (tree: ConditionTree, context: WordingContext) =>
  findProblems(tree, context).map((problem) => ({ ...problem, ...explainProblem(problem, tree, context) }));
