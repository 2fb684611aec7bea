import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import { readFile, rename, writeFile, mkdir } from 'node:fs/promises';
import pg from 'pg';
import { memoryBlobs } from '../platform/blobs/memory';
import type { OpenDatabase } from '../platform/database/database';
import { openEmbedded } from '../platform/database/embedded';
import { openPostgres } from '../platform/database/postgres';
import { unlessMissing } from '../platform/disk';
import { smtpMailer } from '../platform/mail/smtp';
import { createLog, type Log } from '../platform/log';
import { readSettings, type Settings } from '../platform/settings';
import { reusing } from './reused-database';

/** `npm run test:services` names its servers as TEST_DATABASE_URL, TEST_S3_BUCKET and so on. */
const services = readSettings(
  Object.fromEntries(
    Object.entries(process.env).flatMap(([name, value]) =>
      name.startsWith('TEST_') ? [[name.slice(5), value]] : [],
    ),
  ),
);

const cache = new URL('../../../../node_modules/.cache/sealpost/', import.meta.url);

/** Most of PGlite's start is initdb, so an empty cluster is made once an install and loaded after that. */
export async function emptyCluster(): Promise<Blob> {
  const path = new URL('empty-cluster.tar', cache);
  const kept = await unlessMissing(readFile(path));
  if (kept) return new Blob([kept]);
  const pglite = await PGlite.create();
  const cluster = await pglite.dumpDataDir('none');
  await pglite.close();
  const partial = new URL(randomUUID(), cache);
  await mkdir(cache, { recursive: true });
  await writeFile(partial, new Uint8Array(await cluster.arrayBuffer()));
  await rename(partial, path);
  return cluster;
}

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function createDatabase(serverUrl: string) {
  const name = `sealpost_${randomUUID().replaceAll('-', '')}`;
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  return {
    url: new URL(`/${name}`, serverUrl).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

const openEmptyEmbedded = async () => openEmbedded({ loadDataDir: await emptyCluster() });

/** A new database with no tables, as a restore or a migration needs it. */
export async function openTestDatabase(log: Log): Promise<OpenDatabase> {
  if (!services.databaseUrl) return openEmptyEmbedded();
  const { url, drop } = await createDatabase(services.databaseUrl);
  const database = await openPostgres(url, log);
  return { ...database, close: () => database.close().then(drop) };
}

/** A database with the latest tables and no rows. */
export const openMigratedDatabase = reusing(() => openTestDatabase(createLog('error')));

/** The same, but never on PostgreSQL. */
export const openMigratedEmbedded = services.databaseUrl ? reusing(openEmptyEmbedded) : openMigratedDatabase;

export const openTestBlobs = async () =>
  services.s3 ? (await import('../platform/blobs/s3')).s3Blobs(services.s3) : memoryBlobs();

/** The real mail server, if there is one, that captured mail must get through first. */
export const openTestRelay = ({ smtp = services.smtp, mailFrom }: Settings) =>
  smtp && smtpMailer(smtp, mailFrom);
