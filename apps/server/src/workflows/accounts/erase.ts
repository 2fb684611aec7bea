import { eq, inArray } from 'drizzle-orm';
import { emailCodes } from '../../features/accounts/code-tables';
import type { Context } from '../../platform/context';
import { discardVersions } from '../../features/items/discard';
import { items, itemVersions } from '../../features/items/tables';
import { withOwner } from '../../features/accounts/owner-lock';
import { signInSubject } from '../../features/accounts/sign-in';
import { users } from '../../features/accounts/tables';

/** Removes every row of an account, and with them its links. Its blobs are queued for removal in the same commit. */
export const eraseAccount = (context: Context, ownerId: string): Promise<void> =>
  withOwner(context, ownerId, async (tx, owner) => {
    const theirItems = tx.select({ id: items.id }).from(items).where(eq(items.ownerId, ownerId));
    await discardVersions(context, tx, inArray(itemVersions.itemId, theirItems));
    await tx.delete(emailCodes).where(eq(emailCodes.subject, signInSubject(owner.email)));
    await tx.delete(users).where(eq(users.id, ownerId));
  });
