import type { Page } from '@playwright/test';
import { allOf, manualCondition } from '@sealpost/conditions';
import { CHUNK_BYTES } from '@sealpost/sealing';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { button } from '../support/screen';
import { databaseDump, storedBlobs } from '../support/stored';
import { chooseFiles, itemRow, lakePhoto, storedBytes } from '../support/vault-tab';
import { HOUR } from '../support/world';

async function writeMessage(page: Page, title: string, text: string) {
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await page.getByLabel('Message', { exact: true }).fill(text);
  await button(page, 'Save message').click();
}

async function startMessage(page: Page) {
  await button(page, 'Add item').click();
  await page.getByRole('button', { name: /Write a message/ }).click();
}

async function download(page: Page) {
  const started = page.waitForEvent('download');
  await button(page, 'Download').click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('acceptance 1: a message added to an empty vault appears, and is stored only as ciphertext', async ({
  page,
  owner,
  world,
}) => {
  await signIn(page, owner);
  await expect(page.getByText('Your vault is empty — add a file or write a message.')).toBeVisible();
  await expectAccessible(page);

  await startMessage(page);
  await button(page, 'Save message').click();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await expect(page.getByText('Write your message.')).toBeVisible();
  await expectAccessible(page);
  await writeMessage(page, 'For your eighteenth', 'The treasure is under the pear tree.');

  await expect(itemRow(page, 'For your eighteenth')).toBeVisible();
  expect((await storedBytes(owner, 'For your eighteenth')).toString()).toBe(
    'The treasure is under the pear tree.',
  );
  const dump = await databaseDump(world);
  const { enc_title } = JSON.parse(dump['public.items']);
  const stored = Buffer.concat([
    Buffer.from(JSON.stringify(dump)),
    Buffer.from(enc_title, 'base64url'),
    ...(await storedBlobs(world)),
  ]);
  expect(stored.includes('eighteenth')).toBe(false);
  expect(stored.includes('pear tree')).toBe(false);
});

test('acceptance 2: the 51st item on the free plan brings the upgrade prompt, and nothing is uploaded', async ({
  page,
  owner,
}) => {
  for (let count = 1; count < 50; count++) await owner.addMessage(`Letter ${count}`);
  await signIn(page, owner);
  const posts: string[] = [];
  page.on('request', (request) => request.url().includes('/items') && posts.push(request.url()));

  await chooseFiles(page, [lakePhoto, { ...lakePhoto, name: 'Second.jpg' }]);
  await expect(
    page.getByText('The Free plan holds 50 items, so there is room for 1 of these 2.'),
  ).toBeVisible();
  await expect(page.getByLabel('Title of Lake.jpg')).toBeHidden();
  await expectAccessible(page);
  expect(posts).toEqual([]);
  await button(page, 'Leave out Second.jpg').click();
  await button(page, 'Encrypt and add').click();
  await storedBytes(owner, 'Lake');
  await expect(page.getByText('50 of 50 items')).toBeVisible();

  posts.length = 0;
  await button(page, 'Add item').click();
  await expect(page.getByText('Upgrade to add more')).toBeVisible();
  await expect(button(page, 'See plans')).toBeVisible();
  expect(posts).toEqual([]);
});

test('several files are added at once, found by type and title, and come back byte for byte', async ({
  page,
  owner,
}) => {
  const files = [
    lakePhoto,
    { name: 'サンプル.txt', mimeType: 'text/plain', buffer: Buffer.from('こんにちは') },
    { name: 'résumé 🎂.pdf', mimeType: 'application/pdf', buffer: randomBytes(CHUNK_BYTES + 1) },
    { name: 'no extension', mimeType: '', buffer: randomBytes(CHUNK_BYTES) },
    { name: 'empty.bin', mimeType: '', buffer: Buffer.alloc(0) },
    { name: 'one.bin', mimeType: '', buffer: randomBytes(1) },
  ];
  await signIn(page, owner);
  await chooseFiles(page, files);
  await page.getByLabel('Title of one.bin').fill(' ');
  await button(page, 'Encrypt and add').click();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Title of one.bin').fill('one');
  await button(page, 'Encrypt and add').click();

  for (const { name, buffer } of files) {
    await itemRow(page, name.split('.')[0]).click();
    const saved = await download(page);
    expect(saved.name).toBe(name);
    expect(saved.bytes.equals(buffer)).toBe(true);
    if (name === 'Lake.jpg') await expect(page.getByRole('img', { name: 'Lake' }).first()).toBeAttached();
    if (name.endsWith('.txt')) await expect(page.getByText('こんにちは')).toBeVisible();
    await button(page, 'Back').click();
  }

  const rows = page.getByRole('button').filter({ has: page.getByText(/^(Photo|Document|PDF|File)$/) });
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(rows).toHaveCount(2);
  await page.getByLabel('Search titles').fill('RESUME');
  await expect(rows).toHaveText([/résumé 🎂/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Photos' }).click();
  await button(page, 'Show everything').click();
  await expect(rows).toHaveCount(6);
});

test('a message is edited and a file renamed', async ({ page, owner }) => {
  await owner.addMessage('A letter', 'First thoughts.');
  await owner.addFile('Lake.jpg', lakePhoto.buffer, 'image/jpeg');
  await signIn(page, owner);

  await itemRow(page, 'A letter').click();
  await button(page, 'Edit').click();
  await writeMessage(page, 'A better letter', 'Second thoughts.');
  await expect(page.getByRole('heading', { name: 'A better letter' })).toBeVisible();
  await expect(page.getByText('Second thoughts.').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await itemRow(page, 'Lake.jpg').click();
  await button(page, 'Edit').click();
  await page.getByLabel('Title', { exact: true }).fill('<b>Summer</b>');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: '<b>Summer</b>' })).toBeVisible();
  await expectAccessible(page);
});

test('deleting says who loses what, and the last item of an active package stays', async ({
  page,
  owner,
}) => {
  const [letter, deed] = [await owner.addMessage('A letter'), await owner.addMessage('The deed')];
  await owner.activatePackage({
    name: 'Papers',
    itemIds: [letter.id, deed.id],
    conditionTree: allOf(manualCondition()),
  });
  await signIn(page, owner);

  await expect(itemRow(page, 'A letter')).toContainText('Papers');
  await itemRow(page, 'A letter').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Ana will not get it with “Papers”. This can’t be undone.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('1 of 50 items')).toBeVisible();

  await itemRow(page, 'The deed').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('It is the only item in “Papers”')).toBeVisible();
});

