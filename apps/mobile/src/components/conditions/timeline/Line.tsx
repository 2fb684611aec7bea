import type { Timeline } from '@sealpost/conditions';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconTile, radius, Text, useTheme } from '@/components/kit';
import { CONDITION_LOOKS } from '../kinds';

const FLAG = 26;
const TRACK_TOP = 42;
const LABEL_WIDTH = 48;

const left = (position: number) => ({ left: `${position * 100}%` as const });

/** The ticks whose labels clear “Today”, each other and the edge. */
function ticksWithRoom(ticks: Timeline['ticks'], width: number, labelWidth: number) {
  const half = labelWidth / 2;
  let taken = labelWidth - 8;
  return ticks.filter(({ position }) => {
    const centre = position * width;
    const fits = centre - half >= taken && centre + half <= width + 16;
    if (fits) taken = centre + half - 8;
    return fits;
  });
}

/** How far a flag leans from its pole to clear the other one. Of two on one day, the first leans left. */
function leanOf(index: number, flags: Timeline['supposed'], width: number) {
  const [own, other] = [flags[index], flags[1 - index]];
  if (!own || !other) return 0;
  const apart = (own.position - other.position) * width;
  return (Math.sign(apart || index - 0.5) * Math.max(0, FLAG - Math.abs(apart))) / 2;
}

/** The drawing. The list beneath says all of it in words, so screen readers skip it. */
export function Line({ sends, ticks, supposed }: Timeline) {
  const { colours } = useTheme();
  const labelWidth = LABEL_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  const [width, setWidth] = useState(0);
  const [first] = sends;

  const labelled = ticksWithRoom(ticks, width, labelWidth);

  return (
    <View aria-hidden style={styles.line} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.track, { width: '100%', backgroundColor: colours.tones.neutral.soft }]} />
      {first && (
        <View
          style={[styles.track, { width: `${first.position * 100}%`, backgroundColor: colours.primary }]}
        />
      )}
      {ticks.map(({ position }) => (
        <View key={position} style={[styles.tick, left(position), { backgroundColor: colours.outline }]} />
      ))}
      <View
        style={[styles.dot, styles.today, { borderColor: colours.primary, backgroundColor: colours.surface }]}
      />
      {supposed.map(({ kind, position }, index) => (
        <View key={index} style={[styles.flag, left(position)]}>
          <View style={{ left: leanOf(index, supposed, width) }}>
            <IconTile name={CONDITION_LOOKS[kind].icon} tone={CONDITION_LOOKS[kind].tone} size={FLAG} />
          </View>
          <View style={[styles.pole, { backgroundColor: colours.outline }]} />
        </View>
      ))}
      {sends.map(({ at, position }, index) => (
        <View
          key={at.getTime()}
          style={[
            styles.dot,
            index > 0 && styles.later,
            left(position),
            { backgroundColor: colours.primary, borderColor: colours.surface },
          ]}
        />
      ))}
      {first && !supposed.some(({ position }) => Math.abs(position - first.position) * width < FLAG) && (
        <View style={[styles.flag, left(first.position)]}>
          <IconTile name="paper-plane" size={FLAG} />
          <View style={[styles.pole, { backgroundColor: colours.primary }]} />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="badge" style={styles.todayLabel}>
          Today
        </Text>
        {labelled.map(({ label, position }) => (
          <Text
            key={position}
            variant="caption"
            colour="muted"
            centred
            style={[styles.label, left(position), { width: labelWidth * 2, marginLeft: -labelWidth }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: 8, paddingTop: TRACK_TOP + 16 },
  track: { position: 'absolute', top: TRACK_TOP - 2, height: 4, borderRadius: radius.pill },
  tick: { position: 'absolute', top: TRACK_TOP + 5, width: 1, height: 6 },
  dot: {
    position: 'absolute',
    top: TRACK_TOP - 8,
    width: 16,
    height: 16,
    marginLeft: -8,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  later: { top: TRACK_TOP - 5, width: 10, height: 10, marginLeft: -5, borderWidth: 1 },
  today: { left: 0, borderWidth: 3 },
  flag: { position: 'absolute', top: 0, width: FLAG, marginLeft: -FLAG / 2, alignItems: 'center' },
  pole: { width: 2, height: TRACK_TOP - FLAG - 6 },
  labels: { flexDirection: 'row' },
  todayLabel: { marginLeft: -8 },
  label: { position: 'absolute' },
});
