import {
  ageCondition,
  allOf,
  anyOf,
  dateCondition,
  manualCondition,
  nowCondition,
} from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { createApi } from '@sealpost/client';
import { renewDelivery } from '@sealpost/client/recipient';
import { describe, expect, test } from '../support/api-test';
import {
  addressOf,
  arrivals,
  every,
  lettersAt,
  newestDelivery,
  on,
  refusal,
  scheduleFor,
} from '../support/sending';
import { addFamily, confirmAs } from '../support/verifiers';

describe('each kind of condition', () => {
  test('acceptance 4: a date sends at its moment and not a millisecond before', async ({ world, owner }) => {
    const soon = dateCondition({ date: '2027-01-10', time: '07:10', timeZone: 'America/Toronto' });
    const { ana, active } = await scheduleFor(owner, allOf(soon));
    await world.advanceTo('2027-01-10T12:09:59.999Z');
    expect(await world.mailTo(addressOf(ana))).toEqual([]);
    await world.advanceTo('2027-01-10T12:10:00Z');
    expect(await arrivals(world, ana)).toEqual(['2027-01-10T12:10']);
    expect(await newestDelivery(world, owner)).toMatchObject({ status: 'sent', occurrence: 1, itemCount: 1 });
    expect((await owner.latest(active)).state).toBe('delivered');
  });

  test('a letter for an 18th birthday opens, though its owner never came back', async ({ world, owner }) => {
    const leo = await owner.addPerson('Leo', { birthDate: '2024-02-29' });
    const conditionTree = allOf(
      ageCondition({ recipientId: leo.id, years: 18, timeZone: 'America/Toronto' }),
    );
    await owner.activatePackage({ recipientIds: [leo.id], conditionTree });
    await world.advanceTo('2042-03-01T00:00:00Z');
    expect(await arrivals(world, leo)).toEqual(['2042-02-28T14:00']);
    expect(await lettersAt(world, await world.linkTo(addressOf(leo)))).toEqual([
      'A letter: With all my love.',
    ]);
  });

  test('acceptance 8: monthly on the 31st falls on the last day of shorter months, then ends', async ({
    world,
    owner,
  }) => {
    const monthly = every('monthly', '2027-01-31', {
      endDate: '2027-04-30',
      time: '08:00',
      timeZone: 'Asia/Kolkata',
    });
    const { ana, active } = await scheduleFor(owner, allOf(monthly));
    await world.advanceTo('2027-07-01T00:00:00Z');
    expect(await arrivals(world, ana)).toEqual(
      ['01-31', '02-28', '03-31', '04-30'].map((day) => `2027-${day}T02:30`),
    );
    await owner.signInAgain();
    expect(await owner.latest(active)).toMatchObject({ state: 'delivered', occurrence: 4 });
  });

  test('right away and then every year, with sends at one moment made one', async ({ world, owner }) => {
    const tree = anyOf(nowCondition(), every('yearly', '2027-06-14'), every('yearly', '2028-06-14'));
    const { ana } = await scheduleFor(owner, tree);
    await world.advanceTo('2028-07-01T00:00:00Z');
    expect(await arrivals(world, ana)).toEqual(['2027-01-10T12:00', '2027-06-14T09:00', '2028-06-14T09:00']);
  });

  test('a repeat waits for what it is required with', async ({ world, owner }) => {
    const { ana } = await scheduleFor(owner, allOf(on('2027-01-20'), every('weekly', '2027-01-11')));
    await world.advanceTo('2027-02-02T00:00:00Z');
    expect(await arrivals(world, ana)).toEqual(['2027-01-25T09:00', '2027-02-01T09:00']);
  });
});

