import type { UploadProgress as Progress } from '@sealpost/client';
import { Column, ProgressBar, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useUploadOf } from '@/hooks/useItems';
import { useUploads } from '@/store/items/uploads';

function problemOf({ status, failure }: Progress) {
  if (status === 'conflict') return 'It has two versions. Open it in your vault to choose.';
  if (status === 'no-room') return 'Your plan has no room for this. It uploads by itself once there is.';
  return status === 'refused' || status === 'lost' ? failure?.message : undefined;
}

function waitOf({ status }: Progress) {
  if (status === 'offline') return ': uploads when you’re back online';
  return status === 'busy' ? ': uploads as soon as the server can take it' : '';
}

function StoredState({ itemId }: { itemId: string }) {
  const item = useContents(({ itemsById }) => itemsById.get(itemId));
  const resumed = useUploads((uploads) => uploads.resumed);
  if (item?.damaged)
    return <Note colour="error">The server’s copy is damaged, so it can’t be opened or sent.</Note>;
  if (item?.uploaded !== false || !resumed) return null;
  return <Note>Not uploaded yet. It was started in another tab or on another device.</Note>;
}

/** Where an item's upload stands. Nothing, once the server has all of it and it is intact. */
export function UploadProgress({ itemId }: { itemId: string }) {
  const queued = useUploadOf(itemId);
  const progress = useUploads((uploads) => queued && uploads.progress[queued.id]);
  if (!queued || !progress) return <StoredState itemId={itemId} />;

  const problem = problemOf(progress);
  if (problem) return <Note colour="error">{problem}</Note>;

  const { status, stagedBytes, sealedBytes = stagedBytes, sentBytes } = progress;
  const { item, edit } = queued.upload;
  const sealing = stagedBytes < item.sizeBytes && status !== 'sending';
  if (!sealing && status !== 'sending')
    return <Note>{(edit ? 'Your edit is queued' : 'Queued') + waitOf(progress)}</Note>;
  const label = sealing ? 'Encrypting' : 'Uploading';
  const fraction = (sealing ? sealedBytes : sentBytes) / item.sizeBytes;
  return (
    <Column gap="xs">
      <Note>{`${label} ${Math.floor(fraction * 100)}%`}</Note>
      <ProgressBar label={label} value={fraction} />
    </Column>
  );
}

const Note = ({ colour = 'muted', children }: { colour?: 'muted' | 'error'; children: string }) => (
  <Text variant="small" colour={colour}>
    {children}
  </Text>
);
