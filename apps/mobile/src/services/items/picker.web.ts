import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/types/items';
import type * as onPhone from './picker';

const PIECE_BYTES = 4 * 1024 * 1024;

async function* piecesOf(file: File) {
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    yield new Uint8Array(await file.slice(start, start + PIECE_BYTES).arrayBuffer());
  }
}

async function pick(type: string[]): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).flatMap(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    if (!file) return [];
    const { name: fileName, type: mimeType, size: plainBytes } = file;
    return { fileName, mimeType, plainBytes, read: () => piecesOf(file), wipe() {} };
  });
}

// The photo picker's web version decodes each file first, and rejects one whose type the browser doesn't know.
export const pickMedia: typeof onPhone.pickMedia = () => pick(['image/*', 'video/*', '.heic', '.heif']);

export const pickDocuments = () => pick(['*/*']);

/** A browser reads the originals where they are. */
export function wipePickerCopies() {}
