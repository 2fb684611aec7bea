import { factsOf, personIn, type Problem } from '../problems/problem';
import { certainOf, dayOf, trueFrom } from '../schedule/facts';
import { ageIfKnown } from '../time/birth-dates';
import { dateParts, isCalendarDate, LAST_DATE } from '../time/calendar';
import { clockAt, instantOf } from '../time/zones';
import { clockOf, isOnBirthday, isRepeat, isTimed, type OnBirthday, type Timed } from '../tree/kinds';
import { CONDITION_LIMITS, type ConditionNode, type ConditionOf, type ConditionTree } from '../tree/schema';
import { findNode, isGroup } from '../tree/walk';
import { formatDate, formatDay, formatTime, zoneCity } from './dates';
import { capitalised, countOf, nameOf, type WordingContext } from './names';
import { birthdayInYear, eventName, nextOccasion } from './phrases';
import { formatDelay } from './spans';

const { age, conditions, delayDays, depth, holdDays, silentMonths, waitingDays } = CONDITION_LIMITS;

const FIXED_MESSAGES: Partial<Record<Problem['code'], string>> = {
  'too-deep': `Groups can go ${depth} levels deep, and this one is deeper.`,
  'too-many': `A package can have ${conditions} conditions, and this one is beyond that.`,
  'unknown-zone': 'This needs a time zone from the list.',
  'no-date': 'This still needs its day.',
  'no-such-date': `Choose a date that exists, up to the year ${dateParts(LAST_DATE).year}.`,
  'no-such-time': 'Choose a time of day.',
  'age-out-of-range': `The age must be from ${age.min} to ${age.max}.`,
  'no-verifiers': 'Nobody is named to confirm your death.',
  'waiting-days-out-of-range': `The wait must be from ${waitingDays.min} to ${waitingDays.max} days.`,
  'delay-out-of-range': `The delay can be up to ${formatDelay(delayDays.max)}.`,
  'no-event-name': 'Say what has to happen, so that those you ask know what to look out for.',
  'no-confirmers': 'Nobody is named to say that this has happened.',
  'hold-out-of-range': `Your time to stop it can be up to ${holdDays.max} days.`,
  'months-out-of-range': `The silence must be from ${silentMonths.min} to ${silentMonths.max} months.`,
  'second-silence': 'Your silence is already a condition of this package.',
  'no-fallback': 'If this never happens, or nobody says that it has, the package is never sent.',
  'now-with-others': '“Right away” can’t also wait for something else.',
  'two-repeats': 'Two repeats are both required, so each would wait for the other for ever.',
  'second-death': 'Your death is already a condition of this package.',
  'second-manual': 'Your tap on Send now is already a condition of this package.',
  'already-sent': 'This package has made its one-time send, so this condition could never send it.',
  'manual-with-death':
    'You can’t tap Send now after you die. Unless you tap it beforehand, this never sends.',
};

/** A node as the subject of a sentence. */
function subject(node: ConditionNode | undefined, context: WordingContext): string {
  if (!node || isGroup(node)) return 'this group';
  switch (node.kind) {
    case 'date':
      return formatDate(node.params.date);
    case 'age':
      return `${nameOf(node.params.recipientId, context)} turning ${node.params.years}`;
    case 'birthday':
      return birthdayInYear(node, context);
    case 'event':
      return eventName(node);
    case 'silence':
      return 'your silence';
    case 'now':
      return '“Right away”';
    case 'death':
      return 'your death';
    default:
      return 'your tap on Send now';
  }
}

function overtakenMessage(
  node: ConditionNode | undefined,
  first: ConditionNode | undefined,
  context: WordingContext,
) {
  const later = subject(node, context);
  if (first && isGroup(first)) {
    const sureAt = trueFrom(first, certainOf(factsOf(context)));
    return `Another group always comes first (by ${formatDay(sureAt, context.reader.timeZone)}), so ${later} never matters.`;
  }
  const earlier = subject(first, context);
  if (earlier === later) return `This never comes before the other “${earlier}”, so it never matters.`;
  return `${capitalised(earlier)} always comes first, so ${later} never matters.`;
}

function deathMessage(
  { code, personId }: Problem,
  { params }: ConditionOf<'death'>,
  context: WordingContext,
) {
  if (code === 'lone-verifier') return 'One person alone could release this.';
  if (code === 'unknown-person') return 'One of these verifiers is no longer among your people.';
  if (code === 'shared-address') {
    return `${nameOf(personId, context)} shares an email address with another verifier, and one address is one vote.`;
  }
  if (params.quorum < 1) return 'At least 1 confirmation is needed.';
  const verifiers = countOf(new Set(params.verifierIds).size, 'verifier');
  return `This needs ${params.quorum} confirmations but has ${verifiers}.`;
}

