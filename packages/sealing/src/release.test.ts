import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { joinPieces, newId, openFile, randomKey, sealFile, webCryptoAes } from '.';
import { release, releasedOnceRead } from './release';

async function* cut(bytes, size, pieces = []) {
  for (let at = 0; at < bytes.length; at += size) {
    pieces.push(new Uint8Array(bytes.subarray(at, at + size)));
    yield pieces.at(-1);
  }
}

test.each([65_521, 256 * 1024, 5_000_000])(
  'pieces of %i bytes are freed, but never before the cipher is done with them',
  async (size) => {
    const binding = { itemKey: randomKey(), itemId: newId(), versionId: newId() };
    const plain = randomBytes(12_000_000);
    const pieces = [];
    const sealed = await joinPieces(
      sealFile(webCryptoAes, binding, releasedOnceRead(cut(plain, size, pieces))),
    );
    const opened = await joinPieces(openFile(webCryptoAes, binding, releasedOnceRead(cut(sealed, size))));
    expect(plain.equals(opened)).toBe(true);
    expect(pieces[0]).toHaveLength(0);
  },
);

test('a view of part of a buffer is left alone', () => {
  const whole = new Uint8Array(8);
  release(whole.subarray(4));
  expect(whole).toHaveLength(8);
});
