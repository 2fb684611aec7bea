import { conditionsOfKind } from '@sealpost/conditions';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { confirmDeath, openLink, savePhotoFrom } from '../support/public-pages';
import { button, openTab } from '../support/screen';
import { addressOf } from '../support/sending';
import { unlock } from '../support/sign-in';
import { addFamily, answerAs, confirmAs, reportOn, subjectsFor } from '../support/verifiers';
import { DAY, MINUTE } from '../support/world';

const notice = (page) => page.getByRole('heading', { name: 'Your death has been reported' });

async function confirmInBrowser(page, world, verifiers) {
  for (const address of verifiers.map(addressOf)) {
    await openLink(page, world, { address, link: await world.linkTo(address, 'v') });
    await confirmDeath(page);
    await page.getByRole('button', { name: 'Withdraw my answer' }).waitFor();
  }
  await world.settle();
}

test('acceptance 10: two of three confirm, the owner gets the notice and cancels, and nothing is delivered', async ({
  page,
  anotherBrowser,
  world,
  owner,
}) => {
  const { ana, raj, sam, maya, leave } = await addFamily(owner);
  const will = await leave({ quorum: 2, waitingDays: 14 });
  await confirmInBrowser(await anotherBrowser(), world, [ana, raj]);
  expect(await subjectsFor(world, owner)).toContain('Your death has been reported: 14 days to cancel');

  await world.advanceBy(5 * DAY);
  await signIn(page, owner);
  await expect(notice(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('main')).toContainText('Unless you cancel by 24 January 2027');
  await expectAccessible(page);

  await button(page, 'Not now').click();
  await openTab(page, 'Packages');
  await expect(page.getByText('Death reported')).toBeVisible();
  await page.reload();
  await unlock(page, owner);
  await button(page, 'I’m alive: cancel this').click();
  await expect(page.getByText('Remove Ana as a verifier?')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(page.getByText('Ana is no longer a verifier.')).toBeVisible();
  await expect(notice(page)).toBeHidden();
  const [death] = conditionsOfKind((await owner.latest(will)).conditionTree, 'death');
  expect(death?.params).toMatchObject({ verifierIds: [raj.id, sam.id], quorum: 2 });

  await world.advanceBy(60 * DAY);
  expect(await world.mailTo(addressOf(maya))).toEqual([]);
  expect(await subjectsFor(world, raj)).toContain('Elena Rossi is alive');
});

test('when nobody cancels and the owner never signs in again, the recipient decrypts on day 14 and not a minute before', async ({
  page,
  world,
  owner,
}) => {
  const { ana, sam, maya, leave } = await addFamily(owner);
  const photo = await readFile(new URL('../support/lake.jpg', import.meta.url));
  const items = [await owner.addMessage(), await owner.addFile('lake.jpg', photo, 'image/jpeg')];
  await leave({ itemIds: items.map(({ id }) => id) });
  await confirmInBrowser(page, world, [ana, sam]);

  const address = addressOf(maya);
  await world.advanceBy(14 * DAY - MINUTE);
  expect(await world.mailTo(address)).toEqual([]);
  await world.advanceBy(MINUTE);
  await openLink(page, world, { address, link: await world.linkTo(address) });
  await expect(page.getByText('With all my love.')).toBeVisible();
  expect((await savePhotoFrom(page, 'lake.jpg')).bytes.equals(photo)).toBe(true);
});

test('putting the notice aside cancels nothing: Activity and the package show the report, and unlocking shows it again', async ({
  page,
  world,
  owner,
}) => {
  const { ana, raj, sam, leave } = await addFamily(owner);
  world.mailbox.refuse(addressOf(sam));
  const will = await leave();
  await confirmAs(world, ana);
  await answerAs(world, raj, 'not_true');
  await signIn(page, owner);
  await button(page, 'Not now').click();

  await openTab(page, 'Activity');
  const card = page.getByTestId('verification').filter({ visible: true });
  for (const text of ['1 more confirmation would start the wait.', 'Said “Not true”', 'Invitation failed']) {
    await expect(card).toContainText(text);
  }
  await expectAccessible(page);
  await card.getByRole('button', { name: /If I die/ }).click();
  await expect(page.getByRole('heading', { name: 'Verifiers' })).toBeVisible();
  await expect(card).toContainText('Pending verification');

  await page.reload();
  await unlock(page, owner);
  await expect(notice(page)).toBeVisible();
  expect((await reportOn(owner, will))?.state).toBe('open');
});
