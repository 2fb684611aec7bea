// What the courier is given, and what a server that lies about a package can get the app to give it.
import { allOf, anyOf, manualCondition } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { parseFragment, unwrapPackageKey } from '@sealpost/sealing';
import { deliveryWraps, snapshots } from '@sealpost/server/features/deliveries/tables';
import { packageItemKeys, packageRecipients, packages } from '@sealpost/server/features/packages/tables';
import { people } from '@sealpost/server/features/people/tables';
import { stagedReseals } from '@sealpost/server/workflows/people/tables';
import { eq } from 'drizzle-orm';
import { vi } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import { openDelivery } from '../support/recipient';
import { addressOf, arrivals, every, lettersAt, newestDelivery, on, refusal } from '../support/sending';
import { DAY } from '../support/world';

const LETTER = ['A letter: With all my love.'];
const NOT_AS_SEALED = { message: expect.stringContaining('is not as you last sealed it') };

/** Every wrap and envelope that the server holds for a package itself. */
async function keysHeldFor({ context: { db } }, { id }) {
  const [row] = await db.select().from(packages).where(eq(packages.id, id));
  const items = await db.select().from(packageItemKeys).where(eq(packageItemKeys.packageId, id));
  const recipients = await db.select().from(packageRecipients).where(eq(packageRecipients.packageId, id));
  return [
    row.encNote,
    ...items.flatMap(({ byItemId }) => Object.values(byItemId)),
    ...recipients.flatMap((one) => [one.envelope, one.wrappedPackageKey]),
  ].filter(Boolean);
}

describe('a package that cannot go without a tap', () => {
  test('sends the server no keys until the tap, and takes them back with it', async ({ world, owner }) => {
    const { packages, people, api } = owner.vault;
    const calls = vi.spyOn(api, 'call');
    const ana = await owner.addPerson('Ana');
    const conditionTree = allOf(on('2027-01-12'), manualCondition());
    const waiting = await packages.update(
      await owner.activatePackage({ recipientIds: [ana.id], conditionTree }),
      {
        note: 'Edited',
      },
    );
    const moved = await people.update(ana, { email: 'ana.new@example.org' });
    expect(JSON.stringify(calls.mock.calls.map(([, request]) => request))).not.toContain('envelope');

    const approved = await packages.approve(await owner.latest(waiting));
    expect(await keysHeldFor(world, approved)).toHaveLength(4);
    const withdrawn = await packages.withdrawApproval(approved);
    expect(await keysHeldFor(world, withdrawn)).toEqual([]);
    await expect(
      api.call(routes.approvePackage, { params: withdrawn, body: { revision: withdrawn.revision } }),
    ).rejects.toMatchObject(refusal('invalid_request'));

    await packages.approve(withdrawn);
    await world.advanceBy(3 * DAY);
    expect(await lettersAt(world, await world.linkTo(addressOf(moved)))).toEqual(LETTER);
  });

  test('gets keys when an edit lets it go by itself, and loses them when one does not', async ({
    world,
    owner,
  }) => {
    const tap = manualCondition();
    let planned = await owner.activatePackage({ conditionTree: allOf(tap) });
    planned = await owner.vault.packages.update(planned, { conditionTree: anyOf(tap, on('2040-01-01')) });
    expect(await keysHeldFor(world, planned)).toHaveLength(4);
    planned = await owner.vault.packages.update(planned, { conditionTree: allOf(tap, on('2040-01-01')) });
    expect(await keysHeldFor(world, planned)).toEqual([]);
  });

  test.for([
    ['was tapped', { manualAt: new Date(0) }],
    ['needs no tap', { conditionTree: allOf(on('2040-01-01')) }],
  ])('gets none because the server says that it %s', async ([, lie], { world, owner }) => {
    const ana = await owner.addPerson('Ana');
    const conditionTree = allOf(on('2040-01-01'), manualCondition());
    const waiting = await owner.activatePackage({ recipientIds: [ana.id], conditionTree });
    await world.context.db.update(packages).set({ ...lie, revision: 9 });
    const shown = await owner.latest(waiting);
    await expect(owner.vault.people.update(ana, { name: 'Anna' })).rejects.toMatchObject(NOT_AS_SEALED);
    await expect(owner.vault.packages.update(shown, { note: 'Hello' })).rejects.toMatchObject(NOT_AS_SEALED);
    expect(await keysHeldFor(world, waiting)).toEqual([]);
  });
});

test('a package that is done keeps no envelope, and its delivery can still be resent', async ({
  world,
  owner,
}) => {
  const ana = await owner.addPerson('Ana');
  const sent = await owner.activatePackage({ recipientIds: [ana.id] });
  expect(await keysHeldFor(world, sent)).toEqual([]);
  await owner.vault.deliveries.resend(await newestDelivery(world, owner));
  expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toEqual(LETTER);
});

