import type { Page } from '@playwright/test';
import { createApi, signInWithPassword } from '@sealpost/client';
import type { Inbox } from './mail';
import type { Owner } from './owner';

/** Types the passphrase at the Unlock screen, which follows every sign-in and every page load. */
export async function unlock(page: Page, { passphrase }: Pick<Owner, 'passphrase'>) {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'Unlock your vault' }).waitFor({ state: 'detached' });
}

/** Ends at the Unlock screen. */
export async function enterPassword(page: Page, owner: Pick<Owner, 'email' | 'password'>) {
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'Unlock your vault' }).waitFor();
}

type Returning = Pick<Owner, 'email' | 'password' | 'passphrase'>;

async function unlockAndWait(page: Page, owner: Returning) {
  await unlock(page, owner);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
}

/** Through the sign-in form and the Unlock screen to the Vault tab. */
export async function signInByHand(page: Page, owner: Returning) {
  await enterPassword(page, owner);
  await unlockAndWait(page, owner);
}

/** Opens the web app at `path` or else on the Vault tab, as an owner who signed in on this browser earlier. */
export async function signIn(page: Page, owner: Returning, path = '/') {
  // Any small document of the server's gives access to the app's storage.
  await page.goto('/health');
  const server = new URL(page.url()).origin;
  const { token, user } = await signInWithPassword(
    createApi({ baseUrl: server }),
    owner.email,
    owner.password,
  );
  const account = {
    server,
    token,
    user: { id: user.id, email: user.email },
    hasVault: true,
    biometrics: 'off',
  };
  await page.evaluate((text) => localStorage.setItem('sealpost.account.v1', text), JSON.stringify(account));
  await page.goto(path);
  await unlockAndWait(page, owner);
}

/** Reads the recovery words off the screen and types back the three that are asked for. */
export async function keepRecoveryWords(page: Page): Promise<string[]> {
  await page.getByRole('heading', { name: 'Your recovery words' }).waitFor();
  const words = await page.getByTestId('recovery-word').allTextContents();
  await page.getByRole('button', { name: 'I’ve written them down' }).click();
  await page.getByRole('heading', { name: 'Check your copy' }).waitFor();
  for (const field of await page.getByRole('textbox').all()) {
    const place = Number((await field.getAttribute('aria-label'))?.replace('Word ', ''));
    await field.fill(words[place - 1] ?? '');
  }
  await page.getByRole('button', { name: 'Open my vault' }).click();
  return words;
}

type Newcomer = Pick<Owner, 'name' | 'email' | 'password' | 'passphrase'>;

/** From Welcome to the Vault tab, through every screen that a new owner sees. Gives the recovery words. */
export async function signUpInBrowser(page: Page, mail: Pick<Inbox, 'codeAfter'>, newcomer: Newcomer) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Email', { exact: true }).fill(newcomer.email);
  await page.getByLabel('Password', { exact: true }).fill(newcomer.password);
  const code = await mail.codeAfter(newcomer.email, () => page.keyboard.press('Enter'));
  await page.getByLabel('6-digit code').fill(code);
  await page.keyboard.press('Enter');
  await page.getByLabel('Your name').fill(newcomer.name);
  await page.getByLabel('Passphrase', { exact: true }).fill(newcomer.passphrase);
  await page.getByLabel('Type it again').fill(newcomer.passphrase);
  await page.keyboard.press('Enter');
  const words = await keepRecoveryWords(page);
  await page.getByRole('heading', { name: 'Vault', exact: true }).waitFor();
  return words;
}
