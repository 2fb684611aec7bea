import path from 'node:path';

/** The in-memory native half that expo-file-system ships, but does not export. */
export const disk = require(
  path.join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem'),
);

/** Every file in the app's cache and documents. */
export function filesOnDisk(
  folders = [disk.cacheDirectory, disk.documentDirectory],
): { uri: string; bytes: Buffer }[] {
  return folders
    .flatMap((folder) => new disk.FileSystemDirectory(folder).listAsRecords())
    .flatMap(({ uri, isDirectory }) =>
      isDirectory
        ? filesOnDisk([uri])
        : { uri, bytes: Buffer.from(new disk.FileSystemFile(uri).bytesSync()) },
    );
}
