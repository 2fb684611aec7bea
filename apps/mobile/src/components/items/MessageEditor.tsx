import type { Item } from '@sealpost/client';
import { goBack, Notice, Screen, useLeaveGuard } from '@/components/kit';
import { useDecrypted } from '@/hooks/useDecrypted';
import { usePackagesByItem } from '@/hooks/useItems';
import { useVault } from '@/hooks/useVault';
import { asText } from '@/services/items/receivers';
import { enqueueMessage } from '@/store/items/uploadQueue';
import { DecryptionStatus } from './DecryptionStatus';
import { useMessageForm, type Message } from './useMessageForm';

interface MessageScreenProps {
  title: string;
  draftKey: string;
  saved?: Message;
  notice?: string;
  store: (message: Message) => Promise<unknown>;
}

function MessageScreen({ title, notice, store, ...draft }: MessageScreenProps) {
  const form = useMessageForm(draft, store, leave);
  const allowLeaving = useLeaveGuard(form.unsaved, form.discard);
  function leave() {
    allowLeaving();
    goBack();
  }
  return (
    <Screen title={title} back footer={form.saveButton}>
      {notice ? <Notice>{notice}</Notice> : null}
      {form.fields}
    </Screen>
  );
}

export function NewMessage() {
  const vault = useVault();
  return (
    <MessageScreen
      title="New message"
      draftKey="message.new"
      store={(message) => enqueueMessage(vault, message)}
    />
  );
}

export function EditMessage({ item }: { item: Item }) {
  const vault = useVault();
  const decrypting = useDecrypted(item, asText, { atOnce: true });
  const wasSent = usePackagesByItem()
    .get(item.id)
    ?.some(({ sentItemIds }) => sentItemIds.includes(item.id));
  const { state } = decrypting;
  if (state.status !== 'done') {
    return (
      <Screen title="Edit message" back>
        <DecryptionStatus decrypting={decrypting} />
      </Screen>
    );
  }
  return (
    <MessageScreen
      title="Edit message"
      draftKey={`message.${item.id}`}
      saved={{ title: item.title, text: state.value }}
      notice={wasSent ? 'Links that were already sent keep the text as it was.' : undefined}
      store={async ({ title, text }) => {
        if (text !== state.value) await vault.items.saveMessage({ title, text, replacing: item });
        if (title !== item.title) await vault.items.rename(item, title);
      }}
    />
  );
}
