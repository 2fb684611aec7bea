import type { Item } from '@sealpost/client';
import { newId } from '@sealpost/sealing';
import { router } from 'expo-router';
import { useState } from 'react';
import { goBack, Notice, Screen, Text, useBackTo } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useDecrypted } from '@/hooks/useDecrypted';
import { usePackagesByItem } from '@/hooks/useItems';
import { useVault } from '@/hooks/useVault';
import { asText } from '@/services/items/receivers';
import { uploads } from '@/store/items/uploads';
import { DecryptionStatus } from '../DecryptionStatus';
import { MissingItem } from '../MissingItem';
import { draftOf, isInPackage, type MessageDraft } from './drafts';
import { LetterEditor } from './LetterEditor';

const BLANK_PAGE = 'new';

/** A letter for the vault itself, or the draft that was left at `place`. */
export function NewMessage({ place = BLANK_PAGE }: { place?: string }) {
  const vault = useVault();
  const strayed = isInPackage(place);
  return (
    <LetterEditor
      heading="New message"
      subject={place}
      vacating={!strayed}
      store={(message) => uploads.addMessage(vault, message)}
      onSaved={(itemId) => (strayed ? router.replace(`/item/${itemId}`) : goBack())}
      onLeave={goBack}
    >
      {strayed && (
        <Notice kind="warning">
          You began this in a package. Saved here, it is in none until you choose Add to package.
        </Notice>
      )}
    </LetterEditor>
  );
}

function EditStored({ item }: { item: Item }) {
  const vault = useVault();
  const backToItem = useBackTo(`/item/${item.id}`);
  const decrypting = useDecrypted(item, asText, { atOnce: true });
  const packages = usePackagesByItem().get(item.id);
  const [found] = useState(() => draftOf(item.id));
  const { state } = decrypting;
  // A draft holds the whole text, so it opens with no connection too.
  if (state.status !== 'done' && !(found && state.status === 'failed')) {
    return (
      <Screen title="Edit message" back>
        <DecryptionStatus decrypting={decrypting} />
      </Screen>
    );
  }
  const saved = { title: item.title, text: state.status === 'done' ? state.value : '' };
  const outdated = found && found.base?.versionId !== item.versionId && found.text !== saved.text;

  // A draft whose base is unknown gets one that matches no version, so that it replaces nothing unasked.
  async function store({ base = { versionId: newId(), title: item.title }, ...message }: MessageDraft) {
    if (message.text !== saved.text) await uploads.editMessage(vault, item, message, base);
    else if (message.title !== base.title) await vault.items.rename(item, message.title);
  }

  return (
    <LetterEditor
      heading="Edit message"
      subject={item.id}
      saved={{ ...saved, base: { versionId: item.versionId, title: item.title } }}
      meanwhile={`Until you save, ${packages ? 'packages send' : 'your vault has'} the earlier text.`}
      store={store}
      onSaved={backToItem}
      onLeave={backToItem}
    >
      {outdated && (
        <Notice kind="warning" title="This is a draft that you began earlier">
          The message in your vault may be newer. After you save, you see both and choose.
        </Notice>
      )}
      {packages?.some(({ sentItemIds }) => sentItemIds.includes(item.id)) && (
        <Text variant="small" colour="muted">
          Links that were already sent keep the text as it was.
        </Text>
      )}
    </LetterEditor>
  );
}

function EditDeleted({ itemId }: { itemId: string }) {
  const vault = useVault();
  const [hasDraft] = useState(() => draftOf(itemId) !== undefined);
  const toVault = () => router.dismissTo('/vault');
  if (!hasDraft) return <MissingItem />;
  return (
    <LetterEditor
      heading="Edit message"
      subject={itemId}
      store={(message) => uploads.addMessage(vault, message)}
      onSaved={toVault}
      onLeave={toVault}
    >
      <Notice kind="warning" title="This message has been deleted">
        Your changes are still here. Saving keeps them as a new message, which is in no package yet.
      </Notice>
    </LetterEditor>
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
