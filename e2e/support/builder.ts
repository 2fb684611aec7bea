import { expect, type Page } from '@playwright/test';
import { type ConditionTree, emptyTree } from '@sealpost/conditions';
import type { Owner } from './owner';
import { openPackage, sheet, tick } from './package-screens';
import { signIn } from './sign-in';
import { button } from './screen';

export async function openBuilder(page: Page, packageName = 'For you') {
  await openPackage(page, packageName);
  await button(page, 'Edit conditions').click();
  await page.getByRole('heading', { name: 'When it sends' }).waitFor();
}

/** The summary's lines, without their bullets. */
export async function summaryLines(page: Page): Promise<string[]> {
  const text = await page.getByRole('status', { name: 'What will happen' }).innerText();
  return text.split('\n').filter((line) => /\w/.test(line));
}

export const setField = (page: Page, label: string, value: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input')).fill(value);

export const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();

export async function setZone(page: Page, typed: string, place = typed) {
  await button(page, /^Time zone:/).click();
  await page.getByRole('searchbox', { name: 'Search by city or country' }).fill(typed);
  await button(sheet(page, 'Choose a time zone'), new RegExp(`^${place}.* time, `))
    .first()
    .click();
}

/** A kind of condition, and what to do in its editor if it has one. */
export interface Recipe {
  kind: string;
  fill?: (page: Page) => Promise<unknown>;
}

export const rightAway: Recipe = { kind: 'Right away' };
export const whenISaySo: Recipe = { kind: 'When I say so' };

export const onDate = (date: string): Recipe => ({
  kind: 'On a date',
  fill: (page) => setField(page, 'Date', date),
});

export const atAge = (years: number): Recipe => ({
  kind: 'At an age',
  fill: (page) => setField(page, 'Age', String(years)),
});

export const afterDeath = (...verifiers: string[]): Recipe => ({
  kind: 'After my death',
  fill: (page) => tick(page, ...verifiers),
});

export const yearlyFrom = (date: string): Recipe => ({
  kind: 'On repeat',
  fill: (page) => setField(page, 'Starting on', date),
});

/** With the list of kinds showing. `join` is the answer to "How does it fit in?", where that is asked. */
export async function make(page: Page, { kind, fill }: Recipe, join?: string | RegExp) {
  await button(page, new RegExp(`^${kind}`)).click();
  if (fill) {
    await fill(page);
    await button(page, join ? 'Next' : 'Add').click();
  }
  if (join) {
    await choose(page, join);
    await button(page, 'Add').click();
  }
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function add(page: Page, recipe: Recipe, join: string | RegExp) {
  await button(page, 'Add a condition').click();
  await make(page, recipe, join);
}

/** Picks from the menu of the card with this title. */
export async function fromMenu(page: Page, title: string, item: string) {
  await button(page, `Options for “${title}”`).click();
  await button(page.getByRole('dialog'), new RegExp(`^${item}`)).click();
}

export async function combine(page: Page, title: string, recipe: Recipe, join: 'AND' | 'OR') {
  await fromMenu(page, title, 'Combine with');
  await make(page, recipe, `(${join})`);
}

export const MAYA = { birthDate: '2020-05-17' };

/** A draft for one new person, open in the builder. */
export async function begin(
  page: Page,
  owner: Owner,
  name: string,
  details = {},
  conditionTree: ConditionTree = emptyTree(),
) {
  const person = await owner.addPerson(name, details);
  const draft = await owner.addPackage({ recipientIds: [person.id], conditionTree });
  await signIn(page, owner);
  await openBuilder(page);
  return { person, draft };
}

export const expectSummary = (page: Page, ...lines: string[]) =>
  expect.poll(() => summaryLines(page)).toEqual(lines);
