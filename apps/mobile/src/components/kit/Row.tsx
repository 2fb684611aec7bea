import type { Tone } from '@sealpost/contract/colours';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { useCrowded } from '@/hooks/useCrowded';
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
  /** In place of the icon, such as an Avatar. Either is left out where large text needs the room. */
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
  const crowded = useCrowded();
  // Greyed instead of faded, because its subtitle says why and has to stay legible.
  const unavailable = props.disabled && !trailing;
  const tile = icon && <IconTile name={icon} tone={unavailable ? 'neutral' : danger ? 'error' : tone} />;
  const body = (
    <>
      {!crowded && (leading ?? tile)}
      <View style={styles.words}>
        <Text
          variant="strong"
          colour={unavailable ? 'muted' : danger ? 'error' : 'text'}
          numberOfLines={titleLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress && !action && !unavailable ? (
        <Icon name="chevron-forward" size={18} colour="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View style={styles.line}>
      {onPress ? (
        <Tappable onPress={onPress} style={[styles.row, unavailable && styles.unfaded]} {...props}>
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
  unfaded: { opacity: 1 },
  words: { flex: 1, gap: 2 },
});
