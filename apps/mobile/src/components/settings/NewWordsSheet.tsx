import { useState } from 'react';
import { RecoveryWords } from '@/components/entry/RecoveryWords';
import { useWordsCheck, WORDS_CHECK_LEAD } from '@/components/entry/useWordsCheck';
import { Button, confirm, Sheet, Text, toast } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import {
  blameCurrentPassphrase,
  CurrentPassphraseField,
  currentPassphraseSchema,
} from './CurrentPassphraseField';
import { OfflineDeviceNotice } from './OfflineDeviceNotice';

const TITLE = 'New recovery words';

const askToLeave = (mayBeSaved: boolean) =>
  confirm({
    title: mayBeSaved ? 'Leave without knowing?' : 'Keep your old words?',
    message: mayBeSaved
      ? 'The server didn’t confirm the new words, but it may have saved them. Keep both sets until you are online: Show recovery words then gives the ones that work.'
      : 'The new words won’t work, so throw away any that you wrote down.',
    confirmLabel: mayBeSaved ? 'Leave' : 'Keep the old words',
    cancelLabel: 'Go back',
  });

export function NewWordsSheet({ onClose }: { onClose: () => void }) {
  const { account } = useVault();
  const [fresh] = useState(account.newRecoveryWords);
  const [step, setStep] = useState<'passphrase' | 'words' | 'check'>('passphrase');
  const [sent, setSent] = useState(false);

  const asking = useSubmit(
    currentPassphraseSchema,
    { current: '' },
    async ({ current }) => {
      await account.checkPassphrase(current);
      setStep('words');
    },
    blameCurrentPassphrase,
  );
  const check = useWordsCheck(fresh.words, async () => {
    setSent(true);
    await fresh.confirm();
    toast.success('Your new recovery words are in use.');
    onClose();
  });
  async function close() {
    if (await askToLeave(sent)) onClose();
  }

  if (step === 'passphrase') {
    return (
      <Sheet
        title={TITLE}
        onClose={onClose}
        footer={<Button label="Show new words" busy={asking.busy} onPress={asking.submit} />}
      >
        <Text colour="muted">
          Your old words work until you have confirmed the new ones. Your other devices will then be signed
          out. If someone knows your passphrase, change that first.
        </Text>
        <CurrentPassphraseField control={asking.control} onSubmitEditing={asking.submit} />
        <OfflineDeviceNotice />
      </Sheet>
    );
  }
  if (step === 'words') {
    return (
      <Sheet
        title={TITLE}
        onClose={close}
        footer={<Button label="I’ve written them down" onPress={() => setStep('check')} />}
      >
        <Text colour="muted">Write these down in order and keep them somewhere safe.</Text>
        <RecoveryWords words={fresh.words} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={TITLE}
      onClose={close}
      footer={
        <>
          <Button label="Use the new words" busy={check.busy} onPress={check.submit} />
          <Button variant="text" label="See the words again" onPress={() => setStep('words')} />
        </>
      }
    >
      <Text colour="muted">{WORDS_CHECK_LEAD}</Text>
      {check.fields}
    </Sheet>
  );
}
