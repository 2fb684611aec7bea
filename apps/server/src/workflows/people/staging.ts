// A changed address can mean sealing a thousand packages again. They come in pieces, and take effect together.
import { Refusal, type Reseals } from '@sealpost/contract';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import { deliveries } from '../../features/deliveries/tables';
import { packages } from '../../features/packages/tables';
import type { Context, Transaction } from '../../platform/context';
import { among, insertRows } from '../../platform/database/many-rows';
import type { Chore } from '../../platform/feature';
import { DAY, later } from '../../platform/time';
import { stagedReseals } from './tables';

/** How many sealings are in memory at once. One can be a few megabytes. */
const PAGE = 10;

export const stageReseals = (
  context: Context,
  ownerId: string,
  changeId: string,
  { reseals, resends }: Reseals,
) =>
  withOwner(context, ownerId, async (tx) => {
    const ownedIn = (table: typeof packages | typeof deliveries, ids: string[]) =>
      tx.$count(table, and(eq(table.ownerId, ownerId), among(table.id, ids)));
    const packageIds = reseals.map(({ packageId }) => packageId);
    const deliveryIds = resends.map(({ deliveryId }) => deliveryId);
    const owned = (await ownedIn(packages, packageIds)) + (await ownedIn(deliveries, deliveryIds));
    const targetIds = new Set([...packageIds, ...deliveryIds]);
    if (owned !== reseals.length + resends.length || owned !== targetIds.size) throw new Refusal('not_found');

    await tx
      .delete(stagedReseals)
      .where(and(eq(stagedReseals.ownerId, ownerId), among(stagedReseals.targetId, [...targetIds])));
    const createdAt = context.clock.now();
    await insertRows(
      tx,
      stagedReseals,
      [...reseals, ...resends].map((entry) => {
        const targetId = 'packageId' in entry ? entry.packageId : entry.deliveryId;
        return { ownerId, targetId, changeId, entry, createdAt };
      }),
    );
  });

/** Takes out what was sent ahead, a few at a time. Refuses if any of it has been replaced or dropped since. */
export async function* takeStaged(
  tx: Transaction,
  ownerId: string,
  { id, count }: { id: string; count: number },
): AsyncGenerator<Reseals> {
  const { targetId, entry } = stagedReseals;
  const ofChange = and(eq(stagedReseals.ownerId, ownerId), eq(stagedReseals.changeId, id));
  if ((await tx.$count(stagedReseals, ofChange)) !== count) throw new Refusal('stale');
  for (let taken = 0; taken < count; taken += PAGE) {
    const page = tx.select({ targetId }).from(stagedReseals).where(ofChange).limit(PAGE);
    const rows = await tx
      .delete(stagedReseals)
      .where(and(ofChange, inArray(targetId, page)))
      .returning({ entry });
    yield {
      reseals: rows.flatMap((row) => ('packageId' in row.entry ? row.entry : [])),
      resends: rows.flatMap((row) => ('deliveryId' in row.entry ? row.entry : [])),
    };
  }
}

export const forgetStagedReseals: Chore = {
  name: 'forget-staged-reseals',
  async run({ db, clock }) {
    await db.delete(stagedReseals).where(lt(stagedReseals.createdAt, later(clock.now(), -DAY)));
  },
};
