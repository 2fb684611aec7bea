import { hash, verify } from '@node-rs/argon2';
import { Refusal, type Session } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { redeemCode, requestCode } from './codes';
import type { Context } from '../../platform/context';
import { countUse, resetCount } from '../../platform/operations/rate-counts';
import { MINUTE } from '../../platform/time';
import { userRecord } from './account';
import { startSession } from './sessions';
import { users, type Owner } from './tables';

const PASSWORD_TRIES = 10;
const PASSWORD_WINDOW_MS = 15 * MINUTE;

export const signInSubject = (email: string) => `sign-in:${email}`;

/** Keyboards differ in how they spell an accent, a quote or an apostrophe. */
const asTypedAnywhere = (password: string) =>
  password.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

async function signIn(context: Context, owner: Owner): Promise<Session> {
  return { token: await startSession(context, owner.id), user: await userRecord(context.db, owner) };
}

/** Any address gets a code, so the reply tells nobody who has an account. */
export const requestSignInCode = (context: Context, email: string) =>
  requestCode(context, { subject: signInSubject(email), address: email });

interface CodeEntry {
  email: string;
  code: string;
  password?: string;
  displayName?: string;
}

export async function signInByCode(context: Context, { email, code, password, displayName = '' }: CodeEntry) {
  await redeemCode(context, signInSubject(email), code);
  const now = context.clock.now();
  const passwordHash = password === undefined ? undefined : await hash(asTypedAnywhere(password));
  const [owner] = await context.db
    .insert(users)
    .values({ id: randomUUID(), email, displayName, passwordHash, lastActiveAt: now, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { passwordHash, lastActiveAt: now } })
    .returning();
  if (!owner) throw new Error('The account was not stored.');
  await resetCount(context, `password:${email}`);
  return signIn(context, owner);
}

export async function signInByPassword(context: Context, email: string, typed: string) {
  const { count } = await countUse(context, `password:${email}`, PASSWORD_WINDOW_MS);
  if (count > PASSWORD_TRIES) {
    throw new Refusal(
      'rate_limited',
      {},
      'Too many wrong passwords. Sign in with an email code, or wait 15 minutes.',
    );
  }
  const password = asTypedAnywhere(typed);
  const [owner] = await context.db.select().from(users).where(eq(users.email, email));
  if (!owner?.passwordHash) {
    // Takes as long as a check would, so that the time tells nobody who has an account either.
    await hash(password);
    throw new Refusal('wrong_credentials');
  }
  if (!(await verify(owner.passwordHash, password))) throw new Refusal('wrong_credentials');
  await resetCount(context, `password:${email}`);
  return signIn(context, owner);
}
