import { build } from 'esbuild';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { writeEmptyCluster } from './empty-cluster.js';
import { root } from './run.js';

const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const outdir = join(root, 'apps/server/dist');

rmSync(outdir, { recursive: true, force: true });
// The root package's dependencies are installed with it. All else, the workspaces included, goes into the bundle.
await build({
  entryPoints: {
    sealpost: join(root, 'apps/server/src/cli/main.ts'),
    'database-thread': join(root, 'apps/server/src/platform/database/thread.ts'),
    'envelope-thread': join(root, 'apps/server/src/courier/open-envelope.ts'),
    'smtp-thread': join(root, 'apps/server/src/platform/mail/smtp-thread.ts'),
  },
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
await writeEmptyCluster(join(outdir, 'empty-cluster.tgz'), dependencies['@electric-sql/pglite']);
