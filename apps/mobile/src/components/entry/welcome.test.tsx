import { createApi, fetchSealedVault, signInWithPassword, unlockVault } from '@sealpost/client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { platform } from '@/security/platform';
import { useChosenServer } from '@/store/server';
import { launchApp, press, unlock } from '../../../testing/app';
import { keychain, biometrics } from '../../../testing/device/keychain';
import { network } from '../../../testing/device/network';
import { type, typeWordsBack, wordsOnScreen } from '../../../testing/typing';
import { startWorld } from '../../../testing/world';

test('a phone asks for its server, checks that it answers, and signs in there', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  await launchApp(world);
  act(() => void useChosenServer.setState({ address: undefined }));

  await press('Sign in');
  await type('Server address', ` ${world.url.replace('http://', '')}/vault `);
  network.setAirplaneMode(true);
  await press('Use this server');
  await screen.findByText(
    `No Sealpost server answered at ${world.url}. Check the address and your connection.`,
  );
  network.setAirplaneMode(false);
  await press('Use this server');

  await type('Email', owner.email.toUpperCase());
  await type('Password', owner.password);
  await press('Sign in');
  await unlock(owner);
  await screen.findByText('Your items');
  expect(keychain.values().join()).toContain(world.url);
  expect(biometrics.prompts).toEqual([]);
});

test('a newcomer signs up with a pasted code, and what the phone seals opens with the passphrase from another keyboard', async () => {
  const world = await startWorld();
  const newcomer = {
    email: 'ann@example.com',
    password: 'a password for tests',
    passphrase: 'Zoé’s “secret” door',
  };
  await launchApp(world);
  await press('Create account');
  await type('Email', ' Ann@Example.com ');
  await type('Password', newcomer.password);
  const code = await world.codeAfter(newcomer.email, async () => {
    await press('Email me a code');
    await screen.findByLabelText('6-digit code');
  });
  await type('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await press('Continue');

  await type('Your name', 'Ann');
  await type('Passphrase', newcomer.passphrase);
  await type('Type it again', newcomer.passphrase);
  await press('Continue');
  const words = await wordsOnScreen();
  await press('I’ve written them down');
  await typeWordsBack(words);
  await press('Open my vault');
  await press('Add item');
  await press(/Write a message/);
  await type('Title', 'Hello');
  await type('Message', 'मेरी बेटी');
  await press('Save message');

  const { token } = await signInWithPassword(
    createApi({ baseUrl: world.url }),
    newcomer.email,
    newcomer.password,
  );
  const api = createApi({ baseUrl: world.url, token });
  await waitFor(async () => expect((await fetchSealedVault(api)).items).toMatchObject([{ uploaded: true }]));
  const vault = await unlockVault({ api, platform }, await fetchSealedVault(api), {
    passphrase: 'Zoé\'s "secret" door'.normalize('NFD'),
  });
  expect(await vault.items.readMessage(vault.contents.items[0])).toBe('मेरी बेटी');
});
