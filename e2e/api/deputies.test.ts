import { deputiesOf, type Person } from '@sealpost/client';
import { requestVerifierLinks, visitTrusted } from '@sealpost/client/roles';
import { allOf } from '@sealpost/conditions';
import { newCourierKeyFile } from '@sealpost/server/courier/local-courier';
import { addressChanges, deputies } from '@sealpost/server/features/deputies/tables';
import { deliveries } from '@sealpost/server/features/deliveries/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from '../support/api-test';
import { giveCourier } from '../support/courier';
import { admitDeputy, giveAddress, separateCourier } from '../support/deputies';
import type { Owner } from '../support/owner';
import { addressOf, every, lettersAt, on, refusal } from '../support/sending';
import { subjectsFor } from '../support/verifiers';
import { DAY, HOUR, MINUTE, type World } from '../support/world';

const [NEW, NEWER, EVE] = ['lily@example.org', 'lily.rossi@example.org', 'eve@example.org'];

/** Lily's mail goes care of Tom, who is her deputy with Raj. A letter is due each month from February. */
async function household(owner: Owner) {
  const [tom, raj] = [await owner.addPerson('Tom'), await owner.addPerson('Raj')];
  const child = await owner.addPerson('Lily', { careOfId: tom.id });
  const conditionTree = allOf(every('monthly', '2027-02-01'));
  const planned = await owner.activatePackage({ recipientIds: [child.id], conditionTree });
  const lily = await owner.vault.deputies.name(await owner.vault.deputies.name(child, tom), raj);
  return { tom: addressOf(tom), raj: addressOf(raj), rajPerson: raj, tomPerson: tom, lily, planned };
}

async function latest(owner: Owner, { id }: Person) {
  await owner.vault.refresh();
  return owner.vault.contents.peopleById.get(id) as Person;
}

const linkCount = async (world: World, address: string) => (await world.linksTo(address)).length;

test('a deputy accepts, sees what is coming but no surprise of their own, and is asked each year', async ({
  world,
  owner,
}) => {
  const { tom, raj, tomPerson, lily } = await household(owner);
  await owner.activatePackage({
    recipientIds: [lily.id, tomPerson.id],
    conditionTree: allOf(on('2027-01-20')),
  });
  const answers = async () =>
    deputiesOf(await latest(owner, lily), owner.vault.contents).map(({ person, trust }) => [
      person.name,
      trust.answer,
    ]);

  // A scanner gets as far as the page, which changes nothing.
  await visitTrusted(await world.linkTo(tom, 'v'));
  expect(await answers()).toEqual([
    ['Tom', 'none'],
    ['Raj', 'none'],
  ]);
  const [asTom, asRaj] = [await admitDeputy(world, tom), await admitDeputy(world, raj)];
  await asTom.visit.accept(asTom.pass, { answer: 'accepted', roles: ['deputy'] });
  await asRaj.visit.accept(asRaj.pass, { answer: 'declined', roles: ['deputy'] });
  expect(await answers()).toEqual([
    ['Tom', 'accepted'],
    ['Raj', 'declined'],
  ]);
  expect(await subjectsFor(world, owner)).toContain('Someone you named would rather not');
  expect(await asTom.ward('Lily')).toMatchObject({
    address: tom,
    inCare: true,
    nextDueAt: '2027-02-01T09:00:00.000Z',
  });
  expect(await asRaj.ward('Lily')).toMatchObject({ nextDueAt: '2027-01-20T09:00:00.000Z' });
  await expect(asTom.visit.status(asTom.pass)).rejects.toMatchObject(refusal('link_invalid'));

  await world.advanceTo('2027-01-26T00:00:00Z');
  const toldAt = (address: string) =>
    world.mailbox
      .to(address)
      .flatMap(({ subject, sentAt }) =>
        subject.includes('is coming for Lily') ? sentAt.toISOString().slice(0, 13) : [],
      );
  expect(toldAt(tom)).toEqual(['2027-01-25T09']);
  expect(toldAt(raj)).toEqual(['2027-01-13T09', '2027-01-25T09']);
  expect((await (await admitDeputy(world, tom)).ward('Lily')).troubles).toEqual([]);

  await world.outageUntil('2028-01-11T00:00:00Z');
  expect(await subjectsFor(world, { email: raj })).toContain('Can you still look after deliveries to Lily?');
});

