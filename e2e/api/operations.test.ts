import { allOf } from '@sealpost/conditions';
import { once } from 'node:events';
import { get } from 'node:http';
import { onTestFinished } from 'vitest';
import published from '../../docs/openapi.json';
import { openApiDocument } from '../../scripts/openapi';
import { expect, test } from '../support/api-test';
import { on } from '../support/sending';
import { HOUR, MINUTE, startWorld } from '../support/world';

async function worldWith(options) {
  const world = await startWorld(options);
  onTestFinished(world.close);
  return world;
}

const statusesFrom = async (world, addresses) => {
  const statuses = [];
  for (const address of addresses) {
    const headers = { 'x-forwarded-for': address };
    statuses.push((await fetch(`${world.url}/r/unknown/code`, { method: 'POST', headers })).status);
  }
  return statuses;
};

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(published).toEqual(JSON.parse(JSON.stringify(openApiDocument())));
});

test('behind a trusted proxy each caller has a limit of their own, which lifts after a minute', async () => {
  const world = await worldWith({ env: { REQUESTS_PER_MINUTE: '2', TRUST_PROXY: '127.0.0.1' } });
  const callers = ['192.0.2.1', '192.0.2.1', '192.0.2.99, 192.0.2.1', '192.0.2.2'];
  expect(await statusesFrom(world, callers)).toEqual([404, 404, 429, 404]);
  expect(await statusesFrom(world, ['2001:db8::1', '2001:db8::2', '2001:db8::3'])).toEqual([404, 404, 429]);
  await world.advanceBy(MINUTE);
  expect(await statusesFrom(world, ['192.0.2.1'])).toEqual([404]);
});

test('with no trusted proxy, a forwarded address counts for nothing', async () => {
  const world = await worldWith({ env: { REQUESTS_PER_MINUTE: '2' } });
  expect(await statusesFrom(world, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([404, 404, 429]);
});

test('the health check fails while a package is overdue', async ({ world, owner }) => {
  await owner.activatePackage({ conditionTree: allOf(on('2027-01-11')) });
  await world.settle();
  // The clock alone moves, as under a scheduler that is stuck.
  await world.clock.set(new Date(Date.parse('2027-01-11T09:00Z') + HOUR));
  const response = await fetch(`${world.url}/health`);
  expect([response.status, (await response.json()).problems]).toEqual([
    503,
    ['Work is overdue: send-packages.'],
  ]);
  await world.settle();
  expect((await fetch(`${world.url}/health`)).status).toBe(200);
});

test('the mailbox page shows mail as text, jumps to the next delivery, and answers only as localhost', async () => {
  const world = await worldWith({ mailboxPage: true });
  const owner = await world.newOwner({ name: '<b>Al</b>' });
  await owner.activatePackage({ conditionTree: allOf(on('2045-03-14')) });
  const url = world.context.settings.mailboxUrl.replace('localhost', '127.0.0.1');

  const page = await (await fetch(`${url}/next-delivery`, { method: 'POST' })).text();
  expect(world.clock.now().toISOString()).toBe('2045-03-14T09:00:00.000Z');
  expect(page).toMatch(`<a href="${world.url}/r/`);
  expect(page).not.toMatch('<b>Al');
  const [refused] = await once(get(url, { headers: { host: 'example.com' } }), 'response');
  expect(refused.resume().statusCode).toBe(403);
});
