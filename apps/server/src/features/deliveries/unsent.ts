import type { Unsent } from '@sealpost/contract';
import { and, eq, isNotNull, isNull, notExists, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { mailingEvents } from './history-tables';
import { deliveries, isSend } from './tables';

const countWhere = (...conditions: SQL[]) =>
  sql`count(*) filter (where ${and(...conditions)})`.mapWith(Number);

/** By package, the deliveries that no mail server has taken. An index leads to those, past all that have gone. */
export async function unsentOf(db: Database, ownerId: string, packageIds?: string[]) {
  const { packageId, status, failReason } = deliveries;
  const mails = db
    .select()
    .from(mailingEvents)
    .where(and(eq(mailingEvents.deliveryId, deliveries.id), eq(mailingEvents.kind, 'mailed')));
  const rows = await db
    .select({
      packageId,
      sending: countWhere(eq(status, 'pending'), isNull(failReason)),
      delayed: countWhere(eq(status, 'pending'), isNotNull(failReason)),
      failed: countWhere(eq(status, 'failed')),
      ended: countWhere(eq(status, 'revoked'), notExists(mails)),
    })
    .from(deliveries)
    .where(
      and(
        eq(deliveries.ownerId, ownerId),
        isNull(deliveries.sentAt),
        isSend,
        packageIds && among(packageId, packageIds),
      ),
    )
    .groupBy(packageId);
  return new Map<string, Unsent>(
    rows.flatMap(({ packageId: id, ...counts }) =>
      Object.values(counts).some(Boolean) ? [[id, counts]] : [],
    ),
  );
}
