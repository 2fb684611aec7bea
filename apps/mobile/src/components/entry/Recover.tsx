import { RECOVERY_WORD_COUNT, SealingError } from '@sealpost/sealing';
import * as z from 'zod';
import { Button, FormField, goBack, Text, toast } from '@/components/kit';
import { useKeyProgress } from '@/hooks/useKeyProgress';
import { useSubmit } from '@/hooks/useSubmit';
import { resetPassphrase } from '@/store/unlock';
import { EntryStep } from './EntryStep';
import { KeyProgress } from './KeyProgress';
import { blameNewPassphrase, NewPassphraseFields, newPassphraseSchema } from './NewPassphraseFields';

const schema = newPassphraseSchema.safeExtend({
  words: z.string().regex(/\S/, 'Enter your recovery words.'),
});

export function Recover() {
  const { platform, progress } = useKeyProgress();
  const { form, control, submit, busy } = useSubmit(
    schema,
    { words: '', passphrase: '', again: '' },
    async ({ words, passphrase }) => {
      await resetPassphrase(words, passphrase, platform);
      toast.success('Your new passphrase is set.');
    },
    (failure) => (failure instanceof SealingError ? 'words' : blameNewPassphrase(failure)),
  );
  return (
    <EntryStep
      icon="medkit-outline"
      title="Use your recovery words"
      lead={`The ${RECOVERY_WORD_COUNT} words that you wrote down let you choose a new passphrase.`}
      onBack={goBack}
      footer={
        <>
          <KeyProgress busy={busy} progress={progress} />
          <Button label="Set passphrase and unlock" busy={busy} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="words"
        label="Recovery words"
        hint="Type or paste them in order. Numbers and commas don’t matter."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
      />
      <NewPassphraseFields form={form} label="New passphrase" onSubmit={submit} />
      <Text variant="small" colour="muted">
        Without the words or the passphrase, nobody can open this vault. Packages that are already active will
        still be sent.
      </Text>
    </EntryStep>
  );
}
