import { ITEM_TYPES, type ItemType } from '@sealpost/contract';
import {
  openFile,
  openThumbnail,
  plainSize,
  SealingError,
  type Aes,
  type Bytes,
  type Key,
} from '@sealpost/sealing';
import { freeBehind } from '@sealpost/sealing/buffers';
import { distinctNames, savedNameOf } from '../../items/file-names';
import { openItemMeta, openItemTitle, type ItemMeta } from '../../items/records';
import { CopyError, type CopyFault } from '../errors';
import type { CopiedItem } from '../format';
import type { Copy } from './copy';

export interface OpenedItem {
  id: string;
  type: ItemType;
  title: string;
  /** Safe to save under, and distinct among the items of one opener. */
  fileName: string;
  mimeType: string;
  /** Of a letter: a date by its writer's calendar or, for an older one, the instant at which it was begun. */
  writtenAt?: string;
  /** Once decrypted. */
  sizeBytes: number;
  /** Set if it is already plain that the copy cannot give this item. */
  fault?: CopyFault;
  /** The bytes are whole only if this ends without throwing. */
  read(): AsyncGenerator<Bytes>;
  /** A JPEG. */
  thumbnail(): Promise<Bytes | undefined>;
}

/** Far more than the cipher holds of its input. */
const SPENT_AFTER_BYTES = 4 * 1024 * 1024;

async function* freeing(pieces: AsyncIterable<Bytes>) {
  const spent = freeBehind(SPENT_AFTER_BYTES);
  for await (const piece of pieces) {
    yield piece;
    spent(piece);
  }
}

function detailsOf(item: CopiedItem, keyOf: () => Key): ItemMeta & { title: string; itemKey?: Key } {
  try {
    const itemKey = keyOf();
    return { itemKey, title: openItemTitle(itemKey, item), ...openItemMeta(itemKey, item) };
  } catch (error) {
    // The vault held this row damaged, which must not keep the others shut.
    if (error instanceof SealingError) return { title: 'Cannot be decrypted', fileName: '', mimeType: '' };
    throw error;
  }
}

/** Gives a function that opens the items of a copy, one call for each. Not for the phone, which cannot free buffers. */
export function itemOpener(aes: Aes, copy: Copy) {
  const distinct = distinctNames();

  return (item: CopiedItem & { createdAt: string }, keyOf: () => Key): OpenedItem => {
    const { id, versionId, sizeBytes } = item;
    const { itemKey, title, mimeType, writtenOn, fileName: ownName } = detailsOf(item, keyOf);
    const type = ITEM_TYPES.find((known) => known === item.type) ?? 'file';
    const fileName = distinct(savedNameOf({ type, title, fileName: ownName }));

    async function* read() {
      try {
        if (!itemKey) throw new CopyError('item-damaged');
        yield* openFile(
          aes,
          { itemKey, itemId: id, versionId },
          freeing(copy.fileOf(item).read(0, sizeBytes)),
        );
      } catch (error) {
        throw new CopyError(error instanceof CopyError ? error.fault : 'item-damaged', error, fileName);
      }
    }

    async function thumbnail() {
      const sealed = await copy.thumbnailOf(item);
      return itemKey && sealed ? openThumbnail(itemKey, id, sealed) : undefined;
    }

    return {
      id,
      type,
      title,
      fileName,
      mimeType,
      writtenAt: type === 'message' ? (writtenOn ?? item.createdAt) : undefined,
      sizeBytes: plainSize(sizeBytes),
      fault: itemKey ? copy.faultOf(item)?.fault : 'item-damaged',
      read,
      thumbnail: () => thumbnail().catch(() => undefined),
    };
  };
}
