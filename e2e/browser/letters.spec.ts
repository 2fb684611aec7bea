import type { Page } from '@playwright/test';
import { allOf, manualCondition } from '@sealpost/conditions';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { sheet, shown } from '../support/package-screens';
import { button, field, storedInBrowser } from '../support/screen';
import { unlock } from '../support/sign-in';
import { itemRow, storedBytes } from '../support/vault-tab';

async function startMessage(page: Page) {
  await button(page, 'Add item').click();
  await button(page, /^Write a message/).click();
}

/** With a text this long, Playwright's `fill` costs the browser seconds of layout. */
const paste = (page: Page, text: string) =>
  field(page, 'Message').evaluate((area, pasted) => {
    Reflect.set(HTMLTextAreaElement.prototype, 'value', pasted, area);
    area.dispatchEvent(new InputEvent('input', { bubbles: true, inputType: 'insertFromPaste' }));
  }, text);

for (const [language, sentence, direction] of [
  ['Arabic', 'مرحبا بك. ', 'rtl'],
  ['Hindi', 'मेरी माँ ', 'ltr'],
]) {
  test(`a title of 120 emoji and 50,000 characters of ${language} are accepted, and run ${direction}`, async ({
    page,
    owner,
  }) => {
    const title = '👨‍👩‍👧'.repeat(120);
    // In paragraphs, since a browser shapes all of the current one again at each key.
    const paragraph = sentence.repeat(50).replace(/ $/, '\n');
    const text = paragraph.repeat(50_000 / [...new Intl.Segmenter().segment(paragraph)].length);
    await signIn(page, owner);
    await startMessage(page);
    await field(page, 'Title').fill(title);
    await paste(page, `${text}!`);
    await button(page, 'Save message').click();
    await expect(page.getByText('Use at most 50,000 characters.')).toBeVisible();
    await expect(field(page, 'Message')).toHaveCSS('direction', direction);
    await page.keyboard.press('Backspace');
    await button(page, 'Save message').click();
    expect((await storedBytes(owner, title)).toString()).toBe(text);
    await itemRow(page, title).click();
    await button(page, 'Download').waitFor();
    await expect(shown(page, sentence).last()).toHaveCSS('direction', direction);
  });
}

test('what is typed in an active package is kept as a draft, and is sent only once it is saved', async ({
  page,
  owner,
}) => {
  const letter = await owner.addMessage('A letter', 'First thoughts.');
  const active = await owner.activatePackage({
    name: 'Papers',
    itemIds: [letter.id],
    conditionTree: allOf(manualCondition()),
  });
  await signIn(page, owner, `/package/${active.id}`);
  await button(page, 'Write a letter').click();
  await expect(field(page, 'Title')).toBeFocused();
  await field(page, 'Message').fill('Under the pear');
  await expect(field(page, 'Message')).toHaveCSS('font-family', /serif$/);
  expect(await sheet(page, 'New message').boundingBox()).toMatchObject(page.viewportSize());
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await button(page, /^Finish your letter/).waitFor();

  await itemRow(page, 'A letter').click();
  await button(page, 'Edit').click();
  await field(page, 'Message').fill('Second thou');
  await expect(shown(page, 'Until you save, packages send the earlier text.')).toBeVisible();
  await expect.poll(() => storedInBrowser(page)).toContain(`message.${letter.id}`);
  expect(await storedInBrowser(page)).not.toMatch(/Second thou|pear/);
  await page.reload();
  await unlock(page, owner);
  await expect(field(page, 'Message')).toHaveValue('Second thou');
  await button(page, 'Back').click();
  await expect(shown(page, 'Your changes are not saved yet')).toBeVisible();
  expect((await storedBytes(owner, 'A letter')).toString()).toBe('First thoughts.');
  expect((await owner.latest(active)).itemIds).toEqual([letter.id]);

  await button(page, /^Papers/).click();
  await button(page, /^Finish your letter/).click();
  await expect(field(page, 'Message')).toHaveValue('Under the pear');
  await field(page, 'Title').fill('The treasure');
  await button(page, 'Save message').click();
  await expect.poll(async () => (await owner.latest(active)).itemIds).toHaveLength(2);
});
