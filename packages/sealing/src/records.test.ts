import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { keyFromText, keyToText, newId, openRecord, randomKey, sealRecord, unwrapKey, wrapKey } from '.';

const key = randomKey();
const id = newId();

test('any text comes back from a record', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('a lone \ud83c half'));
  const property = fc.property(anyText, (text) => {
    expect(openRecord(key, 'person', id, sealRecord(key, 'person', id, text), z.string())).toBe(text);
  });
  fc.assert(property, { seed: 18 });
});

test('a wrap opens only under its own key, purpose and row', () => {
  const wrapped = wrapKey(key, 'item-key', id, randomKey());
  expect(() => unwrapKey(randomKey(), 'item-key', id, wrapped)).toThrow('cannot be decrypted');
  expect(() => unwrapKey(key, 'recovery-key', id, wrapped)).toThrow('cannot be decrypted');
  expect(() => unwrapKey(key, 'item-key', newId(), wrapped)).toThrow('cannot be decrypted');
});

test.each(['', 'AQ', 'not base64!'])('%j is refused as damaged', (text) => {
  expect(() => unwrapKey(key, 'item-key', id, text)).toThrow('cannot be decrypted');
});

test('a record from a later release asks for an update', () => {
  const later = keyToText(keyFromText(sealRecord(key, 'person', id, 'Al')).with(0, 2));
  expect(() => openRecord(key, 'person', id, later, z.string())).toThrow('newer Sealpost');
});

test('a record that does not fit its schema is refused', () => {
  expect(() => openRecord(key, 'person', id, sealRecord(key, 'person', id, 7), z.string())).toThrow(
    z.ZodError,
  );
});

test('short names seal to one length', () => {
  expect(sealRecord(key, 'person', id, 'Al').length).toBe(sealRecord(key, 'person', id, 'Alexandria').length);
});

test('new ids are distinct version 4 UUIDs', () => {
  const ids = z.array(z.uuidv4()).parse(Array.from({ length: 500 }, newId));
  expect(new Set(ids).size).toBe(500);
});
