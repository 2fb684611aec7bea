import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { root } from '../support/installation';
import { startMailpit } from './mailpit';
import { startMinio } from './minio';
import { startPostgres } from './postgres';

// Runs again, on PostgreSQL, MinIO and Mailpit, the tests that can go differently there. Arguments choose others.

/** These are about locks, queues, raw SQL, blobs or mail, or they walk every route. */
const WHOLE_FILES = [
  'apps/server/src/features/',
  'apps/server/src/platform/blobs/',
  'apps/server/src/platform/jobs/',
  'e2e/api/accounts.',
  'e2e/api/backups.',
  'e2e/api/bad-requests.',
  'e2e/api/copy-downloads.',
  'e2e/api/damage.',
  'e2e/api/history.',
  'e2e/api/isolation.',
  'e2e/api/journal.',
  'e2e/api/leaks.',
  'e2e/api/links.',
  'e2e/api/mail.',
  'e2e/api/moving.',
  'e2e/api/operations.',
  'e2e/api/outages.',
  'e2e/api/outbox.',
  'e2e/api/release-races.',
  'e2e/api/uploads.',
  'e2e/services/',
  'e2e/stored-vault/delivery-history.',
  'e2e/stored-vault/stops-and-envelopes.',
  'e2e/stored-vault/stored-vault.',
];
const RACES_ELSEWHERE = ['e2e/api/', '--tags-filter=race', '--maxWorkers=1'];
const runs = process.argv.length > 2 ? [process.argv.slice(2)] : [WHOLE_FILES, RACES_ELSEWHERE];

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
