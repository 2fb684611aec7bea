import type { Platform } from '@sealpost/sealing';
import { aes } from './aes';
import { argon2id } from './argon2id';

export const platform: Platform = { aes, argon2id };

/** `onProgress` hears a fraction, but only where deriving a key from a passphrase is slow. */
export const platformWithProgress = (onProgress: (fraction: number) => void): Platform => ({
  aes,
  argon2id: (password, salt, params) => argon2id(password, salt, params, onProgress),
});
