import { idSchema } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import type { Context, Transaction } from '../../platform/context';
import { type Bounce, bounceCursorSchema } from '../../platform/mail/bounces';
import { OCCASIONS } from '../../platform/mail/courier';
import { readFact, writeFact } from '../../platform/operations/facts';
import { takeLease } from '../../platform/operations/lease';
import { OperatorError } from '../../platform/operator-error';
import { afterBounce } from '../../platform/outbox/retries';
import { lockOwner } from '../accounts/owner-lock';
import { tellOfFailures } from './failure-notice';
import { recordEvents } from './history';
import { isReminder, type LinkMail } from './link-mail';
import { postLinks } from './posting';
import { deliveries } from './tables';

/** A link's Message-ID is `<delivery>.<round>.<occasion>`. Only someone who had the mail knows the first. */
function mailOf({ messageId }: Bounce) {
  const [id, round, named] = messageId.split('.');
  const deliveryId = idSchema.safeParse(id).data;
  const occasion = OCCASIONS.find((one) => one.replace('_', '-') === named);
  return deliveryId && occasion ? { deliveryId, round: Number(round), occasion } : undefined;
}

async function failDelivery(context: Context, tx: Transaction, bounce: Bounce): Promise<void> {
  const named = mailOf(bounce);
  if (!named) return;
  const isIt = eq(deliveries.id, named.deliveryId);
  const [found] = await tx.select({ ownerId: deliveries.ownerId }).from(deliveries).where(isIt);
  if (!found) return;
  await lockOwner(tx, found.ownerId);
  const [before] = await tx.select().from(deliveries).where(isIt);
  // A quick bounce can come before the sending is written down. A code shows that some copy did arrive.
  const isAwaited = before?.status === 'sent' || before?.status === 'pending';
  if (!isAwaited || before.round !== named.round || before.codeEnteredAt || before.occurrence === null)
    return;

  const now = context.clock.now();
  const { failures, retryAt, isFirst } = afterBounce(bounce.outcome, before.failures, now);
  const mail: LinkMail = { ...named, ownerId: before.ownerId, failures };
  if (isReminder(mail)) return;
  const reason = bounce.outcome === 'refused' ? 'address_refused' : 'address_deferred';
  const failed = await tx
    .update(deliveries)
    .set({ status: 'failed', failReason: reason, failures, sentAt: null, expiresAt: null, followUpAt: null })
    .where(isIt)
    .returning();
  await recordEvents(tx, now, [{ ...before, kind: 'failed', reason }]);
  if (retryAt) await context.jobs.add(tx, postLinks, [mail], retryAt);
  if (isFirst || !retryAt) await tellOfFailures(context, tx, failed);
}

/** Fails the deliveries whose mail has come back since the last call. */
export async function takeBounces(context: Context): Promise<void> {
  const { db, courier } = context;
  const endLease = await takeLease(db, 'bounces');
  if (!endLease) return;
  try {
    const stored = await readFact(db, 'bounces_read');
    const report = await courier.bounces(stored ? bounceCursorSchema.parse(JSON.parse(stored)) : undefined);
    if (report.status === 'unreachable') throw new OperatorError(`Bounces cannot be read: ${report.reason}.`);
    if (report.status !== 'read') return;
    // One owner's lock at a time. If a crash has them read again, their deliveries have already failed.
    for (const bounce of report.bounces) await db.transaction((tx) => failDelivery(context, tx, bounce));
    await writeFact(db, 'bounces_read', JSON.stringify(report.cursor));
  } finally {
    await endLease();
  }
}
