import { joinPieces } from '@sealpost/sealing';
import { screen, waitFor } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { press } from './app';
import { filesOnDisk } from './device/disk';
import { keychain } from './device/keychain';
import { pickers } from './device/pickers';

export const photoOf = (size) => ({ name: 'Lake.jpg', mimeType: 'image/jpeg', bytes: randomBytes(size) });

export const holdsPlaintext = ({ bytes }) =>
  filesOnDisk().some((file) => file.bytes.includes(bytes.subarray(0, 32)));

export async function choosePhotos(choice) {
  pickers.choice = choice;
  await press('Add item');
  await press(/Photos or videos/);
}

/** Waits until the picker's copy has come and been replaced by ciphertext. */
export const untilSealed = (photo) =>
  waitFor(() => expect(filesOnDisk().length > 0 && !holdsPlaintext(photo)).toBe(true));

export const untilNothingIsLeft = () =>
  waitFor(() => {
    expect(filesOnDisk()).toHaveLength(0);
    expect(keychain.names().join()).not.toContain('sealpost.pick');
  });

export async function expectSynced({ vault }, photo) {
  await screen.findByText('Lake');
  await untilNothingIsLeft();
  await waitFor(() => expect(screen.queryByText(/Encrypting|Queued|Uploading|Not uploaded/)).toBeNull());
  await vault.refresh();
  expect(vault.contents.items).toMatchObject([{ type: 'photo', title: 'Lake', uploaded: true }]);
  expect(photo.bytes.equals(await joinPieces(vault.items.read(vault.contents.items[0])))).toBe(true);
}
