import { PGlite } from '@electric-sql/pglite';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { create } from 'tar';
import { root } from './run.js';

const cache = join(root, 'node_modules/.cache/sealpost');

/**
 * Writes a database folder with no tables as an archive, which the server unpacks at its first start. Making one
 * takes seconds and 900 MB, so it is made here, once for each version of PGlite.
 */
export async function writeEmptyCluster(path, pgliteVersion) {
  const kept = join(cache, `empty-cluster-${pgliteVersion}.tgz`);
  if (!existsSync(kept)) {
    await mkdir(cache, { recursive: true });
    const draft = await mkdtemp(`${kept}.`);
    const [folder, file] = [join(draft, 'database'), join(draft, 'archive')];
    await (await PGlite.create(folder)).close();
    await create({ cwd: folder, file, gzip: true, portable: true }, ['.']);
    await rename(file, kept);
    await rm(draft, { recursive: true });
  }
  await copyFile(kept, path);
}
