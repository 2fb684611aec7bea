import { type Person, Unreachable } from '@sealpost/client';
import { renewDelivery, visitDelivery } from '@sealpost/client/recipient';
import { allOf } from '@sealpost/conditions';
import { type Delivery, routes } from '@sealpost/contract';
import { vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { addressOf, every, lettersAt, newestDelivery, refusal, sentToAna } from '../support/sending';
import { subjectsFor } from '../support/verifiers';
import { DAY, HOUR, START, type World } from '../support/world';

const STUCK = 'Someone has not been able to open a package';

const told = ({ history }: Delivery) =>
  history.map(({ cause, address, events }) => {
    const words = events.map(({ kind, reason, times }) =>
      [kind, reason, times > 1 && `×${times}`].filter(Boolean).join(' '),
    );
    return `${cause} to ${address}: ${words.join(', ')}`;
  });

async function enterCodeOnly(world: World, address: string) {
  const link = await world.linkTo(address);
  const visit = await visitDelivery(link);
  return { link, visit, pass: await visit.enterCode(await world.codeAfter(address, visit.requestCode)) };
}

test('a stranger’s opening outlasts a corrected address, a resend and a revoke', async ({ world, owner }) => {
  const { ana, link } = await sentToAna(world, owner);
  await lettersAt(world, link);
  await world.advanceBy(HOUR);
  await owner.vault.people.update(ana, { email: 'right@example.com' });
  await owner.vault.deliveries.resend(await newestDelivery(world, owner));
  await world.advanceBy(8 * DAY);
  await owner.vault.deliveries.revoke(await newestDelivery(world, owner));
  const revoked = await owner.vault.deliveries.revoke(await newestDelivery(world, owner));

  expect(told(revoked)).toEqual([
    `release to ${ana.email}: mailed, code_entered, opened, ended address_changed`,
    'resend to right@example.com: mailed, reminded, ended revoked',
  ]);
  expect(revoked.history[0]?.events[2]).toMatchObject({ firstAt: START });
});

test('each mailing keeps its carer, and whether its link needs a key card', async ({ world, owner }) => {
  const [raj, sam] = [await owner.addPerson('Raj'), await owner.addPerson('Sam')];
  const maia = await owner.addPerson('Maia', { careOfId: raj.id });
  const conditionTree = allOf(every('yearly', '2027-01-11'));
  const sent = await owner.activatePackage({ recipientIds: [maia.id], conditionTree });
  await world.advanceBy(DAY);
  const active = await owner.latest(sent);
  await owner.vault.packages.update(active, { keyCards: true });
  expect((await newestDelivery(world, owner)).history).toMatchObject([{ keyCard: false }]);

  await owner.vault.people.update(maia, { careOfId: sam.id });
  await owner.vault.people.remove(raj);
  expect((await owner.vault.deliveries.resend(await newestDelivery(world, owner))).history).toMatchObject([
    { address: raj.email, careOfId: raj.id, keyCard: false },
    { address: sam.email, careOfId: sam.id, keyCard: true },
  ]);
});

test('titles stay as they were sent, until their own item is deleted', async ({ world, owner }) => {
  const { deliveries, items, packages, people } = owner.vault;
  const letters = [];
  for (const title of ['A', 'B', 'C', 'D', 'E']) letters.push(await owner.addMessage(title));
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  const itemIds = letters.map(({ id }) => id);
  const sent = await owner.activatePackage({ itemIds, recipientIds: [ana.id, raj.id] });
  await world.settle();
  await items.rename(letters[0]!, 'Renamed');
  await items.remove(letters[1]!);
  await people.remove(ana);
  await packages.remove(await owner.latest(sent));

  const { deliveries: log } = await deliveries.list();
  expect(log.flatMap(told).sort()).toEqual([
    `release to ${ana.email}: mailed, ended person_deleted`,
    `release to ${raj.email}: mailed, ended package_deleted`,
  ]);
  for (const delivery of log) {
    expect(delivery).toMatchObject({ itemCount: 5, canResend: false });
    expect(deliveries.firstTitles(delivery)).toEqual(['A', 'C', 'D']);
    expect(await deliveries.allTitles(delivery)).toEqual(['A', 'C', 'D', 'E']);
  }
});

test('a delivery with nothing left says that it cannot be resent', async ({ world, owner }) => {
  await sentToAna(world, owner);
  expect((await newestDelivery(world, owner)).canResend).toBe(true);
  await owner.vault.items.remove(owner.vault.contents.items[0]!);
  const emptied = await newestDelivery(world, owner);
  expect(emptied).toMatchObject({ canResend: false, items: [] });
  expect(emptied.history[0]?.events.at(-1)).toMatchObject({ kind: 'ended', reason: 'items_deleted' });
});

test('whoever holds an old link cannot make the history longer', async ({ world, owner }) => {
  const { ana, link } = await sentToAna(world, owner);
  await world.advanceBy(31 * DAY);
  for (let asked = 0; asked < 5; asked++) {
    await renewDelivery(link);
    await world.advanceBy(HOUR);
  }
  for (let visit = 0; visit < 2; visit++) await lettersAt(world, await world.linkTo(addressOf(ana)));
  expect(told(await newestDelivery(world, owner))).toEqual([
    `release to ${ana.email}: mailed, reminded ×2, expired, renewed ×5, code_entered ×2, opened ×2`,
  ]);
});

test('a code without the key card opens nothing: reminders go on, and the owner is told', async ({
  world,
  owner,
}) => {
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  await owner.activatePackage({ recipientIds: [ana.id, raj.id], keyCards: true });
  const cardOf = (person: Person) => owner.vault.people.keyCardWords(person).join(' ');
  const { link, visit, pass } = await enterCodeOnly(world, addressOf(ana));
  await expect(visit.open(pass, cardOf(raj))).rejects.toThrow();
  const rajs = await enterCodeOnly(world, addressOf(raj));
  await rajs.visit.open(rajs.pass, cardOf(raj));

  await world.advanceBy(HOUR);
  const stuck = { status: 'sent', codeEnteredAt: START, openedAt: null };
  expect(await newestDelivery(world, owner, ana)).toMatchObject(stuck);
  expect(await subjectsFor(world, owner)).toEqual([STUCK]);
  const { text } = (await world.mailTo(owner.email)).at(-1)!;
  expect([ana, raj].map((person) => text.includes(addressOf(person)))).toEqual([true, false]);
  expect(await owner.vault.account.notices(0)).toMatchObject([{ kind: 'link_stuck' }]);

  await world.advanceBy(40 * DAY);
  expect(await world.linksTo(addressOf(ana))).toHaveLength(3);
  expect(await world.linksTo(addressOf(raj))).toHaveLength(1);
  // She could have decrypted it and kept quiet, so the owner has a say.
  await expect(visitDelivery(link)).rejects.toMatchObject(refusal('link_invalid', { asksSender: true }));
  await renewDelivery(link);
  await world.advanceBy(7 * DAY);
  const again = await enterCodeOnly(world, addressOf(ana));
  await again.visit.open(again.pass, cardOf(ana));
  expect((await newestDelivery(world, owner, ana)).status).toBe('opened');
});

test('a package tells of its deliveries until a mail server has taken them', async ({ world, owner }) => {
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  for (const person of [ana, raj]) world.mailbox.refuse(addressOf(person));
  const none = { sending: 0, delayed: 0, failed: 0, ended: 0 };
  const [first, second] = [
    await owner.activatePackage({ recipientIds: [ana.id] }),
    await owner.activatePackage({ recipientIds: [raj.id] }),
  ];
  expect(first.unsent).toEqual({ ...none, sending: 1 });
  await world.settle();
  expect((await owner.latest(first)).unsent).toEqual({ ...none, delayed: 1 });
  await world.advanceBy(HOUR);
  expect((await owner.latest(first)).unsent).toEqual({ ...none, failed: 1 });

  await owner.vault.people.update(ana, { email: 'right@example.com' });
  await owner.vault.people.remove(raj);
  expect(told(await newestDelivery(world, owner, ana))).toEqual([
    `release to ${ana.email}: failed address_refused ×4, ended address_changed`,
    'new_address to right@example.com: mailed',
  ]);
  expect((await owner.latest(first)).unsent).toBeUndefined();
  expect((await owner.latest(second)).unsent).toEqual({ ...none, ended: 1 });
});

test('a resend whose reply was lost mails once, however it is retried', async ({ world, owner }) => {
  const { ana } = await sentToAna(world, owner);
  const delivery = await newestDelivery(world, owner);
  const { call } = owner.vault.api;
  const calls = vi.spyOn(owner.vault.api, 'call').mockImplementation(async (route, ...rest) => {
    const reply = await call(route, ...rest);
    if (route === routes.resendDelivery) throw new Unreachable(null);
    return reply;
  });
  await expect(owner.vault.deliveries.resend(delivery)).rejects.toBeInstanceOf(Unreachable);
  calls.mockRestore();
  await owner.vault.deliveries.resend(await newestDelivery(world, owner));
  expect(await lettersAt(world, (await world.linksTo(addressOf(ana)))[1]!)).toHaveLength(1);
  expect(await world.linksTo(addressOf(ana))).toHaveLength(2);

  await owner.vault.deliveries.resend(delivery);
  expect(await world.linksTo(addressOf(ana))).toHaveLength(3);
});
