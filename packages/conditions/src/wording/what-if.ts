import { type Facts, NEVER, trueFrom } from '../schedule/facts';
import { DAY, isCalendarDate, millisOf, monthsAfter } from '../time/calendar';
import { instantOf } from '../time/zones';
import { type Condition, CONDITION_LIMITS, type ConditionOf, type ConditionTree } from '../tree/schema';
import { conditionsIn } from '../tree/walk';
import { capitalised, formatList, type WordingContext } from './names';
import { eventName } from './phrases';

/** A condition that has no date until somebody does something. */
export type Undated = ConditionOf<'manual' | 'death' | 'event' | 'silence'>;

type WhatIfKey = 'manual' | 'death' | 'silence' | `event:${string}`;

/** Days, on the owner's calendar, on which to suppose a tap, enough confirmations, or the last word from the owner. */
export type WhatIf = Partial<Record<WhatIfKey, string>>;

export interface WhatIfQuestion {
  key: WhatIfKey;
  /** "My death is confirmed". */
  label: string;
  dayLabel: string;
  /** "your death is confirmed". */
  happens: string;
}

const isUndated = (condition: Condition): condition is Undated =>
  ['manual', 'death', 'event', 'silence'].includes(condition.kind);

const keyOf = ({ kind, id }: Undated): WhatIfKey => (kind === 'event' ? `event:${id}` : kind);

function questionOf(condition: Undated): Omit<WhatIfQuestion, 'key'> {
  switch (condition.kind) {
    case 'manual':
      return { label: 'I tap Send now', dayLabel: 'Day I tap it', happens: 'you tap Send now' };
    case 'death':
      return {
        label: 'My death is confirmed',
        dayLabel: 'Day my verifiers confirm it',
        happens: 'your death is confirmed',
      };
    case 'silence':
      return {
        label: 'I stop answering',
        dayLabel: 'Last day I am heard from',
        happens: 'you stop answering',
      };
    case 'event': {
      const happens = `${eventName(condition)} is confirmed`;
      return { label: capitalised(happens), dayLabel: 'Day it is confirmed', happens };
    }
  }
}

/** One question for each condition that still has no date. */
export const whatIfQuestions = (tree: ConditionTree, facts: Facts): WhatIfQuestion[] =>
  conditionsIn(tree)
    .filter(isUndated)
    .filter((condition) => trueFrom(condition, facts) === NEVER)
    .map((condition) => ({ key: keyOf(condition), ...questionOf(condition) }));

/** In place of the dates that these questions leave open. */
export const whyUndated = (questions: WhatIfQuestion[]): string =>
  `The date depends on ${formatList(questions.map(({ happens }) => `when ${happens}`))}.`;

function supposing(facts: Facts, condition: Undated, day: string, noonOf: (day: string) => number): Facts {
  switch (condition.kind) {
    case 'manual':
      return { ...facts, manualAt: noonOf(day) };
    case 'death':
      return { ...facts, quorumAt: noonOf(day) };
    case 'silence': {
      const silentUntil = noonOf(monthsAfter(day, condition.params.months));
      return { ...facts, silentAt: silentUntil + CONDITION_LIMITS.lookInDays * DAY };
    }
    case 'event': {
      const { holdDays = CONDITION_LIMITS.holdDays.usual } = condition.params;
      return { ...facts, eventsAt: { ...facts.eventsAt, [condition.id]: noonOf(day) + holdDays * DAY } };
    }
  }
}

/** The facts as they would be, and the moment of each thing supposed. */
export function suppose(tree: ConditionTree, known: Facts, whatIf: WhatIf, { now, reader }: WordingContext) {
  const noonOf = (day: string) => Math.max(millisOf(now), instantOf(day, '12:00', reader.timeZone).getTime());
  const supposed: Array<{ kind: Undated['kind']; millis: number }> = [];
  let facts = known;
  for (const condition of conditionsIn(tree).filter(isUndated)) {
    const day = whatIf[keyOf(condition)];
    if (!day || !isCalendarDate(day)) continue;
    facts = supposing(facts, condition, day, noonOf);
    supposed.push({ kind: condition.kind, millis: noonOf(day) });
  }
  return { facts, supposed };
}
