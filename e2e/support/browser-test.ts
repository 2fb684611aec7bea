import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Owner } from './owner';
import { startWorld, type World } from './world';

export { expect };
export { expectAccessible } from './accessibility';
export { signIn } from './sign-in';

interface Fixtures {
  world: World;
  owner: Owner;
  /** A page in a browser that shares nothing with the owner's. */
  anotherBrowser: (options?: BrowserContextOptions) => Promise<Page>;
}

/** Playwright's `test`, with a server of its own. An error thrown in any page fails the test. */
export const test = base.extend<Fixtures>({
  world: async ({ browserName: _ }, provide) => {
    const world = await startWorld();
    await provide(world);
    await world.close();
  },
  baseURL: ({ world }, provide) => provide(world.url),
  owner: async ({ world }, provide) => provide(await world.newOwner()),
  context: async ({ context }, provide) => {
    const errors: Error[] = [];
    context.on('weberror', (event) => errors.push(event.error()));
    await provide(context);
    expect(errors).toEqual([]);
  },
  anotherBrowser: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const errors: Error[] = [];
    await provide(async (options) => {
      const page = await browser.newPage(options);
      page.on('pageerror', (error) => errors.push(error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(errors).toEqual([]);
  },
});
