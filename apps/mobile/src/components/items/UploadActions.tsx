import type { Item } from '@sealpost/client';
import { confirm, IconButton, Inline, useAction } from '@/components/kit';
import { useUploadOf, useUploadStatus } from '@/hooks/useItems';
import { useVault } from '@/hooks/useVault';
import { uploads } from '@/store/items/uploads';

function lossOf({ type, title, uploaded }: Item) {
  if (uploaded) return `Your changes to “${title}” will be lost.`;
  return type === 'message'
    ? `The message “${title}” will be lost.`
    : `“${title}” won’t be in your vault. A file that you picked stays where it is, but one that you recorded in Sealpost is lost.`;
}

/** Retry and cancel, for an item or an edit that is not uploaded yet. */
export function UploadActions({ item, onCancelled }: { item: Item; onCancelled?: () => void }) {
  const vault = useVault();
  const queued = useUploadOf(item.id);
  const status = useUploadStatus(queued);
  const uploadId = queued?.id ?? item.id;
  const cancel = useAction(async () => {
    const agreed =
      status === 'lost' ||
      (await confirm({
        title: 'Cancel this upload?',
        message: lossOf(item),
        confirmLabel: 'Cancel upload',
        cancelLabel: 'Keep it',
        danger: true,
      }));
    if (!agreed) return;
    await uploads.cancel(vault, uploadId);
    onCancelled?.();
  });
  return (
    <Inline gap="xs">
      {(status === 'offline' || status === 'busy' || status === 'refused') && (
        <IconButton
          icon="refresh"
          colour="primary"
          label={`Retry ${item.title}`}
          onPress={() => uploads.retry(uploadId)}
        />
      )}
      <IconButton
        icon="close"
        colour="muted"
        label={`${status === 'lost' ? 'Remove' : 'Cancel uploading'} ${item.title}`}
        busy={cancel.busy}
        onPress={() => cancel.run()}
      />
    </Inline>
  );
}
