import { visitDelivery } from '@sealpost/client/recipient';
import { visitStopLink } from '@sealpost/client/roles';
import { allOf, anyOf, nowCondition } from '@sealpost/conditions';
import { postLinks } from '@sealpost/server/features/deliveries/posting';
import { deliveries } from '@sealpost/server/features/deliveries/tables';
import { onTestFinished } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import { addressOf, arrivals, every, lettersAt, newestDelivery, on, sentToAna } from '../support/sending';
import { DAY, HOUR, MINUTE, START, startWorld } from '../support/world';

/** More hourly tries than a mailbox has daily ones. */
const LONG_OUTAGE = 2 * DAY;

const minutesOfTries = (world, person) =>
  world.mailbox.attempts
    .filter(({ to }) => to === person.email)
    .map(({ at }) => (at - new Date(START)) / MINUTE);
const failureNotices = (world, owner) =>
  world.mailbox.to(owner.email).filter(({ subject }) => subject === 'A package could not be delivered');

async function sendWhile(owner, trouble) {
  const ana = await owner.addPerson('Ana');
  trouble(addressOf(ana));
  await owner.activatePackage({ recipientIds: [ana.id] });
  return ana;
}

/** Leaves the one delivery as a crash just after sending would, and gives its queued mail. */
async function forgetSending(world) {
  const [{ id, ownerId }] = await world.context.db
    .update(deliveries)
    .set({ status: 'pending', sentAt: null, expiresAt: null, followUpAt: null })
    .returning();
  return { ownerId, deliveryId: id, round: 0, occasion: 'delivery', failures: 0 };
}

