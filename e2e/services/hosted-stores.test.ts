// What hosted databases and buckets do differently from one's own.
import { ListObjectVersionsCommand, S3Client } from '@aws-sdk/client-s3';
import { s3Blobs } from '@sealpost/server/platform/blobs/s3';
import { latestVersion, migrateToLatest, versionOf } from '@sealpost/server/platform/database/migrations';
import { openPostgres } from '@sealpost/server/platform/database/postgres';
import { createLog } from '@sealpost/server/platform/log';
import { readSettings } from '@sealpost/server/platform/settings';
import { createDatabase } from '@sealpost/server/testing/stores';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from '../support/api-test';
import { LETTER_AND_PHOTO, sendLetterAndPhoto } from '../support/installation';
import { newFolder } from '../support/operator';
import { startPgBouncer } from './pgbouncer';
import { query } from './postgres';

test(
  'behind PgBouncer, processes migrate together, leave no lock, deliver and back up',
  { timeout: 600_000 },
  async ({ site, onTestFinished }) => {
    const { url } = await createDatabase(process.env.TEST_DATABASE_URL);
    const pooler = await startPgBouncer(url);
    onTestFinished(pooler.close);

    const databases = await Promise.all([1, 2, 3].map(() => openPostgres(pooler.url, createLog('error'))));
    await Promise.all(databases.map(migrateToLatest));
    expect(await versionOf(databases[0].db)).toBe(latestVersion());
    await Promise.all(databases.map((database) => database.close()));
    const locks = `select 1 from pg_locks join pg_database d on d.oid = database where locktype = 'advisory' and datname = current_database()`;
    expect(await query(url, locks)).toEqual([]);

    const server = await site.serve({ DATABASE_URL: pooler.url });
    expect(await site.receive(await sendLetterAndPhoto(await site.newOwner()))).toMatchObject(
      LETTER_AND_PHOTO,
    );
    expect(await site.mustRun(['backup'], { DATABASE_URL: pooler.url, BACKUP_DIR: newFolder() })).toContain(
      'It passed a trial restore.',
    );
    expect(await server.stop()).toBe(0);
  },
);

test('a blob that is removed from a versioned bucket leaves no version behind', async () => {
  const { s3 } = readSettings(
    Object.fromEntries(
      Object.entries(process.env)
        .map(([name, value]) => [name.replace(/^TEST_(?=S3)/, ''), value])
        .filter(([name]) => name.startsWith('S3_')),
    ),
  );
  const [blobs, key] = [s3Blobs(s3), randomUUID()];
  const client = new S3Client({ ...s3, forcePathStyle: true, defaultsMode: 'standard' });
  async function versions() {
    const { Versions = [], DeleteMarkers = [] } = await client.send(
      new ListObjectVersionsCommand({ Bucket: s3.bucket, Prefix: key }),
    );
    return Versions.length + DeleteMarkers.length;
  }
  for (const offset of [0, 0, 10]) await blobs.append(key, offset, randomBytes(10));
  expect(await versions()).toBe(3);
  await blobs.remove(key);
  expect(await versions()).toBe(0);
});
