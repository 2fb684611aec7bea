import { MAX_DELETION_PROOFS, routes } from '@sealpost/contract';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { deletionProofs } from './deletion-tables';
import { withOwner } from './owner-lock';

const { id, ownerId, proof, sequence } = deletionProofs;

export const deletionProofsFeature: Feature = {
  routes: [
    serve(routes.addDeletionProof, (context, { session, body }) =>
      withOwner(context, session.ownerId, async (tx, owner) => {
        const own = eq(ownerId, owner.id);
        await tx
          .insert(deletionProofs)
          .values({ ...body, ownerId: owner.id })
          .onConflictDoNothing();
        const firstTooOld = tx
          .select({ sequence })
          .from(deletionProofs)
          .where(own)
          .orderBy(desc(sequence))
          .offset(MAX_DELETION_PROOFS)
          .limit(1);
        await tx.delete(deletionProofs).where(and(own, lte(sequence, firstTooOld)));
      }),
    ),
    serve(routes.listDeletionProofs, async ({ db }, { session }) => ({
      proofs: await db.select({ id, proof }).from(deletionProofs).where(eq(ownerId, session.ownerId)),
    })),
  ],
};
