import {
  CONDITION_NAMES,
  type ConditionKind,
  conditionsOfKind,
  type ConditionTree,
} from '@sealpost/conditions';
import { Card, Column, Row, Text } from '@/components/kit';
import { CONDITION_LOOKS } from '../kinds';

const GROUPS: { title: string; kinds: ConditionKind[] }[] = [
  { title: 'A day', kinds: ['date', 'recurring', 'now'] },
  { title: 'A birthday', kinds: ['birthday', 'birthdays', 'age'] },
  { title: 'Something that happens', kinds: ['event', 'manual'] },
  { title: 'If I’m gone', kinds: ['death', 'silence'] },
];
const ONLY_ONE: ConditionKind[] = ['death', 'silence', 'manual', 'now'];

export function KindList({
  tree,
  onChoose,
}: {
  tree: ConditionTree;
  onChoose: (kind: ConditionKind) => void;
}) {
  const rowOf = (kind: ConditionKind) => {
    const { icon, tone, hint } = CONDITION_LOOKS[kind];
    const isUsed = ONLY_ONE.includes(kind) && conditionsOfKind(tree, kind).length > 0;
    return (
      <Row
        key={kind}
        title={CONDITION_NAMES[kind]}
        subtitle={isUsed ? 'Already one of the conditions' : hint}
        icon={icon}
        tone={tone}
        disabled={isUsed}
        onPress={() => onChoose(kind)}
      />
    );
  };
  return (
    <Column gap="md">
      {GROUPS.map(({ title, kinds }) => (
        <Column key={title} gap="xs" role="group" aria-label={title}>
          <Text aria-hidden variant="label" colour="muted">
            {title}
          </Text>
          <Card rows>{kinds.map(rowOf)}</Card>
        </Column>
      ))}
    </Column>
  );
}
