import type { Aes, Bytes } from '@sealpost/sealing';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const TAG_BYTES = 16;

/** CryptoKit on iOS and javax.crypto on Android, both off the JavaScript thread. */
export const aes: Aes = async (key) => {
  const imported = await AESEncryptionKey.import(key);
  return {
    async seal(nonce, plain) {
      const sealed = await aesEncryptAsync(plain, imported, { nonce: { bytes: nonce } });
      return (await sealed.ciphertext({ includeTag: true })) as Bytes;
    },
    async open(nonce, sealed) {
      const plain = await aesDecryptAsync(AESSealedData.fromParts(nonce, sealed, TAG_BYTES), imported);
      // Android hands back its whole output buffer, which can be longer than the plaintext.
      return plain.subarray(0, sealed.length - TAG_BYTES) as Bytes;
    },
  };
};
