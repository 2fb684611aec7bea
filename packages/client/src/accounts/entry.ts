import { routes, type Mailbox, type RequestOf, type SealedVault, type User } from '@sealpost/contract';
import { keyFromText, openWithPassphrase, openWithRecoveryWords, type Key } from '@sealpost/sealing';
import type { Api } from '../http/api';
import { openVault } from '../open-vault';
import { openTrusted } from '../vault/owner-records';
import { refusePassphraseAsPassword } from './secrets-apart';
import { storedKeysOf, VaultSession, type Connection } from '../vault/session';

/** `second` sends it to the account's second address, for an owner who has lost the main mailbox. */
export const requestSignInCode = (api: Api, email: string, mailbox?: Mailbox) =>
  api.call(routes.requestSignInCode, { body: { email, mailbox } });

/** Makes the account if it is new, unless `create` is false. To set a password, follow it with `resetPassword`. */
export const signInWithCode = (
  api: Api,
  body: Omit<RequestOf<typeof routes.verifySignInCode>['body'], 'password'>,
) => api.call(routes.verifySignInCode, { body });

/** For a session that has just begun with a code. Only then does the device have the keys to check the password against. */
export async function resetPassword(
  { api, platform }: Connection,
  user: User,
  password: string,
): Promise<void> {
  await refusePassphraseAsPassword(platform, user, password);
  await api.call(routes.resetPassword, { body: { password } });
}

export const signInWithPassword = (api: Api, email: string, password: string) =>
  api.call(routes.login, { body: { email, password } });

export const signOut = (api: Api) => api.call(routes.logout, {});

export const fetchSealedVault = (api: Api) => api.call(routes.sync, { query: {} });

export type VaultSecret = { passphrase: string } | { recoveryWords: string } | { deviceKey: string };

async function masterKeyFrom(
  { platform }: Connection,
  sealedVault: SealedVault,
  secret: VaultSecret,
): Promise<Key> {
  const { id } = sealedVault.user;
  const stored = storedKeysOf(sealedVault);
  if ('passphrase' in secret) return openWithPassphrase(platform, id, stored, secret.passphrase);
  if ('recoveryWords' in secret) return openWithRecoveryWords(id, stored, secret.recoveryWords);
  const masterKey = keyFromText(secret.deviceKey);
  // Throws if the device kept the key of some other vault.
  openTrusted(masterKey, id, stored.encTrusted);
  return masterKey;
}

/** Needs no server: the sealed vault may be a cached one, to be followed by `refresh`. A wrong secret throws a SealingError. */
export async function unlockVault(connection: Connection, sealedVault: SealedVault, secret: VaultSecret) {
  const session = new VaultSession(
    connection,
    await masterKeyFrom(connection, sealedVault, secret),
    sealedVault,
  );
  await session.watch.memory.load();
  return openVault(session);
}
