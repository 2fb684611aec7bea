import { createApi } from '@sealpost/client';
import { visitDelivery } from '@sealpost/client/recipient';
import { ageCondition, allOf, manualCondition } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { deliveries } from '@sealpost/server/features/deliveries/tables';
import { vi } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import { openDelivery } from '../support/recipient';
import {
  addressOf,
  arrivals,
  every,
  lettersAt,
  newestDelivery,
  on,
  refusal,
  scheduleFor,
  sentToAna,
} from '../support/sending';
import { DAY, HOUR } from '../support/world';

const NEW = 'ana.new@example.org';
const LETTER = ['A letter: With all my love.'];

describe('a changed address', () => {
  test('gets what is still to come, paused or not, and the old one gets nothing', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana');
    const schedule = (date) =>
      owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(on(date)) });
    await schedule('2027-01-12');
    const paused = await owner.vault.packages.pause(await schedule('2027-01-13'));
    const moved = await owner.vault.people.update(ana, { email: NEW });
    await owner.vault.packages.resume(await owner.latest(paused));
    await world.advanceTo('2027-01-14T00:00:00Z');
    expect(await arrivals(world, moved)).toHaveLength(2);
    expect(await lettersAt(world, await world.linkTo(NEW))).toEqual(LETTER);
    expect(await world.mailTo(addressOf(ana))).toEqual([]);
  });

  test('ends the old links but nobody else’s, and Resend goes to the new one with a new secret', async ({
    world,
    owner,
  }) => {
    const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
    await owner.activatePackage({ recipientIds: [ana.id, raj.id] });
    const oldLink = await world.linkTo(addressOf(ana));
    await owner.vault.people.update(ana, { email: NEW });
    await expect(visitDelivery(oldLink)).rejects.toMatchObject(refusal('link_invalid', { canRenew: false }));
    expect(await lettersAt(world, await world.linkTo(addressOf(raj)))).toEqual(LETTER);
    expect(await world.mailTo(NEW)).toEqual([]);

    await owner.vault.deliveries.resend(await newestDelivery(world, owner, ana));
    const newLink = await world.linkTo(NEW);
    expect(new URL(newLink).hash).not.toBe(new URL(oldLink).hash);
    expect(await lettersAt(world, newLink)).toEqual(LETTER);
    await world.advanceBy(10 * DAY);
    expect(await world.mailTo(addressOf(ana))).toHaveLength(1);
  });

  test.for([
    ['pending', 0],
    ['failed', HOUR],
  ])('gets a %s delivery by itself', async ([status, wait], { world, owner }) => {
    const ana = await owner.addPerson('Ana');
    world.mailbox.defer(addressOf(ana));
    await owner.activatePackage({ recipientIds: [ana.id] });
    await world.advanceBy(wait);
    expect((await newestDelivery(world, owner)).status).toBe(status);
    await owner.vault.people.update(ana, { email: NEW });
    world.mailbox.accept(addressOf(ana));
    await world.advanceBy(2 * DAY);
    expect((await owner.vault.deliveries.list()).deliveries).toMatchObject([
      { status: 'sent', address: NEW },
    ]);
    expect(await lettersAt(world, await world.linkTo(NEW))).toEqual(LETTER);
    expect(await world.mailTo(addressOf(ana))).toEqual([]);
  });

  async function failedThenEdited(world, owner) {
    const ana = await owner.addPerson('Ana');
    world.mailbox.refuse(addressOf(ana));
    const first = await owner.activatePackage({
      name: 'Turning 18',
      note: 'Eighteen!',
      greeting: 'Happy 18th',
      recipientIds: [ana.id],
      conditionTree: allOf(every('yearly', '2027-01-11')),
    });
    await world.advanceTo('2027-01-12T00:00:00Z');
    const itemIds = [(await owner.addMessage('Next year', 'Not yet.')).id];
    const nextYear = { name: 'Turning 19', note: 'Nineteen!', greeting: 'Happy 19th', itemIds };
    return { ana, edited: await owner.vault.packages.update(await owner.latest(first), nextYear) };
  }

  test('gets a failed delivery as it was, and nothing of the edits since', async ({ world, owner }) => {
    const { ana } = await failedThenEdited(world, owner);
    await owner.vault.people.update(ana, { email: NEW });
    expect(await world.mailTo(NEW)).toMatchObject([{ text: expect.stringContaining('Happy 18th') }]);
    expect(await openDelivery(world, await world.linkTo(NEW))).toMatchObject({
      name: 'Turning 18',
      note: 'Eighteen!',
      items: [{ title: 'A letter' }],
    });
  });

  test('gets nothing by itself from a package that the person has left', async ({ world, owner }) => {
    const { ana, edited } = await failedThenEdited(world, owner);
    await owner.vault.packages.update(edited, { recipientIds: [(await owner.addPerson('Raj')).id] });
    await owner.vault.people.update(ana, { email: NEW });
    expect(await world.mailTo(NEW)).toEqual([]);
    await owner.vault.deliveries.resend(await newestDelivery(world, owner, ana));
    expect(await lettersAt(world, await world.linkTo(NEW))).toEqual(LETTER);
  });

  test('also gets a delivery that fell due while the change was being sealed', async ({ world, owner }) => {
    const { ana } = await failedThenEdited(world, owner);
    const { db } = world.context;
    await world.settle();
    // The app is told of none, as when one falls due just after it asked.
    await db.update(deliveries).set({ status: 'sent' });
    const transaction = db.transaction.bind(db);
    vi.spyOn(db, 'transaction').mockImplementationOnce(async (...work) => {
      await db.update(deliveries).set({ status: 'failed' });
      return transaction(...work);
    });
    await owner.vault.people.update(ana, { email: NEW });
    expect(await lettersAt(world, await world.linkTo(NEW))).toEqual(LETTER);
  });

  test('is refused unless every package that waits comes sealed again', async ({ world, owner }) => {
    const { ana, link } = await sentToAna(world, owner);
    const waiting = await owner.activatePackage({
      recipientIds: [ana.id],
      conditionTree: allOf(on('2040-01-01')),
    });
    const row = owner.vault.sealedVault.people.find(({ id }) => id === ana.id);
    const body = { revision: ana.revision, fields: { ...row, email: NEW }, reseals: [] };
    const api = createApi({ baseUrl: world.url, token: owner.token });
    await expect(api.call(routes.savePerson, { params: { id: ana.id }, body })).rejects.toMatchObject(
      refusal('stale', { packageIds: [waiting.id] }),
    );
    expect(await lettersAt(world, link)).toEqual(LETTER);
  });

  test('is not what a new name is: links stay', async ({ world, owner }) => {
    const { ana, link } = await sentToAna(world, owner);
    await owner.vault.people.update(ana, { name: 'Ana Maria' });
    expect(await lettersAt(world, link)).toEqual(LETTER);
  });

  test('a child’s mail follows the adult who has it, until the child has an address', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana');
    const leo = await owner.addPerson('Leo', { careOfId: ana.id });
    for (const date of ['2027-01-12', '2027-01-14']) {
      await owner.activatePackage({ recipientIds: [leo.id], conditionTree: allOf(on(date)) });
    }
    await owner.vault.people.update(ana, { email: NEW });
    await world.advanceTo('2027-01-13T00:00:00Z');
    expect(await world.mailTo(NEW)).toMatchObject([
      { subject: 'For Leo, from Elena Rossi', text: expect.stringContaining('Dear Ana,') },
    ]);
    await owner.vault.refresh();
    const grown = await owner.vault.people.update(leo, { email: 'leo@example.org', careOfId: null });
    await world.advanceTo('2027-01-15T00:00:00Z');
    expect(await arrivals(world, grown)).toEqual(['2027-01-14T09:00']);
    expect(await world.mailTo(NEW)).toHaveLength(1);
  });
});

