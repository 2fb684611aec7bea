import { CODE_MINUTES, Refusal, type Mailbox } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { later, MINUTE } from '../../platform/time';
import { redeemCode, requestCode } from './codes';
import { countSignInCode, endInvitation, isInvited, isSignUpOpen } from './invitations';
import { forgetWrongPasswords, ownerWithPassword, resetPassword } from './passwords';
import { startSession } from './sessions';
import { users, type Owner } from './tables';

export interface SignedIn {
  token: string;
  owner: Owner;
}

export const signInSubject = (email: string) => `sign-in:${email}`;

async function ownerAt({ db }: Context, email: string): Promise<Owner | undefined> {
  const [owner] = await db.select().from(users).where(eq(users.email, email));
  return owner;
}

/** Every address gets the same queries and a code, mailed or not, so no reply tells who has an account. */
export async function requestSignInCode(context: Context, email: string, mailbox: Mailbox): Promise<void> {
  const owner = await ownerAt(context, email);
  const invited = await isInvited(context, email);
  const open = await isSignUpOpen(context);
  const addresses = { main: owner || invited || open ? email : null, second: owner?.secondEmail ?? null };
  await requestCode(context, { subject: signInSubject(email), address: addresses[mailbox] });
  await countSignInCode(context);
}

async function createAccount(context: Context, email: string, displayName: string): Promise<Owner> {
  if (!context.settings.openSignUp && !(await isInvited(context, email))) throw new Refusal('not_invited');
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    const [owner] = await tx
      .insert(users)
      .values({
        id: randomUUID(),
        email,
        displayName,
        plan: context.settings.defaultPlan,
        lastActiveAt: now,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    // Another account moved to this address a moment ago.
    if (!owner) throw new Refusal('wrong_code');
    await endInvitation(tx, email);
    return owner;
  });
}

interface CodeEntry {
  email: string;
  code: string;
  password?: string;
  displayName?: string;
  create: boolean;
}

export async function signInByCode(
  context: Context,
  { email, code, password, displayName = '', create }: CodeEntry,
): Promise<SignedIn & { isNew: boolean }> {
  const known = await ownerAt(context, email);
  const missing = !known && !create;
  // Someone who learns that they have no account can then make one with the same code.
  const { address } = await redeemCode(context, signInSubject(email), code, { keep: missing });
  if (missing) throw new Refusal('no_account');
  // A code that went to a second address proves nothing about this one.
  if (!known && address !== email) throw new Refusal('wrong_code');

  const owner = known ?? (await createAccount(context, email, displayName));
  if (password !== undefined) await resetPassword(context, owner.id, password);
  await forgetWrongPasswords(context, email);
  const mayResetUntil = later(context.clock.now(), CODE_MINUTES * MINUTE);
  return { token: await startSession(context, owner.id, mayResetUntil), owner, isNew: !known };
}

export async function signInByPassword(context: Context, email: string, typed: string): Promise<SignedIn> {
  const owner = await ownerWithPassword(context, email, typed);
  return { token: await startSession(context, owner.id), owner };
}
