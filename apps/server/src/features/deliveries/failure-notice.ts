import type { FailReason } from '@sealpost/contract';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import { among } from '../../platform/database/many-rows';
import type { Context, Transaction } from '../../platform/context';
import { defineOwnerMail } from '../accounts/owner-mail';
import { notifyOwner } from '../accounts/notices';
import { mournedAmong } from '../packages/mourned';
import { packages } from '../packages/tables';
import { later, MINUTE } from '../../platform/time';
import { deliveries, isSend, type StoredDelivery } from './tables';
import { noteTroubles } from '../deputies/troubles';

const EXPLANATIONS: Record<FailReason, string> = {
  address_refused: 'the address was refused, so it may be mistyped or closed',
  address_deferred: 'the mailbox is not taking mail just now, so we try once a day for 30 days',
  mail_server_down: 'our own mail could not get out, so we keep trying every hour',
  mail_stopped: 'its reader has asked for no more mail from you',
  item_damaged: 'something in it is damaged on our server, so it waits until that is mended',
  envelope_unusable: 'the sealed link could not be read, so please duplicate the package and send the copy',
};

const failureMail = defineOwnerMail('delivery-failed', async ({ db }, ownerId) => {
  const failed = await db
    .selectDistinct({ address: deliveries.address, reason: deliveries.failReason })
    .from(deliveries)
    .where(and(eq(deliveries.ownerId, ownerId), eq(deliveries.status, 'failed'), isSend))
    .orderBy(deliveries.address);
  // After a death it is deputies who are told.
  if (failed.length === 0 || (await mournedAmong(db, [ownerId])).size > 0) return null;
  return {
    subject: 'A package could not be delivered',
    blocks: [
      'A package of yours was due, but its email has not reached everyone:',
      {
        list: failed.map(
          ({ address, reason }) => `${address}: ${EXPLANATIONS[reason ?? 'mail_server_down']}.`,
        ),
      },
      'Nothing is lost. Correct an address under People and the package goes there by itself, or choose Resend under Activity.',
    ],
  };
});

/** The failures of one send come within moments of each other, and make one notice. */
const QUIET_MINUTES = 30;

export async function tellOfFailures(
  context: Context,
  tx: Transaction,
  failed: StoredDelivery[],
): Promise<void> {
  if (failed.length === 0) return;
  const now = context.clock.now();
  await noteTroubles(tx, failed, now);
  const untold = await tx
    .update(packages)
    .set({ failureToldAt: now })
    .where(
      and(
        among(
          packages.id,
          failed.map(({ packageId }) => packageId),
        ),
        or(isNull(packages.failureToldAt), lt(packages.failureToldAt, later(now, -QUIET_MINUTES * MINUTE))),
      ),
    )
    .returning({ packageId: packages.id, ownerId: packages.ownerId });
  await notifyOwner(context, tx, ...untold.map((row) => ({ ...row, kind: 'delivery_failed' as const })));
  await failureMail.queue(context, tx, untold);
}
