import { findFlaws } from '../problems/flaws';
import { factsOf } from '../problems/problem';
import { trueFrom } from '../schedule/facts';
import { daysAfter, millisOf, monthsAfter } from '../time/calendar';
import { clockAt } from '../time/zones';
import { isRepeat, type Repeat } from '../tree/kinds';
import type { ConditionGroup, ConditionNode, ConditionOf, ConditionTree } from '../tree/schema';
import { isGroup, repeatsIn, requiredWith, sameConditions } from '../tree/walk';
import { countOf, formatList, nameOf, type WordingContext } from './names';
import { notesFor } from './notes';
import { eventPhrase, eventWords, repeatPattern, repeatRange, settingOff, whenPhrase } from './phrases';

export interface Clause {
  text: string;
  /** The date or the owner's own clock, to show in smaller type or in brackets. */
  detail?: string;
  /** The list that the text introduces. */
  clauses: Clause[];
}

export interface Summary {
  lead: string;
  clauses: Clause[];
  notes: string[];
}

const MOST_NAMES = 4;

/**
 * A node as it reads with every repeat counted false, and with no group that says nothing.
 * Undefined when it then could never be true.
 */
function withoutRepeats(node: ConditionNode): ConditionNode | undefined {
  if (!isGroup(node)) return isRepeat(node) ? undefined : node;
  const members = node.children.map(withoutRepeats);
  if (node.kind === 'and' && members.includes(undefined)) return undefined;
  const children = members.flatMap((member) => {
    if (!member) return [];
    return isGroup(member) && member.kind === node.kind ? member.children : [member];
  });
  return children.length > 1 ? { ...node, children } : children[0];
}

const allHappened = ({ children }: ConditionGroup) =>
  children.length === 2 ? 'both have happened:' : `all ${children.length} have happened:`;

function listed(group: ConditionGroup, text: string, context: WordingContext): Clause {
  const clauses = group.children.map((child) =>
    isGroup(child)
      ? listed(child, child.kind === 'or' ? 'the first of these:' : allHappened(child), context)
      : { ...eventWords(child, context), clauses: [] },
  );
  return { text, clauses };
}

function onceClause(node: ConditionNode, isUnedited: boolean, context: WordingContext): Clause {
  const facts = factsOf(context);
  if (context.saved && !facts.onceSent && trueFrom(node, facts) <= millisOf(context.now)) {
    const isAsSaved = !context.saved.isPaused && isUnedited;
    return { text: `once, ${isAsSaved ? 'now' : `as soon as ${settingOff(context)}`}`, clauses: [] };
  }
  if (!isGroup(node)) return { text: `once, ${whenPhrase(node, context)}`, clauses: [] };
  const when = node.kind === 'or' ? 'at whichever comes first:' : `when ${allHappened(node)}`;
  return listed(node, `once, ${when}`, context);
}

/** Whether its dates say anything beyond "from now on". */
function isBounded({ params }: ConditionOf<'recurring'>, { now }: WordingContext): boolean {
  const { frequency, startDate, timeZone } = params;
  const day = params.lastDayOfMonth && frequency === 'monthly' ? 31 : undefined;
  const previous =
    frequency === 'weekly'
      ? daysAfter(startDate, -7)
      : monthsAfter(startDate, frequency === 'yearly' ? -12 : -1, day);
  return params.endDate !== undefined || previous >= clockAt(now, timeZone).date;
}

function repeatClause(tree: ConditionTree, repeat: Repeat, context: WordingContext): Clause {
  const awaited = withoutRepeats({ ...tree, kind: 'and', children: requiredWith(tree, repeat.id) });
  const hasRange = repeat.kind === 'recurring' && (!awaited || isBounded(repeat, context));
  const range = hasRange ? `, ${repeatRange(tree, repeat, context)}` : '';
  const text = repeatPattern(tree, repeat, context) + range;
  if (!awaited) return { text, clauses: [] };
  if (isGroup(awaited)) {
    const happened = awaited.kind === 'or' ? 'any one of these has happened:' : allHappened(awaited);
    return listed(awaited, `${text}, once ${happened}`, context);
  }
  const event = eventPhrase(awaited, context);
  const isDay = awaited.kind === 'date' || awaited.kind === 'birthday';
  return { text: `${text}, once ${isDay ? `it is ${event}` : event}`, clauses: [] };
}

function toRecipients(context: WordingContext): string {
  const { recipientIds } = context;
  if (recipientIds.length === 0) return '';
  const named = recipientIds.length > MOST_NAMES ? MOST_NAMES - 1 : recipientIds.length;
  const names = recipientIds.slice(0, named).map((id) => nameOf(id, context));
  if (named < recipientIds.length) names.push(countOf(recipientIds.length - named, 'other'));
  return ` to ${formatList(names)}`;
}

/** What the tree will do, in plain words. Groups become nested lists, so no sentence mixes "and" with "or". */
export function summarize(tree: ConditionTree, context: WordingContext): Summary {
  const only = (lead: string) => ({ lead, clauses: [], notes: [] });
  if (tree.children.length === 0) return only('No conditions yet, so nothing is sent.');
  if (findFlaws(tree).length > 0) return only('Nothing is sent until the conditions are put right.');

  const onceSent = context.saved?.facts.onceSent === true;
  const isUnedited = context.saved !== undefined && sameConditions(context.saved.tree, tree);
  const once = withoutRepeats(tree);
  const repeats = repeatsIn(tree).map((repeat) => repeatClause(tree, repeat, context));
  // With no repeat left to describe, the one-time send is still told, as something past.
  const isPast = onceSent && repeats.length === 0;
  const sends = [
    ...(once && (!onceSent || isPast) ? [onceClause(once, isUnedited, context)] : []),
    ...repeats,
  ];
  const notes = notesFor(tree, context);
  if (once && onceSent) notes.push('The one-time send has fallen due, and will not again.');

  const sendsOrWould = context.saved?.isPaused ? 'Paused. If you resume it, it sends' : 'Sends';
  const opening = `${isPast ? 'Was set to send' : sendsOrWould}${toRecipients(context)}`;
  const [first, ...others] = sends;
  if (!first || others.length > 0)
    return { lead: `${opening} at each of these times:`, clauses: sends, notes };
  return {
    lead: `${opening} ${first.text}${first.clauses.length > 0 ? '' : '.'}`,
    clauses: first.clauses,
    notes,
  };
}
