import { deriveKey, type Bytes, type Key } from './keys';
import { fromWords, toWords } from './words';

export const KEY_CARD_WORD_COUNT = 12;
const KEY_CARD_BYTES = 16;

/** Derived rather than stored, so one card serves all of a person's packages and can be printed again. */
export const keyCard = (masterKey: Key, personId: string): Bytes =>
  deriveKey(masterKey, 'key-card', personId).slice(0, KEY_CARD_BYTES);

/** A card's QR code holds these same words, joined by spaces. */
export const keyCardWords = (masterKey: Key, personId: string): string[] =>
  toWords(keyCard(masterKey, personId));

/** Takes a key card's place in the previews of one package, and opens nothing else. */
export const previewCard = (masterKey: Key, packageId: string): Bytes =>
  deriveKey(masterKey, 'preview-card', packageId).slice(0, KEY_CARD_BYTES);

export const previewWords = (masterKey: Key, packageId: string): string[] =>
  toWords(previewCard(masterKey, packageId));

export const parseKeyCard = (typed: string): Bytes => fromWords(typed, KEY_CARD_WORD_COUNT);
