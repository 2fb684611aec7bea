import { and, count, eq, inArray, lt } from 'drizzle-orm';
import type { Context, Transaction } from '../../platform/context';
import { among, insertRows } from '../../platform/database/many-rows';
import type { Chore } from '../../platform/feature';
import type { UnaskedMail } from '../../platform/mail/readers';
import { DAY } from '../../platform/time';
import { countedMails } from './mail-tables';

const { messageId, ownerId, day } = countedMails;
const REMEMBERED_DAYS = 30;

const today = ({ clock }: Context) => Math.floor(clock.now().getTime() / DAY);

/**
 * Counts mails against their owners' daily caps, and returns those that must wait for tomorrow. A mail that a crash
 * repeats is known by its Message-ID, and not counted again. The caller holds the owners' locks.
 */
export async function overDailyCap(context: Context, tx: Transaction, mails: UnaskedMail[]) {
  if (mails.length === 0) return [];
  const ids = mails.map((mail) => mail.messageId);
  const ownerIds = mails.map((mail) => mail.ownerId);
  const now = today(context);
  const repeats = await tx.select({ messageId }).from(countedMails).where(inArray(messageId, ids));
  const counts = await tx
    .select({ ownerId, count: count() })
    .from(countedMails)
    .where(and(among(ownerId, ownerIds), eq(day, now)))
    .groupBy(ownerId);
  const counted = new Set(repeats.map((row) => row.messageId));
  const used = new Map(counts.map((row) => [row.ownerId, row.count]));

  const over: UnaskedMail[] = [];
  const within: (typeof countedMails.$inferInsert)[] = [];
  for (const mail of mails.filter((one) => !counted.has(one.messageId))) {
    const place = (used.get(mail.ownerId) ?? 0) + 1;
    used.set(mail.ownerId, place);
    if (place > context.settings.dailyMailCap) over.push(mail);
    else within.push({ ...mail, day: now });
  }
  await insertRows(tx, countedMails, within);
  return over;
}

export const forgetCountedMails: Chore = {
  name: 'forget-counted-mails',
  async run(context) {
    await context.db.delete(countedMails).where(lt(day, today(context) - REMEMBERED_DAYS));
  },
};
