import { randomUUID } from 'node:crypto';
import { disk } from './disk';

// The native halves of the photo picker, the document picker and the share sheet.

interface ChosenFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export const pickers = {
  photosAllowed: true,
  /** What the person chooses next; a promise keeps the picker open. */
  choice: [] as ChosenFile[] | Promise<ChosenFile[]>,
  shared: [] as ChosenFile[],
};

export const resetPickers = () => Object.assign(pickers, { photosAllowed: true, choice: [], shared: [] });

/** Like the real pickers, this hands over copies in the cache. */
async function pickInto(folder: string) {
  const assets = (await pickers.choice).map(({ name, mimeType, bytes }) => {
    const copy = new disk.FileSystemFile(
      `${disk.cacheDirectory}${folder}/${randomUUID()}.${name.split('.').pop()}`,
    );
    copy.create({ intermediates: true });
    copy.write(bytes);
    return { uri: copy.uri, name, fileName: name, mimeType };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const ExponentImagePicker = {
  requestMediaLibraryPermissionsAsync: async () => ({ granted: pickers.photosAllowed }),
  launchImageLibraryAsync: () => pickInto('ImagePicker'),
};

export const ExpoDocumentPicker = { getDocumentAsync: () => pickInto('DocumentPicker') };

export const ExpoSharing = {
  isAvailableAsync: async () => true,
  async shareAsync(uri, { mimeType }) {
    const name = decodeURIComponent(uri.split('/').pop());
    pickers.shared.push({ name, mimeType, bytes: new disk.FileSystemFile(uri).bytesSync() });
  },
};
