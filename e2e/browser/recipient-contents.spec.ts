import { CHUNK_BYTES } from '@sealpost/sealing';
import { unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { expect, expectAccessible, test } from '../support/browser-test';
import { deliver, openLink, saveFrom } from '../support/public-pages';
import { LARGE, wav, webm } from '../support/recordings';
import { DAY } from '../support/world';

const BLOBS = '**/items/*';
const press = (page, name) => page.getByRole('button', { name }).click();

async function receive({ page, world, owner }, items, draft = {}) {
  const itemIds = items.map(({ id }) => id);
  await openLink(page, world, await deliver(world, owner, { ...draft, itemIds }));
}

test('files of every edge size and name are saved intact, alone and in a ZIP', async ({
  page,
  world,
  owner,
}) => {
  const files = [
    ['サンプル.txt', 'サンプル.txt', 0],
    ['résumé 🎂.pdf', 'résumé 🎂.pdf', 1],
    ['README', 'README', CHUNK_BYTES],
    ['../../a.txt', 'a.txt', CHUNK_BYTES + 1],
    ['Scan.pdf', 'Scan.pdf', 10],
    ['Scan.pdf', 'Scan (2).pdf', 20],
  ].map(([given, saved, size]) => ({ given, saved, bytes: randomBytes(size) }));
  const items = [await owner.addMessage('Read me', 'Dear Ana')];
  for (const { given, bytes } of files) items.push(await owner.addFile(given, bytes, 'text/plain'));
  await receive({ page, world, owner }, items, { name: 'Papers 2026/27', note: 'Keep these.' });

  for (const { given, saved, bytes } of files) {
    const file = await saveFrom(page, given, saved.includes('(2)') ? 1 : 0);
    expect([file.name, file.bytes.equals(bytes)]).toEqual([saved, true]);
  }
  const zip = await saveFrom(page, 'everything');
  const unzipped = Object.entries(unzipSync(zip.bytes)).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('hex'),
  ]);
  expect(zip.name).toBe('Papers 2026_27.zip');
  expect(unzipped).toEqual([
    ['Papers 2026_27/Open me.html', expect.stringContaining(Buffer.from('Keep these.').toString('hex'))],
    ['Papers 2026_27/Originals/Read me.txt', Buffer.from('Dear Ana').toString('hex')],
    ...files.map(({ saved, bytes }) => [`Papers 2026_27/Originals/${saved}`, bytes.toString('hex')]),
  ]);
});

