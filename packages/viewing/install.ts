import { build, type BuildOptions } from 'esbuild';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

const COPIED = {
  libheif: {
    from: 'libheif-js',
    files: ['libheif-wasm/libheif.js', 'libheif-wasm/libheif.wasm', 'libheif-wasm/LICENSE'],
  },
  pdfjs: {
    from: 'pdfjs-dist',
    // The legacy build is the one for browsers that are more than a year old.
    files: [
      'legacy/build/pdf.min.mjs',
      'legacy/build/pdf.worker.min.mjs',
      'cmaps',
      'iccs',
      'standard_fonts',
      'wasm',
      'LICENSE',
    ],
  },
};

const folderOf = (name: string) => dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

/** Puts the decoders in a folder of a site, unchanged and with their licences, so that an operator can replace them. */
export async function installLibraries(folder: string, { target }: Pick<BuildOptions, 'target'>) {
  for (const [name, { from, files }] of Object.entries(COPIED)) {
    for (const file of files) {
      const copy = join(folder, name, basename(file));
      await cp(join(folderOf(from), file), copy, { recursive: true });
      if (/\.(m?js|wasm)$/.test(file)) await writeFile(`${copy}.gz`, gzipSync(await readFile(copy)));
    }
  }
  const entryPoints = [join(import.meta.dirname, 'src/heic-worker.ts')];
  await build({ entryPoints, outdir: folder, bundle: true, minify: true, target });
}
