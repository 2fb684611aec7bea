import { outcomeOf, risksOf, savePerson } from '@sealpost/client';
import { visitHoldLink, actAsConfirmer } from '@sealpost/client/roles';
import { allOf, anyOf, conditionsOfKind, updateCondition } from '@sealpost/conditions';
import { packageConfirmers } from '@sealpost/server/features/packages/confirmer-tables';
import { packages } from '@sealpost/server/features/packages/tables';
import { expect, test } from '../support/api-test';
import { separateCourier } from '../support/deputies';
import { admitConfirmer, admitTrusted, confirmEventAs, leaveForEvent } from '../support/events';
import { addressOf, arrivals, lettersAt, on, refusal } from '../support/sending';
import { confirmAs } from '../support/verifiers';
import { DAY } from '../support/world';

test('through a separate courier, a confirmer reads the name that the server cannot, and the letter follows the hold and the delay', async ({
  world,
  owner,
  family: { ana, maya },
  onTestFinished,
}) => {
  onTestFinished(await separateCourier(world));
  const planned = await leaveForEvent(owner, {
    name: 'Maya’s wedding',
    recipient: maya,
    confirmers: [ana],
    delayDays: 2,
  });
  expect(await (await admitConfirmer(world, ana)).events()).toMatchObject([
    { name: 'Maya’s wedding', stage: 'awaited', holdDays: 3 },
  ]);
  const { db } = world.context;
  const stored = [
    await db.select().from(packages),
    await db.select().from(packageConfirmers),
    world.mailbox.mails,
    world.logs,
  ];
  expect(JSON.stringify(stored)).not.toContain('wedding');
  expect(conditionsOfKind((await owner.latest(planned)).conditionTree, 'event')[0]?.params.name).toBe(
    'Maya’s wedding',
  );

  // A link without its secret shows no name, and can have the whole one mailed again.
  const [bare = ''] = (await world.linkTo(addressOf(ana), 'v')).split('#');
  const { visit, pass } = await admitTrusted(world, addressOf(ana), bare);
  expect(await actAsConfirmer(visit, pass).events()).toMatchObject([{ name: undefined }]);
  await actAsConfirmer(visit, pass).mailLink();

  await confirmEventAs(world, ana);
  await confirmEventAs(world, ana);
  await world.advanceBy(6 * DAY);
  expect(await arrivals(world, maya)).toEqual(['2027-01-15T12:00']);
  expect(await lettersAt(world, await world.linkTo(addressOf(maya)))).toEqual([
    'A letter: With all my love.',
  ]);
  expect(await world.linksTo(owner.email, 'hold')).toHaveLength(2);
  await expect(admitConfirmer(world, ana)).rejects.toMatchObject(refusal('link_invalid'));
});

test('the mailed link, the confirmer and the app each stop it, and opening the link does not', async ({
  world,
  owner,
  family: { ana, raj, maya },
}) => {
  const planned = await leaveForEvent(owner, {
    recipient: maya,
    confirmers: [ana, raj],
    holdDays: 1,
    delayDays: 5,
  });
  await confirmEventAs(world, ana);
  const link = await visitHoldLink(await world.linkTo(owner.email, 'hold'));
  expect(link).toMatchObject({
    state: 'running',
    confirmedBy: ana.email,
    endsAt: '2027-01-11T12:00:00.000Z',
  });
  expect((await owner.latest(planned)).events).toHaveLength(1);
  expect(await link.stop()).toMatchObject({ state: 'stopped' });

  await confirmEventAs(world, ana);
  await expect(confirmEventAs(world, raj, false)).rejects.toMatchObject(refusal('wrong_state'));
  expect(await confirmEventAs(world, ana, false)).toMatchObject([{ stage: 'awaited' }]);

  await confirmEventAs(world, raj);
  await world.advanceBy(2 * DAY);
  expect(await (await visitHoldLink(await world.linkTo(owner.email, 'hold'))).stop()).toMatchObject({
    state: 'over',
  });
  const [met] = (await owner.latest(planned)).events;
  expect(met?.isMet).toBe(true);
  await owner.vault.events.stop(planned, met?.nodeId ?? '');
  await world.advanceBy(10 * DAY);
  expect(await arrivals(world, maya)).toEqual([]);
});

