// A changed address can mean sealing a thousand packages again. They come in pieces, and take effect together.
import { Refusal, type Reseals } from '@sealpost/contract';
import { and, eq, lt, not, notExists, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { withOwner } from '../../features/accounts/owner-lock';
import { deliveries } from '../../features/deliveries/tables';
import { sameIds } from '../../features/packages/checks';
import { itemsOf } from '../../features/packages/contents';
import { stageItemKeys } from '../../features/packages/item-keys';
import { packageOutlines } from '../../features/packages/rows';
import { packageItemKeys, packages } from '../../features/packages/tables';
import type { Context, Database, Transaction } from '../../platform/context';
import { among, inPortions, insertRows } from '../../platform/database/many-rows';
import type { Chore } from '../../platform/feature';
import { thenRest } from '../../platform/rest';
import { DAY, later } from '../../platform/time';
import { type StagedReseal, stagedReseals } from './tables';

/** How much is taken into memory at once, unless one sealing is more. */
const PAGE_BYTES = 2 * 1024 * 1024;
/** The item keys of this many packages are about a megabyte. */
const KEYS_AT_A_TIME = 10;

/**
 * Stores the item keys now, which are nearly all of a large sealing, so that the change itself has little to write.
 * Until the package's revision rises, it can lose items but gain none. Keys that do not fit stay, to be refused with the change.
 */
async function withKeysStaged(
  tx: Transaction,
  ownerId: string,
  changeId: string,
  reseals: Reseals['reseals'],
) {
  const ids = reseals.map(({ packageId }) => packageId);
  const revisions = new Map(
    (await packageOutlines(tx, ownerId, among(packages.id, ids))).map((row) => [row.id, row.revision]),
  );
  const itemsIn = await itemsOf(tx, ids);
  const isWhole = ({ packageId, revision, fields, sealing }: StagedReseal) =>
    !fields &&
    sealing !== undefined &&
    revision === revisions.get(packageId) &&
    sameIds(
      sealing.items.map(({ itemId }) => itemId),
      itemsIn(packageId).itemIds,
    );
  const whole = new Set(reseals.filter(isWhole));
  await stageItemKeys(tx, changeId, [...whole]);
  return reseals.map((one): StagedReseal =>
    one.sealing && whole.has(one)
      ? { ...one, sealing: { ...one.sealing, items: [] }, keysStaged: true }
      : one,
  );
}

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
      [...(await withKeysStaged(tx, ownerId, changeId, reseals)), ...resends].map((entry) => {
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
): AsyncGenerator<Reseals & { reseals: StagedReseal[] }> {
  const { targetId, entry } = stagedReseals;
  const ofChange = and(eq(stagedReseals.ownerId, ownerId), eq(stagedReseals.changeId, id));
  const sizes = await tx
    .select({ id: targetId, size: sql<number>`pg_column_size(${entry})` })
    .from(stagedReseals)
    .where(ofChange);
  if (sizes.length !== count) throw new Refusal('stale');
  for (const page of inPortions(sizes, PAGE_BYTES)) {
    const rows = await tx
      .delete(stagedReseals)
      .where(and(ofChange, among(targetId, page)))
      .returning({ entry });
    yield {
      reseals: rows.flatMap((row) => ('packageId' in row.entry ? row.entry : [])),
      resends: rows.flatMap((row) => ('deliveryId' in row.entry ? row.entry : [])),
    };
  }
}

/** Deletes, a few at a time, the item keys that are not in force and that no change is waiting with. */
export async function dropUnusedItemKeys(db: Database): Promise<void> {
  const { id, packageId, isCurrent, stagedFor } = packageItemKeys;
  const waiting = db
    .select()
    .from(stagedReseals)
    .where(and(eq(stagedReseals.targetId, packageId), eq(stagedReseals.changeId, stagedFor)));
  const unused = await db
    .select({ id })
    .from(packageItemKeys)
    .where(and(not(isCurrent), notExists(waiting)));
  for (const some of chunk(unused, KEYS_AT_A_TIME))
    await thenRest(() => db.delete(packageItemKeys).where(and(among(id, some), not(isCurrent))));
}

export const forgetStagedReseals: Chore = {
  name: 'forget-staged-reseals',
  async run({ db, clock }) {
    await db.delete(stagedReseals).where(lt(stagedReseals.createdAt, later(clock.now(), -DAY)));
    await dropUnusedItemKeys(db);
  },
};
