import { Refusal, type Mailbox } from '@sealpost/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context, Transaction } from '../../platform/context';
import type { Session } from '../../platform/http/session';
import { findOwner, storeOwner } from './account';
import { endCode, redeemCode, requestCode } from './codes';
import { endInvitation } from './invitations';
import { tellOfChange } from './security-mail';
import { endOtherSessions } from './sessions';
import { signInSubject } from './sign-in';
import { users, type Addresses, type Owner } from './tables';

export interface NewAddress {
  mailbox: Mailbox;
  email: string;
}

const addressSubject = (ownerId: string) => `address:${ownerId}`;

export const hasAddress = (owner: Addresses, { mailbox, email }: NewAddress) =>
  email === (mailbox === 'main' ? owner.email : owner.secondEmail);

/** A second address that becomes the main one leaves the account with no second. */
export function withAddress(owner: Addresses, { mailbox, email }: NewAddress): Addresses {
  if (mailbox === 'main')
    return { email, secondEmail: owner.secondEmail === email ? null : owner.secondEmail };
  if (email === owner.email) throw new Refusal('already_exists', {}, 'That is already your main address.');
  return { email: owner.email, secondEmail: email };
}

/** Whether the address has an account of its own is told only to someone who has read the code. */
export async function requestAddressCode(
  context: Context,
  ownerId: string,
  wanted: NewAddress,
): Promise<void> {
  const owner = await findOwner(context.db, ownerId);
  if (wanted.email === owner.email || hasAddress(owner, wanted)) {
    const which = wanted.email === owner.email ? 'main' : 'second';
    throw new Refusal('already_exists', {}, `That is already your ${which} address.`);
  }
  await requestCode(context, { subject: addressSubject(ownerId), address: wanted.email, ownerId });
}

export async function proveAddress(context: Context, ownerId: string, email: string, code: string) {
  const { address } = await redeemCode(context, addressSubject(ownerId), code);
  if (address !== email) throw new Refusal('wrong_code');
}

async function claimMainAddress(tx: Transaction, email: string): Promise<void> {
  // A sign-up that never got as far as a vault holds nothing, and has no way to delete itself.
  await tx.delete(users).where(and(eq(users.email, email), isNull(users.keys)));
  if ((await tx.$count(users, eq(users.email, email))) > 0) {
    throw new Refusal(
      'already_exists',
      {},
      'That address has a Sealpost account of its own. Use another, or add it as your second address.',
    );
  }
  await endInvitation(tx, email);
}

/**
 * Stores proved addresses, under the owner's lock. A stranger may hold a mailbox that is given up, so whatever
 * they could have got through it ends: its sign-in code, and every other session.
 */
export async function storeAddresses(
  context: Context,
  tx: Transaction,
  session: Session,
  owner: Owner,
  changes: Addresses & Partial<Pick<Owner, 'keys'>>,
): Promise<{ changed: Owner; gaveOneUp: boolean }> {
  const mainChanged = changes.email !== owner.email;
  const gaveOneUp = mainChanged || owner.secondEmail !== null;
  if (mainChanged) await claimMainAddress(tx, changes.email);
  if (gaveOneUp) {
    await endCode(tx, signInSubject(owner.email));
    await endOtherSessions(context, tx, session);
  }
  await tellOfChange(context, tx, mainChanged ? 'main-changed' : 'second-changed', changes, owner);
  return { changed: await storeOwner(tx, owner, changes), gaveOneUp };
}
