import { Button, Sheet, Text, toast } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import {
  blameCurrentPassphrase,
  CurrentPassphraseField,
  currentPassphraseSchema,
} from './CurrentPassphraseField';

export function RemoveAddressSheet({ onClose }: { onClose: () => void }) {
  const { account, contents } = useVault();
  const { control, submit, busy } = useSubmit(
    currentPassphraseSchema,
    { current: '' },
    async ({ current }) => {
      await account.checkPassphrase(current);
      await account.removeSecondAddress();
      toast.success('Your second address is removed.');
      onClose();
    },
    blameCurrentPassphrase,
  );
  return (
    <Sheet
      title="Remove your second address?"
      onClose={onClose}
      footer={<Button variant="danger" label="Remove it" busy={busy} onPress={submit} />}
    >
      <Text colour="muted">
        {`Warnings will go only to ${contents.account.email}. We’ll tell both addresses, and sign your other devices out.`}
      </Text>
      <CurrentPassphraseField
        control={control}
        hint="Enter it to confirm."
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
