import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { root, run } from './run.js';

const NOT_AN_INPUT =
  /^(\..*|node_modules|dist|ios|android|testing|test|expo-env\.d\.ts)$|\.test\.|\.tsbuildinfo$/;

function addToHash(hash, path) {
  if (!statSync(join(root, path)).isDirectory())
    return hash.update(path).update(readFileSync(join(root, path)));
  for (const name of readdirSync(join(root, path)).sort()) {
    if (!NOT_AN_INPUT.test(name)) addToHash(hash, join(path, name));
  }
}

/** Runs `make` unless its output is there and was made from inputs with these same contents. */
async function refresh(name, { inputs, output, make }) {
  const hash = createHash('sha256');
  for (const input of inputs) addToHash(hash, input);
  const wanted = hash.digest('hex');
  const stamp = join(root, 'node_modules/.cache/sealpost', name);
  if (existsSync(join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, wanted);
}

// Progress goes to stderr, because `npm pack` prints its result on stdout.
const npm = (...args) => run('npm', args, { stdio: ['ignore', process.stderr, process.stderr] });

export const install = () =>
  refresh('install', {
    inputs: ['package-lock.json'],
    output: 'node_modules/.package-lock.json',
    make() {
      console.error('Installing dependencies, which can take a few minutes…');
      const command = existsSync(join(root, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
      return npm(
        ...command,
        '--include=dev',
        '--global=false',
        '--dry-run=false',
        '--ignore-scripts',
        '--no-audit',
        '--no-fund',
        '--loglevel=error',
      );
    },
  });

const builds = {
  server: { output: 'sealpost.js', alsoReads: ['package.json', 'scripts/bundle-server.js'] },
  recipient: { output: 'index.html', alsoReads: [] },
  mobile: {
    output: 'index.html',
    alsoReads: ['scripts/compress.js', 'scripts/list-app-files.js'],
    async after(dist) {
      await run(process.execPath, ['scripts/list-app-files.js', dist]);
      await run(process.execPath, ['scripts/compress.js', dist]);
    },
  },
};

/** Installs, then builds the named apps, each only if it is missing or stale. */
export async function build(apps = Object.keys(builds)) {
  await install();
  const one = (app) =>
    refresh(app, {
      inputs: ['package-lock.json', 'packages', `apps/${app}`, ...builds[app].alsoReads],
      output: `apps/${app}/dist/${builds[app].output}`,
      async make() {
        console.error(`Building apps/${app}…`);
        await npm('run', 'build', '--silent', '--workspace', `apps/${app}`);
        await builds[app].after?.(`apps/${app}/dist`);
      },
    });
  await Promise.all(apps.map(one));
}
