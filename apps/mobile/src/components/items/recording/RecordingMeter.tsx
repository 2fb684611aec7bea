import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, Text, useTheme } from '@/components/kit';
import type { Recorder } from '@/types/recording';
import { formatClock } from './clock';

const LOOK_EVERY_MS = 120;
const BARS = 36;
const TALLEST = 44;
const QUIETEST_DECIBELS = -55;

const heightOf = (decibels: number) => Math.max(4, Math.min(1, 1 - decibels / QUIETEST_DECIBELS) * TALLEST);

/** The time so far, and the last seconds of sound, which show that the microphone hears something. */
export function RecordingMeter({ recorder, paused }: { recorder: Recorder; paused: boolean }) {
  const { colours } = useTheme();
  const [seen, setSeen] = useState({ millis: 0, levels: Array<number>(BARS).fill(-Infinity) });
  useEffect(() => {
    const timer = setInterval(() => {
      const { millis, decibels } = recorder.status();
      if (!paused) setSeen(({ levels }) => ({ millis, levels: [...levels.slice(1), decibels] }));
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [recorder, paused]);

  const backgroundColor = paused ? colours.outline : colours.error;
  return (
    <View style={styles.meter}>
      <Text role="status" aria-live="polite" variant="label" colour={paused ? 'muted' : 'error'}>
        {paused ? 'Paused' : 'Recording'}
      </Text>
      <Text role="timer" variant="display" style={styles.time}>
        {formatClock(seen.millis / 1000)}
      </Text>
      <View aria-hidden style={styles.bars}>
        {seen.levels.map((decibels, index) => (
          <View key={index} style={[styles.bar, { height: heightOf(decibels), backgroundColor }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: space.xs, minHeight: 120 },
  time: { fontVariant: ['tabular-nums'] },
  bars: { flexDirection: 'row', alignItems: 'center', gap: space.xs, height: TALLEST },
  bar: { width: 3, borderRadius: radius.pill },
});
