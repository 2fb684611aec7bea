import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApi, signInWithPassword } from '@sealpost/client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { closeApp, launchApp, openVault, press } from '../../../testing/app';
import { filesOnDisk } from '../../../testing/device/disk';
import { network } from '../../../testing/device/network';
import { choosePhotos, photoOf } from '../../../testing/photos';
import { type, typeWordsBack, wordsOnScreen } from '../../../testing/typing';
import { startWorld } from '../../../testing/world';

let world;
let owner;
beforeAll(async () => (world = await startWorld()));
beforeEach(async () => {
  owner = await world.newOwner();
  await openVault(world, owner);
});

async function openSetting(name: RegExp) {
  await press(/Settings/, 'tab');
  await press(name);
}

async function giveAddress(email) {
  await type('New address', email);
  await type('Passphrase', owner.passphrase);
  await type('6-digit code', await world.codeAfter(email, () => press('Email me a code')));
  await press('Use this address');
}

test('the address is changed, and a second one comes and goes', async () => {
  await openSetting(/Change email address/);
  await giveAddress((await world.newOwner()).email);
  await screen.findByText(/has a Sealpost account of its own/);
  await giveAddress('new@example.org');
  await screen.findByText('new@example.org');

  await press(/Add a second address/);
  await giveAddress('second@example.org');
  await press('Remove second address');
  await type('Passphrase', owner.passphrase);
  await press('Remove it');
  await screen.findByText('Add a second address');

  act(() => network.setAirplaneMode(true));
  await launchApp(world);
  await screen.findByText('Signed in as new@example.org');
});

test('neither sheet lets the password and the passphrase become one', async () => {
  await openSetting(/Change password/);
  await type('New password', owner.passphrase);
  await type('Passphrase', owner.passphrase);
  await press('Save new password');
  await screen.findByText(/other than your vault’s passphrase/);
  await type('New password', 'a brand new password');
  await press('Save new password');
  await screen.findByText(/Your password is changed/);
  await signInWithPassword(createApi({ baseUrl: world.url }), owner.email, 'a brand new password');

  await press(/Change passphrase/);
  await type('Current passphrase', owner.passphrase);
  await type('New passphrase', 'a brand new password');
  await type('Type it again', 'a brand new password');
  await press('Save new passphrase');
  await screen.findByText(/other than your password/);
});

test('new recovery words stay the same on going back, and count only once confirmed', async () => {
  const wordsInUse = () =>
    owner.vault.refresh().then(() => owner.vault.account.recoveryWords(owner.passphrase));
  await openSetting(/Get new recovery words/);
  await screen.findByText('What a device that stays offline keeps');
  await type('Passphrase', owner.passphrase);
  await press('Show new words');
  const words = await wordsOnScreen();
  await press('I’ve written them down');
  await press('See the words again');
  expect(await wordsOnScreen()).toEqual(words);
  expect(await wordsInUse()).toEqual(owner.recoveryWords);

  await press('I’ve written them down');
  await typeWordsBack(words);
  await press('Use the new words');
  await screen.findByText('Your new recovery words are in use.');
  expect(await wordsInUse()).toEqual(words);
});

test('an account deleted on another device is said to be, and leaves no upload here', async () => {
  act(() => network.setAirplaneMode(true));
  await choosePhotos([photoOf(1000)]);
  await press('Encrypt and add');
  await screen.findByText('Queued: uploads when you’re back online');
  await closeApp();
  expect(filesOnDisk()).not.toEqual([]);

  network.setAirplaneMode(false);
  await (await owner.openOnAnotherDevice()).account.remove();
  await launchApp(world);
  await screen.findByText(/Your account has been deleted/);
  await waitFor(async () => {
    expect(filesOnDisk()).toEqual([]);
    // The sealed memory of what was seen stays, or a server could wipe it by claiming a deletion.
    const left = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.includes(owner.vault.contents.account.id),
    );
    expect(new Set(left.map((key) => key.split('.')[1]))).toEqual(new Set(['memory']));
  });
});
