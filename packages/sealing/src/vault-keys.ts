import { utf8ToBytes } from '@noble/hashes/utils.js';
import { blaming, SealingError } from './errors';
import { fromText, toText } from './format';
import { deriveKey, randomBytes, randomKey, type Key } from './keys';
import { isLongEnough, MIN_PASSPHRASE_LENGTH, normalisePassphrase } from './passphrase';
import type { KdfParams, Platform } from './platform';
import { unwrapKey, wrapKey } from './records';
import { fromWords, toWords } from './words';

export interface PassphraseWrap {
  kdfSalt: string;
  kdfParams: KdfParams;
  wrappedMasterKey: string;
}

/** What the server stores of a vault's keys. */
export interface StoredKeys extends PassphraseWrap {
  recoveryWrappedMasterKey: string;
  wrappedRecoveryKey: string;
}

export const RECOVERY_WORD_COUNT = 24;
export const KDF_PARAMS: KdfParams = { memoryKiB: 64 * 1024, iterations: 3, parallelism: 1 };
export const COSTLIEST_KDF: KdfParams = { memoryKiB: 1024 * 1024, iterations: 16, parallelism: 8 };
const SALT_BYTES = 16;

/** The parameters come from the server, which must be able neither to weaken them nor to hang the device. */
async function passphraseKey(platform: Platform, passphrase: string, kdfSalt: string, params: KdfParams) {
  const salt = fromText(kdfSalt);
  const inRange = (name: keyof KdfParams) =>
    Number.isInteger(params[name]) && params[name] >= KDF_PARAMS[name] && params[name] <= COSTLIEST_KDF[name];
  if (salt.length < SALT_BYTES || !(['memoryKiB', 'iterations', 'parallelism'] as const).every(inRange)) {
    throw new SealingError(
      'unsafe-parameters',
      'The server sent unsafe settings for this vault, so it stays locked.',
    );
  }
  return Uint8Array.from(await platform.argon2id(utf8ToBytes(normalisePassphrase(passphrase)), salt, params));
}

export async function wrapUnderPassphrase(
  platform: Platform,
  accountId: string,
  masterKey: Key,
  passphrase: string,
): Promise<PassphraseWrap> {
  if (!isLongEnough(passphrase)) {
    throw new SealingError('short-passphrase', `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`);
  }
  const kdfSalt = toText(randomBytes(SALT_BYTES));
  const key = await passphraseKey(platform, passphrase, kdfSalt, KDF_PARAMS);
  return {
    kdfSalt,
    kdfParams: KDF_PARAMS,
    wrappedMasterKey: wrapKey(key, 'master-key', accountId, masterKey),
  };
}

/** New recovery words for a master key, with the wraps that make them work. */
export function createRecoveryKey(accountId: string, masterKey: Key) {
  const recoveryKey = randomKey();
  const wraps = {
    recoveryWrappedMasterKey: wrapKey(recoveryKey, 'recovery-master-key', accountId, masterKey),
    wrappedRecoveryKey: wrapKey(masterKey, 'recovery-key', accountId, recoveryKey),
  };
  return { recoveryWords: toWords(recoveryKey), wraps };
}

export async function createVaultKeys(platform: Platform, accountId: string, passphrase: string) {
  const masterKey = randomKey();
  const passphraseWrap = await wrapUnderPassphrase(platform, accountId, masterKey, passphrase);
  const { recoveryWords, wraps } = createRecoveryKey(accountId, masterKey);
  const stored: StoredKeys = { ...passphraseWrap, ...wraps };
  return { masterKey, recoveryWords, stored };
}

export async function openWithPassphrase(
  platform: Platform,
  accountId: string,
  stored: PassphraseWrap,
  passphrase: string,
): Promise<Key> {
  const key = await passphraseKey(platform, passphrase, stored.kdfSalt, stored.kdfParams);
  return blaming('wrong-passphrase', 'That is not the passphrase for this vault.', () =>
    unwrapKey(key, 'master-key', accountId, stored.wrappedMasterKey),
  );
}

export function openWithRecoveryWords(
  accountId: string,
  stored: Pick<StoredKeys, 'recoveryWrappedMasterKey'>,
  typed: string,
): Key {
  const recoveryKey = fromWords(typed, RECOVERY_WORD_COUNT);
  return blaming('wrong-recovery-key', 'These words are not the recovery key for this vault.', () =>
    unwrapKey(recoveryKey, 'recovery-master-key', accountId, stored.recoveryWrappedMasterKey),
  );
}

export const showRecoveryWords = (accountId: string, stored: StoredKeys, masterKey: Key): string[] =>
  toWords(unwrapKey(masterKey, 'recovery-key', accountId, stored.wrappedRecoveryKey));

/** Shows the server that a session holds the master key, and tells it nothing about that key. */
export const keyProof = (masterKey: Key): string => toText(deriveKey(masterKey, 'key-proof'));
