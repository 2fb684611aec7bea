import type { Tone } from '@sealpost/contract/colours';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import type { Action } from './SectionHeading';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <IconTile name={icon} tone={tone} size={64} />
      <View style={styles.words}>
        <Text variant="section" centred>
          {title}
        </Text>
        {message ? (
          <Text colour="muted" centred>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { gap: space.sm, width: '100%', maxWidth: 360 },
  action: { paddingHorizontal: space.xl },
});
