import { constants, createReadStream } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { makeFolder, requireRoom, syncFolder, unlessMissing } from '../disk';
import { checkedKey, requireBytes, type BlobStore } from './blob-store';

const READ_BYTES = 1024 * 1024;

/** One file a blob, spread over subfolders by the first two characters of its key. */
export function folderBlobs(root: string): BlobStore {
  const pathOf = (key: string) => join(root, checkedKey(key).slice(0, 2), key);
  const size = async (key: string) => (await unlessMissing(stat(pathOf(key))))?.size ?? 0;

  return {
    async append(key, offset, bytes) {
      const path = pathOf(key);
      requireBytes(key, await size(key), offset);
      if (offset === 0) await makeFolder(dirname(path));
      await requireRoom(root, bytes.length);
      const file = await open(path, constants.O_WRONLY | constants.O_CREAT, 0o600);
      try {
        // A filling disk takes part of a write before it refuses the rest.
        for (let done = 0; done < bytes.length;) {
          done += (await file.write(bytes, done, bytes.length - done, offset + done)).bytesWritten;
        }
        await file.datasync();
      } finally {
        await file.close();
      }
      if (offset === 0) await syncFolder(dirname(path));
    },
    async read(key, start, end) {
      requireBytes(key, await size(key), end);
      if (start === end) return Readable.from([]);
      return createReadStream(pathOf(key), { start, end: end - 1, highWaterMark: READ_BYTES });
    },
    size,
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
