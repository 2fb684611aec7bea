import type { Item } from '@sealpost/client';
import { confirm, IconButton, Inline, useAction } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { cancelUpload, retryUpload } from '@/store/items/uploadQueue';
import { useUploads } from '@/store/items/uploads';

/** Retry and cancel, for an item that is not uploaded yet. */
export function UploadActions({ item, onCancelled }: { item: Item; onCancelled?: () => void }) {
  const vault = useVault();
  const status = useUploads(({ progress }) => progress[item.id]?.status);
  const cancel = useAction(async () => {
    const agreed =
      status === 'lost' ||
      (await confirm({
        title: 'Cancel this upload?',
        message:
          item.type === 'message'
            ? `The message “${item.title}” will be lost.`
            : `“${item.title}” won’t be in your vault. Your original stays where it is.`,
        confirmLabel: 'Cancel upload',
        cancelLabel: 'Keep it',
        danger: true,
      }));
    if (!agreed) return;
    await cancelUpload(vault, item.id);
    onCancelled?.();
  });
  return (
    <Inline gap="xs">
      {(status === 'waiting' || status === 'refused') && (
        <IconButton
          icon="refresh"
          colour="primary"
          label={`Retry ${item.title}`}
          onPress={() => retryUpload(item.id)}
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
