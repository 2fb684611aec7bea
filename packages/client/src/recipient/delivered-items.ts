import { linkRoutes, type ItemType, type LinkContents } from '@sealpost/contract/links';
import {
  joinPieces,
  nobleAes,
  openFile,
  openFileRange,
  plainSize,
  unwrapKey,
  webCryptoAes,
  type Bytes,
  type Key,
} from '@sealpost/sealing';
import { releasedOnceRead } from '@sealpost/sealing/release';
import type { Api } from '../api';
import { distinctNames, savedNameOf } from '../file-names';
import { openItemMeta, openItemTitle } from '../item-records';
import { resumingDownload } from './resuming-download';

export interface ReadOptions {
  signal?: AbortSignal;
  /** Of the decrypted file: from `start` up to, but not including, `end`. */
  range?: { start: number; end: number };
}

export interface DeliveredItem {
  id: string;
  type: ItemType;
  title: string;
  /** Safe to save under, and distinct within the delivery. */
  fileName: string;
  mimeType: string;
  /** Once decrypted. */
  sizeBytes: number;
  /** Downloads and decrypts with flat memory. The file is whole only if this ends without throwing. */
  read(options?: ReadOptions): AsyncGenerator<Bytes>;
  bytes(): Promise<Bytes>;
  text(): Promise<string>;
  /** Call this once the recipient has all of it for good: a file on their disk, or a letter before their eyes. */
  confirmReceipt(): Promise<void>;
}

/** Never fails, because all that a lost receipt does is leave the link renewable. */
export const confirmReceiptOf = (api: Api, token: string, items: { id: string }[]) =>
  api
    .call(linkRoutes.confirmReceipt, { params: { token }, body: { itemIds: items.map(({ id }) => id) } })
    .catch(() => undefined);

export function openItems(
  api: Api,
  token: string,
  packageKey: Key,
  rows: LinkContents['items'],
): DeliveredItem[] {
  const aes = 'subtle' in globalThis.crypto ? webCryptoAes : nobleAes;
  const distinct = distinctNames();

  return rows.map((row) => {
    const { id, type, versionId, sizeBytes: sealedBytes } = row;
    const itemKey = unwrapKey(packageKey, 'packaged-item-key', id, row.wrappedItemKey);
    const binding = { itemKey, itemId: id, versionId };
    const title = openItemTitle(itemKey, row);
    const meta = openItemMeta(itemKey, row);

    function read({ signal, range }: ReadOptions = {}) {
      const url = api.urlOf(linkRoutes.getLinkBlob, { params: { token, itemId: id } });
      const download = (start: number, end: number) =>
        releasedOnceRead(resumingDownload({ url, headers: api.headers, signal }, start, end));
      return range
        ? openFileRange(aes, binding, { sealedBytes, read: download }, range.start, range.end)
        : openFile(aes, binding, download(0, sealedBytes));
    }

    const bytes = () => joinPieces(read());
    return {
      id,
      type,
      title,
      fileName: distinct(savedNameOf({ type, title, fileName: meta.fileName })),
      mimeType: meta.mimeType,
      sizeBytes: plainSize(sealedBytes),
      read,
      bytes,
      text: async () => new TextDecoder().decode(await bytes()),
      confirmReceipt: () => confirmReceiptOf(api, token, [row]),
    };
  });
}
