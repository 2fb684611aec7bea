import { allOf } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { openLink } from '../support/public-pages';
import { button } from '../support/screen';
import { addressOf, on } from '../support/sending';
import { DAY } from '../support/world';

test('an owner names the carer, who accepts and gives the child an address that the owner keeps', async ({
  page,
  world,
  owner,
  anotherBrowser,
}) => {
  const tom = await owner.addPerson('Tom');
  const lily = await owner.addPerson('Lily', { careOfId: tom.id });
  await owner.activatePackage({ recipientIds: [lily.id], conditionTree: allOf(on('2031-09-06')) });
  await signIn(page, owner, `/person/${lily.id}`);
  await button(page, 'Add a deputy for Lily').click();
  await expect(page.getByText('could send a link-only package to themselves')).toBeVisible();
  await button(page, 'Ask Tom').click();
  await expect(page.getByText('Has not accepted yet')).toBeVisible();

  const deputy = await anotherBrowser();
  await openLink(deputy, world, { address: addressOf(tom), link: await world.linkTo(addressOf(tom), 'v') });
  await expect(deputy.getByRole('main')).toContainText(/The next delivery is on .*2031/);
  await expectAccessible(deputy);
  await button(deputy, 'Yes, I will').click();
  await button(deputy, 'Give Lily an address of their own').click();
  await deputy.getByLabel('Lily’s own address').fill('lily@example.org');
  await deputy.getByLabel('The same address again').fill('lilly@example.org');
  await button(deputy, 'Use this address').click();
  await expect(deputy.getByText('The two addresses are not the same.')).toBeVisible();
  await deputy.getByLabel('The same address again').fill('lily@example.org');
  await button(deputy, 'Use this address').click();
  await expect(deputy.getByRole('main')).toContainText('will move to lily@example.org');

  await world.advanceBy(8 * DAY);
  await signIn(page, owner, `/person/${lily.id}`);
  await expect(page.getByText('Tom gave Lily a new address')).toBeVisible();
  await expect(page.getByText(/^Accepted /)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep the new address').click();
  await button(page, 'Use this address').click();
  await expect(page.getByText('lily@example.org', { exact: true })).toBeVisible();
});
