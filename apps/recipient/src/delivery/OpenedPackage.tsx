import type { DeliveredItem, Delivery, OpenDelivery } from '@sealpost/client/recipient';
import { formatSize } from '@sealpost/contract/links';
import { IN_MEMORY_BYTES, save, startRelay, streamingAddress, toBlob } from '@sealpost/saving';
import { useEffect, useMemo } from 'preact/hooks';
import { Button } from '../parts/controls';
import { forgetEverything } from '../parts/use-remembered';
import { counted, dayAndTime } from '../parts/wording';
import { Reading } from '../reading/Reading';
import { SaveButton } from '../reading/SaveButton';
import type { ShownItem } from '../reading/shown-item';
import { deliveryZip } from '../saving/zip';

const fromServer = (item: DeliveredItem): ShownItem => ({
  ...item,
  blob: (type, transfer) => toBlob(item, type, transfer),
  stream: (type, playing) => streamingAddress(item.content, type, playing),
  save: (transfer) => save(item, transfer),
});

export function OpenedPackage({ delivery, note, items }: OpenDelivery & { delivery: Delivery }) {
  const { senderName, packageName } = delivery;
  const shown = useMemo(() => items.map(fromServer), [items]);
  const zip = useMemo(
    () => deliveryZip(packageName, items, { title: `A note from ${senderName}`, text: note }),
    [items],
  );

  // Started ahead, so that Save and Play begin at once.
  useEffect(() => {
    if (zip.sizeBytes > IN_MEMORY_BYTES) void startRelay();
  }, [zip]);

  return (
    <Reading title={packageName} from={senderName} note={note} items={shown}>
      {items.length === 0 ? (
        <p>The sender has since removed what was in this package.</p>
      ) : (
        <section class="card stack keeping">
          <p>
            This link works until <strong>{dayAndTime(delivery.expiresAt)}</strong>. Save what you want to
            keep.
          </p>
          <SaveButton item={{ ...zip, title: 'everything', save: (transfer) => save(zip, transfer) }} />
          <p class="muted">
            {counted(items.length, 'item')} in one ZIP file, {formatSize(zip.sizeBytes)}
          </p>
        </section>
      )}
      <Button look="quiet" onPress={forgetEverything}>
        Lock this page again
      </Button>
    </Reading>
  );
}
