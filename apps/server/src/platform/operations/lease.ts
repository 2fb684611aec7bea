// For work that is too long for a transaction, and that only one process may do at a time.
import { and, eq, like, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../context';
import { MINUTE } from '../time';
import { serverFacts } from './tables';

/** A lease is a fact whose value is its holder and the moment of its last renewal, by the database's clock. */
const renewedBy = (holder: string) => sql`${holder}::text || ' ' || extract(epoch from now())`;

/** Its holder died, or the clock has jumped one way or the other. */
const hasLapsed = sql`abs(extract(epoch from now()) - split_part(${serverFacts.value}, ' ', 2)::numeric) > 300`;

/** Gives the function that ends the lease, or undefined while somebody else has it. */
export async function takeLease(db: Database, work: string): Promise<(() => Promise<void>) | undefined> {
  const [name, holder] = [`lease:${work}`, randomUUID()];
  const value = renewedBy(holder);
  const taken = await db
    .insert(serverFacts)
    .values({ name, value })
    .onConflictDoUpdate({ target: serverFacts.name, set: { value }, setWhere: hasLapsed })
    .returning();
  if (taken.length === 0) return undefined;

  const isOurs = and(eq(serverFacts.name, name), like(serverFacts.value, `${holder} %`));
  // Where either statement fails, the lease lapses by itself.
  const quietly = (statement: Promise<unknown>) => statement.catch(() => undefined);
  const renewing = setInterval(() => quietly(db.update(serverFacts).set({ value }).where(isOurs)), MINUTE);
  return async () => {
    clearInterval(renewing);
    await quietly(db.delete(serverFacts).where(isOurs));
  };
}

/** A backup holds the lease under which it was made. */
export async function endAllLeases(db: Database): Promise<void> {
  await db.delete(serverFacts).where(like(serverFacts.name, 'lease:%'));
}
