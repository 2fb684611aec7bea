import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface CheckedRowProps extends Pick<
  RowProps,
  'icon' | 'tone' | 'leading' | 'disabled' | 'children' | 'testID'
> {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Toggle({ label, hint, checked, onChange, ...props }: CheckedRowProps) {
  const { colours } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        checked && styles.trackOn,
        { backgroundColor: checked ? colours.primaryFill : colours.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colours.onFill }]} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={checked}
      title={label}
      subtitle={hint}
      trailing={track}
      onPress={() => onChange(!checked)}
      {...props}
    />
  );
}

/** A checkbox, or one radio button. Wrap radios in a view with `role="radiogroup"` and a label. */
export function Choice({
  kind = 'checkbox',
  label,
  hint,
  checked,
  onChange,
  ...props
}: CheckedRowProps & { kind?: 'checkbox' | 'radio' }) {
  const { colours } = useTheme();
  const mark = (
    <View
      style={[
        styles.mark,
        kind === 'radio' && styles.round,
        checked
          ? { backgroundColor: colours.primaryFill, borderColor: colours.primaryFill }
          : { borderColor: colours.outline },
      ]}
    >
      {checked &&
        (kind === 'radio' ? (
          <Icon name="ellipse" size={10} colour="onFill" />
        ) : (
          <Icon name="checkmark" size={18} colour="onFill" />
        ))}
    </View>
  );
  return (
    <Row
      role={kind}
      aria-checked={checked}
      title={label}
      subtitle={hint}
      trailing={mark}
      onPress={() => onChange(kind === 'radio' || !checked)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
  mark: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
});
