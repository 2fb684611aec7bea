import { allOf, anyOf, nowCondition } from '@sealpost/conditions';
import { openRecord, parseFragment, parseKeyCard, unwrapPackageKey } from '@sealpost/sealing';
import { loadCourierKey } from '@sealpost/sealing/envelopes';
import { courierProblem } from '@sealpost/server/features/deliveries/courier-problem';
import { newCourierKeyFile } from '@sealpost/server/courier/local-courier';
import { deliveryWraps } from '@sealpost/server/features/deliveries/tables';
import { packageRecipients, packages } from '@sealpost/server/features/packages/tables';
import { people } from '@sealpost/server/features/people/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from '../support/api-test';
import { giveCourier } from '../support/courier';
import { openDelivery } from '../support/recipient';
import { addressOf, arrivals, every, lettersAt, newestDelivery, on } from '../support/sending';
import { DAY, MINUTE } from '../support/world';

test.for([
  ['missing', () => null],
  ['wrong', newCourierKeyFile],
])(
  'with a %s key deliveries are held, and go once the right one is back',
  async ([, keyFile], { world, owner }) => {
    const ana = await owner.addPerson('Ana');
    await owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(on('2027-01-11')) });
    const { courier } = world.context;
    await giveCourier(world, keyFile());
    expect(await courierProblem(world.context)).toMatch(/held/);
    await world.advanceTo('2027-01-11T12:00:00Z');
    await owner.signInAgain();
    expect(await newestDelivery(world, owner)).toMatchObject({ status: 'pending', failReason: null });
    expect((await fetch(`${world.url}/health`)).status).toBe(503);

    world.context.courier = courier;
    await world.advanceBy(5 * MINUTE);
    expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toHaveLength(1);
    expect(await courierProblem(world.context)).toBeNull();
  },
);

test('a courier that shows its key but takes no order fails the health check', async ({ world, owner }) => {
  const { courier } = world.context;
  const problems = async () => (await (await fetch(`${world.url}/health`)).json()).problems;
  world.context.courier = { ...courier, post: async () => ({ outcome: 'held' }) };
  await owner.activatePackage();
  await world.advanceBy(11 * MINUTE);
  expect(await problems()).toEqual(['Work is overdue: post-links.']);
  world.context.courier = courier;
  await world.advanceBy(5 * MINUTE);
  expect(await problems()).toEqual([]);
});

test('if the key is lost for good, trusting the new one frees what was held', async ({ world, owner }) => {
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  await owner.activatePackage({
    recipientIds: [ana.id],
    conditionTree: allOf(every('weekly', '2027-01-11')),
  });
  await owner.activatePackage({ recipientIds: [raj.id], conditionTree: allOf(on('2027-01-11')) });
  await giveCourier(world, newCourierKeyFile());
  await world.advanceTo('2027-01-11T09:30:00Z');
  await owner.vault.refresh();
  await owner.vault.packages.trustCourier();
  for (const person of [ana, raj]) expect(await arrivals(world, person)).toEqual(['2027-01-11T09:30']);
  expect(await courierProblem(world.context)).toBeNull();
});

test('an address changed in the database never gets the link', async ({ world, owner }) => {
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  await owner.activatePackage({ recipientIds: [ana.id, raj.id], conditionTree: allOf(on('2027-01-11')) });
  const { db } = world.context;
  await db.update(people).set({ email: 'eve@example.com' });
  await db
    .update(packageRecipients)
    .set({ address: 'eve@example.com' })
    .where(eq(packageRecipients.recipientId, ana.id));
  await world.advanceBy(2 * DAY);
  expect(await world.mailTo('eve@example.com')).toEqual([]);
  expect(await arrivals(world, raj)).toHaveLength(1);
  expect(await newestDelivery(world, owner, ana)).toMatchObject({
    status: 'failed',
    failReason: 'envelope_unusable',
  });
});

test('a key-card package does not open with the courier’s key and the whole database', async ({ world }) => {
  const keyFile = newCourierKeyFile();
  await giveCourier(world, keyFile);
  const owner = await world.newOwner();
  const ana = await owner.addPerson('Ana');
  const draft = {
    recipientIds: [ana.id],
    note: 'The safe is behind the clock.',
    conditionTree: anyOf(nowCondition(), every('yearly', '2027-06-01')),
  };
  const carded = await owner.activatePackage({ ...draft, keyCards: true });
  const link = await world.linkTo(addressOf(ana));
  await owner.vault.packages.preview(carded, ana.id);
  const linkOnly = await owner.activatePackage(draft);

  // Every secret in every envelope, against every stored wrap of a package key.
  const { db } = world.context;
  const key = await loadCourierKey(keyFile);
  const stored = [...(await db.select().from(packageRecipients)), ...(await db.select().from(deliveryWraps))];
  const rows = await db.select().from(packages);
  const opened = await Promise.allSettled(
    stored.flatMap(({ envelope }) =>
      rows.map(({ id }) => key.open({ packageId: id, recipientId: ana.id }, envelope)),
    ),
  );
  const secrets = opened.flatMap((result) =>
    result.status === 'fulfilled' ? [parseFragment(result.value.secret)] : [],
  );
  expect(secrets).toHaveLength(stored.length);
  async function notesOf({ id }, card) {
    const { encNote } = rows.find((row) => row.id === id);
    const tries = secrets.flatMap((secret) =>
      stored.map(async ({ wrappedPackageKey }) =>
        openRecord(unwrapPackageKey(secret, id, wrappedPackageKey, card), 'package-note', id, encNote, {
          parse: String,
        }),
      ),
    );
    return [...new Set((await Promise.allSettled(tries)).flatMap((result) => result.value ?? []))];
  }

  const keyCard = owner.vault.people.keyCardWords(ana).join(' ');
  expect(await notesOf(linkOnly)).toEqual([draft.note]);
  expect(await notesOf(carded)).toEqual([]);
  expect(await notesOf(carded, parseKeyCard(keyCard))).toEqual([draft.note]);
  expect((await openDelivery(world, link, { keyCard })).note).toBe(draft.note);
});
