import type { Bytes, Pieces } from '@sealpost/sealing';
import type * as onPhone from './plainCopies';

declare global {
  interface Window {
    showSaveFilePicker?(options: { suggestedName: string }): Promise<FileSystemFileHandle>;
  }
}

export const HAND_OVER = { label: 'Download', icon: 'download-outline' } as const;

/** A copy's address is in our origin, so it never gets a type that can run script, such as HTML or SVG. */
const INERT_TYPE = /^(image|video)\/[\w-]+$/;
const STREAM_ABOVE_BYTES = 64 * 1024 * 1024;

const uris = new Set<string>();

function wipe(uri: string) {
  URL.revokeObjectURL(uri);
  uris.delete(uri);
}

export const wipePlainCopies = () => uris.forEach(wipe);

export const makePlainCopy: typeof onPhone.makePlainCopy = async ({ fileName, mimeType }, pieces) => {
  const blobs: Blob[] = [];
  for await (const piece of pieces) blobs.push(new Blob([piece]));
  const type = INERT_TYPE.test(mimeType) ? mimeType : 'application/octet-stream';
  const uri = URL.createObjectURL(new Blob(blobs, { type }));
  uris.add(uri);
  return {
    uri,
    handOver: async () =>
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click(),
    wipe: () => wipe(uri),
  };
};

/** The browser writes to a scratch file, which takes the chosen name only on `close`. */
async function writeWhole(file: FileSystemFileHandle, pieces: Pieces) {
  const writable: WritableStreamDefaultWriter<Bytes> = (await file.createWritable()).getWriter();
  try {
    for await (const piece of pieces) await writable.write(piece);
    await writable.close();
  } catch (error) {
    await writable.abort();
    throw error;
  }
}

export const saveFile: typeof onPhone.saveFile = async (file, pieces) => {
  if (window.showSaveFilePicker && (file.plainBytes ?? 0) > STREAM_ABOVE_BYTES) {
    await writeWhole(await window.showSaveFilePicker({ suggestedName: file.fileName }), pieces);
    return () => {};
  }
  const copy = await makePlainCopy(file, pieces);
  await copy.handOver();
  return copy.wipe;
};
