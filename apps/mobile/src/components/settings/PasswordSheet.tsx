import { SameSecret } from '@sealpost/client';
import { MIN_PASSWORD_LENGTH, passwordSchema } from '@sealpost/contract';
import { Button, FormField, Sheet, Text, toast } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import {
  blameCurrentPassphrase,
  CurrentPassphraseField,
  currentPassphraseSchema,
} from './CurrentPassphraseField';

const schema = currentPassphraseSchema.extend({ password: passwordSchema });

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { account } = useVault();
  const { form, control, submit, busy } = useSubmit(
    schema,
    { password: '', current: '' },
    async ({ password, current }) => {
      await account.checkPassphrase(current);
      await account.setPassword(password);
      toast.success('Your password is changed, and your other devices are signed out.');
      onClose();
    },
    (failure) => (failure instanceof SameSecret ? 'password' : blameCurrentPassphrase(failure)),
  );
  return (
    <Sheet
      title="Change password"
      onClose={onClose}
      footer={<Button label="Save new password" busy={busy} onPress={submit} />}
    >
      <Text colour="muted">
        Your password signs you in. Your other devices will be signed out, and your vault’s passphrase stays
        the same.
      </Text>
      <FormField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        secret
        autoComplete="new-password"
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('current')}
      />
      <CurrentPassphraseField
        control={control}
        hint="The one that unlocks your vault, to confirm."
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
