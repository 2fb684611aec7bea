// Takes the README's pictures from the demo's sample family.
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../support/chromium';
import { openPackage } from '../support/package-screens';
import { openLink } from '../support/public-pages';
import { button, openTab } from '../support/screen';
import { signIn } from '../support/sign-in';
import { DAY, startWorld } from '../support/world';
import { addSampleFamily } from './sample-family';

const world = await startWorld();
const owner = await addSampleFamily(world);
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({
  baseURL: world.url,
  viewport: PHONE,
  deviceScaleFactor: 2,
  locale: 'en-GB',
  timezoneId: 'America/Toronto',
  reducedMotion: 'reduce',
});

async function capture(name: string, once: string | RegExp) {
  await page.getByText(once).filter({ visible: true }).first().waitFor();
  await page.mouse.move(0, 0);
  await page.screenshot({ path: `docs/images/${name}.png`, animations: 'disabled' });
}

await signIn(page, owner);
await openTab(page, 'Packages');
await capture('packages', 'For Maya at 18');
await openPackage(page, 'For Leo');
await button(page, 'Edit conditions').click();
await capture('builder', /Add a condition/);

await page.goto('about:blank');
// Maya is seven and a third, so this is a few days after her 18th birthday.
await world.advanceBy(10.7 * 365 * DAY);
const address = 'maya@example.com';
await openLink(page, world, { address, link: await world.linkTo(address) });
await capture('recipient', /Dear Maya/);

await browser.close();
await world.close();
