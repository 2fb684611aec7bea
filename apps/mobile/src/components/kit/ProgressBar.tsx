import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { Text, type ColourName } from './Text';

/** `value` runs from 0 to 1. The label is for screen readers. */
export function ProgressBar({
  value,
  label,
  colour = 'primary',
}: {
  value: number;
  label: string;
  colour?: ColourName;
}) {
  const { colours } = useTheme();
  const percent = Math.min(1, Math.max(0, value || 0)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colours.border }]}
    >
      {percent > 0 && (
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours[colour] }]} />
      )}
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().colours.primary} />
      <Text colour="muted" centred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { height: '100%', minWidth: 8, borderRadius: radius.pill },
  loading: { alignItems: 'center', gap: space.md, padding: space.xxl },
});
