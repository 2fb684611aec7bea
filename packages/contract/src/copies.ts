// What it takes to copy many items at once, which a request for each would make slow.
import * as z from 'zod';
import { idSchema } from './fields';
import { MAX_JOINED_ITEMS } from './limits';
import type { Route } from './route';

const idListSchema = z
  .string()
  .max(37 * MAX_JOINED_ITEMS)
  .transform((list) => list.split(','))
  .pipe(z.array(idSchema));

/** The files that every copy holds beside its contents, which the server offers among its pages. */
export const COPY_KIT = { folder: '/pages/copy/', names: ['README.txt', 'Open.html', 'read-copy.mjs'] };

export const copyRoutes = {
  listBlobs: {
    method: 'GET',
    path: '/blobs',
    access: 'signedIn',
    summary: 'The CRC-32 of each item’s ciphertext, without those that are damaged or still uploading.',
    response: z.object({ blobs: z.array(z.object({ versionId: z.string(), crc32: z.number() })) }),
  },
  getBlobs: {
    method: 'GET',
    path: '/blobs/joined',
    access: 'signedIn',
    summary:
      'The ciphertext of one version, or of up to 100 that come to at most 4 MiB, one after another. ' +
      '`versionIds` are parted by commas. Takes a Range header.',
    query: z.object({ versionIds: idListSchema }),
    response: 'bytes',
  },
  listThumbnails: {
    method: 'GET',
    path: '/thumbnails',
    access: 'signedIn',
    summary: 'The thumbnails of up to 100 items, where they have one. `itemIds` are parted by commas.',
    query: z.object({ itemIds: idListSchema }),
    response: z.object({ thumbnails: z.array(z.object({ itemId: z.string(), encThumbnail: z.string() })) }),
  },
} as const satisfies Record<string, Route>;
