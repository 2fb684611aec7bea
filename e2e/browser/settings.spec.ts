import { allOf, manualCondition } from '@sealpost/conditions';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { DESKTOP } from '../support/chromium';
import { button, field, heading, storedInBrowser } from '../support/screen';
import { unlock } from '../support/sign-in';
import { databaseDump, storedBlobs } from '../support/stored';
import { startWorld } from '../support/world';

test('a plan is bought, restored and given up without losing anything', async ({ page, owner }) => {
  await signIn(page, owner, '/settings');
  await expect(page.getByText('0 of 50')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'See plans').click();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('no purchase to restore')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'See plans').click();
  await button(page, 'Choose Personal').click();
  await expect(page.getByText('of 50 GB')).toBeVisible();

  for (const name of ['A', 'B', 'C', 'D', 'E', 'F'])
    await owner.vault.refresh().then(() => owner.addPerson(name));
  await owner.vault.account.setPlan('free');
  await page.setViewportSize(DESKTOP);
  await page.reload();
  await unlock(page, owner);
  await expect(page.getByText('6 of 5', { exact: true })).toBeVisible();
  await expect(page.getByText('You hold more than this plan allows')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'See plans').click();
  await expectAccessible(page);
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('6 of 1,000')).toBeVisible();

  await button(page, 'See plans').click();
  await button(page, 'Choose Free').click();
  await button(page, 'Move to Free').click();
  await expect(page.getByText('6 of 5', { exact: true })).toBeVisible();
});

const onOperatorsServer = test.extend({
  world: async ({ browserName: _ }, provide) => {
    const world = await startWorld({ env: { SELF_SERVE_PLANS: 'false' }, mailboxPage: true });
    await provide(world);
    await world.close();
  },
});

onOperatorsServer(
  'the app says when mail stays local and when only the operator sets plans',
  async ({ page, owner }) => {
    await signIn(page, owner, '/settings');
    await expect(page.getByText('No real email is sent')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'See plans').click();
    await expect(page.getByText('set by the person who runs it')).toBeVisible();
    await expect(button(page, /^Choose/)).toHaveCount(0);
  },
);

test('the passphrase is changed, and then shows the same recovery words', async ({ page, owner }) => {
  const passphrase = 'nine otters under the bridge';
  await signIn(page, owner, '/settings');
  await button(page, 'Change passphrase').click();
  await field(page, 'Current passphrase').fill('not the passphrase');
  await field(page, 'New passphrase').fill(passphrase);
  await field(page, 'Type it again').fill(passphrase);
  await button(page, 'Save new passphrase').click();
  await expect(page.getByRole('alert')).toContainText('not the passphrase');
  await expectAccessible(page);
  await field(page, 'Current passphrase').fill(owner.passphrase);
  await button(page, 'Save new passphrase').click();
  await expect(page.getByText('Your passphrase is changed')).toBeVisible();

  await button(page, /^Lock now/).click();
  await unlock(page, { passphrase });
  await button(page, 'Show recovery words').click();
  await expect(page.getByTestId('recovery-word')).toHaveCount(0);
  await field(page, 'Passphrase').fill(passphrase);
  await button(page, 'Show the words').click();
  await expect(page.getByTestId('recovery-word')).toHaveText(owner.recoveryWords);
  await expectAccessible(page);
});

test('the chosen theme outlasts a restart, and the item list keeps a formula as text', async ({
  page,
  owner,
}) => {
  await owner.addPackage({ name: 'For "you", résumé', itemIds: [(await owner.addMessage('=1+1')).id] });
  await signIn(page, owner, '/settings');
  const download = page.waitForEvent('download');
  await button(page, /^Export item list/).click();
  const [header, row] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(header).toBe('\uFEFFTitle,Type,File name,Size in bytes,Added,Packages');
  expect(row).toMatch(/^"'=1\+1",message,.*,"For ""you"", résumé"$/);

  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

test('deleting the account first names what will never go, then leaves nothing', async ({
  page,
  world,
  owner,
}) => {
  const mira = await owner.addPerson('Mira');
  await owner.activatePackage({
    name: 'Eighteenth birthday',
    recipientIds: [mira.id],
    conditionTree: allOf(manualCondition()),
  });
  await owner.activatePackage({ name: 'Already sent' });
  await world.settle();
  await signIn(page, owner, '/settings');
  await button(page, 'Delete account').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('These will never be sent');
  await expect(dialog).toContainText('Eighteenth birthdayTo Mira');
  await expect(dialog).toContainText('links already sent to Ana will stop working');
  await expect(dialog).not.toContainText('Already sent');
  await expectAccessible(page);

  await field(page, 'Passphrase').fill(owner.passphrase);
  await button(page, 'Delete everything').click();
  await expect(page.getByText('have been deleted')).toBeVisible();
  await expect(heading(page, 'Settings')).toHaveCount(0);
  const { id } = owner.vault.contents.account;
  await expect.poll(() => storedInBrowser(page)).not.toContain(id);
  expect(Object.values(await databaseDump(world)).join()).not.toContain(mira.id);
  expect(await storedBlobs(world)).toEqual([]);
});
