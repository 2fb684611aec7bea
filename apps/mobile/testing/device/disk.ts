import path from 'node:path';

/** The in-memory native half that expo-file-system ships, but does not export. */
export const disk = require(
  path.join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem'),
);
