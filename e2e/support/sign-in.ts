import type { Page } from '@playwright/test';
import type { Owner } from './owner';

/** Opens the web app as an owner who already has a vault, and ends on the Vault tab. */
export async function signIn(page: Page, owner: Pick<Owner, 'email' | 'password' | 'passphrase'>) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByLabel('Email', { exact: true }).fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await page.keyboard.press('Enter');
  await page.getByLabel('Passphrase', { exact: true }).fill(owner.passphrase);
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'Vault', level: 1 }).waitFor();
}
