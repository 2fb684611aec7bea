import { utf8ToBytes } from '@noble/hashes/utils.js';
import { SealingError } from './errors';
import { fromText, toText } from './format';
import type { KdfParams, Platform } from './platform';
import { COSTLIEST_KDF } from './vault-keys';

/** Whether a text is the one behind an Argon2id hash. The result stays here, so weak parameters give nothing away. */
export async function matchesHash(
  platform: Platform,
  text: string,
  { salt, params, digest }: { salt: string; params: KdfParams; digest: string },
): Promise<boolean> {
  if (
    (['memoryKiB', 'iterations', 'parallelism'] as const).some((name) => params[name] > COSTLIEST_KDF[name])
  )
    throw new SealingError('unsafe-parameters', 'The server sent settings that would hang this device.');
  return toText(await platform.argon2id(utf8ToBytes(text), fromText(salt), params)) === digest;
}
