import { clockAt } from '@sealpost/conditions';
import {
  MAX_FILE_BYTES,
  messageSchema,
  newItemSchema,
  Refusal,
  routes,
  titleSchema,
  type ItemType,
  type UploadState,
} from '@sealpost/contract';
import {
  joinPieces,
  newId,
  openFile,
  randomKey,
  sealedSize,
  sealFile,
  SealingError,
  sealRecord,
  wrapKey,
  type FileBinding,
  type Key,
  type Pieces,
} from '@sealpost/sealing';
import { itemKeyOf, openItem, type Item } from '../vault/contents';
import { inRanges } from '../http/download';
import type { RemoteFile } from './remote-file';
import { nextMeta } from '../vault/rollback/stamps';
import { withRows } from '../vault/changes';
import { checked } from '../typed-input';
import type { VaultSession } from '../vault/session';
import { sealFirstLine } from './first-lines';
import type { ItemMeta } from './records';
import { reserveUpload, type Upload } from './upload';

const MESSAGE_META: ItemMeta = { fileName: '', mimeType: 'text/plain' };

interface NewItemDetails extends ItemMeta {
  type: ItemType;
  title: string;
  plainBytes: number;
}

export interface Message {
  title: string;
  text: string;
}

/** A message as it was when an edit of it began. */
export type EditBase = Pick<Item, 'versionId' | 'title'>;

const sealTitle = (itemKey: Key, itemId: string, title: string) =>
  sealRecord(itemKey, 'item-title', itemId, checked(titleSchema, title));

const encodeMessage = (text: string) => new TextEncoder().encode(checked(messageSchema, text));

export const textOf = async (plain: Pieces) => new TextDecoder().decode(await joinPieces(plain));

export function itemActions(session: VaultSession) {
  const { masterKey } = session;
  const bindingOf = (item: Upload['item']) => ({
    itemKey: itemKeyOf(masterKey, item),
    itemId: item.id,
    versionId: item.versionId,
  });

  /** Makes the keys and records of a new item, offline too. Content that is already sealed brings its own binding. */
  function prepare(
    { type, title, fileName, mimeType, writtenOn, plainBytes }: NewItemDetails,
    { itemId: id, versionId, itemKey }: FileBinding = {
      itemId: newId(),
      versionId: newId(),
      itemKey: randomKey(),
    },
  ): Upload {
    if (plainBytes > MAX_FILE_BYTES) throw new Refusal('too_large', {}, 'A file can be at most 2 GB.');
    const item = {
      id,
      type,
      versionId,
      sizeBytes: sealedSize(plainBytes),
      encTitle: sealTitle(itemKey, id, title),
      encMeta: sealRecord(itemKey, 'item-meta', id, { fileName, mimeType, writtenOn } satisfies ItemMeta),
      wrappedItemKey: wrapKey(masterKey, 'item-key', id, itemKey),
    };
    return { item };
  }

  const today = () => clockAt(session.now(), session.contents.account.timeZone ?? 'UTC').date;

  function prepareMessage({ title, text }: Message) {
    const plain = encodeMessage(text);
    const { item } = prepare({
      ...MESSAGE_META,
      type: 'message',
      title,
      writtenOn: today(),
      plainBytes: plain.length,
    });
    const encFirstLine = sealFirstLine(itemKeyOf(masterKey, item), item.versionId, text);
    const upload: Upload = { item: { ...item, encFirstLine } };
    return { upload, plain };
  }

  function prepareEdit(message: Item, { title, text }: Message, base: EditBase = message) {
    const plain = encodeMessage(text);
    const versionId = newId();
    const item = newItemSchema.parse({
      ...message,
      versionId,
      encMeta: nextMeta(
        masterKey,
        { versionId, writtenOn: today() },
        message,
        session.contents.itemsById.get(message.id),
      ),
      encFirstLine: sealFirstLine(itemKeyOf(masterKey, message), versionId, text),
      sizeBytes: sealedSize(plain.length),
      encTitle: sealTitle(itemKeyOf(masterKey, message), message.id, title),
    });
    const upload: Upload = { item, edit: { baseVersionId: base.versionId, renames: title !== base.title } };
    return { upload, plain };
  }

  /** Call this once an upload and keep the output: each call draws a new salt. */
  const seal = ({ item }: Upload, plain: Pieces) => sealFile(session.platform.aes, bindingOf(item), plain);

  /** Undoes `seal`. The bytes are whole only if this ends without throwing. */
  const open = (item: Upload['item'], sealed: Pieces) =>
    openFile(session.platform.aes, bindingOf(item), sealed);

  /** Puts the server's answer about an upload into `contents`. */
  function remember(state: UploadState): UploadState {
    const { item } = state;
    session.apply((sealedVault) => {
      const before = sealedVault.items.find(({ id }) => id === item.id)?.sizeBytes ?? 0;
      const storageUsedBytes = sealedVault.user.storageUsedBytes + item.sizeBytes - before;
      return withRows('items', [item])({ ...sealedVault, user: { ...sealedVault.user, storageUsedBytes } });
    });
    return state;
  }

  const reserve = async (upload: Upload) => remember(await reserveUpload(session, upload));

  /** Downloads and opens an item. */
  async function* read(item: Item, signal?: AbortSignal) {
    try {
      yield* open(
        item,
        inRanges(item.sizeBytes, (range) =>
          session.call(routes.getItemBlob, { params: { id: item.id } }, { range, signal }),
        ),
      );
    } catch (failure) {
      // The server gives a message's current text, which does not open as the version that this copy knows.
      if (failure instanceof SealingError) await session.refresh().catch(() => undefined);
      throw failure;
    }
  }

  const remoteFileOf = (item: Item): RemoteFile => ({
    url: session.api.urlOf(routes.getItemBlob, { params: { id: item.id } }),
    headers: session.api.headers,
    binding: bindingOf(item),
    sealedBytes: item.sizeBytes,
  });

  return {
    prepare,
    prepareMessage,
    prepareEdit,
    seal,
    open,
    reserve,
    remember,
    read,
    remoteFileOf,

    /** An upload as the item that it will become. */
    describe: ({ item }: Upload, queuedAt: string): Item =>
      openItem(masterKey, { ...item, uploaded: false, createdAt: queuedAt, updatedAt: queuedAt }),

    readMessage: (item: Item) => textOf(read(item)),

    async rename(item: Item, title: string) {
      const encTitle = sealTitle(itemKeyOf(masterKey, item), item.id, title);
      const row = await session.call(routes.renameItem, { params: { id: item.id }, body: { encTitle } });
      session.apply(withRows('items', [row]));
    },

    async remove({ id }: Pick<Item, 'id'>) {
      await session.call(routes.deleteItem, { params: { id } });
      await session.refresh();
    },
  };
}
