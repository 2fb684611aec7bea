import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addressKey,
  deputySecret,
  isProvedBy,
  newId,
  parseFragments,
  proveChange,
  randomKey,
  toFragment,
} from '.';

const [masterKey, deputyId] = [randomKey(), newId()];
const change = { subjectId: newId(), epoch: 0, counter: 7, address: 'lily@example.org', forAnother: false };
const key = addressKey(deputySecret(masterKey, deputyId), change.subjectId);

test('a proof is made as docs/file-format.md says', () => {
  const mac = (under, text) => createHmac('sha256', under).update(text).digest();
  // One block of HKDF-Expand.
  const derive = (under, label) => mac(under, `sealpost/1/${label}\x01`);
  const expected = mac(
    derive(derive(masterKey, `deputy-secret/${deputyId}`), `address-key/${change.subjectId}`),
    `["${change.subjectId}",0,7,"lily@example.org",false]`,
  );
  expect(proveChange(key, change)).toBe(expected.toString('base64url'));
});

test.each([
  { subjectId: newId() },
  { epoch: 1 },
  { counter: 8 },
  { address: 'eve@example.org' },
  { forAnother: true },
  { proof: '' },
])('a proof does not survive %o', (altered) => {
  const proved = { ...change, proof: proveChange(key, change) };
  expect([isProvedBy(key, proved), isProvedBy(key, { ...proved, ...altered })]).toEqual([true, false]);
});

test('a link can hold several secrets, and a cut one is left out', () => {
  const secrets = [randomKey(), randomKey()];
  const fragment = `#${secrets.map(toFragment).join('')}`;
  expect(parseFragments(fragment)).toEqual(secrets);
  expect(parseFragments(fragment.slice(0, -1))).toEqual(secrets.slice(0, 1));
});
