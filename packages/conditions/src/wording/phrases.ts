/** The words for one condition, shared by the summary, the cards and the problems. */
import { isSound } from '../problems/flaws';
import { factsOf, personIn } from '../problems/problem';
import { birthDateFor, NEVER, trueFrom } from '../schedule/facts';
import { occasionsFrom } from '../schedule/repeats';
import { repeatOpensAt } from '../schedule/sends';
import { inLeapYear } from '../time/birth-dates';
import { dateParts, type Instant, millisOf } from '../time/calendar';
import { clockAt, instantOf } from '../time/zones';
import { countsYears, type OnBirthday, type Repeat } from '../tree/kinds';
import type { Condition, ConditionKind, ConditionNode, ConditionOf, ConditionTree } from '../tree/schema';
import { isGroup } from '../tree/walk';
import { formatDate, formatOwnClock, formatTime, formatZone, zoneCity } from './dates';
import { capitalised, countOf, formatList, nameOf, type WordingContext } from './names';
import { delayPassed, formatDelay } from './spans';

export const CONDITION_NAMES: Record<ConditionKind, string> = {
  now: 'Right away',
  date: 'On a date',
  age: 'At an age',
  birthday: 'On a birthday',
  birthdays: 'Every birthday',
  recurring: 'On repeat',
  manual: 'When I say so',
  event: 'When something happens',
  death: 'After my death',
  silence: 'If I stop answering',
};

const inBrackets = (words: string | undefined) => (words ? ` (${words})` : '');

/** A moment as the zone's clocks will show it, which for a skipped time is not what was typed. */
function momentWords(instant: Instant, timeZone: string, { reader }: WordingContext) {
  const { date, time } = clockAt(instant, timeZone);
  const day = formatDate(date);
  const zonedTime = `${formatTime(time, reader.hour12)} ${formatZone(timeZone)}`;
  return {
    day,
    time,
    zonedTime,
    there: `${day}, ${zonedTime}`,
    own: formatOwnClock(instant, timeZone, reader),
  };
}

const dateWords = ({ params: { date, time, timeZone } }: ConditionOf<'date'>, context: WordingContext) =>
  momentWords(instantOf(date, time, timeZone), timeZone, context);

/** Nothing for a birthday without a birth date. */
function clocksOf(condition: ConditionOf<'date' | 'age' | 'birthday'>, context: WordingContext) {
  const millis = trueFrom(condition, factsOf(context));
  return millis === NEVER ? undefined : momentWords(millis, condition.params.timeZone, context);
}

const joined = (clocks: { there: string; own?: string } | undefined, separator: string) =>
  clocks && (clocks.own ? clocks.there + separator + clocks.own : clocks.there);

const turns = ({ params }: ConditionOf<'age'>, context: WordingContext) =>
  `${nameOf(params.recipientId, context)} turns ${params.years}`;

/** "Ma’s birthday in 2027". */
export const birthdayInYear = ({ params }: ConditionOf<'birthday'>, context: WordingContext) =>
  `${nameOf(params.recipientId, context)}’s birthday in ${params.year}`;

const birthdayTitle = (condition: ConditionOf<'age' | 'birthday'>, context: WordingContext) =>
  condition.kind === 'age' ? turns(condition, context) : birthdayInYear(condition, context);

const missingBirth = ({ params }: OnBirthday, context: WordingContext) =>
  personIn(context, params.recipientId)?.birthDate ? 'birth year needed' : 'birth date needed';

/** "“Lily’s wedding day”". */
export const eventName = ({ params: { name } }: ConditionOf<'event'>): string =>
  name?.trim() ? `“${name.trim()}”` : 'the event';

/** "Ana or Raj". */
export const eventConfirmers = ({ params }: ConditionOf<'event'>, context: WordingContext) =>
  formatList(
    params.confirmerIds.map((id) => nameOf(id, context)),
    'or',
  );

/** What other people must confirm. */
const reported = (condition: ConditionOf<'death' | 'event'>) =>
  condition.kind === 'death' ? 'your death' : eventName(condition);

function repeatDay({ frequency, startDate, lastDayOfMonth }: ConditionOf<'recurring'>['params']): string {
  if (frequency === 'weekly') return `every ${formatDate(startDate, 'dayName')}`;
  if (frequency === 'yearly') return `every ${formatDate(startDate, 'dayMonth')}`;
  const isLast = lastDayOfMonth || dateParts(startDate).day === 31;
  return `on the ${isLast ? 'last day' : formatDate(startDate, 'ordinal')} of every month`;
}

const repeatTime = ({ params: { time, timeZone } }: Repeat, { reader }: WordingContext) =>
  `${formatTime(time, reader.hour12)} ${formatZone(timeZone)}`;

