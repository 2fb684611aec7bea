import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { pdfOf } from '../support/pdf';
import { webm } from '../support/recordings';
import { button, openTab } from '../support/screen';
import { addFiles, itemRow, lakePhoto } from '../support/vault-tab';

const heic = readFileSync(new URL('../support/lake.heic', import.meta.url));

/** As a camera stores a photo taken upright: on its side, with EXIF orientation 6. */
const upright = Buffer.concat([
  lakePhoto.buffer.subarray(0, 2),
  Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex'),
  lakePhoto.buffer.subarray(2),
]);

function pathsAskedFor(page: Page, pattern: RegExp) {
  const paths: string[] = [];
  page.context().on('request', (request) => pattern.test(request.url()) && paths.push(request.url()));
  return paths;
}

const sizeOf = (image: HTMLImageElement) => `${image.naturalWidth}x${image.naturalHeight}`;
const expectThumbnail = (page: Page, title: string, size: string) =>
  expect.poll(() => itemRow(page, title).locator('img').evaluate(sizeOf)).toBe(size);

test('new files get thumbnails, older ones when opened, and HEIC and PDF show in the app', async ({
  page,
  owner,
}) => {
  const decoders = pathsAskedFor(page, /\/pages\/libraries\//);
  await owner.addFile('IMG_0001.HEIC', heic, '');
  await owner.addFile('Locked.pdf', Buffer.from('not a PDF'), 'application/pdf');
  await owner.addMessage('For Lily', 'Dear Lily,\n\nYou are five today.');
  await signIn(page, owner);
  await expect(itemRow(page, 'For Lily')).toContainText('Dear Lily, You are five today.');
  await expect(itemRow(page, 'IMG_0001.HEIC').locator('img')).toHaveCount(0);

  await addFiles(page, [
    { ...lakePhoto, name: 'Upright.jpg', buffer: upright },
    { name: 'Steps.webm', mimeType: 'video/webm', buffer: await webm(page) },
  ]);
  await expectThumbnail(page, 'Upright', '256x384');
  await expectThumbnail(page, 'Steps', '300x150');
  expect(decoders).toEqual([]);

  await itemRow(page, 'IMG_0001.HEIC').click();
  await expect.poll(() => page.locator('img[src^="blob:"]').evaluate(sizeOf)).toBe('1200x800');
  const stored = () =>
    owner.vault.refresh().then(() => owner.vault.contents.items.filter((item) => item.hasThumbnail));
  await expect.poll(stored).toHaveLength(3);
  await button(page, 'Back').click();
  await expectThumbnail(page, 'IMG_0001.HEIC', '384x256');

  await addFiles(page, {
    name: 'Will.pdf',
    mimeType: '',
    buffer: pdfOf('My last will', 'Two', 'Three', 'Signed, Elena'),
  });
  await expectThumbnail(page, 'Will', '384x384');
  await expectAccessible(page);
  await expect.poll(stored).toHaveLength(4);
  await itemRow(page, 'Will').click();
  await expect(page.getByRole('group', { name: 'Page 1 of 4' }).locator('canvas')).toHaveText('My last will');
  await button(page, 'Read all 4 pages').click();
  await page.getByRole('group', { name: 'Page 4 of 4' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('group', { name: 'Page 4 of 4' }).locator('canvas')).toHaveText(
    'Signed, Elena',
  );
  await expectAccessible(page);
  await button(page, 'Back').click();
  await itemRow(page, 'Locked.pdf').click();
  await expect(page.getByText('This document can’t be shown on this device')).toBeVisible();
});

test('a long list fetches only the thumbnails in view, each once, and no photo', async ({ page, owner }) => {
  for (let count = 0; count < 30; count++) {
    const photo = await owner.addFile(`Scan ${count}`, Buffer.from('photo'), 'image/jpeg');
    await owner.vault.thumbnails.add(photo, lakePhoto.buffer);
  }
  const fetched = pathsAskedFor(page, /\/items\//);
  await page.setViewportSize({ width: 390, height: 700 });
  await signIn(page, owner);
  const order = (await owner.openOnAnotherDevice()).contents.items;
  await expectThumbnail(page, order[0].title, '1200x800');
  await itemRow(page, order[11].title).scrollIntoViewIfNeeded();
  await expectThumbnail(page, order[11].title, '1200x800');
  // The list draws rows two screens ahead.
  await itemRow(page, order[23].title).waitFor();
  await itemRow(page, order[0].title).scrollIntoViewIfNeeded();
  await expectThumbnail(page, order[0].title, '1200x800');

  const places = fetched.map((url) => order.findIndex(({ id }) => url.endsWith(`/items/${id}/thumbnail`)));
  expect(new Set(places).size).toBe(places.length);
  expect(places.filter((place) => place < 0 || place > 19)).toEqual([]);
});

test('a person comes from a vCard file, and number fields take Arabic digits', async ({ page, owner }) => {
  async function chooseCard(text: string) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Use a contact card (.vcf)').click();
    await (
      await chooser
    ).setFiles({ name: 'Contacts.vcf', mimeType: 'text/x-vcard', buffer: Buffer.from(text) });
  }
  await signIn(page, owner);
  await openTab(page, 'People');
  await button(page, 'Add a person').click();
  await chooseCard('Name,Email');
  await expect(page.getByText('That file holds no contact card.')).toBeVisible();
  await chooseCard(
    [
      'BEGIN:VCARD\nVERSION:3.0\nFN:Raj\nEMAIL:raj@example.com\nBDAY:19930102\nEND:VCARD',
      'BEGIN:VCARD\nVERSION:2.1\nFN;ENCODING=QUOTED-PRINTABLE:Oma=20M=C3=BCller\nEMAIL:oma@müller.example\nBDAY:--02-14\nEND:VCARD',
    ].join('\n'),
  );
  await page.getByRole('button', { name: /Oma Müller/ }).click();
  await expect(page.getByLabel('Day', { exact: true })).toHaveValue('14');
  await expectAccessible(page);
  await page.getByLabel('Day', { exact: true }).fill('٢٣');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /oma@müller\.example/ })).toBeVisible();
  await owner.vault.refresh();
  expect(owner.vault.contents.people).toMatchObject([
    { name: 'Oma Müller', email: 'oma@xn--mller-kva.example', birthDate: '--02-23' },
  ]);
});
