import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from '../support/browser-test';
import { unpack } from '../support/keepsake';
import { openLink, saveFrom } from '../support/public-pages';
import { wav } from '../support/recordings';
import { addressOf } from '../support/sending';

const sample = (name) => readFile(new URL(`../support/${name}`, import.meta.url));
const MARKUP = '</title></style><script>document.write("ran")</script><img src=x>';

test('a delivery opens on its letter, and its keepsake shows the same with no server', async ({
  page,
  world,
  owner,
}, testInfo) => {
  const lily = await owner.addPerson('Lily', { knownAs: '<b>Mum</b>' });
  const heic = await sample('lake.heic');
  const items = [
    await owner.addFile('will.pdf', randomBytes(9), 'application/pdf'),
    await owner.addFile('song #1 100%.wav', wav(8044), 'audio/wav'),
    await owner.addFile('a "lake" & more?.jpg', await sample('lake.jpg'), 'image/jpeg'),
    // As a phone may name it.
    await owner.addFile('IMG_4032.jpg', heic, 'image/jpeg'),
    await owner.addFile('cut.heic', heic.subarray(0, 200), 'image/heic'),
    await owner.addMessage('Nineteen', MARKUP),
  ];
  const itemIds = items.map(({ id }) => id);
  await owner.activatePackage({ name: `../${MARKUP}`, note: MARKUP, itemIds, recipientIds: [lily.id] });
  await openLink(page, world, { address: addressOf(lily), link: await world.linkTo(addressOf(lily)) });

  async function expectLaidOut(...last) {
    const parts = ['Nineteen', 'Photos', 'To listen to', 'Enclosed', ...last];
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(parts);
    await expect(page.getByText('From <b>Mum</b>')).toBeVisible();
    await expect(page.locator('.letter')).toContainText(`Written on 10 January 2027Nineteen${MARKUP}`);
    await expect(page.getByText(/Sealed by .Elena Rossi. on 10 January 2027/)).toBeVisible();
    await page.getByRole('heading', { name: 'Photos' }).scrollIntoViewIfNeeded();
    for (const title of ['a "lake" & more?.jpg', 'IMG_4032.jpg']) {
      await expect
        .poll(() => page.getByAltText(title).evaluate((img) => img.naturalWidth))
        .toBeGreaterThan(0);
    }
    await expect(page.locator('main :is(b, script, [src=x])')).toHaveCount(0);
    await expectAccessible(page);
  }
  await expectLaidOut('Yours to keep');

  const folder = testInfo.outputPath();
  const address = unpack((await saveFrom(page, 'everything')).bytes, folder);
  expect(decodeURI(new URL('..', address).pathname)).toBe(`${folder}/`);
  expect(await readFile(new URL('Originals/IMG_4032.jpg', address))).toEqual(heic);
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.goto(address);
  await expectLaidOut();
  await expect(page.locator('audio')).toHaveJSProperty('duration', 1);
  await expect(page.locator('script')).toHaveCount(0);
  expect(requested.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
  expect(await readFile(new URL(address), 'utf8')).not.toContain(new URL(world.url).host);
});

test('a large gallery fetches thumbnails, and only those near the screen', async ({ page, world, owner }) => {
  const [ana, jpeg] = [await owner.addPerson('Ana'), await sample('lake.jpg')];
  const itemIds = [];
  for (let count = 1; count <= 24; count++) {
    const photo = await owner.addFile(`IMG_${1000 + count}.jpg`, jpeg, 'image/jpeg');
    await owner.vault.thumbnails.add(photo, jpeg);
    itemIds.push(photo.id);
  }
  await owner.activatePackage({ itemIds, recipientIds: [ana.id] });
  const fetched = [];
  page.on('request', (request) => request.url().includes('/items/') && fetched.push(request.url()));
  await openLink(page, world, { address: addressOf(ana), link: await world.linkTo(addressOf(ana)) });

  await expect(page.getByAltText('IMG_1006.jpg')).toBeVisible();
  expect(fetched.filter((url) => !url.endsWith('/thumbnail') || url.includes(itemIds.at(-1)))).toEqual([]);
  await page.getByRole('button', { name: 'See IMG_1024.jpg' }).scrollIntoViewIfNeeded();
  await expect(page.getByAltText('IMG_1024.jpg')).toBeVisible();
});

test('the page that the email links to says who runs the server', async ({ page, world }) => {
  await page.goto('/about');
  await expect(page.getByText('has not given a name')).toBeVisible();
  world.context.settings.operator = { name: '<i>Jo</i>', email: 'jo@example.org' };
  await page.reload();
  await expect(page.getByText('is run by <i>Jo</i>')).toBeVisible();
  await expect(page.getByRole('link', { name: 'jo@example.org' })).toHaveAttribute(
    'href',
    'mailto:jo@example.org',
  );
  await expectAccessible(page);
});
