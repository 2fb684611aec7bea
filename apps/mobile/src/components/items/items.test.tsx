import AsyncStorage from '@react-native-async-storage/async-storage';
import { UPLOAD_CHUNK_BYTES } from '@sealpost/client';
import { joinPieces } from '@sealpost/sealing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openVault, press, stayAway, unlock } from '../../../testing/app';
import { disk, filesOnDisk, writeFile } from '../../../testing/device/disk';
import { network } from '../../../testing/device/network';
import { pickers } from '../../../testing/device/pickers';
import { choosePhotos, expectSynced, holdsPlaintext, photoOf } from '../../../testing/photos';
import { startWorld } from '../../../testing/world';

const WAITING = 'Queued: uploads when you’re back online';

let world;
let owner;
beforeAll(async () => (world = await startWorld()));
beforeEach(async () => (owner = await world.newOwner()));

async function queueOffline(photo) {
  act(() => network.setAirplaneMode(true));
  await choosePhotos([photo]);
  await press('Encrypt and add');
  await screen.findByText(WAITING);
  expect(holdsPlaintext(photo)).toBe(false);
}

test('acceptance 12: a photo added in airplane mode is queued, outlasts a restart, and uploads on reconnection', async () => {
  const photo = photoOf(UPLOAD_CHUNK_BYTES + 1000);
  await openVault(world, owner);
  await queueOffline(photo);

  await launchApp(world);
  await unlock(owner);
  await screen.findByText(WAITING);
  act(() => network.setAirplaneMode(false));
  await expectSynced(owner, photo);
});

test('a 4 MB photo that release 0.1.0 queued offline uploads after a restart', async () => {
  const photo = photoOf(4 * 1024 * 1024);
  const { items, contents } = owner.vault;
  const details = { type: 'photo', title: 'Lake', fileName: photo.name, mimeType: photo.mimeType };
  const { item } = items.prepare({ ...details, plainBytes: photo.bytes.length });
  const sealed = await joinPieces(items.seal({ item }, [new Uint8Array(photo.bytes)]));
  writeFile(`${disk.documentDirectory}uploads-v1/${item.id}/0`, sealed);
  await AsyncStorage.setItem(
    `sealpost.uploads.v1.${contents.account.id}.${item.id}`,
    JSON.stringify({ upload: { item, isNewVersion: false }, queuedAt: '2027-01-09T12:00:00.000Z' }),
  );

  await openVault(world, owner);
  await expectSynced(owner, photo);
});

test('a half-written message outlasts a lock', async () => {
  await openVault(world, owner);
  await press('Add item');
  await press(/Write a message/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Dear Ana, today you');
  stayAway(6);
  await unlock(owner);
  await screen.findByDisplayValue('Dear Ana, today you');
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
  stayAway(6);
  expect(filesOnDisk()).toHaveLength(0);
});

test('a video plays from a decrypted copy, which a lock deletes', async () => {
  const film = photoOf(300_000);
  await owner.addFile('First steps.mov', film.bytes, 'video/quicktime');
  await openVault(world, owner);
  await press(/First steps/);
  const { player } = (await screen.findByLabelText('First steps.mov')).props;
  expect(filesOnDisk()).toEqual([{ uri: player.source, bytes: film.bytes }]);

  act(() => player.emit('statusChange', { status: 'error' }));
  await screen.findByText('This video can’t be shown on this device');
  stayAway(6);
  expect(filesOnDisk()).toHaveLength(0);
});

test('the item list goes to the share sheet, and its copy is deleted at lock', async () => {
  await owner.addMessage('=1+1');
  await openVault(world, owner);
  await press('Settings', 'tab');
  await press(/Export item list/);
  await waitFor(() => expect(pickers.shared).toMatchObject([{ name: 'Sealpost items.csv' }]));
  expect(Buffer.from(pickers.shared[0].bytes).toString()).toContain(`"'=1+1",message`);
  stayAway(6);
  expect(filesOnDisk()).toHaveLength(0);
});
