import { renewDelivery } from '@sealpost/client/recipient';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { button, openTab } from '../support/screen';
import { openDelivery } from '../support/recipient';
import { DAY, HOUR } from '../support/world';

const deliveryTo = (page, name) => page.getByTestId('delivery').filter({ hasText: `to ${name}` });

async function openActivity(page, owner) {
  await signIn(page, owner);
  await openTab(page, 'Activity');
}

test('Activity tells what was sent, opened and refused, and resends and revokes', async ({
  page,
  owner,
  world,
}) => {
  const [ana, raj, sam] = [
    await owner.addPerson('Ana'),
    await owner.addPerson('Raj'),
    await owner.addPerson('Sam'),
  ];
  world.mailbox.refuse(sam.email);
  await owner.activatePackage({ name: 'Summer photos', recipientIds: [ana.id, raj.id, sam.id] });
  await openDelivery(world, await world.linkTo(ana.email));
  await world.advanceBy(2 * HOUR);

  await openActivity(page, owner);
  await expect(deliveryTo(page, 'Ana')).toContainText('Opened 10 January 2027, 07:00.');
  await expect(deliveryTo(page, 'Raj')).toContainText('The link works until 9 February 2027.');
  await expect(deliveryTo(page, 'Sam')).toContainText(`${sam.email} was refused.`);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Failed' }).click();
  await expect(page.getByTestId('delivery')).toHaveCount(1);
  await page.getByRole('radio', { name: 'All' }).click();

  const first = await world.linkTo(raj.email);
  await button(page, 'Options for Summer photos to Raj').click();
  await button(page, 'Resend').click();
  await page.getByText('Resend to Raj?').waitFor();
  await button(page, 'Resend').click();
  await expect.poll(() => world.linksTo(raj.email)).toHaveLength(2);
  await expect(openDelivery(world, first)).rejects.toThrow('This link is no longer valid.');

  await button(page, 'Options for Summer photos to Raj').click();
  await button(page, 'Revoke').click();
  await page.getByText('Revoke Raj’s link?').waitFor();
  await button(page, 'Revoke').click();
  await expect(deliveryTo(page, 'Raj')).toContainText('Revoked');
  await expect(openDelivery(world, await world.linkTo(raj.email))).rejects.toThrow(
    'This link is no longer valid.',
  );

  await deliveryTo(page, 'Ana').getByText('Summer photos').click();
  await expect(page).toHaveURL(/\/package\//);
});

test('a request for a new link leads Activity, and can be refused', async ({ page, owner, world }) => {
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  await owner.activatePackage({ recipientIds: [ana.id] });
  const link = await world.linkTo(ana.email);
  await openDelivery(world, link);
  await world.advanceBy(DAY);
  await owner.activatePackage({ recipientIds: [raj.id] });
  await world.advanceBy(29 * DAY);
  await renewDelivery(link);

  await openActivity(page, owner);
  await expect(page.getByTestId('delivery')).toContainText([/Ana has asked.*16 February 2027/, /to Raj/]);
  await button(page, 'Refuse').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Refuse' }).click();
  await expect(page.getByTestId('delivery')).toContainText([/to Raj/, /Revoked/]);
});

test('Activity comes in pages', async ({ page, world }) => {
  const owner = await world.newOwner({ plan: 'personal' });
  const recipientIds = [];
  for (let count = 1; count <= 52; count++) recipientIds.push((await owner.addPerson(`Guest ${count}`)).id);
  await owner.activatePackage({ recipientIds });
  await world.settle();

  await openActivity(page, owner);
  const seen = new Set();
  await expect(async () => {
    for (const text of await page.getByText(/^1 item to Guest/).allTextContents()) seen.add(text);
    await page.getByTestId('delivery').last().scrollIntoViewIfNeeded();
    // Any sooner, and the jump to the button would pass rows that were never drawn.
    if (seen.size === 50 && (await button(page, 'Show older').isVisible()))
      await button(page, 'Show older').click();
    expect(seen.size).toBe(52);
  }).toPass({ intervals: [100] });
  await expect(button(page, 'Show older')).toBeHidden();
});