test('a new name or a new address ends a hold, as the app foresees, and another edit does not', async ({
  world,
  owner,
  family: { ana, maya },
}) => {
  const { packages: actions } = owner.vault;
  const planned = await leaveForEvent(owner, { recipient: maya, confirmers: [ana] });
  await confirmEventAs(world, ana);
  const held = await owner.latest(planned);
  const widened = await actions.update(held, {
    conditionTree: anyOf(...held.conditionTree.children, on('2050-01-01')),
  });
  expect(widened.events).toHaveLength(1);

  const conditionTree = conditionsOfKind(widened.conditionTree, 'event').reduce(
    (tree, event) => updateCondition(tree, { ...event, params: { ...event.params, name: 'A first child' } }),
    widened.conditionTree,
  );
  const edit = { kind: 'edit', schedule: { ...widened, conditionTree } } as const;
  expect(
    outcomeOf(widened, edit, owner.vault.contents.peopleById, owner.vault.now()).clearedEventIds,
  ).toHaveLength(1);
  expect((await actions.update(widened, { conditionTree })).events).toEqual([]);
  expect(await confirmEventAs(world, ana)).toMatchObject([{ name: 'A first child', stage: 'held' }]);

  await owner.vault.refresh();
  const moved = { ...ana, email: 'ana.new@example.com' };
  const seen = owner.vault.contents.peopleById.get(ana.id) ?? ana;
  const asked: string[] = [];
  const confirm = async ({ message }: { message: string }) => asked.push(message) > 0;
  await savePerson({ vault: owner.vault, confirm }, seen, { ...seen, email: moved.email }, undefined);
  expect(asked).toEqual([expect.stringContaining('they would have to say it again')]);
  await expect(admitConfirmer(world, ana)).rejects.toMatchObject(refusal('link_invalid'));
  expect(await (await admitConfirmer(world, moved)).events()).toMatchObject([
    { name: 'A first child', stage: 'awaited' },
  ]);
  await world.advanceBy(5 * DAY);
  expect(await arrivals(world, maya)).toEqual([]);
});

test('after a confirmed death there is no hold', async ({ world, owner, family }) => {
  const { ana, raj, sam } = family;
  await family.leave({ waitingDays: 1 });
  await leaveForEvent(owner, { recipient: sam, confirmers: [sam], holdDays: 30 });
  await confirmAs(world, ana, raj);
  await world.advanceBy(2 * DAY);
  await confirmEventAs(world, sam);
  expect(await arrivals(world, sam)).toEqual(['2027-01-12T12:00']);
  expect(await world.linksTo(owner.email, 'hold')).toEqual([]);
});

test('“Will it arrive?” names what could stop a long wait, and nothing for a short one', async ({
  world,
  owner,
  family,
}) => {
  const { ana, raj, maya } = family;
  const causes = async (planned: { id: string }, now = world.clock.now()) =>
    risksOf(await owner.latest(planned), owner.vault.contents, now).map(({ key }) => key.split(' ')[0]);
  const soon = await owner.activatePackage({
    recipientIds: [maya.id],
    conditionTree: allOf(on('2027-06-01')),
  });
  expect(await causes(soon)).toEqual([]);

  const copies = ['sealed-copy', 'vault-copy'];
  const will = await family.leave({ verifiers: [ana, raj] });
  await owner.vault.events.setCheckIns({ months: null });
  expect(await causes(will)).toEqual(['deputy', 'quorum', 'check-ins', 'answer', 'answer', ...copies]);
  const { visit, pass } = await admitTrusted(world, addressOf(ana), await world.linkTo(addressOf(ana), 'v'));
  await visit.accept(pass, { answer: 'accepted', roles: ['verifier'] });
  await owner.vault.events.setCheckIns({ months: 6 });
  expect(await causes(will)).toEqual(['deputy', 'quorum', 'answer', ...copies]);

  const wedding = await leaveForEvent(owner, { recipient: raj, confirmers: [raj] });
  expect(await causes(wedding, new Date('2031-01-01'))).toEqual(['fallback', 'answer', 'address', ...copies]);
  await world.advanceBy(DAY);
  const checked = await owner.vault.people.update(owner.vault.contents.peopleById.get(raj.id) ?? raj, {});
  expect(checked.checkedAt).toBe('2027-01-11T12:00:00.000Z');
});
