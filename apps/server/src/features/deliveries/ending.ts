import type { EndReason } from '@sealpost/contract';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../platform/context';
import { itemVersions } from '../items/tables';
import { recordEvents } from './history';
import { dropWraps } from './snapshots';
import { deliveries, deliveryWraps, links, snapshotItems } from './tables';

interface Ending {
  reason: EndReason;
  at: Date;
}

/** Ends these deliveries' links and queued mail, and deletes their envelopes. The owner can still resend. */
export async function revokeDeliveries(
  tx: Transaction,
  where: SQL | undefined,
  { reason, at }: Ending,
): Promise<void> {
  const ids = tx.select({ id: deliveries.id }).from(deliveries).where(where);
  await tx.delete(links).where(inArray(links.deliveryId, ids));
  await tx.update(deliveryWraps).set({ envelope: null }).where(inArray(deliveryWraps.id, ids));
  const ended = await tx
    .update(deliveries)
    .set({ status: 'revoked', failReason: null, renewsAt: null, round: sql`${deliveries.round} + 1` })
    .where(and(where, ne(deliveries.status, 'revoked')))
    .returning({ id: deliveries.id, round: deliveries.round });
  await recordEvents(
    tx,
    at,
    ended.map((row) => ({ ...row, kind: 'ended', reason })),
  );
}

/** Revokes deliveries for good, dropping their wraps. Their histories remain. */
export async function endDeliveries(tx: Transaction, where: SQL | undefined, ending: Ending): Promise<void> {
  await revokeDeliveries(tx, where, ending);
  await dropWraps(tx, where);
}

/** True of a delivery that holds this item and meets `also`, a condition on its wraps. */
export function holds(db: Database, itemId: string, also?: SQL): SQL {
  const snapshotIds = db
    .select({ id: snapshotItems.snapshotId })
    .from(snapshotItems)
    .innerJoin(itemVersions, eq(itemVersions.id, snapshotItems.versionId))
    .where(eq(itemVersions.itemId, itemId));
  const holders = db
    .select({ id: deliveryWraps.id })
    .from(deliveryWraps)
    .where(and(inArray(deliveryWraps.snapshotId, snapshotIds), also));
  return inArray(deliveries.id, holders);
}

/** True of a delivery that holds this item and nothing else. */
export const holdsOnly = (db: Database, itemId: string): SQL =>
  holds(db, itemId, eq(db.$count(snapshotItems, eq(snapshotItems.snapshotId, deliveryWraps.snapshotId)), 1));
