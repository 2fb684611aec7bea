import type { QueuedUpload } from '@sealpost/client';
import { router } from 'expo-router';
import { Notice } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useQueuedUploads, useUploadStatus } from '@/hooks/useItems';
import { useVault } from '@/hooks/useVault';
import { isEdit, useDraftName, useDraftSubjects } from './letters/drafts';

function DeletedNotice({ title, onPress }: { title: string; onPress: () => void }) {
  return (
    <Notice kind="warning" title={`“${title}” was deleted`} action={{ label: 'See your changes', onPress }}>
      Your changes to it are still on this device.
    </Notice>
  );
}

function QueuedEditNotice({ edit }: { edit: QueuedUpload }) {
  const vault = useVault();
  const { id, title } = vault.items.describe(edit.upload, edit.queuedAt);
  const exists = useContents(({ itemsById }) => itemsById.has(id));
  const status = useUploadStatus(edit);
  const onPress = () => router.push(`/item/${id}`);
  if (!exists) return <DeletedNotice title={title} onPress={onPress} />;
  if (status !== 'conflict') return null;
  return (
    <Notice kind="warning" title={`“${title}” has two versions`} action={{ label: 'Compare them', onPress }}>
      Both are kept until you choose.
    </Notice>
  );
}

function DraftNotice({ itemId }: { itemId: string }) {
  const title = useDraftName(itemId);
  return <DeletedNotice title={title} onPress={() => router.push(`/item/${itemId}/edit`)} />;
}

/** Leads to the texts that cannot go on without the owner, since their message was changed or deleted elsewhere. */
export function UnsavedEdits() {
  const itemsById = useContents((contents) => contents.itemsById);
  const edits = useQueuedUploads().filter(({ upload }) => upload.edit);
  const orphanedIds = useDraftSubjects().filter((subject) => isEdit(subject) && !itemsById.has(subject));
  return (
    <>
      {edits.map((edit) => (
        <QueuedEditNotice key={edit.id} edit={edit} />
      ))}
      {orphanedIds.map((itemId) => (
        <DraftNotice key={itemId} itemId={itemId} />
      ))}
    </>
  );
}
