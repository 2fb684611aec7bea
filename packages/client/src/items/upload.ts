import { idSchema, newItemSchema, routes } from '@sealpost/contract';
import * as z from 'zod';
import type { Api } from '../http/api';
import type { Contents } from '../vault/contents';

export const UPLOAD_CHUNK_BYTES = 8 * 1024 * 1024;

/** Content on its way to the server. It holds only ciphertext, so it can wait on disk and go while the vault is locked. */
export const uploadSchema = z.object({
  item: newItemSchema,
  /** Set if this is new content for a message: the version that it was made from, and whether the title changes too. */
  edit: z.object({ baseVersionId: idSchema, renames: z.boolean() }).optional(),
});
export type Upload = z.infer<typeof uploadSchema>;

/** Two tabs can each hold an edit of one message, so an edit goes by its version. */
export const uploadIdOf = ({ item, edit }: Upload) => (edit ? item.versionId : item.id);

/** Takes room on the server, and tells how much it already has. Safe to repeat. */
export const reserveUpload = ({ call }: Pick<Api, 'call'>, { item, edit }: Upload) =>
  edit
    ? call(routes.createItemVersion, {
        params: { id: item.id },
        body: { ...item, baseVersionId: edit.baseVersionId },
      })
    : call(routes.createItem, { body: item });

/** Whether the vault shows that the server has all of it. */
export function hasArrived({ item, edit }: Upload, { itemsById }: Contents): boolean {
  const stored = itemsById.get(item.id);
  return edit ? stored?.versionId === item.versionId : stored?.uploaded === true;
}
