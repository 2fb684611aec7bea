import type { OpenedItem } from '@sealpost/client/copies';
import type { Outgoing } from '@sealpost/saving';
import { decodeHeic, isHeic, type Libheif } from '@sealpost/viewing/heic-decoding';
import type { ShownItem } from '../reading/shown-item';
import { blobToShow, saveOne } from './to-disk';

/** From the script that comes before this one in Open.html. */
declare function libheif(): Libheif;

let decoder: Libheif | undefined;

async function convert(photo: Blob): Promise<Blob> {
  if (!(await isHeic(photo))) throw new Error('This kind of photo cannot be shown.');
  return decodeHeic((decoder ??= libheif()), photo);
}

export const outgoingOf = ({ fileName, sizeBytes, read }: OpenedItem): Outgoing => ({
  fileName,
  sizeBytes,
  content: read,
});

export const shownOf = (item: OpenedItem): ShownItem => ({
  ...item,
  blob: (type, transfer) => blobToShow(outgoingOf(item), type, transfer),
  save: (transfer) => saveOne(outgoingOf(item), transfer),
  async thumbnail() {
    const jpeg = await item.thumbnail();
    return jpeg && new Blob([jpeg], { type: 'image/jpeg' });
  },
  convert,
});
