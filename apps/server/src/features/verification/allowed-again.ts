import { and, eq } from 'drizzle-orm';
import type { Context, Database, Transaction } from '../../platform/context';
import type { Reader } from '../../platform/mail/readers';
import { isOpen } from './stages';
import { type Verifier, verifiers } from './tables';
import { askMail, invitationMail } from './verifier-mail';
import { watchedPackages } from './watched';

export async function verifierAt(db: Database, { ownerId, address }: Reader): Promise<Verifier | undefined> {
  const [found] = await db
    .select()
    .from(verifiers)
    .where(and(eq(verifiers.ownerId, ownerId), eq(verifiers.address, address)));
  return found;
}

/** Sends a verifier what they missed while their mail was stopped. The caller holds the owner's lock. */
export async function mailVerifierAgain(
  context: Context,
  tx: Transaction,
  verifier: Verifier,
): Promise<void> {
  const { id, ownerId, address, invitation } = verifier;
  if (invitation === 'failed') {
    await tx.update(verifiers).set({ invitation: 'pending' }).where(eq(verifiers.id, id));
    await invitationMail.queue(context, tx, [{ verifierId: id }]);
  }
  const isAwaited = (await watchedPackages(tx, ownerId)).some(({ voters, report }) => {
    const personId = voters.get(address);
    return (
      personId && report && isOpen(report) && ![...report.confirmedBy, ...report.deniedBy].includes(personId)
    );
  });
  if (isAwaited) await askMail.queue(context, tx, [{ verifierId: id }]);
}
