import { NewPassphraseFields, newPassphraseSchema } from '@/components/entry/NewPassphraseFields';
import { Button, FormField, Sheet, Text, toast } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import { blameCurrentPassphrase, currentPassphraseSchema } from './currentPassphrase';

const schema = newPassphraseSchema.safeExtend(currentPassphraseSchema.shape);

export function PassphraseSheet({ onClose }: { onClose: () => void }) {
  const { account } = useVault();
  const { form, control, submit, busy } = useSubmit(
    schema,
    { current: '', passphrase: '', again: '' },
    async ({ current, passphrase }) => {
      await account.checkPassphrase(current);
      await account.setPassphrase(passphrase);
      toast.success('Your passphrase is changed.');
      onClose();
    },
    blameCurrentPassphrase,
  );
  return (
    <Sheet
      title="Change passphrase"
      onClose={onClose}
      footer={<Button label="Save new passphrase" busy={busy} onPress={submit} />}
    >
      <Text colour="muted">Your other devices will be signed out. Your recovery words stay the same.</Text>
      <FormField
        control={control}
        name="current"
        label="Current passphrase"
        secret
        autoComplete="off"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('passphrase')}
      />
      <NewPassphraseFields form={form} label="New passphrase" onSubmit={submit} />
    </Sheet>
  );
}
