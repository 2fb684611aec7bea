import { extract } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { label } from './format';
import { deriveKey, type Bytes, type Key } from './keys';
import { fromWords, toWords } from './words';

export const SLIP_WORD_COUNT = 12;
const SLIP_BYTES = 16;

/** Derived from nothing that belongs to one copy, so a printed slip opens its send in every later copy too. */
export const slipOf = (slipRoot: Key, packageId: string, occasion: string): Bytes =>
  deriveKey(slipRoot, 'slip', packageId, occasion).slice(0, SLIP_BYTES);

/** A slip's QR code holds these same words, joined by spaces. */
export const slipWords = (slip: Bytes): string[] => toWords(slip);

export const parseSlip = (typed: string): Bytes => fromWords(typed, SLIP_WORD_COUNT);

/** What a slip's send is sealed under in one copy. */
export const sendKey = (slip: Bytes, copyId: string): Key => extract(sha256, slip, label('send-key', copyId));
