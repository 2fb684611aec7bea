import { eq } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import { defineMail, type Letter, type MailTry } from '../../platform/outbox/outbox';
import { users } from '../accounts/tables';
import { trustedPeople, type TrustedPerson } from './tables';
import { newTrustedLink } from './visits';

export interface TrustedReader {
  trusted: TrustedPerson;
  senderName: string;
  /** Makes a link to their page. */
  link(): Promise<string>;
}

interface TrustedMailKind<Data> {
  name: string;
  lane: 'urgent' | 'ordinary';
  /** The owner is shown how it fared. */
  isInvitation?: boolean;
  write(
    context: Context,
    reader: TrustedReader,
    data: Data,
  ): Promise<Pick<Letter, 'subject' | 'blocks'> | null>;
}

/** Undefined if they hold no role any more. */
export async function trustedReader(context: Context, trustedId: string): Promise<TrustedReader | undefined> {
  const [found] = await context.db
    .select({ trusted: trustedPeople, senderName: users.displayName })
    .from(trustedPeople)
    .innerJoin(users, eq(users.id, trustedPeople.ownerId))
    .where(eq(trustedPeople.id, trustedId));
  return found && { ...found, link: () => newTrustedLink(context, trustedId) };
}

/** Writes down how an invitation or a yearly mail fared. */
export async function noteInvitation(
  db: Database,
  trustedId: string,
  { outcome, last }: MailTry,
): Promise<void> {
  const mail = outcome === 'accepted' ? 'sent' : last || outcome === 'refused' ? 'failed' : 'pending';
  await db.update(trustedPeople).set({ mail }).where(eq(trustedPeople.id, trustedId));
}

/** Declares a mail to a trusted person on their owner's behalf. It is dropped if they hold no role by then. */
export const defineTrustedMail = <Extra extends object = object>(kind: TrustedMailKind<Extra>) =>
  defineMail<Extra & { trustedId: string }>({
    name: kind.name,
    lane: kind.lane,
    async write(context, data) {
      const reader = await trustedReader(context, data.trustedId);
      const news = reader && (await kind.write(context, reader, data));
      if (!news) return null;
      const { trusted, senderName } = reader;
      return {
        ...news,
        to: trusted.address,
        heading: news.subject,
        sender: { id: trusted.ownerId, name: senderName },
      };
    },
    async tried({ db }, { trustedId }, result) {
      if (kind.isInvitation) await noteInvitation(db, trustedId, result);
    },
  });
