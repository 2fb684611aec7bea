import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  keyCard,
  newId,
  parseFragment,
  randomKey,
  recipientSecret,
  toFragment,
  unwrapPackageKey,
  wrapPackageKey,
} from '.';

const [masterKey, packageKey, linkSecret] = Array.from({ length: 3 }, randomKey);
const [packageId, mia, leo] = Array.from({ length: 3 }, newId);
const secret = recipientSecret(linkSecret, mia);

test("one recipient's link does not open another's wrap", () => {
  const wrapped = wrapPackageKey(secret, packageId, packageKey);
  expect(() => unwrapPackageKey(recipientSecret(linkSecret, leo), packageId, wrapped)).toThrow(
    'cannot be decrypted',
  );
});

test("a key-card package needs both the link and that person's card", () => {
  const card = keyCard(masterKey, mia);
  const wrapped = wrapPackageKey(secret, packageId, packageKey, card);
  expect(unwrapPackageKey(secret, packageId, wrapped, card)).toEqual(packageKey);
  expect(() => unwrapPackageKey(secret, packageId, wrapped)).toThrow('cannot be decrypted');
  expect(() => unwrapPackageKey(secret, packageId, wrapped, keyCard(masterKey, leo))).toThrow(
    'not the words',
  );
  expect(() => unwrapPackageKey(randomKey(), packageId, wrapped, card)).toThrow();
});

test('a fragment survives capitals and trailing punctuation, and is never mistaken when cut', () => {
  const property = fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), fc.nat(52), (key, kept) => {
    const fragment = toFragment(key);
    expect(parseFragment(`#${fragment.toUpperCase()}>.`)).toEqual(key);
    expect(parseFragment(fragment.slice(0, kept))).toBeUndefined();
  });
  fc.assert(property, { seed: 18 });
});
