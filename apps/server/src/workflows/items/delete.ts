import { eq } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import { discardVersions } from '../../features/items/discard';
import { findItem } from '../../features/items/rows';
import { items, itemVersions } from '../../features/items/tables';
import type { Context } from '../../platform/context';
import { detachItem } from '../packages/dependents';

export const deleteItem = (context: Context, ownerId: string, id: string) =>
  withOwner(context, ownerId, async (tx) => {
    await findItem(tx, ownerId, id);
    await detachItem(tx, ownerId, id, context.clock.now());
    await discardVersions(context, tx, eq(itemVersions.itemId, id));
    await tx.delete(items).where(eq(items.id, id));
  });
