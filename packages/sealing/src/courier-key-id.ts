import { bytesToHex } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { fromText } from './format';

export const KEY_ID_BYTES = 16;

export const fingerprint = (publicKey: Uint8Array) => sha256(publicKey).subarray(0, KEY_ID_BYTES);

/** 32 hex digits that name a courier's public key. */
export const courierKeyId = (publicKey: string): string => bytesToHex(fingerprint(fromText(publicKey)));
