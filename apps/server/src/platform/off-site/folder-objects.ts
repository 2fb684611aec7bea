import { createReadStream } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import type { ObjectStore } from '../blobs/bucket';
import { makeFolder, replaceFile, requireRoom, unlessMissing } from '../disk';
import { OperatorError } from '../operator-error';

/** A file for each object. `root` is never made: where it is missing, its disk is not there. */
export function folderObjects(root: string): ObjectStore {
  async function pathOf(name: string) {
    if (!(await unlessMissing(stat(root))))
      throw new OperatorError(`There is no folder ${root}. See that its disk is plugged in and mounted.`);
    return join(root, name);
  }

  return {
    async put(name, bytes) {
      const path = await pathOf(name);
      await makeFolder(dirname(path));
      await requireRoom(dirname(path), bytes.length);
      await replaceFile(path, bytes);
    },
    get: async (name) => createReadStream(await pathOf(name), { highWaterMark: 1024 * 1024 }),
    async list(prefix) {
      const folder = await pathOf(prefix);
      const objects = [];
      for (const path of (await unlessMissing(readdir(folder, { recursive: true }))) ?? []) {
        const found = await unlessMissing(stat(join(folder, path)));
        if (found?.isFile()) objects.push({ name: prefix + path.replaceAll(sep, '/'), size: found.size });
      }
      return objects;
    },
    removeAll: async (prefix) => rm(await pathOf(prefix), { recursive: true, force: true }),
  };
}
