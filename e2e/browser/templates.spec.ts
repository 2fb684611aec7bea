import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { activate, chooseItems, sheet, shown, startPackage, tick } from '../support/package-screens';
import { button, field } from '../support/screen';

test('“Anniversaries” asks who confirms and which day, and says how long its letters last', async ({
  page,
  owner,
}) => {
  for (const name of ['Jo', 'Ana', 'Raj']) await owner.addPerson(name);
  for (const title of ['Year one', 'Year two']) await owner.addMessage(title);
  await signIn(page, owner);
  await startPackage(page, 'Anniversaries');
  await button(page, 'Next').click();
  await expect(shown(page, 'Choose who it is for, or add them.')).toBeVisible();
  await tick(page, 'Jo');
  await button(page, 'Next').click();
  await chooseItems(page, 'Year one', 'Year two');
  await button(page, 'Next').click();

  await sheet(page, 'After my death').waitFor();
  await tick(page, 'Ana', 'Raj');
  await button(page, 'Done').click();
  const day = sheet(page, 'On repeat');
  await expect(field(page, 'Starting on')).toHaveValue('');
  await expect(day.getByRole('alert')).toBeHidden();
  await button(day, 'Done').click();
  await expect(day.getByRole('alert')).toHaveText('This still needs its day.');
  await field(page, 'Starting on').fill('2015-06-14');
  await expect(day).toContainText(/every 14 June at .*, once your death is confirmed/);
  await expectAccessible(page);
  await button(day, 'Done').click();

  await button(page, 'Review').click();
  await expect(shown(page, /What is inside lasts 2 years/)).toBeVisible();
  await expect(shown(page, 'Second anniversary after you’re gone')).toBeVisible();
  await activate(page);
  await expect(button(page, /^For Jo/)).toContainText('Kept until after your death');
});
