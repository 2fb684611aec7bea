import { hashRaw } from '@node-rs/argon2';
import { webCryptoAes, type Platform } from '@sealpost/sealing';

export const nodePlatform: Platform = {
  aes: webCryptoAes,
  argon2id: (password, salt, { memoryKiB, iterations, parallelism }) =>
    hashRaw(password, { salt, memoryCost: memoryKiB, timeCost: iterations, parallelism, outputLen: 32 }),
};
