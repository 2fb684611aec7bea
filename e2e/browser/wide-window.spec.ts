import { allOf, manualCondition } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { DESKTOP } from '../support/chromium';
import { button, field, heading, openTab } from '../support/screen';
import { itemRow } from '../support/vault-tab';

test.use({ viewport: DESKTOP });

test('a wide window shows a list beside its details, and keeps its rail on every screen', async ({
  page,
  owner,
}) => {
  const letter = await owner.addMessage('A letter', 'First thoughts.');
  await owner.addMessage('A spare');
  await owner.activatePackage({
    name: 'Papers',
    itemIds: [letter.id],
    conditionTree: allOf(manualCondition()),
  });
  const details = page.getByRole('region', { name: 'Details' });
  await signIn(page, owner);

  await itemRow(page, 'A spare').click();
  await button(details, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(details).toContainText('Choose an item');

  await itemRow(page, 'A letter').click();
  await button(details, 'Edit').click();
  await field(page, 'Message').fill('Second thoughts.');
  await button(page, 'Save message').click();
  await expect(details).toContainText('Second thoughts.');
  await expect(heading(page, 'Vault')).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Packages');
  await button(page.getByRole('main'), /^Papers/).click();
  await button(details, 'Edit contents').click();
  await page.getByLabel('Note').fill('Unsaved');
  await expect(page.getByRole('tab', { name: 'Packages' })).toHaveAttribute('aria-selected', 'true');
  await openTab(page, 'People');
  await button(page, 'Discard').click();
  await expect(heading(page, 'People')).toBeVisible();
});
