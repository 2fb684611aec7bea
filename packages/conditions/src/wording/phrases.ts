/** The words for one condition, shared by the summary, the cards and the problems. */
import { isSound } from '../problems/flaws';
import { factsOf } from '../problems/problem';
import { NEVER, trueFrom } from '../schedule/facts';
import { occurrencesFrom } from '../schedule/repeats';
import { repeatOpensAt } from '../schedule/sends';
import { dateParts, type Instant, millisOf } from '../time/calendar';
import { clockAt, instantOf } from '../time/zones';
import type { Condition, ConditionKind, ConditionNode, ConditionOf, ConditionTree } from '../tree/schema';
import { isGroup } from '../tree/walk';
import { formatDate, formatOwnClock, formatTime, formatZone, zoneCity } from './dates';
import { capitalised, countOf, formatList, nameOf, type WordingContext } from './names';

type Repeat = ConditionOf<'recurring'>['params'];

export const CONDITION_NAMES: Record<ConditionKind, string> = {
  now: 'Right away',
  date: 'On a date',
  age: 'At an age',
  recurring: 'On repeat',
  manual: 'When I say so',
  death: 'After my death',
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

/** Nothing for an age without a birth date. */
function clocksOf(condition: ConditionOf<'date' | 'age'>, context: WordingContext) {
  const millis = trueFrom(condition, factsOf(context));
  return millis === NEVER ? undefined : momentWords(millis, condition.params.timeZone, context);
}

const joined = (clocks: { there: string; own?: string } | undefined, separator: string) =>
  clocks && (clocks.own ? clocks.there + separator + clocks.own : clocks.there);

const turns = ({ params }: ConditionOf<'age'>, context: WordingContext) =>
  `${nameOf(params.recipientId, context)} turns ${params.years}`;

function repeatDay({ frequency, startDate, lastDayOfMonth }: Repeat): string {
  if (frequency === 'weekly') return `every ${formatDate(startDate, 'dayName')}`;
  if (frequency === 'yearly') return `every ${formatDate(startDate, 'dayMonth')}`;
  const isLast = lastDayOfMonth || dateParts(startDate).day === 31;
  return `on the ${isLast ? 'last day' : formatDate(startDate, 'ordinal')} of every month`;
}

const repeatTime = ({ time, timeZone }: Repeat, { reader }: WordingContext) =>
  `${formatTime(time, reader.hour12)} ${formatZone(timeZone)}`;

/** "every 14 June at 09:00 Toronto time". */
export const repeatPattern = (repeat: Repeat, context: WordingContext): string =>
  `${repeatDay(repeat)} at ${repeatTime(repeat, context)}`;

/** When a repeat can first send, which is NEVER while it waits for something that has no date. */
const opensAt = (tree: ConditionTree | undefined, id: string, context: WordingContext) =>
  Math.max(millisOf(context.now), tree ? repeatOpensAt(tree, id, factsOf(context)) : -Infinity);

/** The next time that a repeat sends, or the soonest that it could. */
export function nextOccurrence(
  tree: ConditionTree | undefined,
  repeat: ConditionOf<'recurring'>,
  context: WordingContext,
) {
  const from = opensAt(tree, repeat.id, context);
  return occurrencesFrom(repeat.params, from === NEVER ? millisOf(context.now) : from, 1)[0];
}

/** "from 31 January 2027 until you stop it". It starts at the next occurrence, since past ones are never sent. */
export function repeatRange(
  tree: ConditionTree | undefined,
  repeat: ConditionOf<'recurring'>,
  context: WordingContext,
  qualifier = '',
): string {
  const { startDate, endDate } = repeat.params;
  const start = formatDate(nextOccurrence(tree, repeat, context)?.date ?? startDate);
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
      return { text: 'your death is confirmed' };
    case 'date': {
      const clocks = clocksOf(condition, context);
      return { text: clocks?.there ?? 'a date', detail: clocks?.own };
    }
    case 'age':
      return {
        text: turns(condition, context),
        detail: joined(clocksOf(condition, context), '; ') ?? 'birth date needed',
      };
    case 'recurring':
      return { text: isSound(condition) ? repeatPattern(condition.params, context) : 'a repeat' };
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

/** The end of "Sends to Leo once, …". */
export function whenPhrase(condition: Condition, context: WordingContext): string {
  if (condition.kind === 'now') return `as soon as ${settingOff(context)}`;
  if (condition.kind === 'date') return onDate(condition, context);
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
    case 'death':
      return {
        title: 'After your death',
        detail: `${confirmers(condition, context)}, then ${waitPasses(condition)}`,
      };
    case 'age':
      return {
        title: turns(condition, context),
        detail: joined(clocksOf(condition, context), '\n') ?? 'Birth date needed',
      };
    case 'date': {
      const { day, zonedTime, own } = dateWords(condition, context);
      return { title: day, detail: own ? `${zonedTime}\n${own}` : zonedTime };
    }
    case 'recurring': {
      const qualifier = opensAt(tree, condition.id, context) === NEVER ? ' at the earliest,' : '';
      return {
        title: capitalised(repeatDay(condition.params)),
        detail: `${repeatTime(condition.params, context)}, ${repeatRange(tree, condition, context, qualifier)}`,
      };
    }
  }
}
