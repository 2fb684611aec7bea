import { expect, type Page } from '@playwright/test';
import type { RunOptions } from 'axe-core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

declare const axe: typeof import('axe-core');

const source = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const passes = [
  // Only the colours differ in dark.
  { colorScheme: 'dark', runOnly: ['color-contrast', 'link-in-text-block'] },
  { colorScheme: 'light', runOnly: undefined },
] as const;

async function violationsOf(options: RunOptions) {
  const { violations } = await axe.run({ ...options, resultTypes: ['violations'] });
  return violations.map(({ id, nodes }) => ({ id, html: nodes.map(({ html }) => html) }));
}

/** Runs axe on the page as it is, in light and in dark. */
export async function expectAccessible(page: Page) {
  for (const frame of page.frames()) {
    if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(source);
  }
  for (const { colorScheme, runOnly } of passes) {
    await page.emulateMedia({ colorScheme });
    // A page hears of the change with its next frame, and has redrawn by the one after.
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    await expect.poll(() => page.evaluate(violationsOf, { runOnly: runOnly && [...runOnly] })).toEqual([]);
  }
}
