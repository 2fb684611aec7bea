import { realpathSync } from 'node:fs';
import { relative } from 'node:path';
import { build } from './ready.js';
import { root } from './run.js';

// npm runs this to make the package, by `npm pack` or for an install from git, and also after a plain
// `npm install` in the checkout, which should not have to wait for a build.
const startedInCheckout = !relative(root, realpathSync(process.env.INIT_CWD ?? root)).startsWith('..');
if (!startedInCheckout || ['pack', 'publish'].includes(process.env.npm_command)) await build();
