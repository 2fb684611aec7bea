import { routes, type User } from '@sealpost/contract';
import {
  courierKeyId,
  createVaultKeys,
  keyProof,
  openWithPassphrase,
  SealingError,
  sealRecord,
  showRecoveryWords,
  wrapUnderPassphrase,
  type Key,
  type StoredKeys,
} from '@sealpost/sealing';
import { openVault, type OpenVault } from '../open-vault';
import type { Trusted } from '../vault/owner-records';
import { refusePasswordAsPassphrase } from './secrets-apart';
import { VaultSession, type Connection } from '../vault/session';

type Newcomer = Pick<User, 'id' | 'email'>;

/** A vault's keys before the server has them. */
export interface UnstoredVault {
  recoveryWords: string[];
  /** Locked by the passphrase, so a device may keep them to take an interrupted set-up up again. */
  stored: StoredKeys;
  /** The same vault and the same words, under another passphrase. */
  withPassphrase(passphrase: string): Promise<UnstoredVault>;
  /** Stores the keys, once the owner has shown that they kept the words. */
  finish(displayName: string): Promise<OpenVault>;
}

function unstoredVault(
  connection: Connection,
  user: Newcomer,
  masterKey: Key,
  stored: StoredKeys,
): UnstoredVault {
  const { api, platform } = connection;
  return {
    recoveryWords: showRecoveryWords(user.id, stored, masterKey),
    stored,

    async withPassphrase(passphrase) {
      await refusePasswordAsPassphrase({ call: api.call, platform }, passphrase);
      const wrap = await wrapUnderPassphrase(platform, user.id, masterKey, passphrase);
      return unstoredVault(connection, user, masterKey, { ...stored, ...wrap });
    },

    async finish(displayName) {
      const sealedVault = await api.call(routes.sync, { query: {} });
      const { courierKey } = sealedVault.server;
      const trusted: Trusted = { email: user.email, courierKeyId: courierKey && courierKeyId(courierKey) };
      const keys = { ...stored, encTrusted: sealRecord(masterKey, 'trusted', user.id, trusted) };
      sealedVault.user = await api.call(routes.createKeys, {
        body: { keys, keyProof: keyProof(masterKey), displayName },
      });
      // An earlier try was stored although its answer was lost, and the owner has since gone back to change something.
      if (sealedVault.user.keys?.wrappedMasterKey !== stored.wrappedMasterKey)
        await api.call(routes.changePassphrase, { body: stored });
      if (sealedVault.user.displayName !== displayName)
        await api.call(routes.updateAccount, { body: { displayName } });
      const vault = openVault(new VaultSession(connection, masterKey, sealedVault));
      await vault.refresh();
      return vault;
    },
  };
}

/** Makes a vault's keys, or takes up those of an `interrupted` set-up if this passphrase opens them. */
export async function createVault(
  connection: Connection,
  user: Newcomer,
  passphrase: string,
  interrupted?: StoredKeys,
): Promise<UnstoredVault> {
  const { api, platform } = connection;
  await refusePasswordAsPassphrase({ call: api.call, platform }, passphrase);
  if (interrupted) {
    try {
      const masterKey = await openWithPassphrase(platform, user.id, interrupted, passphrase);
      return unstoredVault(connection, user, masterKey, interrupted);
    } catch (error) {
      if (!(error instanceof SealingError)) throw error;
    }
  }
  const { masterKey, stored } = await createVaultKeys(platform, user.id, passphrase);
  return unstoredVault(connection, user, masterKey, stored);
}
