import { router } from 'expo-router';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Button, Card, Column, Notice, Row, Screen, space, Text } from '@/components/kit';
import { Brand } from '@/components/navigation/Brand';
import { serverChoice } from '@/constants/server';
import { serverAddress, useChosenServer } from '@/store/server';
import { useSession, type SignOutReason } from '@/store/session';
import { UNLOCK_TRIES } from '@/store/unlock';
import { ServerSheet } from './ServerSheet';

const explanations: Record<SignOutReason, string> = {
  ended:
    'Your session has ended. That can happen after 90 days away, or when your password, passphrase, recovery words or address are changed on another device. Sign in again.',
  'failed-unlocks': `You were signed out after ${UNLOCK_TRIES} wrong passphrases. Sign in to try again, or to use your recovery words.`,
  deleted: 'Your account and everything in it have been deleted.',
  'deleted-elsewhere':
    'Your account has been deleted, with everything in it. Its drafts and waiting uploads have been removed from this device.',
};

export function Welcome() {
  const reason = useSession((session) => session.signedOutBecause);
  const server = useChosenServer(serverAddress);
  const [choosing, setChoosing] = useState<{ next?: string }>();
  const go = (next: string) => (serverChoice.open && !server ? setChoosing({ next }) : router.push(next));

  return (
    <Screen
      narrow
      footer={
        <>
          <Button label="Create account" onPress={() => go('/sign-up')} />
          <Button variant="secondary" label="Sign in" onPress={() => go('/sign-in')} />
          {/* A verifier who has lost their email arrives here, at the server's own address. */}
          {!serverChoice.open && (
            <Button
              variant="text"
              compact
              label="Report a death"
              onPress={() => Linking.openURL('/report')}
            />
          )}
        </>
      }
    >
      <Brand />
      {reason && <Notice kind={reason === 'deleted' ? 'success' : 'warning'}>{explanations[reason]}</Notice>}
      <Column gap="xl" style={styles.pitch}>
        <Column>
          <Text level={1} variant="display">
            {'Say it now.\nSend it when it matters.'}
          </Text>
          <Text colour="muted">
            Keep letters, photos and papers in a private vault, and choose the moment they reach the people
            you love.
          </Text>
        </Column>
        <Card rows>
          <Row
            icon="lock-closed-outline"
            title="Locked on your device"
            subtitle="Encrypted before it is uploaded."
          />
          <Row
            icon="calendar-outline"
            tone="accent"
            title="Sent on your terms"
            subtitle="By date, by age, or after death."
          />
          <Row
            icon="mail-open-outline"
            tone="success"
            title="Easy to open"
            subtitle="They need no app and no account."
          />
        </Card>
        <Text variant="small" colour="muted" centred>
          10 GB free. No card, no ads, no tracking.
        </Text>
      </Column>
      {serverChoice.open && (
        <Button
          variant="text"
          compact
          icon="server-outline"
          label={server ? `Server: ${server.replace('https://', '')}` : 'Choose your server'}
          onPress={() => setChoosing({})}
        />
      )}
      {choosing && (
        <ServerSheet
          onClose={() => setChoosing(undefined)}
          onChosen={() => {
            setChoosing(undefined);
            if (choosing.next) router.push(choosing.next);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1, justifyContent: 'center', paddingTop: space.sm } });