test('a change waits seven days that no outage shortens, and then what failed goes by itself', async ({
  world,
  owner,
}) => {
  const { tom, raj } = await household(owner);
  world.mailbox.refuse(tom);
  await world.advanceTo('2027-02-08T00:00:00Z');
  const trouble = 'Something from Elena Rossi is still waiting for Lily';
  expect(await subjectsFor(world, { email: raj })).not.toContain(trouble);
  await world.advanceBy(DAY);
  expect(await subjectsFor(world, { email: raj })).toContain(trouble);

  // Nothing counts until the notices are out.
  const deputy = await admitDeputy(world, raj);
  const ward = await deputy.ward('Lily');
  expect(ward.troubles).toMatchObject([{ kind: 'failed' }]);
  world.mailbox.unreachable = true;
  await deputy.giveAddress(ward, { address: NEW, forAnother: false });
  await world.advanceBy(4 * HOUR);
  world.mailbox.unreachable = false;
  await world.advanceBy(HOUR);
  expect(await subjectsFor(world, owner)).toContain('A deputy has given someone a new address');
  await world.advanceBy(2 * DAY);
  await world.outageUntil('2027-02-20T00:00:00Z');
  await world.advanceBy(5 * DAY - MINUTE);
  expect(await world.mailTo(NEW)).toEqual([]);
  await world.advanceBy(MINUTE);
  expect(await lettersAt(world, await world.linkTo(NEW))).toEqual(['A letter: With all my love.']);
  expect((await world.mailTo(NEW))[0]?.text).toContain('Dear Lily,');
});

test('a letter that failed before its deputy was named follows them, as does one that the owner sends again', async ({
  world,
  owner,
}) => {
  const [lily, raj] = [await owner.addPerson('Lily'), await owner.addPerson('Raj')];
  const sendNow = () => owner.activatePackage({ recipientIds: [lily.id] });
  await sendNow();
  await world.settle();
  world.mailbox.refuse(addressOf(lily));
  await sendNow();
  await world.advanceBy(DAY);

  await owner.vault.deputies.name(await latest(owner, lily), raj);
  await world.advanceBy(DAY);
  const troubles = async () => (await (await admitDeputy(world, addressOf(raj))).ward('Lily')).troubles;
  expect(await troubles()).toMatchObject([{ kind: 'failed' }]);
  const [unopened] = await world.context.db.select().from(deliveries).where(eq(deliveries.status, 'sent'));
  await owner.vault.deliveries.resend(unopened);
  await world.advanceBy(DAY);
  expect(await troubles()).toHaveLength(2);

  await giveAddress(world, addressOf(raj), 'Lily', NEW);
  await world.advanceBy(8 * DAY);
  const links = await world.linksTo(NEW);
  expect(links).toHaveLength(2);
  for (const link of links) expect(await lettersAt(world, link)).toHaveLength(1);
});

test('the owner or the other deputy stops a change, and removal ends a deputy’s powers at once', async ({
  world,
  owner,
}) => {
  const { tom, raj, rajPerson, lily } = await household(owner);
  await giveAddress(world, raj, 'Lily', EVE);
  const asTom = await admitDeputy(world, tom);
  await asTom.stop((await asTom.ward('Lily')).change?.id ?? '');
  expect(await subjectsFor(world, { email: raj })).toContain('Your change of address was stopped');

  await giveAddress(world, raj, 'Lily', EVE);
  const seen = await latest(owner, lily);
  await owner.vault.deputies.stop(seen, seen.addressChanges[0]);

  const asRaj = await admitDeputy(world, raj);
  await asRaj.giveAddress(await asRaj.ward('Lily'), { address: EVE, forAnother: false });
  await expect(owner.vault.people.remove(rajPerson)).rejects.toMatchObject(refusal('in_use'));
  const ward = await latest(owner, lily);
  await owner.vault.deputies.remove(ward, deputiesOf(ward, owner.vault.contents)[1]);
  await expect(asRaj.read()).rejects.toMatchObject(refusal('link_invalid'));
  expect((await latest(owner, lily)).appointments).toHaveLength(1);

  await world.advanceTo('2027-02-02T00:00:00Z');
  expect(await world.mailTo(EVE)).toEqual([]);
  expect(await linkCount(world, tom)).toBe(1);
});

test('the owner’s app seals nothing to the old address, and keeps or undoes the new one', async ({
  world,
  owner,
}) => {
  const { tom, raj, lily, planned } = await household(owner);
  await giveAddress(world, raj, 'Lily', NEW);
  await world.advanceTo('2027-02-02T00:00:00Z');
  const moved = await latest(owner, lily);
  const unsettled = refusal('wrong_state', { personIds: [lily.id] });
  await expect(owner.vault.packages.update(await owner.latest(planned), { note: 'x' })).rejects.toMatchObject(
    unsettled,
  );
  await expect(owner.vault.people.update(moved, { name: 'Lilly' })).rejects.toMatchObject(unsettled);

  // The server's word alone gives no address.
  const forged = { ...moved.addressChanges[0], address: EVE };
  expect(owner.vault.deputies.isGenuine(moved, forged)).toBe(false);
  expect(() => owner.vault.deputies.keep(moved, forged)).toThrow('No deputy of yours');

  expect(await owner.vault.deputies.keep(moved, moved.addressChanges[0])).toMatchObject({
    email: NEW,
    careOfId: null,
  });
  // What went under the deputy's word still opens, and is still reminded of.
  await world.advanceTo('2027-02-09T00:00:00Z');
  expect(await linkCount(world, NEW)).toBe(2);
  expect(await lettersAt(world, await world.linkTo(NEW))).toHaveLength(1);

  await giveAddress(world, raj, 'Lily', EVE);
  await world.advanceBy(8 * DAY);
  await owner.vault.deputies.undo(await latest(owner, lily));
  await world.advanceTo('2027-03-02T00:00:00Z');
  expect([await linkCount(world, NEW), await linkCount(world, EVE), await linkCount(world, tom)]).toEqual([
    3, 0, 0,
  ]);
});

