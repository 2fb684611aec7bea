import * as z from 'zod';
import { byId, idSchema, instantSchema, ITEM_TYPES, sealedSchema } from './fields';
import { MAX_BLOB_BYTES, MAX_THUMBNAIL_BYTES, MAX_UPLOAD_CHUNK_BYTES } from './limits';
import type { Route } from './route';
import { sealedLengthOf, TEXT_LIMITS } from './text';

const encTitle = sealedSchema(sealedLengthOf(TEXT_LIMITS.title));
const encFirstLine = sealedSchema(1024);
/** With its version, nonce and tag, in base64. */
const thumbnailSchema = z.object({
  encThumbnail: sealedSchema(Math.ceil(((MAX_THUMBNAIL_BYTES + 29) * 4) / 3)),
});

/** One stored content of an item. Only a message ever has more than one. */
const versionSchema = z.object({
  versionId: idSchema,
  /** Of the ciphertext. */
  sizeBytes: z.int().min(1).max(MAX_BLOB_BYTES, 'A file can be at most 2 GB.'),
  encMeta: sealedSchema(),
  /** How a message begins, for lists. */
  encFirstLine: encFirstLine.optional(),
});

const editSchema = versionSchema.extend({
  /** The version that the edit was made from. Without it, the edit replaces whatever is there. */
  baseVersionId: idSchema.optional(),
});

export const newItemSchema = versionSchema.extend({
  id: idSchema,
  type: z.enum(ITEM_TYPES),
  encTitle,
  wrappedItemKey: sealedSchema(),
});

export const itemRowSchema = newItemSchema.extend({
  /** False until the last byte of the first version is stored. */
  uploaded: z.boolean(),
  /** True while the server's copy of the content is missing, or is not what was uploaded. */
  damaged: z.boolean().optional(),
  hasThumbnail: z.boolean().optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const uploadSchema = z.object({ receivedBytes: z.number(), item: itemRowSchema });

export type NewItem = z.infer<typeof newItemSchema>;
export type ItemEdit = z.infer<typeof editSchema>;
export type ItemRow = z.infer<typeof itemRowSchema>;
export type UploadState = z.infer<typeof uploadSchema>;

export const itemRoutes = {
  createItem: {
    method: 'POST',
    path: '/items',
    addsData: true,
    access: 'owner',
    summary: 'Reserve room for an item. Repeating the call tells how much has arrived.',
    body: newItemSchema,
    response: uploadSchema,
  },
  createItemVersion: {
    method: 'POST',
    path: '/items/:id/versions',
    addsData: true,
    access: 'owner',
    summary:
      'Begin new content for a message. It takes effect with its last byte. Safe to repeat. ' +
      'Refused as `stale` if `baseVersionId` is no longer the current version.',
    params: byId,
    body: editSchema,
    response: uploadSchema,
  },
  uploadChunk: {
    method: 'POST',
    path: '/items/:id/upload',
    access: 'owner',
    summary: 'Append ciphertext at an offset. Acknowledged bytes are on disk.',
    params: byId,
    query: z.object({
      versionId: idSchema,
      offset: z.coerce.number<number>().int().min(0).max(MAX_BLOB_BYTES),
    }),
    body: 'bytes',
    maxBodyBytes: MAX_UPLOAD_CHUNK_BYTES,
    response: uploadSchema,
  },
  getItemBlob: {
    method: 'GET',
    path: '/items/:id/blob',
    access: 'signedIn',
    summary: 'The ciphertext of the current version. Takes a Range header.',
    params: byId,
    response: 'bytes',
  },
  getThumbnail: {
    method: 'GET',
    path: '/items/:id/thumbnail',
    access: 'signedIn',
    summary: 'The sealed thumbnail of a photo, video or document.',
    params: byId,
    response: thumbnailSchema,
  },
  setThumbnail: {
    method: 'PUT',
    path: '/items/:id/thumbnail',
    addsData: true,
    access: 'owner',
    summary: 'Store an item’s one thumbnail. The item, its packages and its links stay as they are.',
    params: byId,
    body: thumbnailSchema,
  },
  setFirstLine: {
    method: 'PUT',
    path: '/items/:id/first-line',
    addsData: true,
    access: 'owner',
    summary: 'Store the sealed first line of one version of a message that was uploaded without it.',
    params: byId,
    body: z.object({ versionId: idSchema, encFirstLine }),
  },
  renameItem: {
    method: 'PATCH',
    path: '/items/:id',
    access: 'owner',
    summary: 'Change the title.',
    params: byId,
    body: z.object({ encTitle }),
    response: itemRowSchema,
  },
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    access: 'owner',
    summary:
      'Delete an item from the vault, its packages and every link. Refused for the last item of a live package.',
    params: byId,
  },
} as const satisfies Record<string, Route>;
