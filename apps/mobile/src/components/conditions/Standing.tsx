import type { Package } from '@sealpost/client';
import {
  cardWords,
  type Condition,
  conditionsIn,
  type ConditionTree,
  factsOf,
  findNode,
  formatCountdown,
  isRepeat,
  sameConditions,
  standingOf,
  type WordingContext,
} from '@sealpost/conditions';
import { isLive } from '@sealpost/contract';
import { StyleSheet, View } from 'react-native';
import { Card, Row, space, StateChip } from '@/components/kit';
import { useConditionContext } from '@/hooks/useConditionContext';
import { useContents } from '@/hooks/useContents';
import { CONDITION_LOOKS } from './kinds';
import type { PlanProps } from './plan';

interface StandingProps {
  condition: Condition;
  tree: ConditionTree;
  saved?: Package;
  context: WordingContext;
}

function useStandingChip({
  condition,
  tree,
  saved,
  context,
}: StandingProps): Parameters<typeof StateChip>[0] | null {
  const report = useContents(({ verifications }) =>
    verifications.find(({ packageId, state }) => packageId === saved?.id && state === 'open'),
  );
  if (!saved || !isLive(saved.state)) return null;
  const before = findNode(saved.conditionTree, condition.id);
  if (!before || !sameConditions(before, condition)) return { label: 'Not saved yet' };

  const standing = standingOf(tree, condition, factsOf(context), context.now);
  if (saved.state === 'paused' && standing.state !== 'over')
    return { label: standing.state === 'met' ? 'Met, but paused' : 'Paused', tone: 'warning', icon: 'pause' };
  if (standing.state === 'met') return { label: 'Met', tone: 'success', icon: 'checkmark' };
  if (standing.state === 'over') return { label: isRepeat(condition) ? 'Ended' : 'No longer needed' };
  if (standing.state === 'due') {
    const word = isRepeat(condition) ? 'Next' : 'Due';
    const tone = condition.kind === 'death' ? 'warning' : 'primary';
    return { label: `${word} ${formatCountdown(standing.at, context.now)}`, tone, icon: 'time-outline' };
  }
  if (condition.kind !== 'death')
    return { label: condition.kind === 'manual' ? 'Waiting for you' : 'Waiting' };
  if (report && !sameConditions(saved.conditionTree, tree))
    return { label: 'Saving cancels the report', tone: 'warning' };
  if (report?.waitingUntil) {
    return {
      label: `Wait ends ${formatCountdown(report.waitingUntil, context.now)}`,
      tone: 'warning',
      icon: 'time-outline',
    };
  }
  const confirmed = report?.confirmedBy.length ?? 0;
  return {
    label: `${confirmed} of ${condition.params.quorum} confirmed`,
    tone: confirmed > 0 ? 'warning' : 'neutral',
  };
}

/** Where a condition of an active package stands. Nothing for a draft. */
export function StandingChip(props: StandingProps) {
  const chip = useStandingChip(props);
  return (
    chip && (
      <View style={styles.chip}>
        <StateChip {...chip} />
      </View>
    )
  );
}

/** Every condition of a package, with where it stands. */
export function ConditionStandings({ tree, recipientIds, saved }: PlanProps) {
  const context = useConditionContext(tree, recipientIds, saved);
  return (
    <Card rows>
      {conditionsIn(tree).map((condition) => {
        const { title, detail } = cardWords(condition, context, tree);
        const { icon, tone } = CONDITION_LOOKS[condition.kind];
        return (
          <Row key={condition.id} title={title} subtitle={detail} icon={icon} tone={tone}>
            <StandingChip condition={condition} tree={tree} saved={saved} context={context} />
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: 'flex-start', marginTop: space.xs } });
