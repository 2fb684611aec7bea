import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, IconTile, Screen, space, Text, type IconName } from '@/components/kit';

interface EntryStepProps {
  icon: IconName;
  title: string;
  lead: string;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** On a shorter screen the icon gives its room to the form, the warning or the 24 words. */
const ROOMY_HEIGHT = 820;

/** The shape of every screen between Welcome and the vault. */
export function EntryStep({ icon, title, lead, onBack, footer, children }: EntryStepProps) {
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <Screen narrow back={onBack} footer={footer}>
      <Column gap="sm" style={[styles.heading, !onBack && styles.withoutHeader]}>
        {roomy && <IconTile name={icon} size={48} />}
        <Text level={1} variant="heading" style={roomy && styles.title}>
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
