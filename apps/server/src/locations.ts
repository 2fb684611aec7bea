import { fileURLToPath } from 'node:url';

// The bundle is written to apps/server/dist, beside src, so these hold in the checkout and in the published package.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const locations = {
  migrations: beside('../migrations'),
  emptyCluster: beside('../dist/empty-cluster.tgz'),
  databaseThread: beside('../dist/database-thread.js'),
  envelopeThread: beside('../dist/envelope-thread.js'),
  smtpThread: beside('../dist/smtp-thread.js'),
  webApp: beside('../../mobile/dist'),
  publicPages: beside('../../recipient/dist'),
};
