import type { Context, Database } from '../../platform/context';
import type { Occasion } from '../../platform/mail/courier';
import { defineLane } from '../../platform/outbox/lane';
import { isReminder, type LinkMail } from './link-mail';
import { prepareOrders } from './orders';
import { recordTries } from './outcomes';
import type { StoredDelivery } from './tables';

/** The outbox's lane for mail that the courier writes and sends. */
export const postLinks = defineLane<LinkMail>({
  name: 'post-links',
  batchSize: 100,
  prepare: prepareOrders,
  // Most of it is waiting for blobs and the database, which takes longer than a batch takes to leave.
  preparedAtOnce: 2,
  record: recordTries,
  // Nobody seals a reminder to a new key, so one that is held may be nothing that the operator could mend.
  isDispensable: isReminder,
});

export function queueLinkMail(
  context: Context,
  tx: Database,
  rows: Pick<StoredDelivery, 'id' | 'ownerId' | 'round'>[],
  occasion: Occasion,
): Promise<void> {
  const batch = rows.map(({ id, ownerId, round }) => ({
    ownerId,
    deliveryId: id,
    round,
    occasion,
    failures: 0,
  }));
  return context.jobs.add(tx, postLinks, batch);
}