test('a deputy’s link follows their address and a new courier key', async ({ world, owner }) => {
  const { raj, rajPerson } = await household(owner);
  const oldLink = await world.linkTo(raj, 'v');
  await owner.vault.people.update(await latest(owner, rajPerson), { email: 'raj@example.org' });
  await expect(visitTrusted(oldLink)).rejects.toMatchObject(refusal('link_invalid'));
  await giveCourier(world, newCourierKeyFile());
  await owner.vault.refresh();
  await owner.vault.packages.trustCourier();
  await requestVerifierLinks(world.url, 'raj@example.org');
  await giveAddress(world, 'raj@example.org', 'Lily', NEW);
  await world.advanceTo('2027-02-02T00:00:00Z');
  expect(await linkCount(world, NEW)).toBe(1);
});

test('a separate courier mails nothing for a vault that forges, alters or replays a change', async ({
  world,
  owner,
  onTestFinished,
}) => {
  onTestFinished(await separateCourier(world));
  const { db, courier } = world.context;
  const orders = { recipient: [], deputy: [] };
  world.context.courier = {
    ...courier,
    post: (order) => (orders.recipient.push(order), courier.post(order)),
    postToDeputy: (order) => (orders.deputy.push(order), courier.postToDeputy(order)),
  };
  const { tom, raj, lily, tomPerson } = await household(owner);
  await owner.activatePackage({ recipientIds: [tomPerson.id] });
  await giveAddress(world, raj, 'Lily', NEW);
  await world.advanceTo('2027-02-02T00:00:00Z');
  await giveAddress(world, raj, 'Lily', NEWER);
  await world.advanceBy(8 * DAY);
  const orderTo = (address: string) => orders.recipient.find((order) => order.address === address);
  const [first, second, toTom] = [orderTo(NEW), orderTo(NEWER), orderTo(tom)];
  const toRaj = orders.deputy.find((order) => order.address === raj);
  const [appointment] = toRaj.appointments;
  const mailed = world.mailbox.mails.length;

  const refused = {
    'no proof': { ...second, address: EVE, change: undefined },
    'another address': { ...second, address: EVE, change: { ...second.change, address: EVE } },
    'a raised counter': { ...first, change: { ...first.change, counter: second.change.counter + 1 } },
    'another person': { ...toTom, address: NEWER, change: { ...second.change, subjectId: tomPerson.id } },
    'an earlier change': first,
    'the first address': { ...second, address: tom, change: undefined },
    'the first address, as a preview': { ...second, address: tom, change: undefined, occasion: 'preview' },
    'a deputy’s envelope': { ...second, address: raj, envelope: appointment.envelope, change: undefined },
  };
  for (const [name, order] of Object.entries(refused))
    expect(await courier.post(order), name).toEqual({ outcome: 'unusable' });
  for (const [address, change] of [
    [EVE, undefined],
    [NEWER, second.change],
    [NEWER, { ...second.change, subjectId: appointment.deputyId }],
  ]) {
    const order = { ...toRaj, address, appointments: [{ ...appointment, change }] };
    expect(await courier.postToDeputy(order)).toEqual({ outcome: 'unusable' });
  }
  expect(world.mailbox.mails).toHaveLength(mailed);

  // Once the owner has settled the address, even the newest proof is void against the new envelopes.
  await owner.vault.deputies.undo(await latest(owner, lily));
  await world.advanceTo('2027-03-02T00:00:00Z');
  const resealed = orders.recipient.findLast((order) => order.recipientId === lily.id);
  expect(resealed.address).toBe(tom);
  expect(await courier.post({ ...resealed, address: NEWER, change: second.change })).toEqual({
    outcome: 'unusable',
  });

  // The same through the vault's own tables.
  await giveAddress(world, raj, 'Lily', NEW);
  await db.update(addressChanges).set({ address: EVE });
  await world.advanceBy(8 * DAY);
  await db.update(deputies).set({ address: EVE });
  await db.execute(`update trusted_people set address = '${EVE}' where address = '${raj}'`);
  await requestVerifierLinks(world.url, EVE);
  expect(await world.mailTo(EVE)).toEqual([]);
});

test('a package that was sealed by a device that had not heard of a deputy asks to be checked', async ({
  owner,
}) => {
  const [lily, raj] = [await owner.addPerson('Lily'), await owner.addPerson('Raj')];
  const draft = await owner.addPackage({ recipientIds: [lily.id], conditionTree: allOf(on('2030-01-01')) });
  await owner.activatePackage({ recipientIds: [raj.id], conditionTree: allOf(on('2030-01-01')) });
  const behind = await owner.openOnAnotherDevice();
  await owner.vault.deputies.name(lily, raj);
  await behind.packages.activate(draft);
  expect(owner.vault.packages.isAsSealed(await owner.latest(draft))).toBe(false);
});
