import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import {
  activate,
  chooseItems,
  countTaps,
  fillPackage,
  openPackage,
  sheet,
  shown,
  startPackage,
  tick,
  writeLetter,
} from '../support/package-screens';
import { button, field, openTab } from '../support/screen';
import { openLink, savePhotoFrom } from '../support/public-pages';
import { openDelivery } from '../support/recipient';
import { addressOf, arrivals, lettersAt } from '../support/sending';
import { signUpInBrowser, unlock } from '../support/sign-in';
import { MINUTE } from '../support/world';

const LAKE = fileURLToPath(new URL('../support/lake.jpg', import.meta.url));

async function addPhoto(page: Page, title: string) {
  await button(page, 'New message or file').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Photos or videos/).click();
  await (await choosing).setFiles(LAKE);
  await page.getByLabel('Title of lake.jpg').fill(title);
  await button(page, 'Encrypt and add').click();
  await sheet(page, 'Add 1 file').waitFor({ state: 'detached' });
}

async function fillPerson(page: Page, title: string, fields: Record<string, string>) {
  const form = sheet(page, title);
  for (const [label, value] of Object.entries(fields)) {
    await form.getByLabel(new RegExp(`^${label}( \\(optional\\))?$`)).fill(value);
  }
  return form;
}

async function addPerson(page: Page, fields: Record<string, string>) {
  await button(page, 'Add a person').click();
  await button(await fillPerson(page, 'Add a person', fields), 'Save').click();
  await sheet(page, 'Add a person').waitFor({ state: 'detached' });
}

