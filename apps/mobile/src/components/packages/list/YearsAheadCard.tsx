import { DAY, formatCountdown } from '@sealpost/conditions';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Inline, radius, Text, useTheme } from '@/components/kit';
import { useNow } from '@/hooks/useNow';
import { useUpcoming } from '@/hooks/useUpcoming';
import { lookOf } from '../look';

/** Sends closer together than one of this many parts of the line share a dot. */
const PLACES = 24;
const DOT = 14;

/** The next send as one big figure, above all that are coming on one line of years. */
export const YearsAheadCard = memo(function YearsAheadCard() {
  const { colours } = useTheme();
  const { stops } = useUpcoming();
  const now = useNow();
  const [next] = stops;
  const last = stops.at(-1);
  if (!next || !last) return null;

  const span = Math.max(1, last.at.getTime() - now.getTime());
  const placeOf = (at: Date) => Math.max(1, Math.round(((at.getTime() - now.getTime()) / span) * PLACES));
  const dots = new Map(stops.map(({ at, planned }) => [placeOf(at), planned]));

  return (
    <Card onPress={() => router.push('/package/upcoming')}>
      <View>
        <Inline spread>
          <Text variant="overline" colour="muted">
            Next to go
          </Text>
          <Inline gap="xs">
            <Text variant="label" colour="primary">
              Upcoming
            </Text>
            <Icon name="chevron-forward" size={16} colour="primary" />
          </Inline>
        </Inline>
        <Text variant="display">{formatCountdown(next.at, now)}</Text>
        <Text colour="muted" numberOfLines={1}>
          {next.planned.name}
        </Text>
      </View>
      <View aria-hidden style={styles.years}>
        <View style={styles.track}>
          <View style={[styles.line, { backgroundColor: colours.outline }]} />
          <View style={[styles.dot, { backgroundColor: colours.surface, borderColor: colours.outline }]} />
          {[...dots].map(([place, { conditionTree }]) => (
            <View
              key={place}
              style={[
                styles.dot,
                {
                  left: `${(place / PLACES) * 100}%`,
                  backgroundColor: colours.tones[lookOf(conditionTree).tone].ink,
                  borderColor: colours.surface,
                },
              ]}
            />
          ))}
        </View>
        <Inline spread>
          <Text variant="caption" colour="muted">
            Today
          </Text>
          <Text variant="caption" colour="muted">
            {span < 365 * DAY ? formatCountdown(last.at, now) : last.year}
          </Text>
        </Inline>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  years: { gap: 6 },
  track: { height: DOT, justifyContent: 'center', marginHorizontal: DOT / 2 },
  line: { height: 2, opacity: 0.5 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
