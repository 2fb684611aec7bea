import { act, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { lock } from '@/store/session';
import { openVault, press, unlock } from '../../../testing/app';
import { CHOSEN_FOLDER, filesOnDisk, folderPicker, writeFile } from '../../../testing/device/disk';
import { startWorld } from '../../../testing/world';

const namesOnStick = () =>
  filesOnDisk(CHOSEN_FOLDER).map(({ uri }) => decodeURIComponent(uri.slice(CHOSEN_FOLDER.length)));

test('everything is written to a chosen folder, whole or not at all, and goes on through a lock', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  const letter = await owner.addMessage();
  const doomed = await owner.addMessage('Second thoughts');
  // More than one range.
  const film = await owner.addFile('Film.bin', new Uint8Array(6 * 1024 * 1024));
  writeFile(`${CHOSEN_FOLDER}Sealpost vault 2027-01-10.zip`.replaceAll(' ', '%20'), 'An earlier copy');
  await openVault(world, owner);
  await press(/Settings/, 'tab');
  await press(/Download everything/);
  await screen.findByText(/3 items in one ZIP file/);

  folderPicker.cancels = true;
  await press('Download');
  folderPicker.cancels = false;

  await owner.vault.items.remove(doomed);
  await press('Download');
  await screen.findByText(/changed or deleted while the copy was being made/);
  expect(namesOnStick()).toEqual(['Sealpost vault 2027-01-10.zip']);

  await press('Try again');
  await screen.findByText(/2 items in one ZIP file/);
  await press('Download');
  await waitFor(() => expect(namesOnStick()).toHaveLength(2));
  act(() => void lock());
  await unlock(owner);
  await screen.findByText(/Made on 10 January 2027, and up to date/);

  const [, { bytes }] = filesOnDisk(CHOSEN_FOLDER);
  expect(namesOnStick()[1]).toBe('Sealpost vault 2027-01-10 (2).zip');
  const sizes = Object.entries(unzipSync(bytes)).map(([name, content]) => [name, content.length]);
  expect(Object.fromEntries(sizes)).toMatchObject({
    'Open.html': expect.any(Number),
    [`files/${letter.versionId}.sealed`]: letter.sizeBytes,
    [`files/${film.versionId}.sealed`]: film.sizeBytes,
  });
});
