import { eq, inArray } from 'drizzle-orm';
import { emailCodes } from '../codes/tables';
import type { Context } from '../context';
import { discardVersions } from '../items/discard';
import { items, itemVersions } from '../items/tables';
import { withOwner } from './owner-lock';
import { signInSubject } from './sign-in';
import { users } from './tables';

/** Removes every row of an account, and with them its links. Its blobs are queued for removal in the same commit. */
export const eraseAccount = (context: Context, ownerId: string): Promise<void> =>
  withOwner(context, ownerId, async (tx, owner) => {
    const theirItems = tx.select({ id: items.id }).from(items).where(eq(items.ownerId, ownerId));
    await discardVersions(context, tx, inArray(itemVersions.itemId, theirItems));
    await tx.delete(emailCodes).where(eq(emailCodes.subject, signInSubject(owner.email)));
    await tx.delete(users).where(eq(users.id, ownerId));
  });
