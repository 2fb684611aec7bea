import { installLibraries } from '@sealpost/viewing/install';
import { build, type BuildOptions } from 'esbuild';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildCopyKit } from './build-copy-kit';
import { theme } from './theme';

const root = import.meta.dirname;
const dist = join(root, 'dist');

const shared = {
  absWorkingDir: root,
  bundle: true,
  minify: true,
  write: false,
  target: ['chrome100', 'firefox104', 'safari15.4'],
} satisfies BuildOptions;

const page = await build({
  ...shared,
  entryPoints: ['src/main.tsx', 'src/styles/main.css'],
  outdir: join(dist, 'assets'),
  publicPath: '/pages/assets',
  entryNames: '[name]-[hash]',
  format: 'esm',
  splitting: true,
  loader: { '.woff2': 'file' },
  banner: { css: theme },
});
const relay = await build({ ...shared, entryPoints: { relay: '@sealpost/saving/relay' }, outdir: dist });

const addressOf = (pattern: RegExp) =>
  page.outputFiles
    .filter(({ path }) => pattern.test(path))
    .map(({ path }) => `/pages/assets/${basename(path)}`)[0];

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="referrer" content="no-referrer">
<meta name="robots" content="noindex">
<title>Sealpost</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="${addressOf(/main-\w+\.css$/)}">
<script type="module" src="${addressOf(/main-\w+\.js$/)}"></script>
</head>
<body>
<header class="masthead"><span>Sealpost</span></header>
<main><noscript><p>This page needs JavaScript. Please switch it on, or open the link in another browser.</p></noscript></main>
</body>
</html>
`;

await rm(dist, { recursive: true, force: true });
const index = { path: join(dist, 'index.html'), contents: html };
for (const { path, contents } of [...page.outputFiles, ...relay.outputFiles, index]) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, contents);
  if (/\.(js|css)$/.test(path)) await writeFile(`${path}.gz`, gzipSync(contents, { level: 9 }));
}
await installLibraries(join(dist, 'libraries'), shared);
await buildCopyKit(join(dist, 'copy'), shared);
