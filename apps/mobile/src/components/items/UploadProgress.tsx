import { Column, ProgressBar, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { queuedWithId, useUploads } from '@/store/items/uploads';

/** Where an item's upload stands. Nothing, once the server has it all. */
export function UploadProgress({ itemId }: { itemId: string }) {
  const progress = useUploads((uploads) => uploads.progress[itemId]);
  const uploaded = useContents(({ itemsById }) => itemsById.get(itemId)?.uploaded);
  const queued = queuedWithId(itemId);
  if (uploaded !== false && !queued) return null;
  if (!progress || !queued)
    return <Note>Not uploaded yet. It was started in another tab or on another device.</Note>;

  const { status, problem, stagedBytes, sealedBytes = stagedBytes, sentBytes } = progress;
  const { sizeBytes } = queued.upload.item;
  if (problem) return <Note colour="error">{problem}</Note>;

  const sealing = stagedBytes < sizeBytes && (status !== 'sending' || stagedBytes === 0);
  if (!sealing && status !== 'sending') {
    return <Note>{status === 'waiting' ? 'Queued: uploads when you’re back online' : 'Queued'}</Note>;
  }
  const label = sealing ? 'Encrypting' : 'Uploading';
  const fraction = (sealing ? sealedBytes : sentBytes) / sizeBytes;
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
