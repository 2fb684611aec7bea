import type { Page } from '@playwright/test';
import { UPLOAD_CHUNK_BYTES } from '@sealpost/client';
import { MAX_FILE_BYTES } from '@sealpost/contract';
import { randomBytes } from 'node:crypto';
import { rm, truncate, writeFile } from 'node:fs/promises';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { shown, startPackage, tick, writeLetter } from '../support/package-screens';
import { button, openTab } from '../support/screen';
import { unlock } from '../support/sign-in';
import { addFiles, chooseFiles, itemRow, lakePhoto, storedBytes } from '../support/vault-tab';

const WAITING = 'Queued: uploads when you’re back online';
const film = {
  name: 'Film.mp4',
  mimeType: 'video/mp4',
  buffer: randomBytes(2 * UPLOAD_CHUNK_BYTES + 600_000),
};

const stagedUploads = (page: Page) =>
  page.evaluate(async () => (await Array.fromAsync((await navigator.storage.getDirectory()).keys())).length);

/** Adds the film, lets its first part through, and cuts the rest until `mend`. */
async function addFilmAndCut(page: Page) {
  const offsets: number[] = [];
  const offsetOf = (url: string | URL) => Number(new URL(url).searchParams.get('offset'));
  page.on(
    'response',
    (response) => response.url().includes('/upload') && offsets.push(offsetOf(response.url())),
  );
  await page.route(
    (url) => offsetOf(url) > 0,
    (route) => route.abort(),
  );
  await addFiles(page, film);
  await expect(itemRow(page, 'Film')).toContainText(WAITING);
  return { offsets, mend: () => page.unrouteAll() };
}

test('acceptance 12: a photo added in airplane mode is queued, and uploads on reconnection', async ({
  page,
  context,
  owner,
}) => {
  await signIn(page, owner);
  const persist = await page.evaluateHandle(() => {
    const calls = { count: 0 };
    navigator.storage.persist = async () => ++calls.count > 0;
    return calls;
  });
  await context.setOffline(true);
  await addFiles(page, lakePhoto, /Photos or videos/);
  await expect(itemRow(page, 'Lake')).toContainText(WAITING);
  expect(await persist.jsonValue()).toEqual({ count: 1 });
  await expectAccessible(page);

  await context.setOffline(false);
  expect((await storedBytes(owner, 'Lake')).equals(lakePhoto.buffer)).toBe(true);
  await expect(itemRow(page, 'Lake')).toHaveText(/Lake\s*Photo\W*$/);
  await expect.poll(() => stagedUploads(page)).toBe(0);
});

test('parts that waited are sent together once the line proves quick', async ({ page, context, owner }) => {
  await signIn(page, owner);
  // The line's speed is the page's own measure, which stands still here.
  await page.evaluate(() => {
    const now = performance.now();
    performance.now = () => now;
  });
  await context.setOffline(true);
  await addFiles(page, film);
  await expect(itemRow(page, 'Film')).toContainText(WAITING);
  const requests: string[] = [];
  page.on('request', (request) => request.url().includes('/upload') && requests.push(request.url()));
  await context.setOffline(false);
  expect((await storedBytes(owner, 'Film')).equals(film.buffer)).toBe(true);
  expect(requests).toHaveLength(2);
});

