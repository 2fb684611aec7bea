import { Refusal, type Plan, type StoredKeys } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { hashToken } from '../../platform/tokens';
import type { Context, Database, Transaction } from '../../platform/context';
import type { Session } from '../../platform/http/session';
import { withOwner } from './owner-lock';
import { tellOfChange, type SecurityEvent } from './security-mail';
import { endOtherSessions, markKeyProved } from './sessions';
import { users, type Owner } from './tables';

export async function findOwner(db: Database, ownerId: string): Promise<Owner> {
  const [owner] = await db.select().from(users).where(eq(users.id, ownerId));
  if (!owner) throw new Refusal('signed_out');
  return owner;
}

export async function storeOwner(tx: Transaction, owner: Owner, changes: Partial<Owner>): Promise<Owner> {
  await tx.update(users).set(changes).where(eq(users.id, owner.id));
  return { ...owner, ...changes };
}

export function keysOf({ keys }: Owner): StoredKeys {
  if (!keys) throw new Refusal('locked');
  return keys;
}

export async function proveKey({ db }: Context, session: Session, keyProof: string): Promise<void> {
  const { keyProofHash } = await findOwner(db, session.ownerId);
  if (keyProofHash !== hashToken(keyProof)) throw new Refusal('wrong_key');
  await markKeyProved(db, session);
}

interface NewVault {
  keys: StoredKeys;
  keyProof: string;
  displayName: string;
}

export const createKeys = (context: Context, session: Session, { keys, keyProof, displayName }: NewVault) =>
  withOwner(context, session.ownerId, async (tx, owner) => {
    const keyProofHash = hashToken(keyProof);
    // The same proof again is a repeat after a lost reply. Any other would put a new key over sealed data.
    if (owner.keys && owner.keyProofHash !== keyProofHash) {
      throw new Refusal(
        'already_exists',
        {},
        'This account already has a vault. Sign in again to unlock it.',
      );
    }
    await markKeyProved(tx, session);
    return owner.keys ? owner : storeOwner(tx, owner, { keys, keyProofHash, displayName });
  });

/** Other devices hold the old wrap, and drop it only when they are signed out. */
const rewrap = (context: Context, session: Session, wraps: Partial<StoredKeys>, event: SecurityEvent) =>
  withOwner(context, session.ownerId, async (tx, owner) => {
    const keys = { ...keysOf(owner), ...wraps };
    // A repeat after a lost reply.
    if (isDeepStrictEqual(keys, owner.keys)) return owner;
    await endOtherSessions(context, tx, session);
    await tellOfChange(context, tx, event, owner);
    return storeOwner(tx, owner, { keys });
  });

type PassphraseWrap = Pick<StoredKeys, 'kdfSalt' | 'kdfParams' | 'wrappedMasterKey'>;
type RecoveryWraps = Pick<StoredKeys, 'recoveryWrappedMasterKey' | 'wrappedRecoveryKey'>;

export const changePassphrase = (context: Context, session: Session, wrap: PassphraseWrap) =>
  rewrap(context, session, wrap, 'passphrase-changed');

export const replaceRecoveryKey = (context: Context, session: Session, wraps: RecoveryWraps) =>
  rewrap(context, session, wraps, 'words-replaced');

type Preferences = Partial<
  Pick<Owner, 'displayName' | 'theme' | 'biometricEnabled' | 'timeZone'> & Pick<StoredKeys, 'encTrusted'>
>;

export const updateAccount = (
  context: Context,
  ownerId: string,
  { encTrusted, ...preferences }: Preferences,
) =>
  withOwner(context, ownerId, (tx, owner) => {
    const keys = keysOf(owner);
    return storeOwner(tx, owner, {
      ...preferences,
      keys: { ...keys, encTrusted: encTrusted ?? keys.encTrusted },
    });
  });

/** Nothing proves a purchase, so unless the operator allows it an owner can only keep their plan or go back to free. */
export const choosePlan = (context: Context, ownerId: string, plan: Plan) =>
  withOwner(context, ownerId, (tx, owner) => {
    const allowed = context.settings.selfServePlans || plan === 'free' || plan === owner.plan;
    if (!allowed) throw new Refusal('plan_not_offered');
    return storeOwner(tx, owner, { plan });
  });
