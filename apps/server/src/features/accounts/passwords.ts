import { hash, verify } from '@node-rs/argon2';
import { normalisePassword, Refusal, type PasswordHash } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Session } from '../../platform/http/session';
import { countUse, resetCount } from '../../platform/operations/rate-counts';
import { MINUTE } from '../../platform/time';
import { findOwner, storeOwner } from './account';
import { withOwner } from './owner-lock';
import { tellOfChange } from './security-mail';
import { endOtherSessions, mayResetPassword } from './sessions';
import { users, type Owner } from './tables';

const PASSWORD_TRIES = 10;
const PASSWORD_WINDOW_MS = 15 * MINUTE;

const hashPassword = (typed: string) => hash(normalisePassword(typed));

export const forgetWrongPasswords = (context: Context, email: string) =>
  resetCount(context, `password:${email}`);

export async function ownerWithPassword(context: Context, email: string, typed: string): Promise<Owner> {
  const { count } = await countUse(context, `password:${email}`, PASSWORD_WINDOW_MS);
  if (count > PASSWORD_TRIES) {
    throw new Refusal(
      'rate_limited',
      {},
      'Too many wrong passwords. Sign in with an email code, or wait 15 minutes.',
    );
  }
  const [owner] = await context.db.select().from(users).where(eq(users.email, email));
  if (!owner?.passwordHash) {
    // Takes as long as a check would, so that the time tells nobody who has an account either.
    await hashPassword(typed);
    throw new Refusal('wrong_credentials');
  }
  if (!(await verify(owner.passwordHash, normalisePassword(typed)))) throw new Refusal('wrong_credentials');
  await forgetWrongPasswords(context, email);
  return owner;
}

/**
 * On the strength of an emailed code. It ends no session: if it did, whoever took over the mailbox could shut the
 * owner out of the very devices on which the address can still be changed.
 */
export async function resetPassword(context: Context, ownerId: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await withOwner(context, ownerId, async (tx, owner) => {
    await storeOwner(tx, owner, { passwordHash });
    const isNewAccount = !owner.passwordHash && !owner.keys;
    if (!isNewAccount) await tellOfChange(context, tx, 'password-reset', owner);
  });
}

export async function resetPasswordAfterCode(context: Context, session: Session, password: string) {
  if (!(await mayResetPassword(context, session))) throw new Refusal('code_needed');
  await resetPassword(context, session.ownerId, password);
}

export async function changePassword(context: Context, session: Session, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  const { email } = await withOwner(context, session.ownerId, async (tx, owner) => {
    await endOtherSessions(context, tx, session);
    await tellOfChange(context, tx, 'password-changed', owner);
    return storeOwner(tx, owner, { passwordHash });
  });
  await forgetWrongPasswords(context, email);
}

/** The PHC string format, in which the library stores a hash. */
const PHC = /^\$argon2id\$v=19\$m=(\d+),t=(\d+),p=(\d+)\$([^$]+)\$([^$]+)$/;

/** A device compares a new passphrase with this by itself, so the server learns nothing of the passphrase. */
export async function passwordHashFor({ db }: Context, session: Session): Promise<PasswordHash | null> {
  const { keys, passwordHash } = await findOwner(db, session.ownerId);
  if (keys && !session.provedKey) throw new Refusal('locked');
  if (!passwordHash) return null;
  const [, memoryKiB, iterations, parallelism, salt, digest] = PHC.exec(passwordHash) ?? [];
  if (!salt || !digest) throw new Error('A password hash is not in the form that we store.');
  const asText = (base64: string) => Buffer.from(base64, 'base64').toString('base64url');
  return {
    salt: asText(salt),
    params: {
      memoryKiB: Number(memoryKiB),
      iterations: Number(iterations),
      parallelism: Number(parallelism),
    },
    digest: asText(digest),
  };
}
