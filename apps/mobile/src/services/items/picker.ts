import type { PickedFile } from '@sealpost/client';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { adoptAll } from './intake';

const mediaFiles = (assets: ImagePickerAsset[] | null, recorded?: boolean) =>
  adoptAll(
    (assets ?? []).map(({ uri, fileName, mimeType }) => ({ uri, name: fileName, mimeType, recorded })),
  );

let openPickers = 0;

/** A picker leaves other copies than those it hands over, above all when it fails halfway. */
export async function tidyingAfter(pick: () => Promise<PickedFile[]>) {
  openPickers++;
  try {
    return await pick();
  } finally {
    // Another may still be fetching its files from the cloud.
    if (--openPickers === 0) wipePickerCopies();
  }
}

const ORIGINALS: ImagePickerOptions = {
  mediaTypes: ['images', 'videos'],
  allowsMultipleSelection: true,
  orderedSelection: true,
  // These three give the original bytes, also of a photo that is only in iCloud.
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

/** The system's picker runs outside the app and hands over only what is chosen, so it needs no permission. */
export const pickMedia = () =>
  tidyingAfter(async () => mediaFiles((await launchImageLibraryAsync(ORIGINALS)).assets));

/** Android may close the app while its photo picker or its camera is in front. The result then waits for the next start. */
export async function mediaPickedWhileClosed(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  // It does not say which of the two it came from.
  return result && 'assets' in result ? mediaFiles(result.assets, true) : [];
}

export const pickDocuments = () =>
  tidyingAfter(async () => {
    // Android would make its copy on the UI thread, and freeze the app for as long as that takes.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
    return adoptAll(assets ?? []);
  });

function wipeWithin(folder: Directory, names: RegExp) {
  if (!folder.exists) return;
  for (const entry of folder.list()) if (names.test(entry.name)) entry.delete();
}

/** iOS puts each chosen document and each film in tmp, before the picker makes its own copy in the cache. */
function wipeInbox() {
  if (Paths.cache.name !== 'Caches') return;
  const tmp = new Directory(Paths.cache.parentDirectory.parentDirectory, 'tmp');
  for (const entry of tmp.exists ? tmp.list() : []) {
    if (entry instanceof Directory && entry.name.endsWith('-Inbox')) wipeWithin(entry, /./);
  }
  wipeWithin(tmp, /^capture|\.mov$/i);
}

/** Deletes the copies that nothing has taken charge of. On iOS the photo picker can put its own in the cache itself, named by a UUID. */
export function wipePickerCopies() {
  wipeWithin(Paths.cache, /^(DocumentPicker|ImagePicker|[\dA-F-]{36}\.\w+)$/);
  wipeInbox();
}
