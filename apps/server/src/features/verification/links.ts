import { countOf } from '@sealpost/conditions';
import { Refusal } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { hashToken } from '../../platform/tokens';
import type { Context, Database } from '../../platform/context';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY, HOUR } from '../../platform/time';
import { verifierLinks, verifiers } from './tables';
import { lostLinksMail } from './verifier-mail';

const LOST_LINK_MAILS_A_DAY = 3;

export async function verifierOfLink(db: Database, token: string) {
  const [found] = await db
    .select({ verifier: verifiers, senderName: users.displayName })
    .from(verifierLinks)
    .innerJoin(verifiers, eq(verifiers.id, verifierLinks.verifierId))
    .innerJoin(users, eq(users.id, verifiers.ownerId))
    .where(eq(verifierLinks.tokenHash, hashToken(token)));
  if (!found) throw new Refusal('link_invalid');
  return { ...found, subject: `verifier:${found.verifier.id}` };
}

/** Every address is counted and answered alike, so that nothing shows whether it is anyone's verifier. */
export async function mailLinksAgain(context: Context, address: string): Promise<void> {
  const { count, resetsAt } = await countUse(context, `verifier-links:${address}`, DAY);
  if (count > LOST_LINK_MAILS_A_DAY) {
    const hours = Math.ceil((resetsAt.getTime() - context.clock.now().getTime()) / HOUR);
    throw new Refusal(
      'rate_limited',
      {},
      `We sent nothing this time, because that address has been entered ${LOST_LINK_MAILS_A_DAY} times in a day. ` +
        `Any link that we did send still works, so look in your junk folder. You can ask again in ${countOf(hours, 'hour')}.`,
    );
  }
  const named = await context.db
    .select({ id: verifiers.id })
    .from(verifiers)
    .where(eq(verifiers.address, address));
  if (named.length > 0)
    await lostLinksMail.queue(context, context.db, [{ verifierIds: named.map(({ id }) => id) }]);
}