describe('after a death', () => {
  test('anniversaries begin only once it is confirmed, and the owner is mailed no more', async ({
    world,
    owner,
  }) => {
    const { ana, raj, maya, leave } = await addFamily(owner);
    await leave({ tree: (death) => allOf(death, every('yearly', '2027-01-20')) });
    await confirmAs(world, ana, raj);
    await world.advanceTo('2027-02-01T00:00:00Z');
    const mailedAlive = (await world.mailTo(owner.email)).length;
    await world.advanceTo('2029-02-01T00:00:00Z');
    expect(await arrivals(world, maya)).toEqual(['2028-01-20T09:00', '2029-01-20T09:00']);
    expect(await world.mailTo(owner.email)).toHaveLength(mailedAlive);
  });

  test('an owner who turns up after a false report went through is mailed again', async ({
    world,
    owner,
    family: { ana, raj, maya, leave },
  }) => {
    await leave();
    await owner.activatePackage({ recipientIds: [maya.id], conditionTree: allOf(on('2038-05-17')) });
    await confirmAs(world, ana, raj);
    await world.advanceTo('2027-02-01T00:00:00Z');
    await owner.signInAgain();
    await world.advanceTo('2028-02-01T00:00:00Z');
    expect((await world.mailTo(owner.email)).at(-1)?.subject).toBe('Are these addresses still right?');
  });

  test('an expired link can be renewed even if all of it was read', async ({ world, owner }) => {
    const { ana, raj, maya, leave } = await addFamily(owner);
    await leave();
    await confirmAs(world, ana, raj);
    await world.advanceTo('2027-01-25T00:00:00Z');
    const link = await world.linkTo(addressOf(maya));
    const letters = await lettersAt(world, link);
    await world.advanceTo('2028-01-01T00:00:00Z');
    await renewDelivery(link);
    expect(await lettersAt(world, await world.linkTo(addressOf(maya)))).toEqual(letters);
  });
});

