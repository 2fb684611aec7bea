import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Context, Database } from '../../platform/context';
import type { Occasion } from '../../platform/mail/courier';
import { presentCourierKeyId } from '../../courier/key-check';
import type { Job } from '../../platform/feature';
import { takeTurn } from '../../platform/jobs/turns';
import type { LinkMail } from './link-mail';
import { prepareOrders } from './orders';
import { type Attempt, recordAttempts } from './outcomes';
import type { StoredDelivery } from './tables';

const BATCH_SIZE = 100;
/** The courier is given two batches, so that it has work while this thread releases and prepares the next. */
const inTurn = pLimit(2 * BATCH_SIZE);
const oneAtATime = pLimit(1);
const RECORD_EVERY_MS = 1000;

async function record(context: Context, attempts: Attempt[]): Promise<void> {
  if (attempts.length === 0) return;
  await takeTurn();
  await context.db.transaction(async (tx) => {
    const retries = await recordAttempts(context, tx, attempts);
    for (const [at, group] of Object.entries(groupBy(retries, (retry) => retry.at.toISOString()))) {
      await context.jobs.add(
        tx,
        postLinks,
        group.map(({ mail }) => mail),
        new Date(at),
      );
    }
  });
}

/**
 * Begins posting a batch, adding each outcome to `ended`. The batch is prepared only once those before it are
 * under way, so that a revoke or a corrected address still stops mail that is waiting in a rush.
 */
async function beginPosting(context: Context, batch: LinkMail[], ended: Attempt[]) {
  await inTurn(takeTurn);
  const courierKeyId = await presentCourierKeyId(context);
  const { orders, withheld } = await context.db.transaction((tx) =>
    prepareOrders(context, tx, batch, courierKeyId),
  );
  ended.push(...withheld);
  return orders.map(async ({ mail, order }) => {
    const { outcome, reason } = await inTurn(() => context.courier.post(order));
    if (outcome !== 'accepted')
      context.log.warn({ deliveryId: mail.deliveryId, outcome, reason }, 'link not mailed');
    ended.push({ mail, outcome });
  });
}

export const postLinks: Job<LinkMail> = {
  name: 'post-links',
  batchSize: BATCH_SIZE,
  concurrency: 16,
  async run(context, batch) {
    const ended: Attempt[] = [];
    const posting = Promise.all(await oneAtATime(() => beginPosting(context, batch, ended))).then(() => true);

    // Outcomes are written in groups as they come, so an address that stalls keeps nobody else pending.
    for (let done = false; !done;) {
      done = await Promise.race([posting, sleep(RECORD_EVERY_MS, false, { ref: false })]);
      await record(context, ended.splice(0));
    }
  },
};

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
