import { expect, type FileChooser, type Page } from '@playwright/test';
import { joinPieces } from '@sealpost/sealing';
import { readFileSync } from 'node:fs';
import type { Owner } from './owner';
import { button } from './screen';

type Files = Parameters<FileChooser['setFiles']>[0];

export const lakePhoto = {
  name: 'Lake.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync(new URL('lake.jpg', import.meta.url)),
};

export const itemRow = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** From the Vault tab to the form that asks for the files' titles. */
export async function chooseFiles(page: Page, files: Files, menu = /Documents or other files/) {
  await button(page, 'Add item').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: menu }).click();
  await (await chooser).setFiles(files);
}

export async function addFiles(page: Page, files: Files, menu?: RegExp) {
  await chooseFiles(page, files, menu);
  await button(page, 'Encrypt and add').click();
}

/** Waits until the server has all of an item, and opens it as another device would. */
export async function storedBytes({ vault }: Owner, title: string) {
  const find = () => vault.contents.items.find((item) => item.title === title && item.uploaded);
  await expect.poll(() => vault.refresh().then(() => find()?.title), { timeout: 30_000 }).toBe(title);
  const item = find();
  return Buffer.from(await joinPieces(item ? vault.items.read(item) : []));
}