describe('the delivery mail', () => {
  test('says who, when and what next, and nothing of what is inside', async ({ world, owner }) => {
    const ana = await owner.addPerson('Ana', {
      email: " O'Neil+vault@Example.co.uk ",
      timeZone: 'Pacific/Auckland',
    });
    await owner.activatePackage({
      recipientIds: [ana.id],
      name: 'Deeds',
      greeting: 'Thinking of you',
      conditionTree: allOf(on('2045-01-10')),
    });
    await world.advanceTo('2045-01-11T00:00:00Z');
    const [mail] = world.mailbox.to("o'neil+vault@example.co.uk");
    for (const part of [mail.text, mail.html]) {
      expect(part).toContain('The link works until 9 February 2045, 22:00 Auckland time.');
      expect(part).toMatch(
        /Thinking of you[^]*Dear Ana,[^]*On 11 January 2027, Elena Rossi[^]*6-digit code[^]*Sealpost keeps letters[^]*never asks for a password/,
      );
      expect(part).not.toMatch(/Deeds|A letter|my love|<img|src=|url\(/);
    }
    expect(await lettersAt(world, await world.linkTo(mail.to))).toHaveLength(1);
  });

  test('keeps names and greetings as text', async ({ world }) => {
    const owner = await world.newOwner({ name: '<b>Al</b>\r\nBcc: eve@example.com' });
    const ana = await owner.addPerson('<i>Ana</i>');
    await owner.activatePackage({
      recipientIds: [ana.id],
      greeting: '<script>alert(1)</script>\n"Hi" & bye',
    });
    const [mail] = await world.mailTo(addressOf(ana));
    expect(mail.html).not.toMatch(/<(b|i|script)>/);
    expect(mail.text).toContain('> <script>alert(1)</script>\n> "Hi" & bye');
    expect(mail.subject).toBe('For you, from <b>Al</b> Bcc: eve@example.com');
  });
});

describe('failed mail', () => {
  test('a refused address is retried 3 times in an hour, then the owner is told once', async ({
    world,
    owner,
  }) => {
    const ana = await sendWhile(owner, (address) => world.mailbox.refuse(address));
    await world.advanceBy(54 * MINUTE);
    expect((await newestDelivery(world, owner)).status).toBe('pending');
    await world.advanceBy(40 * DAY);
    expect(minutesOfTries(world, ana)).toEqual([0, 5, 20, 55]);
    expect(await newestDelivery(world, owner)).toMatchObject({
      status: 'failed',
      failReason: 'address_refused',
    });
    expect(failureNotices(world, owner)).toMatchObject([{ text: expect.stringContaining(ana.email) }]);
  });

  test('a full mailbox is then tried daily for 30 days', async ({ world, owner }) => {
    const ana = await sendWhile(owner, (address) => world.mailbox.defer(address));
    await world.advanceBy(40 * DAY);
    expect(minutesOfTries(world, ana).slice(4)).toEqual(
      Array.from({ length: 30 }, (_, day) => 55 + (day + 1) * 24 * 60),
    );
    expect(failureNotices(world, owner)).toHaveLength(1);
  });

  test('a delivery goes within an hour of the mail server’s return, and its 30 days begin then', async ({
    world,
    owner,
  }) => {
    const ana = await sendWhile(owner, () => (world.mailbox.unreachable = true));
    await world.advanceBy(LONG_OUTAGE);
    expect(await newestDelivery(world, owner)).toMatchObject({
      status: 'failed',
      failReason: 'mail_server_down',
    });
    world.mailbox.unreachable = false;
    await world.advanceBy(HOUR);
    expect(await arrivals(world, ana)).toEqual(['2027-01-12T12:55']);
    expect(await newestDelivery(world, owner)).toMatchObject({
      status: 'sent',
      failReason: null,
      expiresAt: '2027-02-11T12:55:00.000Z',
    });
  });

  test('the tries at which the mail server was down are not among a mailbox’s 30', async ({
    world,
    owner,
  }) => {
    const ana = await sendWhile(owner, () => (world.mailbox.unreachable = true));
    await world.advanceBy(LONG_OUTAGE);
    world.mailbox.unreachable = false;
    world.mailbox.defer(addressOf(ana));
    await world.advanceBy(DAY);
    world.mailbox.accept(addressOf(ana));
    await world.advanceBy(DAY);
    expect(await arrivals(world, ana)).toEqual(['2027-01-13T12:55']);
  });

  test('an address that stalls keeps nobody else waiting', async ({ world, owner }) => {
    const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
    const { mailbox } = world;
    const send = mailbox.send.bind(mailbox);
    let giveUp;
    const stall = new Promise(
      (resolve) => (giveUp = () => resolve({ outcome: 'deferred', reason: 'ETIMEDOUT' })),
    );
    mailbox.send = (mail) => (mail.to === ana.email ? stall : send(mail));
    await owner.activatePackage({ recipientIds: [ana.id, raj.id] });
    const sent = async () => (await owner.vault.deliveries.list({ status: 'sent' })).deliveries;
    await expect
      .poll(sent, { timeout: 30_000 })
      .toMatchObject([{ recipientId: raj.id }])
      .finally(giveUp);
  });

  test('a crash after sending repeats the mail with one Message-ID, and both links work', async ({
    world,
    owner,
  }) => {
    const { ana } = await sentToAna(world, owner);
    const queued = await forgetSending(world);
    expect((await visitDelivery(await world.linkTo(addressOf(ana)))).packageName).toBe('For you');
    await postLinks.run(world.context, [queued]);
    await postLinks.run(world.context, [queued]);

    const [first, second, ...more] = world.mailbox.to(addressOf(ana));
    expect([second.messageId, more]).toEqual([first.messageId, []]);
    for (const link of await world.linksTo(addressOf(ana)))
      expect(await lettersAt(world, link)).toHaveLength(1);
    expect((await owner.vault.deliveries.list()).deliveries).toHaveLength(1);
  });
});

test('a reader can stop one sender’s mail, and gets what was kept back on allowing it again', async ({
  world,
  owner,
}) => {
  const ana = await owner.addPerson('Ana');
  await owner.activatePackage({
    recipientIds: [ana.id],
    conditionTree: anyOf(nowCondition(), every('monthly', '2027-01-20')),
  });
  const stop = await visitStopLink(await world.linkTo(addressOf(ana), 'stop'));
  expect(stop).toMatchObject({ senderName: 'Elena Rossi', stopped: false });
  await stop.setStopped(true);
  await world.advanceTo('2027-01-21T00:00:00Z');
  expect(await world.mailTo(addressOf(ana))).toHaveLength(1);
  expect(await newestDelivery(world, owner)).toMatchObject({ status: 'failed', failReason: 'mail_stopped' });

  const another = await world.newOwner({ name: 'Kim' });
  await another.activatePackage({
    recipientIds: [(await another.addPerson('Ana', { email: ana.email })).id],
  });
  await world.advanceBy(HOUR);
  await stop.setStopped(false);
  expect(await arrivals(world, ana)).toEqual(['2027-01-10T12:00', '2027-01-21T00:00', '2027-01-21T01:00']);
});

test('the daily cap defers deliveries, drops none, and holds back no code', async () => {
  const world = await startWorld({ env: { DAILY_MAIL_CAP: '2' } });
  onTestFinished(() => world.close());
  const owner = await world.newOwner();
  const people = [];
  for (const name of ['A', 'B', 'C', 'D', 'E']) people.push(await owner.addPerson(name));
  await owner.activatePackage({ recipientIds: people.map(({ id }) => id) });
  const { address } = (await world.settle().then(() => owner.vault.deliveries.list({ status: 'sent' })))
    .deliveries[0];
  expect(await lettersAt(world, await world.linkTo(address))).toHaveLength(1);

  await world.advanceBy(3 * DAY);
  const all = [];
  for (const person of people) all.push(...(await arrivals(world, person)));
  expect(all.sort()).toEqual(
    ['10T12', '10T12', '11T00', '11T00', '12T00'].map((when) => `2027-01-${when}:00`),
  );
});

test('a mail that crashes repeat counts once against the daily cap', async () => {
  const world = await startWorld({ env: { DAILY_MAIL_CAP: '2' } });
  onTestFinished(() => world.close());
  const owner = await world.newOwner();
  await sentToAna(world, owner);
  for (let crash = 0; crash < 3; crash++) await postLinks.run(world.context, [await forgetSending(world)]);
  expect(await newestDelivery(world, owner)).toMatchObject({ status: 'sent' });

  const raj = await owner.addPerson('Raj');
  await owner.activatePackage({ recipientIds: [raj.id] });
  expect(await arrivals(world, raj)).toEqual(['2027-01-10T12:00']);
});
