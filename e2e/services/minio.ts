import { CreateBucketCommand, PutBucketVersioningCommand, S3Client } from '@aws-sdk/client-s3';
import { randomUUID } from 'node:crypto';
import { freePort } from '../support/free-port';
import { scratchFolder, startProgram } from '../support/programs';
import { programPath } from './find';

/** A MinIO of its own on loopback, with one bucket, which keeps versions as Backblaze's do. Gives the settings that point a server at it. */
export async function startMinio() {
  const folder = scratchFolder();
  const address = `127.0.0.1:${await freePort()}`;
  const credentials = { accessKeyId: 'sealpost', secretAccessKey: randomUUID() };
  const server = startProgram(
    await programPath('minio', 'minio-server'),
    ['server', '--address', address, 'data'],
    {
      cwd: folder.path,
      env: {
        PATH: process.env.PATH,
        HOME: folder.path,
        MINIO_ROOT_USER: credentials.accessKeyId,
        MINIO_ROOT_PASSWORD: credentials.secretAccessKey,
        MINIO_UPDATE: 'off',
        MINIO_CALLHOME_ENABLE: 'off',
        MINIO_BROWSER: 'off',
      },
    },
  );
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const endpoint = `http://${address}`;
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    forcePathStyle: true,
    defaultsMode: 'standard',
  });
  await server.ready(() => client.send(new CreateBucketCommand({ Bucket: 'sealpost' })));
  await client.send(
    new PutBucketVersioningCommand({ Bucket: 'sealpost', VersioningConfiguration: { Status: 'Enabled' } }),
  );
  client.destroy();
  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: 'sealpost',
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    close: () => server.stop('SIGKILL').then(folder.remove),
  };
}
