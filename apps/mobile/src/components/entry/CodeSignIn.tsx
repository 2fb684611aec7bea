import { requestSignInCode } from '@sealpost/client';
import { emailSchema, isRefusal, MIN_PASSWORD_LENGTH, passwordSchema, routes } from '@sealpost/contract';
import { useState } from 'react';
import * as z from 'zod';
import { Button, FormField, Notice } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi } from '@/store/server';
import { CodeStep, type Claim } from './CodeStep';
import { EntryStep } from './EntryStep';
import { emailInput } from './fieldKinds';
import { usePublicAnswer } from './usePublicAnswer';

const purposes = {
  'sign-up': {
    icon: 'person-add-outline',
    title: 'Create your account',
    lead: 'We’ll email you a code to check that the address is yours.',
    password: 'Password',
  },
  'sign-in': {
    icon: 'mail-outline',
    title: 'Sign in with a code',
    lead: 'We’ll email you six digits. No password needed.',
    password: null,
  },
  'new-password': {
    icon: 'refresh-outline',
    title: 'Choose a new password',
    lead: 'It takes effect once you enter the code that we email you. Your vault’s passphrase stays as it is.',
    password: 'New password',
  },
} as const;

export type CodePurpose = keyof typeof purposes;

/** Signing up, signing in by code and replacing a password are one exchange: an address, then the code sent to it. */
export function CodeSignIn({
  purpose,
  email = '',
  onBack,
}: {
  purpose: CodePurpose;
  email?: string;
  onBack: () => void;
}) {
  const { password: passwordLabel, ...heading } = purposes[purpose];
  const signingUp = purpose === 'sign-up';
  const signUp = usePublicAnswer(routes.getSignUp);
  const [claim, setClaim] = useState<Claim>();
  const { form, control, submit, busy } = useSubmit(
    z.object({ email: emailSchema, password: passwordSchema.optional() }),
    { email, password: passwordLabel ? '' : undefined },
    async (typed) => {
      // Asked afresh, because an open server closes for the day once it has mailed too many codes.
      const { open } = await publicApi().call(routes.getSignUp, {});
      await requestSignInCode(publicApi(), typed.email);
      setClaim({ ...typed, signingUp, openToAll: open });
    },
    (failure) => isRefusal(failure, 'rate_limited') && 'email',
  );
  if (claim) return <CodeStep claim={claim} onBack={() => setClaim(undefined)} />;

  return (
    <EntryStep
      {...heading}
      onBack={onBack}
      footer={<Button label="Email me a code" busy={busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="email"
        label="Email"
        {...emailInput}
        submitBehavior="submit"
        onSubmitEditing={passwordLabel ? () => form.setFocus('password') : submit}
      />
      {passwordLabel && (
        <FormField
          control={control}
          name="password"
          label={passwordLabel}
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          secret
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      )}
      {signingUp && signUp?.open === false && (
        <Notice title="New accounts are by invitation">
          Use the address that your invitation went to. If you have none, ask the person who runs this server.
        </Notice>
      )}
    </EntryStep>
  );
}
