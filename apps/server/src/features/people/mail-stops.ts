import { createHmac } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { hashToken } from '../../platform/tokens';
import type { Context, Database } from '../../platform/context';
import { mailReaders } from './mail-tables';

interface Reader {
  ownerId: string;
  address: string;
}

/** The same in every mail from one owner to one address, so a reader has one row however much they are sent. */
export const stopTokenFor = ({ codeKey }: Context, { ownerId, address }: Reader) =>
  createHmac('sha256', codeKey).update(`stop ${ownerId} ${address}`).digest('hex').slice(0, 40);

/** Makes these readers' stop links work, and returns the readers who have already used theirs. */
export async function stoppedAmong<R extends Reader>(
  context: Context,
  db: Database,
  readers: R[],
): Promise<Set<R>> {
  if (readers.length === 0) return new Set();
  const key = ({ ownerId, address }: Reader) => `${ownerId} ${address}`;
  const distinct = uniqBy(readers, key);
  const rows = await db
    .insert(mailReaders)
    .values(
      distinct.map(({ ownerId, address }) => ({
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
  const stopped = new Set(rows.filter((row) => row.stopped).map(key));
  return new Set(readers.filter((reader) => stopped.has(key(reader))));
}

/** The addresses whose readers want no more mail from this owner. */
export async function stoppedAddresses(db: Database, ownerId: string): Promise<Set<string>> {
  const rows = await db
    .select({ address: mailReaders.address })
    .from(mailReaders)
    .where(and(eq(mailReaders.ownerId, ownerId), eq(mailReaders.stopped, true)));
  return new Set(rows.map((row) => row.address));
}
