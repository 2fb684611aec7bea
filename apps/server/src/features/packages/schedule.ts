import { birthdayPeopleIn, upcomingDeliveries, ZONE_DATA_VERSION } from '@sealpost/conditions';
import { type BirthDates, factsAt, isFinished, isLive } from '@sealpost/contract';
import { among, updateRows } from '../../platform/database/many-rows';
import type { Context, Database, Transaction } from '../../platform/context';
import { people } from '../people/tables';
import { nextReminderAt } from './reminders';
import { packages, type StoredPackage } from './tables';

/** Few enough that the embedded database, which does one thing at a time, keeps no request waiting long. */
export const BATCH = 100;

/** Only for activated packages, whose trees are known to name their owner's own people. */
export async function birthDatesFor(db: Database, rows: StoredPackage[]): Promise<BirthDates> {
  const ids = rows.flatMap(({ conditionTree }) => birthdayPeopleIn(conditionTree));
  if (ids.length === 0) return {};
  const found = await db
    .select({ id: people.id, birthDate: people.birthDate })
    .from(people)
    .where(among(people.id, ids));
  return Object.fromEntries(found.map(({ id, birthDate }) => [id, birthDate]));
}

/** The columns that `scheduled` sets. */
export const SCHEDULE = ['nextDueAt', 'stuckSince', 'zoneData', 'remindAt'] as const;

/** The package with the moments at which the scheduler must next look at it. */
export function scheduled(row: StoredPackage, birthDates: BirthDates, now: Date): StoredPackage {
  // One that is due stays so, since only the reminders' own duty tells of it.
  const remindAt = row.remindAt && row.remindAt <= now ? row.remindAt : nextReminderAt(row, birthDates, now);
  if (row.state !== 'active') return { ...row, remindAt, nextDueAt: null, stuckSince: null };
  const facts = factsAt(row, birthDates, now);
  const [next = isFinished(row, facts) ? now : null] = upcomingDeliveries(row.conditionTree, facts, 1);
  return { ...row, remindAt, nextDueAt: next, stuckSince: null, zoneData: ZONE_DATA_VERSION };
}

export async function reschedule(context: Context, tx: Transaction, rows: StoredPackage[]): Promise<void> {
  const birthDates = await birthDatesFor(
    tx,
    rows.filter(({ state }) => isLive(state)),
  );
  const now = context.clock.now();
  await updateRows(
    tx,
    packages,
    ['evaluatedUntil', ...SCHEDULE],
    rows.map((row) => scheduled(row, birthDates, now)),
  );
}

/** Records where the wait after a reported death stands. The death condition counts only once `confirmed`. */
export async function recordDeathWait(
  context: Context,
  tx: Transaction,
  packageIds: string[],
  { quorumAt, confirmed }: { quorumAt: Date | null; confirmed: boolean },
): Promise<void> {
  if (packageIds.length === 0) return;
  const rows = await tx
    .update(packages)
    .set({ quorumAt, deathConfirmed: confirmed })
    .where(among(packages.id, packageIds))
    .returning();
  await reschedule(context, tx, rows);
}
