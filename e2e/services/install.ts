import { programPath } from './find';

// Installs the servers that are missing, so that suites which then run side by side do not each begin to.
await programPath('initdb', 'postgresql');
await programPath('minio', 'minio-server');
await programPath('mailpit', 'mailpit');
