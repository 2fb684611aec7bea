import {
  ageCondition,
  allOf,
  anyOf,
  birthdayCondition,
  birthdaysCondition,
  deathCondition,
  eventCondition,
  silenceCondition,
} from '@sealpost/conditions';
import { expect, test } from '../support/api-test';
import { arrivals, on, refusal } from '../support/sending';
import { addFamily, confirmAs } from '../support/verifiers';

const MIDNIGHT = { time: '00:00', timeZone: 'Asia/Manila' };

test('birthdays need no birth year, and follow a corrected birth date', async ({ world, owner }) => {
  const lola = await owner.addPerson('Lola', { birthDate: '--02-11' });
  const hers = { recipientId: lola.id, ...MIDNIGHT };
  for (const condition of [
    birthdaysCondition(hers),
    birthdayCondition({ ...hers, year: 2028, time: '18:00' }),
  ])
    await owner.activatePackage({ recipientIds: [lola.id], conditionTree: allOf(condition) });
  await world.advanceTo('2027-03-01T00:00:00Z');
  await owner.signInAgain();
  // The corrected day of this year has gone by, and is not made up for.
  await owner.vault.people.update(lola, { birthDate: '1954-02-21' });
  await world.advanceTo('2028-03-01T00:00:00Z');
  expect(await arrivals(world, lola)).toEqual(['2027-02-10T16:00', '2028-02-20T16:00', '2028-02-21T10:00']);
});

test('what a birthday needs of a person cannot be taken away, and the last one ends the package', async ({
  world,
  owner,
}) => {
  const jo = await owner.addPerson('Jo');
  const lily = await owner.addPerson('Lily', { birthDate: '2022-02-06' });
  const conditionTree = allOf(birthdaysCondition({ recipientId: lily.id, toAge: 5, ...MIDNIGHT }));
  const { id } = await owner.activatePackage({ recipientIds: [jo.id], conditionTree });
  const { people } = owner.vault;
  for (const [birthDate, code] of [
    ['--02-06', 'no-birth-year'],
    [null, 'no-birth-date'],
  ])
    await expect(people.update(lily, { birthDate })).rejects.toMatchObject(
      refusal('not_ready', { problems: [{ code }] }),
    );
  await expect(people.remove(lily)).rejects.toMatchObject({ details: { packageIds: [id] } });

  await world.advanceTo('2027-02-07T00:00:00Z');
  expect(await arrivals(world, jo)).toEqual(['2027-02-05T16:00']);
  await owner.vault.refresh();
  expect(owner.vault.contents.packages).toMatchObject([{ state: 'delivered' }]);
});

test('an age with no birth year, an event with no confirmer and too short a silence cannot be activated', async ({
  owner,
}) => {
  const lola = await owner.addPerson('Lola', { birthDate: '--02-11' });
  for (const [condition, code] of [
    [ageCondition({ recipientId: lola.id, years: 90, ...MIDNIGHT }), 'no-birth-year'],
    [eventCondition({ confirmerIds: [] }), 'no-confirmers'],
    [silenceCondition({ months: 2 }), 'months-out-of-range'],
  ]) {
    const conditionTree = anyOf(condition, on('2060-01-01'));
    await expect(owner.activatePackage({ recipientIds: [lola.id], conditionTree })).rejects.toMatchObject(
      refusal('not_ready', { problems: [{ code, nodeId: condition.id }] }),
    );
  }
});

test.for([
  ['goes when the delay is over', false],
  ['is stopped by “I’m alive” on its last day', true],
])('a package that is held back after death %s', async ([, isAlive], { world, owner }) => {
  const { ana, raj, maya, leave } = await addFamily(owner);
  await leave({ tree: ({ params }) => allOf(deathCondition({ ...params, delayDays: 30 })) });
  await confirmAs(world, ana, raj);
  await world.advanceTo('2027-02-23T11:00:00Z');
  expect(await arrivals(world, maya)).toEqual([]);
  if (isAlive) {
    await owner.signInAgain();
    await owner.vault.account.cancelDeathReports();
  }
  await world.advanceTo('2027-03-10T00:00:00Z');
  expect(await arrivals(world, maya)).toEqual(isAlive ? [] : ['2027-02-23T12:00']);
});
