import { eq } from 'drizzle-orm';
import type { Database } from '../context';
import { serverFacts } from './tables';

type Fact =
  | 'clock'
  | 'courier_key_made'
  | 'code_key'
  | 'held_since'
  | 'public_url'
  | 'smtp_used'
  | 'journal_replay'
  | 'off_site_backup'
  | 'sheet'
  | 'alerts'
  | 'monthly_report'
  | 'bounces_read'
  | 'closes_on'
  | `code_key:${string}`;

export async function readFact(db: Database, name: Fact): Promise<string | undefined> {
  const [row] = await db.select().from(serverFacts).where(eq(serverFacts.name, name));
  return row?.value;
}

export async function writeFact(db: Database, name: Fact, value: string): Promise<void> {
  await db
    .insert(serverFacts)
    .values({ name, value })
    .onConflictDoUpdate({ target: serverFacts.name, set: { value } });
}
