// The files that go into every copy of a vault, so that it opens with no server.
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { build, type BuildOptions } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { theme } from './theme';

const kit = (name: string) => readFile(join(import.meta.dirname, 'copy-kit', name), 'utf8');
const libheif = (name: string) =>
  readFile(createRequire(import.meta.url).resolve(`libheif-js/libheif-wasm/${name}`), 'utf8');

/** A browser reads every line's end as a line feed before it takes the hash. */
const inline = (text: string) => text.replace(/\r\n?/g, '\n');
const allowed = (text: string) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

async function openPage(shared: BuildOptions): Promise<string> {
  const bundled = async (entry: string, options: BuildOptions) => {
    const { outputFiles } = await build({ ...shared, ...options, entryPoints: [entry], write: false });
    return inline(outputFiles[0]?.text ?? '');
  };
  const script = await bundled('src/copy/main.tsx', { format: 'iife' });
  const style = await bundled('src/copy/main.css', { banner: { css: theme } });
  const decoder = inline(await libheif('libheif-bundle.js'));
  // No source of any kind is on the network or the disk, so the browser itself refuses every request.
  const policy = [
    "default-src 'none'",
    `script-src ${allowed(script)} ${allowed(decoder)} 'wasm-unsafe-eval'`,
    `style-src ${allowed(style)}`,
    'img-src blob: data:',
    'media-src blob:',
    'frame-src blob:',
    'object-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Open a Sealpost copy</title>
<link rel="icon" href="data:,">
<style>${style}</style>
</head>
<body>
<header class="masthead"><span>Sealpost</span></header>
<main><noscript><p>This page needs JavaScript. README.txt, beside it, gives other ways to open the copy.</p></noscript></main>
<!-- The next script is libheif-js (https://github.com/catdad-experiments/libheif-js), unchanged, which shows HEIC photos.
To use another build of it, replace that script and its hash in the policy above. Its licence is at the end of this file. -->
<script>${decoder}</script>
<script>${script}</script>
<script type="text/plain">${await libheif('LICENSE')}</script>
</body>
</html>
`;
}

/** The reader as it is written, but with the list of words in place of its one import. */
async function nodeReader(): Promise<string> {
  const source = (await kit('read-copy.mjs')).replace(/^import \{ wordlist \}.*\r?\n/m, '');
  const lines = wordlist.join(' ').replace(/(.{1,110})( |$)/g, '$1\n');
  return `${source}\n// The English words of BIP-39, in order.\nconst wordlist = \`\n${lines}\`.trim().split(/\\s+/);\n`;
}

export async function buildCopyKit(folder: string, shared: BuildOptions) {
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'Open.html'), await openPage(shared));
  await writeFile(join(folder, 'read-copy.mjs'), await nodeReader());
  await writeFile(join(folder, 'README.txt'), await kit('README.txt'));
}
