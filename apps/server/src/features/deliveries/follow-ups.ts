import { and, lte, min, not } from 'drizzle-orm';
import { lockOwners } from '../accounts/owner-lock';
import { among, updateRows } from '../../platform/database/many-rows';
import type { Duty } from '../../platform/feature';
import { DAY, later } from '../../platform/time';
import { REMINDER_DAYS } from './link-mail';
import { queueLinkMail } from './posting';
import { dropWraps } from './snapshots';
import { deliveries, isSend, type StoredDelivery } from './tables';

const BATCH = 500;

/** After an outage only the latest step is taken, so nobody gets two reminders at once. */
function followUp(row: StoredDelivery, now: Date): StoredDelivery & { remind?: keyof typeof REMINDER_DAYS } {
  const { status, sentAt, expiresAt } = row;
  if (status !== 'sent' || !sentAt || !expiresAt) return { ...row, followUpAt: null };
  if (expiresAt <= now) return { ...row, status: 'expired', followUpAt: null };
  const lastReminderAt = later(sentAt, REMINDER_DAYS.last_reminder * DAY);
  return lastReminderAt <= now
    ? { ...row, remind: 'last_reminder', followUpAt: expiresAt }
    : { ...row, remind: 'reminder', followUpAt: lastReminderAt };
}

/** Reminds of unopened deliveries, marks them expired, and removes previews. */
export const followUpDeliveries: Duty = {
  name: 'follow-up-deliveries',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(deliveries.followUpAt) }).from(deliveries);
    return row?.at ?? null;
  },
  run: (context) =>
    context.db.transaction(async (tx) => {
      const now = context.clock.now();
      const isDue = lte(deliveries.followUpAt, now);
      const found = await tx
        .select({ id: deliveries.id, ownerId: deliveries.ownerId })
        .from(deliveries)
        .where(isDue)
        .limit(BATCH);
      await lockOwners(tx, found);
      const inBatch = and(isDue, among(deliveries.id, found));
      const previews = and(inBatch, not(isSend));
      await dropWraps(tx, previews);
      await tx.delete(deliveries).where(previews);
      const steps = (await tx.select().from(deliveries).where(inBatch)).map((row) => followUp(row, now));
      await updateRows(tx, deliveries, ['status', 'followUpAt'], steps);
      for (const occasion of ['reminder', 'last_reminder'] as const) {
        await queueLinkMail(
          context,
          tx,
          steps.filter(({ remind }) => remind === occasion),
          occasion,
        );
      }
    }),
};
