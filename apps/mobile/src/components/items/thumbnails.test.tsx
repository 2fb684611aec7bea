import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openVault, press, stayAway } from '../../../testing/app';
import { filesOnDisk } from '../../../testing/device/disk';
import { pictureOf, unreleased } from '../../../testing/device/pictures';
import { choosePhotos, untilNothingIsLeft } from '../../../testing/photos';
import { startWorld } from '../../../testing/world';

let world;
let owner;
beforeAll(async () => (world = await startWorld()));
beforeEach(async () => (owner = await world.newOwner()));

/** What the stand-in wrote in place of a JPEG, as another device reads it. */
async function storedThumbnail(title: string) {
  const find = () => owner.vault.contents.items.find((item) => item.title === title);
  await waitFor(async () => {
    await owner.vault.refresh();
    expect(find()?.hasThumbnail).toBe(true);
  });
  return Buffer.from(await owner.vault.thumbnails.read(find()))
    .toString()
    .split(';')[0];
}

const shownThumbnails = () => screen.queryAllByTestId('thumbnail', { includeHiddenElements: true });

test('a picked photo and video get thumbnails that fit, and leave no plaintext or bitmap behind', async () => {
  await openVault(world, owner);
  await choosePhotos([
    { name: 'Gravel.HEIC', mimeType: 'image/heic', bytes: pictureOf(3024, 4032, 0.5) },
    { name: 'First steps.mov', mimeType: 'video/quicktime', bytes: pictureOf(1920, 1080) },
    { name: 'Broken.mov', mimeType: 'video/quicktime', bytes: Buffer.from('not a video') },
  ]);
  await press(/Encrypt and add/);
  expect(await storedThumbnail('Gravel')).toBe('jpeg 288x384 at 0.45');
  expect(await storedThumbnail('First steps')).toBe('jpeg 384x216 at 0.7');
  await untilNothingIsLeft();
  await waitFor(() => expect(shownThumbnails()).toHaveLength(2));
  expect(unreleased.size).toBe(0);
  await owner.vault.refresh();
  expect(owner.vault.contents.items.filter(({ uploaded }) => uploaded)).toHaveLength(3);
});

test('an older video gets its thumbnail when it is first opened', async () => {
  await owner.addFile('Première [1].mov', pictureOf(1080, 1920), 'video/quicktime');
  await openVault(world, owner);
  expect(shownThumbnails()).toHaveLength(0);
  await press(/Première/);
  expect(await storedThumbnail('Première [1].mov')).toBe('jpeg 216x384 at 0.7');
  await press('Back');
  await waitFor(() => expect(shownThumbnails()).toHaveLength(1));
});

test(`a PDF is read in ${Platform.OS}’s own reader, from a copy that a lock deletes`, async () => {
  await owner.addFile('My will [2027].pdf', Buffer.from('%PDF-1.4'), 'application/pdf');
  await openVault(world, owner);
  await press(/My will/);
  await press('Read it');
  const pages = await screen.findByTestId('pdf-pages');
  expect(filesOnDisk().map(({ uri }) => uri)).toEqual([pages.props.params.source]);
  expect(pages.props.params.source).not.toContain('%');
  fireEvent(pages, 'pageChange', { nativeEvent: { position: 1, total: 3 } });
  await screen.findByText('Page 2 of 3');
  fireEvent(pages, 'error', { nativeEvent: {} });
  await screen.findByText('This document can’t be shown on this device');
  stayAway(6);
  expect(filesOnDisk()).toHaveLength(0);
});
