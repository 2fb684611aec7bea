import {
  createApi,
  plannerOf,
  progressWords,
  savePackageEdit,
  savePerson,
  sendPackageNow,
  withAdditions,
  type MoveQuestion,
  type Package,
} from '@sealpost/client';
import { allOf, anyOf, deathCondition } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { packageItems } from '@sealpost/server/features/packages/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from '../support/api-test';
import type { Owner } from '../support/owner';
import { birthdaysOf, planFor, sendsOf } from '../support/planners';
import { addressOf, every, lettersAt, on, refusal, scheduleFor } from '../support/sending';
import { confirmAs } from '../support/verifiers';
import type { World } from '../support/world';

const addLily = (owner: Owner) => owner.addPerson('Lily', { birthDate: '2022-09-06', timeZone: 'UTC' });

/** An owner who says yes, and the questions that they were asked. */
function agreeing({ vault }: Owner) {
  const asked: string[] = [];
  const confirm = async ({ message }: MoveQuestion) => asked.push(message) > 0;
  return { vault, confirm, asked };
}

function standings({ vault }: Owner, planned: Package) {
  const planner = plannerOf(planned, planned, vault.contents.peopleById, vault.now());
  return [progressWords(planner), ...planner.rows.map(({ age, standing }) => `${age} ${standing}`)];
}

const plannerMail = async (world: World, { email }: Owner) =>
  (await world.mailTo(email))
    .filter(({ text }) => text.includes('/planner'))
    .map(({ sentAt, subject }) => `${sentAt.toISOString().slice(0, 10)} ${subject}`);

test('rows are filled after activation, and an empty one is skipped after a month’s notice', async ({
  world,
  owner,
}) => {
  const lily = await addLily(owner);
  const { planner } = await planFor(owner, lily, [7], [birthdaysOf(lily, 5, 7)]);
  const [five, photo] = [await owner.addMessage('Five', 'a'), await owner.addMessage('Photo', 'b')];
  const additions = [five, photo].map(({ id }) => ({ itemId: id, key: 'age-5' }));
  const filled = await owner.vault.packages.update(planner, withAdditions(planner, additions));
  expect(standings(owner, filled)).toEqual(['2 of 3 written', '5 written', '6 empty', '7 written']);

  await world.advanceTo('2027-09-07T00:00:00Z');
  expect(await lettersAt(world, await world.linkTo(addressOf(lily)))).toEqual(['Five: a', 'Photo: b']);
  await world.advanceTo('2030-01-01T00:00:00Z');
  expect(await sendsOf(world, owner, planner)).toEqual([
    '2027-09-06T09:00 Five Photo',
    '2029-09-06T09:00 Lily 7',
  ]);
  expect(await plannerMail(world, owner)).toEqual(['2028-08-07 Nothing is written for 6 September 2028 yet']);
  await owner.signInAgain();
  const ended = await owner.latest(planner);
  expect(ended.state).toBe('delivered');
  expect(standings(owner, ended)).toEqual(['2 of 2 written', '5 sent', '6 skipped', '7 sent']);
});

test('“only after I’m gone” tells of each birthday that passes, and reminds nobody who has died', async ({
  world,
  owner,
}) => {
  const [lily, raj] = [await addLily(owner), await owner.addPerson('Raj')];
  const death = deathCondition({ verifierIds: [raj.id], quorum: 1, waitingDays: 14 });
  const { planner } = await planFor(owner, lily, [5, 6, 8], [death, birthdaysOf(lily, 5, 8)]);
  await world.advanceTo('2028-01-01T00:00:00Z');
  await owner.signInAgain();
  expect(standings(owner, planner).slice(1, 3)).toEqual(['5 missed', '6 written']);
  await confirmAs(world, raj);
  await world.advanceTo('2031-01-01T00:00:00Z');
  expect(await sendsOf(world, owner, planner)).toEqual([
    '2028-09-06T09:00 Lily 6',
    '2030-09-06T09:00 Lily 8',
  ]);
  expect(await plannerMail(world, owner)).toEqual([
    '2027-09-06 What you planned for 6 September 2027 was not sent',
  ]);
});

test('Send now names the letter that goes early, and moves no other', async ({ world, owner }) => {
  const lily = await addLily(owner);
  const { planner } = await planFor(owner, lily, [6, 7], [birthdaysOf(lily, 5, 7)]);
  const asking = agreeing(owner);
  await sendPackageNow(asking, planner, { timeZone: 'UTC' });
  expect(asking.asked[0]).toContain('You planned “Lily 6” for 6 September 2028, at age 6.');
  await world.advanceTo('2030-01-01T00:00:00Z');
  expect(await sendsOf(world, owner, planner)).toEqual([
    '2027-01-10T12:00 Lily 6',
    '2029-09-06T09:00 Lily 7',
  ]);
});

