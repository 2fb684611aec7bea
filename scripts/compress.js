import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Writes .br and .gz beside each file of a built site, so that the server never compresses while it serves.
const folder = process.argv[2];
const names = (await readdir(folder, { recursive: true })).filter((name) =>
  /\.(js|css|html|json|ttf|svg|wasm)$/.test(name),
);
await Promise.all(
  names.map(async (name) => {
    const path = join(folder, name);
    const content = await readFile(path);
    await writeFile(
      `${path}.br`,
      await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    );
    await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  }),
);
