import { Refusal } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { lockOwner } from '../../features/accounts/owner-lock';
import { users } from '../../features/accounts/tables';
import { hashToken } from '../../platform/tokens';
import type { Context, Database } from '../../platform/context';
import { mailReaders } from '../../features/people/mail-tables';
import { mailAgain } from '../../features/deliveries/reissue';
import { deliveries } from '../../features/deliveries/tables';

const withToken = (token: string) => eq(mailReaders.stopTokenHash, hashToken(token));

export async function readerOfStopLink(db: Database, token: string) {
  const { ownerId, address, stopped } = mailReaders;
  const [reader] = await db
    .select({ ownerId, address, stopped, senderName: users.displayName })
    .from(mailReaders)
    .innerJoin(users, eq(users.id, ownerId))
    .where(withToken(token));
  if (!reader) throw new Refusal('link_invalid');
  return reader;
}

/** Allowing mail again sends whatever the stop had kept back. */
export function setMailStopped(context: Context, token: string, stopped: boolean) {
  return context.db.transaction(async (tx) => {
    const { ownerId, address, senderName } = await readerOfStopLink(tx, token);
    await lockOwner(tx, ownerId);
    await tx.update(mailReaders).set({ stopped }).where(withToken(token));
    if (!stopped) {
      const keptBack = await tx
        .select({ id: deliveries.id })
        .from(deliveries)
        .where(
          and(
            eq(deliveries.ownerId, ownerId),
            eq(deliveries.address, address),
            eq(deliveries.failReason, 'mail_stopped'),
          ),
        );
      await mailAgain(context, tx, keptBack, 'delivery');
    }
    return { senderName, stopped };
  });
}
