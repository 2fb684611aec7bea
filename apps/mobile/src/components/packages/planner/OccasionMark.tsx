import type { PlannerRow } from '@sealpost/client';
import { formatDate } from '@sealpost/conditions';
import { StyleSheet, View } from 'react-native';
import { font, radius, Text, useTheme } from '@/components/kit';

/** The age, or else as much of the date as tells this row from its neighbours. */
function markOf({ age, key, date }: PlannerRow): string {
  if (age !== undefined) return String(age);
  if (key === date.slice(0, 4)) return `’${date.slice(2, 4)}`;
  return key === date ? String(Number(date.slice(8))) : formatDate(date, 'month').slice(0, 3);
}

export function useStandingColours() {
  const { colours } = useTheme();
  const { success, warning, neutral } = colours.tones;
  return {
    empty: { ground: colours.background, edge: colours.outline, ink: colours.text },
    written: { ground: colours.primaryFill, edge: colours.primaryFill, ink: colours.onFill },
    sent: { ground: success.soft, edge: success.ink, ink: success.ink },
    missed: { ground: warning.soft, edge: warning.ink, ink: warning.ink },
    skipped: { ground: neutral.soft, edge: neutral.soft, ink: neutral.ink },
  } satisfies Record<PlannerRow['standing'], unknown>;
}

/** A ring that fills once its day has something. Without a `label` it is only decoration. */
export function OccasionMark({ row, label }: { row: PlannerRow; label?: string }) {
  const { ground, edge, ink } = useStandingColours()[row.standing];
  const mark = markOf(row);
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[
        styles.ring,
        row.standing === 'empty' && styles.dashed,
        { backgroundColor: ground, borderColor: edge },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.mark, mark.length > 2 && styles.long, { color: ink }]}>
        {mark}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 44,
    height: 44,
    borderWidth: 1.5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dashed: { borderStyle: 'dashed' },
  mark: { fontFamily: font.heavy, fontSize: 18, lineHeight: 22, letterSpacing: -0.4 },
  long: { fontSize: 14 },
});
