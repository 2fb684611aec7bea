import { joinPieces } from '@sealpost/sealing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp, openVault, press, stayAway, unlock } from '../../../../testing/app';
import { setAppState } from '../../../../testing/device/app-state';
import { disk, filesOnDisk } from '../../../../testing/device/disk';
import { microphone } from '../../../../testing/device/microphone';
import { pickers } from '../../../../testing/device/pickers';
import { holdsPlaintext, photoOf, untilNothingIsLeft, untilSealed } from '../../../../testing/photos';
import { startWorld } from '../../../../testing/world';
import { lock } from '@/store/session';

const ios = process.env.EXPO_OS === 'ios';

let world;
let owner;
beforeAll(async () => (world = await startWorld()));
beforeEach(async () => {
  owner = await world.newOwner();
  await openVault(world, owner);
});

async function choose(way) {
  await press('Add item');
  await press(way);
}

async function startRecording() {
  await choose(/Record your voice/);
  await press('Start recording');
  await screen.findByText('1:07');
}

/** Adds what is offered, and gives the newest item as another device opens it. */
async function addAndOpen() {
  const { vault } = owner;
  const before = vault.contents.itemsById;
  await press('Encrypt and add');
  await waitFor(async () => {
    await vault.refresh();
    expect(vault.contents.items.filter(({ uploaded }) => uploaded)).toHaveLength(before.size + 1);
  });
  await untilNothingIsLeft();
  const item = vault.contents.items.find(({ id }) => !before.has(id));
  const bytes = Buffer.from(await joinPieces(vault.items.read(item)));
  return { type: item.type, title: item.title, ...item.meta, bytes };
}

test('a voice is recorded as AAC after the microphone is allowed, played back, and leaves no copy', async () => {
  expect(microphone.permissionRequests).toBe(0);
  microphone.allowed = false;
  await choose(/Record your voice/);
  await screen.findByText('Sealpost is not allowed to use your microphone');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  microphone.allowed = true;
  await press('Try again');
  await press('Start recording');
  await press('Pause');
  await press('Carry on');
  await screen.findByText('Recording');
  await press('Finish');
  await press('Play What you recorded');
  await screen.findByRole('button', { name: 'Pause What you recorded' });
  expect(microphone.sound.equals(new disk.FileSystemFile(microphone.players[0].source.uri).bytesSync())).toBe(
    true,
  );
  expect(microphone.recorders).toMatchObject([
    { released: true, options: { extension: '.m4a', outputFormat: ios ? 'aac ' : 'mpeg4' } },
  ]);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await press('Keep it');

  expect(await addAndOpen()).toEqual({
    type: 'file',
    title: expect.stringMatching(/^Voice message, \d+ \w+ \d{4}$/),
    fileName: expect.stringMatching(/\.m4a$/),
    mimeType: 'audio/mp4',
    bytes: microphone.sound,
  });
  await press(/^Voice message/);
  await screen.findByRole('button', { name: /^Play Voice message/ });
});

test('a lock, a call or leaving the app ends a recording and keeps all of it, sealed, across a restart too', async () => {
  await startRecording();
  act(() => void lock());
  await untilSealed({ bytes: microphone.sound });
  await launchApp(world);
  await unlock(owner);
  await screen.findByText('Keep this one?');
  expect((await addAndOpen()).bytes).toEqual(microphone.sound);

  for (const interrupt of [microphone.ringPhone, () => setAppState('background')]) {
    await startRecording();
    act(interrupt);
    await screen.findByText('Keep this one?');
    act(() => setAppState('active'));
    expect((await addAndOpen()).bytes).toEqual(microphone.sound);
  }
});

test('the camera is asked for only when it is used, and what it takes is sealed behind a lock', async () => {
  expect(pickers.cameraRequests).toBe(0);
  pickers.cameraAllowed = false;
  await choose(/Take a photo/);
  await screen.findByText('Sealpost is not allowed to use your camera');
  await press('Not now');

  pickers.cameraAllowed = true;
  const photo = photoOf(1000);
  pickers.choice = [photo];
  await choose(/Take a photo/);
  expect(await addAndOpen()).toMatchObject({ type: 'photo', mimeType: 'image/jpeg', bytes: photo.bytes });
  expect(microphone.permissionRequests).toBe(0);

  const film = {
    ...photoOf(1000),
    name: ios ? 'a.mov' : 'a.mp4',
    mimeType: ios ? 'video/quicktime' : 'video/mp4',
  };
  let stopFilming;
  pickers.choice = new Promise((resolve) => (stopFilming = resolve));
  await choose(/Record a video/);
  await screen.findByText('Waiting for your files');
  stayAway(6);
  await screen.findByLabelText('Passphrase');
  stopFilming([film]);
  await untilSealed(film);
  expect(microphone.permissionRequests).toBe(ios ? 1 : 0);
  await unlock(owner);
  expect(await addAndOpen()).toMatchObject({
    type: 'video',
    title: expect.stringMatching(/^Video message/),
    bytes: film.bytes,
  });
});

test('the file of a recording that a crash cut short is wiped at the next start', async () => {
  await startRecording();
  // The process is gone, so nothing closes the file.
  microphone.recorders[0].stop = () => new Promise(() => {});
  expect(holdsPlaintext({ bytes: microphone.sound })).toBe(true);
  await launchApp(world);
  await waitFor(() => expect(filesOnDisk()).toEqual([]));
});
