import { canMove, itemsToSend, nothingNew, Refusal, type Sealing } from '@sealpost/contract';
import { withOwner } from '../../features/accounts/owner-lock';
import { among } from '../../platform/database/many-rows';
import type { Context } from '../../platform/context';
import { consign } from '../../features/deliveries/create';
import { items } from '../../features/items/tables';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY, later } from '../../platform/time';
import { packageFor, type PackageTarget } from '../../features/packages/rows';
import {
  addressBookOf,
  birthDatesIn,
  checkContents,
  requireCourierKey,
  requireReady,
  requireWholeSealing,
} from '../../features/packages/checks';

const PREVIEWS_A_DAY = 30;

/** Mails the owner what one recipient would get at the next send. It lasts a day and changes nothing in the package. */
export async function previewPackage(
  context: Context,
  target: PackageTarget,
  sealing: Sealing,
): Promise<void> {
  const presentKeyId = await context.courier.keyId();
  await withOwner(context, target.ownerId, async (tx, owner) => {
    const row = await packageFor(tx, target);
    if (!canMove(row.state, 'edit')) throw new Refusal('wrong_state');
    requireCourierKey(sealing, presentKeyId);
    const book = await addressBookOf(tx, owner.id);
    requireReady(row.id, await checkContents(tx, owner.id, row, book));
    const recipientIds = row.recipientIds.filter((id) => id === sealing.recipients[0]?.recipientId);
    requireWholeSealing(row.id, sealing, { ...row, recipientIds }, () => owner.email);
    const now = context.clock.now();
    const itemIds = itemsToSend(row, birthDatesIn(book), now);
    if (itemIds.length === 0) throw nothingNew(row);
    if ((await countUse(context, `preview:${owner.id}`, DAY, tx)).count > PREVIEWS_A_DAY)
      throw new Refusal('rate_limited');

    const current = new Map(
      (await tx.select().from(items).where(among(items.id, itemIds))).map((item) => [item.id, item]),
    );
    const wraps = new Map(sealing.items.map(({ itemId, wrappedItemKey }) => [itemId, wrappedItemKey]));
    const expiresAt = later(now, DAY);
    const preview = {
      ...sealing,
      packageId: row.id,
      encRecord: row.encRecord,
      // The preview's words take a card's place, so neither the courier nor the mailbox holds a key to any item.
      keyCards: true,
      preparedAt: row.activatedAt ?? now,
      items: itemIds.flatMap((id) => {
        const [item, wrappedItemKey] = [current.get(id), wraps.get(id)];
        return item && wrappedItemKey
          ? [{ versionId: item.versionId, encTitle: item.encTitle, wrappedItemKey }]
          : [];
      }),
      delivery: { ownerId: owner.id, occurrence: null, expiresAt, followUpAt: expiresAt },
    };
    await consign(context, tx, [preview], 'preview');
  });
}
