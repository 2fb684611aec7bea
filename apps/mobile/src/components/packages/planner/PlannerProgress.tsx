import { progressWords, type Planner } from '@sealpost/client';
import { StyleSheet, View } from 'react-native';
import { Column, radius, Text, useTheme } from '@/components/kit';
import { useStandingColours } from './OccasionMark';

/** "9 of 17 written", over a strip with a mark for each day, so that the gaps show where they are. */
export function PlannerProgress({ planner, large }: { planner: Planner; large?: boolean }) {
  const { colours } = useTheme();
  const looks = useStandingColours();
  const days = planner.rows.filter(({ standing }) => standing !== 'skipped');
  return (
    <Column gap="sm">
      <Text variant={large ? 'display' : 'section'} aria-live="polite">
        {progressWords(planner)}
      </Text>
      <View aria-hidden style={[styles.strip, days.length > CLOSE_FROM && styles.close]}>
        {days.map(({ key, standing }) => (
          <View
            key={key}
            style={[
              styles.day,
              large && styles.tall,
              { backgroundColor: standing === 'empty' ? colours.border : looks[standing].edge },
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

const CLOSE_FROM = 40;

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  close: { gap: 0 },
  day: { flex: 1, height: 8, borderRadius: radius.pill },
  tall: { height: 12 },
});
