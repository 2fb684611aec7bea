import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CHUNK_BYTES,
  joinPieces,
  newId,
  openFile,
  openFileRange,
  plainSize,
  randomKey,
  sealedSize,
  sealFile,
  webCryptoAes as aes,
} from '.';

const HEADER = 40;
const SEALED_CHUNK = CHUNK_BYTES + 16;
const runs = { seed: 18, numRuns: 40 };
const binding = { itemKey: randomKey(), itemId: newId(), versionId: newId() };
const seal = (pieces) => joinPieces(sealFile(aes, binding, pieces));
const open = (pieces, changed = {}) => joinPieces(openFile(aes, { ...binding, ...changed }, pieces));

function cutAt(bytes, cuts) {
  const edges = [0, ...cuts.map((cut) => cut % (bytes.length + 1)).sort((a, b) => a - b), bytes.length];
  return edges.slice(1).map((end, at) => bytes.subarray(edges[at], end));
}

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 20 * CHUNK_BYTES])(
  'a file of %i bytes comes back identical, however it is cut into pieces',
  async (size) => {
    const plain = randomBytes(size);
    const property = fc.asyncProperty(fc.array(fc.nat()), async (cuts) => {
      const sealed = await seal(cutAt(plain, cuts));
      expect(sealed.length).toBe(sealedSize(size));
      expect(plainSize(sealed.length)).toBe(size);
      expect(plain.equals(await open(cutAt(sealed, cuts)))).toBe(true);
    });
    await fc.assert(property, { ...runs, numRuns: 10 });
  },
);

test('sealing the same bytes twice never repeats a ciphertext', async () => {
  const plain = [new Uint8Array(32)];
  expect((await seal(plain)).subarray(HEADER)).not.toEqual((await seal(plain)).subarray(HEADER));
});

test('only a few chunks are read ahead, and the source is closed when the reader stops', async () => {
  const source = { read: 0, closed: false };
  function* endless() {
    try {
      for (; ; source.read++) yield new Uint8Array(CHUNK_BYTES);
    } finally {
      source.closed = true;
    }
  }
  let opened = 0;
  for await (const chunk of openFile(aes, binding, sealFile(aes, binding, endless()))) {
    opened += chunk.length / CHUNK_BYTES;
    if (opened === 50) break;
  }
  expect(source.read - opened).toBeLessThan(20);
  expect(source.closed).toBe(true);
});

describe('a file of three chunks', async () => {
  const plain = randomBytes(2 * CHUNK_BYTES + 1000);
  const sealed = await seal([plain]);
  const [header, first, second, third] = cutAt(sealed, [
    HEADER,
    HEADER + SEALED_CHUNK,
    HEADER + 2 * SEALED_CHUNK,
  ]);
  const another = await seal([plain]);
  const refused = (opening) => expect(opening).rejects.toMatchObject({ fault: 'cannot-open' });
  const range = (stored, start, end) => {
    const file = { sealedBytes: sealed.length, read: (from, to) => [stored.subarray(from, to)] };
    return joinPieces(openFileRange(aes, binding, file, start, end));
  };

  test.each([
    ['nothing', []],
    ['its header alone', [header]],
    ['its last chunk missing', [header, first, second]],
    ['a middle chunk missing', [header, first, third]],
    ['two chunks swapped', [header, second, first, third]],
    ['a chunk repeated', [header, first, first, third]],
    ['a byte appended', [sealed, new Uint8Array(1)]],
    ['a chunk of another sealing', [header, another.subarray(HEADER, HEADER + SEALED_CHUNK), second, third]],
  ])('is refused with %s', (_, pieces) => refused(open(pieces)));

  test.each([{ itemKey: randomKey() }, { itemId: newId() }, { versionId: newId() }])(
    'is refused under another key, item or version (%#)',
    (changed) => refused(open([sealed], changed)),
  );

  test('is refused when cut anywhere or with any bit flipped', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 8, max: sealed.length - 1 }), fc.nat(7), async (at, bit) => {
        await refused(open([sealed.subarray(0, at)]));
        await refused(open([sealed.with(at, sealed[at] ^ (1 << bit))]));
      }),
      runs,
    ));

  test('says so when its format is newer', () =>
    expect(open([sealed.with(7, 2)])).rejects.toMatchObject({ fault: 'newer-format' }));

  test('gives any range of its bytes', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(plain.length - 1),
        fc.integer({ min: 1, max: plain.length }),
        async (start, length) => {
          const end = Math.min(start + length, plain.length);
          expect(plain.subarray(start, end).equals(await range(sealed, start, end))).toBe(true);
        },
      ),
      {
        ...runs,
        examples: [
          [0, plain.length],
          [CHUNK_BYTES, CHUNK_BYTES],
          [plain.length - 1, 1],
        ],
      },
    ));

  test('refuses a range that arrives a whole chunk short', () =>
    refused(range(sealed.subarray(0, HEADER + SEALED_CHUNK), 0, plain.length)));
});
