import type { Staging } from '@/types/items';

interface PartStore extends Pick<Staging, 'write' | 'remove'> {
  read(itemId: string, offset: number): Promise<Blob>;
}

function onDisk(root: FileSystemDirectoryHandle): PartStore {
  const folderName = (itemId: string) => `upload-v1-${itemId}`;
  const fileOf = async (itemId: string, offset: number, create: boolean) =>
    (await root.getDirectoryHandle(folderName(itemId), { create })).getFileHandle(String(offset), { create });
  return {
    async write(itemId, offset, chunks) {
      const writable = await (await fileOf(itemId, offset, true)).createWritable();
      for (const chunk of chunks) await writable.write(chunk);
      await writable.close();
    },
    read: async (itemId, offset) => (await fileOf(itemId, offset, false)).getFile(),
    async remove(itemId) {
      await root.getDirectoryHandle(folderName(itemId), { create: true });
      await root.removeEntry(folderName(itemId), { recursive: true });
    },
  };
}

function inMemory(): PartStore {
  const uploads = new Map<string, Map<number, Blob>>();
  return {
    write: async (itemId, offset, chunks) =>
      void uploads.set(itemId, (uploads.get(itemId) ?? new Map()).set(offset, new Blob(chunks))),
    read: async (itemId, offset) =>
      uploads.get(itemId)?.get(offset) ?? Promise.reject(new Error('The staged part is missing.')),
    remove: async (itemId) => void uploads.delete(itemId),
  };
}

/** The origin's private file system, which Firefox and Safari refuse to a private window. */
export const partStore: Promise<PartStore> = Promise.resolve()
  .then(() => navigator.storage.getDirectory())
  .then(onDisk, inMemory);
