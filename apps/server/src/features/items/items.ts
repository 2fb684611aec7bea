import { Refusal } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { withOwner } from '../accounts/owner-lock';
import type { Context } from '../../platform/context';
import type { BlobReply } from '../../platform/http/blob-reply';
import { findItem, isComplete, itemRow } from './rows';
import { items } from './tables';

export async function blobOf({ db }: Context, ownerId: string, id: string): Promise<BlobReply> {
  const { version } = await findItem(db, ownerId, id);
  if (!isComplete(version)) throw new Refusal('not_found', {}, 'This item has not finished uploading.');
  return version;
}

export const renameItem = (context: Context, ownerId: string, id: string, encTitle: string) =>
  withOwner(context, ownerId, async (tx) => {
    const stored = await findItem(tx, ownerId, id);
    const changes = { encTitle, updatedAt: context.clock.now() };
    await tx.update(items).set(changes).where(eq(items.id, id));
    return itemRow({ ...stored, item: { ...stored.item, ...changes } });
  });