test('a preview opens with its words, and not with all that the courier and the mailbox hold', async ({
  world,
  owner,
}) => {
  const draft = await owner.addPackage();
  await owner.vault.packages.preview(draft, draft.recipientIds[0]);
  const link = await world.linkTo(owner.email);
  const [{ wrappedPackageKey }] = await world.context.db.select().from(deliveryWraps);
  expect(() => unwrapPackageKey(parseFragment(new URL(link).hash), draft.id, wrappedPackageKey)).toThrow();
  const keyCard = owner.vault.packages.previewWords(draft).join(' ');
  expect(keyCard).not.toBe(owner.vault.people.keyCardWords({ id: draft.recipientIds[0] }).join(' '));
  expect((await openDelivery(world, link, { keyCard })).items).toEqual([
    expect.objectContaining({ text: 'With all my love.' }),
  ]);
});

describe('a device that has never seen the vault', () => {
  test('does not seal from a link-only record that was put back beside key-card keys', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana');
    const linkOnly = await owner.activatePackage({
      recipientIds: [ana.id],
      conditionTree: allOf(on('2027-01-12')),
    });
    await owner.vault.packages.update(linkOnly, { keyCards: true });
    await world.context.db.update(packages).set({ encRecord: linkOnly.encRecord, keyCards: false });

    const vault = await owner.signInAgain();
    const [shown] = vault.contents.packages;
    expect(vault.packages.isAsSealed(shown)).toBe(false);
    await expect(vault.people.update(ana, { name: 'Anna' })).rejects.toMatchObject(NOT_AS_SEALED);
    await world.advanceBy(3 * DAY);
    await expect(openDelivery(world, await world.linkTo(addressOf(ana)))).rejects.toThrow();
  });

  test('does not seal to an address that was put back, until the owner has looked', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana');
    await owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(on('2027-01-12')) });
    await owner.vault.people.update(ana, { email: 'ana.new@example.org' });
    await world.context.db.update(people).set({ encRecord: ana.encRecord, email: ana.email });

    const vault = await owner.signInAgain();
    const [shown] = vault.contents.packages;
    await expect(vault.packages.update(shown, { note: 'Hello' })).rejects.toMatchObject(NOT_AS_SEALED);
    expect(vault.packages.isAsSealed(await vault.packages.sealAsShown(shown))).toBe(true);
    await world.advanceBy(3 * DAY);
    expect(await arrivals(world, ana)).toHaveLength(1);
  });

  test('does not resend without a card because a record from before the cards was put back', async ({
    world,
    owner,
  }) => {
    const draft = await owner.addPackage();
    await owner.vault.packages.activate(await owner.vault.packages.update(draft, { keyCards: true }), {
      sendAtOnce: true,
    });
    await world.context.db.update(packages).set({ encRecord: draft.encRecord, keyCards: false });
    const vault = await owner.signInAgain();
    await vault.deliveries.resend(await newestDelivery(world, owner));
    await expect(openDelivery(world, await world.linkTo(vault.contents.people[0].email))).rejects.toThrow();
  });

  test('does not resend a delivery whose record was swapped for another', async ({ world, owner }) => {
    const draft = await owner.addPackage({ conditionTree: allOf(every('weekly', '2027-01-11')) });
    await owner.vault.packages.activate(await owner.vault.packages.update(draft, { keyCards: true }));
    await world.advanceBy(2 * DAY);
    await world.context.db.update(snapshots).set({ encRecord: draft.encRecord });
    const vault = await owner.signInAgain();
    await expect(vault.deliveries.resend(await newestDelivery(world, owner))).rejects.toThrow(
      'not the one that you sealed',
    );
  });
});

test('a change of address too large for one request goes in pieces, and takes effect as one', async ({
  world,
  owner,
}) => {
  const { api } = owner.vault;
  const ana = await owner.addPerson('Ana');
  const itemIds = [(await owner.addMessage()).id];
  const note = '👨‍👩‍👧‍👦'.repeat(2000);
  const planned = { recipientIds: [ana.id], itemIds, note, conditionTree: allOf(on('2027-01-12')) };
  for (let made = 0; made < 20; made++) await owner.activatePackage(planned);
  const { db } = world.context;
  const addresses = async () =>
    new Set((await db.select().from(packageRecipients)).map((row) => row.address));

  const call = api.call;
  const calls = vi.spyOn(api, 'call');
  calls.mockImplementation((route, ...rest) =>
    route === routes.savePerson ? Promise.reject(new Error('Cut off')) : call(route, ...rest),
  );
  await expect(owner.vault.people.update(ana, { email: 'lost@example.org' })).rejects.toThrow('Cut off');
  expect(await db.$count(stagedReseals)).toBeGreaterThan(10);
  expect(await addresses()).toEqual(new Set([ana.email]));

  calls.mockRestore();
  await owner.vault.people.update(ana, { email: 'ana.new@example.org' });
  expect(await addresses()).toEqual(new Set(['ana.new@example.org']));
  expect(await db.$count(stagedReseals)).toBe(0);
});
