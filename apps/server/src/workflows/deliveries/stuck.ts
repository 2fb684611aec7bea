import { and, eq, isNotNull } from 'drizzle-orm';
import type { Job } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { lockOwners } from '../../features/accounts/owner-lock';
import { tellOfSilence } from './link-notices';
import { deliveries } from '../../features/deliveries/tables';

/** Queued when a code is first entered for a link. It tells the owner if the package has still not opened. */
export const checkStuck: Job<{ ownerId: string; id: string; round: number }> = {
  name: 'check-stuck',
  batchSize: 100,
  concurrency: 1,
  run: (context, batch) =>
    context.db.transaction(async (tx) => {
      await lockOwners(tx, batch);
      const unopened = await tx
        .select()
        .from(deliveries)
        .where(
          and(
            among(deliveries.id, batch),
            eq(deliveries.status, 'sent'),
            isNotNull(deliveries.codeEnteredAt),
          ),
        );
      const stuck = unopened.filter((row) =>
        batch.some(({ id, round }) => id === row.id && round === row.round),
      );
      await tellOfSilence(context, tx, 'link_stuck', stuck);
    }),
};
