import { LARGE_BODIES_PER_ACCOUNT, MAX_JSON_VALUES, routes } from '@sealpost/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/api-test';
import { sampleRequests, sendRaw } from '../support/sample-requests';
import { stall } from '../support/stalled';

test('no route parses JSON with too many values', async ({ world, owner }) => {
  const requests = await sampleRequests(world, owner);
  const body = `[${'0,'.repeat(MAX_JSON_VALUES)}0]`;
  for (const [name, route] of Object.entries(routes)) {
    if (!route.body || route.body === 'bytes') continue;
    const { status } = await sendRaw(world.url, route, { ...requests[name], body }, owner.token);
    expect({ name, status }).toEqual({ name, status: 413 });
  }
});

test('an account’s large bodies hold up neither its small ones nor another account’s', async ({
  world,
  owner,
}) => {
  const other = await world.newOwner();
  const large = { params: { id: randomUUID() }, body: JSON.stringify('x'.repeat(100_000)) };
  const statusFor = async ({ token }) => (await sendRaw(world.url, routes.savePackage, large, token)).status;
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
  const stalled = Array.from({ length: LARGE_BODIES_PER_ACCOUNT + 1 }, () =>
    stall('PUT', `${world.url}/packages/${large.params.id}`, headers, Buffer.from(large.body)),
  );

  await expect.poll(() => stalled.flatMap(({ outcome }) => outcome ?? [])).toEqual([429]);
  expect(await statusFor(other)).toBe(400);
  await owner.addPerson('Ana');

  for (const { abandon } of stalled) abandon();
  await expect.poll(() => statusFor(owner)).toBe(400);
});
