import { isRefusal } from '@sealpost/contract';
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
import { packages } from '../../features/packages/tables';
import type { Job } from '../../platform/feature';
import { later, MINUTE } from '../../platform/time';
import { forgetChangesOf } from './changes';
import { eraseBulk, isBulky } from './erase-bulk';

type Eraser = 'owner' | 'operator' | undefined;

/** The last transaction, and for most accounts the only one. */
const eraseRest = (context: Context, ownerId: string, by: Eraser): Promise<void> =>
  withOwner(context, ownerId, async (tx, owner) => {
    const theirItems = tx.select({ id: items.id }).from(items).where(eq(items.ownerId, ownerId));
    await discardVersions(context, tx, inArray(itemVersions.itemId, theirItems));
    await endCode(tx, signInSubject(owner.email));
    await endAllSessions(context, tx, ownerId);
    if (by) await tellOfChange(context, tx, `erased-by-${by}`, owner);
    await tx.delete(users).where(eq(users.id, ownerId));
    await forgetChangesOf(tx, ownerId);
  });

/** Sees an erasure through if the process that began it has died. */
export const finishErasing: Job<{ ownerId: string; by: Eraser }> = {
  name: 'finish-erasing',
  batchSize: 1,
  concurrency: 1,
  runsWhileHeld: true,
  async run(context, batch) {
    for (const { ownerId, by } of batch) await eraseInPieces(context, ownerId, by);
  },
};

async function eraseInPieces(context: Context, ownerId: string, by: Eraser): Promise<void> {
  try {
    await eraseBulk(context, ownerId);
    await eraseRest(context, ownerId, by);
  } catch (error) {
    // The job usually finds that the request has finished.
    if (!isRefusal(error, 'not_found')) throw error;
  }
}

/**
 * Removes every row of an account, and with them its links. Its blobs are queued for removal as their rows go.
 * The owner is mailed who it was done `by`; leave that out when they have been told already.
 */
export async function eraseAccount(context: Context, ownerId: string, by?: Eraser): Promise<void> {
  if (!(await isBulky(context.db, ownerId))) return eraseRest(context, ownerId, by);
  // In one transaction it would hold up an embedded database for many seconds. From this commit on it cannot be left half done.
  await withOwner(context, ownerId, async (tx) => {
    await tx.update(packages).set({ nextDueAt: null, remindAt: null }).where(eq(packages.ownerId, ownerId));
    await context.jobs.add(tx, finishErasing, [{ ownerId, by }], later(context.clock.now(), MINUTE));
  });
  await eraseInPieces(context, ownerId, by);
}
