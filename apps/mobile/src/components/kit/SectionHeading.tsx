import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A fuller name for screen readers, where the label alone is "Add" or "Edit". */
  'aria-label'?: string;
  busy?: boolean;
  disabled?: boolean;
}

/** `small` is the uppercase label above a card of settings. */
export function SectionHeading({
  title,
  action,
  small,
}: {
  title: string;
  action?: Action;
  small?: boolean;
}) {
  return (
    <View style={[styles.line, small && styles.small]}>
      <Text
        level={2}
        variant={small ? 'overline' : 'section'}
        colour={small ? 'muted' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button variant="text" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-end',
    justifyContent: 'space-between',
    minHeight: size.target - space.md,
    marginBottom: -space.xs,
  },
  small: { minHeight: space.xl, paddingHorizontal: space.xs },
  title: { flexShrink: 1 },
});
