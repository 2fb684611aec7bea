import { createHash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, signIn, test } from '../support/browser-test';
import { LARGE, webm } from '../support/recordings';
import { button } from '../support/screen';
import { addFiles, itemRow, lakePhoto, storedBytes } from '../support/vault-tab';

const RELAYED = /\/r\/decrypted\//;
const BLOBS = '**/blob';

test('a long video plays as it is fetched, and its address ends with its screen', async ({
  page,
  context,
  owner,
}) => {
  await owner.addFile('Steps.webm', await webm(page, LARGE), 'video/webm');
  await signIn(page, owner);
  await itemRow(page, 'Steps.webm').click();
  await context.route(BLOBS, (route) => route.abort());
  await button(page, 'Show it').click();
  await expect(page.getByText('Can’t reach the server. Check')).toBeVisible({ timeout: 60_000 });

  await context.unroute(BLOBS);
  await button(page, 'Try again').click();
  const player = page.locator('video');
  await expect(player).toHaveJSProperty('videoWidth', 300);
  const address = await player.evaluate((video) => video.currentSrc);
  expect(address).toMatch(RELAYED);
  const statusOf = (url) =>
    fetch(url, { headers: { range: 'bytes=0-9' } }).then(
      ({ status }) => status,
      () => 'gone',
    );
  expect(await page.evaluate(statusOf, address)).toBe(206);

  await button(page, 'Back').click();
  await expect(player).toHaveCount(0);
  expect(await page.evaluate(statusOf, address)).toBe('gone');

  // The relay now sees this page's requests, and must leave the others alone.
  await addFiles(page, lakePhoto);
  expect((await storedBytes(owner, 'Lake')).equals(lakePhoto.buffer)).toBe(true);
});

test('without “Save as”, a large download streams through the relay', async ({ page, owner }) => {
  await page.addInitScript(() => delete window.showSaveFilePicker);
  const original = randomBytes(LARGE);
  await owner.addFile('Scans.bin', original);
  await signIn(page, owner);
  await itemRow(page, 'Scans.bin').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(download.url()).toMatch(RELAYED);
  expect(download.suggestedFilename()).toBe('Scans.bin');
  expect(original.equals(await readFile(await download.path()))).toBe(true);
  await expect(button(page, 'Download')).toBeVisible();
});

test('with “Save as”, a large download is written to the chosen file, and only if it is whole', async ({
  page,
  owner,
}) => {
  // No test can work the system's dialog, so the choice is a real file in the origin's private file system.
  await page.addInitScript(() => {
    window.showSaveFilePicker = async ({ suggestedName }) =>
      (window.chosen = await (
        await navigator.storage.getDirectory()
      ).getFileHandle(suggestedName, { create: true }));
  });
  const chosenHash = () =>
    page.evaluate(async () => {
      const bytes = await (await window.chosen.getFile()).arrayBuffer();
      return btoa(String.fromCharCode(...new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))));
    });
  const hashOf = (bytes) => createHash('sha256').update(bytes).digest('base64');
  const original = randomBytes(LARGE);
  await owner.addFile('Scans.bin', original);
  await signIn(page, owner);
  await itemRow(page, 'Scans.bin').click();

  await page.route(BLOBS, (route) =>
    route.request().headers().range.startsWith('bytes=0-') ? route.continue() : route.abort(),
  );
  await button(page, 'Download').click();
  await expect(page.getByText('It could not be opened')).toBeVisible({ timeout: 60_000 });
  expect(await chosenHash()).toBe(hashOf(''));

  await page.unroute(BLOBS);
  await button(page, 'Try again').click();
  await expect
    .poll(() => chosenHash().catch(() => 'being replaced'), { timeout: 60_000 })
    .toBe(hashOf(original));
});
