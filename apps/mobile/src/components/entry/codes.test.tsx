import { createApi, signInWithPassword } from '@sealpost/client';
import { screen } from '@testing-library/react-native';
import { launchApp, press } from '../../../testing/app';
import { type, typeWordsBack, wordsOnScreen } from '../../../testing/typing';
import { startWorld } from '../../../testing/world';

const PASSWORD = 'a brand new password';

let world;
beforeAll(async () => (world = await startWorld()));

const signsIn = (email, password) => signInWithPassword(createApi({ baseUrl: world.url }), email, password);

async function answerMail(address, ask = 'Email me a code') {
  await type('6-digit code', await world.codeAfter(address, () => press(ask)));
  await press('Continue');
}

async function forgetPassword(email, password) {
  await launchApp(world, '/sign-in');
  await type('Email', email);
  await press('Forgot your password?');
  await type('New password', password);
}

async function choosePassphrase(passphrase) {
  await type('Your name', 'Ann');
  await type('Passphrase', passphrase);
  await type('Type it again', passphrase);
  await press('Continue');
}

test('Create account with a known address says so, and that the password is replaced', async () => {
  const { email } = await world.newOwner();
  await launchApp(world, '/sign-up');
  await type('Email', email);
  await type('Password', PASSWORD);
  await answerMail(email);
  await screen.findByText('You already have an account');
  await screen.findByText('Your password is changed');
  await signsIn(email, PASSWORD);
});

test('a reset through the second address keeps the passphrase from becoming the password', async () => {
  const { email, password, passphrase, vault } = await world.newOwner();
  const second = 'second@example.org';
  const code = await world.codeAfter(second, () => vault.account.requestAddressCode('second', second));
  await vault.account.setAddress('second', second, code);

  await forgetPassword(email, passphrase);
  await press('Email me a code');
  await screen.findByText('Check your email');
  await type('6-digit code', await world.codeAfter(second, () => press(/Use your second address/)));
  await screen.findByText(/we sent a code there/);
  await press('Continue');
  await screen.findByText('Your password was not changed');
  await signsIn(email, password);
});

test('an address with no account is told so, and its set-up keeps the words and refuses the password', async () => {
  await forgetPassword('ann@example.com', PASSWORD);
  await answerMail('ann@example.com');
  await screen.findByText('No account has that address');
  await press('Create a new account');
  await screen.findByText('Set up your vault');

  await launchApp(world);
  await choosePassphrase(PASSWORD);
  await screen.findByText(/other than your password/);
  await choosePassphrase('a first idea for it');
  const first = await wordsOnScreen();
  await press('Back');
  await choosePassphrase('a second idea for it');
  expect(await wordsOnScreen()).toEqual(first);

  await launchApp(world);
  await choosePassphrase('a second idea for it');
  expect(await wordsOnScreen()).toEqual(first);
  expect(screen.queryByText('These are new words')).toBeNull();

  await launchApp(world);
  await choosePassphrase('a third idea for it');
  await screen.findByText('These are new words');
  const words = await wordsOnScreen();
  await press('I’ve written them down');
  await typeWordsBack(words);
  await press('Open my vault');
  await screen.findByText(/Your vault is empty/);
});

test('an uninvited person is told why no code comes', async () => {
  world = await startWorld({ env: { OPEN_SIGN_UP: 'false' } });
  await launchApp(world, '/sign-up');
  await screen.findByText('New accounts are by invitation');
  await type('Email', 'stranger@example.com');
  await type('Password', PASSWORD);
  await press('Email me a code');
  await screen.findByText(/If stranger@example.com has an account or an invitation/);
  await screen.findByText(/takes new accounts by invitation/);
});
