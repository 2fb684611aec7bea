import { routes } from '@sealpost/contract';
import * as z from 'zod';
import { Button, FormField, Sheet } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';
import { noAnswerFrom, serverAddressSchema } from '@/services/serverAddress';
import { publicApi, serverAddress, useChosenServer } from '@/store/server';

const schema = z.object({ address: serverAddressSchema });

export function ServerSheet({ onClose, onChosen }: { onClose: () => void; onChosen: () => void }) {
  const { control, submit, busy } = useSubmit(
    schema,
    { address: serverAddress() },
    async ({ address }, refuse) => {
      try {
        await publicApi(address).call(routes.getServerInfo, {});
      } catch {
        return refuse('address', noAnswerFrom(address));
      }
      useChosenServer.setState({ address });
      onChosen();
    },
  );
  return (
    <Sheet
      title="Your server"
      onClose={onClose}
      footer={<Button label="Use this server" busy={busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="address"
        label="Server address"
        hint="The address of the Sealpost server that keeps your vault. Whoever runs it can tell you."
        placeholder="vault.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
