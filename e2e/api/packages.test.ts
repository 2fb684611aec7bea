import { createApi } from '@sealpost/client';
import { ageCondition, allOf, anyOf, manualCondition, nowCondition } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { describe, expect, test } from '../support/api-test';
import { addressOf, arrivals, every, lettersAt, on, refusal } from '../support/sending';
import { DAY } from '../support/world';

const later = () => allOf(on('2027-03-01'));
const notReady = (...problems) => refusal('not_ready', { problems });

describe('activation', () => {
  test('needs an item, a recipient and a valid tree', async ({ owner }) => {
    const draft = await owner.addPackage({ itemIds: [], recipientIds: [], conditionTree: allOf() });
    await expect(owner.vault.packages.activate(draft)).rejects.toMatchObject(
      notReady({ code: 'no-items' }, { code: 'no-recipients' }, { code: 'empty-group' }),
    );
    expect((await owner.latest(draft)).state).toBe('draft');
  });

  test('needs finished uploads', async ({ owner }) => {
    const { items } = owner.vault;
    const details = { type: 'file', title: 'Deeds', fileName: 'deeds', mimeType: '', plainBytes: 10 };
    const { item } = await items.reserve(items.prepare(details));
    await expect(owner.activatePackage({ itemIds: [item.id] })).rejects.toMatchObject(
      notReady({ code: 'upload-unfinished' }),
    );
  });

  test('acceptance 7: names the recipient who has no birth date', async ({ owner }) => {
    const maya = await owner.addPerson('Maya');
    const conditionTree = allOf(ageCondition({ recipientId: maya.id, years: 18, timeZone: 'UTC' }));
    await expect(owner.activatePackage({ recipientIds: [maya.id], conditionTree })).rejects.toMatchObject(
      notReady({ code: 'no-birth-date', personId: maya.id }),
    );
  });

  test('refuses a time that has passed, and another owner’s person in the tree', async ({ world, owner }) => {
    await expect(owner.activatePackage({ conditionTree: allOf(on('2027-01-09')) })).rejects.toMatchObject(
      notReady({ code: 'time-passed' }),
    );
    const stranger = await (await world.newOwner()).addPerson('Kim', { birthDate: '2020-01-01' });
    for (const recipientId of [stranger.id, 'not an id']) {
      const conditionTree = allOf(ageCondition({ recipientId, years: 18, timeZone: 'UTC' }));
      await expect(owner.activatePackage({ conditionTree })).rejects.toMatchObject(
        notReady({ code: 'unknown-person' }),
      );
    }
  });

  test('a tree holding what is not text is refused, not stored', async ({ owner }) => {
    for (const date of ['\0', '\uD800']) {
      await expect(owner.addPackage({ conditionTree: allOf(on(date)) })).rejects.toMatchObject(
        refusal('invalid_request'),
      );
    }
  });

  test('sends at once only with consent', async ({ world, owner }) => {
    const draft = await owner.addPackage();
    await expect(owner.vault.packages.activate(draft)).rejects.toMatchObject(refusal('consent_needed'));
    expect(await owner.latest(draft)).toMatchObject({ state: 'draft', wrappedKeys: null });
    await world.settle();
    expect((await owner.vault.deliveries.list()).deliveries).toEqual([]);
  });

  test('refuses a sealing that misses an item, or is for another address or courier', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana');
    const { id, revision, itemIds } = await owner.addPackage({
      recipientIds: [ana.id],
      conditionTree: later(),
    });
    const { courierKeyId } = await owner.activatePackage({ conditionTree: later() });
    const recipient = {
      recipientId: ana.id,
      address: ana.email,
      wrappedPackageKey: 'a',
      encName: 'a',
      envelope: 'a',
    };
    const whole = {
      courierKeyId,
      wrappedKeys: 'a',
      encNote: 'a',
      items: [{ itemId: itemIds[0], wrappedItemKey: 'a' }],
      recipients: [recipient],
    };
    const api = createApi({ baseUrl: world.url, token: owner.token });
    const activate = (changes) =>
      api.call(routes.activatePackage, {
        params: { id },
        body: { revision, sealing: { ...whole, ...changes } },
      });

    await expect(activate({ items: [] })).rejects.toMatchObject(refusal('stale'));
    await expect(activate({ recipients: [recipient, recipient] })).rejects.toMatchObject(refusal('stale'));
    await expect(
      activate({ recipients: [{ ...recipient, address: 'old@example.com' }] }),
    ).rejects.toMatchObject(refusal('stale'));
    await expect(activate({ courierKeyId: 'another' })).rejects.toMatchObject(refusal('courier_changed'));
    expect((await activate({})).state).toBe('active');
  });
});

