import {
  limitPassed,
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
  sealRecord,
  wrapKey,
  type Bytes,
  type FileBinding,
  type Pieces,
} from '@sealpost/sealing';
import { itemKeyOf, openItem, type Item } from '../contents';
import { inRanges } from '../download';
import type { ItemMeta } from './records';
import type { RemoteFile } from '../remote-file';
import { withRows } from '../snapshot-changes';
import { checked } from '../typed-input';
import { chunkRequest, reserveUpload, sendUpload, UPLOAD_CHUNK_BYTES, type Upload } from './upload';
import type { VaultSession } from '../vault-session';

const MESSAGE_META: ItemMeta = { fileName: '', mimeType: 'text/plain' };

interface NewItemDetails extends ItemMeta {
  type: ItemType;
  title: string;
  plainBytes: number;
}

export function itemActions(session: VaultSession) {
  const { masterKey } = session;
  const bindingOf = (item: Upload['item']) => ({
    itemKey: itemKeyOf(masterKey, item),
    itemId: item.id,
    versionId: item.versionId,
  });

  /** Refuses new items of these sizes if they would not fit beside the `queued` ones. Needs no server. */
  function requireRoom(plainSizes: number[], queued: Upload[] = []): void {
    if (plainSizes.some((bytes) => bytes > MAX_FILE_BYTES)) {
      throw new Refusal('too_large', {}, 'A file can be at most 2 GB.');
    }
    const { account, usage, itemsById } = session.contents;
    const waiting = queued.filter(({ item }) => !itemsById.has(item.id));
    const sizes = [...waiting.map(({ item }) => item.sizeBytes), ...plainSizes.map(sealedSize)];
    const limit = limitPassed(account.plan, usage, {
      items: sizes.length,
      storageBytes: sizes.reduce((sum, bytes) => sum + bytes, 0),
    });
    if (limit) throw new Refusal(limit);
  }

  /** Makes the keys and records of a new item, offline too. Content that is already sealed brings its own binding. */
  function prepare(
    { type, title, fileName, mimeType, plainBytes }: NewItemDetails,
    { itemId: id, versionId, itemKey }: FileBinding = {
      itemId: newId(),
      versionId: newId(),
      itemKey: randomKey(),
    },
  ): Upload {
    requireRoom([plainBytes]);
    const item = {
      id,
      type,
      versionId,
      sizeBytes: sealedSize(plainBytes),
      encTitle: sealRecord(itemKey, 'item-title', id, checked(titleSchema, title)),
      encMeta: sealRecord(itemKey, 'item-meta', id, { fileName, mimeType } satisfies ItemMeta),
      wrappedItemKey: wrapKey(masterKey, 'item-key', id, itemKey),
    };
    return { item, isNewVersion: false };
  }

  /** A new message, or new content for `replacing`. */
  function prepareMessage(message: { title: string; text: string; replacing?: Item }) {
    const plain = new TextEncoder().encode(checked(messageSchema, message.text));
    const { title, replacing } = message;
    const upload: Upload = replacing
      ? {
          item: newItemSchema.parse({
            ...replacing,
            versionId: newId(),
            sizeBytes: sealedSize(plain.length),
          }),
          isNewVersion: true,
        }
      : prepare({ ...MESSAGE_META, type: 'message', title, plainBytes: plain.length });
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
    session.apply((snapshot) => {
      const before = snapshot.items.find(({ id }) => id === item.id)?.sizeBytes ?? 0;
      const storageUsedBytes = snapshot.user.storageUsedBytes + item.sizeBytes - before;
      return withRows('items', [item])({ ...snapshot, user: { ...snapshot.user, storageUsedBytes } });
    });
    return state;
  }

  const reserve = async (upload: Upload) => remember(await reserveUpload(session, upload));

  async function sendFromMemory(upload: Upload, plain: Bytes): Promise<Item> {
    const sealed = await joinPieces(seal(upload, [plain]));
    const sendFrom = (offset: number) =>
      session.call(routes.uploadChunk, {
        ...chunkRequest(upload, offset),
        body: sealed.subarray(offset, offset + UPLOAD_CHUNK_BYTES),
      });
    const transport = { reserve: () => reserve(upload), sendFrom };
    const { item } = remember(await sendUpload(await reserve(upload), upload, transport));
    return openItem(masterKey, item);
  }

  /** Downloads and opens an item. */
  const read = (item: Item, signal?: AbortSignal) =>
    open(
      item,
      inRanges(item.sizeBytes, (range) =>
        session.call(routes.getItemBlob, { params: { id: item.id } }, { range, signal }),
      ),
    );

  const remoteFileOf = (item: Item): RemoteFile => ({
    url: session.api.urlOf(routes.getItemBlob, { params: { id: item.id } }),
    headers: session.api.headers,
    binding: bindingOf(item),
    sealedBytes: item.sizeBytes,
  });

  return {
    requireRoom,
    prepare,
    prepareMessage,
    seal,
    open,
    reserve,
    remember,
    read,
    remoteFileOf,

    /** An upload as the item that it will become. */
    describe: ({ item }: Upload, queuedAt: string): Item =>
      openItem(masterKey, { ...item, uploaded: false, createdAt: queuedAt, updatedAt: queuedAt }),

    /** For content that fits in memory. */
    addFile: async (details: Omit<NewItemDetails, 'plainBytes'>, plain: Bytes) =>
      sendFromMemory(prepare({ ...details, plainBytes: plain.length }), plain),

    async saveMessage(message: Parameters<typeof prepareMessage>[0]) {
      const { upload, plain } = prepareMessage(message);
      return sendFromMemory(upload, plain);
    },

    readMessage: async (item: Item) => new TextDecoder().decode(await joinPieces(read(item))),

    async rename(item: Item, title: string) {
      const encTitle = sealRecord(
        itemKeyOf(masterKey, item),
        'item-title',
        item.id,
        checked(titleSchema, title),
      );
      const row = await session.call(routes.renameItem, { params: { id: item.id }, body: { encTitle } });
      session.apply(withRows('items', [row]));
    },

    async remove({ id }: Pick<Item, 'id'>) {
      await session.call(routes.deleteItem, { params: { id } });
      await session.refresh();
    },
  };
}
