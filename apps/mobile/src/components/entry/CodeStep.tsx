import { requestSignInCode, signInWithCode } from '@sealpost/client';
import { CODE_MINUTES, codeSchema, isRefusal, routes } from '@sealpost/contract';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button, font, FormField, Notice, useAction } from '@/components/kit';
import { openMailboxAction } from '@/components/navigation/StatusStrip';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi } from '@/store/server';
import { startSession } from '@/store/session';
import { EntryStep } from './EntryStep';

export interface Claim {
  email: string;
  password?: string;
}

const schema = z.object({ code: codeSchema });

export function CodeStep({ claim, onBack }: { claim: Claim; onBack: () => void }) {
  const { control, submit, busy } = useSubmit(
    schema,
    { code: '' },
    async ({ code }) => startSession(await signInWithCode(publicApi(), { ...claim, code }), claim.password),
    (failure) => isRefusal(failure, 'wrong_code', 'code_locked') && 'code',
  );
  const resend = useAction(() => requestSignInCode(publicApi(), claim.email), {
    success: 'A new code is on its way.',
  });

  const [mailboxUrl, setMailboxUrl] = useState<string | null>(null);
  useEffect(() => {
    publicApi()
      .call(routes.getServerInfo, {})
      .then(
        (server) => setMailboxUrl(server.mailboxUrl),
        () => undefined,
      );
  }, []);

  return (
    <EntryStep
      icon="mail-unread-outline"
      title="Check your email"
      lead={`We sent a code to ${claim.email}. It works for ${CODE_MINUTES} minutes.`}
      onBack={onBack}
      footer={
        <>
          <Button label="Continue" busy={busy} onPress={submit} />
          <Button variant="text" label="Send a new code" busy={resend.busy} onPress={resend.run} />
        </>
      }
    >
      <FormField
        control={control}
        name="code"
        label="6-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        style={styles.code}
      />
      {mailboxUrl && (
        <Notice
          kind="warning"
          icon="mail-outline"
          title="This server sends no real email"
          action={openMailboxAction(mailboxUrl)}
        >
          {`Your code is in its local mailbox, at ${mailboxUrl} on the computer that runs it.`}
        </Notice>
      )}
    </EntryStep>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: font.semibold, fontSize: 22, letterSpacing: 6 } });
