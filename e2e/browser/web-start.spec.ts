import type { Page } from '@playwright/test';
import { expect, signIn, test } from '../support/browser-test';
import { button, heading, storedInBrowser } from '../support/screen';
import { unlock } from '../support/sign-in';

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('once used, the web app starts with no connection, from the newest build and nothing else', async ({
  page,
  context,
  owner,
}) => {
  await owner.addMessage('Letter for Mira');
  await page.goto('/report');
  await page.evaluate(async () => {
    const cache = await caches.open('sealpost.app');
    await cache.put('/', new Response('An earlier build'));
    await cache.put('/_expo/earlier.js', new Response(''));
    await navigator.serviceWorker.register('/pages/relay.js', { scope: '/' });
    await navigator.serviceWorker.ready;
  });
  await signIn(page, owner);
  await expect.poll(() => cachedPaths(page)).not.toContain('/_expo/earlier.js');
  const files = (await (await page.request.get('/app-files.json')).json()) as string[];
  expect((await cachedPaths(page)).sort()).toEqual(['/', ...files].sort());

  await context.route('**', (route) => (route.request().serviceWorker() ? route.abort() : route.continue()));
  await context.setOffline(true);
  const start = await page.goto('/vault');
  expect(start?.headers()['content-security-policy']).toContain("default-src 'none'");
  await unlock(page, owner);
  await expect(page.getByText('Letter for Mira')).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.goto('/r/some-link')).rejects.toThrow('net::');
});

test('Lock now and Sign out reach every tab', async ({ page, context, owner }) => {
  await signIn(page, owner, '/settings');
  const other = await context.newPage();
  await other.goto('/settings');
  await unlock(other, owner);
  await button(other, /^Lock now/).click();
  await expect(heading(page, 'Unlock your vault')).toBeVisible();

  await unlock(page, owner);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(other, 'Create account')).toBeVisible();
  await expect.poll(() => storedInBrowser(page)).not.toMatch(/encTitle|token/);
});
