import type { ItemMeta } from '@sealpost/client';
import type { Download } from '@/types/items';

// A browser has no files to put a decrypted copy in, so it streams what is large. The phone never needs to.

export const streamToPlayer = async (_file: ItemMeta, _download: Download): Promise<string | undefined> =>
  undefined;

/** False if the file is still to be saved. */
export const streamToDisk = async (_file: ItemMeta, _download: Download) => false;
