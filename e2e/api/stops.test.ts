import { visitStopLink } from '@sealpost/client/roles';
import { allOf } from '@sealpost/conditions';
import { expect, test } from '../support/api-test';
import { addressOf, every, newestDelivery } from '../support/sending';
import { answerAs, confirmAs, subjectsFor } from '../support/verifiers';
import { DAY } from '../support/world';

const stopLinkOf = async (world, person) => visitStopLink(await world.linkTo(addressOf(person), 'stop'));

test('a carer’s stop covers their own mail, and the child’s only by a second choice', async ({
  world,
  owner,
}) => {
  const ana = await owner.addPerson('Ana');
  const leo = await owner.addPerson('Leo', { careOfId: ana.id });
  await owner.activatePackage({
    recipientIds: [ana.id, leo.id],
    conditionTree: allOf(every('weekly', '2027-01-11')),
  });
  async function statusesAfter(milliseconds) {
    await world.advanceBy(milliseconds);
    return [
      (await newestDelivery(world, owner, ana)).status,
      (await newestDelivery(world, owner, leo)).status,
    ];
  }
  expect(await statusesAfter(DAY)).toEqual(['sent', 'sent']);
  const stop = await stopLinkOf(world, ana);
  expect(stop).toMatchObject({ stopped: false, childrenStopped: false, isCarer: true, isVerifier: false });

  await stop.setStopped(true);
  expect(await statusesAfter(7 * DAY)).toEqual(['failed', 'sent']);
  await owner.vault.refresh();
  expect(owner.vault.contents.people.map(({ mailStopped }) => mailStopped)).toEqual([true, false]);
  expect(await stop.setStopped(true, { children: true })).toMatchObject({ childrenStopped: true });
  expect(await statusesAfter(7 * DAY)).toEqual(['failed', 'failed']);
  await stop.setStopped(true);
  expect(await statusesAfter(0)).toEqual(['failed', 'sent']);
  await stop.setStopped(false);
  expect(await statusesAfter(0)).toEqual(['sent', 'sent']);
});

test('a verifier who allows mail again is invited and asked, once', async ({ world, owner, family }) => {
  const { ana, raj, leave } = family;
  await owner.activatePackage({ recipientIds: [raj.id] });
  const stop = await stopLinkOf(world, raj);
  await stop.setStopped(true);
  await leave();
  await confirmAs(world, ana);
  expect(await subjectsFor(world, raj)).toHaveLength(1);
  expect(await stopLinkOf(world, raj)).toMatchObject({ stopped: true, isVerifier: true, isCarer: false });

  await stop.setStopped(false);
  await stop.setStopped(false);
  expect((await subjectsFor(world, raj)).slice(1).sort()).toEqual([
    'A question about Elena Rossi',
    'Elena Rossi has named you as someone they trust',
  ]);
  await owner.vault.refresh();
  expect(owner.vault.contents.peopleById.get(raj.id).invitation).toBe('sent');

  expect(await answerAs(world, raj, 'died')).toMatchObject({ stage: 'waiting' });
  await stop.setStopped(true);
  await stop.setStopped(false);
  expect(await subjectsFor(world, raj)).toHaveLength(3);
});