test('a corrected birth date says what it skips, and sends nothing twice', async ({ world, owner }) => {
  const lily = await addLily(owner);
  const { planner } = await planFor(owner, lily, [5, 6, 7], [birthdaysOf(lily, 5, 7)]);
  async function correct(birthDate: string) {
    const { contents } = await owner.signInAgain();
    const seen = contents.peopleById.get(lily.id);
    const asking = agreeing(owner);
    await savePerson(asking, seen, { ...lily, birthDate }, undefined);
    return asking.asked;
  }
  await world.advanceTo('2027-10-01T00:00:00Z');
  expect(await correct('2022-12-06')).toEqual([]);
  await world.advanceTo('2028-10-01T00:00:00Z');
  expect(await correct('2022-06-09')).toEqual([expect.stringContaining('the day has passed for “Lily 6”')]);
  await world.advanceTo('2030-01-01T00:00:00Z');
  expect(await sendsOf(world, owner, planner)).toEqual([
    '2027-09-06T09:00 Lily 5',
    '2029-06-09T09:00 Lily 7',
  ]);
});

test('a changed age range says what it leaves out, and widening it again brings that back', async ({
  world,
  owner,
}) => {
  const lily = await addLily(owner);
  const { planner, letters } = await planFor(owner, lily, [5, 6, 7], [birthdaysOf(lily, 5, 7)]);
  const asking = agreeing(owner);
  await savePackageEdit(asking, planner, { conditionTree: allOf(birthdaysOf(lily, 6, 6)) });
  expect(asking.asked).toEqual([expect.stringContaining('“Lily 5” and “Lily 7” would have no day')]);
  await savePackageEdit(asking, await owner.latest(planner), {
    conditionTree: allOf(birthdaysOf(lily, 6, 8)),
  });
  await owner.vault.items.remove(letters[1]);
  expect(standings(owner, await owner.latest(planner))).toEqual([
    '1 of 3 written',
    '6 empty',
    '7 written',
    '8 empty',
  ]);
  await world.advanceTo('2030-01-01T00:00:00Z');
  expect(await sendsOf(world, owner, planner)).toEqual(['2029-09-06T09:00 Lily 7']);
  expect(await plannerMail(world, owner)).toEqual(['2028-08-07 Nothing is written for 6 September 2028 yet']);
});

test('any repeat can be planned, and an item keeps its month when the repeat is moved', async ({
  world,
  owner,
}) => {
  const [march, may] = [await owner.addMessage('March'), await owner.addMessage('May')];
  const { active } = await scheduleFor(owner, allOf(every('monthly', '2027-02-01')), {
    repeatContents: 'planned',
    itemIds: [may.id, march.id],
    ties: { [march.id]: '2027-03', [may.id]: '2027-05' },
  });
  await owner.vault.packages.update(active, { conditionTree: allOf(every('monthly', '2027-01-20')) });
  await world.advanceTo('2027-07-01T00:00:00Z');
  expect(await sendsOf(world, owner, active)).toEqual(['2027-03-20T09:00 March', '2027-05-20T09:00 May']);
});

test('a planner refuses whatever would send its letters on other days', async ({ world, owner }) => {
  const lily = await addLily(owner);
  const birthdays = birthdaysOf(lily, 5, 7);
  await expect(planFor(owner, lily, [], [birthdays])).rejects.toMatchObject(refusal('not_ready'));
  const { planner, letters } = await planFor(owner, lily, [7], [birthdays]);
  const { packages } = owner.vault;
  for (const conditionTree of [allOf(on('2028-01-01')), anyOf(birthdays, on('2028-01-01'))])
    await expect(packages.update(planner, { conditionTree })).rejects.toMatchObject(refusal('not_ready'));

  // As an app from before planners would save it.
  const api = createApi({ baseUrl: world.url, token: owner.token });
  const body = {
    revision: planner.revision,
    fields: { ...planner, repeatContents: 'everything', ties: undefined },
  };
  await expect(api.call(routes.savePackage, { params: { id: planner.id }, body })).rejects.toThrow(
    /which day each item/,
  );

  await world.context.db
    .update(packageItems)
    .set({ occasion: 'age-5' })
    .where(eq(packageItems.itemId, letters[0].id));
  const device = await owner.openOnAnotherDevice();
  const shown = device.contents.packagesById.get(planner.id);
  expect(shown.ties).toEqual(planner.ties);
  expect(device.packages.isAsSealed(shown)).toBe(false);
  await device.packages.sealAsShown(shown);
  await world.advanceTo('2030-01-01T00:00:00Z');
  expect(await sendsOf(world, owner, planner)).toEqual(['2029-09-06T09:00 Lily 7']);
});

test('a monthly package with nothing new reminds its owner three days before, with a link to it', async ({
  world,
  owner,
}) => {
  const { active } = await scheduleFor(owner, allOf(every('monthly', '2027-02-01')), {
    repeatContents: 'new',
  });
  await world.advanceTo('2027-02-28T00:00:00Z');
  const reminders = (await world.mailTo(owner.email)).filter(({ subject }) =>
    subject.includes('nothing new'),
  );
  expect(reminders.map(({ sentAt }) => sentAt.toISOString())).toEqual(['2027-02-26T09:00:00.000Z']);
  expect(reminders[0].text).toContain(`${world.context.settings.publicUrl}/package/${active.id}`);
});
