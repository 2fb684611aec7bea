import type { Context, Database } from '../../platform/context';
import type { Letter } from '../../platform/outbox/outbox';
import { defineMailToOwner, ownerAddress } from './mailboxes';

type News = Pick<Letter, 'subject' | 'blocks'>;

/** Declares a mail that tells an owner something and leads them to the app. `write` gives null if all is well again. */
export function defineOwnerMail(
  name: string,
  write: (context: Context, ownerId: string) => Promise<News | null>,
) {
  const mail = defineMailToOwner({
    name,
    lane: 'ordinary',
    async write(context, reader) {
      const to = await ownerAddress(context.db, reader);
      const news = to && (await write(context, reader.ownerId));
      if (!news) return null;
      const blocks = [...news.blocks, { button: 'Open Sealpost', url: context.settings.publicUrl }];
      return { to, subject: news.subject, heading: news.subject, blocks };
    },
  });
  return {
    /** One mail for each of an owner's addresses, however many of the rows are theirs. */
    queue(context: Context, tx: Database, rows: { ownerId: string }[], startAfter?: Date): Promise<void> {
      const owners = [...new Set(rows.map(({ ownerId }) => ownerId))].map((ownerId) => ({ ownerId }));
      return mail.queue(context, tx, owners, startAfter);
    },
  };
}
