export { CopyError, type CopyFault } from '../errors';
export type { CopiedItem, Manifest, VaultContents } from '../format';
export { blobSource, type ByteSource } from '../zip/source';
export { readCopy, readCopyFolder, type Copy } from './copy';
export { itemOpener, type OpenedItem } from './items';
export { openSend, openVaultCopy, type CopySecret } from './unlock';
