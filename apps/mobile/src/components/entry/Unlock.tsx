import { readableAddress } from '@sealpost/contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState, StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button, FormField, Inline, Notice, space, useAction } from '@/components/kit';
import { useKeyProgress } from '@/hooks/useKeyProgress';
import { useSubmit } from '@/hooks/useSubmit';
import { signOut, useSession } from '@/store/session';
import { checkSession, unlockWithBiometrics, unlockWithPassphrase } from '@/store/unlock';
import { EntryStep } from './EntryStep';
import { KeyProgress } from './KeyProgress';
import { SignInNotice } from './SignInNotice';

const schema = z.object({ passphrase: z.string().min(1, 'Enter your passphrase.') });

export function Unlock() {
  const account = useSession((session) => session.account);
  const { platform, progress } = useKeyProgress();
  const { control, submit, busy } = useSubmit(schema, { passphrase: '' }, async ({ passphrase }, refuse) => {
    const triesLeft = await unlockWithPassphrase(passphrase, platform);
    if (!triesLeft) return;
    refuse(
      'passphrase',
      `That isn’t your passphrase. ${triesLeft === 1 ? '1 try' : `${triesLeft} tries`} left before you are signed out.`,
    );
  });
  const byBiometrics = useAction(() => unlockWithBiometrics(platform));
  const biometricsOn = account?.biometrics === 'on';

  const offerBiometrics = useEffectEvent(() => biometricsOn && void byBiometrics.run());
  useEffect(() => {
    // With no connection the device's copy opens all the same.
    checkSession().catch(() => undefined);
    if (AppState.currentState === 'active') return void offerBiometrics();
    // Neither system shows a prompt for an app that is not yet in front.
    const arrival = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      arrival.remove();
      offerBiometrics();
    });
    return () => arrival.remove();
  }, []);

  return (
    <EntryStep
      icon="lock-closed-outline"
      title="Unlock your vault"
      lead={`Signed in as ${readableAddress(account?.user.email ?? '')}`}
      footer={
        <>
          <KeyProgress busy={busy} progress={progress} />
          <Button label="Unlock" busy={busy} onPress={submit} />
          {biometricsOn && (
            <Button
              variant="secondary"
              icon="finger-print"
              label="Use fingerprint or face"
              busy={byBiometrics.busy}
              onPress={byBiometrics.run}
            />
          )}
        </>
      }
    >
      <SignInNotice />
      {account?.biometrics === 'changed' && (
        <Notice>
          The fingerprints or faces on this device have changed, so your passphrase is needed this time.
        </Notice>
      )}
      <FormField
        control={control}
        name="passphrase"
        label="Passphrase"
        secret
        autoComplete="off"
        autoFocus={!biometricsOn}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Inline spread style={styles.links}>
        <Button
          variant="text"
          compact
          label="Forgot your passphrase?"
          onPress={() => router.push('/recover')}
        />
        <Button variant="text" compact label="Sign out" onPress={() => void signOut()} />
      </Inline>
    </EntryStep>
  );
}

const styles = StyleSheet.create({ links: { marginHorizontal: -space.sm } });
