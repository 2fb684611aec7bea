import {
  blameNewPassphrase,
  NewPassphraseFields,
  newPassphraseSchema,
} from '@/components/entry/NewPassphraseFields';
import { Button, Sheet, Text, toast } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import {
  blameCurrentPassphrase,
  CurrentPassphraseField,
  currentPassphraseSchema,
} from './CurrentPassphraseField';
import { OfflineDeviceNotice } from './OfflineDeviceNotice';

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
    (failure) => blameNewPassphrase(failure) || blameCurrentPassphrase(failure),
  );
  return (
    <Sheet
      title="Change passphrase"
      onClose={onClose}
      footer={<Button label="Save new passphrase" busy={busy} onPress={submit} />}
    >
      <Text colour="muted">
        Your other devices will be signed out. Your recovery words stay the same, and whoever knew this
        passphrase could have read them: if it has leaked, get new words next.
      </Text>
      <CurrentPassphraseField
        control={control}
        label="Current passphrase"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('passphrase')}
      />
      <NewPassphraseFields form={form} label="New passphrase" onSubmit={submit} />
      <OfflineDeviceNotice />
    </Sheet>
  );
}
