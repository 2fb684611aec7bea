import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { activate, fillPackage, sheet, shown, tick } from '../support/package-screens';
import { openLink } from '../support/public-pages';
import { button, field } from '../support/screen';
import { addressOf } from '../support/sending';
import { addFamily } from '../support/verifiers';

test('a wedding letter is made, confirmed by name, and stopped from the warning', async ({
  page,
  world,
  owner,
  anotherBrowser,
}) => {
  const { raj } = await addFamily(owner);
  await owner.addMessage('On your wedding day');
  await signIn(page, owner);
  await fillPackage(page, 'For a day that will come', 'Maya', 'On your wedding day');
  await button(page, 'Next').click();
  await sheet(page, 'When something happens').waitFor();
  await button(page, 'Done').click();
  await expect(shown(page, /Say what has to happen/).last()).toBeVisible();
  await field(page, 'What has to happen').fill('Maya’s wedding day');
  await tick(page, 'Raj');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, /Or when Maya turns 35/).click();
  await button(page, 'Review').click();
  await activate(page);
  await page.getByRole('heading', { name: 'Sealed' }).waitFor();
  await button(page, 'Done').click();
  await button(page, /^Will it arrive/).click();
  await expect(shown(page, /Maya has no deputy/)).toBeVisible();

  const other = await anotherBrowser();
  await openLink(other, world, { address: addressOf(raj), link: await world.linkTo(addressOf(raj), 'v') });
  await expect(other.getByRole('heading', { name: 'Maya’s wedding day' })).toBeVisible();
  await button(other, 'This has happened').click();
  await button(other, 'Yes, it has happened').click();
  await expect(other.getByText(/Thank you for telling us/)).toBeVisible();
  await expectAccessible(other);

  await other.goto(await world.linkTo(owner.email, 'hold'));
  await button(other, 'Not yet: stop it').click();
  await expect(other.getByRole('heading', { name: 'It is stopped' })).toBeVisible();
});

test('a verifier is asked first to look in, and a check-in is answered by its button and not by its page', async ({
  page,
  world,
  owner,
}) => {
  const { raj, leave } = await addFamily(owner);
  await leave();
  await world.advanceTo('2027-08-11');
  await openLink(page, world, { address: addressOf(raj), link: await world.linkTo(addressOf(raj), 'v') });
  await expect(page.getByRole('button').first()).toHaveText('They are alive');

  await page.goto(await world.linkTo(owner.email, 'here'));
  await button(page, 'I’m still here').waitFor();
  await page.reload();
  await button(page, 'I’m still here').click();
  await expect(page.getByRole('heading', { name: 'Good to hear from you' })).toBeVisible();
});
