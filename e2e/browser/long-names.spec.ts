import type { Page } from '@playwright/test';
import { expect, signIn, test } from '../support/browser-test';
import { startPackage, tick } from '../support/package-screens';
import { button, heading } from '../support/screen';

const NAME = 'Wolfeschlegelsteinhausenbergerdorff';

// As wide as a small phone is at 150% zoom.
test.use({ viewport: { width: 240, height: 520 } });

const textsOffScreen = (page: Page) =>
  page
    .getByText(NAME)
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) => text.getBoundingClientRect().left < 0 || text.getBoundingClientRect().right > innerWidth,
        )
        .map(({ textContent }) => textContent),
    );

test('a long name in large text wraps in headings and buttons', async ({ page, owner }) => {
  await owner.addPerson(NAME, { birthDate: '2020-05-17' });
  await owner.addPerson('Leo', { birthDate: '2022-01-01' });
  await signIn(page, owner);
  await startPackage(page, 'When they grow up');
  await tick(page, NAME, 'Leo');
  await button(page, 'Next').click();
  await heading(page, `Only for ${NAME}`).waitFor();
  expect(await textsOffScreen(page)).toEqual([]);
});
