import type { Package } from '@sealpost/client';
import {
  combineWith,
  type Condition,
  CONDITION_LIMITS,
  CONDITION_NAMES,
  type ConditionKind,
  type ConditionTree,
  findNode,
  type GroupKind,
  isSound,
  sameConditions,
  summarize,
  updateCondition,
  type WordingContext,
} from '@sealpost/conditions';
import { startTransition, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Choice, confirmDiscard, Inline, Sheet, Text } from '@/components/kit';
import { useConditionContextFor } from '@/hooks/useConditionContext';
import { useVault } from '@/hooks/useVault';
import { SummaryCard } from '../ConditionSummary';
import { ConditionEditor } from '../editors/ConditionEditor';
import { startCondition } from '../editors/editor';
import { joinsFor, shortTitleOf, titleOf } from './joins';
import { KindList } from './KindList';

export type SheetTask =
  | { edit: Condition }
  /** A new condition joins the node with this id. Unless `as` says how, the owner is asked. */
  | { joinId: string; as?: GroupKind; kind?: ConditionKind };

interface ConditionSheetProps {
  task: SheetTask;
  tree: ConditionTree;
  context: WordingContext;
  saved?: Package;
  onDone: (tree: ConditionTree) => void;
  onClose: () => void;
}

/** Up to three steps: which kind, its details, and how it fits with the rest. */
export function ConditionSheet({ task, tree, context, saved, onDone, onClose }: ConditionSheetProps) {
  const vault = useVault();
  const contextFor = useConditionContextFor();
  const start = (kind: ConditionKind) => startCondition(kind, tree, context, vault.contents.people);
  const [initial, setInitial] = useState(() => ('edit' in task ? task.edit : task.kind && start(task.kind)));
  const [condition, setCondition] = useState(initial);
  const [joining, setJoining] = useState(false);
  const [joinKey, setJoinKey] = useState<string>();
  const [insists, setInsists] = useState(false);

  const target = 'joinId' in task ? findNode(tree, task.joinId) : undefined;
  const joinsAs = tree.children.length === 0 ? tree.kind : 'as' in task && task.as;

  const close = async () => {
    const isChanged = condition && initial && !sameConditions(condition, initial);
    if (!isChanged || (await confirmDiscard())) onClose();
  };
  const finish = (finished: Condition) => {
    if (!isSound(finished)) setInsists(true);
    else if (!target) onDone(updateCondition(tree, finished));
    else if (joinsAs) onDone(combineWith(tree, target.id, joinsAs, finished));
    else setJoining(true);
  };
  const choose = (kind: ConditionKind | undefined) => {
    const started = kind && start(kind);
    setInitial(started);
    setCondition(started);
    setJoining(false);
    setJoinKey(undefined);
    if (started && !hasDetails(started)) finish(started);
  };

  if (!condition) {
    const title =
      target && target !== tree ? `Combine with ${shortTitleOf(target, context)}` : 'Add a condition';
    return (
      <Sheet title={title} onClose={onClose}>
        <KindList tree={tree} onChoose={(kind) => startTransition(() => choose(kind))} />
      </Sheet>
    );
  }

  if (joining && target) {
    const joins = joinsFor(tree, target.id, condition, context);
    const chosen = joins.find(({ key }) => key === joinKey);
    const footer = (
      <Inline>
        <Button
          variant="secondary"
          label="Back"
          onPress={() => (hasDetails(condition) ? setJoining(false) : choose(undefined))}
          style={styles.back}
        />
        <Button
          label="Add"
          disabled={!chosen}
          onPress={() => chosen && onDone(chosen.tree)}
          style={styles.add}
        />
      </Inline>
    );
    return (
      <Sheet title="How does it fit in?" onClose={close} footer={footer}>
        <Text colour="muted">{`You are adding ${titleOf(condition, context)}.`}</Text>
        <Card rows role="radiogroup" aria-label="How it fits in">
          {joins.map(({ key, label, hint }) => (
            <Choice
              key={key}
              kind="radio"
              label={label}
              hint={hint}
              checked={key === joinKey}
              onChange={() => setJoinKey(key)}
            />
          ))}
        </Card>
        {joins.length === 1 && (
          <Text
            variant="small"
            colour="muted"
          >{`Groups go ${CONDITION_LIMITS.depth} levels deep, so there is one way to add it here.`}</Text>
        )}
        {chosen && (
          <SummaryCard
            title="What would happen"
            summary={summarize(
              chosen.tree,
              contextFor([...context.recipientIds], saved, { conditionTree: chosen.tree }),
            )}
          />
        )}
      </Sheet>
    );
  }

  const label = !target ? 'Done' : joinsAs ? 'Add' : 'Next';
  // The field at fault may be scrolled out of sight, so a refusal also shows beside the button.
  const footer = (
    <>
      {insists && !isSound(condition) && (
        <Text variant="label" colour="error" centred>
          One of the fields needs fixing first.
        </Text>
      )}
      <Button label={label} onPress={() => finish(condition)} />
    </>
  );
  return (
    <Sheet title={CONDITION_NAMES[condition.kind]} onClose={close} footer={footer}>
      <ConditionEditor
        condition={condition}
        onChange={setCondition}
        tree={tree}
        context={context}
        insists={insists}
      />
    </Sheet>
  );
}

const hasDetails = ({ kind }: Condition) => kind !== 'now' && kind !== 'manual';

const styles = StyleSheet.create({ back: { flexGrow: 1 }, add: { flexGrow: 3 } });
