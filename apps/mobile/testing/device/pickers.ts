import { randomUUID } from 'node:crypto';
import { APP_FOLDER, disk, writeFile } from './disk';

// The native halves of the photo picker and its camera, the document picker and the share sheet.

interface ChosenFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  /** As its provider reports it. */
  size?: number;
}

export const pickers = {
  /** How often the person was asked for access to their photos. */
  permissionRequests: 0,
  cameraRequests: 0,
  cameraAllowed: true,
  /** Android's document picker copies on the UI thread, which freezes the app. */
  bytesCopiedOnUiThread: 0,
  /** What the person chooses next; a promise keeps the picker open. */
  choice: [] as ChosenFile[] | Promise<ChosenFile[]>,
  /** What was chosen in the photo picker while Android had closed the app behind it. */
  pending: [] as ChosenFile[],
  shared: [] as ChosenFile[],
};

export const resetPickers = () =>
  Object.assign(pickers, {
    permissionRequests: 0,
    cameraRequests: 0,
    cameraAllowed: true,
    bytesCopiedOnUiThread: 0,
    choice: [],
    pending: [],
    shared: [],
  });

const ios = process.env.EXPO_OS === 'ios';

/** Like the real pickers, this hands over copies in the cache. */
function copyInto(folder: string, files: ChosenFile[]) {
  const assets = files.map(({ name, mimeType, bytes }) => {
    const id = ios ? randomUUID().toUpperCase() : randomUUID();
    const uri = `${disk.cacheDirectory}${folder}${id}.${name.split('.').pop()}`;
    writeFile(uri, bytes);
    return { uri, name, fileName: name, mimeType, size: bytes.length };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const providerAddressOf = (name: string) =>
  `content://com.android.externalstorage.documents/document/${encodeURIComponent(`primary:Download/${name}`)}`;

/** The owner's originals, at the addresses that Android's document providers give. */
function fromProvider(files: ChosenFile[]) {
  const assets = files.map(({ name, mimeType, bytes, size = bytes.length }) => {
    const uri = providerAddressOf(name);
    writeFile(uri, bytes);
    return { uri, name, mimeType, size };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const ExponentImagePicker = {
  requestMediaLibraryPermissionsAsync: async () => {
    pickers.permissionRequests++;
    return { granted: false };
  },
  launchImageLibraryAsync: async () => copyInto(ios ? '' : 'ImagePicker/', await pickers.choice),
  async requestCameraPermissionsAsync() {
    pickers.cameraRequests++;
    return { granted: pickers.cameraAllowed };
  },
  async launchCameraAsync({ mediaTypes }) {
    if (!pickers.cameraAllowed) throw new Error('Missing camera or camera roll permission');
    const files = await pickers.choice;
    // iOS films into tmp, and the picker copies from there.
    for (const { bytes } of ios && mediaTypes.includes('videos') ? files : [])
      writeFile(`${APP_FOLDER}tmp/80123456789__${randomUUID().toUpperCase()}.MOV`, bytes);
    return copyInto('ImagePicker/', files);
  },
  getPendingResultAsync: ios
    ? undefined
    : async () => (pickers.pending.length > 0 ? copyInto('ImagePicker/', pickers.pending.splice(0)) : null),
};

export const ExpoDocumentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    const files = await pickers.choice;
    if (!ios && !copyToCacheDirectory) return fromProvider(files);
    if (!ios) for (const { bytes } of files) pickers.bytesCopiedOnUiThread += bytes.length;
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
