// What a list shows of an item's content. It is made from the content and can be made again, so storing it is no
// change to the item: `updatedAt` stays, and no package or device takes it for an edit.
import { Refusal } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import { withOwner } from '../accounts/owner-lock';
import { findItem } from './rows';
import { items, itemVersions, thumbnails } from './tables';

export async function thumbnailOf(db: Database, ownerId: string, id: string) {
  const [found] = await db
    .select({ encThumbnail: thumbnails.encThumbnail })
    .from(thumbnails)
    .innerJoin(items, eq(items.id, thumbnails.itemId))
    .where(and(eq(items.ownerId, ownerId), eq(items.id, id)));
  if (!found) throw new Refusal('not_found');
  return found;
}

export const setThumbnail = (context: Context, ownerId: string, itemId: string, encThumbnail: string) =>
  withOwner(context, ownerId, async (tx) => {
    await findItem(tx, ownerId, itemId);
    // Changes nothing, but has the item's row sent to the owner's other devices again.
    await tx.update(items).set({ ownerId }).where(eq(items.id, itemId));
    await tx
      .insert(thumbnails)
      .values({ itemId, encThumbnail })
      .onConflictDoUpdate({ target: thumbnails.itemId, set: { encThumbnail } });
  });

/** If the message has been edited meanwhile, the line goes to the version that it was taken from, or nowhere. */
export const setFirstLine = (
  context: Context,
  ownerId: string,
  itemId: string,
  { versionId, encFirstLine }: { versionId: string; encFirstLine: string },
) =>
  withOwner(context, ownerId, async (tx) => {
    await findItem(tx, ownerId, itemId);
    await tx
      .update(itemVersions)
      .set({ encFirstLine })
      .where(and(eq(itemVersions.itemId, itemId), eq(itemVersions.id, versionId)));
  });
