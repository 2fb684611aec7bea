import type { Item } from '@sealpost/client';
import { titleSchema } from '@sealpost/contract';
import * as z from 'zod';
import { Button, confirmDiscard, FormField, Sheet } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';

const formSchema = z.object({ title: titleSchema });

export function RenameSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const vault = useVault();
  const { form, control, submit, busy } = useSubmit(formSchema, { title: item.title }, async ({ title }) => {
    await vault.items.rename(item, title);
    onClose();
  });
  const { isDirty } = form.formState;
  return (
    <Sheet
      title="Change the title"
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={<Button label="Save" busy={busy} onPress={submit} />}
    >
      <FormField control={control} name="title" label="Title" autoFocus onSubmitEditing={submit} />
    </Sheet>
  );
}