describe('a changed birth date', () => {
  async function forLeoAt18(owner) {
    const leo = await owner.addPerson('Leo', { birthDate: '2009-02-01' });
    const conditionTree = allOf(ageCondition({ recipientId: leo.id, years: 18, timeZone: 'UTC' }));
    return { leo, active: await owner.activatePackage({ recipientIds: [leo.id], conditionTree }) };
  }

  test.for(['01-20', '02-10'])('moves the delivery to %s', async (day, { world, owner }) => {
    const { leo } = await forLeoAt18(owner);
    await owner.vault.people.update(leo, { birthDate: `2009-${day}` });
    await world.advanceTo('2027-02-11T00:00:00Z');
    expect(await arrivals(world, leo)).toEqual([`2027-${day}T09:00`]);
  });

  test('needs consent to send at once, and cannot be removed', async ({ world, owner }) => {
    const { leo, active } = await forLeoAt18(owner);
    const { people } = owner.vault;
    const packageIds = [active.id];
    await expect(people.update(leo, { birthDate: null })).rejects.toMatchObject(
      refusal('not_ready', { packageIds, problems: [{ code: 'no-birth-date' }] }),
    );
    await expect(people.update(leo, { birthDate: '2008-02-01' })).rejects.toMatchObject(
      refusal('consent_needed', { packageIds }),
    );
    expect(await arrivals(world, leo)).toEqual([]);
    await people.update(leo, { birthDate: '2008-02-01' }, { sendAtOnce: true });
    expect(await arrivals(world, leo)).toEqual(['2027-01-10T12:00']);
  });
});

test('once a year an owner is asked to check the addresses, for as long as something waits', async ({
  world,
  owner,
}) => {
  const ana = await owner.addPerson('Ana');
  for (const date of ['2029-06-01', '2029-07-01']) {
    await owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(on(date)) });
  }
  await world.advanceTo('2033-01-01T00:00:00Z');
  const asked = world.mailbox
    .to(owner.email)
    .filter(({ subject }) => subject === 'Are these addresses still right?');
  expect(asked.map(({ sentAt }) => sentAt.getUTCFullYear())).toEqual([2028, 2029]);
  expect(asked[0].text).toContain(ana.email);
  expect(asked[0].text).toMatch(/Please make a new copy.*never downloaded/s);
});

test('the yearly check names the addresses of far-off sends, and not those in frequent use', async ({
  world,
  owner,
}) => {
  const asked = () => world.mailbox.to(owner.email).filter(({ subject }) => subject.includes('addresses'));
  const { ana: often } = await scheduleFor(owner, allOf(every('monthly', '2027-02-01')));
  await world.advanceTo('2028-02-01T00:00:00Z');
  expect(asked()).toEqual([]);
  await owner.signInAgain();
  const { ana: someday } = await scheduleFor(owner, allOf(manualCondition()));
  await world.advanceTo('2029-02-01T00:00:00Z');
  expect(asked()).toMatchObject([{ text: expect.stringContaining(someday.email) }]);
  expect(asked()[0].text).not.toContain(often.email);
});
