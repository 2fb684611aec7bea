import { BIRTHDAY_TIME, isOnBirthday, isRepeat, type Repeat } from './kinds';
import type {
  Condition,
  ConditionGroup,
  ConditionKind,
  ConditionNode,
  ConditionOf,
  ConditionTree,
} from './schema';

export const isGroup = (node: ConditionNode): node is ConditionGroup =>
  node.kind === 'and' || node.kind === 'or';

/** Every node, parents first, in the order shown. */
export function nodesIn(node: ConditionNode, found: ConditionNode[] = []): ConditionNode[] {
  found.push(node);
  for (const child of node.children) nodesIn(child, found);
  return found;
}

export const conditionsIn = (node: ConditionNode): Condition[] =>
  nodesIn(node).filter((each): each is Condition => !isGroup(each));

export const groupsIn = (node: ConditionNode): ConditionGroup[] => nodesIn(node).filter(isGroup);

export const conditionsOfKind = <Kind extends ConditionKind>(node: ConditionNode, kind: Kind) =>
  conditionsIn(node).filter((condition): condition is ConditionOf<Kind> => condition.kind === kind);

export const findNode = (tree: ConditionTree, id: string): ConditionNode | undefined =>
  nodesIn(tree).find((node) => node.id === id);

export const contains = (node: ConditionNode, id: string): boolean =>
  node.id === id || node.children.some((child) => contains(child, id));

/** The groups around a node, from the root inward. */
export function groupsAround(group: ConditionGroup, id: string): ConditionGroup[] {
  const branch = group.children.find((child) => contains(child, id));
  if (!branch) return [];
  return isGroup(branch) ? [group, ...groupsAround(branch, id)] : [group];
}

/** All that must also be true for a node to count: its siblings under AND, at every level. */
export const requiredWith = (tree: ConditionTree, id: string): ConditionNode[] =>
  groupsAround(tree, id).flatMap((group) =>
    group.kind === 'and' ? group.children.filter((child) => !contains(child, id)) : [],
  );

/** Levels of groups; a lone condition has none. */
export const depthOf = (node: ConditionNode): number =>
  isGroup(node) ? 1 + Math.max(0, ...node.children.map(depthOf)) : 0;

export const hasRepeat = (node: ConditionNode): boolean => isRepeat(node) || node.children.some(hasRepeat);

export const repeatsIn = (node: ConditionNode): Repeat[] => nodesIn(node).filter(isRepeat);

/** Whether a node cannot be true without a condition of this kind, or one that passes this test. */
export function needs(
  node: ConditionNode,
  kind: ConditionKind | ((condition: Condition) => boolean),
): boolean {
  if (!isGroup(node)) return typeof kind === 'string' ? node.kind === kind : kind(node);
  const needing = node.children.filter((child) => needs(child, kind)).length;
  return needing > 0 && (node.kind === 'and' || needing === node.children.length);
}

export function peopleOf(condition: Condition): string[] {
  if (isOnBirthday(condition)) return [condition.params.recipientId];
  if (condition.kind === 'event') return condition.params.confirmerIds;
  return condition.kind === 'death' ? condition.params.verifierIds : [];
}

/** The ids of those whose birth dates the tree follows, each once. */
export const birthdayPeopleIn = (node: ConditionNode): string[] => [
  ...new Set(nodesIn(node).filter(isOnBirthday).flatMap(peopleOf)),
];

/** The ids of all whom the tree names, each once. A draft's birthday may not be anyone's yet. */
export const peopleIn = (tree: ConditionTree): string[] =>
  [...new Set(conditionsIn(tree).flatMap(peopleOf))].filter((id) => id !== '');

/** A value that says what leaving it out would. */
const goesUnsaid = (kind: ConditionNode['kind'], key: string, value: unknown) =>
  value === undefined ||
  value === false ||
  (key === 'delayDays' && value === 0) ||
  (kind === 'age' && key === 'time' && value === BIRTHDAY_TIME);

const sortedParams = ({ kind, params }: ConditionNode) =>
  JSON.stringify(
    Object.entries(params)
      .filter(([key, value]) => !goesUnsaid(kind, key, value))
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );

/** Whether two nodes say the same, whatever their ids and the order of their keys (a database reorders them). */
export const sameConditions = (a: ConditionNode, b: ConditionNode): boolean =>
  a.kind === b.kind &&
  sortedParams(a) === sortedParams(b) &&
  a.children.length === b.children.length &&
  a.children.every((child, index) => sameConditions(child, b.children[index] ?? b));
