/**
 * Edits return a new tree. One that would break a limit, or that names no node, returns the very tree
 * it was given, so `edit(tree) !== tree` tells whether it can be offered.
 */
import { isTimed } from './kinds';
import { copyOf, groupOf } from './nodes';
import {
  type Condition,
  CONDITION_LIMITS,
  type ConditionGroup,
  type ConditionNode,
  type ConditionTree,
  type GroupKind,
} from './schema';
import { conditionsIn, contains, depthOf, findNode, groupsAround, isGroup } from './walk';

/** Puts what `change` returns, be it no node or several, in place of each node below the group. */
function rewrite(group: ConditionGroup, change: (node: ConditionNode) => ConditionNode[]): ConditionGroup {
  const children = group.children.flatMap((child) => change(isGroup(child) ? rewrite(child, change) : child));
  return { ...group, children };
}

const swap = (tree: ConditionTree, id: string, change: (node: ConditionNode) => ConditionNode[]) =>
  rewrite(tree, (node) => (node.id === id ? change(node) : [node]));

function changeGroup(tree: ConditionTree, id: string, change: (group: ConditionGroup) => ConditionGroup) {
  return id === tree.id ? change(tree) : swap(tree, id, (node) => [isGroup(node) ? change(node) : node]);
}

/** Dissolves groups of fewer than two, which say nothing. */
function tidy(tree: ConditionTree): ConditionTree {
  const tidied = rewrite(tree, (node) =>
    isGroup(node) && node.children.length < 2 ? node.children : [node],
  );
  const [only, ...others] = tidied.children;
  return only && isGroup(only) && others.length === 0 ? only : tidied;
}

function accept(before: ConditionTree, draft: ConditionTree): ConditionTree {
  const after = tidy(draft);
  const fits =
    depthOf(after) <= Math.max(CONDITION_LIMITS.depth, depthOf(before)) &&
    conditionsIn(after).length <= Math.max(CONDITION_LIMITS.conditions, conditionsIn(before).length);
  return fits ? after : before;
}

/**
 * Joins a new condition to a node. On a group of that same kind it becomes one more member;
 * otherwise the two form a new group.
 */
export function combineWith(
  tree: ConditionTree,
  id: string,
  kind: GroupKind,
  condition: Condition,
): ConditionTree {
  const target = findNode(tree, id);
  if (!target) return tree;
  if (isGroup(target)) {
    const joins = target.kind === kind || target.children.length < 2;
    const join = (group: ConditionGroup) =>
      joins
        ? { ...group, kind, children: [...group.children, condition] }
        : groupOf(kind, [group, condition]);
    return accept(tree, changeGroup(tree, id, join));
  }
  const parent = groupsAround(tree, id).pop();
  const beside = parent?.kind === kind;
  return accept(
    tree,
    swap(tree, id, (node) => (beside ? [node, condition] : [groupOf(kind, [node, condition])])),
  );
}

export const updateCondition = (tree: ConditionTree, condition: Condition): ConditionTree =>
  swap(tree, condition.id, (node) => [isGroup(node) ? node : condition]);

export const inZone = <Node extends ConditionNode>(node: Node, timeZone: string): Node => ({
  ...node,
  params: { ...node.params, timeZone },
});

export const setGroupKind = (tree: ConditionTree, id: string, kind: GroupKind): ConditionTree =>
  changeGroup(tree, id, (group) => ({ ...group, kind }));

export const removeNode = (tree: ConditionTree, id: string): ConditionTree =>
  id === tree.id ? { ...tree, children: [] } : tidy(swap(tree, id, () => []));

/** Only what falls on a date: a second one of any other kind would add nothing. */
export function duplicateCondition(tree: ConditionTree, id: string): ConditionTree {
  const node = findNode(tree, id);
  if (!node || !isTimed(node)) return tree;
  return accept(
    tree,
    swap(tree, id, () => [node, copyOf(node)]),
  );
}

/** One place up or down within its group. */
export function shiftNode(tree: ConditionTree, id: string, step: -1 | 1): ConditionTree {
  const parent = groupsAround(tree, id).pop();
  if (!parent) return tree;
  const from = parent.children.findIndex((child) => child.id === id);
  if (!parent.children[from + step]) return tree;
  const children = [...parent.children];
  children.splice(from + step, 0, ...children.splice(from, 1));
  return changeGroup(tree, parent.id, (group) => ({ ...group, children }));
}

/** To the end of another group. */
export function moveToGroup(tree: ConditionTree, id: string, groupId: string): ConditionTree {
  const node = findNode(tree, id);
  const target = findNode(tree, groupId);
  if (!node || !target || !isGroup(target) || contains(node, groupId) || target.children.includes(node))
    return tree;
  const without = swap(tree, id, () => []);
  return accept(
    tree,
    changeGroup(without, groupId, (group) => ({ ...group, children: [...group.children, node] })),
  );
}

/** Gathers some members of a group under a group of their own, where the first of them stood. */
export function groupTogether(
  tree: ConditionTree,
  groupId: string,
  memberIds: string[],
  kind: GroupKind,
): ConditionTree {
  const gather = (group: ConditionGroup) => {
    const members = group.children.filter((child) => memberIds.includes(child.id));
    const children = group.children.flatMap((child) => {
      if (child === members[0]) return [groupOf(kind, members)];
      return members.includes(child) ? [] : [child];
    });
    return { ...group, children };
  };
  return accept(tree, changeGroup(tree, groupId, gather));
}
