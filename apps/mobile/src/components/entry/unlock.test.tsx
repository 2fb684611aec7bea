import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openVault, press, stayAway, unlock } from '../../../testing/app';
import { biometrics, keychain } from '../../../testing/device/keychain';
import { network } from '../../../testing/device/network';
import { startWorld } from '../../../testing/world';

const LETTER = 'Letter for Mira';

let world, owner;

beforeAll(async () => {
  world = await startWorld();
});

beforeEach(async () => {
  owner = await world.newOwner();
  await owner.addMessage(LETTER);
  await openVault(world, owner);
});

async function turnOnBiometrics() {
  await press('Settings', 'tab');
  fireEvent.press(await screen.findByRole('switch', { name: /Biometric unlock/, disabled: false }));
  await screen.findByRole('switch', { checked: true });
  await press('Vault', 'tab');
  await screen.findByText(LETTER);
  biometrics.prompts = [];
}

const covers = () => screen.queryAllByTestId('privacy-cover');
const vaultIsHidden = () => expect(screen.queryByText(LETTER, { includeHiddenElements: true })).toBeNull();

test('acceptance 11: after six minutes in the background, the biometric prompt comes before the vault', async () => {
  await turnOnBiometrics();
  stayAway(4, { asleep: false });
  expect(covers()).toHaveLength(0);
  expect(screen.getByText(LETTER)).toBeOnTheScreen();
  expect(biometrics.prompts).toEqual([]);

  let pass;
  biometrics.answer = new Promise((resolve) => (pass = resolve));
  stayAway(6);
  vaultIsHidden();
  await waitFor(() => expect(biometrics.prompts).toEqual(['Unlock your vault']));
  vaultIsHidden();

  pass(true);
  expect(await screen.findByText(LETTER)).toBeOnTheScreen();
  expect(biometrics.prompts).toHaveLength(1);
});

test('a cold start asks too, a cancelled prompt leaves the passphrase, and signing out removes the key', async () => {
  await turnOnBiometrics();
  biometrics.answer = false;
  await launchApp(world);
  await waitFor(() => expect(biometrics.prompts).toHaveLength(1));
  await screen.findByRole('button', { name: 'Use fingerprint or face', busy: false });
  vaultIsHidden();

  expect(keychain.values()).toContain(owner.vault.deviceKey());
  await press('Sign out');
  await screen.findByText('Create account');
  await waitFor(() => expect(keychain.values()).toEqual([]));
});

test('a fingerprint added later falls back to the passphrase, then offers biometrics again', async () => {
  await turnOnBiometrics();
  biometrics.addFingerprint();
  stayAway(6);
  await screen.findByText(/fingerprints or faces on this device have changed/);
  vaultIsHidden();

  await unlock(owner);
  await press('Turn it on');
  await waitFor(() => expect(keychain.values().join()).toContain('"biometrics":"on"'));
  await launchApp(world);
  expect(await screen.findByText(LETTER)).toBeOnTheScreen();
});

test.each([
  [1, 0],
  [0, 60],
  [480, 479],
  [480, 60],
  [480, 540],
])('%i minutes asleep and a clock set back by %i lock the vault', async (asleep, setBack) => {
  stayAway(asleep, { setBack });
  vaultIsHidden();
  await screen.findByText('Unlock your vault');
});

test('without biometrics only the passphrase is offered', async () => {
  biometrics.enrolled = false;
  stayAway(6);
  await screen.findByText('Unlock your vault');
  vaultIsHidden();
  expect(screen.queryByText('Use fingerprint or face')).toBeNull();

  await unlock(owner);
  await press('Settings', 'tab');
  await screen.findByText(/with a fingerprint or face set up/);
  expect(screen.queryByRole('switch')).toBeNull();
});

test('in airplane mode the vault unlocks from a copy that holds no plaintext', async () => {
  network.setAirplaneMode(true);
  await launchApp(world);
  await unlock(owner);
  expect(await screen.findByText(LETTER)).toBeOnTheScreen();
  await screen.findByText(/You’re offline/);

  const stored = JSON.stringify([
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    keychain.values(),
  ]);
  expect(stored).toContain('encTitle');
  for (const secret of [LETTER, owner.passphrase, owner.vault.deviceKey()])
    expect(stored).not.toContain(secret);

  act(() => network.setAirplaneMode(false));
  await waitFor(() => expect(screen.queryByText(/You’re offline/)).toBeNull());
});

test('an unsaved letter survives a lock and a restart, sealed', async () => {
  const words = 'What I never told you';
  await press('Add item');
  await press(/Write a message/);
  fireEvent.changeText(await screen.findByLabelText('Message'), words);
  stayAway(6);
  await screen.findByText('Unlock your vault');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(words);
  await unlock(owner);
  expect(await screen.findByDisplayValue(words)).toBeOnTheScreen();

  await launchApp(world);
  await unlock(owner);
  await press('Add item');
  await press(/Write a message/);
  expect(await screen.findByDisplayValue(words)).toBeOnTheScreen();
});
