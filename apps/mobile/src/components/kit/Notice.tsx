import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './Icon';
import type { Action } from './SectionHeading';
import { Tappable } from './Tappable';
import { Text } from './Text';

const kinds = {
  info: { tone: 'primary', icon: 'information-circle' },
  success: { tone: 'success', icon: 'checkmark-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  error: { tone: 'error', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  kind?: keyof typeof kinds;
  icon?: IconName;
  title?: string;
  /** The message, as text. */
  children?: ReactNode;
  action?: Pick<Action, 'label' | 'onPress' | 'disabled'>;
}

export function Notice({ kind = 'info', icon, title, children, action }: NoticeProps) {
  const { soft, ink } = useTheme().colours.tones[kinds[kind].tone];
  return (
    <View
      {...(kind === 'error' && { role: 'alert', 'aria-live': 'polite' })}
      style={[styles.notice, { backgroundColor: soft }]}
    >
      <Icon name={icon ?? kinds[kind].icon} tint={ink} />
      <View style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        {children ? <Text variant="small">{children}</Text> : null}
        {action && (
          <Tappable onPress={action.onPress} disabled={action.disabled} style={styles.action}>
            <Text variant="label" style={{ color: ink }}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: 14, borderRadius: radius.card },
  words: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
