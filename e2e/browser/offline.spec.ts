import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { button, field, heading, openTab, setVisible, storedInBrowser } from '../support/screen';
import { unlock } from '../support/sign-in';
import { MINUTE } from '../support/world';

/** The page itself still loads, as the phone app would; only the API is out of reach. */
const cutOffServer = (page: Page) =>
  page.route('**', (route) => (route.request().resourceType() === 'xhr' ? route.abort() : route.continue()));

test('the vault unlocks with no server, from a copy that holds only ciphertext, and catches up later', async ({
  page,
  owner,
}) => {
  await owner.addMessage('Letter for Mira');
  await owner.addPerson('Mira Okafor');
  await signIn(page, owner);
  await expect.poll(() => storedInBrowser(page)).toContain('encTitle');
  expect(await storedInBrowser(page)).not.toMatch(/Letter for Mira|Okafor/);
  expect(await storedInBrowser(page)).not.toContain(owner.vault.deviceKey());

  await cutOffServer(page);
  await page.reload();
  await unlock(page, owner);
  await expect(page.getByText('Letter for Mira')).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expectAccessible(page);

  await owner.addMessage('Written elsewhere');
  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.getByText('Written elsewhere')).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a call that gets no answer keeps what was typed and offers Retry', async ({ page, owner }) => {
  await signIn(page, owner, '/settings');
  await button(page, /Change your name/).click();
  await field(page, 'Name').fill('Nonna Elena');
  await cutOffServer(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await owner.vault.refresh();
  expect(owner.vault.contents.account.displayName).toBe('Nonna Elena');
});

test('a call that hangs shows progress, and after 15 seconds a toast with Retry', async ({ page, owner }) => {
  await page.clock.install();
  await signIn(page, owner, '/settings');
  await button(page, /Change your name/).click();
  await field(page, 'Name').fill('Nonna Elena');
  await page.route('**', () => {});
  const sent = page.waitForRequest((request) => request.method() !== 'GET');
  await button(page, 'Save').click();
  await sent;
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Nonna Elena')).toBeVisible();
});

test('a session that the server ended returns to Welcome and leaves no copy', async ({ page, owner }) => {
  await owner.addMessage();
  await signIn(page, owner);
  await expect.poll(() => storedInBrowser(page)).toContain('encTitle');
  await owner.vault.account.setPassphrase('changed on another device');
  await openTab(page, 'People');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect.poll(() => storedInBrowser(page)).not.toMatch(/encTitle|token/);
});

test('five minutes out of sight lock the vault, and unlocking returns to the same screen', async ({
  page,
  owner,
}) => {
  await page.clock.install();
  await signIn(page, owner, '/settings');
  async function stayAway(minutes: number) {
    await setVisible(page, false);
    await expect(page.getByTestId('privacy-cover').last()).toBeVisible();
    await page.clock.fastForward(minutes * MINUTE);
    await setVisible(page, true);
  }
  await button(page, 'Sign out').click();
  await stayAway(4);
  await expect(page.getByTestId('privacy-cover')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toBeVisible();

  await stayAway(6);
  await expect(heading(page, 'Unlock your vault')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText(owner.name)).toHaveCount(0);
  await unlock(page, owner);
  await expect(heading(page, 'Settings')).toBeVisible();
  await openTab(page, 'Vault');
  await expect(heading(page, 'Vault')).toBeVisible();
});

test('a hidden page notices a night’s sleep, so a clock set back before the return does not dodge the lock', async ({
  page,
  owner,
}) => {
  await page.clock.install();
  await signIn(page, owner);
  await setVisible(page, false);
  const left = await page.evaluate(() => Date.now());
  // As in a computer's sleep, only the wall clock moves.
  await page.clock.setSystemTime(left + 480 * MINUTE);
  await page.clock.runFor(1000);
  await page.clock.setSystemTime(left + MINUTE);
  await setVisible(page, true);
  await expect(heading(page, 'Unlock your vault')).toBeVisible();
});
