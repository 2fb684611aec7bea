import { createVault } from '@sealpost/client';
import { nameSchema } from '@sealpost/contract';
import { useEffect, useState } from 'react';
import { Button, FormField, Notice } from '@/components/kit';
import { useKeyProgress } from '@/hooks/useKeyProgress';
import { useSubmit } from '@/hooks/useSubmit';
import { apiOf, currentAccount, signOut } from '@/store/session';
import { checkSession, enterVault } from '@/store/unlock';
import { EntryStep } from './EntryStep';
import { KeyProgress } from './KeyProgress';
import { NewPassphraseFields, newPassphraseSchema } from './NewPassphraseFields';
import { RecoveryWords } from './RecoveryWords';
import { WordsCheck } from './WordsCheck';

const schema = newPassphraseSchema.safeExtend({ name: nameSchema });

type Made = Awaited<ReturnType<typeof createVault>> & { passphrase: string };

/** Passphrase, recovery words, three of them back. Nothing is stored until the last step is passed. */
export function NewVault() {
  const [step, setStep] = useState<'passphrase' | 'words' | 'check'>('passphrase');
  const [made, setMade] = useState<Made>();
  const { platform, progress } = useKeyProgress();
  const { form, control, submit, busy } = useSubmit(
    schema,
    { name: '', passphrase: '', again: '' },
    async ({ passphrase }) => {
      const account = currentAccount();
      // Going back to correct only the name must not change words that are already written down.
      if (made?.passphrase !== passphrase) {
        setMade({
          ...(await createVault({ api: apiOf(account), platform }, account.user, passphrase)),
          passphrase,
        });
      }
      setStep('words');
    },
  );
  useEffect(() => void checkSession().catch(() => undefined), []);

  if (made && step === 'check') {
    const finish = async () => enterVault(await made.finish(form.getValues('name')), currentAccount());
    return <WordsCheck words={made.recoveryWords} onBack={() => setStep('words')} onPassed={finish} />;
  }
  if (made && step === 'words') {
    return (
      <EntryStep
        icon="document-text-outline"
        title="Your recovery words"
        lead="Write these down in order and keep them somewhere safe. They are the only way in if you forget your passphrase."
        onBack={() => setStep('passphrase')}
        footer={<Button label="I’ve written them down" onPress={() => setStep('check')} />}
      >
        <RecoveryWords words={made.recoveryWords} />
      </EntryStep>
    );
  }
  return (
    <EntryStep
      icon="key-outline"
      title="Set up your vault"
      lead="Your passphrase locks everything in it, and never leaves this device."
      footer={
        <>
          <KeyProgress busy={busy} progress={progress} />
          <Button label="Continue" busy={busy} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label="Your name"
        hint="Recipients see this as the sender."
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('passphrase')}
      />
      <NewPassphraseFields form={form} label="Passphrase" onSubmit={submit} />
      <Notice kind="warning" title="Nobody can reset it for you">
        Lose it and your recovery words, and your vault can never be opened.
      </Notice>
      <Button variant="text" compact label="Sign out" onPress={() => void signOut()} />
    </EntryStep>
  );
}
