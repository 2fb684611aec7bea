import { nobleArgon2id } from '@sealpost/sealing';
import type { argon2id as phoneArgon2id } from './argon2id';
import type { Derivation } from './argon2id.worker';

function startWorker() {
  const worker = new Worker(new URL('./argon2id.worker', window.location.href));
  const key = new Promise<Uint8Array | null>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<Uint8Array | null>) => resolve(data);
    worker.onerror = () => resolve(null);
  });
  return { worker, key };
}

// One worker is always waiting, so that loading and compiling are over before the passphrase is typed.
let waiting = startWorker();

export const argon2id: typeof phoneArgon2id = async (password, salt, params, onProgress) => {
  const { worker, key } = waiting;
  worker.postMessage({ password, salt, params } satisfies Derivation);
  waiting = startWorker();
  const derived = await key;
  // Its memory still holds the blocks that the key comes from.
  worker.terminate();
  // The worker fails where WebAssembly is turned off, as in Safari's Lockdown Mode.
  return derived ?? nobleArgon2id(password, salt, params, onProgress);
};