function birthdayMessage({ code, personId }: Problem, node: OnBirthday, context: WordingContext) {
  const { params } = node;
  const name = nameOf(params.recipientId, context);
  if (code === 'no-birth-date') return `${name} has no birth date.`;
  if (code === 'other-birthday') return `${nameOf(personId, context)} would get this on ${name}’s birthday.`;
  if (code === 'unknown-person') return 'Choose whose birthday this is.';
  if (code === 'no-birth-year') return `To count ${name}’s age, we need the year they were born.`;
  if (node.kind === 'birthday') {
    const day = dayOf(node, factsOf(context));
    return `${name}’s birthday${day ? ` on ${formatDate(day)}` : ''} has already come.`;
  }
  if (code === 'repeat-ends-before-start') return 'The last birthday comes before the first.';
  if (code === 'repeat-never-falls')
    return `The last of these birthdays comes too soon, before what they wait for.`;
  const years = ageIfKnown(
    personIn(context, params.recipientId)?.birthDate,
    clockAt(context.now, params.timeZone).date,
  );
  const already = `${name} is already ${years ?? 'that age'}`;
  return node.kind === 'age' ? `${already}.` : `${already}, so none of these birthdays is still to come.`;
}

function repeatMessage({ code }: Problem, { params }: ConditionOf<'recurring'>) {
  const end = params.endDate && isCalendarDate(params.endDate) ? ` on ${formatDate(params.endDate)}` : '';
  if (code === 'repeat-ends-before-start') return `This repeat ends${end}, before it starts.`;
  if (code === 'repeat-never-falls')
    return `This repeat ends${end}, too soon to fall after what it waits for.`;
  return `This repeat ends${end}, so none of its dates is still to come.`;
}

function clockMessage(problem: Problem, node: Timed, context: WordingContext) {
  const { time, timeZone } = clockOf(node);
  const date = problem.date ?? clockAt(context.now, timeZone).date;
  const words = (clockTime: string) => formatTime(clockTime, context.reader.hour12);
  const timeIn = (zone: string) => words(clockAt(instantOf(date, time, timeZone), zone).time);
  const where = `in ${zoneCity(timeZone)} on ${formatDate(date)}`;
  if (problem.code === 'skipped-time') {
    return `${words(time)} doesn’t exist ${where}, when the clocks go forward. It sends at ${timeIn(timeZone)}.`;
  }
  if (problem.code === 'repeated-time') {
    return `${words(time)} happens twice ${where}, when the clocks go back. It sends the first time.`;
  }
  const theirZone = personIn(context, problem.personId)?.timeZone ?? timeZone;
  return `It arrives at ${timeIn(theirZone)} for ${nameOf(problem.personId, context)}.`;
}

export function problemMessage(problem: Problem, tree: ConditionTree, context: WordingContext): string {
  const { code } = problem;
  const node = findNode(tree, problem.nodeId);
  const fixed = FIXED_MESSAGES[code];
  if (fixed) return fixed;
  if (code === 'empty-group')
    return node === tree ? 'Add a condition to say when this sends.' : 'This group is empty.';
  if (code === 'never-matters')
    return overtakenMessage(node, findNode(tree, problem.otherNodeId ?? ''), context);
  if (node?.kind === 'death') return deathMessage(problem, node, context);
  if (node?.kind === 'event') return 'One of those who can confirm this is no longer among your people.';
  if (!node || !isTimed(node)) return 'The conditions have changed. Check them again.';
  if (code === 'skipped-time' || code === 'repeated-time' || code === 'night-arrival') {
    return clockMessage(problem, node, context);
  }
  if (isRepeat(node) && code === 'repeats-soon') {
    const { date = '' } = problem;
    const next = nextOccasion(tree, node, context)?.date ?? date;
    const again = next === date ? 'that same day' : `on ${formatDate(next)}`;
    return `It was last due on ${formatDate(date)}, and with this change it goes again ${again}.`;
  }
  if (isOnBirthday(node)) return birthdayMessage(problem, node, context);
  if (node.kind === 'recurring') return repeatMessage(problem, node);
  const { date, time, timeZone } = node.params;
  return `${formatTime(time, context.reader.hour12)} on ${formatDate(date)} has already passed in ${zoneCity(timeZone)}.`;
}
