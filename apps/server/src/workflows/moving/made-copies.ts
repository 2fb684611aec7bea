import { type MadeCopy, Refusal } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { storeOwner } from '../../features/accounts/account';
import { withOwner } from '../../features/accounts/owner-lock';
import { people } from '../../features/people/tables';
import type { Context } from '../../platform/context';

export const noteVaultCopy = (context: Context, ownerId: string, vaultCopy: MadeCopy) =>
  withOwner(context, ownerId, async (tx, owner) => {
    await storeOwner(tx, owner, { vaultCopy });
  });

/** No edit of the person, so their revision stays. */
export const noteSealedCopy = (context: Context, ownerId: string, id: string, sealedCopy: MadeCopy) =>
  withOwner(context, ownerId, async (tx) => {
    const noted = await tx
      .update(people)
      .set({ sealedCopy })
      .where(and(eq(people.ownerId, ownerId), eq(people.id, id)))
      .returning({ id: people.id });
    if (noted.length === 0) throw new Refusal('not_found');
  });
