import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '../support/api-test';
import { unpack } from '../support/keepsake';
import { deliver } from '../support/public-pages';
import { LARGE, wav } from '../support/recordings';
import { ENGINES, startBrowser, type Browser } from './browser';

const sample = (name: string) => readFileSync(join(import.meta.dirname, '../support', name));

async function receive(engine, { world, owner, onTestFinished }, items) {
  const { link, address } = await deliver(world, owner, {
    name: 'For Ana',
    itemIds: items.map(({ id }) => id),
  });
  const browser = await startBrowser(engine);
  onTestFinished(browser.close);
  await browser.driver.get(link);
  const code = await world.codeAfter(address, () => browser.press('Email me a code'));
  await (await browser.find('input')).sendKeys(code);
  await browser.press('Continue');
  return browser;
}

/** Waits for a number that an element has to pass `least`, with the element in view. */
async function expectPast(browser: Browser, css: string, property: string, least = 0) {
  const element = await browser.find(css);
  const script = `arguments[0].scrollIntoView(); return arguments[0].${property}`;
  await expect.poll(() => browser.driver.executeScript(script, element)).toBeGreaterThan(least);
}

test.for(ENGINES)(
  '%s opens, plays and saves a delivery',
  async (engine, { world, owner, onTestFinished }) => {
    const files = { 'lake.heic': 'image/heic', 'tone.m4a': 'audio/mp4', 'lake-clip.mp4': 'video/mp4' };
    const items = [await owner.addMessage('Read me', 'Dear Ana')];
    for (const [name, type] of Object.entries(files))
      items.push(await owner.addFile(name, sample(name), type));
    const browser = await receive(engine, { world, owner, onTestFinished }, items);

    await expect.poll(browser.text).toMatch(/Written on .*2027Read meDear Ana/);
    await browser.press('See lake.heic');
    await expectPast(browser, 'dialog img', 'naturalWidth');
    await browser.press('Save lake.heic');
    expect(await browser.saved('lake.heic')).toEqual(sample('lake.heic'));
    await browser.press('Close');
    await browser.press('Play tone.m4a');
    await expectPast(browser, 'audio', 'currentTime');
    await browser.press('Play lake-clip.mp4');
    await expectPast(browser, 'video', 'currentTime');
    await expectPast(browser, 'video', 'videoWidth');

    await browser.press('Save everything');
    const zip = await browser.saved('For Ana.zip');
    for (const name of Object.keys(files))
      expect(sample(name).equals(unzipSync(zip)[`For Ana/Originals/${name}`])).toBe(true);
    await browser.driver.get(unpack(zip, browser.downloads));
    expect(await browser.text()).toContain('Dear Ana');
    await expectPast(browser, '.gallery img', 'naturalWidth');
    await expectPast(browser, 'video', 'duration');
  },
);

test.for(ENGINES)(
  '%s plays and saves what is too large to hold',
  async (engine, { world, owner, onTestFinished }) => {
    const recording = wav(LARGE);
    const items = [await owner.addFile('story.wav', recording, 'audio/wav')];
    const browser = await receive(engine, { world, owner, onTestFinished }, items);

    await browser.press('Play story.wav');
    await expectPast(browser, 'audio[src*="/r/decrypted/"]', 'currentTime');
    await browser.driver.executeScript('document.querySelector("audio").currentTime = 3000');
    await expectPast(browser, 'audio', 'currentTime', 3000.1);

    await browser.press('Save everything');
    await expect.poll(browser.text).toContain('in your downloads');
    expect(
      recording.equals(unzipSync(await browser.saved('For Ana.zip'))['For Ana/Originals/story.wav']),
    ).toBe(true);
  },
);
