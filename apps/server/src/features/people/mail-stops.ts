import { and, eq, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Context, Database } from '../../platform/context';
import type { Reader, UnaskedMail } from '../../platform/mail/readers';
import { stopTokenFor } from '../../platform/outbox/stop-token';
import { hashToken } from '../../platform/tokens';
import { mailReaders } from './mail-tables';

type Stop = Pick<typeof mailReaders.$inferSelect, 'stopped' | 'childrenStopped'>;

/** Whether a stop covers a reader's own mail or, with `forChild`, that of someone in their care. */
export const covers = (stop: Stop | undefined, forChild: boolean) =>
  (forChild ? stop?.childrenStopped : stop?.stopped) ?? false;

/** Makes these mails' stop links work, and returns the mails that their readers have stopped. */
export async function stoppedAmong(context: Context, db: Database, mails: UnaskedMail[]) {
  if (mails.length === 0) return [];
  const key = ({ ownerId, address }: Reader) => `${ownerId} ${address}`;
  const rows = await db
    .insert(mailReaders)
    .values(
      uniqBy(mails, key).map(({ ownerId, address }) => ({
        ownerId,
        address,
        stopTokenHash: hashToken(stopTokenFor(context, { ownerId, address })),
      })),
    )
    .onConflictDoUpdate({
      target: [mailReaders.ownerId, mailReaders.address],
      set: { stopTokenHash: sql`excluded.stop_token_hash` },
    })
    .returning();
  const stops = new Map(rows.map((row) => [key(row), row]));
  return mails.filter((mail) => covers(stops.get(key(mail)), mail.forChild));
}

/** The stops that readers have put on this owner's mail, by address. */
export async function stopsOf(db: Database, ownerId: string): Promise<Map<string, Stop>> {
  const rows = await db
    .select()
    .from(mailReaders)
    .where(and(eq(mailReaders.ownerId, ownerId), eq(mailReaders.stopped, true)));
  return new Map(rows.map((row) => [row.address, row]));
}
