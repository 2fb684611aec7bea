import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { cannotOpen, SealingError } from './errors';
import type { Bytes } from './keys';

export const FORMAT_VERSION = 1;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** What every derivation and every piece of associated data is made of. Parts never hold a slash. */
export const label = (...parts: string[]) => utf8ToBytes(['sealpost', FORMAT_VERSION, ...parts].join('/'));

export function checkVersion(version: number | undefined): void {
  if (version === FORMAT_VERSION) return;
  if (!version) throw cannotOpen();
  throw new SealingError('newer-format', 'This was sealed by a newer Sealpost. Update to open it.');
}

export const toText = (bytes: Uint8Array) => base64urlnopad.encode(bytes);

export function fromText(text: string): Bytes {
  try {
    return base64urlnopad.decode(text);
  } catch {
    throw cannotOpen();
  }
}
