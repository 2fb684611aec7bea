import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { root } from '../support/installation';
import { startMailpit } from './mailpit';
import { startMinio } from './minio';
import { startPostgres } from './postgres';

// Runs the server's tests again, on PostgreSQL, MinIO and Mailpit. Arguments choose other tests.

/** These show rules that are the same on any store, or use none. Only their tests tagged `race` run again. */
const SAME_EVERYWHERE = [
  'e2e/api/changed-people',
  'e2e/api/client',
  'e2e/api/command',
  'e2e/api/courier',
  'e2e/api/death-',
  'e2e/api/host',
  'e2e/api/scheduling',
  'e2e/stored-vault/stored-folder',
  'apps/server/src/platform/database/on-disk',
  'apps/server/src/platform/mail/smtp',
];
const runs =
  process.argv.length > 2
    ? [process.argv.slice(2)]
    : [
        ['apps/server', 'e2e', ...SAME_EVERYWHERE.map((start) => `--exclude=${start}*{,/**}`)],
        [...SAME_EVERYWHERE, '--tags-filter=race', '--maxWorkers=1'],
      ];

const postgres = await startPostgres();
const minio = await startMinio();
const mailpit = await startMailpit();

// The test server reads each of its settings from TEST_<name>.
const settings = {
  DATABASE_URL: postgres.url,
  SMTP_URL: mailpit.smtpUrl,
  MAILPIT_URL: mailpit.apiUrl,
  ...minio.settings,
};
const env = {
  ...process.env,
  ...Object.fromEntries(Object.entries(settings).map(([name, value]) => [`TEST_${name}`, value])),
  NODE_EXTRA_CA_CERTS: mailpit.certificate,
  AWS_EC2_METADATA_DISABLED: 'true',
};

let passed = true;
for (const args of runs) {
  const vitest = spawn(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...args], {
    cwd: root,
    stdio: 'inherit',
    env,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => vitest.kill(signal));
  const [code] = await once(vitest, 'exit');
  passed &&= code === 0;
  if (vitest.killed) break;
}
await Promise.all([postgres, minio, mailpit].map((service) => service.close()));
process.exit(passed ? 0 : 1);
