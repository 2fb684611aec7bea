import { enginePrograms } from '../engines/programs';
import { programPath } from './find';

// Installs the servers and browsers that are missing, so that suites which then run side by side do not each begin to.
await programPath('initdb', 'postgresql');
await programPath('minio', 'minio-server');
await programPath('mailpit', 'mailpit');
await enginePrograms();
await programPath('caddy', 'caddy');
await programPath('pgbouncer', 'pgbouncer');
await programPath('dovecot', 'dovecot-imapd');
