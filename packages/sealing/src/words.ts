import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { asciiDigits } from '@sealpost/conditions/digits';
import { SealingError } from './errors';
import type { Bytes } from './keys';

export const toWords = (secret: Bytes) => entropyToMnemonic(secret, wordlist).split(' ');

/** Numbered words are taken by their numbers, so a two-column card and its heading can be pasted whole. */
function pickWords(typed: string, count: number): string[] {
  const text = asciiDigits(typed.normalize('NFKC')).toLowerCase();
  const numbered = new Map(
    Array.from(text.matchAll(/(\d+)[^a-z\d]*([a-z]+)/g), ([, number, word]) => [Number(number), word]),
  );
  const inOrder = Array.from({ length: count }, (_, at) => numbered.get(at + 1) ?? []).flat();
  return inOrder.length === count ? inOrder : (text.match(/[a-z\u00df-\u1fff]+/g) ?? []);
}

export function fromWords(typed: string, count: number): Bytes {
  const mistyped = (message: string) => new SealingError('mistyped-words', message);
  const words = pickWords(typed, count);
  const misspelt = words.findIndex((word) => !wordlist.includes(word));
  if (misspelt >= 0) throw mistyped(`Word ${misspelt + 1} is not spelt correctly. Please check it.`);
  if (words.length !== count) throw mistyped(`There should be ${count} words, and this has ${words.length}.`);
  const phrase = words.join(' ');
  if (!validateMnemonic(phrase, wordlist)) {
    throw mistyped('One of the words is wrong or out of order. Please check them again.');
  }
  return mnemonicToEntropy(phrase, wordlist);
}
