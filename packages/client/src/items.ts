import {
  isRefusal,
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
  type Pieces,
} from '@sealpost/sealing';
import * as z from 'zod';
import { itemKeyOf, openItem, type Item } from './contents';
import { inRanges } from './download';
import type { ItemMeta } from './item-records';
import { withRows } from './snapshot-changes';
import { checked } from './typed-input';
import type { VaultSession } from './vault-session';

export const UPLOAD_CHUNK_BYTES = 8 * 1024 * 1024;
const MESSAGE_META: ItemMeta = { fileName: '', mimeType: 'text/plain' };

/** Content on its way to the server. It holds only ciphertext, so it can wait on disk. */
export const uploadSchema = z.object({ item: newItemSchema, isNewVersion: z.boolean() });
export type Upload = z.infer<typeof uploadSchema>;

export interface NewItemDetails extends ItemMeta {
  type: ItemType;
  title: string;
  plainBytes: number;
}

/** Sends the next stretch of an upload's ciphertext, from the server's offset. */
export type SendFrom = (offset: number) => Promise<UploadState>;

export function itemActions(session: VaultSession) {
  const { masterKey } = session;
  const bindingOf = (item: Upload['item']) => ({
    itemKey: itemKeyOf(masterKey, item),
    itemId: item.id,
    versionId: item.versionId,
  });

  /** Makes the keys and records of a new item, offline too. `queued` are uploads that also wait for room. */
  function prepare(
    { type, title, fileName, mimeType, plainBytes }: NewItemDetails,
    queued: Upload[] = [],
  ): Upload {
    if (plainBytes > MAX_FILE_BYTES) throw new Refusal('too_large', {}, 'A file can be at most 2 GB.');
    const { account, usage, itemsById } = session.contents;
    const waiting = queued.filter(({ item }) => !itemsById.has(item.id));
    const sizeBytes = sealedSize(plainBytes);
    const limit = limitPassed(account.plan, usage, {
      items: waiting.length + 1,
      storageBytes: waiting.reduce((sum, { item }) => sum + item.sizeBytes, sizeBytes),
    });
    if (limit) throw new Refusal(limit);

    const id = newId();
    const itemKey = randomKey();
    const item = {
      id,
      type,
      versionId: newId(),
      sizeBytes,
      encTitle: sealRecord(itemKey, 'item-title', id, checked(titleSchema, title)),
      encMeta: sealRecord(itemKey, 'item-meta', id, { fileName, mimeType } satisfies ItemMeta),
      wrappedItemKey: wrapKey(masterKey, 'item-key', id, itemKey),
    };
    return { item, isNewVersion: false };
  }

  /** A new message, or new content for `replacing`. */
  function prepareMessage(message: { title: string; text: string; replacing?: Item }, queued: Upload[] = []) {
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
      : prepare({ ...MESSAGE_META, type: 'message', title, plainBytes: plain.length }, queued);
    return { upload, plain };
  }

  /** Call this once an upload and keep the output: each call draws a new salt. */
  const seal = ({ item }: Upload, plain: Pieces) => sealFile(session.platform.aes, bindingOf(item), plain);

  const sendChunk = ({ item }: Upload, offset: number, body: Bytes, signal?: AbortSignal) =>
    session.call(
      routes.uploadChunk,
      { params: { id: item.id }, query: { versionId: item.versionId, offset }, body },
      { signal },
    );

  function remember({ item }: UploadState) {
    session.apply((snapshot) => {
      const before = snapshot.items.find(({ id }) => id === item.id)?.sizeBytes ?? 0;
      const storageUsedBytes = snapshot.user.storageUsedBytes + item.sizeBytes - before;
      return withRows('items', [item])({ ...snapshot, user: { ...snapshot.user, storageUsedBytes } });
    });
  }

  /** Begins an upload, or resumes it from what the server has. */
  async function send(
    { item, isNewVersion }: Upload,
    sendFrom: SendFrom,
    onProgress?: (bytes: number) => void,
  ) {
    const askServer = () =>
      isNewVersion
        ? session.call(routes.createItemVersion, { params: { id: item.id }, body: item })
        : session.call(routes.createItem, { body: item });
    let state = await askServer();
    remember(state);
    while (state.receivedBytes < item.sizeBytes) {
      onProgress?.(state.receivedBytes);
      state = await sendFrom(state.receivedBytes).catch((error: unknown) =>
        isRefusal(error, 'wrong_offset') ? askServer() : Promise.reject(error),
      );
    }
    remember(state);
    return openItem(masterKey, state.item);
  }

  async function sendFromMemory(upload: Upload, plain: Bytes): Promise<Item> {
    const sealed = await joinPieces(seal(upload, [plain]));
    return send(upload, (offset) =>
      sendChunk(upload, offset, sealed.subarray(offset, offset + UPLOAD_CHUNK_BYTES)),
    );
  }

  /** Yields the original bytes. They are whole only if this ends without throwing. */
  const read = (item: Item, signal?: AbortSignal) =>
    openFile(
      session.platform.aes,
      bindingOf(item),
      inRanges(item.sizeBytes, (range) =>
        session.call(routes.getItemBlob, { params: { id: item.id } }, { range, signal }),
      ),
    );

  return {
    prepare,
    prepareMessage,
    seal,
    send,
    sendChunk,
    read,

    /** The title and size of an upload that the server may not know of yet. */
    describe: ({ item }: Upload) => openItem(masterKey, item),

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
