import { expect, expectAccessible, test } from '../support/browser-test';
import { begin, choose, expectSummary, make, setField } from '../support/builder';
import { sheet, shown } from '../support/package-screens';
import { button } from '../support/screen';

test('a birthday with no year goes at her midnight each year, and an age asks for the year in place', async ({
  page,
  owner,
}) => {
  await begin(page, owner, 'Lola', { timeZone: 'Asia/Manila' });
  await expectAccessible(page);
  await make(page, {
    kind: 'Every birthday',
    async fill() {
      await button(page, 'Add it here').click();
      await page.getByRole('switch', { name: 'I don’t know the year' }).click();
      await setField(page, 'Day', '30');
      await button(page, /^Month/).click();
      await button(page, 'February').click();
      await expect(button(page, 'Month: February')).toBeVisible();
      await button(page, 'Save birth date').click();
      await expect(
        shown(page, 'Enter a day and a month that go together, such as 11 February.'),
      ).toBeVisible();
      await expectAccessible(page);
      await setField(page, 'Day', '11');
      await button(page, 'Save birth date').click();
      await sheet(page, 'Add a birth date').waitFor({ state: 'detached' });
      await choose(page, 'Midnight');
    },
  });
  const ownClock = '00:00 on 11 February 2027 in Manila is 10 February, 11:00 for you.';
  await expectSummary(page, 'Sends to Lola on every birthday (11 February), at 00:00 Manila time.', ownClock);

  await button(page, /^(Edit )?.?Lola’s birthdays/).click();
  await page.getByRole('switch', { name: 'Stop at an age' }).click();
  await expectAccessible(page);
  await button(sheet(page, 'Every birthday'), 'Add the year').click();
  await setField(page, 'The year Lola was born', '1954');
  await button(page, 'Save the year').click();
  await sheet(page, 'Add the year').waitFor({ state: 'detached' });
  await setField(page, 'Last birthday', '100');
  await button(page, 'Done').click();
  await expectSummary(
    page,
    'Sends to Lola on every birthday (11 February) up to age 100, at 00:00 Manila time.',
    ownClock,
  );
});
