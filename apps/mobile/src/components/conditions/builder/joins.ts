import {
  cardWords,
  combineWith,
  type Condition,
  type ConditionNode,
  conditionsIn,
  type ConditionTree,
  countOf,
  findNode,
  formatList,
  type GroupKind,
  hasRepeat,
  isGroup,
  type WordingContext,
} from '@sealpost/conditions';

export interface Join {
  key: string;
  label: string;
  hint: string;
  tree: ConditionTree;
}

/** A node by the headings of its cards. */
export function titleOf(node: ConditionNode, context: WordingContext): string {
  const titles = conditionsIn(node).map((condition) => `“${cardWords(condition, context).title}”`);
  return isGroup(node) ? `the group of ${formatList(titles)}` : formatList(titles);
}

/** For the title of a node's own sheet, which has no room for all of a group's cards. */
export const shortTitleOf = (node: ConditionNode, context: WordingContext): string =>
  isGroup(node) ? `this group of ${countOf(conditionsIn(node).length, 'condition')}` : titleOf(node, context);

/**
 * The ways in which a new condition can join a node. Joining the whole tree also offers each of its
 * members, so "at 25, or at 18 if I have died" needs no menu and no notion of groups.
 */
export function joinsFor(
  tree: ConditionTree,
  targetId: string,
  condition: Condition,
  context: WordingContext,
): Join[] {
  const target = findNode(tree, targetId) ?? tree;
  const isPair = conditionsIn(target).length === 1;
  const repeats = hasRepeat(target) || hasRepeat(condition);
  const join = (node: ConditionNode, kind: GroupKind, label: string, hint: string): Join => ({
    key: `${node.id} ${kind}`,
    label,
    hint,
    tree: combineWith(tree, node.id, kind, condition),
  });

  const first = join(
    target,
    'or',
    repeats ? 'Either is enough (OR)' : 'Whichever comes first (OR)',
    repeats ? 'A repeat keeps its own dates, whatever else happens.' : 'This alone is enough to send it.',
  );
  const together = join(
    target,
    'and',
    `Only when ${isPair ? 'both have' : 'this too has'} happened (AND)`,
    isPair
      ? repeats
        ? 'Nothing repeats until the other one has happened.'
        : 'It waits for the later of the two.'
      : 'Nothing is sent without this.',
  );
  const withMembers =
    isPair || target !== tree
      ? []
      : tree.children.map((member) =>
          tree.kind === 'or'
            ? join(
                member,
                'and',
                `Only together with ${titleOf(member, context)}`,
                'The rest stay as they are.',
              )
            : join(member, 'or', `This or ${titleOf(member, context)}`, 'The rest are still required.'),
        );
  return [first, together, ...withMembers].filter((each) => each.tree !== tree);
}
