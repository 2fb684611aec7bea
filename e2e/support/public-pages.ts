import type { Page } from '@playwright/test';
import type { PackageDraft } from '@sealpost/client';
import { readFile } from 'node:fs/promises';
import type { Inbox } from './mail';
import type { Owner } from './owner';
import type { World } from './world';

/** Sends a package at once to one new person, and gives the link from their mail. */
export async function deliver(world: World, owner: Owner, draft: Partial<PackageDraft> = {}) {
  const person = await owner.addPerson('Ana');
  const address = person.email ?? '';
  await owner.activatePackage({ ...draft, recipientIds: [person.id] });
  return { person, address, link: await world.linkTo(address) };
}

export const askForCode = (page: Page, world: Inbox, address: string) =>
  world.codeAfter(address, () => page.getByRole('button', { name: /Email me a (new )?code/ }).click());

export async function typeCode(page: Page, code: string) {
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Follows a recipient's or verifier's link and gets past its emailed code. */
export async function openLink(
  page: Page,
  world: Inbox,
  { link, address }: { link: string; address: string },
) {
  await page.goto(link);
  await typeCode(page, await askForCode(page, world, address));
  await page.getByLabel('Code').waitFor({ state: 'detached' });
}

/** Presses "Save <title>", or "Save everything", and gives the file that lands on disk. */
export async function saveFrom(page: Page, title: string, nth = 0) {
  const started = page.waitForEvent('download');
  await page
    .getByRole('button', { name: `Save ${title}`, exact: true })
    .nth(nth)
    .click();
  const download = await started;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** A photo is saved from where it is shown large. */
export async function savePhotoFrom(page: Page, title: string) {
  await page.getByRole('button', { name: `See ${title}`, exact: true }).click();
  const saved = await saveFrom(page, title);
  await page.getByRole('button', { name: 'Close' }).click();
  return saved;
}

export async function confirmDeath(page: Page, typed = 'I confirm') {
  await page.getByRole('button', { name: /^I confirm .+ has died$/ }).click();
  await page.getByLabel('Type').fill(typed);
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
}
