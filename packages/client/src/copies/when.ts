// When a slip is to be opened, in words for whoever holds it. They keep the time, with no server to ask.
import {
  allOf,
  clockOf,
  conditionsIn,
  type ConditionNode,
  type ConditionTree,
  countOf,
  type Facts,
  formatDay,
  formatDelay,
  isGroup,
  isTimed,
  type Repeat,
  requiredWith,
  trueFrom,
  upcomingDeliveries,
} from '@sealpost/conditions';
import type { Prospects } from './prospects';

type BirthDates = Facts['birthDates'];

export interface Holding extends Prospects {
  senderName: string;
  birthDates: BirthDates;
}

/** When one condition is met by the calendar alone, and on whose clock. */
function momentOf(node: ConditionNode, birthDates: BirthDates) {
  if (!isTimed(node)) return undefined;
  const alone = { id: 'alone', kind: 'and' as const, params: {}, children: [node] };
  const [at] = upcomingDeliveries(alone, { activatedAt: new Date(0), birthDates }, 1);
  return at && { at, timeZone: clockOf(node).timeZone };
}

/** The zone of the condition that falls at this moment. */
export const zoneAt = (tree: ConditionNode, at: Date, birthDates: BirthDates): string | undefined =>
  conditionsIn(tree)
    .map((condition) => momentOf(condition, birthDates))
    .find((moment) => moment?.at.getTime() === at.getTime())?.timeZone;

const after = (delayDays: number | undefined, what: string) =>
  `${delayDays ? `${formatDelay(delayDays)} ` : ''}after ${what}`;

/** What a node waits for, apart from its repeats. Undefined if that is nothing. */
function awaitedWords(node: ConditionNode, holding: Holding, isInside = false): string | undefined {
  const { senderName, birthDates } = holding;
  if (isGroup(node)) {
    const isOneOfMany = isInside || node.children.length > 1;
    const members = node.children.flatMap((child) => awaitedWords(child, holding, isOneOfMany) ?? []);
    if (members.length < 2) return members[0];
    const joined =
      node.kind === 'or'
        ? `${members.join(' or ')}, whichever comes first`
        : `${members.join(' and ')}, whichever comes last`;
    return isInside ? `(${joined})` : joined;
  }
  switch (node.kind) {
    case 'death':
      return after(node.params.delayDays, `${senderName}’s death`);
    case 'event': {
      const name = `“${node.params.name ?? 'the day that was agreed'}”`;
      return node.params.delayDays ? after(node.params.delayDays, name) : `when the time comes for ${name}`;
    }
    case 'silence':
      return `when ${senderName} has not been heard from for ${countOf(node.params.months, 'month')}`;
    case 'manual':
      return `when ${senderName} says so`;
    case 'date':
    case 'age':
    case 'birthday': {
      const moment = momentOf(node, birthDates);
      return moment && `on ${formatDay(moment.at, moment.timeZone)}`;
    }
    case 'now':
    case 'recurring':
    case 'birthdays':
      return undefined;
  }
}

/** A node without what is sure to be true by `from`, and without the ways that cannot be open by `until`. */
function inDoubt(node: ConditionNode, prospects: Prospects, from: number, until: number): ConditionNode {
  if (!isGroup(node)) return node;
  const children = node.children.filter((child) =>
    node.kind === 'and'
      ? trueFrom(child, prospects.latest) > from
      : trueFrom(child, prospects.soonest) <= until,
  );
  return { ...node, children: children.map((child) => inDoubt(child, prospects, from, until)) };
}

/** What a node still waits for. Undefined if it is true already, or never can be. */
export function stillAwaited(node: ConditionNode, holding: Holding, from: Date, until?: Date) {
  const [start, end] = [from.getTime(), until?.getTime() ?? Number.MAX_SAFE_INTEGER];
  const isOpen = trueFrom(node, holding.latest) > start && trueFrom(node, holding.soonest) <= end;
  return isOpen ? awaitedWords(inDoubt(node, holding, start, end), holding) : undefined;
}

/** All that must be true for a repeat's days to count. */
export const gateOf = (tree: ConditionTree, { id }: Repeat) => allOf(...requiredWith(tree, id));