test('a private window, which has no file system, keeps the parts in memory and resumes', async ({
  page,
  owner,
}) => {
  await page.addInitScript(() => {
    StorageManager.prototype.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await signIn(page, owner);
  const { offsets, mend } = await addFilmAndCut(page);
  await mend();
  expect((await storedBytes(owner, 'Film')).equals(film.buffer)).toBe(true);
  expect(offsets.filter((offset) => offset === 0)).toHaveLength(1);
});

test('a second tab leaves an upload to the first, and can finish it once that has closed', async ({
  page,
  context,
  owner,
}) => {
  await signIn(page, owner);
  await addFilmAndCut(page);
  const second = await context.newPage();
  const offsets: (string | null)[] = [];
  second.on('request', (request) => {
    if (request.url().includes('/upload')) offsets.push(new URL(request.url()).searchParams.get('offset'));
  });
  await second.goto('/');
  await unlock(second, owner);
  await expect(itemRow(second, 'Film')).toContainText('It was started in another tab');
  expect([offsets, await stagedUploads(second)]).toEqual([[], 1]);

  await page.close();
  await second.reload();
  await unlock(second, owner);
  expect((await storedBytes(owner, 'Film')).equals(film.buffer)).toBe(true);
  expect(offsets).not.toContain('0');
  await expect.poll(() => stagedUploads(second)).toBe(0);
});

test('an upload that is cancelled offline goes at once, and gives its room back when online', async ({
  page,
  context,
  owner,
}) => {
  await signIn(page, owner);
  await addFilmAndCut(page);
  await expect(page.getByText('1 of 50 items')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Cancel uploading Film').click();
  await button(page, 'Cancel upload').click();
  await expect(page.getByText(/Your vault is empty/)).toBeVisible();
  await expect.poll(() => stagedUploads(page)).toBe(0);

  await context.setOffline(false);
  await expect(page.getByText('0 of 50 items')).toBeVisible();
  await owner.vault.refresh();
  expect(owner.vault.contents.usage).toMatchObject({ items: 0, storageBytes: 0 });
});

test('when the session ends, the queue waits for the same account and is hidden from another', async ({
  page,
  owner,
  world,
}) => {
  await signIn(page, owner);
  const { mend } = await addFilmAndCut(page);
  // Changing the passphrase ends every other session.
  await owner.vault.account.setPassphrase(owner.passphrase);
  await expect(button(page, 'Sign in')).toBeVisible();
  await mend();

  const other = await world.newOwner({ name: 'Omar' });
  await signIn(page, other);
  await expect(page.getByText(/Your vault is empty/)).toBeVisible();
  await other.vault.account.setPassphrase(other.passphrase);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, owner);
  expect((await storedBytes(owner, 'Film')).equals(film.buffer)).toBe(true);
});

test('an upload that the server refuses for the plan prompts, and goes by itself once that is raised', async ({
  page,
  context,
  owner,
}) => {
  await signIn(page, owner);
  await context.setOffline(true);
  await addFiles(page, lakePhoto);
  for (let count = 0; count < 50; count++) await owner.addMessage();
  await context.setOffline(false);
  await expect(page.getByText('Upgrade to add more')).toBeVisible();
  await button(page, 'Not now').click();

  await owner.vault.account.setPlan('personal');
  await openTab(page, 'Settings');
  expect((await storedBytes(owner, 'Lake')).equals(lakePhoto.buffer)).toBe(true);
});

test('a file over 2 GB is refused as soon as it is picked', async ({ page, owner }) => {
  const path = test.info().outputPath('Too long.mov');
  await writeFile(path, '');
  await truncate(path, MAX_FILE_BYTES + 1);
  await signIn(page, owner);
  await chooseFiles(page, path);
  await expect(page.getByText('A file can be at most 2 GB.')).toBeVisible();
  await expect(button(page, 'Encrypt and add')).toBeDisabled();
  await rm(path);
});

test('a letter written inside the wizard shows as queued, and then as nothing more', async ({
  page,
  context,
  owner,
}) => {
  await owner.addPerson('Ana');
  await signIn(page, owner);
  await startPackage(page, 'When I say');
  await tick(page, 'Ana');
  await button(page, 'Next').click();
  await button(page, 'Add items').click();
  await context.setOffline(true);
  await writeLetter(page, 'A letter', 'With all my love.');
  await button(page, 'Done').click();
  await expect(shown(page, WAITING)).toHaveCount(1);

  await context.setOffline(false);
  await storedBytes(owner, 'A letter');
  await expect(shown(page, /Queued|Uploading|Not uploaded/)).toHaveCount(0);
});
