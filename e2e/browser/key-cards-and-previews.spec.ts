import { allOf } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { activate, fillPackage, openPackage, sheet, shown } from '../support/package-screens';
import { button } from '../support/screen';
import { openLink } from '../support/public-pages';
import { openDelivery } from '../support/recipient';
import { addressOf, on } from '../support/sending';

test('a printed key card opens the package, and the link alone does not', async ({ page, world, owner }) => {
  const al = await owner.addPerson('<b>Al</b>');
  await owner.addMessage('The safe', 'The key is under the fern.');
  await page.addInitScript(() => {
    // Chromium has no print dialog here, so the page that would be printed marks itself instead.
    window.print = () => void (document.title = 'printed');
  });
  await signIn(page, owner);
  await fillPackage(page, 'When I say', '<b>Al', 'The safe');
  await button(page, 'Review').click();

  await button(page, 'Activate').click();
  const question = sheet(page, 'One thing to decide');
  await expect(question).toContainText('For this one we suggest link only.');
  await expect(question.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(button(question, 'Activate')).toBeDisabled();
  await question.getByRole('radio', { name: /^Link and key card/ }).click();
  await expectAccessible(page);
  await button(question, 'Close').click();
  await button(page, /^Key card for/).click();
  await expectAccessible(page);
  await button(page, 'Print').click();

  const paper = page.locator('iframe').contentFrame();
  await expect.poll(() => paper.locator('html').evaluate(() => document.title)).toBe('printed');
  await expect(paper.locator('h1')).toHaveText('For <b>Al</b>');
  const words = await paper.locator('li').allTextContents();
  expect(words).toHaveLength(12);
  await button(sheet(page, 'Key card'), 'Close').click();

  await activate(page);
  await button(sheet(page, 'Have you printed the key cards?'), 'Yes, carry on').click();
  await button(page, /^For <b>Al/).click();
  await button(page, 'Send now').click();
  await button(page, 'Send it').click();

  const link = await world.linkTo(addressOf(al));
  await expect(openDelivery(world, link)).rejects.toThrow();
  const opened = await openDelivery(world, link, { keyCard: words.join(' ') });
  expect(opened.items.map(({ text }) => text)).toEqual(['The key is under the fern.']);
});

test('a preview mails the owner the recipient’s email and page, and changes nothing', async ({
  page,
  world,
  owner,
  anotherBrowser,
}) => {
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  const active = await owner.activatePackage({
    recipientIds: [ana.id, raj.id],
    greeting: 'It’s me, Elena.',
    conditionTree: allOf(on('2040-01-01')),
  });
  await signIn(page, owner);
  await openPackage(page, 'For you');
  await button(page, 'Send me a preview').click();
  await button(sheet(page, 'Whose email?'), 'Raj').click();

  const words = await page.getByTestId('preview-words').innerText();
  const link = await world.linkTo(owner.email);
  const { text } = (await world.mailTo(owner.email)).at(-1) ?? {};
  expect(text).toContain('Raj');
  expect(text).toContain('It’s me, Elena.');
  const asRaj = await anotherBrowser();
  await openLink(asRaj, world, { link, address: owner.email });
  await asRaj.getByLabel('The 12 words').fill(words);
  await button(asRaj, 'Open the package').click();
  await expect(asRaj.getByText('With all my love.')).toBeVisible();

  expect(await owner.latest(active)).toEqual(active);
  expect((await owner.vault.deliveries.list()).deliveries).toEqual([]);
  expect(await world.mailTo(addressOf(raj))).toEqual([]);
});

test('a preview from the wizard keeps the package as a draft, ready to activate', async ({
  page,
  world,
  owner,
}) => {
  await owner.addPerson('Ana');
  await owner.addMessage('A letter');
  await signIn(page, owner);
  await fillPackage(page, 'When I say', 'Ana', 'A letter');
  await button(page, 'Review').click();
  await button(page, 'Send me a preview').click();

  const keyCard = await page.getByTestId('preview-words').innerText();
  expect((await openDelivery(world, await world.linkTo(owner.email), { keyCard })).name).toBe('For Ana');
  await button(sheet(page, 'Your preview is on its way'), 'Close').click();
  await expect(shown(page, /^Saved as a draft/)).toBeVisible();
  await activate(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: '1 package' })).toBeVisible();
  await expect(button(page, /^For Ana/)).toContainText('Active');
});
