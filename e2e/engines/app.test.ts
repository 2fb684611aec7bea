import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { By, Key } from 'selenium-webdriver';
import { expect, test } from '../support/api-test';
import { digest, readZip, vaultFilesIn } from '../support/copies';
import { pdfOf } from '../support/pdf';
import { until } from '../support/programs';
import { startBrowser } from './browser';

const sample = (name: string) => readFileSync(join(import.meta.dirname, '../support', name));

/** Gives the function that opens a path of the app, and unlocks it. */
async function signedIn({ driver, find }, world, owner) {
  const user = { id: owner.vault.contents.account.id, email: owner.email };
  const account = { server: world.url, token: owner.token, user, hasVault: true, biometrics: 'off' };
  // Firefox shows JSON in a viewer that has no storage.
  await driver.get(`${world.url}/report`);
  await driver.executeScript(
    'localStorage.setItem("sealpost.account.v1", arguments[0])',
    JSON.stringify(account),
  );
  return async (path: string) => {
    await driver.get(`${world.url}${path}`);
    await (await find('input[aria-label="Passphrase"]')).sendKeys(owner.passphrase, Key.ENTER);
  };
}

test('the app in Firefox shows HEIC and PDF, and draws thumbnails of them', async ({
  world,
  owner,
  onTestFinished,
}) => {
  const items = [
    await owner.addFile('IMG_0001.HEIC', sample('lake.heic'), ''),
    await owner.addFile('Will.pdf', pdfOf('My last will'), 'application/pdf'),
  ];
  const browser = await startBrowser('firefox');
  onTestFinished(browser.close);
  const inPage = (script: string) => () => browser.driver.executeScript(`return ${script}`);
  const open = await signedIn(browser, world, owner);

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

test('Firefox downloads a copy under the name that the app gives it', async ({
  world,
  owner,
  onTestFinished,
}) => {
  await owner.addMessage('Farewell', 'Be kind.');
  const browser = await startBrowser('firefox');
  onTestFinished(browser.close);
  const open = await signedIn(browser, world, owner);
  await open('/settings');
  const row = await until('its row', () =>
    browser.driver.findElement(By.xpath('//button[contains(., "Download everything")]')),
  );
  await browser.driver.executeScript('arguments[0].click()', row);
  await expect.poll(browser.text).toContain('1 item in one ZIP file');
  await browser.press('Download');
  const copy = await readZip(await browser.saved('Sealpost vault 2027-01-10.zip'));
  expect(await vaultFilesIn(copy, { passphrase: owner.passphrase })).toEqual({
    'Farewell.txt': digest('Be kind.'),
  });
  await expect.poll(browser.text).toContain('The copy has gone to your browser');
});
