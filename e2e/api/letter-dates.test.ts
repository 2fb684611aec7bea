import { visitDelivery } from '@sealpost/client/recipient';
import { allOf } from '@sealpost/conditions';
import { sealRecord, unwrapKey } from '@sealpost/sealing';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from '../support/api-test';
import { vaultItemsIn } from '../support/copies';
import { bringIn, copyOfVault, resumeSuggested } from '../support/moving';
import { addressOf, on } from '../support/sending';

const datesOf = (items: { title: string; writtenAt?: string }[]) =>
  Object.fromEntries(items.map(({ title, writtenAt }) => [title, writtenAt?.slice(0, 10)]));

test('a letter has the same day in a copy, and on its page after a move', async ({ world, owner }) => {
  const [old, edited] = [await owner.addMessage('Old'), await owner.addMessage('Edited')];
  // As release 0.1.0 left it, with no day of its own.
  const itemKey = unwrapKey((await copyOfVault(owner)).masterKey, 'item-key', old.id, old.wrappedItemKey);
  await world.context.db
    .update(itemVersions)
    .set({ encMeta: sealRecord(itemKey, 'item-meta', old.id, { fileName: '', mimeType: 'text/plain' }) })
    .where(eq(itemVersions.id, old.versionId));
  await world.advanceTo('2027-01-20T12:00:00Z');
  await owner.vault.refresh();
  await owner.editMessage(edited, 'Second thoughts.');
  const ana = await owner.addPerson('Ana');
  const planned = await owner.activatePackage({
    recipientIds: [ana.id],
    itemIds: [old.id, edited.id],
    conditionTree: allOf(on('2027-02-01')),
  });
  const days = { Old: old.createdAt.slice(0, 10), Edited: '2027-01-20' };

  const opened = await copyOfVault(owner);
  const recoveryWords = owner.recoveryWords.join(' ');
  expect(datesOf(await vaultItemsIn(opened.copy, { recoveryWords }))).toEqual(days);

  await owner.vault.packages.pause(await owner.latest(planned));
  const moved = await world.newOwner();
  await bringIn(moved, opened);
  await resumeSuggested(moved);
  await world.advanceTo('2027-02-02T12:00:00Z');
  const visit = await visitDelivery(await world.linkTo(addressOf(ana)));
  const pass = await visit.enterCode(await world.codeAfter(addressOf(ana), visit.requestCode));
  const { items } = await visit.open(pass);
  expect(datesOf(items)).toEqual(days);
});
