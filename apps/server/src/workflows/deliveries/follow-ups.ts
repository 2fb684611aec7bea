import { and, lte, min, not } from 'drizzle-orm';
import { lockOwners } from '../../features/accounts/owner-lock';
import { among, updateRows } from '../../platform/database/many-rows';
import type { Duty } from '../../platform/feature';
import { DAY, later } from '../../platform/time';
import { recordEvents } from '../../features/deliveries/history';
import { REMINDER_DAYS } from '../../features/deliveries/link-mail';
import { tellOfSilence } from './link-notices';
import { queueLinkMail } from '../../features/deliveries/posting';
import { mailAgain } from '../../features/deliveries/reissue';
import { dropWraps } from '../../features/deliveries/snapshots';
import { deliveries, isSend, type StoredDelivery } from '../../features/deliveries/tables';

const BATCH = 500;

interface Step extends StoredDelivery {
  step?: keyof typeof REMINDER_DAYS | 'expiry' | 'renewal';
  /** No earlier step has been taken for this link. */
  isFirst?: boolean;
}

/** After an outage only the latest step is taken, so nobody gets two reminders at once. */
function followUp(row: StoredDelivery, now: Date): Step {
  const { status, sentAt, expiresAt, renewsAt, followUpAt } = row;
  if (renewsAt) return renewsAt <= now ? { ...row, step: 'renewal' } : { ...row, followUpAt: renewsAt };
  if (status !== 'sent' || !sentAt || !expiresAt) return { ...row, followUpAt: null };
  if (expiresAt <= now) return { ...row, step: 'expiry', status: 'expired', followUpAt: null };
  const lastReminderAt = later(sentAt, REMINDER_DAYS.last_reminder * DAY);
  const isFirst = Number(followUpAt) < Number(lastReminderAt);
  return lastReminderAt <= now
    ? { ...row, step: 'last_reminder', isFirst, followUpAt: expiresAt }
    : { ...row, step: 'reminder', isFirst, followUpAt: lastReminderAt };
}

/** Reminds of unopened links and marks them expired, sends renewals that nobody refused, and removes previews. */
export const followUpDeliveries: Duty = {
  name: 'follow-up-deliveries',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(deliveries.followUpAt) }).from(deliveries);
    return row?.at ?? null;
  },
  run: (context) =>
    context.db.transaction(async (tx) => {
      await context.clock.hold(tx);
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
      const taking = (wanted: Step['step']) => steps.filter(({ step }) => step === wanted);
      await recordEvents(
        tx,
        now,
        taking('expiry').map((row) => ({ ...row, kind: 'expired' })),
      );
      await queueLinkMail(context, tx, taking('reminder'), 'reminder');
      await queueLinkMail(context, tx, taking('last_reminder'), 'last_reminder');
      await mailAgain(context, tx, taking('renewal'), 'renewal');
      const unopened = steps.filter(({ isFirst }) => isFirst);
      await tellOfSilence(context, tx, 'link_unopened', unopened);
      await tellOfSilence(context, tx, 'link_expired', taking('expiry'));
    }),
};
