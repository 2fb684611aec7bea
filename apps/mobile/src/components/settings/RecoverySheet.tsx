import { useState } from 'react';
import { RecoveryWords } from '@/components/entry/RecoveryWords';
import { Button, Sheet, Text } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import {
  blameCurrentPassphrase,
  CurrentPassphraseField,
  currentPassphraseSchema,
} from './CurrentPassphraseField';

export function RecoverySheet({ onClose }: { onClose: () => void }) {
  const { account } = useVault();
  const [words, setWords] = useState<string[]>();
  const { control, submit, busy } = useSubmit(
    currentPassphraseSchema,
    { current: '' },
    async ({ current }) => setWords(await account.recoveryWords(current)),
    blameCurrentPassphrase,
  );
  return (
    <Sheet
      title="Recovery words"
      onClose={onClose}
      footer={
        words ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <Button label="Show the words" busy={busy} onPress={submit} />
        )
      }
    >
      <Text colour="muted">
        These words open your vault without its passphrase. Make sure that nobody else can see your screen.
      </Text>
      {words ? (
        <RecoveryWords words={words} />
      ) : (
        <CurrentPassphraseField control={control} autoFocus onSubmitEditing={submit} />
      )}
    </Sheet>
  );
}
