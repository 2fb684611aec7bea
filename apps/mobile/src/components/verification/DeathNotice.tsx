import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, IconTile, Inline, Screen, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { AliveButton } from './AliveButton';
import { VerificationCard } from './VerificationCard';

/**
 * Takes the place of every screen while a report of the owner's death stands. It can be put aside until the next
 * unlock or the next news: the owner may be offline, and an heir must be able to read the vault without cancelling.
 */
export function DeathNotice({ children }: { children: ReactNode }) {
  const standing = useContents(({ verifications }) => verifications.filter(({ cancellable }) => cancellable));
  const news = standing
    .map(({ id, state, confirmedBy, deniedBy }) => [id, state, confirmedBy, deniedBy].join(' '))
    .join();
  const [putAside, setPutAside] = useState('');
  const isShown = standing.length > 0 && news !== putAside;

  return (
    <>
      <View style={isShown ? styles.hidden : styles.fill}>{children}</View>
      {isShown && (
        <Screen narrow footer={<AliveButton />}>
          <Inline spread>
            <IconTile name="pulse-outline" tone="error" size={56} />
            <IconButton icon="close" label="Not now" colour="muted" onPress={() => setPutAside(news)} />
          </Inline>
          <Column gap="sm" role="alert">
            <Text level={1} variant="heading">
              Your death has been reported
            </Text>
            <Text colour="muted">
              If this is a mistake, cancel it now. That clears every answer and tells your verifiers. Opening
              the app does not cancel it.
            </Text>
          </Column>
          {standing.map((verification) => (
            <VerificationCard key={verification.id} verification={verification} place="notice" />
          ))}
        </Screen>
      )}
    </>
  );
}

// The screens stay mounted, so nothing that was being typed is lost.
const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
