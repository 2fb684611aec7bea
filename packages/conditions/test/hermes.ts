import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);
const BINARIES: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};
const binaries = BINARIES[`${process.platform}-${process.arch}`];

/** The VM is published for these machines only. */
export const hasHermes = binaries !== undefined;

/** One script that needs no modules. Imports are resolved from `directory`. */
export async function bundle(source: string, directory: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: source, resolveDir: directory, loader: 'ts' },
    bundle: true,
    write: false,
    target: 'es2017',
    supported: { bigint: true },
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Runs a script on the Hermes VM, compiled as the phone's bundler would, and parses the JSON that it prints. */
export async function runOnHermes(script: string): Promise<unknown> {
  const compiled = await transformAsync(script, {
    filename: 'script.js',
    configFile: false,
    compact: true,
    presets: [[require.resolve('@react-native/babel-preset'), { enableBabelRuntime: false }]],
  });
  const folder = await mkdtemp(join(tmpdir(), 'sealpost-hermes-'));
  try {
    const file = join(folder, 'script.js');
    await writeFile(file, compiled?.code ?? '');
    const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), binaries ?? '', 'hermes');
    const { stdout } = await promisify(execFile)(hermes, ['-w', '-O', file]);
    return JSON.parse(stdout);
  } finally {
    await rm(folder, { recursive: true });
  }
}
