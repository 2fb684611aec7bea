// What a reader can do with the link at the end of a mail.
import { type MailStop, Refusal, type StopChoice } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { lockOwner } from '../../features/accounts/owner-lock';
import { users } from '../../features/accounts/tables';
import { mailAgain } from '../../features/deliveries/reissue';
import { deliveries, isSend } from '../../features/deliveries/tables';
import { covers } from '../../features/people/mail-stops';
import { mailReaders } from '../../features/people/mail-tables';
import { people } from '../../features/people/tables';
import { mailVerifierAgain, verifierAt } from '../../features/verification/allowed-again';
import type { Context, Database } from '../../platform/context';
import { hashToken } from '../../platform/tokens';

const withToken = (token: string) => eq(mailReaders.stopTokenHash, hashToken(token));

async function findReader(db: Database, token: string) {
  const [found] = await db
    .select({ reader: mailReaders, senderName: users.displayName })
    .from(mailReaders)
    .innerJoin(users, eq(users.id, mailReaders.ownerId))
    .where(withToken(token));
  if (!found) throw new Refusal('link_invalid');
  const { ownerId, address } = found.reader;
  const sends = await db
    .select({ id: deliveries.id, failReason: deliveries.failReason, careOfId: people.careOfId })
    .from(deliveries)
    .innerJoin(people, eq(people.id, deliveries.recipientId))
    .where(and(eq(deliveries.ownerId, ownerId), eq(deliveries.address, address), isSend));
  return { ...found, sends, verifier: await verifierAt(db, found.reader) };
}

export async function summariseStop(db: Database, token: string): Promise<MailStop> {
  const { reader, senderName, sends, verifier } = await findReader(db, token);
  return {
    senderName,
    stopped: reader.stopped,
    childrenStopped: reader.childrenStopped,
    // Going by what has been sent spoils no surprise.
    isCarer: sends.some(({ careOfId }) => careOfId !== null),
    isVerifier: verifier !== undefined,
  };
}

/** Allowing mail again sends whatever the stop had kept back. */
export function setMailStopped(context: Context, token: string, { stopped, children = false }: StopChoice) {
  return context.db.transaction(async (tx) => {
    await lockOwner(tx, (await findReader(tx, token)).reader.ownerId);
    const { reader, sends, verifier } = await findReader(tx, token);
    const stop = { stopped, childrenStopped: stopped && children };
    await tx.update(mailReaders).set(stop).where(withToken(token));

    const freed = sends.filter(
      (send) => send.failReason === 'mail_stopped' && !covers(stop, send.careOfId !== null),
    );
    await mailAgain(context, tx, freed, 'delivery');
    const missed =
      verifier && reader.stopped && !stopped ? await mailVerifierAgain(context, tx, verifier) : 0;
    return { ...(await summariseStop(tx, token)), resent: freed.length + missed };
  });
}
