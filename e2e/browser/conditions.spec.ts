import type { Page } from '@playwright/test';
import { allOf, anyOf, emptyTree, nowCondition, type ConditionTree } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import {
  add,
  afterDeath,
  atAge,
  choose,
  combine,
  fromMenu,
  make,
  onDate,
  openBuilder,
  rightAway,
  setField,
  setZone,
  summaryLines,
  whenISaySo,
  yearlyFrom,
} from '../support/builder';
import type { Owner } from '../support/owner';
import { activate, sheet, shown } from '../support/package-screens';
import { button } from '../support/screen';
import { arrivals, every, on } from '../support/sending';
import { unlock } from '../support/sign-in';

const MAYA = { birthDate: '2020-05-17' };

/** A draft for one new person, open in the builder. */
async function begin(
  page: Page,
  owner: Owner,
  name: string,
  details = {},
  conditionTree: ConditionTree = emptyTree(),
) {
  const person = await owner.addPerson(name, details);
  const draft = await owner.addPackage({ recipientIds: [person.id], conditionTree });
  await signIn(page, owner);
  await openBuilder(page);
  return { person, draft };
}

const expectSummary = (page: Page, ...lines: string[]) =>
  expect.poll(() => summaryLines(page)).toEqual(lines);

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
      await expect(page.getByLabel('Starting on')).toHaveValue('2027-01-31');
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
  await combine(page, 'Your death is confirmed', whenISaySo, 'OR');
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
  const deepest = await button(page, /^Your death is confirmed/).boundingBox();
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

test('a birth date can be added, and another person chosen, without leaving the age’s editor', async ({
  page,
  owner,
}) => {
  await owner.addPerson('Leo', { timeZone: 'Europe/London' });
  await begin(page, owner, 'Maya', MAYA);
  await make(page, {
    kind: 'At an age',
    async fill() {
      await button(page, /^Whose birthday/).click();
      await choose(page, /Leo/);
      await button(page, 'Add it here').click();
      await setField(page, 'Leo’s birth date', '2020-02-29');
      await button(page, 'Save birth date').click();
      await sheet(page, 'Add a birth date').waitFor({ state: 'detached' });
    },
  });
  await expectSummary(
    page,
    'Sends to Maya once, when Leo turns 18: 28 February 2038, 09:00 London time (04:00 for you).',
    'That year has no 29 February.',
  );
  await expect(shown(page, 'Maya would get this on Leo’s birthday.')).toBeVisible();
});

test('a condition added after the one-time send has gone moves to a copy', async ({ page, owner }) => {
  const active = await owner.activatePackage({
    conditionTree: anyOf(nowCondition(), every('yearly', '2027-12-25')),
  });
  await expect.poll(async () => (await owner.latest(active)).onceSent).toBe(true);
  await signIn(page, owner);
  await openBuilder(page);
  await add(page, onDate('2030-01-01'), '(OR)');
  await button(page, 'Use it in a copy of this package').click();
  await expect(button(page, 'Review and activate')).toBeVisible();
  expect((await owner.latest(active)).conditionTree.children).toHaveLength(2);
  expect(
    owner.vault.contents.packages.find(({ state }) => state === 'draft')?.conditionTree.children,
  ).toHaveLength(3);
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

test('at 25, or at 18 if I have died: “What if…” redraws the timeline, and edits can be undone', async ({
  page,
  owner,
}) => {
  for (const name of ['Ana', 'Raj', 'Sam']) await owner.addPerson(name, { isVerifier: true });
  await begin(page, owner, 'Maya', MAYA);
  await expectAccessible(page);
  await make(page, atAge(25));
  await add(page, atAge(18), '(OR)');
  await button(page, 'Add an “only if” to “Maya turns 18”').click();
  await make(page, { kind: 'After my death', fill: expectAccessible });
  const next = page.getByRole('list', { name: 'Next sends' });
  await expect(next).toContainText('Wednesday 17 May 2045');
  await page.getByRole('switch', { name: 'My death is confirmed' }).click();
  await expect(next).toContainText('Monday 17 May 2038');
  await setField(page, 'Day my verifiers confirm it', '2040-01-01');
  await expect(next).toContainText('Sunday 15 January 2040');

  const built = await summaryLines(page);
  await button(page, /^and\. Switch to/).press('Enter');
  await fromMenu(page, 'Your death is confirmed', 'Move');
  await button(page, /^Out to the main list/).click();
  await fromMenu(page, 'Maya turns 25', 'Remove');
  await expect.poll(() => summaryLines(page)).toHaveLength(5);
  for (let step = 0; step < 3; step++) await button(page, 'Undo').click();
  await expectSummary(page, ...built);
  await button(page, 'Redo').click();
  await expect(button(page, /^and\. Switch to/)).toBeHidden();
});

test('a date that does not exist, or an age out of range, is named and never swapped for another', async ({
  page,
  owner,
}) => {
  await begin(page, owner, 'Ana');
  await button(page, /^On a date/).click();
  await page.getByLabel('Date', { exact: true }).pressSequentially('02302031');
  await button(page, 'Add').click();
  await expect(sheet(page, 'On a date').getByRole('alert')).toHaveText(/^Choose a date that exists/);
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await button(page, /^At an age/).click();
  await page.getByLabel('Age', { exact: true }).selectText();
  await page.keyboard.type('180');
  await button(page, 'Add').click();
  await expect(sheet(page, 'At an age').getByRole('alert')).toHaveText('The age must be from 1 to 120.');
});

test('unsaved changes are asked about, outlast being offline, and never silently replace another device’s', async ({
  page,
  context,
  owner,
}) => {
  const { draft } = await begin(page, owner, 'Ana', {}, allOf(on('2030-01-01')));
  await add(page, whenISaySo, '(OR)');
  const edited = await summaryLines(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await context.setOffline(true);
  await expect(shown(page, /^Saving conditions needs a connection/)).toBeVisible();
  await button(page, 'Finish later').click();
  await button(page, 'Edit conditions').click();
  await expectSummary(page, ...edited);

  await owner.vault.packages.update(draft, { conditionTree: allOf(on('2031-01-01')) });
  await context.setOffline(false);
  await expect(shown(page, /changed on another device/)).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Replace').click();
  await expect
    .poll(async () => (await owner.latest(draft)).conditionTree.children)
    .toMatchObject([{ params: { date: '2030-01-01' } }, { kind: 'manual' }]);
});

test('an active package refuses an error, and asks before an edit that sends at once', async ({
  page,
  world,
  owner,
}) => {
  const ana = await owner.addPerson('Ana');
  await owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(on('2038-01-01')) });
  await signIn(page, owner);
  await openBuilder(page);
  await expect(button(page, /^1 January 2038.*Due in 11 years$/)).toBeVisible();
  await add(page, rightAway, '(AND)');
  await button(page, 'Save').click();
  await expect(shown(page, /must be fixed first/)).toBeVisible();

  await button(page, 'Whichever comes first').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Ana');
  expect(await arrivals(world, ana)).toEqual([]);
  await button(page.getByRole('dialog'), /send/i).click();
  await expect.poll(() => arrivals(world, ana)).toEqual(['2027-01-10T12:00']);
});
