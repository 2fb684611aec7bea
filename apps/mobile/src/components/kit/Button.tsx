import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type ColourName } from './Text';

interface ButtonProps extends TappableProps {
  label: string;
  variant?: 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';
  icon?: IconName;
  busy?: boolean;
  /** 44 high instead of 52, for use inside cards and rows. */
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  compact,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colours } = useTheme();
  const { ground, ink } = {
    primary: { ground: colours.primaryFill, ink: colours.onFill },
    secondary: { ground: colours.tones.primary.soft, ink: colours.tones.primary.ink },
    danger: { ground: colours.dangerFill, ink: colours.onFill },
    text: { ground: undefined, ink: colours.primary },
    dangerText: { ground: undefined, ink: colours.error },
  }[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        !ground ? styles.bare : !compact && styles.full,
        busy && styles.busy,
        { backgroundColor: ground },
        style,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} tint={ink} />}
      <Text variant={compact ? 'label' : 'strong'} centred style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  colour?: ColourName;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  colour = 'text',
  busy,
  disabled,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.iconButton, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden /> : <Icon name={icon} size={22} colour={colour} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  full: { minHeight: size.input },
  bare: { paddingHorizontal: space.sm, gap: space.xs },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
