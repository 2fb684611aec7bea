import type { Item, QueuedUpload } from '@sealpost/client';
import {
  Button,
  confirm,
  goBack,
  Notice,
  Screen,
  SectionHeading,
  Text,
  toast,
  useAction,
} from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { uploads } from '@/store/items/uploads';
import { replaceDetail } from '@/store/panes';
import { ItemContent } from './ItemContent';
import { QueuedLetter } from './letters/QueuedLetter';

const agreesToLose = (title: string, message: string, confirmLabel: string) =>
  confirm({ title, message: `${message} This can’t be undone.`, confirmLabel, danger: true });

/** An edit beside the text that it would have replaced, or alone if the message is gone. The owner chooses. */
export function EditConflict({ edit, other }: { edit: QueuedUpload; other?: Item }) {
  const vault = useVault();
  const { title } = vault.items.describe(edit.upload, edit.queuedAt);

  const keepAsNew = useAction(async () => {
    const itemId = await uploads.keepAsNew(vault, edit.id);
    if (!itemId) return;
    toast.success('Kept as a new message. It is in no package yet.');
    replaceDetail('item', itemId);
  });
  const replace = useAction(async (shown: Item) => {
    const message = 'The text in your vault is deleted, and packages send this device’s text instead.';
    if (await agreesToLose('Replace the other text?', message, 'Replace'))
      await uploads.replaceOther(vault, edit.id, shown);
  });
  const discard = useAction(async () => {
    if (!(await agreesToLose('Discard this device’s text?', 'It is kept nowhere else.', 'Discard'))) return;
    await uploads.cancel(vault, edit.id);
    if (!other) goBack();
  });

  return (
    <Screen
      back
      title="Message"
      footer={
        <Button
          label={other ? 'Keep both' : 'Keep as a new message'}
          busy={keepAsNew.busy}
          onPress={() => void keepAsNew.run()}
        />
      }
    >
      {other ? (
        <Notice kind="warning" title="This message has two versions">
          Nothing is replaced until you choose. Packages send the one in your vault.
        </Notice>
      ) : (
        <Notice kind="warning" title="This message was deleted on another device">
          Your changes to it are still on this device.
        </Notice>
      )}
      <SectionHeading small title="On this device" />
      <Text variant="label">{title}</Text>
      <QueuedLetter queued={edit} />
      {other ? (
        <>
          <Button
            variant="secondary"
            label="Keep only this device’s text"
            busy={replace.busy}
            onPress={() => void replace.run(other)}
          />
          <SectionHeading small title="In your vault" />
          <Text variant="label">{other.title}</Text>
          <ItemContent key={other.versionId} item={other} />
        </>
      ) : null}
      <Button
        variant="secondary"
        label={other ? 'Keep only the vault’s text' : 'Discard it'}
        busy={discard.busy}
        onPress={() => void discard.run()}
      />
    </Screen>
  );
}
