import { joinPieces, newId } from '@sealpost/sealing';
import { randomBytes } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { readStaged, stage } from './staged-parts';
import { UPLOAD_CHUNK_BYTES } from './upload';

const parts = new Map();
const staging = {
  write: async (id, offset, chunks) => void parts.set(`${id}/${offset}`, Buffer.concat(chunks)),
  partAt: async (id, offset) => ({ bytes: async () => parts.get(`${id}/${offset}`) }),
};

const uploadOf = (sizeBytes) => ({ id: newId(), sizeBytes });
const HALF = UPLOAD_CHUNK_BYTES / 2;

test.each([1, 2, 3])('%i half-parts read back as they were staged', async (count) => {
  const chunks = Array.from({ length: count }, () => randomBytes(HALF));
  const upload = uploadOf(count * HALF);
  const onStaged = vi.fn();
  await stage(staging, upload, chunks, onStaged);
  expect(Buffer.concat(chunks).equals(await joinPieces(readStaged(staging, upload)))).toBe(true);
  expect(onStaged).toHaveBeenLastCalledWith(count * HALF);
});

test.each([
  ['shrank', [99], 100],
  ['grew', [101], 100],
  ['grew just past a whole part', [HALF, HALF, 1], 2 * HALF],
])('a file that %s while it was read never counts as whole', async (_, sizes, sizeBytes) => {
  const onStaged = vi.fn();
  await expect(
    stage(
      staging,
      uploadOf(sizeBytes),
      sizes.map((size) => randomBytes(size)),
      onStaged,
    ),
  ).rejects.toThrow('changed');
  expect(onStaged).not.toHaveBeenCalledWith(sizeBytes);
});
