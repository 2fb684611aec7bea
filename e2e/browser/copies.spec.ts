import type { Page } from '@playwright/test';
import { readFileSync, truncateSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { encodeQR } from 'qr';
import { expect, expectAccessible, signIn, test as base } from '../support/browser-test';
import {
  digest,
  digestsInZip,
  fillForCopy,
  noise,
  readZip,
  saveCopy,
  unpackInto,
  vaultFilesIn,
} from '../support/copies';
import { scratchFolder } from '../support/programs';
import { LARGE, webm } from '../support/recordings';
import { button, field, heading, openTab } from '../support/screen';

const test = base.extend<{ folder: string }>({
  folder: async ({ browserName: _ }, provide) => {
    const { path, remove } = scratchFolder();
    await provide(path);
    remove();
  },
});

const sample = (name: string) => readFileSync(new URL(`../support/${name}`, import.meta.url));

async function downloaded(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await download.path());
}

/** Opens Open.html with no network. The list gathers each request that it tries, and each that its policy stops. */
async function openFromDisk(page: Page, address: string) {
  const attempts: string[] = [];
  await page.context().setOffline(true);
  page.on(
    'request',
    (request) =>
      /^(blob|data):/.test(request.url()) || request.url() === address || attempts.push(request.url()),
  );
  page.on(
    'console',
    (message) => /Content.Security.Policy/.test(message.text()) && attempts.push(message.text()),
  );
  await page.goto(address);
  return attempts;
}

/** No test can work the system's dialog, and a page from a file has no private file system, so this stands in. */
function pickFolderInMemory() {
  const files = (window.picked = new Map());
  const getFileHandle = async (name) => ({
    async createWritable() {
      const parts = [];
      return {
        write: async (piece) => parts.push(new Blob([piece])),
        close: async () => files.set(name, new Blob(parts)),
        abort() {},
      };
    },
  });
  window.showDirectoryPicker = async () => ({
    getDirectoryHandle: async (name, options) =>
      options?.create || name === 'Everything in the vault'
        ? { name, getFileHandle }
        : Promise.reject(new DOMException('', 'NotFoundError')),
  });
}

async function pickedDigests() {
  const hex = async (blob) =>
    Array.from(new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer())), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  return Object.fromEntries(
    await Promise.all([...window.picked].map(async ([name, blob]) => [name, await hex(blob)])),
  );
}

test('Open.html shows a whole vault from its folder and saves every byte, with no request', async ({
  page,
  world,
  owner,
  folder,
}) => {
  const { files } = await fillForCopy(owner);
  const media = {
    'lake.jpg': [sample('lake.jpg'), 'image/jpeg'],
    'lake.heic': [sample('lake.heic'), 'image/heic'],
    'Hello.webm': [await webm(page), 'video/webm'],
  };
  for (const [name, [bytes, type]] of Object.entries(media)) {
    await owner.addFile(name, bytes, type);
    files[name] = digest(bytes);
  }
  const saved = await saveCopy(await owner.vault.copies.prepareVaultCopy(), folder);
  unpackInto(join(folder, 'unpacked'), readFileSync(saved.zip));
  await page.addInitScript(pickFolderInMemory);
  const attempts = await openFromDisk(page, saved.page);
  await expectAccessible(page);

  await page.locator('#zip').setInputFiles(saved.reader);
  await expect(page.getByRole('alert')).toContainText('This is not a Sealpost copy');
  await page.locator('#folder').setInputFiles(join(folder, 'unpacked'));
  await field(page, 'Passphrase').fill(owner.passphrase);
  await button(page, 'Open the vault').click();

  await expect(page.getByText('Be kind. <b>Always</b>.')).toBeVisible();
  await expect(page.getByText('Note: Read this slowly.')).toBeVisible();
  for (const name of ['lake.jpg', 'lake.heic']) {
    await button(page, `See ${name}`).scrollIntoViewIfNeeded();
    await expect
      .poll(() => page.getByAltText(name).evaluate((image) => image.naturalWidth))
      .toBeGreaterThan(0);
  }
  await button(page, 'Play Hello.webm').click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 300);

  await button(page, 'Save everything').click();
  await expect(page.getByText('Saved in the new folder “Everything in the vault (2)”.')).toBeVisible();
  expect(await page.evaluate(pickedDigests)).toEqual({
    ...files,
    'People and packages.txt': expect.any(String),
  });
  expect(attempts).toEqual([]);

  await page.context().setOffline(false);
  const reached = (url) =>
    fetch(url, { mode: 'no-cors' }).then(
      () => true,
      () => false,
    );
  expect(await page.evaluate(reached, `${world.url}/health`)).toBe(false);
});

test('Open.html opens a send by a photo of its slip, and gives what a cut copy still holds', async ({
  page,
  owner,
  folder,
}) => {
  const { files, lily } = await fillForCopy(owner);
  const prepared = await owner.vault.copies.prepareSealedCopy(lily.id);
  const saved = await saveCopy(prepared, folder);
  truncateSync(saved.zip, statSync(saved.zip).size - 100_000);
  await page.addInitScript(() => delete window.showDirectoryPicker);
  const attempts = await openFromDisk(page, saved.page);
  await page.locator('#zip').setInputFiles(saved.zip);
  const [fifth, , lastWords] = prepared.slips;

  const buffer = Buffer.from(encodeQR(fifth.qr, 'gif', { border: 4, scale: 8 }));
  await page.locator('#photo').setInputFiles({ name: 'slip.gif', mimeType: 'image/gif', buffer });
  await expect(heading(page, 'Lily 5')).toBeVisible();
  await expect(page.getByText('Lily 6')).toHaveCount(0);
  await button(page, 'Close this, or open another slip').click();

  await field(page, 'The 12 words inside the slip, in order').fill(lastWords.qr);
  await button(page, 'Open it').click();
  await expect(page.getByRole('alert')).toContainText(
    /This copy is cut short, so it lacks “.résumé 🎂\.pdf.”/,
  );
  await expectAccessible(page);
  const kept = ['Farewell.txt', 'empty.bin', 'サンプル.txt', 'a.txt'].map((name) => [name, files[name]]);
  expect(digestsInZip(await downloaded(page, 'Save everything'))).toEqual({
    ...Object.fromEntries(kept),
    'A note from Elena Rossi.txt': digest('Read this slowly.'),
  });
  expect(attempts).toEqual([]);
});

test('everything is offered before the account is deleted, and the browser downloads it by itself', async ({
  page,
  owner,
}) => {
  const film = noise('film', LARGE);
  await owner.addFile('Film.bin', film);
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await button(page, /Download everything first/).click();
  await expect(page.getByText('1 item in one ZIP file')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(download.suggestedFilename()).toBe('Sealpost vault 2027-01-10.zip');
  const copy = await readZip(readFileSync(await download.path()));
  expect(await vaultFilesIn(copy, { passphrase: owner.passphrase })).toEqual({ 'Film.bin': digest(film) });
  await button(page, 'Done').click();
  await expect(button(page, /Download everything first/)).toContainText('and up to date');
});
