import type { Bytes } from '@sealpost/sealing';
import { free } from '@sealpost/sealing/buffers';

export interface PartToWrite {
  folder: string;
  name: string;
  chunks: Bytes[];
}

/** What only a worker can get of a file. The DOM's types leave it out. */
interface DirectFile extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ write(bytes: Bytes): number; close(): void }>;
}

async function write({ folder, name, chunks }: PartToWrite) {
  const root = await navigator.storage.getDirectory();
  const file = await (
    await root.getDirectoryHandle(folder, { create: true })
  ).getFileHandle(name, { create: true });
  const access = await (file as DirectFile).createSyncAccessHandle();
  try {
    return chunks.every((chunk) => access.write(chunk) === chunk.length);
  } finally {
    access.close();
    chunks.forEach(free);
  }
}

self.onmessage = async ({ data, ports: [reply] }: MessageEvent<PartToWrite>) =>
  reply?.postMessage(await write(data).catch(() => false));
