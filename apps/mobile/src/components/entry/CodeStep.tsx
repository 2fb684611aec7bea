import { requestSignInCode, resetPassword, SameSecret, signInWithCode } from '@sealpost/client';
import { CODE_MINUTES, isRefusal, routes, readableAddress, type Mailbox } from '@sealpost/contract';
import { useState } from 'react';
import { Button, Notice, useAction } from '@/components/kit';
import { useKeyProgress } from '@/hooks/useKeyProgress';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi, serverAddress } from '@/store/server';
import { apiOf, startSession, type SignInNews } from '@/store/session';
import { blameCode, CodeField, codeFormSchema } from './CodeField';
import { EntryStep } from './EntryStep';
import { KeyProgress } from './KeyProgress';
import { usePublicAnswer } from './usePublicAnswer';

export interface Claim {
  email: string;
  password?: string;
  signingUp: boolean;
  /** Whether the server mails a code to any address. If not, it won't say whether it mailed this one. */
  openToAll: boolean;
}

function whereSent(claim: Claim, mailbox: Mailbox) {
  const email = readableAddress(claim.email);
  if (mailbox === 'second') return `If ${email} has an account with a second address, we sent a code there.`;
  return claim.openToAll
    ? `We sent a code to ${email}.`
    : `If ${email} has an account or an invitation, we sent it a code.`;
}

export function CodeStep({ claim, onBack }: { claim: Claim; onBack: () => void }) {
  const { email, password, signingUp } = claim;
  const [mailbox, setMailbox] = useState<Mailbox>('main');
  const [noAccount, setNoAccount] = useState(false);
  // A code works once, so a retry after the password failed to save goes on from here.
  const [admitted, setAdmitted] = useState<Awaited<ReturnType<typeof signInWithCode>>>();
  const { platform, progress } = useKeyProgress();
  const server = usePublicAnswer(routes.getServerInfo);

  async function enter(code: string) {
    const session =
      admitted ?? (await signInWithCode(publicApi(), { email, code, create: signingUp || noAccount }));
    setAdmitted(session);
    if (password === undefined) return startSession(session);

    const news: SignInNews = { meantToSignUp: signingUp, password: 'replaced' };
    try {
      const api = apiOf({ server: serverAddress(), token: session.token });
      await resetPassword({ api, platform }, session.user, password);
    } catch (failure) {
      if (!(failure instanceof SameSecret)) throw failure;
      news.password = 'was-passphrase';
    }
    await startSession(session, session.isNew ? undefined : news);
  }

  const { form, control, submit, busy } = useSubmit(
    codeFormSchema,
    { code: '' },
    ({ code }) =>
      enter(code).catch((failure) => {
        if (isRefusal(failure, 'no_account')) return setNoAccount(true);
        // Back to the field, where the reason is shown and a new code can be asked for.
        if (blameCode(failure)) setNoAccount(false);
        throw failure;
      }),
    blameCode,
  );
  const resend = useAction(
    async (to: Mailbox) => {
      await requestSignInCode(publicApi(), email, to);
      setMailbox(to);
      setAdmitted(undefined);
      form.reset();
    },
    { success: 'A new code has been asked for. Earlier ones no longer work.' },
  );

  if (noAccount) {
    return (
      <EntryStep
        icon="help-circle-outline"
        title="No account has that address"
        lead={`The code was right, but this server has no account for ${readableAddress(email)}.`}
        onBack={onBack}
        footer={
          <>
            <Button label="Try another address" onPress={onBack} />
            <Button variant="secondary" label="Create a new account" busy={busy} onPress={submit} />
          </>
        }
      >
        <Notice>
          If you have a vault already, it is under another address or on another server. A new account starts
          with an empty one.
        </Notice>
      </EntryStep>
    );
  }

  return (
    <EntryStep
      icon="mail-unread-outline"
      title="Check your email"
      lead={`${whereSent(claim, mailbox)} It works for ${CODE_MINUTES} minutes.`}
      onBack={onBack}
      footer={
        <>
          <KeyProgress busy={busy} progress={progress} />
          <Button label="Continue" busy={busy} onPress={submit} />
          <Button
            variant="text"
            label="Send a new code"
            busy={resend.busy}
            onPress={() => resend.run(mailbox)}
          />
        </>
      }
    >
      <CodeField control={control} mailboxUrl={server?.mailboxUrl} onSubmit={submit} />
      {!claim.openToAll && mailbox === 'main' && (
        <Notice title="No code?">
          This server takes new accounts by invitation, and mails nobody else. Ask{' '}
          {server?.operator ? `${server.operator.name} (${server.operator.email})` : 'the person who runs it'}{' '}
          to invite you.
        </Notice>
      )}
      {!signingUp && mailbox === 'main' && (
        <Button
          variant="text"
          compact
          label="Lost this mailbox? Use your second address"
          disabled={resend.busy}
          onPress={() => resend.run('second')}
        />
      )}
    </EntryStep>
  );
}
