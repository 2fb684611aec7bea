import { allOf } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { zipOfVault } from '../support/moving';
import { button, field, openTab } from '../support/screen';
import { addressOf, on, scheduleFor } from '../support/sending';

test('a vault is brought in from its ZIP, and what would go at once waits for a tick', async ({
  page,
  world,
  owner: before,
}) => {
  const { ana } = await scheduleFor(before, allOf(on('2027-01-12')), { name: 'Overdue' });
  await scheduleFor(before, allOf(on('2040-09-06')), { name: 'Far off' });
  const buffer = Buffer.from(await zipOfVault(before.vault));
  await before.vault.account.remove();
  await world.advanceTo('2027-01-13T12:00:00Z');
  await signIn(page, await world.newOwner());
  await openTab(page, 'Settings');
  await button(page, /^Bring a vault in/).click();

  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose the ZIP file').click();
  await (await choosing).setFiles({ name: 'Sealpost vault.zip', mimeType: 'application/zip', buffer });
  await button(page, 'Use its recovery words').click();
  await field(page, 'The copy’s recovery words').fill(before.recoveryWords.join(' '));
  await button(page, 'Open the copy').click();
  await expect(page.getByText(/can’t tell whether “Overdue” went/)).toBeVisible();
  await button(page, 'Bring it in').click();

  await expect(button(page, 'Resume 1 of 2')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: /^Overdue Sends 1 item to Ana at once/ }).click();
  await button(page, 'Resume all').click();
  await button(page, 'Yes, resume and send').click();
  await button(page, 'See your packages').click();
  expect(await world.linksTo(addressOf(ana))).toHaveLength(1);

  await button(page, /^Will it arrive/).click();
  await button(page, 'Make a sealed copy').click();
  const saving = page.waitForEvent('download');
  await button(page, /Save the dates/).click();
  expect((await saving).suggestedFilename()).toBe('Slips for Ana.ics');
  await expectAccessible(page);
});
