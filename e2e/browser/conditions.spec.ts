import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../support/browser-test';
import {
  add,
  afterDeath,
  atAge,
  begin,
  choose,
  combine,
  expectSummary,
  make,
  MAYA,
  onDate,
  openBuilder,
  rightAway,
  setField,
  setZone,
  whenISaySo,
  yearlyFrom,
} from '../support/builder';
import type { Owner } from '../support/owner';
import { activate, shown } from '../support/package-screens';
import { button } from '../support/screen';
import { arrivals } from '../support/sending';
import { unlock } from '../support/sign-in';

async function saveAndActivate(page: Page) {
  await button(page, 'Save').click();
  await button(page, 'Review and activate').click();
  await activate(page);
}

const untilActive = (owner: Owner, draft: { id: string }) =>
  expect.poll(async () => (await owner.latest(draft)).state).toBe('active');

test('a daughter at 25, or at 18 once a later date has also passed', async ({ page, world, owner }) => {
  const { person, draft } = await begin(page, owner, 'Maya', MAYA);
  await make(page, { kind: 'At an age', fill: () => choose(page, '25') });
  await expectSummary(page, 'Sends to Maya once, when Maya turns 25: 17 May 2045, 09:00 Toronto time.');
  await add(page, { kind: 'At an age', fill: () => choose(page, '18') }, 'Whichever comes first (OR)');
  await expect(
    shown(page, 'Maya turning 18 always comes first, so Maya turning 25 never matters.'),
  ).toBeVisible();
  await add(page, onDate('2040-09-01'), 'Only together with “Maya turns 18”');
  await expectSummary(
    page,
    'Sends to Maya once, at whichever comes first:',
    'Maya turns 25',
    '17 May 2045, 09:00 Toronto time',
    'both have happened:',
    'Maya turns 18',
    '17 May 2038, 09:00 Toronto time',
    '1 September 2040, 09:00 Toronto time',
  );
  await expect(shown(page, 'Maya, aged 20: 09:00 Toronto time')).toBeVisible();

  await saveAndActivate(page);
  await untilActive(owner, draft);
  await world.advanceTo('2050-01-01T00:00:00Z');
  expect(await arrivals(world, person)).toEqual(['2040-09-01T13:00']);
});

test('acceptance 8: the 31st of each month in Kolkata, set from Toronto, falls on the last day of February', async ({
  page,
  world,
  owner,
}) => {
  const { person, draft } = await begin(page, owner, 'Ma', { timeZone: 'Asia/Kolkata' });
  await make(page, {
    kind: 'On repeat',
    async fill() {
      await choose(page, 'Monthly');
      await page.getByRole('switch', { name: 'On the last day of each month' }).click();
      await expect(page.getByLabel('Starting on')).toHaveValue('2027-01-11');
      await setField(page, 'Time', '08:00');
      await expectAccessible(page);
    },
  });
  await expectSummary(
    page,
    'Sends to Ma on the last day of every month at 08:00 Kolkata time, from 31 January 2027 until you stop it.',
    '08:00 on 31 January 2027 in Kolkata is 30 January, 21:30 for you.',
  );

  await saveAndActivate(page);
  await untilActive(owner, draft);
  await world.advanceTo('2028-03-30T00:00:00Z');
  const days2027 = [
    '01-31',
    '02-28',
    '03-31',
    '04-30',
    '05-31',
    '06-30',
    '07-31',
    '08-31',
    '09-30',
    '10-31',
    '11-30',
    '12-31',
  ];
  const days = [...days2027.map((day) => `2027-${day}`), '2028-01-31', '2028-02-29'];
  expect(await arrivals(world, person)).toEqual(days.map((day) => `${day}T02:30`));
});

test.describe('on a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('midnight in Sydney', async ({ page, world, owner }) => {
    const { person, draft } = await begin(page, owner, 'Priya');
    await make(page, {
      kind: 'On a date',
      async fill() {
        await setField(page, 'Date', '2027-03-12');
        await setField(page, 'Time', '00:00');
        await setZone(page, 'australia', 'Sydney');
      },
    });
    await expectSummary(
      page,
      'Sends to Priya once, as 12 March 2027 begins in Sydney (11 March, 8:00 am for you).',
    );

    await saveAndActivate(page);
    await untilActive(owner, draft);
    await world.advanceTo('2028-01-01T00:00:00Z');
    expect(await arrivals(world, person)).toEqual(['2027-03-11T13:00']);
  });
});

