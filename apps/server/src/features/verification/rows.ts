import { isLive, type Verification } from '@sealpost/contract';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { packages } from '../packages/tables';
import { earliestEnd, isEnded } from './stages';
import { reports } from './tables';

/** An owner's reports, newest first, as their app sees them. */
export async function verificationRows(db: Database, ownerId: string, now: Date): Promise<Verification[]> {
  const found = await db
    .select({ report: reports, packageState: packages.state })
    .from(reports)
    .innerJoin(packages, eq(packages.id, reports.packageId))
    .where(eq(reports.ownerId, ownerId))
    .orderBy(desc(reports.startedAt), reports.id);
  return found.map(({ report, packageState }) => {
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
    };
  });
}
