import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Screen, space, Text, type IconName } from '@/components/kit';

interface EntryStepProps {
  icon: IconName;
  title: string;
  lead: string;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** The shape of every screen between Welcome and the vault. */
export function EntryStep({ icon, title, lead, onBack, footer, children }: EntryStepProps) {
  return (
    <Screen narrow back={onBack} footer={footer}>
      <Column gap="sm" style={[styles.heading, !onBack && styles.withoutHeader]}>
        <IconTile name={icon} size={48} />
        <Text level={1} variant="heading" style={styles.title}>
          {title}
        </Text>
        <Text colour="muted">{lead}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -space.sm, marginBottom: space.xs },
  withoutHeader: { marginTop: space.xl },
  title: { marginTop: space.sm },
});
