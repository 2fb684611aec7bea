// A change of the server's address. Links that people keep for years lead to the old one.
import { and, eq, inArray } from 'drizzle-orm';
import { partition, uniqBy } from 'es-toolkit';
import { defineOwnerMail } from '../../features/accounts/owner-mail';
import { lockOwners } from '../../features/accounts/owner-lock';
import { users } from '../../features/accounts/tables';
import { mailAgain } from '../../features/deliveries/reissue';
import { deliveries, isSend } from '../../features/deliveries/tables';
import { mailConfirmers } from '../../features/events/invitations';
import { mailReaders } from '../../features/people/mail-tables';
import { defineTrustedMail } from '../../features/trusted/mail';
import { trustedPeople } from '../../features/trusted/tables';
import type { Context, Database } from '../../platform/context';
import { writeFact } from '../../platform/operations/facts';
import { defineMail } from '../../platform/outbox/outbox';
import { mailDeputies } from '../deputies/mail';

const SUBJECT = 'Sealpost has a new address';

const ownerMail = defineOwnerMail('moved-to-owner', async ({ settings }) => ({
  subject: SUBJECT,
  blocks: [
    `Your vault is now at ${settings.publicUrl}. Everything in it is as it was, and the people whom you trust are being sent new links.`,
    'Sign in there as before. In the phone app, sign out and choose that address as your server.',
    'Links in our earlier emails lead to the old address. If one of them was waiting for your answer, give it in the app.',
  ],
}));

const trustedMail = defineTrustedMail<{ from: string }>({
  name: 'moved-to-trusted',
  lane: 'ordinary',
  write: async ({ settings }, { trusted: { roles }, senderName, link }, { from }) => ({
    subject: SUBJECT,
    blocks: [
      `${senderName} named you in Sealpost as someone to trust. It has moved from ${from} to ${settings.publicUrl}, so the link that you have leads to the old place. That is the only reason for this email.`,
      ...(roles.includes('verifier')
        ? ['Please keep this link in its place.', { button: 'Open your page', url: await link() }]
        : []),
      ...(roles.some((role) => role !== 'verifier')
        ? ['Another email brings you a new link. Please keep it.']
        : []),
    ],
  }),
});

/** A new link would open again what has been read, which is for the owner to allow. So these readers mend their own. */
const readerMail = defineMail<{ ownerId: string; address: string; from: string }>({
  name: 'moved-to-reader',
  lane: 'ordinary',
  async write({ db, settings }, { ownerId, address, from }) {
    const [sender] = await db
      .select({ id: users.id, name: users.displayName })
      .from(users)
      .where(eq(users.id, ownerId));
    const blocks = [
      `We once sent you a link to something from ${sender?.name}. Sealpost has since moved.`,
      `To use that link again, copy it into your browser, and change ${from} at its start to ${settings.publicUrl}. Leave the rest as it is.`,
    ];
    return sender ? { to: address, sender, subject: SUBJECT, heading: SUBJECT, blocks } : null;
  },
});

/** Everyone who holds a link to the old address. */
export async function linkHolders(db: Database) {
  const mailed = await db
    .select()
    .from(deliveries)
    .where(and(isSend, inArray(deliveries.status, ['sent', 'opened', 'expired'])));
  const [unopened, others] = partition(mailed, (row) => row.status === 'sent' && !row.codeEnteredAt);
  const trusted = await db
    .select({ person: trustedPeople, hasStopped: mailReaders.stopped })
    .from(trustedPeople)
    .leftJoin(
      mailReaders,
      and(eq(mailReaders.ownerId, trustedPeople.ownerId), eq(mailReaders.address, trustedPeople.address)),
    );
  return {
    owners: await db.select({ ownerId: users.id }).from(users),
    trusted: trusted.flatMap(({ person, hasStopped }) => (hasStopped ? [] : person)),
    unopened,
    readers: uniqBy(others, ({ ownerId, address }) => `${ownerId} ${address}`),
  };
}

/** Adopts PUBLIC_URL, and queues the mail in the same commit. */
export const moveFrom = (context: Context, from: string): Promise<void> =>
  context.db.transaction(async (tx) => {
    await lockOwners(tx, await tx.select({ ownerId: users.id }).from(users));
    const { owners, trusted, unopened, readers } = await linkHolders(tx);
    await writeFact(tx, 'public_url', context.settings.publicUrl);
    await ownerMail.queue(context, tx, owners);
    await trustedMail.queue(
      context,
      tx,
      trusted.map(({ id }) => ({ trustedId: id, from })),
    );
    await mailDeputies(
      context,
      tx,
      trusted.filter(({ roles }) => roles.includes('deputy')),
      { kind: 'link' },
    );
    await mailConfirmers(
      context,
      tx,
      trusted.filter(({ roles }) => roles.includes('confirmer')),
      'asked_for',
    );
    await mailAgain(context, tx, unopened, 'resend');
    await readerMail.queue(
      context,
      tx,
      readers.map(({ ownerId, address }) => ({ ownerId, address, from })),
    );
  });
