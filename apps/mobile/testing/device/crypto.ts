import { hashRaw } from '@node-rs/argon2';
import { createCipheriv, createDecipheriv, randomFillSync, randomUUID } from 'node:crypto';

// The native halves of expo-crypto and react-native-quick-crypto, over real cryptography.

const bytesOf = (input) => (typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input));

export const ExpoCrypto = { getRandomValues: (array) => void randomFillSync(array), randomUUID };

class EncryptionKey {
  static async import(bytes) {
    return Object.assign(new EncryptionKey(), { secret: bytesOf(bytes) });
  }
}

class SealedData {
  static fromParts(iv, tagged, tagLength = 16) {
    if (tagged.length < tagLength) throw new Error('Invalid SealedData config');
    const all = bytesOf(tagged);
    const parts = { nonce: bytesOf(iv), body: all.subarray(0, -tagLength), tag: all.subarray(-tagLength) };
    return Object.assign(new SealedData(), parts);
  }

  async ciphertext({ includeTag = false } = {}) {
    return new Uint8Array(includeTag ? Buffer.concat([this.body, this.tag]) : this.body);
  }
}

let allowed = Infinity;
let waiting: (() => void)[] = [];

/** Lets a test act in the middle of a file. */
export const cipher = {
  pauseAfter: (chunks: number) => void (allowed = chunks),
  isPaused: () => waiting.length > 0,
  resume() {
    allowed = Infinity;
    waiting.forEach((go) => go());
    waiting = [];
  },
};

export const ExpoCryptoAES = {
  EncryptionKey,
  SealedData,
  async encryptAsync(plain, key, { nonce }) {
    const gcm = createCipheriv('aes-256-gcm', key.secret, bytesOf(nonce));
    const tagged = Buffer.concat([gcm.update(bytesOf(plain)), gcm.final(), gcm.getAuthTag()]);
    if (allowed-- <= 0) await new Promise((go) => waiting.push(go));
    return SealedData.fromParts(nonce, tagged);
  },
  async decryptAsync(sealed, key) {
    const decipher = createDecipheriv('aes-256-gcm', key.secret, sealed.nonce).setAuthTag(sealed.tag);
    // Android returns the buffer that it sized with `getOutputSize`, which is only an upper bound.
    const slack = Buffer.alloc(process.env.EXPO_OS === 'android' ? 16 : 0);
    return new Uint8Array(Buffer.concat([decipher.update(sealed.body), decipher.final(), slack]));
  },
};

const ARGON2_VARIANTS = ['argon2d', 'argon2i', 'argon2id'];

export const quickCrypto = {
  argon2(algorithm, { message, nonce, memory, passes, parallelism, tagLength }, done) {
    hashRaw(message, {
      algorithm: ARGON2_VARIANTS.indexOf(algorithm),
      salt: nonce,
      memoryCost: memory,
      timeCost: passes,
      parallelism,
      outputLen: tagLength,
    }).then((key) => done(null, key), done);
  },
};
