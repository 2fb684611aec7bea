import { allOf } from '@sealpost/conditions';
import { expect, signIn, test } from '../support/browser-test';
import { sheet, shown, startPackage, tick } from '../support/package-screens';
import { button, field, heading } from '../support/screen';
import { on } from '../support/sending';
import { unlock } from '../support/sign-in';

test('the browser’s Back closes one sheet, or goes back one step of the wizard', async ({ page, owner }) => {
  await owner.addPerson('Maya');
  await signIn(page, owner);
  await startPackage(page, 'When I say');
  await tick(page, 'Maya');
  await button(page, 'Next').click();
  await button(page, 'Add items').click();
  await page.getByRole('dialog').waitFor();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const step of ['What goes inside?', 'Who is it for?', 'What’s the occasion?']) {
    await expect(heading(page, step)).toBeVisible();
    await page.goBack();
  }
  await expect(heading(page, 'Packages')).toBeVisible();
  await expect(page).toHaveURL('/packages');
});

test('an editor asks before Back leaves it, and after a reload Save leads to the package', async ({
  page,
  owner,
}) => {
  const active = await owner.activatePackage({ conditionTree: allOf(on('2040-01-01')) });
  await signIn(page, owner, `/package/${active.id}/conditions`);
  await button(page, /^Options for/).click();
  await button(page, /^Remove/).click();
  await expect(shown(page, 'needs a condition. Add one, or undo.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.goBack();
  await sheet(page, 'Discard your changes?').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Undo').click();
  await page.goBack();
  await expect(page).toHaveURL(`/package/${active.id}`);

  await page.goto(`/package/${active.id}/edit`);
  await unlock(page, owner);
  const name = field(page, 'Package name');
  await name.fill('');
  await button(page, 'Save').click();
  const toast = page.getByTestId('toastAnimatedContainer');
  await expect(toast).toBeInViewport({ ratio: 1 });
  const [said, form] = await Promise.all(
    [toast, page.locator('[tabindex="0"]', { has: name })].map((one) => one.boundingBox()),
  );
  expect(said?.y).toBeGreaterThanOrEqual((form?.y ?? NaN) + (form?.height ?? NaN) - 1);
  await name.fill('For later');
  await expect(toast).toBeHidden();
  await button(page, 'Save').click();
  await expect(heading(page, 'For later')).toBeVisible();
  await expect(page).toHaveURL(`/package/${active.id}`);
});
