import { randomUUID } from 'node:crypto';
import { APP_FOLDER, disk, writeFile } from './disk';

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
  /** What was chosen in the photo picker while Android had closed the app behind it. */
  pending: [] as ChosenFile[],
  shared: [] as ChosenFile[],
};

export const resetPickers = () =>
  Object.assign(pickers, { photosAllowed: true, choice: [], pending: [], shared: [] });

const ios = process.env.EXPO_OS === 'ios';

/** Like the real pickers, this hands over copies in the cache. */
function copyInto(folder: string, files: ChosenFile[]) {
  const assets = files.map(({ name, mimeType, bytes }) => {
    const id = ios ? randomUUID().toUpperCase() : randomUUID();
    const uri = `${disk.cacheDirectory}${folder}${id}.${name.split('.').pop()}`;
    writeFile(uri, bytes);
    return { uri, name, fileName: name, mimeType };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const ExponentImagePicker = {
  requestMediaLibraryPermissionsAsync: async () => ({ granted: pickers.photosAllowed }),
  launchImageLibraryAsync: async () => copyInto(ios ? '' : 'ImagePicker/', await pickers.choice),
  getPendingResultAsync: ios
    ? undefined
    : async () => (pickers.pending.length > 0 ? copyInto('ImagePicker/', pickers.pending.splice(0)) : null),
};

export const ExpoDocumentPicker = {
  async getDocumentAsync() {
    const files = await pickers.choice;
    // iOS makes a copy of its own first.
    for (const { name, bytes } of ios ? files : [])
      writeFile(`${APP_FOLDER}tmp/app.sealpost.vault-Inbox/${encodeURIComponent(name)}`, bytes);
    return copyInto('DocumentPicker/', files);
  },
};

export const ExpoSharing = {
  isAvailableAsync: async () => true,
  async shareAsync(uri, { mimeType }) {
    const name = decodeURIComponent(uri.split('/').pop());
    pickers.shared.push({ name, mimeType, bytes: new disk.FileSystemFile(uri).bytesSync() });
  },
};
