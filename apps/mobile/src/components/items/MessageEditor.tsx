import type { Item, Message } from '@sealpost/client';
import { newId } from '@sealpost/sealing';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { goBack, Notice, Screen, useLeaveGuard, useBackTo } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useDecrypted } from '@/hooks/useDecrypted';
import { usePackagesByItem } from '@/hooks/useItems';
import { useVault } from '@/hooks/useVault';
import { asText } from '@/services/items/receivers';
import { useDrafts } from '@/store/drafts';
import { uploads } from '@/store/items/uploads';
import { DecryptionStatus } from './DecryptionStatus';
import { draftKeyOf, type MessageDraft } from './messageDrafts';
import { MissingItem } from './MissingItem';
import { useMessageForm } from './useMessageForm';

interface MessageScreenProps {
  title: string;
  draftKey: string;
  saved?: MessageDraft;
  children?: ReactNode;
  store: (draft: MessageDraft) => Promise<unknown>;
  /** Where Back and Save lead. */
  onLeave?: () => void;
}

function MessageScreen({ title, children, store, onLeave = goBack, ...draft }: MessageScreenProps) {
  const form = useMessageForm(draft, store, leave);
  const allowLeaving = useLeaveGuard(form.unsaved, form.discard);
  function leave() {
    allowLeaving();
    onLeave();
  }
  return (
    <Screen title={title} back={onLeave} footer={form.saveButton}>
      {form.outdated && (
        <Notice kind="warning" title="This is a draft that you began earlier">
          The message in your vault may be newer. After you save, you see both and choose.
        </Notice>
      )}
      {children}
      {form.fields}
    </Screen>
  );
}

export function NewMessage() {
  const vault = useVault();
  return (
    <MessageScreen
      title="New message"
      draftKey={draftKeyOf('new')}
      store={(message) => uploads.addMessage(vault, message)}
    />
  );
}

function EditStored({ item }: { item: Item }) {
  const vault = useVault();
  const backToItem = useBackTo(`/item/${item.id}`);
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
  const saved = { title: item.title, text: state.value };

  // A draft whose base is unknown gets one that matches no version, so that it replaces nothing unasked.
  async function store({ base = { versionId: newId(), title: item.title }, ...message }: MessageDraft) {
    if (message.text !== saved.text) await uploads.editMessage(vault, item, message, base);
    else if (message.title !== base.title) await vault.items.rename(item, message.title);
  }

  return (
    <MessageScreen
      title="Edit message"
      draftKey={draftKeyOf(item.id)}
      saved={{ ...saved, base: { versionId: item.versionId, title: item.title } }}
      store={store}
      onLeave={backToItem}
    >
      {wasSent && <Notice>Links that were already sent keep the text as it was.</Notice>}
    </MessageScreen>
  );
}

function EditDeleted({ itemId }: { itemId: string }) {
  const vault = useVault();
  const [hasDraft] = useState(() => useDrafts.getState()[draftKeyOf(itemId)] !== undefined);
  if (!hasDraft) return <MissingItem />;
  return (
    <MessageScreen
      title="Edit message"
      draftKey={draftKeyOf(itemId)}
      store={(message: Message) => uploads.addMessage(vault, message)}
      onLeave={() => router.dismissTo('/vault')}
    >
      <Notice kind="warning" title="This message has been deleted">
        Your changes are still here. Saving keeps them as a new message, which is in no package yet.
      </Notice>
    </MessageScreen>
  );
}

/** What has been typed is a draft, so it outlasts a change or a deletion that arrives from another device. */
export function EditMessage({ itemId }: { itemId: string }) {
  const item = useContents(({ itemsById }) => itemsById.get(itemId));
  return item?.type === 'message' ? (
    <EditStored key={item.versionId} item={item} />
  ) : (
    <EditDeleted itemId={itemId} />
  );
}
