import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { install } from './ready.js';
import { root } from './run.js';
import { cores, runSideBySide } from './steps.js';

const workspaces = ['packages', 'apps'].flatMap((group) =>
  readdirSync(join(root, group)).map((name) => `${group}/${name}`),
);
const projects = [...workspaces, 'packages/saving/relay', 'e2e', 'bench'].filter((folder) =>
  existsSync(join(root, folder, 'tsconfig.json')),
);

await install();
await runSideBySide(
  [
    'npx eslint --max-warnings 0',
    'npx prettier --check .',
    ...projects.map((project) => `npx tsc --project ${project}`),
  ],
  cores,
);