test('a photo or video that the browser cannot decode says so, and offers the download', async ({
  page,
  owner,
}) => {
  const bytes = randomBytes(5000);
  await owner.addFile('IMG_1.heic', bytes, 'image/heic');
  await owner.addFile('IMG_2.mov', bytes, 'video/quicktime');
  await signIn(page, owner);
  for (const [name, type] of [
    ['IMG_1.heic', 'photo'],
    ['IMG_2.mov', 'video'],
  ]) {
    await itemRow(page, name).click();
    await expect(page.getByText(`This ${type} can’t be shown on this device`)).toBeVisible();
    expect(await download(page)).toEqual({ name, bytes });
    await button(page, 'Back').click();
  }
});

test('a download that was altered is a visible failure, and no file is saved', async ({ page, owner }) => {
  await owner.addFile('Will.pdf', randomBytes(600_000), 'application/pdf');
  await signIn(page, owner);
  await page.route('**/blob', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.body()).fill(0, 500_000) });
  });
  const downloads: unknown[] = [];
  page.on('download', (file) => downloads.push(file));
  await itemRow(page, 'Will.pdf').click();
  await button(page, 'Download').click();
  await expect(page.getByText('It could not be opened')).toBeVisible();
  expect(downloads).toEqual([]);
});

test('an item whose stored copy is lost says so on its card, and on its page what to do', async ({
  page,
  owner,
  world,
}) => {
  await owner.addMessage();
  const [{ blobKey }] = await world.context.db.select().from(itemVersions);
  await world.context.blobs.remove(blobKey);
  await world.advanceBy(HOUR);
  await signIn(page, owner);
  await expect(itemRow(page, 'A letter')).toContainText('The server’s copy is damaged');
  await itemRow(page, 'A letter').click();
  await expect(page.getByRole('alert')).toContainText('put it back from a backup');
  await expect(button(page, 'Download')).toBeHidden();
});
