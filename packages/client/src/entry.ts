import { routes, type RequestOf, type Snapshot, type User } from '@sealpost/contract';
import {
  courierKeyId,
  createVaultKeys,
  keyFromText,
  keyProof,
  openWithPassphrase,
  openWithRecoveryWords,
  sealRecord,
  type Key,
} from '@sealpost/sealing';
import type { Api } from './api';
import { openVault, type OpenVault } from './open-vault';
import { openTrusted, type Trusted } from './owner-records';
import { storedKeysOf, VaultSession, type Connection } from './vault-session';

export const requestSignInCode = (api: Api, email: string) =>
  api.call(routes.requestSignInCode, { body: { email } });

/** Makes the account if it is new. A password given here becomes the account's. */
export const signInWithCode = (api: Api, body: RequestOf<typeof routes.verifySignInCode>['body']) =>
  api.call(routes.verifySignInCode, { body });

export const signInWithPassword = (api: Api, email: string, password: string) =>
  api.call(routes.login, { body: { email, password } });

export const signOut = (api: Api) => api.call(routes.logout, {});

export const fetchSnapshot = (api: Api) => api.call(routes.sync, { query: {} });

/** Makes a vault's keys. Nothing is stored until `finish`, once the owner has shown that they kept the words. */
export async function createVault(
  connection: Connection,
  user: Pick<User, 'id' | 'email'>,
  passphrase: string,
) {
  const { api, platform } = connection;
  const { masterKey, recoveryWords, stored } = await createVaultKeys(platform, user.id, passphrase);

  async function finish(displayName: string): Promise<OpenVault> {
    const snapshot = await fetchSnapshot(api);
    // An earlier try may have been stored although its answer was lost.
    if (snapshot.user.keys?.wrappedMasterKey !== stored.wrappedMasterKey) {
      const { courierKey } = snapshot.server;
      const trusted: Trusted = { email: user.email, courierKeyId: courierKey && courierKeyId(courierKey) };
      const keys = { ...stored, encTrusted: sealRecord(masterKey, 'trusted', user.id, trusted) };
      snapshot.user = await api.call(routes.createKeys, {
        body: { keys, keyProof: keyProof(masterKey), displayName },
      });
    }
    const vault = openVault(new VaultSession(connection, masterKey, snapshot));
    await vault.refresh();
    return vault;
  }

  return { recoveryWords, finish };
}

export type VaultSecret = { passphrase: string } | { recoveryWords: string } | { deviceKey: string };

async function masterKeyFrom(
  { platform }: Connection,
  snapshot: Snapshot,
  secret: VaultSecret,
): Promise<Key> {
  const { id } = snapshot.user;
  const stored = storedKeysOf(snapshot);
  if ('passphrase' in secret) return openWithPassphrase(platform, id, stored, secret.passphrase);
  if ('recoveryWords' in secret) return openWithRecoveryWords(id, stored, secret.recoveryWords);
  const masterKey = keyFromText(secret.deviceKey);
  // Throws if the device kept the key of some other vault.
  openTrusted(masterKey, id, stored.encTrusted);
  return masterKey;
}

/** Needs no server: the snapshot may be a cached one, to be followed by `refresh`. A wrong secret throws a SealingError. */
export const unlockVault = async (connection: Connection, snapshot: Snapshot, secret: VaultSecret) =>
  openVault(new VaultSession(connection, await masterKeyFrom(connection, snapshot, secret), snapshot));
