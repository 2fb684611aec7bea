// What a report has sent, and taking that back.
import { and, eq, ne, sql } from 'drizzle-orm';
import { withOwner } from '../accounts/owner-lock';
import type { Context, Database, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { revokeDeliveries } from '../deliveries/ending';
import { deliveries } from '../deliveries/tables';
import { reports } from './tables';

const isSentByReport = and(
  eq(deliveries.packageId, reports.packageId),
  sql`${deliveries.occurrence} = any(${reports.sends})`,
);
const isUnrevoked = ne(deliveries.status, 'revoked');

/** Call it when a package whose wait is over has just gone. */
export async function noteSend(tx: Transaction, sent: { id: string; occurrence: number }): Promise<void> {
  await tx
    .update(reports)
    .set({ sends: sql`array_append(${reports.sends}, ${sent.occurrence})` })
    .where(and(eq(reports.packageId, sent.id), eq(reports.stage, 'confirmed')));
}

/** A column for a query on reports. */
export const liveLinksOf = (db: Database) => db.$count(deliveries, and(isSentByReport, isUnrevoked));

export async function addressesSentTo(db: Database, senders: { id: string }[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ address: deliveries.address })
    .from(reports)
    .innerJoin(deliveries, isSentByReport)
    .where(among(reports.id, senders))
    .orderBy(deliveries.address);
  return rows.map(({ address }) => address);
}

/** The caller holds the owner's lock. */
export async function revokeSentBy(
  { clock }: Context,
  tx: Transaction,
  senders: { id: string }[],
): Promise<void> {
  const sent = await tx
    .select({ id: deliveries.id })
    .from(reports)
    .innerJoin(deliveries, and(isSentByReport, isUnrevoked))
    .where(among(reports.id, senders));
  if (sent.length > 0)
    await revokeDeliveries(tx, among(deliveries.id, sent), { reason: 'revoked', at: clock.now() });
}

/** A report that has been reviewed is left alone, so that a repeat cannot revoke what the owner has since resent. */
export const reviewReports = (
  context: Context,
  ownerId: string,
  { reportIds, revoke }: { reportIds: string[]; revoke: boolean },
) =>
  withOwner(context, ownerId, async (tx) => {
    const reviewed = await tx
      .update(reports)
      .set({ awaitsReview: false })
      .where(and(eq(reports.ownerId, ownerId), eq(reports.awaitsReview, true), among(reports.id, reportIds)))
      .returning({ id: reports.id });
    if (revoke && reviewed.length > 0) await revokeSentBy(context, tx, reviewed);
  });
