import { addSampleFamily } from '../demo/sample-family';
import { expect, expectAccessible, signIn, test as base } from '../support/browser-test';
import { openLink } from '../support/public-pages';
import { button, openTab } from '../support/screen';
import { startWorld } from '../support/world';

const test = base.extend({
  world: async ({ browserName: _ }, provide) => {
    const world = await startWorld({ mailboxPage: true });
    await provide(world);
    await world.close();
  },
  owner: async ({ world }, provide) => provide(await addSampleFamily(world)),
});

test('one jump in the demo’s mailbox brings Maya her letter at 18', async ({ page, world, owner: _ }) => {
  await page.goto(world.context.settings.mailboxUrl);
  await button(page, 'Jump to the next delivery').click();
  const newest = page.getByRole('article').first();
  await expect(newest).toContainText(', from ');
  await expectAccessible(page);

  const link = await newest.getByRole('link').first().getAttribute('href');
  await openLink(page, world, { address: 'maya@example.com', link });
  await expect(page.getByText(/with one sock on/)).toBeVisible();
});

test('a child in a verifier’s care is no verifier, and no child is offered as an adult', async ({
  page,
  owner,
}) => {
  await signIn(page, owner);
  await openTab(page, 'People');
  await expect(button(page, /^Jo/)).toContainText('Verifier');
  await expect(button(page, /^Leo/)).not.toContainText('Verifier');

  await button(page, /^Leo/).click();
  await button(page, 'Edit').click();
  const adults = page.getByRole('radiogroup', { name: 'Care of' }).getByRole('radio');
  await expect(adults).toHaveText([/Jo/, /Raj/]);
});
