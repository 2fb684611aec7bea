import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { joinPieces, newId, openFile, randomKey, sealFile, webCryptoAes } from '.';
import { cipherFeed, free } from './buffers';

/** Streams of 3 MB each, which give `size` bytes at a time. */
async function* fed(bytes, type, size, pieces = []) {
  const feed = cipherFeed();
  for (let at = 0; at < bytes.length;) {
    const end = Math.min(at + 3_000_000, bytes.length);
    const pull = (controller) => {
      if (at < end)
        return controller.enqueue(new Uint8Array(bytes.subarray(at, (at = Math.min(at + size, end)))));
      controller.close();
      controller.byobRequest?.respond(0);
    };
    for await (const piece of feed(new ReadableStream({ type, pull }))) {
      pieces.push(piece);
      yield piece;
    }
  }
}

test.each(
  [65_521, 256 * 1024, 5_000_000].flatMap((size) => [
    [size, 'bytes'],
    [size, undefined],
  ]),
)(
  'pieces of %i bytes from a stream of type %s are taken back, but never before the cipher is done with them',
  async (size, type) => {
    const binding = { itemKey: randomKey(), itemId: newId(), versionId: newId() };
    const plain = randomBytes(12_000_000);
    const pieces = [];
    const sealed = await joinPieces(sealFile(webCryptoAes, binding, fed(plain, type, size, pieces)));
    const opened = await joinPieces(openFile(webCryptoAes, binding, fed(sealed, type, size)));
    expect(plain.equals(opened)).toBe(true);
    expect(pieces[0]).toHaveLength(0);
  },
);

test('a view of part of a buffer is left alone', () => {
  const whole = new Uint8Array(8);
  free(whole.subarray(4));
  expect(whole).toHaveLength(8);
});
