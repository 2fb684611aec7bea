import { MAX_JOINED_BYTES, MAX_JOINED_ITEMS, Refusal } from '@sealpost/contract';
import { joinPieces } from '@sealpost/sealing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { copyPieces, type FetchBatch } from './download';
import type { Part } from './zip/parts';

const blob = (index: number, sizeBytes: number) => ({
  versionId: `${index}:${sizeBytes}`,
  sizeBytes,
  crc32: 0,
});
const bytesOf = (versionId: string) => Buffer.alloc(Number(versionId.split(':')[1]), versionId);

const serve: FetchBatch = async ({ versionIds, range }) => {
  const joined = Buffer.concat(versionIds.map(bytesOf));
  expect(versionIds.length).toBeLessThanOrEqual(joined.length > MAX_JOINED_BYTES ? 1 : MAX_JOINED_ITEMS);
  return new Uint8Array(joined.subarray(range.start, range.end));
};

test('any mix of sizes comes out in order, in requests that the server takes', async () => {
  const sizes = fc.constantFrom(56, MAX_JOINED_BYTES - 56, MAX_JOINED_BYTES, MAX_JOINED_BYTES + 1);
  const check = fc.asyncProperty(
    fc.array(sizes, { maxLength: 3 }),
    fc.nat(250),
    async (large, smallCount) => {
      const blobs = [...Array(smallCount).fill(60), ...large].map((size, index) => blob(index, size));
      const parts: Part[] = [...blobs.flatMap((one, index) => [Uint8Array.of(index), one]), Uint8Array.of(7)];
      const expected = Buffer.concat(
        parts.map((part) => ('versionId' in part ? bytesOf(part.versionId) : part)),
      );
      expect(expected.equals(await joinPieces(copyPieces(parts, serve)))).toBe(true);
    },
  );
  await fc.assert(check, { seed: 17, numRuns: 12 });
});

test('a request that drops or comes short is made again, and one that is refused ends the copy', async () => {
  const mishaps = [() => Promise.reject(new TypeError('Failed to fetch')), async () => new Uint8Array(3)];
  const flaky: FetchBatch = (...request) => (mishaps.shift() ?? serve)(...request);
  expect(Buffer.from(await joinPieces(copyPieces([blob(1, 60)], flaky)))).toEqual(bytesOf('1:60'));

  const refusing = () => Promise.reject(new Refusal('not_found'));
  await expect(joinPieces(copyPieces([blob(1, 60)], refusing))).rejects.toMatchObject({ code: 'not_found' });
});
