import type { Tone } from '@sealpost/contract/colours';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface RowProps extends Pick<
  TappableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an Avatar. */
  leading?: ReactNode;
  /** Shown at the end, inside the tappable area. A tappable row has a chevron unless this or `action` is given. */
  trailing?: ReactNode;
  /** A control of its own at the end, outside the tappable area. */
  action?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  danger?: boolean;
  /** Cuts the title after this many lines. */
  titleLines?: number;
  onPress?: () => void;
}

/** One line of a list. It has no ground of its own: put it in `<Card rows>` or a Sheet. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  children,
  danger,
  titleLines,
  onPress,
  ...props
}: RowProps) {
  const body = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={danger ? 'error' : tone} />)}
      <View style={styles.words}>
        <Text variant="strong" colour={danger ? 'error' : 'text'} numberOfLines={titleLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress && !action ? (
        <Icon name="chevron-forward" size={18} colour="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View style={styles.line}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.row} {...props}>
          {body}
        </Tappable>
      ) : (
        <View style={styles.row} testID={props.testID}>
          {body}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.input,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
});
