import { CONDITION_NAMES, conditionsOfKind, type ConditionTree } from '@sealpost/conditions';
import { Card, Row } from '@/components/kit';
import type { OfferedKind } from '../editors/editor';
import { CONDITION_LOOKS } from '../kinds';

const KINDS: OfferedKind[] = ['date', 'age', 'recurring', 'death', 'manual', 'now'];
const ONLY_ONE: OfferedKind[] = ['death', 'manual', 'now'];

export function KindList({ tree, onChoose }: { tree: ConditionTree; onChoose: (kind: OfferedKind) => void }) {
  return (
    <Card rows>
      {KINDS.map((kind) => {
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
      })}
    </Card>
  );
}
