// What a release with new time zone rules does to due times that were worked out under the old ones.
import { upcomingDeliveries, ZONE_DATA_VERSION } from '@sealpost/conditions';
import { type BirthDates, factsAt } from '@sealpost/contract';
import { and, eq, gt, lt, or } from 'drizzle-orm';
import { lockOwners } from '../accounts/owner-lock';
import { among } from '../../platform/database/many-rows';
import type { Chore } from '../../platform/feature';
import { HOUR } from '../../platform/time';
import { BATCH, birthDatesFor, reschedule } from './schedule';
import { packages, type StoredPackage } from './tables';

/** The most that new rules can move a moment, as when a zone crosses the date line. */
const LONGEST_SHIFT_MS = 25 * HOUR;
/** A tree has no more repeats than this, and none of them falls twice within one shift. */
const MOST_REPEATS = 10;

/**
 * Keeps a repeat that has gone from going again. Say it went at 09:00 on 1 June, and the new rules put that moment
 * an hour later: it now looks due. But the old rules had 8 June next, so anything over a shift before that has gone.
 */
export function settleMovedRepeats<Row extends StoredPackage>(
  row: Row,
  birthDates: BirthDates,
  now: Date,
): Row {
  if (row.state !== 'active' || row.zoneData === ZONE_DATA_VERSION) return row;
  const latest = Math.min(
    Number(row.evaluatedUntil ?? row.activatedAt) + LONGEST_SHIFT_MS,
    Number(row.stuckSince ?? row.nextDueAt ?? Infinity) - LONGEST_SHIFT_MS,
  );
  const moved = upcomingDeliveries(row.conditionTree, factsAt(row, birthDates, now), MOST_REPEATS).findLast(
    (moment) => moment.getTime() < latest,
  );
  return moved ? { ...row, evaluatedUntil: moved } : row;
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
        const birthDates = await birthDatesFor(tx, rows);
        await reschedule(
          context,
          tx,
          rows.map((row) => settleMovedRepeats(row, birthDates, context.clock.now())),
        );
        return true;
      });
    }
  },
};
