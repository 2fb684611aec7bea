import { allOf } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { users } from '@sealpost/server/features/accounts/tables';
import { packageItemKeys, packages } from '@sealpost/server/features/packages/tables';
import { inPortions } from '@sealpost/server/platform/database/many-rows';
import { forgetStagedReseals } from '@sealpost/server/workflows/people/staging';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { expect, test } from '../support/api-test';
import type { Owner } from '../support/owner';
import { linkIn } from '../support/mail';
import { openDelivery } from '../support/recipient';
import { on } from '../support/sending';
import { DAY } from '../support/world';

/** Makes the next saving of a person send its sealings ahead, as one of over a megabyte does. */
function sendingAhead({ vault: { api } }: Owner, meanwhile: () => Promise<unknown>) {
  const { call } = api;
  const spy = vi.spyOn(api, 'call').mockImplementation(async (route, request) => {
    if (route.path !== routes.savePerson.path) return call(route, request);
    spy.mockRestore();
    const { params, body } = request as Parameters<typeof call<typeof routes.savePerson>>[1];
    const staged = { id: randomUUID(), count: body.reseals.length };
    await call(routes.stageReseals, { params: { id: staged.id }, body: { reseals: body.reseals } });
    await meanwhile();
    return call(routes.savePerson, { params, body: { ...body, reseals: [], staged } });
  });
}

test('item keys that are sent ahead count only with their change, and leave no others behind', async ({
  world,
  owner,
}) => {
  const { db } = world.context;
  const ana = await owner.addPerson('Ana');
  const [kept, spare] = [await owner.addMessage('Kept', 'First.'), await owner.addMessage()];
  const forAna = { recipientIds: [ana.id], itemIds: [kept.id, spare.id] };
  for (const day of ['2027-02-01', '2027-03-01'])
    await owner.activatePackage({ ...forAna, conditionTree: allOf(on(day)) });
  async function lastTo(address: string) {
    const { items } = await openDelivery(world, linkIn((await world.mailTo(address)).at(-1)) ?? '');
    return items.length;
  }

  sendingAhead(owner, () => Promise.reject(new Error('The device went offline.')));
  await expect(owner.vault.people.update(ana, { email: 'never@example.com' })).rejects.toThrow('offline');
  await world.advanceTo('2027-02-02T12:00:00Z');
  expect(await lastTo(ana.email ?? '')).toBe(2);
  await forgetStagedReseals.run(world.context, new AbortController().signal);
  expect(await db.$count(packageItemKeys)).toBe(1);

  await owner.vault.refresh();
  sendingAhead(owner, () => owner.vault.items.remove(spare));
  await owner.vault.people.update(ana, { email: 'moved@example.com' });
  expect(await db.$count(packageItemKeys)).toBe(1);
  await world.advanceTo('2027-03-02T12:00:00Z');
  expect(await lastTo('moved@example.com')).toBe(1);
});

test('an erasure in pieces that is cut off sends nothing more, and is finished', async ({ world, owner }) => {
  const { db } = world.context;
  const other = await world.newOwner();
  await other.addPackage();
  const ana = await owner.addPerson('Ana');
  await owner.addPerson('Lily', { careOfId: ana.id });
  await owner.activatePackage({ recipientIds: [ana.id] });
  await owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(on('2027-02-01')) });
  const mailed = (await world.mailTo(ana.email ?? '')).length;
  await db.execute(sql`
    insert into people (id, owner_id, enc_record, time_zone, is_verifier, revision, created_at, care_of_id)
    select gen_random_uuid(), owner_id, enc_record, time_zone, false, 1, created_at, id
    from people, generate_series(1, 150) where id = ${ana.id}`);

  // At the items, which are the last pieces.
  const { jobs } = world.context;
  const { add } = jobs;
  const failing = vi
    .spyOn(jobs, 'add')
    .mockImplementation((...call) =>
      call[1].name === 'remove-blobs' ? Promise.reject(new Error('Cut off.')) : add(...call),
    );
  await expect(owner.vault.account.remove()).rejects.toMatchObject({ code: 'server_error' });
  expect([await db.$count(users), await db.$count(packages)]).toEqual([2, 1]);
  failing.mockRestore();

  await world.advanceBy(40 * DAY);
  expect([await db.$count(users), await db.$count(packages)]).toEqual([1, 1]);
  expect(await world.mailTo(ana.email ?? '')).toHaveLength(mailed);
  expect(
    (
      await db.execute(
        sql`select distinct owner_id from sync.changes where owner_id = ${owner.vault.sealedVault.user.id}`,
      )
    ).rows,
  ).toEqual([]);
});

test('portions keep the order, and a row that fills more than one is alone', () => {
  const rows = [1, 2, 9, 0, 3, 1].map((size) => ({ size }));
  expect(inPortions(rows, 3).map((portion) => portion.map(({ size }) => size))).toEqual([
    [1, 2],
    [9],
    [0, 3],
    [1],
  ]);
});
