import { argon2idAsync } from '@noble/hashes/argon2.js';
import { KEY_BYTES } from './keys';
import type { KdfParams } from './platform';

/** Runs anywhere, slowly. `onProgress` is given a fraction from 0 to 1. */
export const nobleArgon2id = (
  password: Uint8Array,
  salt: Uint8Array,
  { memoryKiB, iterations, parallelism }: KdfParams,
  onProgress?: (fraction: number) => void,
) =>
  argon2idAsync(password, salt, {
    m: memoryKiB,
    t: iterations,
    p: parallelism,
    dkLen: KEY_BYTES,
    onProgress,
  });
