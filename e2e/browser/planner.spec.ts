import type { Page } from '@playwright/test';
import { allOf } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { activate, countTaps, sheet, shown, startPackage, tick } from '../support/package-screens';
import { birthdaysOf, planFor, sendsOf } from '../support/planners';
import { button, field } from '../support/screen';
import { every, scheduleFor } from '../support/sending';
import { unlock } from '../support/sign-in';

async function writeFor(page: Page, age: number, text: string) {
  await button(page, new RegExp(`^Age ${age},`)).click();
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.insertText(text);
  await button(page, 'Save message').click();
  await sheet(page, /turns/).waitFor({ state: 'detached' });
}

test('ages 5 to 21 and 10 to 21 are planned in at most 20 taps beyond the letters', async ({
  page,
  world,
  owner,
}) => {
  await owner.addPerson('Lily', { birthDate: '2022-09-06' });
  await owner.addPerson('Tom', { birthDate: '2017-03-15' });
  await signIn(page, owner);
  const taps = await countTaps(page);

  await startPackage(page, 'Every birthday until');
  await tick(page, 'Lily', 'Tom');
  await button(page, 'Next').click();
  await expect(shown(page, '0 of 17 written')).toBeVisible();
  const before = await taps();
  await writeFor(page, 5, 'Five!');
  const tapsALetter = (await taps()) - before;
  await expect(shown(page, '1 of 17 written')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Tom · 0 of 12' }).click();
  await writeFor(page, 13, 'Thirteen!');
  await button(page, 'Review').click();
  await activate(page);
  await button(page, 'Done').click();
  expect(tapsALetter).toBe(2);
  expect((await taps()) - 2 * tapsALetter).toBeLessThanOrEqual(20);

  await world.advanceTo('2031-01-01T00:00:00Z');
  const { contents } = await owner.signInAgain();
  expect(await sendsOf(world, owner, ...contents.packages)).toEqual([
    '2027-09-06T13:00 You are 5',
    '2030-03-15T13:00 You are 13',
  ]);
});

test('Select all on one day leaves the letters of other days where they are', async ({ page, owner }) => {
  const lily = await owner.addPerson('Lily', { birthDate: '2022-09-06' });
  const { planner } = await planFor(owner, lily, [5], [birthdaysOf(lily, 5, 21)]);
  for (const title of ['Scan 1', 'Scan 2']) await owner.addMessage(title);
  await signIn(page, owner, `/package/${planner.id}/planner`);
  await button(page, /^Age 6,/).click();
  await button(page, 'Add a photo, video or file').click();
  await button(page, 'Select all').click();
  await button(page, 'Done').click();
  await expect
    .poll(async () => Object.values((await owner.latest(planner)).ties ?? {}).sort())
    .toEqual(['age-5', 'age-6', 'age-6']);
});

test('a letter written offline in an active planner joins it once it has uploaded', async ({
  page,
  owner,
}) => {
  const lily = await owner.addPerson('Lily', { birthDate: '2022-09-06' });
  const { planner } = await planFor(owner, lily, [5], [birthdaysOf(lily, 5, 21)]);
  await signIn(page, owner, `/package/${planner.id}/planner`);
  await writeFor(page, 6, 'Six!');
  await expect(button(page, 'Age 6, 6 September 2028 You are 6')).toBeVisible();
  await page.context().setOffline(true);
  await writeFor(page, 8, 'Eight!');
  await expect(button(page, /^Age 8,/)).toContainText('Not in the plan yet');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await page.context().setOffline(false);
  await expect
    .poll(async () => Object.values((await owner.latest(planner)).ties ?? {}))
    .toEqual(['age-5', 'age-6', 'age-8']);
});

test('a reminder’s link leads through sign-in to its package, and an item’s screen adds to it', async ({
  page,
  world,
  owner,
}) => {
  const monthly = { name: 'For Gran', repeatContents: 'new' } as const;
  const { active } = await scheduleFor(owner, allOf(every('monthly', '2027-02-01')), monthly);
  const photo = await owner.addMessage('February');
  await world.advanceTo('2027-02-27T00:00:00Z');
  const [link = ''] =
    /http\S+\/package\/[\w-]+/.exec((await world.mailTo(owner.email)).at(-1)?.text ?? '') ?? [];

  await page.goto(link);
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(owner.email);
  await field(page, 'Password').fill(owner.password);
  await page.keyboard.press('Enter');
  await unlock(page, owner);
  await expect(page.getByRole('heading', { name: 'For Gran' })).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Vault' }).click();
  await button(page, /^February/).click();
  await button(page, 'Add to package').click();
  await expectAccessible(page);
  await button(sheet(page, 'Add to package'), /^For Gran/).click();
  await expect.poll(async () => (await owner.latest(active)).itemIds).toContain(photo.id);
});
