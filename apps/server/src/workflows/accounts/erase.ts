import { eq, inArray } from 'drizzle-orm';
import { endCode } from '../../features/accounts/codes';
import type { Context } from '../../platform/context';
import { discardVersions } from '../../features/items/discard';
import { items, itemVersions } from '../../features/items/tables';
import { withOwner } from '../../features/accounts/owner-lock';
import { tellOfChange } from '../../features/accounts/security-mail';
import { endAllSessions } from '../../features/accounts/sessions';
import { signInSubject } from '../../features/accounts/sign-in';
import { users } from '../../features/accounts/tables';
import { forgetChangesOf } from './changes';

/**
 * Removes every row of an account, and with them its links. Its blobs are queued for removal in the same commit.
 * The owner is mailed who it was done `by`; leave that out when they have been told already.
 */
export const eraseAccount = (context: Context, ownerId: string, by?: 'owner' | 'operator'): Promise<void> =>
  withOwner(context, ownerId, async (tx, owner) => {
    const theirItems = tx.select({ id: items.id }).from(items).where(eq(items.ownerId, ownerId));
    await discardVersions(context, tx, inArray(itemVersions.itemId, theirItems));
    await endCode(tx, signInSubject(owner.email));
    await endAllSessions(context, tx, ownerId);
    if (by) await tellOfChange(context, tx, `erased-by-${by}`, owner);
    await tx.delete(users).where(eq(users.id, ownerId));
    await forgetChangesOf(tx, ownerId);
  });
