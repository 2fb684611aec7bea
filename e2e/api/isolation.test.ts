import { createApi, signInWithPassword } from '@sealpost/client';
import { routes } from '@sealpost/contract';
import { expect, test } from '../support/api-test';
import { sampleRequests, sendRaw } from '../support/sample-requests';
import { storedBlobs } from '../support/stored';

/** Calls every route against the owner's data, and checks that none of it was shown or changed. */
async function walkRoutes(world, owner, token, { mayRead = false } = {}) {
  const requests = await sampleRequests(world, owner);
  expect(Object.keys(requests).sort()).toEqual(Object.keys(routes).sort());

  async function stored() {
    await owner.vault.refresh();
    return {
      ...owner.vault.sealedVault,
      ...(await owner.vault.deliveries.list()),
      blobs: await storedBlobs(world),
    };
  }
  const before = await stored();
  const { user, items, people, packages, deliveries } = before;
  const ownersOwn = [
    user.email,
    user.keys.wrappedMasterKey,
    ...[user, ...items, ...people, ...packages, ...deliveries].map(({ id }) => id),
  ];

  const statuses = {};
  for (const [name, request] of Object.entries(requests)) {
    const { status, text } = await sendRaw(world.url, routes[name], request, token);
    statuses[name] = status;
    expect(status, name).toBeLessThan(500);
    // A request that the schema refused would prove nothing about who may make it.
    expect(text, name).not.toContain('invalid_request');
    if (!mayRead)
      expect(
        ownersOwn.filter((value) => text.includes(value)),
        name,
      ).toEqual([]);
  }
  await world.settle();
  expect(await stored()).toEqual(before);
  return statuses;
}

const namesWhere = (matches) => Object.keys(routes).filter((name) => matches(routes[name]));

test('with no account, no route reads or changes an owner’s data', async ({ world, owner }) => {
  const statuses = await walkRoutes(world, owner, undefined);
  for (const name of namesWhere(({ access }) => access !== 'public')) expect(statuses[name], name).toBe(401);
});

test('from a second account, no route reads or changes the first one’s data', async ({ world, owner }) => {
  const other = await world.newOwner({ name: 'Tom Weller' });
  const statuses = await walkRoutes(world, owner, other.token);
  for (const name of namesWhere(({ path }) => path.includes(':id'))) expect(statuses[name], name).toBe(404);
  for (const name of namesWhere(({ access }) => access === 'pass')) expect(statuses[name], name).toBe(401);
});

test('a session that has not proved the master key can change nothing', async ({ world, owner }) => {
  const { token } = await signInWithPassword(createApi({ baseUrl: world.url }), owner.email, owner.password);
  const statuses = await walkRoutes(world, owner, token, { mayRead: true });
  for (const name of namesWhere(({ access }) => access === 'owner')) expect(statuses[name], name).toBe(403);
});

test('an owner cannot put another’s item or person in a package', async ({ world, owner }) => {
  const other = await world.newOwner({ name: 'Tom Weller' });
  const item = await owner.addMessage();
  const person = await owner.addPerson('Ana');
  const refused = { status: expect.toSatisfy((status) => status >= 400 && status < 500) };
  await expect(other.addPackage({ itemIds: [item.id] })).rejects.toMatchObject(refused);
  await expect(other.addPackage({ recipientIds: [person.id] })).rejects.toMatchObject(refused);
  await expect(other.addPerson('Leo', { careOfId: person.id })).rejects.toMatchObject(refused);
});
