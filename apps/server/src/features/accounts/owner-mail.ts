import { eq } from 'drizzle-orm';
import { users } from './tables';
import type { Context, Database } from '../../platform/context';
import { defineMail, type Letter } from '../../platform/outbox/outbox';

type News = Pick<Letter, 'subject' | 'blocks'>;

/** Declares a mail that tells an owner something and leads them to the app. `write` gives null if all is well again. */
export function defineOwnerMail(
  name: string,
  write: (context: Context, ownerId: string) => Promise<News | null>,
) {
  const mail = defineMail<{ ownerId: string }>({
    name,
    lane: 'ordinary',
    async write(context, { ownerId }) {
      const [owner] = await context.db
        .select({ email: users.email })
        .from(users)
        .where(eq(users.id, ownerId));
      const news = owner && (await write(context, ownerId));
      if (!news) return null;
      const blocks = [...news.blocks, { button: 'Open Sealpost', url: context.settings.publicUrl }];
      return { to: owner.email, subject: news.subject, heading: news.subject, blocks };
    },
  });
  return {
    /** One mail for each owner, however many of the rows are theirs. */
    queue(context: Context, tx: Database, rows: { ownerId: string }[]): Promise<void> {
      const ownerIds = new Set(rows.map(({ ownerId }) => ownerId));
      return mail.queue(
        context,
        tx,
        [...ownerIds].map((ownerId) => ({ ownerId })),
      );
    },
  };
}
