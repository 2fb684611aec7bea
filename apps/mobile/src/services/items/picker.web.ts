import type { PickedFile } from '@sealpost/client';
import { newId } from '@sealpost/sealing';
import { cipherFeed } from '@sealpost/sealing/buffers';
import { getDocumentAsync } from 'expo-document-picker';
import type * as onPhone from './picker';

/** Streaming is the quickest way to read. Slices bound what a browser can read ahead. */
const SLICE_BYTES = 16 * 1024 * 1024;

async function* piecesOf(file: File) {
  const feed = cipherFeed();
  for (let start = 0; start < file.size; start += SLICE_BYTES)
    yield* feed(file.slice(start, start + SLICE_BYTES).stream());
}

export function pickedFileOf(file: File): PickedFile {
  const { name: fileName, type: mimeType, size: plainBytes } = file;
  return { id: newId(), fileName, mimeType, plainBytes, original: file, read: () => piecesOf(file) };
}

async function pick(type: string[]): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).flatMap(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return file ? pickedFileOf(file) : [];
  });
}

// The photo picker's web version decodes each file first, and rejects one whose type the browser doesn't know.
export const pickMedia: typeof onPhone.pickMedia = () => pick(['image/*', 'video/*', '.heic', '.heif']);

export const pickDocuments = () => pick(['*/*']);

export const mediaPickedWhileClosed: typeof onPhone.mediaPickedWhileClosed = async () => [];

/** A browser reads the originals where they are. */
export function wipePickerCopies() {}
