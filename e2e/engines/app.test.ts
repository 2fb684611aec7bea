import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Key } from 'selenium-webdriver';
import { expect, test } from '../support/api-test';
import { pdfOf } from '../support/pdf';
import { startBrowser } from './browser';

const sample = (name: string) => readFileSync(join(import.meta.dirname, '../support', name));

test('the app in Firefox shows HEIC and PDF, and draws thumbnails of them', async ({
  world,
  owner,
  onTestFinished,
}) => {
  const items = [
    await owner.addFile('IMG_0001.HEIC', sample('lake.heic'), ''),
    await owner.addFile('Will.pdf', pdfOf('My last will'), 'application/pdf'),
  ];
  const { driver, find, close } = await startBrowser('firefox');
  onTestFinished(close);
  const inPage = (script: string) => () => driver.executeScript(`return ${script}`);
  const user = { id: owner.vault.contents.account.id, email: owner.email };
  const account = { server: world.url, token: owner.token, user, hasVault: true, biometrics: 'off' };
  // Firefox shows JSON in a viewer that has no storage.
  await driver.get(`${world.url}/report`);
  await driver.executeScript(
    'localStorage.setItem("sealpost.account.v1", arguments[0])',
    JSON.stringify(account),
  );
  async function open(path: string) {
    await driver.get(`${world.url}${path}`);
    await (await find('input[aria-label="Passphrase"]')).sendKeys(owner.passphrase, Key.ENTER);
  }

  const shown = {
    photo: 'document.querySelector(\'img[src^="blob:"]\')?.naturalWidth === 1200',
    document: 'document.querySelector("canvas")?.textContent === "My last will"',
  };
  for (const { id, type } of items) {
    await open(`/item/${id}`);
    await expect.poll(inPage(shown[type])).toBe(true);
    const stored = () =>
      owner.vault.refresh().then(() => owner.vault.contents.itemsById.get(id).hasThumbnail);
    await expect.poll(stored).toBe(true);
  }
  await open('/vault');
  const drawn =
    '[...document.images].filter((one) => one.src.startsWith("data:") && one.naturalWidth).length';
  await expect.poll(inPage(drawn)).toBe(2);
});
