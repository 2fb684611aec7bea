import type { DeliveredItem, Delivery, OpenDelivery } from '@sealpost/client/recipient';
import { save, streamingAddress, toBlob } from '@sealpost/saving';
import { heicAsJpeg } from '@sealpost/viewing/heic';
import { isHeic } from '@sealpost/viewing/heic-decoding';
import { useMemo } from 'preact/hooks';
import { Button } from '../parts/controls';
import { forgetEverything } from '../parts/use-remembered';
import { Reading } from '../reading/Reading';
import type { ShownItem } from '../reading/shown-item';
import { Keeping } from './Keeping';
import { originOf } from './origin';

const fromServer = ({ thumbnail, ...item }: DeliveredItem): ShownItem => ({
  ...item,
  blob: (type, transfer) => toBlob(item, type, transfer),
  stream: (type, playing) => streamingAddress(item.content, type, playing),
  thumbnail: thumbnail && (async (signal) => new Blob([await thumbnail(signal)], { type: 'image/jpeg' })),
  convert: async (photo) =>
    (await isHeic(photo)) ? heicAsJpeg(photo) : Promise.reject(new Error('Not HEIC.')),
  save: (transfer) => save(item, transfer),
});

export function OpenedPackage({ delivery, note, items }: OpenDelivery & { delivery: Delivery }) {
  const cover = { title: delivery.packageName, from: delivery.from, note };
  const shown = useMemo(() => items.map(fromServer), [items]);
  return (
    <Reading {...cover} items={shown}>
      {items.length === 0 ? (
        <p>The sender has since removed what was in this package.</p>
      ) : (
        <Keeping
          cover={{ ...cover, origin: originOf(delivery) }}
          items={items}
          expiresAt={delivery.expiresAt}
        />
      )}
      <footer class="colophon muted">
        <p>{originOf(delivery)}</p>
        <Button look="quiet" onPress={forgetEverything}>
          Lock this page again
        </Button>
      </footer>
    </Reading>
  );
}
