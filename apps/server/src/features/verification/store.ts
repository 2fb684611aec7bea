import { getTableColumns, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Context, Transaction } from '../../platform/context';
import { recordDeathWait } from '../packages/schedule';
import { DAY, later } from '../../platform/time';
import { reports, type Report } from './tables';

const waitOf = (report: Report | undefined) => ({
  quorumAt: report?.waitingUntil ? later(report.waitingUntil, -report.waitingDays * DAY) : null,
  confirmed: report?.stage === 'confirmed',
});

const asInserted = Object.fromEntries(
  Object.entries(getTableColumns(reports)).map(([key, { name }]) => [
    key,
    sql`excluded.${sql.identifier(name)}`,
  ]),
);

export interface ReportMove {
  /** Absent for a new report. */
  before?: Report;
  after: Report;
}

export async function storeReports(tx: Transaction, moves: ReportMove[]): Promise<void> {
  if (moves.length === 0) return;
  await tx
    .insert(reports)
    .values(moves.map(({ after }) => after))
    .onConflictDoUpdate({ target: reports.id, set: asInserted });
}

/** Tells packages where their waits now stand. A change to a package needs none of this: it works that out itself. */
export async function passOnWaits(context: Context, tx: Transaction, moves: ReportMove[]): Promise<void> {
  // Reports move together, so most come to the same wait. A package with two moves is left with its last.
  const waits = new Map<string, ReturnType<typeof waitOf>>();
  for (const { before, after } of moves) {
    if (!isDeepStrictEqual(waitOf(before), waitOf(after))) waits.set(after.packageId, waitOf(after));
  }
  for (const wait of [...waits.values()]) {
    const packageIds = [...waits.keys()].filter((id) => isDeepStrictEqual(waits.get(id), wait));
    packageIds.forEach((id) => waits.delete(id));
    await recordDeathWait(context, tx, packageIds, wait);
  }
}
