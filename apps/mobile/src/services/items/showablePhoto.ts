import type { ItemMeta } from '@sealpost/client';
import type { Pieces } from '@sealpost/sealing';

/** A photo in a format that this device draws. Phones draw HEIC themselves. */
export const showablePhoto = async (file: ItemMeta, pieces: Pieces) => ({ file, pieces });
