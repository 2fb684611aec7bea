import { nextSendOf, peopleWith, type Package } from '@sealpost/client';
import { formatCountdown } from '@sealpost/conditions';
import { View } from 'react-native';
import { Card, Divider, IconTile, Inline, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { lookOf } from '../look';
import { countsOf, leadToDate, twoClocks, withoutDate } from '../outlook';
import { PackageChip } from '../PackageChip';
import { PlannedTitles } from '../planner/PlannerLines';
import { unsentWords } from '../unsent';
import { UnsentNote } from '../UnsentNote';

/** The top of a package's page: what it is, and when it next goes. */
export function Standing({ planned }: { planned: Package }) {
  const people = useContents(({ peopleById }) => peopleById);
  const now = useNow();
  const reader = useReader();
  const next = nextSendOf(planned, people);
  const [first] = peopleWith(planned.recipientIds, people);
  const { icon, tone } = lookOf(planned.conditionTree);

  return (
    <Card>
      <Inline spread>
        <IconTile name={icon} tone={tone} size={48} />
        <PackageChip planned={planned} />
      </Inline>
      <View>
        <Text level={2} variant="heading">
          {planned.name}
        </Text>
        <Text variant="small" colour="muted">
          {countsOf(planned)}
        </Text>
      </View>
      <Divider />
      {next ? (
        <View>
          <Text variant="overline" colour="muted">
            {leadToDate(planned)}
          </Text>
          <Text variant="display">{formatCountdown(next, now)}</Text>
          <Text colour="muted">{twoClocks(next, first?.timeZone ?? reader.timeZone, reader)}</Text>
          <PlannedTitles planned={planned} at={next} />
        </View>
      ) : (
        <Text variant="section">{withoutDate(planned)}</Text>
      )}
      <UnsentNote planned={planned} />
      {unsentWords(planned)?.tone === 'error' && (
        <Text variant="small" colour="muted">
          History, further down, says why and what to do.
        </Text>
      )}
    </Card>
  );
}
