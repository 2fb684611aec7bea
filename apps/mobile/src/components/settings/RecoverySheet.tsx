import { useState } from 'react';
import { RecoveryWords } from '@/components/entry/RecoveryWords';
import { Button, FormField, Sheet, Text } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import { blameCurrentPassphrase, currentPassphraseSchema } from './currentPassphrase';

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
        <FormField
          control={control}
          name="current"
          label="Passphrase"
          secret
          autoComplete="off"
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </Sheet>
  );
}
