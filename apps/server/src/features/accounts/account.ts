import { Refusal, type Plan, type StoredKeys, type User } from '@sealpost/contract';
import { and, eq, ne } from 'drizzle-orm';
import { hashToken } from '../../platform/tokens';
import type { Context, Database, Transaction } from '../../platform/context';
import { withOwner } from './owner-lock';
import { markKeyProved, type Session } from './sessions';
import { sessions, users, type Owner } from './tables';
import { storageUsedBy } from './usage';

export async function findOwner(db: Database, ownerId: string): Promise<Owner> {
  const [owner] = await db.select().from(users).where(eq(users.id, ownerId));
  if (!owner) throw new Refusal('signed_out');
  return owner;
}

export async function userRecord(db: Database, owner: Owner): Promise<User> {
  const { id, email, displayName, plan, biometricEnabled, theme, keys, createdAt } = owner;
  const storageUsedBytes = await storageUsedBy(db, id);
  return {
    id,
    email,
    displayName,
    plan,
    biometricEnabled,
    theme,
    keys,
    storageUsedBytes,
    createdAt: createdAt.toISOString(),
  };
}

async function store(tx: Transaction, owner: Owner, changes: Partial<Owner>): Promise<User> {
  await tx.update(users).set(changes).where(eq(users.id, owner.id));
  return userRecord(tx, { ...owner, ...changes });
}

function keysOf({ keys }: Owner): StoredKeys {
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
    return owner.keys ? userRecord(tx, owner) : store(tx, owner, { keys, keyProofHash, displayName });
  });

type PassphraseWrap = Pick<StoredKeys, 'kdfSalt' | 'kdfParams' | 'wrappedMasterKey'>;

export const changePassphrase = (context: Context, { ownerId, tokenHash }: Session, wrap: PassphraseWrap) =>
  withOwner(context, ownerId, async (tx, owner) => {
    await tx.delete(sessions).where(and(eq(sessions.ownerId, ownerId), ne(sessions.tokenHash, tokenHash)));
    return store(tx, owner, { keys: { ...keysOf(owner), ...wrap } });
  });

type Preferences = Partial<
  Pick<Owner, 'displayName' | 'theme' | 'biometricEnabled'> & Pick<StoredKeys, 'encTrusted'>
>;

export const updateAccount = (
  context: Context,
  ownerId: string,
  { encTrusted, ...preferences }: Preferences,
) =>
  withOwner(context, ownerId, (tx, owner) => {
    const keys = keysOf(owner);
    return store(tx, owner, { ...preferences, keys: { ...keys, encTrusted: encTrusted ?? keys.encTrusted } });
  });

/** Nothing proves a purchase, so unless the operator allows it an owner can only keep their plan or go back to free. */
export const choosePlan = (context: Context, ownerId: string, plan: Plan) =>
  withOwner(context, ownerId, (tx, owner) => {
    const allowed = context.settings.selfServePlans || plan === 'free' || plan === owner.plan;
    if (!allowed) throw new Refusal('plan_not_offered');
    return store(tx, owner, { plan });
  });
