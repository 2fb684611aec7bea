import { ageCondition, allOf, dateCondition } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { sheet } from '../support/package-screens';
import { button, openTab } from '../support/screen';

async function openPeople(page, owner, name?) {
  await signIn(page, owner);
  await openTab(page, 'People');
  if (name) await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

test('acceptance 3: a sixth person on the free plan is blocked with the upgrade prompt', async ({
  page,
  owner,
}) => {
  for (const name of ['Ana', 'Raj', 'Sam', 'Jo']) await owner.addPerson(name);
  await openPeople(page, owner);
  await button(page, 'Add a person').click();
  await page.getByLabel('Name', { exact: true }).fill('Priya');
  await page.getByLabel('Email', { exact: true }).fill(' Priya@Example.com ');
  await button(page, 'Save').click();
  await expect(page.getByText('priya@example.com')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add a person').click();
  await expect(page.getByText('Upgrade to add more')).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toBeHidden();
  await owner.vault.refresh();
  expect(owner.vault.contents.people).toHaveLength(5);
});

test('the form names what is wrong, questions a slip in the domain, and keeps markup as text', async ({
  page,
  owner,
}) => {
  await openPeople(page, owner);
  await button(page, 'Add a person').click();
  await page.getByLabel(/^Birth date/).fill('2030-01-01');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await expect(page.getByText(/Enter one email address/)).toBeVisible();
  await expect(page.getByText(/A birth date can’t be in the future/)).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Name', { exact: true }).fill('<b>Al</b>');
  await page.getByLabel(/^Birth date/).fill('1980-07-22');
  await page.getByLabel('Email', { exact: true }).fill('al@gmial.com');
  await button(page, 'Save').click();
  await button(page, 'Change it').click();
  await button(page, 'Use that address').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /<b>Al<\/b>.*al@gmail\.com/ })).toBeVisible();
});

test.describe('in Winnipeg', () => {
  test.use({ timezoneId: 'America/Winnipeg' });

  test('a birth date typed here is the same day in Auckland', async ({ page, owner, anotherBrowser }) => {
    await openPeople(page, owner);
    await button(page, 'Add a person').click();
    await page.getByLabel('Name', { exact: true }).fill('Ana');
    await page.getByLabel('Email', { exact: true }).fill('ana@example.com');
    await page.getByLabel(/^Birth date/).fill('1980-07-22');
    await button(page, 'Save').click();
    await page.getByRole('button', { name: /^Ana/ }).click();
    await expect(page.getByText('Born 22 July 1980')).toBeVisible();

    const abroad = await anotherBrowser({ timezoneId: 'Pacific/Auckland' });
    await openPeople(abroad, owner, 'Ana');
    await expect(abroad.getByText('Born 22 July 1980')).toBeVisible();
    await expect(abroad.getByText(/^Their time now, .* behind you$/)).toBeVisible();
  });
});

