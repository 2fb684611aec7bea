// Saving to a place that the user has picked, which only Chromium and its like offer.
import { free } from '@sealpost/sealing/buffers';
import type { Outgoing } from './content';
import { withProgress, type Transfer } from './in-page';

declare global {
  interface Window {
    showSaveFilePicker?(options: { suggestedName: string }): Promise<FileSystemFileHandle>;
    showDirectoryPicker?(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
  }
}

/** The browser writes to a scratch file, which takes the chosen name only on `close`. */
export async function writeWhole(picked: FileSystemFileHandle, file: Outgoing, transfer: Transfer) {
  const writable = await picked.createWritable();
  try {
    for await (const piece of withProgress(file, transfer)) {
      await writable.write(piece);
      free(piece);
    }
    await writable.close();
  } catch (error) {
    await writable.abort();
    throw error;
  }
}
