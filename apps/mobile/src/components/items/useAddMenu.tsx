import { useState } from 'react';
import { Loading, MenuSheet, toast } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { pickDocuments, pickMedia } from '@/services/items/picker';
import { uploads } from '@/store/items/uploads';
import { useCanAdd } from './useCanAdd';

// The screen may be gone when the picker returns, so its files go to a store.
const choose = (pick: typeof pickMedia, accountId: string) =>
  pick()
    .then((files) => uploads.holdPicked(files, accountId))
    .catch(() => toast.error('That could not be read. If it is stored in the cloud, download it first.'));

/** The ways to add an item. `open` shows the upgrade prompt instead when the plan has no room for one. */
export function useAddMenu(onWrite: () => void) {
  const vault = useVault();
  const canAdd = useCanAdd();
  const [visible, setVisible] = useState(false);

  // A phone's picker closes first, and then takes its time over a large file or one in the cloud.
  const [fetching, setFetching] = useState(false);

  async function chooseWith(pick: typeof pickMedia) {
    setFetching(true);
    await choose(pick, vault.contents.account.id);
    setFetching(false);
  }

  const open = () => setVisible(canAdd());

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
