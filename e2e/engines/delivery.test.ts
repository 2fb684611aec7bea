import { unzipSync } from 'fflate';
import { expect, test } from '../support/api-test';
import { deliver } from '../support/public-pages';
import { ENGINES, startBrowser } from './browser';

test.for(ENGINES)('%s opens and saves a delivery', async (engine, { world, owner, onTestFinished }) => {
  const letter = await owner.addMessage('Read me', 'Dear Ana');
  const { link, address } = await deliver(world, owner, { name: 'For Ana', itemIds: [letter.id] });
  const browser = await startBrowser(engine);
  onTestFinished(browser.close);

  await browser.driver.get(link);
  const code = await world.codeAfter(address, () => browser.press('Email me a code'));
  await (await browser.find('input')).sendKeys(code);
  await browser.press('Continue');
  await expect.poll(browser.text).toContain('Dear Ana');
  await browser.press('Save everything');
  expect(Object.keys(unzipSync(await browser.saved('For Ana.zip')))).toContain(
    'For Ana/Originals/Read me.txt',
  );
});
