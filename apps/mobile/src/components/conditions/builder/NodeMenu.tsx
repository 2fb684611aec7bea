import {
  CONDITION_LIMITS,
  type ConditionNode,
  conditionsIn,
  duplicateCondition,
  groupsAround,
  groupsIn,
  isGroup,
  moveToGroup,
  removeNode,
  shiftNode,
  capitalised,
} from '@sealpost/conditions';
import { useState } from 'react';
import { type IconName, Menu, type MenuItem, MenuSheet } from '@/components/kit';
import { groupMeaning } from '../kinds';
import { shortTitleOf, titleOf } from './joins';
import type { Workbench } from './workbench';

export function NodeMenu({ node, bench }: { node: ConditionNode; bench: Workbench }) {
  const { tree, context, change, open } = bench;
  const [moving, setMoving] = useState(false);
  const title = shortTitleOf(node, context);
  const isFull = conditionsIn(tree).length >= CONDITION_LIMITS.conditions;
  const fullHint = isFull
    ? `A package can have at most ${CONDITION_LIMITS.conditions} conditions`
    : undefined;

  const edit = (label: string, icon: IconName, edited: typeof tree, hint?: string): MenuItem | false =>
    edited !== tree && { label, icon, hint, onPress: () => change(edited) };
  const moves = () => [
    edit('Move up', 'arrow-up-outline', shiftNode(tree, node.id, -1)),
    edit('Move down', 'arrow-down-outline', shiftNode(tree, node.id, 1)),
    ...groupsIn(tree).map((group) => {
      const label = group === tree ? 'Out to the main list' : `Into ${titleOf(group, context)}`;
      const isOutward = groupsAround(tree, node.id).includes(group);
      const icon = isOutward ? 'return-up-back-outline' : 'return-down-forward-outline';
      return edit(label, icon, moveToGroup(tree, node.id, group.id), groupMeaning(group));
    }),
  ];

  const items: (MenuItem | false)[] = [
    isGroup(node) && {
      label: 'Add to this group',
      icon: 'add-outline',
      hint: fullHint,
      disabled: isFull,
      onPress: () => open({ joinId: node.id, as: node.kind }),
    },
    {
      label: 'Combine with…',
      icon: 'git-merge-outline',
      hint: fullHint ?? 'Add an “or” or an “only if” that applies just to this',
      disabled: isFull,
      onPress: () => open({ joinId: node.id }),
    },
    conditionsIn(tree).length > 1 && {
      label: 'Move…',
      icon: 'swap-vertical-outline',
      onPress: () => setMoving(true),
    },
    edit('Duplicate', 'copy-outline', duplicateCondition(tree, node.id)),
    {
      label: 'Remove',
      icon: 'trash-outline',
      danger: true,
      onPress: () => change(removeNode(tree, node.id)),
    },
  ];

  return (
    <>
      <Menu label={`Options for ${titleOf(node, context)}`} title={capitalised(title)} items={items} />
      {moving && (
        <MenuSheet visible title={`Move ${title}`} items={moves()} onClose={() => setMoving(false)} />
      )}
    </>
  );
}
