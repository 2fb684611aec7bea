import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { FolderInUse, lockFolder } from '../folder-lock';
import { openCluster } from './cluster';
import { databaseOver } from './embedded';
import { followGrowth, vacuum } from '../operations/upkeep';

const folder = fs.mkdtempSync(join(tmpdir(), 'sealpost-'));
let database;
beforeAll(async () => {
  database = databaseOver(await openCluster(join(folder, 'database'), expect.unreachable));
  await database.db.execute(
    sql`create table notes as select n, repeat('x', 200) as text from generate_series(1, 5000) n`,
  );
});
afterAll(async () => {
  await database.close();
  fs.rmSync(folder, { recursive: true });
});

test('a commit syncs the write-ahead log before it returns', async () => {
  const synced = [];
  const sync = vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => synced.push(fs.fstatSync(fd).ino));
  await database.db.execute(sql`insert into notes values (0, 'kept')`);
  sync.mockRestore();
  const { rows } = await database.db.execute(sql`select pg_walfile_name(pg_current_wal_lsn()) as name`);
  expect(synced).toContain(fs.statSync(join(folder, 'database/pg_wal', rows[0].name)).ino);
});

test('with vacuuming, a table that keeps changing stops growing', async () => {
  async function sizeAfterRewrites(count) {
    for (let round = 0; round < count; round++) {
      await database.db.execute(sql`update notes set n = n + 1`);
      await vacuum.run(database, new AbortController().signal);
    }
    return (await database.db.execute(sql`select pg_relation_size('notes')::int as size`)).rows[0].size;
  }
  const settled = await sizeAfterRewrites(1);
  expect(await sizeAfterRewrites(6)).toBeLessThan(settled * 1.1);
});

test('the planner learns of a table that has grown', async () => {
  await database.db.execute(sql`create table grown as select n from generate_series(1, 5000) n`);
  const duty = followGrowth();
  await duty.run(database);
  await duty.run(database);
  const { rows } = await database.db.execute(sql`select reltuples from pg_class where relname = 'grown'`);
  expect(rows).toEqual([{ reltuples: 5000 }]);
});

test('a folder has one holder at a time', async () => {
  const unlock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(FolderInUse);
  await unlock();
  await expect(lockFolder(folder).then((again) => again())).resolves.toBeUndefined();
});
