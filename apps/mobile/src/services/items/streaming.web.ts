import { IN_MEMORY_BYTES, save, streamingAddress, withProgress } from '@sealpost/saving';
import { plainSize, type Bytes } from '@sealpost/sealing';
import { free } from '@sealpost/sealing/buffers';
import { inertType } from './plainCopies.web';
import type * as onPhone from './streaming';

declare global {
  interface Window {
    showSaveFilePicker?(options: { suggestedName: string }): Promise<FileSystemFileHandle>;
  }
}

export const streamToPlayer: typeof onPhone.streamToPlayer = ({ mimeType }, download) =>
  streamingAddress(download.remote, inertType(mimeType), download);

/** The browser writes to a scratch file, which takes the chosen name only on `close`. */
async function writeWhole(file: FileSystemFileHandle, pieces: AsyncIterable<Bytes>) {
  const writable = await file.createWritable();
  try {
    for await (const piece of pieces) {
      await writable.write(piece);
      free(piece);
    }
    await writable.close();
  } catch (error) {
    await writable.abort();
    throw error;
  }
}

export const streamToDisk: typeof onPhone.streamToDisk = async ({ fileName }, download) => {
  const file = { fileName, sizeBytes: plainSize(download.remote.sealedBytes), content: download.remote };
  if (file.sizeBytes <= IN_MEMORY_BYTES) return false;
  const chosen = await window.showSaveFilePicker?.({ suggestedName: fileName });
  await (chosen ? writeWhole(chosen, withProgress(file, download)) : save(file, download));
  return true;
};
