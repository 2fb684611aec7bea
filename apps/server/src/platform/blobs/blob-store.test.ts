import fc from 'fast-check';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { openTestBlobs } from '../../testing/stores';
import { folderBlobs } from './folder';

const folder = mkdtempSync(join(tmpdir(), 'sealpost-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe.each([
  ['a folder', folderBlobs(join(folder, 'blobs'))],
  ['the test server’s store (memory, or S3 under test:services)', await openTestBlobs()],
])('%s', (_name, blobs) => {
  const read = async (key, start, end) => buffer(await blobs.read(key, start, end));

  test('gives back any range, however the writes were cut and repeated', async () => {
    const write = fc.record({ back: fc.nat(30), length: fc.integer({ min: 1, max: 50 }) });
    const property = fc.asyncProperty(
      fc.array(write, { minLength: 1, maxLength: 8 }),
      fc.nat(),
      fc.nat(),
      async (writes, a, b) => {
        const [key, content] = [randomUUID(), randomBytes(400)];
        let size = 0;
        for (const { back, length } of writes) {
          const offset = Math.max(0, size - back);
          await blobs.append(key, offset, content.subarray(offset, offset + length));
          size = Math.max(size, offset + length);
        }
        const [start, end] = [a % (size + 1), b % (size + 1)].sort((x, y) => x - y);
        expect(await blobs.size(key)).toBe(size);
        expect(await read(key, start, end)).toEqual(content.subarray(start, end));
        expect(await read(key, 0, size)).toEqual(content.subarray(0, size));
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 25 });
  });

  test('refuses to read past what it holds, or what was removed', async () => {
    const key = randomUUID();
    await blobs.append(key, 0, randomBytes(10));
    await expect(blobs.read(key, 0, 11)).rejects.toThrow('holds 10 bytes where 11 were expected');
    await blobs.remove(key);
    await blobs.remove(key);
    expect(await blobs.size(key)).toBe(0);
    await expect(blobs.read(key, 0, 1)).rejects.toThrow('holds 0 bytes');
  });

  test('takes no key that could leave its place', async () => {
    await expect(blobs.append('../escape', 0, randomBytes(1))).rejects.toThrow('A blob key');
  });
});
