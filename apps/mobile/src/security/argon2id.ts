import { nobleArgon2id, type Bytes, type KdfParams } from '@sealpost/sealing';
import { isRunningInExpoGo } from 'expo';

/** Native in a phone build. Expo Go cannot load that library, so there it is slow and reports progress. */
export async function argon2id(
  password: Bytes,
  salt: Bytes,
  params: KdfParams,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  if (isRunningInExpoGo()) return nobleArgon2id(password, salt, params, onProgress);

  const { argon2 } = await import('react-native-quick-crypto');
  const { memoryKiB: memory, iterations: passes, parallelism } = params;
  return new Promise((resolve, reject) => {
    argon2(
      'argon2id',
      { message: password, nonce: salt, memory, passes, parallelism, tagLength: 32 },
      (error, key) => (error ? reject(error) : resolve(Uint8Array.from(key))),
    );
  });
}
