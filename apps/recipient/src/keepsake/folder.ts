import { savedNameOf, type DeliveredItem } from '@sealpost/client/recipient';
import { toBlob, zipOf, type Outgoing } from '@sealpost/saving';
import pLimit from 'p-limit';
import { arrange } from '../reading/Arrangement';
import { quietly } from '../reading/viewing';
import { jpegCopyOf } from './jpeg-copy';
import { keepsakePage, ORIGINALS, type KeepsakeCover, type KeptItem } from './page';

export const PAGE_NAME = 'Open me.html';
const COPIES = 'Pictures for the page';
/** Windows unpacks into a folder of the ZIP's name, so this is twice in a path that may have 260 characters. */
const FOLDER_NAME_LENGTH = 50;

export function folderNameOf({ title }: Pick<KeepsakeCover, 'title'>): string {
  // A name that starts with a dot would hide the folder.
  const short = Array.from(title.replace(/^[\s.]+/, ''))
    .slice(0, FOLDER_NAME_LENGTH)
    .join('');
  return savedNameOf({ type: 'file', title: short || 'Keepsake', fileName: '' });
}

/** As a blob, which a browser can keep out of memory until the ZIP comes to it. */
const held = (fileName: string, content: Blob): Outgoing => ({ fileName, sizeBytes: content.size, content });

interface Preparing {
  signal: AbortSignal;
  /** Hears what share of the items has been looked at, from 0 to 1. */
  onProgress(share: number): void;
}

/** A ZIP of one folder: a page laid out like the delivery's, and every file as it was sent. */
export async function keepsakeOf(
  cover: KeepsakeCover,
  items: DeliveredItem[],
  { signal, onProgress }: Preparing,
): Promise<Outgoing> {
  const photos = new Set(arrange(items).photos);
  const copies: Outgoing[] = [];
  let done = 0;

  async function keep(item: DeliveredItem): Promise<KeptItem> {
    signal.throwIfAborted();
    if (item.type === 'message')
      return { ...item, writing: await (await toBlob(item, '', quietly(signal))).text() };
    const copy = photos.has(item) && (await jpegCopyOf(item, signal));
    if (!copy) return item;
    const shownAs = `${COPIES}/${item.fileName}.jpg`;
    copies.push(held(shownAs, copy));
    return { ...item, shownAs };
  }

  const limit = pLimit(3);
  const kept = await Promise.all(
    items.map((item) => limit(keep, item).finally(() => onProgress(++done / items.length))),
  );
  const files = [
    held(PAGE_NAME, new Blob([keepsakePage(cover, kept)])),
    ...items.map((item) => ({ ...item, fileName: `${ORIGINALS}/${item.fileName}` })),
    ...copies,
  ];
  const folder = folderNameOf(cover);
  return zipOf(
    `${folder}.zip`,
    files.map((file) => ({ ...file, fileName: `${folder}/${file.fileName}` })),
  );
}
