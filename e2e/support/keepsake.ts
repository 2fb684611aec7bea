import { unzipSync } from 'fflate';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Unpacks a keepsake into a folder, and gives the address that a double click on its page opens. */
export function unpack(zip: Uint8Array, folder: string): string {
  const paths = Object.entries(unzipSync(zip)).map(([name, bytes]) => {
    const path = join(folder, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
    return path;
  });
  return pathToFileURL(paths.find((path) => path.endsWith('/Open me.html')) ?? '').href;
}
