import { expect, expectAccessible, test } from '../support/browser-test';
import { button, field, heading } from '../support/screen';
import { enterPassword, keepRecoveryWords, signInByHand, unlock } from '../support/sign-in';

test('a newcomer signs up, is stopped at each mistake, and opens the vault on another keyboard', async ({
  page,
  world,
}) => {
  const password = 'my account password';
  await page.goto('/settings');
  await expect(button(page, 'Create account')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Create account').click();
  await field(page, 'Email').fill('ann');
  await field(page, 'Password').fill('short');
  await button(page, 'Email me a code').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expectAccessible(page);
  await field(page, 'Email').fill(' Ann@Example.com ');
  await field(page, 'Password').fill(password);
  const code = await world.codeAfter('ann@example.com', () => button(page, 'Email me a code').click());

  await field(page, '6-digit code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('not right');
  await expectAccessible(page);
  await field(page, '6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Continue').click();

  // The password is refused as the passphrase even by a page that never saw it typed.
  await expect(heading(page, 'Set up your vault')).toBeVisible();
  await page.reload();
  await field(page, 'Your name').fill('Ann Ito');
  await expect(page.getByText('your vault can never be opened')).toBeVisible();
  await expectAccessible(page);
  const choose = async (passphrase: string, again = passphrase) => {
    await field(page, 'Passphrase').fill(passphrase);
    await field(page, 'Type it again').fill(again);
    await button(page, 'Continue').click();
  };
  await choose('too short');
  await expect(page.getByRole('alert')).toContainText('at least 12');
  await choose(password);
  await expect(page.getByRole('alert')).toContainText('other than your password');
  await choose("Zoé's secret door", "Zoé's secret doer");
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await choose("Zoé's secret door");

  await expect(page.getByTestId('recovery-word')).toHaveCount(24);
  await expectAccessible(page);
  const shownFirst = await page.getByTestId('recovery-word').allTextContents();
  await button(page, 'I’ve written them down').click();
  await button(page, 'Open my vault').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await expectAccessible(page);
  await button(page, 'Back').click();
  expect(await keepRecoveryWords(page)).toEqual(shownFirst);
  await expect(heading(page, 'Vault')).toBeVisible();

  await page.goto('/settings');
  await expect(heading(page, 'Unlock your vault')).toBeVisible();
  await expectAccessible(page);
  await unlock(page, { passphrase: 'Zoé’s secret door'.normalize('NFD') });
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page.getByText('ann@example.com')).toBeVisible();
});

test('a code signs in without the password, and replaces a forgotten one', async ({ page, world, owner }) => {
  async function answerMail() {
    await field(page, '6-digit code').fill(
      await world.codeAfter(owner.email, () => button(page, 'Email me a code').click()),
    );
    await button(page, 'Continue').click();
    await expect(heading(page, 'Unlock your vault')).toBeVisible();
    await button(page, 'Sign out').click();
  }
  await page.goto('/');
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(owner.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await expectAccessible(page);
  await button(page, 'Email me a code instead').click();
  await answerMail();

  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(owner.email);
  await button(page, 'Forgot your password?').click();
  await field(page, 'New password').fill('a brand new password');
  await answerMail();

  await signInByHand(page, { ...owner, password: 'a brand new password' });
  await expect(heading(page, 'Vault')).toBeVisible();
});

test('five wrong passphrases sign out, counted across a restart', async ({ page, owner }) => {
  const guess = async () => {
    await field(page, 'Passphrase').fill('not the passphrase');
    await button(page, 'Unlock').click();
  };
  await enterPassword(page, owner);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    if (left === '2 tries') await page.reload();
    await guess();
    await expect(page.getByRole('alert')).toContainText(`${left} left`);
  }
  await guess();
  await expect(page.getByText('signed out after 5 wrong passphrases')).toBeVisible();
  await page.goto('/vault');
  await expect(button(page, 'Create account')).toBeVisible();
});

test('pasted recovery words set a new passphrase, and a misspelt one is named', async ({ page, owner }) => {
  await owner.addMessage('Still here');
  const numbered = owner.recoveryWords.map((word, index) => `${index + 1}. ${word.toUpperCase()}`);
  const passphrase = 'a passphrase to remember';
  await enterPassword(page, owner);
  await button(page, 'Forgot your passphrase?').click();
  await field(page, 'Recovery words').fill(numbered.with(6, '7. aplpe').join('\n'));
  await field(page, 'New passphrase').fill(passphrase);
  await field(page, 'Type it again').fill(passphrase);
  await button(page, 'Set passphrase and unlock').click();
  await expect(page.getByRole('alert')).toContainText('Word 7');
  await expectAccessible(page);

  await field(page, 'Recovery words').fill(`${numbered.join('\n')} `);
  await button(page, 'Set passphrase and unlock').click();
  await expect(page.getByText('Still here')).toBeVisible();
  await page.reload();
  await unlock(page, { passphrase });
  await expect(page.getByText('Still here')).toBeVisible();
});
