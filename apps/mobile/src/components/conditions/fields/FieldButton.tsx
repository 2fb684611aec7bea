import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, radius, size, space, Tappable, Text, useTheme } from '@/components/kit';

interface FieldButtonProps {
  label: string;
  /** The chosen value in words; empty shows the placeholder. */
  value: string;
  placeholder: string;
  detail?: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function FieldButton({ label, value, placeholder, detail, icon, invalid, onPress }: FieldButtonProps) {
  const { colours } = useTheme();
  return (
    <Tappable
      aria-label={[`${label}: ${value || placeholder}`, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.box,
        { borderColor: invalid ? colours.error : colours.outline, backgroundColor: colours.background },
      ]}
    >
      <View style={styles.words}>
        <Text colour={value ? 'text' : 'muted'}>{value || placeholder}</Text>
        {detail ? (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name={icon} colour="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.input,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
