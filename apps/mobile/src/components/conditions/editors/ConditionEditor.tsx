import {
  allOf,
  type Condition,
  type ConditionKind,
  conditionsIn,
  type ConditionTree,
  explainProblem,
  findNode,
  findProblems,
  isSound,
  type ProblemCode,
  summarize,
  updateCondition,
  type WordingContext,
} from '@sealpost/conditions';
import { Notice, Text } from '@/components/kit';
import { SummaryCard } from '../ConditionSummary';
import { AgeEditor } from './AgeEditor';
import { BirthdayEditor } from './BirthdayEditor';
import { BirthdaysEditor } from './BirthdaysEditor';
import { DateEditor } from './DateEditor';
import { DeathEditor } from './DeathEditor';
import { RepeatEditor } from './RepeatEditor';
import type { EditorProps } from './editor';
import { EventEditor } from './EventEditor';
import { SilenceEditor } from './SilenceEditor';

interface ConditionEditorProps {
  condition: Condition;
  onChange: (condition: Condition) => void;
  /** The tree that the condition is in, or is about to join. */
  tree: ConditionTree;
  context: WordingContext;
  /** After a refused tap on Done, what is still missing is named too. */
  insists: boolean;
}

/** What is merely not filled in yet. */
const GAPS: ProblemCode[] = ['no-date', 'no-event-name', 'no-confirmers', 'no-verifiers'];

/** Advice that this sheet's own fields can act on. */
const OWN_WARNINGS: ProblemCode[] = ['skipped-time', 'repeated-time', 'night-arrival', 'lone-verifier'];

export function ConditionEditor({ condition, onChange, tree, context, insists }: ConditionEditorProps) {
  const isInTree = findNode(tree, condition.id) !== undefined;
  const [whole, within] = isInTree
    ? [updateCondition(tree, condition), context]
    : [allOf(condition), { ...context, saved: undefined }];
  const isAll = isInTree || tree.children.length === 0;
  const problems = findProblems(whole, within)
    .filter(({ nodeId, code }) => nodeId === condition.id && (insists || !GAPS.includes(code)))
    .map((problem) => ({ code: problem.code, message: explainProblem(problem, whole, within).message }));
  const propsOf = <Kind extends ConditionKind>({
    params,
  }: {
    kind: Kind;
    params: EditorProps<Kind>['params'];
  }): EditorProps<Kind> => ({
    params,
    context,
    errorOf: (...codes) => problems.find(({ code }) => codes.includes(code))?.message,
    onChange: (changed) => onChange(Object.assign({}, condition, { params: changed })),
  });

  const fields = () => {
    switch (condition.kind) {
      case 'date':
        return <DateEditor {...propsOf(condition)} />;
      case 'age':
        return <AgeEditor {...propsOf(condition)} />;
      case 'birthday':
        return <BirthdayEditor {...propsOf(condition)} />;
      case 'birthdays':
        return <BirthdaysEditor {...propsOf(condition)} />;
      case 'recurring':
        return <RepeatEditor {...propsOf(condition)} />;
      case 'death':
        return <DeathEditor {...propsOf(condition)} />;
      case 'event':
        return <EventEditor {...propsOf(condition)} />;
      case 'silence':
        return <SilenceEditor {...propsOf(condition)} />;
      case 'manual':
        return (
          <Text>
            This is met when you tap Send now on the package. If it also waits for something else, an early
            tap is kept as your approval, and you can take it back.
          </Text>
        );
      case 'now':
        return (
          <Text>
            This is met the moment you activate the package. You are asked once more before it goes.
          </Text>
        );
    }
  };

  return (
    <>
      {fields()}
      {problems
        .filter(({ code }) => OWN_WARNINGS.includes(code))
        .map(({ code, message }) => (
          <Notice key={code} kind="warning">
            {message}
          </Notice>
        ))}
      {conditionsIn(whole).every(isSound) && (
        <SummaryCard title={isAll ? 'What would happen' : 'On its own'} summary={summarize(whole, within)} />
      )}
    </>
  );
}
