import type { Staging } from '@sealpost/client';
import type { PartToWrite } from './partWriter.worker';

interface PartStore extends Pick<Staging, 'write' | 'remove'> {
  read(uploadId: string, offset: number): Promise<Blob>;
}

function onDisk(root: FileSystemDirectoryHandle): PartStore {
  const folderName = (uploadId: string) => `upload-v1-${uploadId}`;
  // A worker writes straight to the file, at a fraction of the cost of the page's `createWritable`.
  const writer = new Worker(new URL('./partWriter.worker', window.location.href));
  const broken = new Promise<false>((resolve) => (writer.onerror = () => resolve(false)));
  return {
    async write(uploadId, offset, chunks) {
      const { port1, port2 } = new MessageChannel();
      const written = new Promise<boolean>((resolve) => (port1.onmessage = ({ data }) => resolve(data)));
      const part: PartToWrite = { folder: folderName(uploadId), name: String(offset), chunks };
      writer.postMessage(part, [port2, ...chunks.map(({ buffer }) => buffer)]);
      const whole = await Promise.race([written, broken]);
      port1.close();
      if (!whole) throw new Error('The part could not be written.');
    },
    async read(uploadId, offset) {
      const folder = await root.getDirectoryHandle(folderName(uploadId));
      return (await folder.getFileHandle(String(offset))).getFile();
    },
    async remove(uploadId) {
      await root.getDirectoryHandle(folderName(uploadId), { create: true });
      await root.removeEntry(folderName(uploadId), { recursive: true });
    },
  };
}

function inMemory(): PartStore {
  const uploads = new Map<string, Map<number, Blob>>();
  return {
    write: async (uploadId, offset, chunks) =>
      void uploads.set(uploadId, (uploads.get(uploadId) ?? new Map()).set(offset, new Blob(chunks))),
    read: async (uploadId, offset) =>
      uploads.get(uploadId)?.get(offset) ?? Promise.reject(new Error('The staged part is missing.')),
    remove: async (uploadId) => void uploads.delete(uploadId),
  };
}

/** The origin's private file system, which Firefox and Safari refuse to a private window. */
export const partStore: Promise<PartStore> = Promise.resolve()
  .then(() => navigator.storage.getDirectory())
  .then(onDisk, inMemory);
