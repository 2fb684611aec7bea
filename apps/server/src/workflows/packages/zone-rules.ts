// What a release with new time zone rules does to due times that were worked out under the old ones.
import { upcomingDeliveries, ZONE_DATA_VERSION } from '@sealpost/conditions';
import { and, eq, gt, lt, or } from 'drizzle-orm';
import { lockOwners } from '../../features/accounts/owner-lock';
import { among } from '../../platform/database/many-rows';
import type { Database } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import { HOUR } from '../../platform/time';
import { BATCH, birthDatesFor, factsFor, reschedule } from '../../features/packages/schedule';
import { packages, type StoredPackage } from '../../features/packages/tables';

/** The most that new rules can move a moment, as when a zone crosses the date line. */
const LONGEST_SHIFT_MS = 25 * HOUR;
/** A tree has no more repeats than this, and none of them falls twice within one shift. */
const MOST_REPEATS = 10;

const isOutdated = ({ state, zoneData }: StoredPackage) =>
  state === 'active' && zoneData !== ZONE_DATA_VERSION;

/**
 * New rules can move a repeat that has gone to just after `evaluatedUntil`, where it would go again. It is told
 * from one that is still to go by being too early to be the send that the old rules had next.
 */
export async function settleMovedRepeats(db: Database, rows: StoredPackage[], now: Date) {
  const birthDates = await birthDatesFor(db, rows.filter(isOutdated));
  return rows.map((row) => {
    if (!isOutdated(row)) return row;
    const latest = Math.min(
      Number(row.evaluatedUntil ?? row.activatedAt) + LONGEST_SHIFT_MS,
      Number(row.stuckSince ?? row.nextDueAt ?? Infinity) - LONGEST_SHIFT_MS,
    );
    const moved = upcomingDeliveries(
      row.conditionTree,
      factsFor(row, birthDates, now),
      MOST_REPEATS,
    ).findLast((moment) => moment.getTime() < latest);
    return moved ? { ...row, evaluatedUntil: moved } : row;
  });
}

/** Works due times out again. Chores run at start-up. */
export const followZoneRules: Chore = {
  name: 'follow-zone-rules',
  async run(context) {
    // Two ranges, because an index cannot find what is merely unequal.
    const outdated = and(
      eq(packages.state, 'active'),
      or(lt(packages.zoneData, ZONE_DATA_VERSION), gt(packages.zoneData, ZONE_DATA_VERSION)),
    );
    for (let more = true; more;) {
      more = await context.db.transaction(async (tx) => {
        const found = await tx
          .select({ id: packages.id, ownerId: packages.ownerId })
          .from(packages)
          .where(outdated)
          .limit(BATCH);
        if (found.length === 0) return false;
        await lockOwners(tx, found);
        const rows = await tx
          .select()
          .from(packages)
          .where(and(outdated, among(packages.id, found)));
        await reschedule(context, tx, await settleMovedRepeats(tx, rows, context.clock.now()));
        return true;
      });
    }
  },
};
