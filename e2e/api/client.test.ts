import { anyOf, manualCondition } from '@sealpost/conditions';
import { items } from '@sealpost/server/features/items/tables';
import { users } from '@sealpost/server/features/accounts/tables';
import { packageRecipients } from '@sealpost/server/features/packages/tables';
import { generateCourierKey, loadCourierKey } from '@sealpost/sealing/envelopes';
import { eq } from 'drizzle-orm';
import { vi } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import { openDelivery } from '../support/recipient';
import { on } from '../support/sending';

test('a refresh keeps the identity of whatever did not change', async ({ owner }) => {
  const item = await owner.addMessage();
  await owner.addPerson('Ana');
  await owner.vault.refresh();
  const before = owner.vault.contents;

  await (await owner.openOnAnotherDevice()).items.rename(item, 'Another title');
  await owner.vault.refresh();
  expect(owner.vault.contents.people).toBe(before.people);
  expect(owner.vault.contents.items.map(({ title }) => title)).toEqual(['Another title']);
});

test('a refresh fetches the records only when they have changed', async ({ owner }) => {
  await owner.addMessage('First');
  const { vault } = owner;
  const call = vi.spyOn(vault.api, 'call');
  async function refreshed() {
    await vault.refresh();
    const answer =
      await call.mock.results[call.mock.calls.findLastIndex(([{ path }]) => path === '/sync')].value;
    return { fetched: answer.items.length, shown: vault.contents.items.map(({ title }) => title) };
  }
  expect(await refreshed()).toEqual({ fetched: 1, shown: ['First'] });
  expect(await refreshed()).toEqual({ fetched: 0, shown: ['First'] });

  // Added here and deleted elsewhere, which leaves the server as this device last fetched it.
  const second = await owner.addMessage('Second');
  await (await owner.openOnAnotherDevice()).items.remove(second);
  expect(await refreshed()).toEqual({ fetched: 0, shown: ['First'] });
});

test('a change made while a refresh is on its way is not undone by it', async ({ owner }) => {
  const { api } = owner.vault;
  const { call } = api;
  vi.spyOn(api, 'call').mockImplementationOnce(async (...request) => {
    const olderCopy = await call(...request);
    await owner.addPerson('Ana');
    return olderCopy;
  });
  await owner.vault.refresh();
  expect(owner.vault.contents.people.map(({ name }) => name)).toEqual(['Ana']);
});

test('one damaged row leaves the rest of the vault readable', async ({ world, owner }) => {
  const damaged = await owner.addMessage('First');
  const whole = await owner.addMessage('Second');
  await world.context.db.update(items).set({ encTitle: whole.encTitle }).where(eq(items.id, damaged.id));
  await owner.vault.refresh();
  expect(owner.vault.contents.items.map(({ title }) => title).sort()).toEqual([
    'Cannot be decrypted',
    'Second',
  ]);
});

describe('against a server whose rows were altered', () => {
  test('a recipient added to the plain list gets no envelope', async ({ world, owner }) => {
    const draft = await owner.addPackage();
    const added = await owner.addPerson('Sam');
    const [row] = await world.context.db.select().from(packageRecipients);
    await world.context.db.insert(packageRecipients).values({ ...row, recipientId: added.id });

    const seen = await owner.latest(draft);
    expect(seen.recipientIds).toEqual(draft.recipientIds);
    await expect(owner.vault.packages.activate(seen, { sendAtOnce: true })).rejects.toThrow();
    expect(await world.mailTo(added.email)).toEqual([]);
  });

  test('a preview is never sealed to a changed owner’s address', async ({ world, owner }) => {
    const draft = await owner.addPackage();
    await world.context.db.update(users).set({ email: 'someone@example.com' });
    await owner.vault.packages
      .preview(await owner.latest(draft), draft.recipientIds[0])
      .catch(() => undefined);
    expect(await world.linksTo('someone@example.com')).toEqual([]);
  });

  test('nothing is sealed to another courier key until the owner accepts it', async ({ world, owner }) => {
    const active = await owner.activatePackage({ conditionTree: anyOf(manualCondition(), on('2040-01-01')) });
    const other = await loadCourierKey(generateCourierKey());
    const offered = vi.spyOn(world.context.courier, 'publicKey').mockResolvedValue(other.publicKey);
    const held = vi.spyOn(world.context.courier, 'keyId').mockResolvedValue(other.keyId);

    const edit = owner.vault.packages.update(await owner.latest(active), { name: 'Renamed' });
    await expect(edit).rejects.toMatchObject({ code: 'courier_changed' });
    // Cut off partway, it must be asked for again.
    held.mockResolvedValueOnce(null);
    await expect(owner.vault.packages.trustCourier()).rejects.toMatchObject({ code: 'unavailable' });
    const again = owner.vault.packages.update(await owner.latest(active), { name: 'Renamed' });
    await expect(again).rejects.toMatchObject({ code: 'courier_changed' });
    await owner.vault.packages.trustCourier();
    expect((await owner.latest(active)).courierKeyId).toBe(other.keyId);

    offered.mockRestore();
    held.mockRestore();
    await owner.vault.refresh();
    await owner.vault.packages.trustCourier();
    await owner.vault.packages.approve(await owner.latest(active), { sendAtOnce: true });
    const { email } = owner.vault.contents.people[0];
    expect((await openDelivery(world, await world.linkTo(email))).name).toBe('For you');
  });
});
