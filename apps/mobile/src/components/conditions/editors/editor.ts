import { afterDeath, type Person } from '@sealpost/client';
import {
  ageCondition,
  ageIfKnown,
  birthdayCondition,
  birthdaysCondition,
  clockAt,
  type Condition,
  CONDITION_LIMITS,
  type ConditionKind,
  type ConditionOf,
  conditionsIn,
  type ConditionTree,
  dateCondition,
  daysAfter,
  eventCondition,
  manualCondition,
  nameOf,
  nextBirthdayYear,
  nowCondition,
  personIn,
  type ProblemCode,
  recurringCondition,
  silenceCondition,
  type WordingContext,
} from '@sealpost/conditions';
import type { ZoneSuggestion } from '../fields/ZoneSearch';

export interface EditorProps<Kind extends ConditionKind> {
  params: ConditionOf<Kind>['params'];
  onChange: (params: ConditionOf<Kind>['params']) => void;
  /** The message of the first of these problems that the condition has, to show beside its field. */
  errorOf: (...codes: ProblemCode[]) => string | undefined;
  context: WordingContext;
}

export const MILESTONE_AGES = [16, 18, 21, 25, 30];
const USUAL_AGE = 18;
const USUAL_SILENT_MONTHS = 12;
const USUAL_TIME = '09:00';

export const recipientZones = (context: WordingContext): ZoneSuggestion[] =>
  context.recipientIds.slice(0, 5).flatMap((id) => {
    const timeZone = personIn(context, id)?.timeZone;
    return timeZone ? [{ timeZone, region: `Where ${nameOf(id, context)} is` }] : [];
  });

/** A new condition with the likeliest values: the recipient's zone, tomorrow morning, the next milestone. */
export function startCondition(
  kind: ConditionKind,
  tree: ConditionTree,
  context: WordingContext,
  people: Person[],
): Condition {
  const recipient = personIn(context, context.recipientIds[0]);
  const timeZone = recipient?.timeZone ?? context.reader.timeZone;
  const today = clockAt(context.now, timeZone).date;
  switch (kind) {
    case 'now':
      return nowCondition();
    case 'manual':
      return manualCondition();
    case 'date':
      return dateCondition({ date: daysAfter(today, 1), time: USUAL_TIME, timeZone });
    case 'recurring':
      return recurringCondition({
        frequency: 'yearly',
        startDate: daysAfter(today, 1),
        time: USUAL_TIME,
        timeZone,
      });
    case 'death':
      return afterDeath({ people });
    case 'event':
      return eventCondition({ name: '', confirmerIds: [] });
    case 'silence':
      return silenceCondition({ months: USUAL_SILENT_MONTHS });
    case 'birthday': {
      const clock = { time: USUAL_TIME, timeZone };
      const year = nextBirthdayYear(recipient?.birthDate ?? today, clock, context.now);
      return birthdayCondition({ recipientId: recipient?.id ?? '', year, ...clock });
    }
    case 'birthdays':
      return birthdaysCondition({ recipientId: recipient?.id ?? '', time: USUAL_TIME, timeZone });
    case 'age': {
      const age = ageIfKnown(recipient?.birthDate, today) ?? 0;
      const used = conditionsIn(tree).flatMap((each) => (each.kind === 'age' ? [each.params.years] : []));
      const milestone = MILESTONE_AGES.find(
        (years) => years >= USUAL_AGE && years > age && !used.includes(years),
      );
      const nextDecade = Math.min(CONDITION_LIMITS.age.max, (Math.floor(age / 10) + 1) * 10);
      return ageCondition({ recipientId: recipient?.id ?? '', years: milestone ?? nextDecade, timeZone });
    }
  }
}
