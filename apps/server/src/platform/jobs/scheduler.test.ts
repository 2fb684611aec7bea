import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { Chores } from './chores';

const DAY = 86_400_000;
const moments = [];
const ran = [];
let failuresLeft = 0;
let release;

const note = {
  name: 'test-note',
  batchSize: 1,
  concurrency: 4,
  async run({ clock }, [{ label }]) {
    if (label === 'flaky' && failuresLeft-- > 0) throw new Error('not yet');
    if (label === 'slow') await new Promise((resolve) => (release = resolve));
    ran.push([label, clock.now().toISOString()]);
  },
};
const duty = {
  name: 'test-duty',
  nextDueAt: async () => moments[0] ?? null,
  async run({ db, jobs, clock }) {
    while (moments[0] <= clock.now()) moments.shift();
    await jobs.add(db, note, [{ label: 'duty' }]);
  },
};

let diskIsBad = false;
const chore = {
  name: 'test-chore',
  async run() {
    if (diskIsBad) throw new Error('bad disk');
  },
};

let server;
beforeAll(async () => {
  server = await startTestServer({
    now: '2030-01-01T00:00:00Z',
    extraFeatures: [{ duties: [duty], jobs: [note], chores: [chore] }],
  });
});
afterAll(() => server.close());

const later = (milliseconds) => new Date(server.clock.now().getTime() + milliseconds);
const queue = (label, startAfter) =>
  server.context.db.transaction((tx) => server.context.jobs.add(tx, note, [{ label }], startAfter));

test('moving the clock 18 years does each piece of work at its own moment', async () => {
  moments.push(new Date('2030-06-01T09:00:00Z'), new Date('2048-01-01T09:00:00Z'));
  await queue('job', new Date('2040-01-01T00:00:00.001Z'));
  await server.advanceTo('2048-01-01T08:59:59.999Z');
  expect(ran.splice(0)).toEqual([
    ['duty', '2030-06-01T09:00:00.000Z'],
    ['job', '2040-01-01T00:00:00.001Z'],
  ]);
  await server.advanceBy(1);
  expect(ran.splice(0)).toEqual([['duty', '2048-01-01T09:00:00.000Z']]);
});

test('after an outage, what fell due is done on return', async () => {
  moments.push(later(DAY), later(2 * DAY));
  const back = later(20 * DAY);
  await server.outageUntil(back);
  expect(ran.splice(0)).toEqual([['duty', back.toISOString()]]);
});

test('a job queued in a transaction that rolls back never runs', async () => {
  const rolledBack = server.context.db.transaction(async (tx) => {
    await server.context.jobs.add(tx, note, [{ label: 'lost' }]);
    throw new Error('changed my mind');
  });
  await expect(rolledBack).rejects.toThrow('changed my mind');
  await server.settle();
  expect(ran).toEqual([]);
});

test('a job that throws is reported and tried again', async () => {
  failuresLeft = 1;
  await queue('flaky');
  await expect(server.settle()).rejects.toThrow('test-note failed');
  await server.advanceBy(60_000);
  expect(ran.splice(0).map(([label]) => label)).toEqual(['flaky']);
});

test('a slow job holds up no other', async () => {
  await queue('slow');
  await queue('quick');
  const settled = server.settle();
  await expect.poll(() => ran.map(([label]) => label), { timeout: 90_000 }).toEqual(['quick']);
  release();
  await settled;
  expect(ran.splice(0).map(([label]) => label)).toEqual(['quick', 'slow']);
});

test('a chore that fails is held against the health of every process, until it next succeeds', async () => {
  const problems = async () => (await (await fetch(`${server.url}/health`)).json()).problems;
  const another = new Chores(server.context, [chore], () => undefined);
  diskIsBad = true;
  await expect(server.advanceBy(1)).rejects.toThrow('test-chore failed');
  expect(await problems()).toEqual(['Upkeep failed at its last run: test-chore. The log says why.']);
  expect(await another.failing()).toEqual([chore]);
  diskIsBad = false;
  await another.run();
  expect(await problems()).toEqual([]);
});

test('the clock does not go back', async () => {
  await expect(server.advanceBy(-1)).rejects.toThrow('only moves forward');
});

test('the server is healthy and tells its time', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ ok: true, problems: [] });
  expect(await (await fetch(`${server.url}/server`)).json()).toMatchObject({
    now: server.clock.now().toISOString(),
  });
});
