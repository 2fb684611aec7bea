import { visitDelivery } from '@sealpost/client/recipient';
import { allOf } from '@sealpost/conditions';
import { sendDuePackages } from '@sealpost/server/workflows/packages/due';
import { expect, test } from '../support/api-test';
import {
  addressOf,
  every,
  lettersAt,
  newestDelivery,
  refusal,
  scheduleFor,
  sentToAna,
} from '../support/sending';

const works = (link) =>
  visitDelivery(link).then(
    () => true,
    () => false,
  );

test('whatever an owner does as a send falls due, it goes once, to the right address, or not at all', async ({
  world,
}) => {
  const owner = await world.newOwner({ plan: 'personal' });
  const { packages, people } = owner.vault;
  const moves = [
    { act: (seen) => packages.update(seen, { note: 'Edited' }, { sendAtOnce: true }), liveLinks: [1] },
    { act: (_, person) => people.update(person, { name: 'Renamed' }), liveLinks: [1] },
    { act: (seen) => packages.pause(seen), liveLinks: [0, 1] },
    { act: (seen) => packages.remove(seen), liveLinks: [0] },
    { act: (_, person) => people.update(person, { email: `new.${person.email}` }), liveLinks: [0] },
  ];
  const races = [];
  for (const move of [...moves, ...moves, ...moves]) {
    const person = await owner.addPerson('Ana');
    const seen = await owner.activatePackage({
      recipientIds: [person.id],
      conditionTree: allOf(every('yearly', '2027-01-11')),
    });
    races.push({ ...move, person, seen });
  }
  await world.settle();
  await world.clock.set(new Date('2027-01-11T09:00:00Z'));

  // Each move that ends lets a scheduler loose among those still under way.
  await Promise.all(
    races.map(({ act, seen, person }) => act(seen, person).then(() => sendDuePackages.run(world.context))),
  );

  for (const { person, seen, liveLinks } of races) {
    const links = await world.linksTo(addressOf(person));
    expect(liveLinks).toContain((await Promise.all(links.map(works))).filter(Boolean).length);
    expect((await owner.vault.deliveries.list({ packageId: seen.id })).deliveries.length).toBeLessThanOrEqual(
      1,
    );
  }
  expect(world.logs.filter((line) => line.includes('"level":"error"'))).toEqual([]);
});

test('a revoke that comes while the mail is leaving still ends its link', async ({ world, owner }) => {
  const { ana } = await sentToAna(world, owner);
  const delivery = await newestDelivery(world, owner);
  const send = world.mailbox.send.bind(world.mailbox);
  world.mailbox.send = (mail) => owner.vault.deliveries.revoke(delivery).then(() => send(mail));
  await owner.vault.deliveries.resend(delivery);
  const [, resent] = await world.linksTo(addressOf(ana));
  await expect(visitDelivery(resent)).rejects.toMatchObject(refusal('link_invalid', { canRenew: false }));
  expect((await newestDelivery(world, owner)).status).toBe('revoked');
});

test('an address corrected while the mail is leaving gets the delivery, and the old link is dead', async ({
  world,
  owner,
}) => {
  const { ana, active } = await scheduleFor(owner, allOf(every('yearly', '2027-01-11')));
  const send = world.mailbox.send.bind(world.mailbox);
  world.mailbox.send = async (mail) => {
    if (mail.to === ana.email) await owner.vault.people.update(ana, { email: 'right@example.org' });
    return send(mail);
  };
  await world.advanceTo('2027-01-12T00:00:00Z');
  expect(await works(await world.linkTo(addressOf(ana)))).toBe(false);
  expect(await lettersAt(world, await world.linkTo('right@example.org'))).toHaveLength(1);
  expect((await owner.latest(active)).occurrence).toBe(1);
});
