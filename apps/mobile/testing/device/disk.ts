import path from 'node:path';

/** The in-memory native half that expo-file-system ships, but does not export. */
const memoryDisk = require(
  path.join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem'),
);

export const APP_FOLDER = 'file:///phone/sealpost/';

const folders =
  process.env.EXPO_OS === 'ios'
    ? { cacheDirectory: `${APP_FOLDER}Library/Caches/`, documentDirectory: `${APP_FOLDER}Documents/` }
    : { cacheDirectory: `${APP_FOLDER}cache/`, documentDirectory: `${APP_FOLDER}files/` };

class FileSystemFile extends memoryDisk.FileSystemFile {
  /** Android reads an address with java.net.URI, which takes less in a path than a browser does. */
  validatePath() {
    if (process.env.EXPO_OS === 'android' && /[ "<>[\]\\^`{|}]/.test(this.uri))
      throw new Error(`Illegal character in path: ${this.uri}`);
  }
}

class FileSystemDirectory extends memoryDisk.FileSystemDirectory {
  /** Both systems give back an address in which the name is escaped. */
  createFile(name: string, mimeType: string | null) {
    return super.createFile(encodeURIComponent(name), mimeType);
  }
}

export const CHOSEN_FOLDER = 'file:///usb-stick/';

/** What the person does with the folder picker. */
export const folderPicker = { cancels: false };

async function pickDirectoryAsync() {
  const code = process.env.EXPO_OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  if (folderPicker.cancels) throw Object.assign(new Error('The picker was cancelled'), { code });
  return { uri: CHOSEN_FOLDER };
}

export const disk = { ...memoryDisk, ...folders, FileSystemFile, FileSystemDirectory, pickDirectoryAsync };

export function resetDisk() {
  disk.__resetMockFileSystem();
  folderPicker.cancels = false;
  for (const uri of [...Object.values(folders), CHOSEN_FOLDER])
    new disk.FileSystemDirectory(uri).create({ intermediates: true });
}

export function writeFile(uri: string, bytes: Uint8Array | string) {
  const file = new disk.FileSystemFile(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

/** Every file that the app has. */
export const filesOnDisk = (folder = APP_FOLDER): { uri: string; bytes: Buffer }[] =>
  new disk.FileSystemDirectory(folder)
    .listAsRecords()
    .flatMap(({ uri, isDirectory }) =>
      isDirectory ? filesOnDisk(uri) : { uri, bytes: Buffer.from(new disk.FileSystemFile(uri).bytesSync()) },
    );
