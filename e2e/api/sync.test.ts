import { fetchSealedVault } from '@sealpost/client';
import { allOf } from '@sealpost/conditions';
import { routes, type SealedVault } from '@sealpost/contract';
import { itemRows } from '@sealpost/server/features/items/rows';
import { forgetOldChanges } from '@sealpost/server/workflows/accounts/changes';
import { packageRows, PACKAGES_AT_A_READ } from '@sealpost/server/workflows/packages/rows';
import { personRows } from '@sealpost/server/workflows/people/rows';
import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { admitDeputy, giveAddress } from '../support/deputies';
import type { Owner } from '../support/owner';
import { addressOf, on } from '../support/sending';
import { DAY } from '../support/world';

const byId = (rows: { id: string }[]) => Object.fromEntries(rows.map((row) => [row.id, row]));
const rowsOf = ({ items, people, packages }: SealedVault) => [items, people, packages].map(byId);

const sync = ({ vault }: Owner, query: { known?: string; partial?: 'true' } = {}) =>
  vault.api.call(routes.sync, { query });

test('a device that is only ever told of changes holds the same as a whole fetch', async ({
  world,
  owner,
  family: { ana, raj, leave },
}) => {
  const watching = await owner.openOnAnotherDevice();
  const calls = vi.spyOn(watching.api, 'call');
  async function after<Result>(step: Promise<Result>): Promise<Result> {
    const result = await step;
    await world.advanceBy(0);
    calls.mockClear();
    await watching.refresh();
    expect(await calls.mock.results[0]?.value).toHaveProperty('gone');
    expect(rowsOf(watching.sealedVault)).toEqual(rowsOf(await fetchSealedVault(watching.api)));
    expect(watching.rollback.differences()).toEqual([]);
    return result;
  }

  await owner.vault.account.setPlan('personal');
  const child = await after(owner.addPerson('Lily', { careOfId: ana.id }));
  const [letter, spare] = [await owner.addMessage(), await after(owner.addMessage())];
  const contents = { recipientIds: [child.id], itemIds: [letter.id, spare.id] };
  const waiting = await after(owner.activatePackage({ ...contents, conditionTree: allOf(on('2040-01-01')) }));
  await after(owner.editMessage(letter, 'Other words.'));
  await after(owner.vault.items.remove(spare));
  await after(owner.vault.packages.pause(await owner.latest(waiting)));
  await after(owner.activatePackage({ recipientIds: [child.id] }));
  await after(leave({ quorum: 2, verifiers: [ana, raj] }));
  await after(world.context.db.execute(sql`update mail_readers set stopped = true, children_stopped = true`));
  await after(
    world.context.db.execute(sql`update mail_readers set stopped = false, children_stopped = false`),
  );
  await after(owner.vault.deputies.name(child, raj));
  await after(admitDeputy(world, addressOf(raj)));
  await after(giveAddress(world, addressOf(raj), 'Lily', 'lily@example.com'));
  for (const days of [1, 30]) await after(world.advanceBy(days * DAY));
  await after(owner.vault.packages.remove(await owner.latest(waiting)));
  await after(owner.vault.people.remove(await after(owner.addPerson('Tom'))));
});

test('every table that items, people and packages are read from notes its changes', async ({
  world,
  owner,
}) => {
  const { id, itemIds, recipientIds } = await owner.activatePackage();
  const ownerId = owner.vault.sealedVault.user.id;
  const { rows } = await world.context.db.transaction(async (tx) => {
    await itemRows(tx, ownerId, itemIds);
    await personRows(tx, ownerId, new Date(), recipientIds);
    await packageRows(tx, ownerId, [id]);
    return tx.execute<{ name: string; isWatched: boolean }>(sql`
      select relname as name, exists (select from pg_trigger where tgrelid = pg_class.oid and tgname like 'sync%') as "isWatched"
      from pg_locks join pg_class on pg_class.oid = relation
      where pid = pg_backend_pid() and relkind = 'r' and relnamespace = 'public'::regnamespace`);
  });
  expect(rows.map(({ name }) => name)).toContain('package_items');
  expect(rows.filter(({ isWatched }) => !isWatched)).toEqual([]);
});

test('a tag brings only what changed, and one that cannot be followed brings everything', async ({
  world,
  owner,
}) => {
  await owner.addMessage();
  const { tag } = await sync(owner);
  expect(await sync(owner, { known: tag })).toMatchObject({ tag, items: [] });

  const { id } = await owner.addMessage();
  await forgetOldChanges.run(world.context, new AbortController().signal);
  expect(await sync(owner, { known: tag, partial: 'true' })).toMatchObject({ items: [{ id }], gone: [] });

  const [source] = tag.split('.');
  const anothers = (await sync(await world.newOwner())).tag;
  const unusable = ['', 'x', anothers, `${source}.999999999999999.999999999999999`, `${source}.1.1`];
  for (const query of [{ known: tag }, ...unusable.map((known) => ({ known, partial: 'true' as const }))]) {
    const answer = await sync(owner, query);
    expect([answer.items.length, answer.gone, answer.tag === tag]).toEqual([2, undefined, false]);
  }
});

test('a vault that is read in pieces is still as of one moment', async ({ world, owner }) => {
  const { itemIds, recipientIds } = await owner.addPackage();
  for (let made = 0; made < PACKAGES_AT_A_READ; made++) await owner.addPackage({ itemIds, recipientIds });
  const { db } = world.context;
  const transaction = db.transaction.bind(db);
  // Between the look that finds many packages and the reading of them.
  let isChanged = false;
  vi.spyOn(db, 'transaction').mockImplementation(async (work, options) => {
    const result = await transaction(work, options);
    if (options?.accessMode !== 'read only' || isChanged) return result;
    isChanged = true;
    await owner.addPackage();
    return result;
  });
  const pieced = await sync(owner);
  expect([pieced.items.length, pieced.people.length, pieced.packages.length]).toEqual([
    2,
    2,
    PACKAGES_AT_A_READ + 2,
  ]);
  expect(rowsOf(pieced)).toEqual(rowsOf(await sync(owner)));
});
