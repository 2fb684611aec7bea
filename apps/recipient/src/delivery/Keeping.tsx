import type { DeliveredItem } from '@sealpost/client/recipient';
import { formatSize } from '@sealpost/contract/links';
import { IN_MEMORY_BYTES, save, startRelay, type Transfer } from '@sealpost/saving';
import { useEffect, useState } from 'preact/hooks';
import { folderNameOf, keepsakeOf, PAGE_NAME } from '../keepsake/folder';
import type { KeepsakeCover } from '../keepsake/page';
import { Button } from '../parts/controls';
import { Notice } from '../parts/layout';
import { dayAndTime } from '../parts/wording';
import { useTransfer } from '../reading/use-transfer';

interface KeepingProps {
  cover: KeepsakeCover;
  items: DeliveredItem[];
  expiresAt: string;
}

/** The way to save a delivery for good. */
export function Keeping({ cover, items, expiresAt }: KeepingProps) {
  const sizeBytes = items.reduce((sum, item) => sum + item.sizeBytes, 0);
  const fileName = `${folderNameOf(cover)}.zip`;
  const saving = useTransfer<boolean>({ fileName, sizeBytes }, 'This was not saved.');
  const [prepared, setPrepared] = useState(0);

  // Started ahead, so that Save and Play begin at once.
  useEffect(() => {
    if (sizeBytes > IN_MEMORY_BYTES) void startRelay();
  }, [sizeBytes]);

  async function keep({ signal, onProgress }: Transfer) {
    setPrepared(0);
    const zip = await keepsakeOf(cover, items, {
      signal,
      onProgress: (share) => signal.aborted || setPrepared(share),
    });
    await save(zip, { signal, onProgress: (bytes) => onProgress((bytes * sizeBytes) / zip.sizeBytes) });
    return true;
  }

  return (
    <section class="card stack keeping">
      <h2>Yours to keep</h2>
      <p>
        Save it all as one folder, with a page like this one and every original file. It needs no internet,
        and never runs out.
      </p>
      <Button icon="save" busy={saving.busy} onPress={() => saving.run(keep)}>
        Save everything
      </Button>
      {saving.busy && prepared < 1 && (
        <p class="muted">
          Getting it ready: {Math.floor(100 * prepared)}%. Photos from an iPhone take a while.
        </p>
      )}
      {saving.status}
      {saving.result && (
        <Notice tone="success">
          Look for “<bdi>{fileName}</bdi>” in your downloads. Unpack it, then open “{PAGE_NAME}”.
        </Notice>
      )}
      <p class="muted">
        <span class="unbroken">{formatSize(sizeBytes)}</span>, as a ZIP file. This link works until{' '}
        {dayAndTime(expiresAt)}.
      </p>
    </section>
  );
}
