import { deletionOutlook, type Item, type OpenVault, type QueuedUpload } from '@sealpost/client';
import { formatDay } from '@sealpost/conditions';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  confirm,
  goBack,
  IconButton,
  Notice,
  Row,
  Screen,
  SectionHeading,
  Text,
  toast,
  useAction,
} from '@/components/kit';
import { AddToPackage } from '@/components/packages/AddToPackage';
import { useDecrypted } from '@/hooks/useDecrypted';
import { usePackagesByItem } from '@/hooks/useItems';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { HAND_OVER } from '@/services/items/plainCopies';
import { asSavedFile } from '@/services/items/receivers';
import { useDrafts } from '@/store/drafts';
import { DecryptionStatus } from './DecryptionStatus';
import { ItemContent } from './ItemContent';
import { describeItem, lookOf } from './itemLook';
import { draftKeyOf, useHasDraft } from './letters/drafts';
import { QueuedLetter } from './letters/QueuedLetter';
import { RenameSheet } from './RenameSheet';
import { UploadActions } from './UploadActions';
import { UploadProgress } from './UploadProgress';

async function askAndDelete(vault: OpenVault, item: Item) {
  // Another device may have put it in a package, or one may have been sent meanwhile.
  await vault.refresh();
  const { blockedBy, consequences } = deletionOutlook(item, vault.contents);
  if (blockedBy) {
    const wanted = await confirm({
      title: 'This can’t be deleted yet',
      message: `It is the only item in “${blockedBy.name}”, which is still to be sent. Add another item to that package, or delete the package first.`,
      confirmLabel: 'Open the package',
      cancelLabel: 'Not now',
    });
    if (wanted) router.push(`/package/${blockedBy.id}`);
    return;
  }
  if (
    !(await confirm({
      title: `Delete this ${item.type}?`,
      message: consequences.join(' '),
      confirmLabel: 'Delete',
      danger: true,
    }))
  )
    return;
  await vault.items.remove(item);
  useDrafts.setState({ [draftKeyOf(item.id)]: undefined });
  toast.success('Deleted');
  goBack();
}

function SaveButton({ item }: { item: Item }) {
  const saving = useDecrypted(item, asSavedFile);
  return (
    <>
      <DecryptionStatus decrypting={saving} cancellable />
      {saving.state.status !== 'working' && (
        <Button variant="secondary" {...HAND_OVER} onPress={saving.start} />
      )}
    </>
  );
}

/** `queued` is the item, or a change to it, that has not reached the server yet. */
export function ItemDetail({ item, queued }: { item: Item; queued?: QueuedUpload }) {
  const vault = useVault();
  const { timeZone } = useReader();
  const packages = usePackagesByItem().get(item.id);
  const [renaming, setRenaming] = useState(false);
  const deletion = useAction(() => askAndDelete(vault, item));
  const hasDraft = useHasDraft(item.id);
  const isLetter = item.type === 'message';
  const edit = queued?.upload.edit && queued;
  const settled = item.uploaded && !edit;
  const shown = edit ? vault.items.describe(edit.upload, item.createdAt) : item;
  const change = () => (isLetter && !item.damaged ? router.push(`/item/${item.id}/edit`) : setRenaming(true));

  return (
    <Screen
      back
      title={lookOf(item).label}
      actions={
        settled ? (
          <>
            <IconButton icon="create-outline" label="Edit" onPress={change} />
            <IconButton
              icon="trash-outline"
              label="Delete"
              colour="error"
              busy={deletion.busy}
              onPress={() => deletion.run()}
            />
          </>
        ) : (
          <UploadActions item={item} onCancelled={edit ? undefined : goBack} />
        )
      }
      footer={settled && !item.damaged && <SaveButton item={item} />}
    >
      {settled && hasDraft && !item.damaged && (
        <Notice
          kind="warning"
          title="Your changes are not saved yet"
          action={{ label: 'Carry on writing', onPress: change }}
        >
          {`They are a draft on this device. ${packages ? 'Packages send' : 'Your vault has'} the text below.`}
        </Notice>
      )}
      <Column gap="xs">
        <Text level={2} variant={isLetter ? 'letterTitle' : 'heading'}>
          {shown.title}
        </Text>
        <Text
          variant="small"
          colour="muted"
        >{`${isLetter ? 'Written' : `${describeItem(shown)} · Added`} ${formatDay(item.createdAt, timeZone)}`}</Text>
      </Column>
      {settled ? (
        <ItemContent key={item.versionId} item={item} />
      ) : (
        <Card>
          <UploadProgress itemId={item.id} />
          {edit && <Text variant="small">Until it is uploaded, packages send the earlier text.</Text>}
        </Card>
      )}
      {!settled && isLetter && queued && <QueuedLetter key={queued.id} queued={queued} />}
      {packages && (
        <>
          <SectionHeading small title="In packages" />
          <Card rows>
            {packages.map(({ id, name }) => (
              <Row key={id} icon="gift-outline" title={name} onPress={() => router.push(`/package/${id}`)} />
            ))}
          </Card>
        </>
      )}
      {!item.damaged && <AddToPackage item={item} />}
      {renaming && <RenameSheet item={item} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
