import { openRecord, type Key } from '@sealpost/sealing';
import * as z from 'zod';

const itemMetaSchema = z.object({
  /** As the owner's device named it. Empty for a message. */
  fileName: z.string(),
  mimeType: z.string(),
  /** The day on which this version of a message was written, where its writer was. */
  writtenOn: z.string().optional(),
});

export type ItemMeta = z.infer<typeof itemMetaSchema>;

export const openItemTitle = (itemKey: Key, item: { id: string; encTitle: string }): string =>
  openRecord(itemKey, 'item-title', item.id, item.encTitle, z.string());

export const openItemMeta = (itemKey: Key, item: { id: string; encMeta: string }): ItemMeta =>
  openRecord(itemKey, 'item-meta', item.id, item.encMeta, itemMetaSchema);