test('letters stay text, run in their own direction, fit a small phone and print alone', async ({
  page,
  world,
}) => {
  const owner = await world.newOwner({ name: '<b>Al</b>' });
  const arabic = 'مرحبا بكم '.repeat(5000).trim();
  const letters = [
    await owner.addMessage('🎂'.repeat(120), arabic),
    await owner.addMessage('<i>Two</i>', '<img src=x>\n\nBye'),
  ];
  await page.setViewportSize({ width: 320, height: 568 });
  await receive({ page, world, owner }, letters, { name: `<u>${'x'.repeat(100)}</u>` });

  const first = page.getByText(arabic.slice(0, 40));
  await expect(page.getByText('From <b>Al</b>')).toBeVisible();
  await expect(first).toHaveCSS('direction', 'rtl');
  expect(await first.textContent()).toBe(arabic);
  await expect(page.getByText('<img src=x>')).toBeAttached();
  await expect(page.locator('main :is(b, i, u, img)')).toHaveCount(0);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

  await press(page, 'Print <i>Two</i>');
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByText('<img src=x>')).toBeVisible();
  await expect(first).toBeHidden();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test(
  'photos, video and PDFs can be viewed; what the browser cannot show is offered to save',
  { tag: '@full-browser' },
  async ({ page, world, owner }) => {
    await page.setContent('<h1>The will</h1>');
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>');
    const items = [
      await owner.addFile('beach.jpg', await page.screenshot({ type: 'jpeg' }), 'image/jpeg'),
      await owner.addFile('steps.webm', await webm(page), 'video/webm'),
      await owner.addFile('will.pdf', await page.pdf(), 'application/pdf'),
      await owner.addFile('cake.heic', randomBytes(999), 'image/heic'),
      await owner.addFile('party.mov', randomBytes(999), 'video/quicktime'),
      await owner.addFile('page.html', Buffer.from('<h1>Hello</h1>'), 'text/html'),
      await owner.addFile('logo.svg', svg, 'image/svg+xml'),
    ];
    await receive({ page, world, owner }, items, { note: 'A few things.' });
    const card = (name) => page.getByRole('article').filter({ hasText: name });

    await expect(page.getByAltText('beach.jpg')).toHaveJSProperty('naturalWidth', 390);
    await press(page, 'Play steps.webm');
    await expect(page.locator('video')).toHaveJSProperty('videoWidth', 300);
    await press(page, 'Play party.mov');
    await expect(card('party.mov')).toContainText('can’t play this kind of video');
    await expect(card('page.html').getByRole('button')).toHaveText(['Save']);
    expect((await saveFrom(page, 'logo.svg')).bytes.equals(svg)).toBe(true);
    await expect(card('logo.svg').locator('img, a')).toHaveCount(0);
    await expectAccessible(page);

    await press(page, 'See beach.jpg');
    const enlarged = page.getByRole('dialog');
    await expect(enlarged.getByAltText('beach.jpg')).toHaveJSProperty('naturalWidth', 390);
    await expectAccessible(page);
    await page.keyboard.press('ArrowRight');
    await expect(enlarged).toContainText('2 of 2');
    await expect(enlarged).toContainText('can’t show this kind of photo');
    expect((await saveFrom(page, 'cake.heic')).bytes).toHaveLength(999);
    await press(page, 'Close');
    await expect(page.getByRole('button', { name: 'See beach.jpg' })).toBeFocused();

    await press(page, 'Read will.pdf');
    const opened = page.context().waitForEvent('page');
    await page.getByRole('link', { name: 'Read it full screen' }).click();
    const reader = await opened;
    await expect.poll(() => reader.evaluate(() => document.contentType)).toBe('application/pdf');
  },
);

test('a large file streams to disk, and a long recording plays from its middle', async ({
  page,
  world,
  owner,
}) => {
  const name = 'Nan’s story (1) 🎂.wav';
  const recording = wav(LARGE);
  randomBytes(1000).copy(recording, LARGE - 1000);
  await receive({ page, world, owner }, [await owner.addFile(name, recording, 'audio/wav')]);

  const started = page.waitForEvent('download');
  const file = await saveFrom(page, name);
  expect((await started).url()).toContain('/r/decrypted/');
  expect([file.name, file.bytes.equals(recording)]).toEqual([name, true]);
  await expect(page.getByText('in your downloads')).toBeVisible();
  const folder = unzipSync((await saveFrom(page, 'everything')).bytes);
  expect(recording.equals(folder[`For you/Originals/${name}`])).toBe(true);

  await press(page, `Play ${name}`);
  const player = page.locator('audio[src*="/r/decrypted/"]');
  await expect(player).toHaveJSProperty('paused', false);
  await player.evaluate((audio) => (audio.currentTime = 3000));
  await expect.poll(() => player.evaluate((audio) => audio.currentTime)).toBeGreaterThan(3000.1);
});

test('what was opened but not saved can be asked for again after the link expires', async ({
  page,
  world,
  owner,
}) => {
  const { link, address } = await deliver(world, owner, {});
  await openLink(page, world, { link, address });
  await expect(page.getByText('With all my love.')).toBeVisible();

  await world.advanceBy(31 * DAY);
  await page.reload();
  await press(page, 'Ask for a new link');
  const asked = page.getByText(/We have asked the sender.*February/);
  await expect(asked).toBeVisible();
  await page.reload();
  await expect(asked).toBeVisible();

  await world.advanceBy(7 * DAY);
  await openLink(page, world, { link: await world.linkTo(address), address });
  await expect(page.getByText('With all my love.')).toBeVisible();
});

test('a browser without service workers or WebCrypto, as over plain HTTP, still saves a large file', async ({
  anotherBrowser,
  world,
  owner,
}) => {
  const page = await anotherBrowser();
  await page.addInitScript(() => {
    delete Navigator.prototype.serviceWorker;
    delete Crypto.prototype.subtle;
  });
  const original = randomBytes(LARGE);
  await receive({ page, world, owner }, [await owner.addFile('big.bin', original)]);
  expect((await saveFrom(page, 'big.bin')).bytes.equals(original)).toBe(true);
});

test('a large download shows progress, and leaves no file when it is stopped', async ({
  page,
  world,
  owner,
}) => {
  await receive({ page, world, owner }, [await owner.addFile('big.bin', randomBytes(LARGE))]);
  await page
    .context()
    .route(BLOBS, (route) => route.request().headers().range.startsWith('bytes=0-') && route.continue());
  const started = page.waitForEvent('download');
  await press(page, 'Save big.bin');
  await expect(page.getByText(/4\d% of 33 MB/)).toBeVisible();
  await press(page, 'Stop');
  expect(await (await started).failure()).toBeTruthy();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByText('in your downloads')).toHaveCount(0);
});

test('a download that drops carries on from where it stopped', async ({ page, world, owner }) => {
  const original = randomBytes(1_000_000);
  await receive({ page, world, owner }, [await owner.addFile('a.bin', original)]);
  const starts = [];
  await page.context().route(BLOBS, async (route) => {
    starts.push(parseInt(route.request().headers().range.slice('bytes='.length)));
    const body = await (await route.fetch()).body();
    await route.fulfill({ status: 206, body: body.subarray(0, 400_000) });
  });
  expect((await saveFrom(page, 'a.bin')).bytes.equals(original)).toBe(true);
  expect(starts).toEqual([0, 400_000, 800_000]);
});

for (const [kind, size] of [
  ['small', 600_000],
  ['large', LARGE],
]) {
  test(`a ${kind} download that is cut short or altered fails visibly and leaves no file`, async ({
    page,
    world,
    owner,
  }) => {
    const item = await owner.addFile('a.bin', randomBytes(size));
    await receive({ page, world, owner }, [item]);
    const failures = [];
    page.on('download', (download) => failures.push(download.failure()));
    const { blobs } = world.context;
    const read = blobs.read;
    const lastChunkAt = item.sizeBytes - ((size % CHUNK_BYTES || CHUNK_BYTES) + 16);

    await page.context().route(BLOBS, (route) => {
      const headers = route.request().headers();
      if (!headers.range.startsWith('bytes=0-')) return route.abort();
      return route.continue({ headers: { ...headers, range: `bytes=0-${lastChunkAt - 1}` } });
    });
    await press(page, 'Save a.bin');
    await expect(page.getByRole('alert')).toContainText('This was not saved.');

    await page.context().unroute(BLOBS);
    blobs.read = async (key, start, end) => {
      await blobs.append(key, lastChunkAt, Buffer.alloc(16));
      return read(key, start, end);
    };
    await press(page, 'Save everything');
    await expect(page.getByRole('alert').last()).toContainText('This was not saved. It arrived damaged.');
    expect((await Promise.all(failures)).map(Boolean)).toEqual(kind === 'large' ? [true, true] : []);
  });
}
