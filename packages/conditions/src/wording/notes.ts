/** The sentences after a summary, for what its short phrases leave out. */
import { factsOf, personIn } from '../problems/problem';
import { birthdayOf } from '../schedule/facts';
import { occurrencesFrom } from '../schedule/repeats';
import { dateParts, millisOf } from '../time/calendar';
import type { Condition, ConditionOf, ConditionTree } from '../tree/schema';
import { conditionsIn } from '../tree/walk';
import { formatDate, formatOwnClock, formatTime, zoneCity } from './dates';
import type { WordingContext } from './names';
import { confirmers, waitPasses } from './phrases';

const isLeapDay = (date: string | null | undefined) => date?.endsWith('-02-29') === true;

function repeatNotes({ params }: ConditionOf<'recurring'>, { now, reader }: WordingContext): string[] {
  const notes: string[] = [];
  const { day } = dateParts(params.startDate);
  if (params.frequency === 'yearly' && isLeapDay(params.startDate)) {
    notes.push('A year without 29 February uses the 28th.');
  }
  if (params.frequency === 'monthly' && !params.lastDayOfMonth && (day === 29 || day === 30)) {
    notes.push(`A February without a ${formatDate(params.startDate, 'ordinal')} uses its last day.`);
  }
  // The gap between two clocks changes through the year, so this names one occurrence.
  const [next] = occurrencesFrom(params, millisOf(now), 1);
  const own = next && formatOwnClock(next.millis, params.timeZone, reader);
  if (own) {
    const time = formatTime(params.time, reader.hour12);
    notes.push(`${time} on ${formatDate(next.date)} in ${zoneCity(params.timeZone)} is ${own}.`);
  }
  return notes;
}

function conditionNotes(condition: Condition, isAlone: boolean, context: WordingContext): string[] {
  switch (condition.kind) {
    case 'death':
      return [
        `Confirmed means that ${confirmers(condition, context)}, and ${waitPasses(condition)} without you cancelling.`,
      ];
    case 'age': {
      const birthday = birthdayOf(condition, factsOf(context));
      const birthDate = personIn(context, condition.params.recipientId)?.birthDate;
      if (!birthday || !isLeapDay(birthDate) || isLeapDay(birthday)) return [];
      return [`${isAlone ? 'That year' : dateParts(birthday).year} has no 29 February.`];
    }
    case 'recurring':
      return repeatNotes(condition, context);
    default:
      return [];
  }
}

export function notesFor(tree: ConditionTree, context: WordingContext): string[] {
  const conditions = conditionsIn(tree);
  return [...new Set(conditions.flatMap((each) => conditionNotes(each, conditions.length === 1, context)))];
}
