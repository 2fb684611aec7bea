import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { By, Key } from 'selenium-webdriver';
import { expect, test } from '../support/api-test';
import { pdfOf } from '../support/pdf';
import { until } from '../support/programs';
import { ENGINES, startBrowser } from './browser';

const sample = (name: string) => readFileSync(join(import.meta.dirname, '../support', name));

test.for(ENGINES)(
  'the app in %s shows HEIC and PDF, and draws thumbnails of them',
  async (engine, { world, owner, onTestFinished }) => {
    const items = [
      await owner.addFile('IMG_0001.HEIC', sample('lake.heic'), ''),
      await owner.addFile('Will.pdf', pdfOf('My last will'), 'application/pdf'),
    ];
    const { driver, find, close } = await startBrowser(engine);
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
    await driver.get(world.url);
    await (await find('input[aria-label="Passphrase"]')).sendKeys(owner.passphrase, Key.ENTER);

    const shown = {
      photo: 'document.querySelector(\'img[src^="blob:"]\')?.naturalWidth === 1200',
      document: 'document.querySelector("canvas")?.textContent === "My last will"',
    };
    for (const { id, type, title } of items) {
      const row = await until(title, () => driver.findElement(By.xpath(`//button[contains(., "${title}")]`)));
      await driver.executeScript('arguments[0].click()', row);
      await expect.poll(inPage(shown[type])).toBe(true);
      const stored = () =>
        owner.vault.refresh().then(() => owner.vault.contents.itemsById.get(id).hasThumbnail);
      await expect.poll(stored).toBe(true);
      await driver.navigate().back();
    }
    const drawn =
      '[...document.images].filter((one) => one.src.startsWith("data:") && one.naturalWidth).length';
    await expect.poll(inPage(drawn)).toBe(2);
  },
);
