import { sql } from 'drizzle-orm';
import { among } from '../../platform/database/many-rows';
import type { Context, Transaction } from '../../platform/context';
import type { Occasion } from '../../platform/mail/courier';
import { queueLinkMail } from './posting';
import { deliveries, links } from './tables';

/** Begins a new round: a new link goes out, with a new expiry. */
export async function mailAgain(
  context: Context,
  tx: Transaction,
  rows: { id: string }[],
  occasion: Occasion,
): Promise<void> {
  if (rows.length === 0) return;
  // A link that expired can still ask for another, in case the renewal's mail is lost.
  const isRenewal = occasion === 'renewal';
  if (!isRenewal) await tx.delete(links).where(among(links.deliveryId, rows));
  const restarted = await tx
    .update(deliveries)
    .set({
      status: 'pending',
      round: sql`${deliveries.round} + 1`,
      failures: 0,
      failReason: null,
      sentAt: null,
      codeEnteredAt: null,
      expiresAt: null,
      renewsAt: null,
      followUpAt: null,
      ...(!isRenewal && { openedAt: null }),
    })
    .where(among(deliveries.id, rows))
    .returning();
  await queueLinkMail(context, tx, restarted, occasion);
}