test('right away and then every year, by way of a one-tap fix', async ({ page, world, owner }) => {
  const { person, draft } = await begin(page, owner, 'Ana');
  await make(page, rightAway);
  await add(page, yearlyFrom('2027-12-25'), '(AND)');
  await expect(shown(page, '1 problem to fix before you activate')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Whichever comes first').click();
  await expectSummary(
    page,
    'Sends to Ana at each of these times:',
    'once, as soon as you activate',
    'every 25 December at 09:00 Toronto time, from 25 December 2027 until you stop it',
  );

  await saveAndActivate(page);
  await button(page.getByRole('dialog'), /send/i).click();
  await untilActive(owner, draft);
  await world.advanceTo('2029-06-01T00:00:00Z');
  expect(await arrivals(world, person)).toEqual(['2027-01-10T12:00', '2027-12-25T14:00', '2028-12-25T14:00']);
});

test('three levels and ten conditions fit a 360-px screen', async ({ page, world, owner }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  for (const name of ['Ana', 'Raj']) await owner.addPerson(name);
  const { person, draft } = await begin(page, owner, 'Maya', MAYA);
  await make(page, atAge(30));
  await add(page, atAge(18), '(OR)');
  await combine(page, 'Maya turns 18', afterDeath('Ana', 'Raj'), 'AND');
  await combine(page, 'After your death', whenISaySo, 'OR');
  await combine(page, 'You tap Send now', onDate('2041-01-01'), 'OR');
  await add(page, yearlyFrom('2027-05-17'), '(OR)');
  await combine(page, 'Every 17 May', atAge(21), 'AND');
  await combine(page, 'Maya turns 21', onDate('2039-06-01'), 'OR');
  await add(page, onDate('2042-02-02'), '(OR)');
  await combine(page, '2 February 2042', atAge(25), 'AND');
  await expectSummary(
    page,
    'Sends to Maya at each of these times:',
    'once, at whichever comes first:',
    'Maya turns 30',
    '17 May 2050, 09:00 Toronto time',
    'both have happened:',
    'Maya turns 18',
    '17 May 2038, 09:00 Toronto time',
    'the first of these:',
    'your death is confirmed',
    'you tap Send now',
    '1 January 2041, 09:00 Toronto time',
    'both have happened:',
    '2 February 2042, 09:00 Toronto time',
    'Maya turns 25',
    '17 May 2045, 09:00 Toronto time',
    'every 17 May at 09:00 Toronto time, once any one of these has happened:',
    'Maya turns 21',
    '17 May 2041, 09:00 Toronto time',
    '1 June 2039, 09:00 Toronto time',
    'Confirmed means that Ana and Raj both confirm it, and 14 days pass without you cancelling.',
  );
  await expect(button(page, 'Add a condition')).toBeHidden();
  const deepest = await button(page, /^After your death/).boundingBox();
  expect(deepest?.width).toBeGreaterThan(270);
  expect((deepest?.x ?? 0) + (deepest?.width ?? 0)).toBeLessThan(360);
  await expectAccessible(page);

  await saveAndActivate(page);
  await untilActive(owner, draft);
  await world.advanceTo('2043-01-01T00:00:00Z');
  expect(await arrivals(world, person)).toEqual([
    '2040-05-17T13:00',
    '2041-01-01T14:00',
    '2041-05-17T13:00',
    '2042-05-17T13:00',
  ]);
});

test('acceptance 7: an age without a birth date stops activation by name, and is fixed in place', async ({
  page,
  owner,
}) => {
  const { draft } = await begin(page, owner, 'Maya');
  await make(page, atAge(18));
  await saveAndActivate(page);
  await expect(shown(page, 'Maya has no birth date.').first()).toBeVisible();
  expect((await owner.latest(draft)).state).toBe('draft');

  await page.goBack();
  await button(page, 'Edit conditions').click();
  await button(page, 'Add it here').click();
  await setField(page, 'Maya’s birth date', '2030-05-17');
  await button(page, 'Save birth date').click();
  await expect(shown(page, 'A birth date can’t be in the future.')).toBeVisible();
  await setField(page, 'Maya’s birth date', '2020-05-17');
  await button(page, 'Save birth date').click();
  await expectSummary(page, 'Sends to Maya once, when Maya turns 18: 17 May 2038, 09:00 Toronto time.');
  await expect(shown(page, 'No problems')).toBeVisible();
});

test('acceptance 9: a date AND Manual sends nothing until Send now is tapped', async ({
  page,
  world,
  owner,
}) => {
  const { person, draft } = await begin(page, owner, 'Ana');
  await make(page, onDate('2027-02-01'));
  await add(page, whenISaySo, 'Only when both have happened (AND)');
  await expectSummary(
    page,
    'Sends to Ana once, when both have happened:',
    '1 February 2027, 09:00 Toronto time',
    'you tap Send now',
  );
  await saveAndActivate(page);
  await untilActive(owner, draft);
  await world.advanceTo('2027-02-03T10:00:00Z');
  expect(await arrivals(world, person)).toEqual([]);

  await page.goto('/');
  await unlock(page, owner);
  await openBuilder(page);
  await expect(button(page, /^1 February 2027.*Met$/)).toBeVisible();
  await expect(button(page, /^You tap Send now.*Waiting for you$/)).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Send now').click();
  await button(page.getByRole('dialog'), /^Send/).click();
  await expect.poll(() => arrivals(world, person)).toEqual(['2027-02-03T10:00']);
});
