import { and, eq } from 'drizzle-orm';
import type { Context, Database, Transaction } from '../../platform/context';
import type { Reader } from '../../platform/mail/readers';
import { readStanding } from './standing';
import { type Verifier, verifiers } from './tables';
import { askMail, invitationMail } from './verifier-mail';
import { isAsked, statusOf } from './verifier-status';

export async function verifierAt(db: Database, { ownerId, address }: Reader): Promise<Verifier | undefined> {
  const [found] = await db
    .select()
    .from(verifiers)
    .where(and(eq(verifiers.ownerId, ownerId), eq(verifiers.address, address)));
  return found;
}

/** Sends a verifier what they missed while their mail was stopped, and says how many mails that is. The caller holds the owner's lock. */
export async function mailVerifierAgain(
  context: Context,
  tx: Transaction,
  verifier: Verifier,
): Promise<number> {
  const { id, ownerId, invitation } = verifier;
  const missed = [];
  if (invitation === 'failed') {
    await tx.update(verifiers).set({ invitation: 'pending' }).where(eq(verifiers.id, id));
    missed.push(invitationMail);
  }
  if (isAsked(statusOf(await readStanding(tx, ownerId, context.clock.now()), verifier))) missed.push(askMail);
  for (const mail of missed) await mail.queue(context, tx, [{ verifierId: id }]);
  return missed.length;
}
