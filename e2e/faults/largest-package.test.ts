import { createApi } from '@sealpost/client';
import { allOf } from '@sealpost/conditions';
import { MAX_PACKAGE_ITEMS, MAX_PACKAGE_RECIPIENTS, routes, TEXT_LIMITS } from '@sealpost/contract';
import { expect, test } from '../support/api-test';
import { on } from '../support/sending';

/** A text as long as is allowed, in a script of four bytes a character. */
const longest = (what: keyof typeof TEXT_LIMITS) => '𠮷'.repeat(TEXT_LIMITS[what]);

async function idsOf(count: number, make: () => Promise<{ id: string }>) {
  const ids = [];
  while (ids.length < count) ids.push((await make()).id);
  return ids;
}

test('the largest package fits in a request, and while it is stored others that need no database are answered', async ({
  site,
}) => {
  await site.serve();
  const owner = await site.newOwner({ plan: 'professional' });
  const draft = await owner.addPackage({
    name: longest('title'),
    greeting: longest('greeting'),
    note: longest('note'),
    itemIds: await idsOf(MAX_PACKAGE_ITEMS, () => owner.addMessage()),
    recipientIds: await idsOf(MAX_PACKAGE_RECIPIENTS, () => owner.addPerson(longest('name'))),
    conditionTree: allOf(on('2090-01-01')),
  });
  const { call } = createApi({ baseUrl: site.url, token: owner.token });

  /** How many requests without the database are asked and answered, one after another, while one with it waits. */
  async function overtakings() {
    let waits = true;
    const needsDatabase = call(routes.getAccount, {}).finally(() => (waits = false));
    let count = -1;
    for (; waits; count++) await call(routes.getServerInfo, {});
    await needsDatabase;
    return count;
  }

  let isStoring = true;
  const activated = owner.vault.packages.activate(draft, {}).finally(() => (isStoring = false));
  let most = 0;
  while (isStoring) most = Math.max(most, await overtakings());
  expect(await activated).toMatchObject({ state: 'active' });
  // With the database on the requests' thread, none gets ahead of one that was asked before it.
  expect(most).toBeGreaterThan(5);
});
