import { isLive, type Verification } from '@sealpost/contract';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { packages } from '../packages/tables';
import { liveLinksOf } from './sent';
import { earliestEnd, isEnded, isOpen } from './stages';
import { reports } from './tables';

/** An owner's reports, newest first, as their app sees them. */
export async function verificationRows(db: Database, ownerId: string, now: Date): Promise<Verification[]> {
  const found = await db
    .select({ report: reports, packageState: packages.state, liveLinks: liveLinksOf(db) })
    .from(reports)
    .innerJoin(packages, eq(packages.id, reports.packageId))
    .where(eq(reports.ownerId, ownerId))
    .orderBy(desc(reports.startedAt), reports.id);
  return found.map(({ report, packageState, liveLinks }) => {
    const { id, packageId, stage, quorum, confirmedBy, deniedBy, startedAt, waitingUntil } = report;
    return {
      id,
      packageId,
      state: stage === 'confirmed' || stage === 'rejected' || stage === 'cancelled' ? stage : 'open',
      quorum,
      confirmedBy,
      deniedBy,
      startedAt: startedAt.toISOString(),
      waitingUntil: waitingUntil && earliestEnd(report, now).toISOString(),
      cancellable: !isEnded(report) && isLive(packageState),
      earliestEnd: isOpen(report) && stage !== 'gathering' ? earliestEnd(report, now).toISOString() : null,
      sends: report.sends.length,
      liveLinks,
      cancelledAt: report.cancelledAt?.toISOString() ?? null,
      awaitsReview: report.awaitsReview,
    };
  });
}
