import { signInWithPassword } from '@sealpost/client';
import { emailSchema, isRefusal } from '@sealpost/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button, FormField, goBack, Inline } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi } from '@/store/server';
import { startSession } from '@/store/session';
import { CodeSignIn, type CodePurpose } from './CodeSignIn';
import { EntryStep } from './EntryStep';
import { emailInput } from './fieldKinds';

const schema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') });

export function SignIn() {
  const [byCode, setByCode] = useState<CodePurpose>();
  const { form, control, submit, busy } = useSubmit(
    schema,
    { email: '', password: '' },
    async ({ email, password }) => startSession(await signInWithPassword(publicApi(), email, password)),
    (failure) => isRefusal(failure, 'wrong_credentials', 'rate_limited') && 'password',
  );
  if (byCode)
    return (
      <CodeSignIn purpose={byCode} email={form.getValues('email')} onBack={() => setByCode(undefined)} />
    );

  return (
    <EntryStep
      icon="person-outline"
      title="Welcome back"
      lead="Sign in to your account. Your passphrase comes next."
      onBack={goBack}
      footer={
        <>
          <Button label="Sign in" busy={busy} onPress={submit} />
          <Button variant="text" label="Email me a code instead" onPress={() => setByCode('sign-in')} />
        </>
      }
    >
      <FormField
        control={control}
        name="email"
        label="Email"
        {...emailInput}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        secret
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Inline>
        <Button
          variant="text"
          compact
          label="Forgot your password?"
          onPress={() => setByCode('new-password')}
          style={styles.link}
        />
      </Inline>
    </EntryStep>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 0 } });
