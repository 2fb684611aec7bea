import { and, eq, gt, lte } from 'drizzle-orm';
import { hashToken, newToken } from '../../platform/tokens';
import type { Context, Database } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import { DAY, HOUR, later } from '../../platform/time';
import { sessions, users } from './tables';

export interface Session {
  ownerId: string;
  /** Signing in proves only the mailbox or the password. Changing anything needs the master key too. */
  provedKey: boolean;
  tokenHash: string;
}

const oldestUse = (now: Date) => later(now, -90 * DAY);

export async function startSession({ db, clock }: Context, ownerId: string): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: hashToken(token), ownerId, lastUsedAt: clock.now() });
  await db.update(users).set({ lastActiveAt: clock.now() }).where(eq(users.id, ownerId));
  return token;
}

export async function findSession({ db, clock }: Context, token: string): Promise<Session | undefined> {
  const now = clock.now();
  const ofToken = eq(sessions.tokenHash, hashToken(token));
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(ofToken, gt(sessions.lastUsedAt, oldestUse(now))));
  // Use is recorded to the hour, so that most requests write nothing.
  if (session && session.lastUsedAt <= later(now, -HOUR)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(ofToken);
    await db.update(users).set({ lastActiveAt: now }).where(eq(users.id, session.ownerId));
  }
  return session;
}

export async function markKeyProved(db: Database, { tokenHash }: Session): Promise<void> {
  await db.update(sessions).set({ provedKey: true }).where(eq(sessions.tokenHash, tokenHash));
}

export async function endSession(db: Database, { tokenHash }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export const forgetUnusedSessions: Chore = {
  name: 'forget-unused-sessions',
  async run({ db, clock }) {
    await db.delete(sessions).where(lte(sessions.lastUsedAt, oldestUse(clock.now())));
  },
};
