import type { Tone } from '@sealpost/contract/colours';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useWideWindow } from '@/hooks/useWideWindow';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  /** Given, the chip is a checkbox (or the `role` you pass); left out, a button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...props }: ChipProps) {
  const { colours } = useTheme();
  const ink = selected ? 'onFill' : 'text';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colours.primaryFill, borderColor: colours.primaryFill }
          : { backgroundColor: colours.surface, borderColor: colours.border },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text variant="label" colour={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Stretches the chips to share the width, like a segmented control. */
  fill?: boolean;
}

/** One choice among a few. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fill,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={fill && styles.fill}
        />
      ))}
    </View>
  );
}

/** A list's filter: one line of chips, which scrolls sideways where it does not fit. */
export function FilterChips<Value extends string>(props: Omit<ChipGroupProps<Value>, 'fill'>) {
  // A mouse cannot scroll sideways.
  if (useWideWindow()) return <ChipGroup {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filters}
      contentContainerStyle={styles.filterLine}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

/** A small label that is only read: a state, a badge, a count. */
export function StateChip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { soft, ink } = useTheme().colours.tones[tone];
  return (
    <View style={[styles.state, { backgroundColor: soft }]}>
      {icon && <Icon name={icon} size={13} tint={ink} />}
      <Text variant="badge" numberOfLines={1} style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // Runs to the screen's edges, so that a chip cut off there shows that there are more.
  filters: { marginHorizontal: -space.lg },
  filterLine: { paddingHorizontal: space.lg },
  fill: { flexGrow: 1 },
  state: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
