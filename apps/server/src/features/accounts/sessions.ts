import { Refusal } from '@sealpost/contract';
import { and, eq, gt, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';
import { hashToken, newToken } from '../../platform/tokens';
import type { Context, Database } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import type { Session } from '../../platform/http/session';
import { DAY, HOUR, later } from '../../platform/time';
import { endedSessions, sessions, users } from './tables';
import { checkIns } from './check-in-tables';

/** How long a device can stay away and still be told that its account was erased. */
const ENDED_KEPT_MS = 5 * 365 * DAY;

const oldestUse = (now: Date) => later(now, -90 * DAY);

/** Any use of an account answers a check-in, so one that is under way is looked at again at once. */
async function noteUse(db: Database, ownerId: string, now: Date): Promise<void> {
  await db.update(users).set({ lastActiveAt: now }).where(eq(users.id, ownerId));
  await db
    .update(checkIns)
    .set({ nextStepAt: now })
    .where(and(eq(checkIns.ownerId, ownerId), ne(checkIns.stage, 'quiet')));
}

export async function startSession(
  { db, clock }: Context,
  ownerId: string,
  mayResetUntil?: Date,
): Promise<string> {
  const token = newToken();
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), ownerId, mayResetUntil, lastUsedAt: clock.now() });
  await noteUse(db, ownerId, clock.now());
  return token;
}

async function refuseIfErased(db: Database, token: string): Promise<void> {
  const erased = and(eq(endedSessions.tokenHash, hashToken(token)), isNull(endedSessions.ownerId));
  if ((await db.$count(endedSessions, erased)) > 0)
    throw new Refusal('signed_out', { accountErased: true }, 'This account has been deleted.');
}

export async function findSession({ db, clock }: Context, token: string): Promise<Session | undefined> {
  const now = clock.now();
  const ofToken = eq(sessions.tokenHash, hashToken(token));
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(ofToken, gt(sessions.lastUsedAt, oldestUse(now))));
  if (!session) await refuseIfErased(db, token);
  // Use is recorded to the hour, so that most requests write nothing.
  if (session && session.lastUsedAt <= later(now, -HOUR)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(ofToken);
    await noteUse(db, session.ownerId, now);
  }
  return session;
}

export async function mayResetPassword({ db, clock }: Context, { tokenHash }: Session): Promise<boolean> {
  const fresh = and(eq(sessions.tokenHash, tokenHash), gt(sessions.mayResetUntil, clock.now()));
  return (await db.$count(sessions, fresh)) > 0;
}

export async function markKeyProved(db: Database, { tokenHash }: Session): Promise<void> {
  await db.update(sessions).set({ provedKey: true }).where(eq(sessions.tokenHash, tokenHash));
}

export async function endSession(db: Database, { tokenHash }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Ends sessions behind their devices' backs. */
async function endSessions({ clock }: Context, tx: Database, which: SQL | undefined): Promise<void> {
  const endedAt = sql<Date>`${clock.now().toISOString()}::timestamptz`.as('ended_at');
  const ending = tx
    .select({ tokenHash: sessions.tokenHash, ownerId: sessions.ownerId, endedAt })
    .from(sessions)
    .where(which);
  await tx.insert(endedSessions).select(ending).onConflictDoNothing();
  await tx.delete(sessions).where(which);
}

export const endOtherSessions = (context: Context, tx: Database, { ownerId, tokenHash }: Session) =>
  endSessions(context, tx, and(eq(sessions.ownerId, ownerId), ne(sessions.tokenHash, tokenHash)));

export const endAllSessions = (context: Context, tx: Database, ownerId: string) =>
  endSessions(context, tx, eq(sessions.ownerId, ownerId));

export const forgetUnusedSessions: Chore = {
  name: 'forget-unused-sessions',
  async run(context) {
    const { db, clock } = context;
    await endSessions(context, db, lte(sessions.lastUsedAt, oldestUse(clock.now())));
    await db.delete(endedSessions).where(lte(endedSessions.endedAt, later(clock.now(), -ENDED_KEPT_MS)));
  },
};
