import { CHUNK_BYTES } from '@sealpost/sealing';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PickedFile } from '@/types/items';

function* piecesOf(file: File) {
  // `File.slice` would read the whole file.
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let piece; (piece = handle.readBytes(CHUNK_BYTES)).length > 0;) yield piece;
  } finally {
    handle.close();
  }
}

function picked(uri: string, fileName: string | null | undefined, mimeType = ''): PickedFile {
  const copy = new File(uri);
  return {
    fileName: fileName ?? copy.name,
    mimeType,
    plainBytes: copy.size,
    read: () => piecesOf(copy),
    wipe() {
      // Anywhere else it would be the owner's original.
      if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
    },
  };
}

export async function pickMedia(): Promise<PickedFile[] | 'denied'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    // These three give the original bytes, also of a photo that is only in iCloud.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => picked(uri, fileName, mimeType));
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false }).finally(wipeInbox);
  return (assets ?? []).map(({ uri, name, mimeType }) => picked(uri, name, mimeType));
}

function wipeWithin(folder: Directory, names: RegExp) {
  if (!folder.exists) return;
  for (const entry of folder.list()) if (names.test(entry.name)) entry.delete();
}

/** iOS makes a copy of each chosen document in tmp, before the picker makes its own in the cache. */
function wipeInbox() {
  if (Paths.cache.name !== 'Caches') return;
  const tmp = new Directory(Paths.cache.parentDirectory.parentDirectory, 'tmp');
  for (const entry of tmp.list()) {
    if (entry instanceof Directory && entry.name.endsWith('-Inbox')) wipeWithin(entry, /./);
  }
}

/** Deletes the copies that a crash left. On iOS the photo picker can put its own in the cache itself, named by a UUID. */
export function wipePickerCopies() {
  wipeWithin(Paths.cache, /^(DocumentPicker|ImagePicker|[\dA-F-]{36}\.\w+)$/);
  wipeInbox();
}
