import { allOf } from '@sealpost/conditions';
import { packages } from '@sealpost/server/features/packages/tables';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { copyRow } from '../support/devices';
import { button } from '../support/screen';
import { on, scheduleFor } from '../support/sending';

test('a new tab knows what an earlier one saw, and its owner can take the vault as it is', async ({
  context,
  page,
  world,
  owner,
}) => {
  const { active } = await scheduleFor(owner, allOf(on('2030-06-01')));
  const replay = await copyRow(world, packages, active.id);
  await owner.vault.packages.update(active, { keyCards: true });
  const refreshed = page.waitForResponse((response) => response.url().includes('/sync?known='));
  await signIn(page, owner);
  await page.getByRole('tab', { name: 'Packages' }).click();
  await refreshed;
  await replay({ revision: 99 });

  const tab = await context.newPage();
  await signIn(tab, owner);
  await expect(tab.getByText('Your vault has gone back to an earlier state.')).toBeVisible();
  await button(tab, 'Review').click();
  await expect(tab.getByText('Off: the link alone opens it')).toBeVisible();
  await expectAccessible(tab);

  await button(tab, 'Take it as it is now').click();
  await tab.getByRole('dialog').getByRole('button', { name: 'Take it as it is' }).click();
  await button(tab, 'See your packages').click();
  await expect(tab.getByRole('heading', { name: 'Packages', level: 1 })).toBeVisible();
  await expect(tab.getByText(/has gone back/)).toHaveCount(0);
});
