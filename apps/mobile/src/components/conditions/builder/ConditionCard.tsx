import { cardWords, type Condition } from '@sealpost/conditions';
import { StyleSheet, View } from 'react-native';
import { IconTile, radius, size, space, Tappable, Text, useTheme } from '@/components/kit';
import { useCrowded } from '@/hooks/useCrowded';
import { CONDITION_LOOKS } from '../kinds';
import { StandingChip } from '../Standing';
import { NodeMenu } from './NodeMenu';
import { ProblemNotes } from './ProblemNotes';
import type { Workbench } from './workbench';

export function ConditionCard({ condition, bench }: { condition: Condition; bench: Workbench }) {
  const { colours } = useTheme();
  const crowded = useCrowded();
  const { title, detail } = cardWords(condition, bench.context, bench.tree);
  const { icon, tone } = CONDITION_LOOKS[condition.kind];
  const isWrong = bench.problems.some(
    ({ nodeId, severity }) => nodeId === condition.id && severity === 'error',
  );
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colours.surface, borderColor: isWrong ? colours.error : colours.border },
      ]}
    >
      <Tappable
        accessibilityHint="Opens its editor"
        onPress={() => bench.open({ edit: condition })}
        style={styles.body}
      >
        <View style={styles.heading}>
          {!crowded && <IconTile name={icon} tone={tone} size={32} />}
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text variant="small" colour="muted">
          {detail}
        </Text>
        <StandingChip condition={condition} tree={bench.tree} saved={bench.saved} context={bench.context} />
      </Tappable>
      <View style={styles.menu}>
        <NodeMenu node={condition} bench={bench} />
      </View>
      <ProblemNotes nodeId={condition.id} bench={bench} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, paddingHorizontal: space.sm },
  body: { gap: 6, paddingVertical: space.md, paddingHorizontal: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: size.target - space.md },
  title: { flex: 1, minWidth: 0 },
  menu: { position: 'absolute', top: 6, right: 0 },
});
