import { CODE_MINUTES, emailSchema, isRefusal, readableAddress, type Mailbox } from '@sealpost/contract';
import { useState } from 'react';
import { blameCode, CodeField, codeFormSchema } from '@/components/entry/CodeField';
import { emailInput } from '@/components/entry/fieldKinds';
import { Button, FormField, Sheet, Text, toast, useAction } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import {
  blameCurrentPassphrase,
  CurrentPassphraseField,
  currentPassphraseSchema,
} from './CurrentPassphraseField';

const schema = currentPassphraseSchema.extend({ email: emailSchema });

const wording = {
  main: {
    title: 'Change email address',
    lead: 'You’ll sign in with the new address, and warnings will go there. You don’t need the old mailbox for this.',
    done: (email: string) => `You now sign in as ${readableAddress(email)}.`,
  },
  second: {
    title: 'Second address',
    lead: 'It gets every warning, including a report of your death, and can cancel one. It can also get a code to sign in, so choose a mailbox that only you read.',
    done: (email: string) => `Warnings now go to ${readableAddress(email)} too.`,
  },
};

export function AddressSheet({ mailbox, onClose }: { mailbox: Mailbox; onClose: () => void }) {
  const { account, contents } = useVault();
  const { title, lead, done } = wording[mailbox];
  const replaced = mailbox === 'main' ? contents.account.email : contents.account.secondEmail;
  const [sentTo, setSentTo] = useState<string>();

  const asking = useSubmit(
    schema,
    { email: '', current: '' },
    async ({ email, current }) => {
      await account.checkPassphrase(current);
      await account.requestAddressCode(mailbox, email);
      setSentTo(email);
    },
    (failure) =>
      isRefusal(failure, 'already_exists', 'rate_limited') ? 'email' : blameCurrentPassphrase(failure),
  );
  const proving = useSubmit(
    codeFormSchema,
    { code: '' },
    async ({ code }) => {
      if (!sentTo) return;
      try {
        await account.setAddress(mailbox, sentTo, code);
      } catch (failure) {
        if (!isRefusal(failure, 'already_exists')) throw failure;
        chooseAgain();
        return asking.form.setError('email', { message: failure.message });
      }
      toast.success(done(sentTo));
      onClose();
    },
    blameCode,
  );
  const resend = useAction((email: string) => account.requestAddressCode(mailbox, email), {
    success: 'A new code is on its way.',
  });
  function chooseAgain() {
    setSentTo(undefined);
    proving.form.reset();
  }

  if (sentTo) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <>
            <Button label="Use this address" busy={proving.busy} onPress={proving.submit} />
            <Button
              variant="text"
              label="Send a new code"
              busy={resend.busy}
              onPress={() => resend.run(sentTo)}
            />
          </>
        }
      >
        <Text colour="muted">{`We sent a code to ${sentTo}. It works for ${CODE_MINUTES} minutes.`}</Text>
        <CodeField
          control={proving.control}
          mailboxUrl={contents.server.mailboxUrl}
          onSubmit={proving.submit}
        />
        <Button variant="text" compact label="Use another address" onPress={chooseAgain} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Email me a code" busy={asking.busy} onPress={asking.submit} />}
    >
      <Text colour="muted">{lead}</Text>
      <FormField
        control={asking.control}
        name="email"
        label="New address"
        {...emailInput}
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={() => asking.form.setFocus('current')}
      />
      <CurrentPassphraseField
        control={asking.control}
        hint="Enter it to confirm."
        onSubmitEditing={asking.submit}
      />
      {replaced && (
        <Text variant="small" colour="muted">
          {`We’ll tell ${replaced} of the change, and sign your other devices out.`}
        </Text>
      )}
    </Sheet>
  );
}
