import type { User } from '@sealpost/contract';
import type { SignedIn } from '../../features/accounts/sign-in';
import type { Owner } from '../../features/accounts/tables';
import { storageUsedBy } from '../usage';
import type { Database } from '../../platform/context';
import { choicesOf } from '../../features/check-ins/store';

export async function userRecord(db: Database, owner: Owner): Promise<User> {
  const { id, email, secondEmail, displayName, plan, biometricEnabled, theme, keys, createdAt } = owner;
  return {
    id,
    email,
    secondEmail,
    displayName,
    plan,
    biometricEnabled,
    theme,
    timeZone: owner.timeZone,
    keys,
    vaultCopy: owner.vaultCopy,
    move: owner.move,
    checkIns: await choicesOf(db, id),
    storageUsedBytes: await storageUsedBy(db, id),
    createdAt: createdAt.toISOString(),
  };
}

export const withUserRecord = async <Entry extends SignedIn>(db: Database, { owner, ...rest }: Entry) => ({
  ...rest,
  user: await userRecord(db, owner),
});
