import AsyncStorage from '@react-native-async-storage/async-storage';
import { UPLOAD_CHUNK_BYTES } from '@sealpost/client';
import { MAX_FILE_BYTES } from '@sealpost/contract';
import { CHUNK_BYTES } from '@sealpost/sealing';
import { screen, waitFor } from '@testing-library/react-native';
import { closeApp, launchApp, openVault, press, stayAway, unlock } from '../../../testing/app';
import { cipher } from '../../../testing/device/crypto';
import { APP_FOLDER, disk, filesOnDisk, writeFile } from '../../../testing/device/disk';
import { keychain } from '../../../testing/device/keychain';
import { network } from '../../../testing/device/network';
import { pickers, providerAddressOf } from '../../../testing/device/pickers';
import {
  choosePhotos,
  expectSynced,
  holdsPlaintext,
  photoOf,
  untilNothingIsLeft,
  untilSealed,
} from '../../../testing/photos';
import { startWorld } from '../../../testing/world';

const ios = process.env.EXPO_OS === 'ios';

let world;
let owner;
beforeAll(async () => (world = await startWorld()));
beforeEach(async () => {
  owner = await world.newOwner();
  await openVault(world, owner);
});

/** Picks a file whose sealing stops after its first part is on the disk. */
async function pickAndStall() {
  const photo = photoOf(UPLOAD_CHUNK_BYTES + 24 * CHUNK_BYTES);
  cipher.pauseAfter(UPLOAD_CHUNK_BYTES / CHUNK_BYTES + 12);
  await choosePhotos([photo]);
  await waitFor(() => expect(cipher.isPaused() && filesOnDisk().length).toBe(2));
  return photo;
}

async function crashAndStart() {
  await closeApp();
  cipher.resume();
  await launchApp(world);
}

test('a document is sealed as it is picked, before its title is confirmed, and no copy of it stays', async () => {
  const will = { ...photoOf(1000), name: 'My will.pdf', mimeType: 'application/pdf' };
  pickers.choice = [will];
  await press('Add item');
  await press(/Documents or other files/);
  await screen.findByDisplayValue('My will');
  await untilSealed(will);
  const stored = [
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    keychain.values(),
    filesOnDisk(),
  ];
  expect(JSON.stringify(stored)).not.toMatch(/My( |%20)will/);

  expect(pickers.bytesCopiedOnUiThread).toBe(0);

  await press('Leave out My will.pdf');
  await untilNothingIsLeft();
});

test('after six minutes in the photo picker, the file is sealed behind the lock and is still there', async () => {
  const photo = photoOf(1000);
  let choose;
  await choosePhotos(new Promise((resolve) => (choose = resolve)));
  await screen.findByText('Waiting for your files');
  expect(pickers.permissionRequests).toBe(0);
  stayAway(6);
  await screen.findByLabelText('Passphrase');
  choose([photo]);
  await untilSealed(photo);

  await unlock(owner);
  await press('Encrypt and add');
  await expectSynced(owner, photo);
});

test('a file that was picked but not yet added is offered again after a restart', async () => {
  const photo = photoOf(1000);
  await choosePhotos([photo]);
  await untilSealed(photo);
  await crashAndStart();
  await unlock(owner);
  await press('Encrypt and add');
  await expectSynced(owner, photo);
});

test('a file that was being encrypted when the app died is finished before unlock, and uploads whole', async () => {
  const photo = await pickAndStall();
  await press('Encrypt and add');
  await screen.findByText(/^Encrypting/);
  await waitFor(async () => {
    await owner.vault.refresh();
    expect(owner.vault.contents.items).toHaveLength(1);
  });
  expect(network.requests.join()).not.toContain('/upload');

  await crashAndStart();
  await untilSealed(photo);
  await waitFor(() => expect(keychain.names().join()).not.toContain('sealpost.pick'));
  await unlock(owner);
  await expectSynced(owner, photo);
});

test('if the system has emptied the cache meanwhile, the file is named as lost and never sent', async () => {
  await pickAndStall();
  await press('Encrypt and add');
  await screen.findByText(/^Encrypting/);
  await closeApp();
  new disk.FileSystemDirectory(`${disk.cacheDirectory}picked`).delete();

  await crashAndStart();
  await unlock(owner);
  await screen.findByText(/closed before it had finished/);
  await press('Remove Lake');
  await screen.findByText(/Your vault is empty/);
  await untilNothingIsLeft();
  expect(network.requests.join()).not.toContain('/upload');
});

test('signing out in the middle of a file leaves nothing of it', async () => {
  const photo = await pickAndStall();
  stayAway(6);
  await press('Sign out');
  await screen.findByText('Create account');
  expect(holdsPlaintext(photo)).toBe(false);
  cipher.resume();
  await untilNothingIsLeft();
});

if (!ios) {
  test('a document is read from its provider, whose original stays, and one over 2 GB is never copied', async () => {
    const photo = photoOf(1000);
    const film = { ...photoOf(1000), name: 'Film.mov', size: MAX_FILE_BYTES + 1 };
    pickers.choice = [photo, film];
    await press('Add item');
    await press(/Documents or other files/);
    await screen.findByText(/A file can be at most 2 GB/);
    expect(holdsPlaintext(film)).toBe(false);
    await press('Encrypt and add');
    await expectSynced(owner, photo);
    expect(new disk.FileSystemFile(providerAddressOf(photo.name)).exists).toBe(true);
  });

  test('a photo chosen while Android had closed the app is offered at the next start', async () => {
    const photo = photoOf(1000);
    pickers.pending = [photo];
    await crashAndStart();
    await untilSealed(photo);
    await unlock(owner);
    await press('Encrypt and add');
    await expectSynced(owner, photo);
  });
}

test('a slow picker shows progress, and one that fails says so and leaves no copy', async () => {
  let fail;
  await choosePhotos(new Promise((_, reject) => (fail = reject)));
  await screen.findByText('Waiting for your files');
  writeFile(`${disk.cacheDirectory}ImagePicker/first.jpg`, 'the one that it had fetched');
  fail(new Error('Failed to read picked image'));
  await screen.findByText(/That could not be read/);
  expect(filesOnDisk()).toEqual([]);
  await waitFor(() => expect(screen.queryByText('Waiting for your files')).toBeNull());
});

test('what a crash left decrypted or copied is wiped at the next start, and nothing else', async () => {
  const left = [
    'decrypted/a/will.pdf',
    'ImagePicker/b.jpg',
    'DocumentPicker/c.pdf',
    'picked/d',
    '0B1D3C1E-7A52-4C0F-9A11-5E3F2D4C6B7A.heic',
  ].map((path) => disk.cacheDirectory + path);
  if (ios) left.push(`${APP_FOLDER}tmp/app.sealpost.vault-Inbox/will.pdf`);
  const others = [`${disk.cacheDirectory}font.ttf`, `${APP_FOLDER}tmp/network/reply.tmp`];
  for (const uri of [...left, ...others]) writeFile(uri, 'words');

  await launchApp(world);
  await waitFor(() => expect(filesOnDisk().map(({ uri }) => uri)).toEqual(others));
});