test('a newborn’s mail goes care of an adult added in place, until the child has an address', async ({
  page,
  owner,
  world,
}) => {
  await openPeople(page, owner);
  await button(page, 'Add a person').click();
  await page.getByLabel('Name', { exact: true }).fill('Leo');
  await page.getByRole('radio', { name: 'Care of an adult' }).click();
  await button(page, 'Add an adult').click();
  const adult = sheet(page, 'Add an adult');
  await adult.getByLabel('Name', { exact: true }).fill('Jo');
  await adult.getByLabel('Email', { exact: true }).fill('jo@example.com');
  await button(adult, 'Save').click();
  await expect(page.getByRole('radio', { name: /Jo/ })).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByText('Care of Jo')).toBeVisible();

  await owner.vault.refresh();
  const leo = owner.vault.contents.people.find(({ name }) => name === 'Leo');
  const when = dateCondition({ date: '2027-02-01', time: '09:00', timeZone: 'America/Toronto' });
  await owner.activatePackage({ name: 'For Leo', recipientIds: [leo.id], conditionTree: allOf(when) });

  await openTab(page, 'Vault');
  await openTab(page, 'People');
  await page.getByRole('button', { name: /^Leo/ }).click();
  await expect(page.getByRole('button', { name: /^For Leo/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Their own email' }).click();
  await page.getByLabel('Email', { exact: true }).fill('leo@example.com');
  await button(page, 'Save').click();
  await button(page, 'Change address').click();
  await expect(sheet(page, 'Edit Leo')).toBeHidden();

  await world.advanceTo('2027-02-01T14:00:00Z');
  expect(await world.linksTo('leo@example.com')).toHaveLength(1);
  expect(await world.mailTo('jo@example.com')).toEqual([]);
});

test('a changed birth date shows what moves, and a blocked delete names the package', async ({
  page,
  owner,
  world,
}) => {
  const maya = await owner.addPerson('Maya', { birthDate: '2020-05-17' });
  const at18 = ageCondition({ recipientId: maya.id, years: 18, timeZone: 'America/Toronto' });
  await owner.activatePackage({ name: 'At 18', recipientIds: [maya.id], conditionTree: allOf(at18) });
  await openPeople(page, owner, 'Maya');

  await button(page, 'Delete person').click();
  await expect(page.getByText('Maya is part of “At 18”. Take Maya out of that package first.')).toBeVisible();

  await button(page, 'Edit').click();
  await page.getByLabel(/^Birth date/).fill('2002-05-17');
  await expect(page.getByText('“At 18” will be sent at once instead of 17 May 2038.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText(/“At 18” goes to Maya now/)).toBeVisible();
  await button(page, 'Cancel').click();

  await page.getByLabel(/^Birth date/).fill('2021-05-17');
  await expect(page.getByText('“At 18” will be sent on 17 May 2039 instead of 17 May 2038.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Born 17 May 2021')).toBeVisible();

  await world.advanceTo('2039-05-17T12:59:00Z');
  expect(await world.linksTo(maya.email)).toEqual([]);
  await world.advanceTo('2039-05-17T13:00:00Z');
  expect(await world.linksTo(maya.email)).toHaveLength(1);
});

test('a child who moves abroad gets her birthday package at 09:00 there', async ({ page, owner, world }) => {
  const maya = await owner.addPerson('Maya', { birthDate: '2020-05-17' });
  const at18 = ageCondition({ recipientId: maya.id, years: 18, timeZone: 'America/Toronto' });
  await owner.activatePackage({ name: 'At 18', recipientIds: [maya.id], conditionTree: allOf(at18) });
  await openPeople(page, owner, 'Maya');
  await button(page, 'Edit').click();
  await button(page, /Time zone/).click();
  await page.getByRole('searchbox', { name: /city or country/ }).fill('AEST');
  await button(page, /^Sydney/).click();
  await page.getByLabel('Email', { exact: true }).fill('maya@example.org');
  await button(page, 'Save').click();
  await button(page, 'Change address').click();
  await button(page, 'Use Sydney time').click();
  await expect(sheet(page, 'Edit Maya')).toBeHidden();

  await world.advanceTo('2038-05-16T22:59:00Z');
  expect(await world.linksTo('maya@example.org')).toEqual([]);
  await world.advanceTo('2038-05-16T23:00:00Z');
  expect(await world.linksTo('maya@example.org')).toHaveLength(1);
});

test('a person whom nothing needs can be deleted', async ({ page, owner }) => {
  await owner.addPerson('Sam');
  await openPeople(page, owner, 'Sam');
  await button(page, 'Delete person').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Who are you writing to?')).toBeVisible();
});

test('the list is out of the keyboard’s reach under a person’s page, and Back finds it as it was left', async ({
  page,
  owner,
}) => {
  for (const name of ['Ana', 'Jo', 'Raj', 'Sam', 'Zoe']) await owner.addPerson(name);
  await openPeople(page, owner);
  await page.setViewportSize({ width: 390, height: 420 });
  const row = page.getByRole('button', { name: /^Zoe/ });
  const unscrolled = await row.boundingBox();
  await row.evaluate((element) => element.scrollIntoView());
  const scrolled = await row.boundingBox();
  expect(scrolled.y).toBeLessThan(unscrolled.y);

  const search = await page.getByRole('searchbox').elementHandle();
  const takesFocus = () =>
    search.evaluate((input) => {
      input.focus();
      return document.activeElement === input;
    });
  await row.press('Enter');
  await expect(button(page, 'Delete person')).toBeVisible();
  await expect(row).toBeHidden();
  expect(await takesFocus()).toBe(false);

  await button(page, 'Back').click();
  await expect(row).toBeVisible();
  expect(await row.boundingBox()).toEqual(scrolled);
  expect(await takesFocus()).toBe(true);
});
