import { eq } from 'drizzle-orm';
import type { Context, Transaction } from '../../platform/context';
import { DAY, later } from '../../platform/time';
import { readStanding, type Standing } from './standing';
import { verifiers, type Verifier } from './tables';
import { askMail, endingMail, type Ending } from './verifier-mail';
import { isAsked, statusOf } from './verifier-status';

/** Days from each question to the next reminder. They thin out, but never stop while the answer is needed. */
const reminderDays = (timesAsked: number) => [7, 14, 30, 60, 90][timesAsked - 1] ?? 180;

/** What a verifier's row becomes while a report stands, and whether they are mailed now. */
function nextAsking(standing: Standing, verifier: Verifier, now: Date) {
  const status = statusOf(standing, verifier);
  const isFirst = verifier.timesAsked === 0 && status.canConfirm;
  const isAwaited = isAsked(status) && status.isNeeded;
  const isReminder = !isFirst && isAwaited && verifier.remindAt !== null && verifier.remindAt <= now;
  const timesAsked = verifier.timesAsked + Number(isFirst || isReminder);
  const kept = isFirst || isReminder ? null : verifier.remindAt;
  const remindAt = isAwaited ? (kept ?? later(now, reminderDays(timesAsked) * DAY)) : null;
  return { timesAsked, remindAt, isReminder, isMailed: isReminder || (isFirst && isAsked(status)) };
}

/**
 * Brings what verifiers have been told into line with the standing: asks each once, reminds those who are needed,
 * and gives `ending` as the reason when no report is left. The caller holds the owner's lock.
 */
export async function askVerifiers(
  context: Context,
  tx: Transaction,
  ownerId: string,
  ending?: Ending,
): Promise<void> {
  const named = await tx.select().from(verifiers).where(eq(verifiers.ownerId, ownerId));
  if (named.length === 0) return;
  const now = context.clock.now();
  const standing = await readStanding(tx, ownerId, now);
  const store = ({ id }: Verifier, asking: Pick<Verifier, 'timesAsked' | 'remindAt'>) =>
    tx
      .update(verifiers)
      .set({ ...asking, deniedUnasked: false })
      .where(eq(verifiers.id, id));

  if (!standing.isReported) {
    const hadSent = [...standing.reports, ...standing.toReview].some(({ liveLinks }) => liveLinks > 0);
    for (const verifier of named.filter(({ timesAsked, remindAt }) => timesAsked > 0 || remindAt)) {
      await store(verifier, { timesAsked: 0, remindAt: null });
      if (ending) await endingMail.queue(context, tx, [{ verifierId: verifier.id, ending, hadSent }]);
    }
    return;
  }
  for (const verifier of named) {
    const { timesAsked, remindAt, isReminder, isMailed } = nextAsking(standing, verifier, now);
    if (timesAsked !== verifier.timesAsked || remindAt !== verifier.remindAt)
      await store(verifier, { timesAsked, remindAt });
    if (isMailed) await askMail.queue(context, tx, [{ verifierId: verifier.id, isReminder }]);
  }
}
