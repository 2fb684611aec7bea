import type { Delivery, OpenDelivery } from '@sealpost/client/recipient';
import { formatSize } from '@sealpost/contract/links';
import { IN_MEMORY_BYTES, startRelay } from '@sealpost/saving';
import { useEffect, useMemo, useState } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Screen } from '../parts/layout';
import { forgetEverything } from '../parts/use-remembered';
import { counted, dayAndTime } from '../parts/wording';
import { deliveryZip } from '../saving/zip';
import { FileCard } from './FileCard';
import { Letter, Paper } from './Letter';
import { SaveButton } from './SaveButton';

const ITEMS_A_FRAME = 6;

export function OpenedPackage({ delivery, note, items }: OpenDelivery & { delivery: Delivery }) {
  const { senderName, packageName } = delivery;
  const noteTitle = `A note from ${senderName}`;
  const everything = useMemo(
    () => deliveryZip(packageName, items, { title: noteTitle, text: note }),
    [items],
  );
  const cards = useMemo(
    () =>
      items.map((item) =>
        item.type === 'message' ? (
          <Letter key={item.id} item={item} />
        ) : (
          <FileCard key={item.id} item={item} />
        ),
      ),
    [items],
  );

  // Started ahead, so that Save and Play begin at once.
  useEffect(() => {
    if (everything.sizeBytes > IN_MEMORY_BYTES) void startRelay();
  }, [everything]);

  // A long package is drawn a little at a time, so that its top can be used at once.
  const [drawn, setDrawn] = useState(ITEMS_A_FRAME);
  useEffect(() => {
    if (drawn < items.length) setDrawn(drawn + ITEMS_A_FRAME);
  }, [drawn, items]);

  return (
    <Screen
      icon="letter"
      lead={
        <>
          From <bdi>{senderName}</bdi>
        </>
      }
      title={<bdi>{packageName}</bdi>}
    >
      {note && <Paper title={noteTitle} text={note} />}
      {items.length === 0 ? (
        <p>The sender has since removed what was in this package.</p>
      ) : (
        <section class="card stack keeping">
          <p>
            This link works until <strong>{dayAndTime(delivery.expiresAt)}</strong>. Save what you want to
            keep.
          </p>
          <SaveButton file={everything} />
          <p class="muted">
            {counted(items.length, 'item')} in one ZIP file, {formatSize(everything.sizeBytes)}
          </p>
        </section>
      )}
      {cards.slice(0, drawn)}
      <Button look="quiet" onPress={forgetEverything}>
        Lock this page again
      </Button>
    </Screen>
  );
}
