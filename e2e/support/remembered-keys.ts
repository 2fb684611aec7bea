import { createVaultKeys, type Platform } from '@sealpost/sealing';
import { randomBytes } from 'node:crypto';
import { nodePlatform } from './platform';

// Argon2id is slow by design, and most of what a new owner costs. So it runs once a process for each passphrase.

const derived = new Map<string, ReturnType<Platform['argon2id']>>();
const sharedSalt = randomBytes(16);

export const rememberingPlatform: Platform = {
  ...nodePlatform,
  argon2id(password, salt, params) {
    const question = JSON.stringify([[...password], [...salt], params]);
    const key = derived.get(question) ?? nodePlatform.argon2id(password, salt, params);
    derived.set(question, key);
    return key;
  },
};

/** A new vault's keys, as any device makes them, except that all in this process have one salt. */
export async function keysWithSharedSalt(accountId: string, passphrase: string) {
  const argon2id: Platform['argon2id'] = (password, _salt, params) =>
    rememberingPlatform.argon2id(password, new Uint8Array(sharedSalt), params);
  const { stored } = await createVaultKeys({ ...nodePlatform, argon2id }, accountId, passphrase);
  return { ...stored, kdfSalt: sharedSalt.toString('base64url') };
}
