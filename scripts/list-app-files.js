import { readdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

// Lists the web app's files, for the browser to keep: see packages/saving/src/keep-app.ts.
const site = process.argv[2];
const files = (await readdir(site, { recursive: true, withFileTypes: true }))
  .filter((entry) => entry.isFile() && /\.(js|css|ttf|woff2|wasm)$/.test(entry.name))
  .map(({ parentPath, name }) => `/${relative(site, join(parentPath, name)).replaceAll('\\', '/')}`);
await writeFile(join(site, 'app-files.json'), JSON.stringify(files));
