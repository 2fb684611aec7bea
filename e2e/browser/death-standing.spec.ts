import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { confirmDeath, openLink } from '../support/public-pages';
import { button } from '../support/screen';
import { addressOf } from '../support/sending';
import { addFamily, confirmAs } from '../support/verifiers';
import { DAY } from '../support/world';

test.use({ timezoneId: 'America/Los_Angeles' });

test('with one package gone, one waiting and one short, each page and the app tell all three', async ({
  page,
  world,
  owner,
}) => {
  const { ana, raj, sam, leave } = await addFamily(owner);
  await leave({ name: 'Passwords', waitingDays: 3 });
  await leave({ name: 'Letters', waitingDays: 30 });
  await leave({ name: 'The house', quorum: 3 });
  await confirmAs(world, ana, raj);
  await world.advanceBy(17 * DAY);
  const main = page.getByRole('main');
  const open = async (verifier) =>
    openLink(page, world, {
      address: addressOf(verifier),
      link: await world.linkTo(addressOf(verifier), 'v'),
    });

  await open(sam);
  await expect(main).toContainText(/1 more confirmation needed.*Yours would count.*already been sent/);
  await expect(button(page, 'I confirm Elena Rossi has died')).toBeVisible();
  await confirmDeath(page);
  await expect(main).toContainText('No more confirmations are needed');
  await button(page, 'Withdraw my answer').click();
  await expect(main).toContainText('something had already been sent');

  await page.goto(await world.linkTo(owner.email, 'alive'));
  await expect(main).toContainText('1 package has already been sent');
  await button(page, 'I’m alive: cancel this').click();
  await expect(button(page, 'Revoke what was sent')).toBeVisible();
  await expectAccessible(page);

  await signIn(page, owner);
  await expect(page.getByRole('heading', { name: 'The report of your death is cancelled' })).toBeVisible();
  await expect(main).toContainText('Ana made the report. “Passwords” has already been sent.');
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await button(page, 'Revoke').click();
  await expect(page.getByText('Remove Ana as a verifier?')).toBeVisible();
  await button(page, 'Keep').click();
  await expect(page.getByText('1 link revoked.')).toBeVisible();
  await owner.vault.refresh();
  expect(owner.vault.contents.account.timeZone).toBe('America/Los_Angeles');
});
