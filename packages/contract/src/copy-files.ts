// The files in a copy. This is a stored format: see docs/file-format.md before changing it.

/** Without the manifest nothing opens, so a copy begins with it and ends with a spare. */
export const MANIFEST_NAME = 'contents.json';
export const SPARE_MANIFEST_NAME = 'spare-contents.json';
/** What opens a copy, and says how. */
export const KIT_NAMES = ['README.txt', 'Open.html', 'read-copy.mjs'];
export const FILES_FOLDER = 'files';
export const contentNameOf = ({ versionId }: { versionId: string }) => `${versionId}.sealed`;
export const thumbnailNameOf = ({ versionId }: { versionId: string }) => `${versionId}.thumbnail`;

export const MAX_MANIFEST_BYTES = 128 * 1024 * 1024;
