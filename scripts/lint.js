import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { install } from './ready.js';
import { root, run } from './run.js';

const workspaces = ['packages', 'apps'].flatMap((group) =>
  readdirSync(join(root, group)).map((name) => `${group}/${name}`),
);
const projects = [...workspaces, 'packages/saving/relay', 'e2e', 'bench'].filter((folder) =>
  existsSync(join(root, folder, 'tsconfig.json')),
);

await install();
await run('npx', ['prettier', '--check', '.']);
await run('npx', ['eslint', '--max-warnings', '0']);
for (const project of projects) await run('npx', ['tsc', '--project', project]);
