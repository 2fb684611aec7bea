/** The sentences after a summary, for what its short phrases leave out. */
import { factsOf, personIn } from '../problems/problem';
import { birthdayOf } from '../schedule/facts';
import { dateParts } from '../time/calendar';
import type { Condition, ConditionOf, ConditionTree } from '../tree/schema';
import { conditionsIn } from '../tree/walk';
import { formatDate, formatOwnClock, formatTime, zoneCity } from './dates';
import type { WordingContext } from './names';
import { confirmers, nextOccurrence, waitPasses } from './phrases';

const isLeapDay = (date: string | null | undefined) => date?.endsWith('-02-29') === true;

function repeatNotes(
  tree: ConditionTree,
  repeat: ConditionOf<'recurring'>,
  context: WordingContext,
): string[] {
  const { params } = repeat;
  const { reader } = context;
  const notes: string[] = [];
  const { day } = dateParts(params.startDate);
  if (params.frequency === 'yearly' && isLeapDay(params.startDate)) {
    notes.push('A year without 29 February uses the 28th.');
  }
  if (params.frequency === 'monthly' && !params.lastDayOfMonth && (day === 29 || day === 30)) {
    notes.push(`A February without a ${formatDate(params.startDate, 'ordinal')} uses its last day.`);
  }
  // The gap between two clocks changes through the year, so this names one occurrence.
  const next = nextOccurrence(tree, repeat, context);
  const own = next && formatOwnClock(next.millis, params.timeZone, reader);
  if (own) {
    const time = formatTime(params.time, reader.hour12);
    notes.push(`${time} on ${formatDate(next.date)} in ${zoneCity(params.timeZone)} is ${own}.`);
  }
  return notes;
}

function conditionNotes(tree: ConditionTree, condition: Condition, context: WordingContext): string[] {
  switch (condition.kind) {
    case 'death':
      return [
        `Confirmed means that ${confirmers(condition, context)}, and ${waitPasses(condition)} without you cancelling.`,
      ];
    case 'age': {
      const birthday = birthdayOf(condition, factsOf(context));
      const birthDate = personIn(context, condition.params.recipientId)?.birthDate;
      if (!birthday || !isLeapDay(birthDate) || isLeapDay(birthday)) return [];
      const isAlone = conditionsIn(tree).length === 1;
      return [`${isAlone ? 'That year' : dateParts(birthday).year} has no 29 February.`];
    }
    case 'recurring':
      return repeatNotes(tree, condition, context);
    default:
      return [];
  }
}

export function notesFor(tree: ConditionTree, context: WordingContext): string[] {
  const notes = conditionsIn(tree).flatMap((each) => conditionNotes(tree, each, context));
  if (context.saved?.sendsLeft === 0)
    notes.push('Everything inside has been sent, so each send is skipped until you add more.');
  return [...new Set(notes)];
}
