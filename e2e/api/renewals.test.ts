import { renewDelivery, visitDelivery } from '@sealpost/client/recipient';
import { deliveryWraps } from '@sealpost/server/features/deliveries/tables';
import { expect, test } from '../support/api-test';
import { addressOf, lettersAt, newestDelivery, refusal } from '../support/sending';
import { confirmAs, subjectsFor } from '../support/verifiers';
import { DAY, HOUR } from '../support/world';

const renewable = (details) => refusal('link_invalid', { canRenew: true, ...details });
const ASKED = 'Someone has asked for a new link';
const A_WEEK_ON = '2027-02-26T12:00:00.000Z';

/** Anna opened her link, and comes back on day 40. */
async function openedLongAgo(world, owner) {
  const ana = await owner.addPerson('Anna');
  await owner.activatePackage({ recipientIds: [ana.id] });
  const link = await world.linkTo(addressOf(ana));
  await lettersAt(world, link);
  await world.advanceBy(40 * DAY);
  return { ana, link, links: () => world.linksTo(addressOf(ana)) };
}

test('the owner hears once of links that lie unopened, and once of their end', async ({ world, owner }) => {
  const people = [await owner.addPerson('Ana'), await owner.addPerson('Raj'), await owner.addPerson('Sam')];
  const [ana, raj, sam] = people.map(addressOf);
  for (const { id } of people) {
    await owner.activatePackage({ recipientIds: [id] });
    await world.advanceBy(1000);
  }
  await lettersAt(world, await world.linkTo(sam));
  await world.advanceBy(60 * DAY);

  const told = (await world.mailTo(owner.email)).filter(({ subject }) => !subject.endsWith(' code'));
  expect(told.map(({ subject, sentAt }) => [subject, sentAt.toISOString()])).toEqual([
    ['A package has not been opened yet', '2027-01-17T12:00:00.000Z'],
    ['A link has run out unopened', '2027-02-09T12:00:00.000Z'],
  ]);
  for (const { text } of told)
    expect([ana, raj, sam].map((address) => text.includes(address))).toEqual([true, true, false]);
  expect(await owner.vault.account.notices(0)).toMatchObject([
    { kind: 'link_unopened' },
    { kind: 'link_expired' },
  ]);
});

test('a link that was opened is renewed 7 days after the owner is asked', async ({ world, owner }) => {
  const { ana, link, links } = await openedLongAgo(world, owner);
  await expect(visitDelivery(link)).rejects.toMatchObject(renewable({ asksSender: true }));
  expect(await renewDelivery(link)).toEqual({ renewsAt: A_WEEK_ON });
  await world.advanceBy(7 * DAY - 1);
  expect(await renewDelivery(link)).toEqual({ renewsAt: A_WEEK_ON });
  await expect(visitDelivery(link)).rejects.toMatchObject(renewable({ renewsAt: A_WEEK_ON }));
  expect(await newestDelivery(world, owner)).toMatchObject({ status: 'opened', renewsAt: A_WEEK_ON });
  expect(await subjectsFor(world, owner)).toEqual([ASKED]);
  const asked = async () => (await owner.vault.deliveries.list({ status: 'renewal_asked' })).deliveries;
  expect(await asked()).toHaveLength(1);
  expect(await links()).toEqual([link]);

  // Its mail fails, and asking again takes no second week.
  world.mailbox.refuse(addressOf(ana));
  await world.advanceBy(2 * HOUR);
  expect(await newestDelivery(world, owner)).toMatchObject({ status: 'failed', renewsAt: null });
  expect(await asked()).toEqual([]);
  world.mailbox.accept(addressOf(ana));
  expect(await renewDelivery(link)).toEqual({ renewsAt: null });
  expect(await lettersAt(world, (await links())[1])).toEqual(['A letter: With all my love.']);
  expect((await renewDelivery(link)).renewsAt).not.toBeNull();
});

test('an owner who refuses ends the link and its envelope, and can still resend', async ({
  world,
  owner,
}) => {
  const { link, links } = await openedLongAgo(world, owner);
  await renewDelivery(link);
  const refused = await owner.vault.deliveries.revoke(await newestDelivery(world, owner));
  expect(refused.renewsAt).toBeNull();
  expect(await world.context.db.select().from(deliveryWraps)).toMatchObject([{ envelope: null }]);
  await world.advanceBy(8 * DAY);
  await expect(renewDelivery(link)).rejects.toMatchObject(refusal('link_invalid', { canRenew: false }));
  expect(await links()).toEqual([link]);

  await owner.vault.deliveries.resend(refused);
  expect(await lettersAt(world, (await links())[1])).toHaveLength(1);
});

test('an owner who sends it at once causes no second link a week later', async ({ world, owner }) => {
  const { link, links } = await openedLongAgo(world, owner);
  await renewDelivery(link);
  await owner.vault.deliveries.resend(await newestDelivery(world, owner));
  await lettersAt(world, (await links())[1]);
  await world.advanceBy(8 * DAY);
  expect(await links()).toHaveLength(2);
});

test('once the owner has died, an opened link is renewed at once', async ({ world, owner, family }) => {
  await family.leave();
  const { link, links } = await openedLongAgo(world, owner);
  await confirmAs(world, family.ana, family.raj);
  await world.advanceBy(15 * DAY);
  await expect(visitDelivery(link)).rejects.toMatchObject(renewable({ asksSender: false }));
  expect(await renewDelivery(link)).toEqual({ renewsAt: null });
  expect(await lettersAt(world, (await links())[1])).toHaveLength(1);
});

test('a preview that has run out leaves no envelope, and cannot be renewed', async ({ world, owner }) => {
  const draft = await owner.addPackage();
  await owner.vault.packages.preview(draft, draft.recipientIds[0]);
  const link = await world.linkTo(owner.email);
  await world.advanceBy(DAY);
  expect(await world.context.db.select().from(deliveryWraps)).toEqual([]);
  await expect(renewDelivery(link)).rejects.toMatchObject(refusal('link_invalid', { canRenew: false }));
});
