import { DEFAULT_BODY_BYTES, pathOf, refusalSchema, routes } from '@sealpost/contract';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from '../support/api-test';
import { sampleRequests, sendRaw } from '../support/sample-requests';
import { databaseDump } from '../support/stored';

const takingBodies = Object.entries(routes).filter(([, { body, access }]) => body && access !== 'pass');

/** Rate counts and the job queue's bookkeeping move with every request. */
async function vaultRows(world) {
  await world.settle();
  return Object.entries(await databaseDump(world)).filter(([table]) =>
    /^public\.(?!rate_counts)/.test(table),
  );
}

test('a malformed body gets a clear 400 from every route, and changes nothing', async ({ world, owner }) => {
  const requests = await sampleRequests(world, owner);
  const before = await vaultRows(world);
  const deeplyNested = '['.repeat(20_000) + ']'.repeat(20_000);
  for (const [name, route] of takingBodies) {
    for (const body of ['{"cut": ', '"a text"', 'null', deeplyNested]) {
      const { status, text } = await sendRaw(world.url, route, { ...requests[name], body }, owner.token);
      expect({ name, status, code: refusalSchema.parse(JSON.parse(text)).code }).toEqual({
        name,
        status: 400,
        code: 'invalid_request',
      });
    }
  }
  expect(await vaultRows(world)).toEqual(before);
});

test('an oversized body is refused by every route before it has been sent', async ({ world, owner }) => {
  const requests = await sampleRequests(world, owner);
  const before = await vaultRows(world);
  for (const [name, route] of takingBodies) {
    const { params, query } = requests[name];
    const headers = {
      Authorization: `Bearer ${owner.token}`,
      'Content-Type': route.body === 'bytes' ? 'application/octet-stream' : 'application/json',
      'Content-Length': (route.maxBodyBytes ?? DEFAULT_BODY_BYTES) + 1,
    };
    const url = `${world.url}${pathOf(route, params)}?${new URLSearchParams(query)}`;
    const request = httpRequest(url, { method: route.method, headers });
    const response = await new Promise((answered, failed) =>
      request.on('response', answered).on('error', failed).flushHeaders(),
    );
    expect({ name, status: response.statusCode, code: (await json(response)).code }).toEqual({
      name,
      status: 413,
      code: 'too_large',
    });
    request.destroy();
  }
  expect(await vaultRows(world)).toEqual(before);
});
