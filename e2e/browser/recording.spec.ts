import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { headlessShellOptions } from '../support/chromium';
import { deliver, openLink } from '../support/public-pages';
import { button, setVisible } from '../support/screen';
import { unlock } from '../support/sign-in';
import { storedBytes } from '../support/vault-tab';
import { MINUTE } from '../support/world';

const FAKE_DEVICES = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];
test.use({
  launchOptions: { ...headlessShellOptions, args: [...headlessShellOptions.args, ...FAKE_DEVICES] },
});

/** Notes what the page asks for and is given, and lets a test refuse it as a person would. */
const watchDevices = (page: Page) =>
  page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const devices = (globalThis.devices = { refusing: false, asked: [], tracks: [] });
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      devices.asked.push(['audio', 'video'].filter((kind) => wanted[kind]).join());
      if (devices.refusing) throw new DOMException('Permission denied', 'NotAllowedError');
      // Small pictures, since they are encoded on the processor.
      const stream = await open({
        ...wanted,
        video: wanted.video && { width: 160, height: 120, frameRate: 10 },
      });
      devices.tracks.push(...stream.getTracks());
      return stream;
    };
  });

/** The first bytes of each piece that the browser holds of a recording. */
const storedPieces = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('sealpost-recordings');
        opening.onupgradeneeded = () => opening.result.createObjectStore('pieces');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('pieces').objectStore('pieces').getAll();
          reading.onsuccess = () =>
            resolve(reading.result.map(({ content }) => String.fromCharCode(...content.subarray(0, 7))));
          opening.result.close();
        };
      }),
  );

async function open(page: Page, way: string) {
  await button(page, 'Add item').click();
  await button(page, new RegExp(`^${way}`)).click();
}

async function record(page: Page) {
  await button(page, 'Start recording').click();
  await expect.poll(async () => (await storedPieces(page)).length, { timeout: 60_000 }).toBeGreaterThan(1);
}

async function keepAs(page: Page, title: string) {
  await page.getByLabel(/^Title of/).fill(title);
  await button(page, 'Encrypt and add').click();
  await expect.poll(() => storedPieces(page)).toEqual([]);
}

async function expectToPlay(player: Locator) {
  // Without a length a player cannot seek.
  await expect
    .poll(() => player.evaluate((media: HTMLMediaElement) => media.duration))
    .toBeLessThan(Infinity);
  await player.evaluate(
    (media: HTMLMediaElement) =>
      void Object.assign(media, { muted: true })
        .play()
        .catch(() => {}),
  );
  await expect
    .poll(() => player.evaluate((media: HTMLMediaElement) => media.played.length > 0 && media.played.end(0)))
    .toBeGreaterThan(0.2);
}

test('a voice, a video and a photo are made in the app, and the recipient plays them', async ({
  page,
  world,
  owner,
  anotherBrowser,
}) => {
  await watchDevices(page);
  await signIn(page, owner);
  expect(await page.evaluate(() => globalThis.devices.asked)).toEqual([]);
  await page.evaluate(() => (globalThis.devices.refusing = true));
  await open(page, 'Record your voice');
  await expect(page.getByText('Sealpost is not allowed to use your microphone')).toBeVisible();
  await page.evaluate(() => (globalThis.devices.refusing = false));
  await button(page, 'Try again').click();
  await record(page);
  await button(page, 'Pause').click();
  await expectAccessible(page);
  await button(page, 'Carry on').click();
  await button(page, 'Finish').click();
  await expectToPlay(page.locator('audio'));
  await keepAs(page, 'A lullaby');

  await open(page, 'Record a video');
  await record(page);
  await button(page, 'Finish').click();
  await keepAs(page, 'Hello');

  await open(page, 'Take a photo');
  await button(page, 'Take the photo').click();
  await keepAs(page, 'Us');
  expect(await page.evaluate(() => globalThis.devices.asked)).toEqual([
    'audio',
    'audio',
    'audio,video',
    'video',
  ]);
  expect(await page.evaluate(() => globalThis.devices.tracks.map(({ readyState }) => readyState))).toEqual(
    Array(4).fill('ended'),
  );

  expect((await storedBytes(owner, 'Us')).toString('hex', 0, 3)).toBe('ffd8ff');
  await storedBytes(owner, 'A lullaby');
  await storedBytes(owner, 'Hello');
  const reader = await anotherBrowser();
  await openLink(
    reader,
    world,
    await deliver(world, owner, { itemIds: owner.vault.contents.items.map(({ id }) => id) }),
  );
  await button(reader, 'Play A lullaby').click();
  await expectToPlay(reader.locator('audio'));
  await button(reader, 'Play Hello').click();
  await expectToPlay(reader.locator('video'));
});

test('a recording outlasts a lock and a page that dies, and is stored only sealed', async ({
  page,
  owner,
}) => {
  await watchDevices(page);
  await page.clock.install();
  await signIn(page, owner);
  await open(page, 'Record your voice');
  await record(page);
  expect(new Set(await storedPieces(page))).toEqual(new Set(['SEALPST']));
  await page.reload();
  await unlock(page, owner);
  await expectToPlay(page.locator('audio'));
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedPieces(page)).toEqual([]);

  await open(page, 'Record your voice');
  await record(page);
  await setVisible(page, false);
  await page.clock.fastForward(6 * MINUTE);
  await setVisible(page, true);
  await expect.poll(() => page.evaluate(() => globalThis.devices.tracks.at(-1).readyState)).toBe('ended');
  await unlock(page, owner);
  await expectToPlay(page.locator('audio'));
  await keepAs(page, 'Cut short');
  expect((await storedBytes(owner, 'Cut short')).length).toBeGreaterThan(0);
});
