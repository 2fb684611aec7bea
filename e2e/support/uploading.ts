import {
  createUploadQueue,
  type Item,
  type Message,
  type OpenVault,
  type PickedFile,
  type UploadQueue,
} from '@sealpost/client';
import { newId } from '@sealpost/sealing';
import { memoryDevice } from './memory-device';
import { nodePlatform } from './platform';

export const pickedFile = (fileName: string, bytes: Uint8Array, mimeType = ''): PickedFile => ({
  id: newId(),
  fileName,
  mimeType,
  plainBytes: bytes.length,
  read: () => [new Uint8Array(bytes)],
});

/** Resolves once the queue is empty. Where the app would wait and try again, this rejects with the failure. */
export const drained = ({ store }: UploadQueue) =>
  new Promise<void>((resolve, reject) => {
    function look() {
      const all = Object.values(store.getState().progress);
      const failure = all.find((progress) => progress?.failure)?.failure;
      if (all.length > 0 && !failure) return;
      unsubscribe();
      if (failure) reject(failure);
      else resolve();
    }
    const unsubscribe = store.subscribe(look);
    look();
  });

/** Runs the app's own queue for one upload. `add` gives the item's id. */
async function upload(vault: OpenVault, add: (queue: UploadQueue) => Promise<string>): Promise<Item> {
  const queue = createUploadQueue(memoryDevice(nodePlatform.aes));
  try {
    await queue.unlock(vault);
    const itemId = await add(queue);
    await drained(queue);
    const item = vault.contents.itemsById.get(itemId);
    if (!item) throw new Error('The uploaded item is not in the vault.');
    return item;
  } finally {
    queue.stop();
  }
}

export const uploadMessage = (vault: OpenVault, message: Message) =>
  upload(vault, (queue) => queue.addMessage(vault, message));

/** The edit is made from the version that this vault has now. */
export const uploadEdit = (vault: OpenVault, item: Item, text: string) =>
  upload(vault, async (queue) => {
    const current = vault.contents.itemsById.get(item.id) ?? item;
    await queue.editMessage(vault, current, { title: current.title, text });
    return item.id;
  });

/** Its title is its whole name. */
export const uploadFile = (vault: OpenVault, file: PickedFile) =>
  upload(vault, async (queue) => {
    queue.holdPicked([file], vault.contents.account.id);
    queue.retitlePick(file.id, file.fileName);
    await queue.addPicked(vault);
    return file.id;
  });
