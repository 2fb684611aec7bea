import { expect, test } from '../support/browser-test';
import { deliver, openLink } from '../support/public-pages';
import { button } from '../support/screen';
import { DAY } from '../support/world';

test.use({ locale: 'en-CA' });

test('a first request that hangs can be tried again, and a link that expires while open offers a new one', async ({
  page,
  world,
  owner,
}) => {
  const delivery = await deliver(world, owner);
  await page.clock.install();
  let hung = 0;
  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' && !hung++ ? undefined : route.continue(),
  );
  await page.goto(delivery.link);
  await expect.poll(() => hung).toBe(1);
  await page.clock.runFor(11_000);
  await button(page, 'Try again').click();
  await expect(button(page, 'Email me a code')).toBeVisible();

  await openLink(page, world, delivery);
  await expect(page.getByText('This link works until')).toHaveText(/\d\s[ap]m\.$/);
  await button(page, 'Save A letter').waitFor();
  await world.advanceBy(31 * DAY);
  await button(page, 'Save A letter').click();
  await button(page, /a new link$/).click();
  await expect(page.getByRole('status')).toContainText('new link');
});