/** " from age 5 to 21". It starts at the next birthday that sends, since past ones never do. */
function ageRange(
  tree: ConditionTree | undefined,
  repeat: ConditionOf<'birthdays'>,
  context: WordingContext,
): string {
  if (!countsYears(repeat)) return '';
  const { fromAge, toAge } = repeat.params;
  if (fromAge === undefined) return ` up to age ${toAge}`;
  const first = nextOccasion(tree, repeat, context)?.key ?? fromAge;
  // "From age 21 to 21" would be true of the last year, but nobody would say it.
  if (first === toAge) return fromAge === toAge ? ` at age ${toAge}` : ` up to age ${toAge}`;
  return ` from age ${first}${toAge === undefined ? '' : ` to ${toAge}`}`;
}

/** "every 14 June at 09:00 Toronto time", "on every birthday from age 5 to 21, at 09:00 Toronto time". */
export function repeatPattern(
  tree: ConditionTree | undefined,
  repeat: Repeat,
  context: WordingContext,
): string {
  const time = repeatTime(repeat, context);
  if (repeat.kind === 'recurring') return `${repeatDay(repeat.params)} at ${time}`;
  const { recipientId } = repeat.params;
  const isTheirOwn = context.recipientIds.length === 1 && context.recipientIds[0] === recipientId;
  const which = isTheirOwn ? 'every birthday' : `each of ${nameOf(recipientId, context)}’s birthdays`;
  const birthDate = birthDateFor(repeat, factsOf(context));
  const day = birthDate ? formatDate(inLeapYear(birthDate), 'dayMonth') : missingBirth(repeat, context);
  return `on ${which} (${day})${ageRange(tree, repeat, context)}, at ${time}`;
}

/** When a repeat can first send, which is NEVER while it waits for something that has no date. */
const opensAt = (tree: ConditionTree | undefined, id: string, context: WordingContext) =>
  Math.max(millisOf(context.now), tree ? repeatOpensAt(tree, id, factsOf(context)) : -Infinity);

/** The next time that a repeat sends, or the soonest that it could. */
export function nextOccasion(tree: ConditionTree | undefined, repeat: Repeat, context: WordingContext) {
  const from = opensAt(tree, repeat.id, context);
  return occasionsFrom(repeat, factsOf(context), from === NEVER ? millisOf(context.now) : from, 1)[0];
}

/** "from 31 January 2027 until you stop it". It starts at the next occasion, since past ones are never sent. */
export function repeatRange(
  tree: ConditionTree | undefined,
  repeat: ConditionOf<'recurring'>,
  context: WordingContext,
  qualifier = '',
): string {
  const { startDate, endDate } = repeat.params;
  const start = formatDate(nextOccasion(tree, repeat, context)?.date ?? startDate);
  return `from ${start}${qualifier} until ${endDate ? formatDate(endDate) : 'you stop it'}`;
}

/** What sets off "Right away", or anything else that is already true. */
export function settingOff({ saved }: WordingContext): string {
  if (!saved || saved.facts.onceSent) return 'you activate';
  return saved.isPaused ? 'you resume' : 'you save';
}

/** "2 of Ana, Raj and Sam confirm it". */
export function confirmers({ params }: ConditionOf<'death'>, context: WordingContext): string {
  const names = params.verifierIds.map((id) => nameOf(id, context));
  const confirm = params.quorum === 1 ? 'confirms it' : 'confirm it';
  if (params.quorum !== names.length) return `${params.quorum} of ${formatList(names)} ${confirm}`;
  if (names.length === 1) return `${formatList(names)} ${confirm}`;
  return `${formatList(names)} ${names.length === 2 ? 'both' : 'all'} ${confirm}`;
}

export const waitPasses = ({ params }: ConditionOf<'death'>): string =>
  `${countOf(params.waitingDays, 'day')} ${params.waitingDays === 1 ? 'passes' : 'pass'}`;

/** A condition as something that happens: "Maya turns 25", with "17 May 2045, 09:00 Toronto time". */
export function eventWords(condition: Condition, context: WordingContext): { text: string; detail?: string } {
  switch (condition.kind) {
    case 'now':
      return { text: settingOff(context) };
    case 'manual':
      return { text: 'you tap Send now' };
    case 'death':
    case 'event': {
      const { delayDays } = condition.params;
      const what = reported(condition);
      return {
        text: delayDays ? `${delayPassed(delayDays)} since ${what} was confirmed` : `${what} is confirmed`,
      };
    }
    case 'silence':
      return { text: `you have not been heard from for ${countOf(condition.params.months, 'month')}` };
    case 'date': {
      const clocks = clocksOf(condition, context);
      return { text: clocks?.there ?? 'a date', detail: clocks?.own };
    }
    case 'age':
    case 'birthday':
      return {
        text: birthdayTitle(condition, context),
        detail: joined(clocksOf(condition, context), '; ') ?? missingBirth(condition, context),
      };
    case 'recurring':
    case 'birthdays':
      return { text: isSound(condition) ? repeatPattern(undefined, condition, context) : 'a repeat' };
  }
}

