import {
  combineWith,
  CONDITION_LIMITS,
  type ConditionKind,
  conditionsIn,
  type ConditionTree,
  findNode,
  findProblems,
  isGroup,
  isSound,
  manualCondition,
  nowCondition,
  summarize,
} from '@sealpost/conditions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, IconButton, SectionHeading, space, Text } from '@/components/kit';
import { useConditionContext } from '@/hooks/useConditionContext';
import { SummaryCard } from '../ConditionSummary';
import { BirthDateSheet } from '../editors/BirthDateSheet';
import type { PlanProps } from '../plan';
import { YearLine } from '../timeline/YearLine';
import { ConditionSheet, type SheetTask } from './ConditionSheet';
import { GroupView } from './GroupView';
import { KindList } from './KindList';
import { useHistory } from './useHistory';
import type { Workbench } from './workbench';

interface ConditionBuilderProps extends PlanProps {
  onChange: (tree: ConditionTree) => void;
  /** Makes one package for each recipient. Without it, that fix is not offered. */
  onSplit?: () => void;
  /** Carries on in a copy of the package. Without it, that fix is not offered. */
  onDuplicate?: () => void;
  /** Opens each unfinished condition in turn, so that a template asks its questions before it shows errors. */
  asks?: boolean;
}

/** The summary, the cards and the timeline. It has no scroll view or Save of its own. */
export function ConditionBuilder({ onChange, onSplit, onDuplicate, asks, ...plan }: ConditionBuilderProps) {
  const { tree, recipientIds, saved } = plan;
  const context = useConditionContext(tree, recipientIds, saved);
  const { change, undo, redo } = useHistory(tree, onChange);
  const questionIn = (asked: ConditionTree): SheetTask | undefined => {
    const unfinished = asks && conditionsIn(asked).find((condition) => !isSound(condition));
    return unfinished ? { edit: unfinished } : undefined;
  };
  const [task, setTask] = useState(() => questionIn(tree));
  const [birthDateOf, setBirthDateOf] = useState<string>();
  const isEmpty = tree.children.length === 0;
  const isFull = conditionsIn(tree).length >= CONDITION_LIMITS.conditions;

  const fixer: Workbench['fixer'] = (fix, problem) => {
    if (fix.action === 'edit') return () => change(fix.tree);
    if (fix.action === 'add-birth-date') return () => setBirthDateOf(fix.personId);
    if (fix.action === 'restrict') return () => setTask({ joinId: fix.nodeId, as: 'and' });
    if (fix.action !== 'open') return fix.action === 'split' ? onSplit : onDuplicate;
    const node = findNode(tree, problem.nodeId);
    return node && !isGroup(node) ? () => setTask({ edit: node }) : undefined;
  };
  const bench = { tree, saved, context, problems: findProblems(tree, context), change, open: setTask, fixer };

  const startWith = (kind: ConditionKind) => {
    if (kind !== 'now' && kind !== 'manual') return setTask({ joinId: tree.id, kind });
    change(combineWith(tree, tree.id, tree.kind, kind === 'now' ? nowCondition() : manualCondition()));
  };

  return (
    <Column gap="lg">
      {!isEmpty && <SummaryCard title="What will happen" summary={summarize(tree, context)} />}
      <View style={styles.heading}>
        <Text variant="section" level={2} style={styles.title}>
          {isEmpty ? 'When should it be sent?' : 'Conditions'}
        </Text>
        {(!isEmpty || undo || redo) && (
          <>
            <IconButton icon="arrow-undo-outline" label="Undo" disabled={!undo} onPress={() => undo?.()} />
            <IconButton icon="arrow-redo-outline" label="Redo" disabled={!redo} onPress={() => redo?.()} />
          </>
        )}
      </View>
      {isEmpty ? (
        <>
          <KindList tree={tree} onChoose={startWith} />
          <Text variant="small" colour="muted">
            Start with one. You can add more afterwards, as in “at 25, or at 18 if I have died”.
          </Text>
        </>
      ) : (
        <>
          <GroupView group={tree} bench={bench} />
          {isFull ? (
            <Text variant="small" colour="muted" centred>
              {`That is all ${CONDITION_LIMITS.conditions} conditions a package can have.`}
            </Text>
          ) : (
            <Button
              variant="secondary"
              icon="add"
              label="Add a condition"
              onPress={() => setTask({ joinId: tree.id })}
            />
          )}
          <SectionHeading title="Timeline" />
          <YearLine {...plan} />
        </>
      )}
      {task && (
        <ConditionSheet
          key={'edit' in task ? task.edit.id : task.joinId}
          task={task}
          tree={tree}
          context={context}
          saved={saved}
          onClose={() => setTask(undefined)}
          onDone={(changed) => {
            setTask(questionIn(changed));
            change(changed);
          }}
        />
      )}
      {birthDateOf && <BirthDateSheet personId={birthDateOf} onClose={() => setBirthDateOf(undefined)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.sm },
  title: { flex: 1 },
});
