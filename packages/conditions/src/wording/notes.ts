/** The sentences after a summary, for what its short phrases leave out. */
import { factsOf, personIn } from '../problems/problem';
import { dayOf } from '../schedule/facts';
import { dateParts } from '../time/calendar';
import type { Repeat } from '../tree/kinds';
import { type Condition, CONDITION_LIMITS, type ConditionOf, type ConditionTree } from '../tree/schema';
import { conditionsIn } from '../tree/walk';
import { formatDate, formatOwnClock, formatTime, zoneCity } from './dates';
import { capitalised, countOf, type WordingContext } from './names';
import { confirmers, eventConfirmers, eventName, nextOccasion, waitPasses } from './phrases';
import { formatDelay } from './spans';

const isLeapDay = (date: string | null | undefined) => date?.endsWith('-02-29') === true;

function shortMonthNotes(repeat: Repeat, context: WordingContext): string[] {
  const leapYears = ['A year without 29 February uses the 28th.'];
  if (repeat.kind === 'birthdays')
    return isLeapDay(personIn(context, repeat.params.recipientId)?.birthDate) ? leapYears : [];
  const { frequency, startDate, lastDayOfMonth } = repeat.params;
  const { day } = dateParts(startDate);
  if (frequency === 'monthly' && !lastDayOfMonth && (day === 29 || day === 30))
    return [`A February without a ${formatDate(startDate, 'ordinal')} uses its last day.`];
  return frequency === 'yearly' && isLeapDay(startDate) ? leapYears : [];
}

function repeatNotes(tree: ConditionTree, repeat: Repeat, context: WordingContext): string[] {
  const { params } = repeat;
  const { reader } = context;
  const notes = shortMonthNotes(repeat, context);
  // The gap between two clocks changes through the year, so this names one occasion.
  const next = nextOccasion(tree, repeat, context);
  const own = next && formatOwnClock(next.millis, params.timeZone, reader);
  if (own) {
    const time = formatTime(params.time, reader.hour12);
    notes.push(`${time} on ${formatDate(next.date)} in ${zoneCity(params.timeZone)} is ${own}.`);
  }
  return notes;
}

function delayNotes({ params: { delayDays = 0 } }: ConditionOf<'death' | 'event'>): string[] {
  const [said, days] = [formatDelay(delayDays), countOf(delayDays, 'day')];
  return said === days ? [] : [`${said} is counted as ${days}.`];
}

function conditionNotes(tree: ConditionTree, condition: Condition, context: WordingContext): string[] {
  switch (condition.kind) {
    case 'death':
      return [
        `Confirmed means that ${confirmers(condition, context)}, and ${waitPasses(condition)} without you cancelling.`,
        ...delayNotes(condition),
      ];
    case 'event': {
      const { holdDays = CONDITION_LIMITS.holdDays.usual } = condition.params;
      const hold = holdDays > 0 ? `, and you do not stop it within ${countOf(holdDays, 'day')}` : '';
      return [
        `${capitalised(eventName(condition))} is confirmed when ${eventConfirmers(condition, context)} says that it has happened${hold}.`,
        ...delayNotes(condition),
      ];
    }
    case 'silence':
      return [
        `Silence counts only once three emails to you have gone unanswered, and ${CONDITION_LIMITS.lookInDays} more days pass in which nobody you trust says that you are alive.`,
      ];
    case 'age':
    case 'birthday': {
      const birthday = dayOf(condition, factsOf(context));
      const birthDate = personIn(context, condition.params.recipientId)?.birthDate;
      if (!birthday || !isLeapDay(birthDate) || isLeapDay(birthday)) return [];
      const isAlone = conditionsIn(tree).length === 1;
      return [`${isAlone ? 'That year' : dateParts(birthday).year} has no 29 February.`];
    }
    case 'recurring':
    case 'birthdays':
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
