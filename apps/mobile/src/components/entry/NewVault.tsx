import { createVault, type UnstoredVault } from '@sealpost/client';
import { nameSchema } from '@sealpost/contract';
import type { Platform } from '@sealpost/sealing';
import { useEffect, useState } from 'react';
import { Button, FormField, Notice, Text } from '@/components/kit';
import { useKeyProgress } from '@/hooks/useKeyProgress';
import { useSubmit } from '@/hooks/useSubmit';
import { interruptedSetUp } from '@/services/interruptedSetUp';
import { currentAccount, signOut } from '@/store/session';
import { checkSession, connectionOf, enterVault } from '@/store/unlock';
import { EntryStep } from './EntryStep';
import { KeyProgress } from './KeyProgress';
import { blameNewPassphrase, NewPassphraseFields, newPassphraseSchema } from './NewPassphraseFields';
import { RecoveryWords } from './RecoveryWords';
import { SignInNotice } from './SignInNotice';
import { WordsCheck } from './WordsCheck';

const schema = newPassphraseSchema.safeExtend({ name: nameSchema });

interface Made {
  vault: UnstoredVault;
  passphrase: string;
  /** Other words were shown before an interruption, under a passphrase that was not typed again. */
  replacesWords: boolean;
}

/** Keeps the recovery words that were shown before wherever it can, since they may be written down already. */
async function makeKeys(passphrase: string, platform: Platform, made?: Made): Promise<Made> {
  if (made?.passphrase === passphrase) return made;
  const account = currentAccount();
  const kept = interruptedSetUp(account.user.id);
  const earlier = await kept.load();
  const vault = await (made?.vault.withPassphrase(passphrase) ??
    createVault(connectionOf(account, platform), account.user, passphrase, earlier));
  await kept.save(vault.stored);
  const differs = earlier !== undefined && earlier.wrappedRecoveryKey !== vault.stored.wrappedRecoveryKey;
  return { vault, passphrase, replacesWords: made?.replacesWords ?? differs };
}

/** Passphrase, recovery words, three of them back. The server stores nothing until the last step is passed. */
export function NewVault() {
  const [step, setStep] = useState<'passphrase' | 'words' | 'check'>('passphrase');
  const [made, setMade] = useState<Made>();
  const { platform, progress } = useKeyProgress();
  const { form, control, submit, busy } = useSubmit(
    schema,
    { name: '', passphrase: '', again: '' },
    async ({ passphrase }) => {
      setMade(await makeKeys(passphrase, platform, made));
      setStep('words');
    },
    blameNewPassphrase,
  );
  useEffect(() => void checkSession().catch(() => undefined), []);

  if (made && step === 'check') {
    const finish = async () => enterVault(await made.vault.finish(form.getValues('name')), currentAccount());
    return <WordsCheck words={made.vault.recoveryWords} onBack={() => setStep('words')} onPassed={finish} />;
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
        {made.replacesWords && (
          <Notice kind="warning" title="These are new words">
            You chose another passphrase than last time, so throw away any words that you wrote down then.
          </Notice>
        )}
        <RecoveryWords words={made.vault.recoveryWords} />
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
      <SignInNotice />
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
      <Text variant="small" colour="muted">
        Moving from another server? Set this up first, then choose “Bring a vault in” under Settings.
      </Text>
      <Button variant="text" compact label="Sign out" onPress={() => void signOut()} />
    </EntryStep>
  );
}
