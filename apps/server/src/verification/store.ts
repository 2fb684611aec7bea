import type { Context, Transaction } from '../context';
import { recordDeathWait } from '../packages/schedule';
import { DAY, later } from '../time';
import { reports, type Report } from './tables';

const waitOf = (report: Report | undefined) => ({
  quorumAt: report?.waitingUntil ? later(report.waitingUntil, -report.waitingDays * DAY) : null,
  confirmed: report?.stage === 'confirmed',
});

/** The one place that writes a report, so that its package never believes anything else. */
export async function storeReport(
  context: Context,
  tx: Transaction,
  before: Report | undefined,
  after: Report,
) {
  await tx.insert(reports).values(after).onConflictDoUpdate({ target: reports.id, set: after });
  const [was, is] = [waitOf(before), waitOf(after)];
  if (was.confirmed !== is.confirmed || was.quorumAt?.getTime() !== is.quorumAt?.getTime()) {
    await recordDeathWait(context, tx, [after.packageId], is);
  }
}
