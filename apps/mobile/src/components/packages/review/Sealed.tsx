import type { Package } from '@sealpost/client';
import { goesByItself } from '@sealpost/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Column, IconTile, Screen, space, Text } from '@/components/kit';
import { ExpectCards } from '../cards/ExpectCards';
import { KeyCards } from '../cards/KeyCards';
import { PackageCard } from '../PackageCard';

function wordsFor(packages: Package[]) {
  if (packages.every(({ state }) => state === 'delivered')) {
    return {
      title: 'On its way',
      message: 'Activity will show when the email has gone, and when it is opened.',
    };
  }
  const [subject, object] = packages.length > 1 ? ['They go', 'them'] : ['It goes', 'it'];
  if (!packages.some(goesByItself)) {
    return {
      title: 'Ready when you are',
      message: `Nothing goes until you tap Send now, and until then the server has no key to ${object}.`,
    };
  }
  return {
    title: 'Sealed',
    message: `${subject} when the time comes, even with the app closed. Until then you can change ${object} or pause ${object}.`,
  };
}

export function Sealed({ packages }: { packages: Package[] }) {
  const { title, message } = wordsFor(packages);
  const cardHolders = packages.filter(({ keyCards }) => keyCards).flatMap(({ recipientIds }) => recipientIds);
  const expecting = packages
    .filter(({ state }) => state !== 'delivered')
    .flatMap(({ recipientIds }) => recipientIds);
  return (
    <Screen footer={<Button label="Done" onPress={() => router.dismissTo('/packages')} />}>
      <View style={styles.seal}>
        <IconTile name="checkmark" tone="success" size={72} />
        <Text level={1} variant="display" centred>
          {title}
        </Text>
        <Text colour="muted" centred style={styles.message}>
          {message}
        </Text>
      </View>
      <Column gap="sm">
        {packages.map((planned) => (
          <PackageCard key={planned.id} planned={planned} />
        ))}
      </Column>
      <KeyCards recipientIds={[...new Set(cardHolders)]} />
      <ExpectCards recipientIds={[...new Set(expecting)]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  seal: { alignItems: 'center', gap: space.md, paddingTop: space.xxl, paddingBottom: space.sm },
  message: { maxWidth: 360 },
});
