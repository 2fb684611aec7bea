import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { root } from '../support/installation';
import { startMailpit } from './mailpit';
import { startMinio } from './minio';
import { startPostgres } from './postgres';

// Runs the server's tests again, on PostgreSQL, MinIO and Mailpit. Arguments choose other tests.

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
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['apps/server', 'e2e'];
const vitest = spawn(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...filters], {
  cwd: root,
  stdio: 'inherit',
  env: {
    ...process.env,
    ...Object.fromEntries(Object.entries(settings).map(([name, value]) => [`TEST_${name}`, value])),
    NODE_EXTRA_CA_CERTS: mailpit.certificate,
    AWS_EC2_METADATA_DISABLED: 'true',
  },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => vitest.kill(signal));
const [code] = await once(vitest, 'exit');
await Promise.all([postgres, minio, mailpit].map((service) => service.close()));
process.exit(code ?? 1);
