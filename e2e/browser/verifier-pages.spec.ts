import { allOf, deathCondition } from '@sealpost/conditions';
import { expect, expectAccessible, test } from '../support/browser-test';
import { confirmDeath, deliver, openLink } from '../support/public-pages';
import { button } from '../support/screen';
import { DAY } from '../support/world';

const heading = (page) => page.getByRole('heading', { level: 1 });

async function nameVerifiers(world, owner, quorum) {
  const heir = await owner.addPerson('Ana');
  const people = [];
  for (const name of ['Ben', 'Cara', 'Dev']) people.push(await owner.addPerson(name, { isVerifier: true }));
  const death = deathCondition({ verifierIds: people.map(({ id }) => id), quorum, waitingDays: 14 });
  const will = await owner.activatePackage({
    name: 'My will',
    recipientIds: [heir.id],
    conditionTree: allOf(death),
  });
  const linkOf = async ({ email }) => ({ address: email, link: await world.linkTo(email, 'v') });
  return { heir, will, verifiers: await Promise.all(people.map(linkOf)) };
}

test('verifiers confirm, deny and withdraw, and see only how many are still needed', async ({
  page,
  world,
  owner,
}) => {
  const { heir, verifiers } = await nameVerifiers(world, owner, 2);
  const main = page.getByRole('main');
  await page.goto(verifiers[0].link);
  await expect(heading(page)).toContainText('Elena Rossi named you');
  await expectAccessible(page);
  await openLink(page, world, verifiers[0]);
  await expect(main).toContainText('2 confirmations needed');
  await expectAccessible(page);

  await button(page, 'Not true').click();
  await expect(main).toContainText('You answered “Not true”');
  await expect(main).not.toContainText('cancel it');
  await button(page, 'Withdraw my answer').click();

  await confirmDeath(page, 'yes');
  await expect(page.getByRole('alert')).toContainText('type the two words');
  await expectAccessible(page);
  await button(page, 'Go back').click();
  await confirmDeath(page, ' “i confirm.” ');
  await expect(main).toContainText('1 more confirmation needed');
  await expectAccessible(page);

  await openLink(page, world, verifiers[1]);
  await button(page, 'Not true').click();
  await expect(main).toContainText('ask Elena Rossi to open Sealpost and cancel it');
  await expect(main).not.toContainText('sorry to ask');
  await expect(main).toContainText('1 more confirmation needed');
  await button(page, 'Withdraw my answer').click();
  await confirmDeath(page);
  await expect(main).toContainText('No more confirmations are needed');
  await world.settle();
  await page.reload();
  await expect(main).toContainText('until 24 January 2027');
  await expect(main).not.toContainText(/My will|Ana|Ben|Dev/);

  await button(page, 'Withdraw my answer').click();
  await expect(main).toContainText('1 more confirmation needed');
  await world.advanceBy(20 * DAY);
  expect(await world.linksTo(heir.email)).toEqual([]);
});

test('a verifier who comes during the wait is told of the report first', async ({ page, world, owner }) => {
  const { verifiers } = await nameVerifiers(world, owner, 1);
  await openLink(page, world, verifiers[0]);
  await confirmDeath(page);
  await expect(page.getByText('We are sorry for your loss')).toBeVisible();
  await openLink(page, world, verifiers[1]);
  await expect(page.getByRole('main')).toContainText(
    /reported that Elena Rossi has died.*No more confirmations/,
  );
});

test('the owner cancels from the warning email, which a scanner cannot do for them', async ({
  page,
  world,
  owner,
}) => {
  const { heir, verifiers } = await nameVerifiers(world, owner, 1);
  await openLink(page, world, verifiers[0]);
  await confirmDeath(page);
  await expect(heading(page)).toHaveText('Thank you for telling us');

  await page.goto(await world.linkTo(owner.email, 'alive'));
  for (let visit = 0; visit < 3; visit++) {
    await page.reload();
    await expect(page.getByRole('main')).toContainText('Unless you cancel by 24 January 2027');
  }
  await expectAccessible(page);
  await button(page, 'I’m alive: cancel this').click();
  await expect(heading(page)).toHaveText('The report is cancelled');
  await page.reload();
  await expect(heading(page)).toHaveText('The report is cancelled');
  await world.advanceBy(20 * DAY);
  expect(await world.linksTo(heir.email)).toEqual([]);
});

test('a verifier of a paused package has nothing to answer', async ({ page, world, owner }) => {
  const { will, verifiers } = await nameVerifiers(world, owner, 1);
  await owner.vault.packages.pause(await owner.latest(will));
  await openLink(page, world, verifiers[0]);
  await expect(heading(page)).toHaveText('Nothing to answer');
  await expect(page.getByRole('button')).toHaveText(['Yes, I will', 'I would rather not']);
});

test('a verifier who knows only the server’s address finds where to report', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  await expect(button(page, 'Report a death')).toBeInViewport();
  const [report] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Report a death').click(),
  ]);
  await expect(button(report, 'Email me my link')).toBeVisible();
});

test('a lost link is mailed again, with the same reply for any address', async ({ page, world, owner }) => {
  const [{ address }] = (await nameVerifiers(world, owner, 1)).verifiers;
  await page.goto('/v/lost');
  await page.getByRole('link', { name: 'Get my link again' }).click();
  for (const typed of ['stranger@example.com', ` ${address.toUpperCase()} `]) {
    await page.getByLabel('Your email address').fill('not an address');
    await button(page, 'Email me my link').click();
    await expect(page.getByRole('alert')).toContainText('Enter one email address');
    await page.getByLabel('Your email address').fill(typed);
    await button(page, 'Email me my link').click();
    await expect(page.getByRole('status')).toContainText('If that address has been named');
  }
  await expectAccessible(page);
  expect(await world.mailTo('stranger@example.com')).toEqual([]);
  expect(await world.linksTo(address, 'v')).toHaveLength(2);
  await openLink(page, world, { address, link: await world.linkTo(address, 'v') });
  await expect(heading(page)).toHaveText('Has Elena Rossi died?');
});

test('a reader stops a sender’s mail, and allows it again', async ({ page, world, owner }) => {
  const { person, address } = await deliver(world, owner);
  const sendAnother = async () => {
    await owner.activatePackage({ recipientIds: [person.id] });
    return (await world.linksTo(address)).length;
  };
  await page.goto('/stop/nothing');
  await expect(page.getByText('the end of their newest email')).toBeVisible();
  await page.goto(await world.linkTo(address, 'stop'));
  await expect(heading(page)).toHaveText('Stop mail from Elena Rossi?');
  await expectAccessible(page);
  await button(page, 'Stop their mail').click();
  await expect(heading(page)).toHaveText('Mail from Elena Rossi is stopped');
  expect(await sendAnother()).toBe(1);

  await page.reload();
  await button(page, 'Allow their mail again').click();
  await expect(page.getByText('Their mail is allowed again. We are sending 1 email')).toBeVisible();
  expect(await sendAnother()).toBeGreaterThan(1);
});
