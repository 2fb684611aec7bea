import { gcm } from '@noble/ciphers/aes.js';
import type { Bytes, Key } from './keys';

export interface KdfParams {
  memoryKiB: number;
  iterations: number;
  parallelism: number;
}

/** AES-256-GCM with 12-byte nonces and no associated data. Calls may overlap, and their input is reused afterwards. */
export type Aes = (key: Key) => Promise<{
  /** Gives the ciphertext followed by the 16-byte tag. */
  seal(nonce: Bytes, plain: Bytes): Promise<Bytes>;
  /** Rejects when the tag is wrong. */
  open(nonce: Bytes, sealed: Bytes): Promise<Bytes>;
}>;

/** Argon2id version 1.3 (RFC 9106), giving 32 bytes. */
export type Argon2id = (password: Bytes, salt: Bytes, params: KdfParams) => Promise<Uint8Array>;

/** The two primitives that are too slow in plain JavaScript, so each platform brings its own. */
export interface Platform {
  aes: Aes;
  argon2id: Argon2id;
}

export const webCryptoAes: Aes = async (key) => {
  const { subtle } = globalThis.crypto;
  const name = 'AES-GCM';
  const imported = await subtle.importKey('raw', key, name, false, ['encrypt', 'decrypt']);
  return {
    seal: async (iv, plain) => new Uint8Array(await subtle.encrypt({ name, iv }, imported, plain)),
    open: async (iv, sealed) => new Uint8Array(await subtle.decrypt({ name, iv }, imported, sealed)),
  };
};

/** For a page served over plain HTTP on a home network, where browsers withhold WebCrypto. */
export const nobleAes: Aes = async (key) => ({
  seal: async (nonce, plain) => gcm(key, nonce).encrypt(plain),
  open: async (nonce, sealed) => gcm(key, nonce).decrypt(sealed),
});
