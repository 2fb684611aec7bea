import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { shown, startPackage, tick } from '../support/package-screens';
import { button, field } from '../support/screen';
import { chooseFiles } from '../support/vault-tab';

/** Run it with SCANS=200 for the whole pile. */
const SCANS = Number(process.env.SCANS ?? 24);

test('a pile of scans is added under one title, and packaged in order with Select all', async ({
  page,
  world,
}) => {
  const owner = await world.newOwner({ plan: 'personal' });
  await owner.addPerson('Ana');
  await owner.addMessage('Not for Ana');
  const numbers = Array.from({ length: SCANS }, (_, index) => index + 1);
  const scanOf = (number) => ({
    name: `scan${number}.pdf`,
    mimeType: 'application/pdf',
    buffer: Buffer.from(`${number}`),
  });
  await signIn(page, owner);

  await chooseFiles(page, numbers.map(scanOf).reverse());
  await field(page, 'One title for all (optional)').fill('Recipes');
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveCount(1);
  await expectAccessible(page);
  await button(page, 'Encrypt and add').click();
  const stored = () =>
    owner.vault.refresh().then(() => owner.vault.contents.items.filter(({ uploaded }) => uploaded).length);
  await expect.poll(stored, { timeout: 150_000 }).toBe(SCANS + 1);

  await startPackage(page, 'When I say');
  await tick(page, 'Ana');
  await button(page, 'Next').click();
  await button(page, 'Add items').click();
  await field(page, 'Search titles').last().fill('recipes');
  await shown(page, `${SCANS} found`).waitFor();
  await button(page, 'Select all').click();
  await button(page, 'Select none').waitFor();
  await button(page, 'Done').click();
  await button(page, 'Review').click();
  await button(page, 'Save as draft').click();

  await expect.poll(() => owner.vault.refresh().then(() => owner.vault.contents.packages.length)).toBe(1);
  const { packages, itemsById } = owner.vault.contents;
  const inside = packages[0].itemIds.map((id) => itemsById.get(id));
  expect(inside.map(({ title, meta }) => `${title}: ${meta.fileName}`)).toEqual(
    numbers.map((number) => `Recipes ${number}: scan${number}.pdf`),
  );
});