describe('editing', () => {
  test('a stale edit from a second device is refused, not merged', async ({ owner }) => {
    const active = await owner.activatePackage({ conditionTree: later() });
    const second = await owner.openOnAnotherDevice();
    await owner.vault.packages.update(active, { name: 'First' });
    await expect(second.packages.update(active, { name: 'Second' })).rejects.toMatchObject(refusal('stale'));
    expect((await owner.latest(active)).name).toBe('First');
  });

  test('moves the send, and needs consent to make it due at once', async ({ world, owner }) => {
    const ana = await owner.addPerson('Ana');
    const active = await owner.activatePackage({
      recipientIds: [ana.id],
      conditionTree: allOf(on('2027-01-12')),
    });
    const date = on('2027-01-15');
    const moved = await owner.vault.packages.update(active, {
      conditionTree: allOf(date, manualCondition()),
    });
    await world.advanceTo('2027-01-20T00:00:00Z');
    const withoutTap = (options) =>
      owner.vault.packages.update(moved, { conditionTree: allOf(date) }, options);
    await expect(withoutTap({})).rejects.toMatchObject(refusal('consent_needed'));
    expect(await arrivals(world, ana)).toEqual([]);
    await withoutTap({ sendAtOnce: true });
    expect(await arrivals(world, ana)).toEqual(['2027-01-20T00:00']);
  });

  test('looks only forward, and never arms the one-time send again', async ({ world, owner }) => {
    const ana = await owner.addPerson('Ana');
    const [now, yearly] = [nowCondition(), every('yearly', '2027-06-01')];
    const active = await owner.activatePackage({ recipientIds: [ana.id], conditionTree: anyOf(now, yearly) });
    await world.advanceTo('2027-01-20T00:00:00Z');
    await expect(
      owner.vault.packages.update(active, { conditionTree: anyOf(on('2027-02-01'), yearly) }),
    ).rejects.toMatchObject(notReady({ code: 'already-sent' }));
    await owner.vault.packages.update(active, { conditionTree: anyOf(now, every('weekly', '2027-01-11')) });
    await world.advanceTo('2027-01-26T00:00:00Z');
    expect(await arrivals(world, ana)).toEqual(['2027-01-10T12:00', '2027-01-25T09:00']);
  });

  test('a removed recipient gets no more, and earlier links still open', async ({ world, owner }) => {
    const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
    const conditionTree = anyOf(nowCondition(), every('weekly', '2027-01-11'));
    const active = await owner.activatePackage({ recipientIds: [ana.id, raj.id], conditionTree });
    const first = await world.linkTo(addressOf(ana));
    await owner.vault.packages.update(active, { recipientIds: [ana.id] });
    await world.advanceBy(2 * DAY);
    expect(await arrivals(world, raj)).toHaveLength(1);
    const second = await world.linkTo(addressOf(ana));
    expect(new URL(second).hash).not.toBe(new URL(first).hash);
    for (const link of [first, second]) expect(await lettersAt(world, link)).toHaveLength(1);
  });

  test('follows the table of state moves', async ({ owner }) => {
    const { packages } = owner.vault;
    const draft = await owner.addPackage();
    const wrongState = refusal('wrong_state');
    for (const move of [packages.pause, packages.resume, packages.sendToday]) {
      await expect(move(draft)).rejects.toMatchObject(wrongState);
    }
    const delivered = await packages.activate(draft, { sendAtOnce: true });
    for (const move of [
      packages.pause,
      packages.activate,
      packages.sendToday,
      (seen) => packages.update(seen, {}),
    ]) {
      await expect(move(delivered)).rejects.toMatchObject(wrongState);
    }
  });
});
