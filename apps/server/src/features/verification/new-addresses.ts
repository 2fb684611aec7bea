import { eq, inArray } from 'drizzle-orm';
import type { Context, Transaction } from '../../platform/context';
import { newAddressMail } from './owner-mail';
import { aliveLinks, reports } from './tables';

/**
 * Call it, under the owner's lock, once their addresses have changed. Whoever holds a mailbox that was given up
 * could otherwise go on cancelling reports with the links in it, and so keep a package from ever going.
 */
export async function warnAtNewAddresses(
  context: Context,
  tx: Transaction,
  ownerId: string,
  { endEarlierLinks }: { endEarlierLinks: boolean },
): Promise<void> {
  const theirReports = tx.select({ id: reports.id }).from(reports).where(eq(reports.ownerId, ownerId));
  if (endEarlierLinks) await tx.delete(aliveLinks).where(inArray(aliveLinks.reportId, theirReports));
  await newAddressMail.queue(context, tx, [{ ownerId }]);
}
