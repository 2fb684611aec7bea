import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import { readFile, rename, writeFile, mkdir } from 'node:fs/promises';
import pg from 'pg';
import type { OpenDatabase } from '../adapters/database/database';
import { openEmbedded } from '../adapters/database/embedded';
import { openPostgres } from '../adapters/database/postgres';
import { unlessMissing } from '../adapters/disk';
import type { Log } from '../log';

const cache = new URL('../../../../node_modules/.cache/sealpost/', import.meta.url);

/** Most of PGlite's start is initdb, so an empty cluster is made once an install and loaded after that. */
async function emptyCluster(): Promise<Blob> {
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

export async function openTestDatabase(log: Log): Promise<OpenDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openEmbedded({ loadDataDir: await emptyCluster() });
  const { url, drop } = await createDatabase(serverUrl);
  const database = await openPostgres(url, log);
  return { ...database, close: () => database.close().then(drop) };
}
