import { allOf, anyOf, nowCondition } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import {
  add,
  atAge,
  begin,
  choose,
  expectSummary,
  fromMenu,
  make,
  MAYA,
  onDate,
  openBuilder,
  rightAway,
  setField,
  summaryLines,
  whenISaySo,
} from '../support/builder';
import { sheet, shown } from '../support/package-screens';
import { button } from '../support/screen';
import { arrivals, every, on } from '../support/sending';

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
  await expect(shown(page, 'It would next send on Sunday 15 January 2040.')).toBeVisible();

  const built = await summaryLines(page);
  await button(page, /^and\. Switch to/).press('Enter');
  await fromMenu(page, 'After your death', 'Move');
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
  // The field also selects its own text, just after it gets the focus, which would swallow a digit typed before.
  await page.evaluate(() => new Promise((done) => setTimeout(done)));
  await page.keyboard.type('180');
  await button(page, 'Add').click();
  await expect(sheet(page, 'At an age').getByRole('alert')).toHaveText('The age must be from 1 to 120.');
});

test('a repeat from a past wedding day is offered an end still to come, and a refused end is said in sight', async ({
  page,
  owner,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await begin(page, owner, 'Jo', {}, allOf(every('yearly', '2015-06-14')));
  await button(page, /^Every 14 June/).click();
  await page.getByRole('switch', { name: 'Stop after a date' }).click();
  await expect(page.getByLabel('Last day it can send')).toHaveValue('2032-01-10');

  await setField(page, 'Last day it can send', '2001-01-01');
  await choose(page, 'Yearly');
  await button(page, 'Done').click();
  await expect(shown(page, 'One of the fields needs fixing first.')).toBeInViewport();
});

test('one long word in a sheet’s title leaves Close on the screen', async ({ page, owner }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const name = 'Keihanaikukauakahihuliheekahaunaele';
  await begin(page, owner, name, MAYA);
  await make(page, atAge(18));
  await button(page, `Options for “${name} turns 18”`).click();
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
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
  await expect(shown(page, /^Not saved\. Fix what is marked/)).toBeVisible();

  await button(page, 'Whichever comes first').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Ana');
  expect(await arrivals(world, ana)).toEqual([]);
  await button(page.getByRole('dialog'), /send/i).click();
  await expect.poll(() => arrivals(world, ana)).toEqual(['2027-01-10T12:00']);
});
