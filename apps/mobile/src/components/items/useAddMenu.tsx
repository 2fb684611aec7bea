import { useState } from 'react';
import { Linking } from 'react-native';
import { confirm, Loading, MenuSheet, reportFailure, toast } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { pickDocuments, pickMedia } from '@/services/items/picker';
import { holdPicked } from '@/store/items/pickedFiles';
import { uploadsOf } from '@/store/items/uploads';

async function explainDenial() {
  const wanted = await confirm({
    title: 'Sealpost can’t see your photos',
    message: 'Allow access to photos in Settings. Sealpost reads only the ones that you choose.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (wanted) await Linking.openSettings();
}

// The screen may be gone when the picker returns, so its files go to a store.
const choose = (pick: typeof pickMedia, accountId: string) =>
  pick()
    .then((files) => (files === 'denied' ? explainDenial() : holdPicked(files, accountId)))
    .catch(() => toast.error('That could not be read. If it is stored in the cloud, download it first.'));

/** The ways to add an item. `open` shows the upgrade prompt instead when the plan has no room for one. */
export function useAddMenu(onWrite: () => void) {
  const vault = useVault();
  const [visible, setVisible] = useState(false);

  // A phone's picker closes first, and then takes its time over a large file or one in the cloud.
  const [fetching, setFetching] = useState(false);

  async function chooseWith(pick: typeof pickMedia) {
    setFetching(true);
    await choose(pick, vault.contents.account.id);
    setFetching(false);
  }

  function open() {
    try {
      vault.items.requireRoom([0], uploadsOf(vault));
      setVisible(true);
    } catch (failure) {
      reportFailure(failure);
    }
  }

  const menu = (
    <MenuSheet
      title="Add to your vault"
      visible={visible}
      onClose={() => setVisible(false)}
      items={[
        {
          label: 'Write a message',
          hint: 'A letter, a wish, instructions',
          icon: 'create-outline',
          onPress: onWrite,
        },
        {
          label: 'Photos or videos',
          hint: 'Kept in their original quality',
          icon: 'images-outline',
          onPress: () => chooseWith(pickMedia),
        },
        {
          label: 'Documents or other files',
          hint: 'Up to 2 GB each',
          icon: 'document-text-outline',
          onPress: () => chooseWith(pickDocuments),
        },
      ]}
    />
  );
  return { open, menu, progress: fetching && <Loading label="Waiting for your files" /> };
}
