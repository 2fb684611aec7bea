import { nameSchema } from '@sealpost/contract';
import * as z from 'zod';
import { Button, confirmDiscard, FormField, Sheet } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';

const schema = z.object({ displayName: nameSchema });

export function NameSheet({ onClose }: { onClose: () => void }) {
  const vault = useVault();
  const { displayName } = vault.contents.account;
  const { form, control, submit, busy } = useSubmit(schema, { displayName }, async (change) => {
    await vault.account.update(change);
    onClose();
  });
  async function close() {
    if (form.getValues('displayName') === displayName || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet title="Your name" onClose={close} footer={<Button label="Save" busy={busy} onPress={submit} />}>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        hint="Recipients see this as the sender, so it is not encrypted."
        autoComplete="name"
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
