import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { openDelivery } from '../support/recipient';
import { button, openTab } from '../support/screen';
import { newestDelivery } from '../support/sending';
import { HOUR } from '../support/world';

test('a refused address, a stranger’s opening and a deleted person are told as they were', async ({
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
  await owner.activatePackage({ name: 'Refused', recipientIds: [sam.id] });
  await owner.activatePackage({ name: 'Misdirected', recipientIds: [ana.id] });
  await owner.activatePackage({ name: 'Orphaned', recipientIds: [raj.id] });
  await openDelivery(world, await world.linkTo(ana.email));
  await world.advanceBy(2 * HOUR);
  await owner.vault.people.update(ana, { email: 'right@example.com' });
  await owner.vault.deliveries.resend(await newestDelivery(world, owner, ana));
  await owner.vault.people.remove(raj);
  await world.settle();

  await signIn(page, owner);
  await openTab(page, 'Packages');
  await expect(button(page, /^Refused/)).toContainText('1 email could not be sent');
  await expect(button(page, /^Refused/)).not.toContainText(/Delivered|Sent/);

  await button(page, /^Orphaned/).click();
  await expect(page.getByText('Everyone it was for has been deleted')).toBeVisible();
  await button(page, /^Options for Orphaned/).click();
  await expect(button(page, 'History')).toBeVisible();
  await expect(button(page, /^(Resend|Revoke)$/)).toHaveCount(0);
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await openTab(page, 'People');
  await button(page, /^Ana/).click();
  await expect(page.getByText(`It was opened by ${ana.email} on 10 January 2027, 07:00.`)).toBeVisible();
  await expect(button(page, /^Key card for Ana/)).toBeVisible();
  await button(page, 'Options for Misdirected to Ana').click();
  await button(page, 'History').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Opened.*Link ended: their address was changed.*Resent toright@example.com.*Emailed.*A letter/,
  );
  await expectAccessible(page);
});