describe('Send now', () => {
  test('acceptance 9: date AND manual waits for the tap, which needs consent', async ({ world, owner }) => {
    const { ana, active } = await scheduleFor(owner, allOf(on('2027-01-15'), manualCondition()));
    await world.advanceTo('2027-02-01T00:00:00Z');
    await expect(owner.vault.packages.approve(active)).rejects.toMatchObject(refusal('consent_needed'));
    expect(await arrivals(world, ana)).toEqual([]);
    expect((await owner.vault.packages.approve(active, { sendAtOnce: true })).state).toBe('delivered');
    expect(await arrivals(world, ana)).toEqual(['2027-02-01T00:00']);
  });

  test('an early tap stands until the date, unless it is taken back', async ({ world, owner }) => {
    const kept = await scheduleFor(owner, allOf(on('2027-01-15'), manualCondition()));
    const withdrawn = await scheduleFor(owner, allOf(on('2027-01-15'), manualCondition()));
    await owner.vault.packages.approve(kept.active);
    await owner.vault.packages.withdrawApproval(await owner.vault.packages.approve(withdrawn.active));
    await world.advanceTo('2027-01-20T00:00:00Z');
    expect(await arrivals(world, kept.ana)).toEqual(['2027-01-15T09:00']);
    expect(await arrivals(world, withdrawn.ana)).toEqual([]);
  });

  test('a tap does not approve a Manual condition that is added later', async ({ world, owner }) => {
    const { packages: actions } = owner.vault;
    const { ana, active } = await scheduleFor(owner, allOf(on('2027-01-15'), manualCondition()));
    const plain = await actions.update(await actions.approve(active), {
      conditionTree: allOf(on('2027-01-15')),
    });
    await actions.update(plain, { conditionTree: allOf(on('2027-01-15'), manualCondition()) });
    await world.advanceTo('2027-01-20T00:00:00Z');
    expect(await arrivals(world, ana)).toEqual([]);
  });

  test('sending today replaces the one-time send', async ({ world, owner }) => {
    const { ana, active } = await scheduleFor(owner, allOf(on('2027-01-15')));
    expect((await owner.vault.packages.sendToday(active)).state).toBe('delivered');
    await world.advanceTo('2027-01-20T00:00:00Z');
    expect(await arrivals(world, ana)).toEqual(['2027-01-10T12:00']);
  });

  test(
    'on a repeating package it is one extra send, even when tapped twice',
    { tags: ['race'] },
    async ({ world, owner }) => {
      const { ana, active } = await scheduleFor(owner, allOf(every('monthly', '2027-01-15')));
      const taps = await Promise.allSettled([1, 2].map(() => owner.vault.packages.sendToday(active)));
      expect(taps.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
      await world.advanceTo('2027-01-20T00:00:00Z');
      expect(await arrivals(world, ana)).toEqual(['2027-01-10T12:00', '2027-01-15T09:00']);
    },
  );
});

describe('pausing', () => {
  test('skips the repeats that fall inside it', async ({ world, owner }) => {
    const { ana, active } = await scheduleFor(owner, allOf(every('weekly', '2027-01-11')));
    const paused = await owner.vault.packages.pause(active);
    await world.advanceTo('2027-01-20T00:00:00Z');
    await owner.vault.packages.resume(paused);
    await world.advanceTo('2027-01-26T00:00:00Z');
    expect(await arrivals(world, ana)).toEqual(['2027-01-25T09:00']);
  });

  test('offers on Resume a one-time send that fell due, even after an edit', async ({ world, owner }) => {
    const { ana, active } = await scheduleFor(owner, allOf(on('2027-01-15')));
    const paused = await owner.vault.packages.pause(active);
    await world.advanceTo('2027-01-20T00:00:00Z');
    const edited = await owner.vault.packages.update(paused, { note: 'Sorry it is late.' });
    await expect(owner.vault.packages.resume(edited)).rejects.toMatchObject(refusal('consent_needed'));
    expect(await arrivals(world, ana)).toEqual([]);
    await owner.vault.packages.resume(edited, { sendAtOnce: true });
    expect(await arrivals(world, ana)).toEqual(['2027-01-20T00:00']);
  });
});

describe('what a repeat holds', () => {
  test('only what is new: an earlier link never shows it, and an empty turn is skipped', async ({
    world,
    owner,
  }) => {
    const january = await owner.addMessage('January', 'Snow');
    const tree = allOf(every('monthly', '2027-01-31'));
    const { ana, active } = await scheduleFor(owner, tree, { itemIds: [january.id], repeatContents: 'new' });
    await world.advanceTo('2027-02-01T00:00:00Z');
    const januaryLink = await world.linkTo(addressOf(ana));
    const february = await owner.addMessage('February', 'Ice');
    await owner.vault.packages.update(await owner.latest(active), { itemIds: [january.id, february.id] });
    await world.advanceTo('2027-02-28T10:00:00Z');
    expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toEqual(['February: Ice']);
    expect(await lettersAt(world, januaryLink)).toEqual(['January: Snow']);

    await world.advanceTo('2027-04-01T00:00:00Z');
    expect(await arrivals(world, ana)).toHaveLength(2);
    expect((await world.mailTo(owner.email)).at(-1)?.subject).toBe('A package had nothing new to send');
    const api = createApi({ baseUrl: world.url, token: owner.token });
    const { notices } = await api.call(routes.listNotices, { query: { after: 0 } });
    expect(notices.filter(({ kind }) => kind === 'send_skipped')).toMatchObject([{ packageId: active.id }]);
    await expect(owner.vault.packages.sendToday(await owner.latest(active))).rejects.toMatchObject(
      refusal('wrong_state'),
    );
  });

  test('the next item, in the owner’s order', async ({ world, owner }) => {
    const [six, five] = [await owner.addMessage('Six', 'b'), await owner.addMessage('Five', 'a')];
    const more = { itemIds: [five.id, six.id], repeatContents: 'next' };
    const { ana } = await scheduleFor(owner, allOf(every('yearly', '2027-06-01')), more);
    for (const [year, letter] of [
      [2027, 'Five: a'],
      [2028, 'Six: b'],
    ]) {
      await world.advanceTo(`${year}-06-02T00:00:00Z`);
      expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toEqual([letter]);
    }
  });

  test('the choice means nothing to a package that does not repeat', async ({ world, owner }) => {
    const itemIds = [(await owner.addMessage()).id, (await owner.addMessage()).id];
    await owner.activatePackage({ itemIds, repeatContents: 'next' });
    expect((await newestDelivery(world, owner)).itemCount).toBe(2);
  });
});
