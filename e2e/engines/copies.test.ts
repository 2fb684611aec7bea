import { expect, test } from 'vitest';
import { digestsInZip, fillForCopy, saveCopy } from '../support/copies';
import { scratchFolder } from '../support/programs';
import { startWorld } from '../support/world';
import { startBrowser } from './browser';

test('with the server stopped, Open.html in Firefox gives back every byte of a vault', async ({
  onTestFinished,
}) => {
  const folder = scratchFolder();
  onTestFinished(folder.remove);
  const world = await startWorld();
  const owner = await world.newOwner();
  const { files } = await fillForCopy(owner);
  const saved = await saveCopy(await owner.vault.copies.prepareVaultCopy(), folder.path).finally(world.close);
  const browser = await startBrowser('firefox');
  onTestFinished(browser.close);

  await browser.driver.get(saved.page);
  await (await browser.find('#zip')).sendKeys(saved.zip);
  await (await browser.find('input[type=password]')).sendKeys(owner.passphrase);
  await browser.press('Open the vault');
  await expect.poll(browser.text).toContain('Be kind. <b>Always</b>.');
  await browser.press('Save everything');
  expect(digestsInZip(await browser.saved('Everything in the vault.zip'))).toEqual({
    ...files,
    'People and packages.txt': expect.any(String),
  });
});
