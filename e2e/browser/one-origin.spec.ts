import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/browser-test';
import { addressFor } from '../support/owner';
import { deliver, openLink, savePhotoFrom } from '../support/public-pages';
import { button, heading, openTab } from '../support/screen';
import { signInByHand, signUpInBrowser } from '../support/sign-in';

test('neither the app nor the public pages ask anything of another origin', async ({
  page,
  context,
  world,
  owner,
}) => {
  const origins = new Set<string>();
  const blocked: string[] = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  // A request that the content security policy stopped would still show an intent to make it.
  await context.exposeFunction('reportBlocked', (address: string) => blocked.push(address));
  await context.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => reportBlocked(event.blockedURI))`,
  );

  await signUpInBrowser(page, world, { ...owner, email: addressFor('Newcomer') });
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Create account')).toBeVisible();

  const photo = await owner.addFile(
    'lake.jpg',
    await readFile(new URL('../support/lake.jpg', import.meta.url)),
    'image/jpeg',
  );
  const delivery = await deliver(world, owner, { itemIds: [photo.id] });
  await signInByHand(page, owner);
  await button(page, /lake\.jpg/).click();
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
  await button(page, 'Back').click();
  for (const tab of ['Packages', 'People', 'Activity', 'Settings']) {
    await openTab(page, tab);
    await expect(heading(page, tab)).toBeVisible();
  }
  await button(page, 'See plans').click();
  await expect(button(page, 'Choose Personal')).toBeVisible();

  await openLink(page, world, delivery);
  await savePhotoFrom(page, 'lake.jpg');
  for (const path of ['/report', '/v/unknown', '/alive/unknown', '/stop/unknown']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }

  // `data:` addresses have the origin "null" and never leave the page; "eval" is a probe, not a request.
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([world.url]);
  expect(blocked.filter((address) => address !== 'eval')).toEqual([]);
});
