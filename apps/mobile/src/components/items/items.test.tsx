import { UPLOAD_CHUNK_BYTES } from '@sealpost/client';
import { joinPieces } from '@sealpost/sealing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { randomBytes } from 'node:crypto';
import { Linking } from 'react-native';
import { lock } from '@/store/session';
import { closeApp, launchApp, openVault, press, unlock } from '../../../testing/app';
import { setAppState } from '../../../testing/device/app-state';
import { filesOnDisk } from '../../../testing/device/disk';
import { network } from '../../../testing/device/network';
import { pickers } from '../../../testing/device/pickers';
import { startWorld } from '../../../testing/world';

const WAITING = 'Queued: uploads when you’re back online';
const photoOf = (size) => ({ name: 'Lake.jpg', mimeType: 'image/jpeg', bytes: randomBytes(size) });
const holdsPlaintext = ({ bytes }) =>
  filesOnDisk().some((file) => file.bytes.includes(bytes.subarray(0, 32)));

let world;
let owner;
beforeAll(async () => (world = await startWorld()));
beforeEach(async () => (owner = await world.newOwner()));

async function choosePhotos(choice) {
  pickers.choice = choice;
  await press('Add item');
  await press(/Photos or videos/);
}

async function queueOffline(photo) {
  act(() => network.setAirplaneMode(true));
  await choosePhotos([photo]);
  await press('Encrypt and add');
  await screen.findByText(WAITING);
  // The row says so as soon as the first call fails, which can be before the file is sealed.
  await waitFor(() => expect(holdsPlaintext(photo)).toBe(false));
}

async function expectSynced(photo) {
  await waitFor(() => expect(filesOnDisk()).toHaveLength(0));
  expect(screen.getByText('Lake')).toBeTruthy();
  expect(screen.queryByText(/Queued|Uploading|Not uploaded/)).toBeNull();
  await owner.vault.refresh();
  const [item] = owner.vault.contents.items;
  expect(item).toMatchObject({ type: 'photo', title: 'Lake', uploaded: true });
  expect(photo.bytes.equals(await joinPieces(owner.vault.items.read(item)))).toBe(true);
}

test('acceptance 12: a photo added in airplane mode is queued, and uploads on reconnection', async () => {
  const photo = photoOf(UPLOAD_CHUNK_BYTES + 1000);
  await openVault(world, owner);
  await queueOffline(photo);

  act(() => network.setAirplaneMode(false));
  await expectSynced(photo);
});

test('a 4 MB photo queued offline uploads after a restart', async () => {
  const photo = photoOf(4 * 1024 * 1024);
  await openVault(world, owner);
  await queueOffline(photo);

  await launchApp(world);
  await unlock(owner);
  await screen.findByText(WAITING);
  act(() => network.setAirplaneMode(false));
  await expectSynced(photo);
});

test('ciphertext that a crash damaged is never sent', async () => {
  await openVault(world, owner);
  await queueOffline(photoOf(1000));
  await closeApp();
  const [{ uri, bytes }] = filesOnDisk();
  new File(uri).write(bytes.fill(0, 500));

  network.setAirplaneMode(false);
  await launchApp(world);
  await unlock(owner);
  await screen.findByText(/closed before it had finished/);
  await press('Remove Lake');
  await screen.findByText(/Your vault is empty/);
  expect(network.requests.filter((request) => request.includes('/items'))).toEqual([]);
});

test('after six minutes in the photo picker, the vault is locked and the picked file is still there', async () => {
  const photo = photoOf(1000);
  let choose;
  await openVault(world, owner);
  await choosePhotos(new Promise((resolve) => (choose = resolve)));
  act(() => setAppState('background'));
  const later = jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + 6 * 60_000);
  setAppState('active');
  later.mockRestore();
  await screen.findByLabelText('Passphrase');
  await act(async () => choose([photo]));

  await unlock(owner);
  await press('Encrypt and add');
  await screen.findByText('Lake');
  await expectSynced(photo);
});

test('a half-written message outlasts a lock', async () => {
  await openVault(world, owner);
  await press('Add item');
  await press(/Write a message/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Dear Ana, today you');
  await act(lock);
  await unlock(owner);
  await screen.findByDisplayValue('Dear Ana, today you');
});

test('a denied photo permission is explained, with a way to Settings', async () => {
  pickers.photosAllowed = false;
  await openVault(world, owner);
  await choosePhotos([]);
  await screen.findByText('Sealpost can’t see your photos');
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('a shared file is the original, and no decrypted copy outlasts its screen or a lock', async () => {
  const photo = photoOf(300_000);
  await owner.addFile('../résumé 🎂.jpg', photo.bytes, photo.mimeType);
  await openVault(world, owner);

  await press(/résumé/);
  await press('Share or save');
  await waitFor(() => expect(pickers.shared).toHaveLength(1));
  expect(pickers.shared[0].name).toBe('résumé 🎂.jpg');
  expect(photo.bytes.equals(pickers.shared[0].bytes)).toBe(true);
  expect(holdsPlaintext(photo)).toBe(true);
  await press('Back');
  await waitFor(() => expect(filesOnDisk()).toHaveLength(0));

  await press(/résumé/);
  await screen.findByLabelText('../résumé 🎂.jpg');
  await act(lock);
  expect(filesOnDisk()).toHaveLength(0);
});

test('what a crash left decrypted is wiped at the next start', async () => {
  for (const path of [
    'decrypted/a/will.pdf',
    'ImagePicker/b.jpg',
    'DocumentPicker/c.pdf',
    '0B1D3C1E-7A52-4C0F-9A11-5E3F2D4C6B7A.heic',
    'font.ttf',
  ]) {
    new File(Paths.cache, path).create({ intermediates: true });
  }
  await launchApp(world);
  expect(filesOnDisk().map(({ uri }) => uri)).toEqual([`${Paths.cache.uri}font.ttf`]);
});
