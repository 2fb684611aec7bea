// Mail to verifiers. The reader may be grieving, and may have been named years ago. None of it tells of contents,
// of recipients or of who else was named.
import type { VerifierStatus } from '@sealpost/contract';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { noteInvitation } from '../trusted/mail';
import { trustedAt } from '../trusted/roles';
import { newTrustedLink } from '../trusted/visits';
import type { Context, Database } from '../../platform/context';
import type { Block } from '../../platform/mail/layout';
import { defineMail, type Letter } from '../../platform/outbox/outbox';
import { GATHERING_DAYS } from './stages';
import { readStanding } from './standing';
import { verifiers, type Verifier } from './tables';
import { isAsked, statusOf } from './verifier-status';

type Named = { verifier: Verifier; name: string };

function namedBy(db: Database, verifierIds: string[]): Promise<Named[]> {
  return db
    .select({ verifier: verifiers, name: users.displayName })
    .from(verifiers)
    .innerJoin(users, eq(users.id, verifiers.ownerId))
    .where(inArray(verifiers.id, verifierIds));
}

async function newLink(context: Context, { verifier }: Named): Promise<string> {
  const trusted = await trustedAt(context.db, verifier);
  // They were dropped while the mail was being written.
  return trusted ? newTrustedLink(context, trusted.id) : `${context.settings.publicUrl}/report`;
}

const letterTo = ({ verifier, name }: Named, subject: string, blocks: Block[]): Letter => ({
  to: verifier.address,
  sender: { id: verifier.ownerId, name },
  subject,
  heading: subject,
  blocks,
});

const standingFor = ({ db, clock }: Context, { verifier }: Named) =>
  readStanding(db, verifier.ownerId, clock.now());

export const invitationMail = defineMail<{ verifierId: string }>({
  name: 'verifier-invitation',
  lane: 'ordinary',
  async write(context, { verifierId }) {
    const [named] = await namedBy(context.db, [verifierId]);
    if (!named) return null;
    const { name } = named;
    const { isReported } = await standingFor(context, named);
    return letterTo(named, `${name} has named you as someone they trust`, [
      isReported
        ? 'Please keep this email.'
        : 'Nothing has happened. Please keep this email, and say on your page whether you are willing.',
      `${name} keeps something in Sealpost that is to be passed on after their death, and has asked that you be one who can confirm it.`,
      `If ${name} dies, open the link below. We will email you a code and ask you one question. Opening it by itself reports nothing.`,
      { button: 'Open your verifier page', url: await newLink(context, named) },
      {
        small: `If you lose this email, you can have the link sent again at ${context.settings.publicUrl}/report`,
      },
    ]);
  },
  async tried({ db }, { verifierId }, result) {
    const { outcome, last } = result;
    const [named] = await namedBy(db, [verifierId]);
    const trusted = named && (await trustedAt(db, named.verifier));
    if (trusted) await noteInvitation(db, trusted.id, result);
    const invitation = outcome === 'accepted' ? 'sent' : last || outcome === 'refused' ? 'failed' : 'pending';
    await db
      .update(verifiers)
      .set({ invitation })
      .where(and(eq(verifiers.id, verifierId), ne(verifiers.invitation, 'sent')));
  },
});

function progress(name: string, { waitEnded, hasSent }: VerifierStatus): string {
  if (hasSent) return `Part of what ${name} prepared has already been passed on.`;
  if (waitEnded) return `We have tried to reach ${name}, and have had no reply.`;
  return `We are also trying to reach ${name}. Nothing is passed on until they have had time to reply.`;
}

export const askMail = defineMail<{ verifierId: string; isReminder?: boolean }>({
  name: 'verifier-asked',
  lane: 'urgent',
  async write(context, { verifierId, isReminder }) {
    const [named] = await namedBy(context.db, [verifierId]);
    if (!named) return null;
    const status = statusOf(await standingFor(context, named), named.verifier);
    if (!isAsked(status) || (isReminder && !status.isNeeded)) return null;
    const { name } = named;
    return letterTo(
      named,
      isReminder ? `We still need your answer about ${name}` : `A question about ${name}`,
      [
        isReminder
          ? `We are sorry to write again. We have been told that ${name} has died, and we do not have your confirmation.`
          : `We have been told that ${name} has died. If this is how you are hearing it, we are very sorry. It may also be a mistake.`,
        `${name} once named you in Sealpost as someone who would know. When you are ready, please tell us whether it is true. If you aren’t sure, find out first.`,
        { button: 'Give your answer', url: await newLink(context, named) },
        progress(name, status),
        ...(status.isNeeded
          ? ['Some of what they prepared cannot be passed on until more people have confirmed it.']
          : []),
      ],
    );
  },
});

const ENDINGS = {
  alive: (name: string) =>
    `${name} has told us that they are alive, so the report of their death is cancelled.`,
  changed: (name: string) =>
    `${name} has changed their arrangements in Sealpost, which cancels the report of their death.`,
  overtaken: (name: string) =>
    `Nothing waits any longer on the report that ${name} had died, so it is closed.`,
  withdrawn: (name: string) => `The report that ${name} had died has been taken back.`,
  lapsed: (name: string) =>
    `The report that ${name} had died was not confirmed within ${GATHERING_DAYS} days, so it is closed.`,
};
export type Ending = keyof typeof ENDINGS;

export const endingMail = defineMail<{ verifierId: string; ending: Ending; hadSent?: boolean }>({
  name: 'verifier-told-of-ending',
  lane: 'ordinary',
  async write(context, { verifierId, ending, hadSent }) {
    const [named] = await namedBy(context.db, [verifierId]);
    // A new report may have been made since.
    if (!named || (ending !== 'alive' && (await standingFor(context, named)).isReported)) return null;
    const { name } = named;
    return letterTo(named, ending === 'alive' ? `${name} is alive` : `The report about ${name} is closed`, [
      ENDINGS[ending](name),
      ...(hadSent
        ? ['Part of what they prepared had already been passed on. They can stop its links from opening.']
        : []),
      ...(ending === 'lapsed' || ending === 'overtaken'
        ? [
            'If it was true, please report it again.',
            { button: 'Open your verifier page', url: await newLink(context, named) },
          ]
        : [
            'No answer counts any longer, and there is nothing more to do. Your link still works if it is ever needed.',
          ]),
    ]);
  },
});
