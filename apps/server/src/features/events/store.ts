import { and, eq, ne } from 'drizzle-orm';
import type { Context, Database, Transaction } from '../../platform/context';
import { reschedule } from '../packages/schedule';
import { packages } from '../packages/tables';
import { confirmedEvents } from './holds';
import { type EventReport, eventReports } from './tables';

export interface EventMove {
  /** Absent for a new report. */
  before?: EventReport;
  after: EventReport;
}

export const standingEvents = (db: Database, ownerId: string, packageId?: string): Promise<EventReport[]> =>
  db
    .select()
    .from(eventReports)
    .where(
      and(
        eq(eventReports.ownerId, ownerId),
        ne(eventReports.stage, 'cancelled'),
        packageId === undefined ? undefined : eq(eventReports.packageId, packageId),
      ),
    )
    .orderBy(eventReports.startedAt, eventReports.id);

export async function storeReport(tx: Transaction, report: EventReport): Promise<void> {
  await tx.insert(eventReports).values(report).onConflictDoUpdate({ target: eventReports.id, set: report });
}

/** Stores reports, and tells their packages where they now stand. */
export async function storeEventMoves(context: Context, tx: Transaction, moves: EventMove[]): Promise<void> {
  for (const { after } of moves) {
    await storeReport(tx, after);
    const events = confirmedEvents(await standingEvents(tx, after.ownerId, after.packageId));
    const rows = await tx
      .update(packages)
      .set({ events })
      .where(eq(packages.id, after.packageId))
      .returning();
    await reschedule(context, tx, rows);
  }
}
