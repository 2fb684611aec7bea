import { namesOf, nextSendOf, peopleWith, type Package } from '@sealpost/client';
import { formatCountdown, formatDay } from '@sealpost/conditions';
import { isPlanner } from '@sealpost/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, IconTile, Inline, space, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useCrowded } from '@/hooks/useCrowded';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { openDetail } from '@/store/panes';
import { lookOf } from './look';
import { countsOf, mayGoSooner, withoutDate } from './outlook';
import { PackageChip } from './PackageChip';
import { WrittenCount } from './planner/PlannerLines';
import { UnsentNote } from './UnsentNote';

/** A package in a list. It opens the package. */
export const PackageCard = memo(function PackageCard({ planned }: { planned: Package }) {
  const people = useContents(({ peopleById }) => peopleById);
  const now = useNow();
  const reader = useReader();
  const recipients = peopleWith(planned.recipientIds, people);
  const next = nextSendOf(planned, people);
  const { icon, tone } = lookOf(planned.conditionTree);
  const crowded = useCrowded();
  const lines = crowded ? 4 : 2;

  return (
    <Card onPress={() => openDetail('package', planned.id)}>
      <View style={styles.top}>
        {!crowded && <IconTile name={icon} tone={tone} />}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={lines}>
            {planned.name}
          </Text>
          <Text variant="small" colour="muted" numberOfLines={lines}>
            {isPlanner(planned) ? <WrittenCount planned={planned} /> : countsOf(planned)}
            {recipients.length > 0 && `${isPlanner(planned) ? ' for' : ':'} ${namesOf(recipients)}`}
          </Text>
        </View>
      </View>
      <Divider />
      <Inline spread>
        <PackageChip planned={planned} />
        {next ? (
          <Text variant="small" colour="muted">
            {mayGoSooner(planned) && 'By '}
            {formatDay(next, recipients[0]?.timeZone ?? reader.timeZone)} ·{' '}
            <Text variant="label">{formatCountdown(next, now)}</Text>
          </Text>
        ) : (
          <Text variant="small" colour="muted">
            {withoutDate(planned)}
          </Text>
        )}
      </Inline>
      <UnsentNote planned={planned} />
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
