import { PGlite } from '@electric-sql/pglite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { emptyCluster } from '../../testing/stores';
import { pipelined } from './pipelined';

let pglite, client;
beforeAll(async () => {
  pglite = await PGlite.create({ loadDataDir: await emptyCluster() });
  client = pipelined(pglite);
  await client.exec('create table notes (n int primary key)');
});
afterAll(() => client.close());

test.each([
  ['text', "it's “é” \\ 🎂"],
  ['int', -3],
  ['bigint', 2n ** 60n],
  ['boolean', false],
  ['uuid', null],
  ['bytea', new Uint8Array([0, 255, 92])],
  ['timestamptz', new Date('2045-09-06T13:00:00.123Z')],
  ['jsonb', { list: [1, 'two'] }],
  ['jsonb', '[1]'],
  ['text[]', ['a,b', '"', null]],
])('a %s comes back as from PGlite itself', async (type, value) => {
  const statement = [`select $1::${type} as value`, [value]];
  expect(await client.query(...statement)).toEqual(await pglite.query(...statement));
});

test('a failed statement keeps its code, and the next one runs', async () => {
  await expect(client.query('select 1 / $1::int', [0])).rejects.toMatchObject({ code: '22012' });
  await expect(client.query('select $1 from nowhere', [{}])).rejects.toMatchObject({ code: '42P01' });
  expect((await client.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
});

test('a lone statement stays out of an open transaction, and a late one is refused', async () => {
  let lone, ended;
  const undone = client.transaction(async (tx) => {
    ended = tx;
    await tx.query('insert into notes values ($1)', [1]);
    lone = client.query('insert into notes values ($1)', [2]);
    await tx.query('insert into notes values ($1)', [1]);
  });
  await expect(undone).rejects.toMatchObject({ code: '23505' });
  await lone;
  await expect(ended.query('insert into notes values (3)')).rejects.toThrow('closed');
  expect((await client.query('select n from notes')).rows).toEqual([{ n: 2 }]);
});
