import type { Bytes, KdfParams } from '@sealpost/sealing';
import './workerImportMeta';
import sodium from 'libsodium-wrappers-sumo';

export interface Derivation {
  password: Bytes;
  salt: Bytes;
  params: KdfParams;
}

async function derive({ password, salt, params }: Derivation) {
  if (params.parallelism !== 1) throw new Error('libsodium computes only one lane.');
  await sodium.ready;
  const algorithm = sodium.crypto_pwhash_ALG_ARGON2ID13;
  return sodium.crypto_pwhash(32, password, salt, params.iterations, params.memoryKiB * 1024, algorithm);
}

self.onmessage = async ({ data }: MessageEvent<Derivation>) =>
  self.postMessage(await derive(data).catch(() => null));
