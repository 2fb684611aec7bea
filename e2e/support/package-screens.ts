import type { Page } from '@playwright/test';
import { button, openTab } from './screen';

/** Text on the screen in front: those behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const sheet = (page: Page, name: string | RegExp) => page.getByRole('dialog', { name });

export async function startPackage(page: Page, template: string) {
  await openTab(page, 'Packages');
  await button(page, 'Create package').click();
  await button(page, new RegExp(`^${template}`)).click();
}

export async function openPackage(page: Page, name: string) {
  await openTab(page, 'Packages');
  await button(page, new RegExp(`^${name}`)).click();
}

/** Ticks people or items that already exist. */
export async function tick(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
}

export async function chooseItems(page: Page, ...titles: string[]) {
  await button(page, 'Add items').click();
  await tick(page, ...titles);
  await button(page, 'Done').click();
}

/** From the template to the end of “What goes inside?”, with one person and items that already exist. */
export async function fillPackage(page: Page, template: string, name: string, ...titles: string[]) {
  await startPackage(page, template);
  await tick(page, name);
  await button(page, 'Next').click();
  await chooseItems(page, ...titles);
}

/** With the item picker open. */
export async function writeLetter(page: Page, title: string, text: string) {
  await button(page, 'New message or file').click();
  await button(page, /^Write a message/).click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Message', { exact: true }).fill(text);
  await button(page, 'Save message').click();
  await sheet(page, 'New message').waitFor({ state: 'detached' });
}

/** Activates from the review, once nothing is still uploading. An owner who has yet to choose takes link only. */
export async function activate(page: Page) {
  await page.getByRole('heading', { name: 'One last look' }).waitFor();
  await shown(page, /Still uploading/)
    .first()
    .waitFor({ state: 'detached' });
  const chosen = page.getByRole('radio', { checked: true });
  await page.getByRole('radiogroup', { name: 'How it opens' }).waitFor();
  if ((await chosen.count()) === 0) await page.getByRole('radio', { name: /^Link only/ }).click();
  await chosen.waitFor();
  await button(page, /^Activate/).click();
}

/** Gives a function that says how many taps there have been since. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('pointerdown', () => counted.taps++, true);
    return counted;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