test('acceptance 4: a new owner’s package set ten minutes ahead is mailed, and shows as sent and delivered', async ({
  page,
  world,
  anotherBrowser,
}) => {
  await signUpInBrowser(page, world, {
    name: 'Elena Rossi',
    email: 'elena@example.com',
    password: 'a password for tests',
    passphrase: 'seven herons wait by the weir',
  });
  await openTab(page, 'Packages');
  await expectAccessible(page);
  await startPackage(page, 'Start from blank');
  await addPerson(page, { Name: 'Ana', Email: 'ana@example.com' });
  await button(page, 'Next').click();
  await button(page, 'Add items').click();
  await writeLetter(page, 'A letter', 'See you at the lake.');
  await addPhoto(page, 'The lake');
  await button(page, 'Done').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move The lake up').click();
  await page.getByLabel('Greeting in the email').fill('Hello from your sister!');
  await expectAccessible(page);
  await button(page, 'Next').click();
  await button(page, /^On a date/).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-10');
  await page.getByLabel('Time', { exact: true }).fill('07:10');
  await button(page, 'Add').click();
  await expectAccessible(page);
  await button(page, 'Review').click();
  await expect(shown(page, 'Sends to Ana once, on 10 January 2027 at 07:10 Toronto time.')).toBeVisible();
  await activate(page);
  await expect(page.getByRole('heading', { name: 'Sealed' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await world.advanceBy(10 * MINUTE - 1);
  expect(await world.mailTo('ana@example.com')).toEqual([]);
  await world.advanceBy(1);
  const link = await world.linkTo('ana@example.com');
  expect((await world.mailTo('ana@example.com'))[0]?.text).toContain('Hello from your sister!');

  await openTab(page, 'Activity');
  await expect(button(page, /^For Ana Sent 2 items/)).toBeVisible();
  await openTab(page, 'Packages');
  await expect(button(page, /^For Ana/)).toContainText('Delivered');

  const ana = await anotherBrowser();
  await openLink(ana, world, { link, address: 'ana@example.com' });
  await expect(ana.getByText('See you at the lake.')).toBeVisible();
  expect((await savePhotoFrom(ana, 'The lake')).bytes).toEqual(await readFile(LAKE));
  expect((await openDelivery(world, link)).items.map(({ title }) => title)).toEqual(['The lake', 'A letter']);
});

test('a parent of three sets them all up in at most 30 taps, 3 a letter, and 18 years later each gets only their own', async ({
  page,
  world,
  owner,
}) => {
  await signIn(page, owner);
  const taps = await countTaps(page);

  await startPackage(page, 'When they grow up');
  await addPerson(page, { Name: 'Maya', Email: 'maya@example.com', 'Birth date': '2021-05-17' });
  await addPerson(page, { Name: 'Leo', Email: 'leo@example.com', 'Birth date': '2024-02-29' });
  await button(page, 'Add a person').click();
  await fillPerson(page, 'Add a person', { Name: 'Noor', 'Birth date': '2027-01-02' });
  await page.getByRole('radio', { name: 'Care of an adult' }).click();
  await button(page, 'Add an adult').click();
  const adult = await fillPerson(page, 'Add an adult', { Name: 'Sam', Email: 'sam@example.com' });
  await button(adult, 'Save').click();
  await sheet(page, 'Add an adult').waitFor({ state: 'detached' });
  await button(page, 'Save').click();
  await sheet(page, 'Add a person').waitFor({ state: 'detached' });
  await expectAccessible(page);
  await button(page, 'Next').click();

  const letters = { everyone: 'Our family', Maya: 'Dear Maya', Leo: 'Dear Leo', Noor: 'Dear Noor' };
  for (const [reader, title] of Object.entries(letters)) {
    const before = await taps();
    await button(page, `Write a letter to ${reader}`).click();
    await expect(field(page, 'Title')).toBeFocused();
    await page.keyboard.insertText(title);
    await field(page, 'Message').click();
    await page.keyboard.insertText(`For ${reader}.`);
    await button(page, 'Save message').click();
    await sheet(page, 'New message').waitFor({ state: 'detached' });
    expect((await taps()) - before).toBe(3);
  }
  await button(page, 'Review').click();
  await expect(shown(page, /when Leo turns 18: 28 February 2042, 09:00 Toronto time/)).toBeVisible();
  await expect(shown(page, 'Care of Sam, sam@example.com')).toBeVisible();
  await expectAccessible(page);
  await activate(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: '3 packages' })).toBeVisible();
  const count = await taps();
  expect(count).toBeGreaterThan(20);
  expect(count).toBeLessThanOrEqual(30);

  const birthdays = [
    ['Maya', 'maya@example.com', '2039-05-17T13:00'],
    ['Leo', 'leo@example.com', '2042-02-28T14:00'],
    ['Noor', 'sam@example.com', '2045-01-02T14:00'],
  ] as const;
  for (const [child, address, moment] of birthdays) {
    await world.advanceTo(new Date(Date.parse(`${moment}Z`) - 1));
    expect(await world.linksTo(address)).toEqual([]);
    await world.advanceBy(1);
    expect(await lettersAt(world, await world.linkTo(address))).toEqual([
      `Dear ${child}: For ${child}.`,
      'Our family: For everyone.',
    ]);
  }
  expect((await world.mailTo('sam@example.com'))[0]?.text).toContain('Noor');
});

test('each month Kolkata gets the new photos, and January’s link never shows February’s', async ({
  page,
  world,
  owner,
}) => {
  const ma = await owner.addPerson('Ma', { timeZone: 'Asia/Kolkata' });
  await signIn(page, owner);
  await startPackage(page, 'Every month');
  await tick(page, 'Ma');
  await button(page, 'Next').click();
  await button(page, 'Add items').click();
  await addPhoto(page, 'January');
  await button(page, 'Done').click();
  await expect(page.getByRole('radio', { name: /^Only what is new/ })).toBeChecked();
  await button(page, 'Next').click();
  await button(page, 'Review').click();
  await expect(shown(page, /1 February 2027, 09:00 Kolkata time\s31 January, 22:30 for you/)).toBeVisible();
  await activate(page);
  await button(page, 'Done').click();

  await world.advanceTo('2027-02-02T00:00:00Z');
  const january = await world.linkTo(addressOf(ma));
  await openTab(page, 'Activity');
  await openPackage(page, 'For Ma');
  await button(page, 'Edit contents').click();
  await button(page, 'Add items').click();
  await addPhoto(page, 'February');
  await button(page, 'Done').click();
  await expect(shown(page, /Still uploading/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved.')).toBeVisible();

  await world.advanceTo('2027-03-02T00:00:00Z');
  const titlesAt = async (link: string) => (await openDelivery(world, link)).items.map(({ title }) => title);
  expect(await arrivals(world, ma)).toEqual(['2027-02-01T03:30', '2027-03-01T03:30']);
  expect(await titlesAt(await world.linkTo(addressOf(ma)))).toEqual(['February']);
  expect(await titlesAt(january)).toEqual(['January']);
});

test('a draft survives a reload, and waits in the list when it is left', async ({ page, owner }) => {
  await owner.addPerson('Maya', { birthDate: '2021-05-17' });
  await owner.addPerson('Leo', { birthDate: '2024-02-29' });
  await signIn(page, owner);
  await openTab(page, 'Packages');
  await button(page, 'Create package').click();
  await expectAccessible(page);
  await button(page, /^When they grow up/).click();
  await tick(page, 'Maya', 'Leo');
  await button(page, 'Next').click();
  await page.getByLabel('Note').fill('I wrote this while you slept.');
  await button(page, 'Add items for Leo').click();
  await button(page, 'New message or file').click();
  await button(page, /^Write a message/).click();
  await page.getByLabel('Title', { exact: true }).fill('Dear Leo');
  await page.getByLabel('Message', { exact: true }).fill('Half a thought');
  // Drafts reach the disk a quarter of a second after the last keystroke.
  await page.waitForTimeout(1000);

  await page.reload();
  await unlock(page, owner);
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('Half a thought');
  await button(page, 'Save message').click();
  await button(page, 'Done').click();
  await expect(page.getByLabel('Note')).toHaveValue('I wrote this while you slept.');

  for (let step = 0; step < 3; step++) await button(page, 'Back').click();
  await openTab(page, 'Packages');
  await expectAccessible(page);
  await button(page, /^Carry on where you left off/).click();
  await button(page, /^When they grow up/).click();
  await button(page, 'Next').click();
  await button(page, 'Review').click();
  await button(page, 'Save as draft').click();
  await expect(button(page, /^For Leo at 18/)).toContainText('1 item');
  await expect(button(page, /^For Maya at 18/)).toContainText('0 items');
  await expect(button(page, /^Carry on/)).toHaveCount(0);
});

test('the review names each blocker, and its fix clears it', async ({ page, owner }) => {
  await owner.addPerson('Maya');
  await owner.addMessage('Dear Maya');
  await signIn(page, owner);
  await startPackage(page, 'When they grow up');
  await tick(page, 'Maya');
  await button(page, 'Next').click();
  await button(page, 'Review').click();
  await expect(shown(page, 'Maya has no birth date.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Activate').click();
  await expect(shown(page, 'Not ready yet. There is nothing inside yet.')).toBeVisible();

  await button(page, 'Add it here').click();
  await page.getByLabel('Maya’s birth date').fill('2021-05-17');
  await button(page, 'Save birth date').click();
  await button(page, 'Add items').click();
  await chooseItems(page, 'Dear Maya');
  await button(page, 'Review').click();
  await activate(page);
  await expect(button(page, /^For Maya at 18/)).toContainText('17 May 2039 · in 12 years');
});

test('“If I die” says that the verifiers will be emailed, and then they are', async ({
  page,
  world,
  owner,
}) => {
  await owner.addPerson('Jo');
  const verifiers = [
    await owner.addPerson('Ana', { isVerifier: true }),
    await owner.addPerson('Raj', { isVerifier: true }),
  ];
  await owner.addMessage('Where things are');
  await signIn(page, owner);
  await fillPackage(page, 'If I die', 'Jo', 'Where things are');
  await button(page, 'Next').click();
  await button(page, 'Review').click();
  await expect(shown(page, 'Ana and Raj will be emailed when you activate')).toBeVisible();
  await activate(page);
  await expect(button(page, /^For Jo/)).toContainText('Kept until after your death');
  for (const verifier of verifiers) await world.linkTo(addressOf(verifier), 'v');
});