export function eventPhrase(condition: Condition, context: WordingContext): string {
  const { text, detail } = eventWords(condition, context);
  return text + inBrackets(detail);
}

function onDate(condition: ConditionOf<'date'>, context: WordingContext): string {
  const { day, time, zonedTime, own } = dateWords(condition, context);
  const when =
    time === '00:00'
      ? `as ${day} begins in ${zoneCity(condition.params.timeZone)}`
      : `on ${day} at ${zonedTime}`;
  return when + inBrackets(own);
}

function onBirthday(condition: ConditionOf<'birthday'>, context: WordingContext): string {
  const clocks = clocksOf(condition, context);
  if (!clocks) return `on ${eventPhrase(condition, context)}`;
  const { recipientId, timeZone } = condition.params;
  const birthday = `${nameOf(recipientId, context)}’s birthday`;
  const when =
    clocks.time === '00:00'
      ? `as ${birthday} begins in ${zoneCity(timeZone)}, on ${clocks.day}`
      : `on ${birthday}: ${clocks.there}`;
  return when + inBrackets(clocks.own);
}

/** The end of "Sends to Leo once, …". */
export function whenPhrase(condition: Condition, context: WordingContext): string {
  if (condition.kind === 'now') return `as soon as ${settingOff(context)}`;
  if (condition.kind === 'date') return onDate(condition, context);
  if (condition.kind === 'birthday') return onBirthday(condition, context);
  if ((condition.kind === 'death' || condition.kind === 'event') && condition.params.delayDays)
    return `${formatDelay(condition.params.delayDays)} after ${reported(condition)} is confirmed`;
  const clocks = condition.kind === 'age' && clocksOf(condition, context);
  return clocks
    ? `when ${turns(condition, context)}: ${clocks.there}${inBrackets(clocks.own)}`
    : `when ${eventPhrase(condition, context)}`;
}

/** A node in one line, such as what a tap on Send now still waits for. */
export function describeNode(node: ConditionNode, context: WordingContext): string {
  if (!isGroup(node)) return eventPhrase(node, context);
  const members = node.children.map((child) => describeNode(child, context)).join('; ');
  return `${node.kind === 'or' ? 'the first' : 'all'} of [${members}]`;
}

/** A heading and the particulars, for a condition's card. With its `tree`, a repeat starts after what it waits for. */
export function cardWords(
  condition: Condition,
  context: WordingContext,
  tree?: ConditionTree,
): { title: string; detail: string } {
  if (!isSound(condition)) return { title: CONDITION_NAMES[condition.kind], detail: 'Not finished' };
  switch (condition.kind) {
    case 'now':
      return { title: CONDITION_NAMES.now, detail: `As soon as ${settingOff(context)}` };
    case 'manual':
      return { title: 'You tap Send now', detail: 'Whenever you choose' };
    case 'death': {
      const { delayDays } = condition.params;
      const [confirm, wait] = [confirmers(condition, context), waitPasses(condition)];
      return delayDays
        ? {
            title: `${formatDelay(delayDays)} after your death`,
            detail: `Counted from when ${confirm} and ${wait}`,
          }
        : { title: 'After your death', detail: `${confirm}, then ${wait}` };
    }
    case 'event': {
      const { delayDays } = condition.params;
      const name = eventName(condition);
      return {
        title: capitalised(delayDays ? `${formatDelay(delayDays)} after ${name}` : name),
        detail: `${eventConfirmers(condition, context)} confirms that it has happened`,
      };
    }
    case 'silence':
      return {
        title: `${countOf(condition.params.months, 'month')} with no word from you`,
        detail: 'You are asked three times first, and then so are people you trust',
      };
    case 'age':
    case 'birthday':
      return {
        title: birthdayTitle(condition, context),
        detail: joined(clocksOf(condition, context), '\n') ?? capitalised(missingBirth(condition, context)),
      };
    case 'birthdays': {
      const birthDate = birthDateFor(condition, factsOf(context));
      return {
        title: `${nameOf(condition.params.recipientId, context)}’s birthdays${ageRange(tree, condition, context)}`,
        detail: birthDate
          ? `Every ${formatDate(inLeapYear(birthDate), 'dayMonth')}, ${repeatTime(condition, context)}`
          : capitalised(missingBirth(condition, context)),
      };
    }
    case 'date': {
      const { day, zonedTime, own } = dateWords(condition, context);
      return { title: day, detail: own ? `${zonedTime}\n${own}` : zonedTime };
    }
    case 'recurring': {
      const qualifier = opensAt(tree, condition.id, context) === NEVER ? ' at the earliest,' : '';
      return {
        title: capitalised(repeatDay(condition.params)),
        detail: `${repeatTime(condition, context)}, ${repeatRange(tree, condition, context, qualifier)}`,
      };
    }
  }
}
