import {
  type Delivery,
  MAX_PAST_DELIVERIES,
  MAX_PAST_ITEMS,
  MAX_PAST_MAILINGS,
  type Past,
  routes,
  type SentItem,
} from '@sealpost/contract';
import { sealRecord } from '@sealpost/sealing';
import { itemKeyOf, titleOf } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import type { OldVault } from './old-vault';

/** With the longest histories, this many stay under the server's limit on values in a body. */
const DELIVERIES_AT_ONCE = 40;
const ITEMS_AT_ONCE = 1000;

const pastDelivery = ({ newId }: OldVault, delivery: Delivery): Past['deliveries'][number] => ({
  id: newId(delivery.id),
  recipientId: delivery.recipientId && newId(delivery.recipientId),
  address: delivery.address,
  occurrence: delivery.occurrence,
  itemCount: delivery.itemCount,
  createdAt: delivery.createdAt,
  sentAt: delivery.sentAt,
  openedAt: delivery.openedAt,
  history: delivery.history
    .slice(-MAX_PAST_MAILINGS)
    .map((mailing) => ({ ...mailing, careOfId: mailing.careOfId && newId(mailing.careOfId) })),
});

/** The title that it was sent under, sealed for the item that it has become. */
function pastItem(session: VaultSession, old: OldVault, { id, encTitle }: SentItem): SentItem[] {
  const [was, is] = [old.contents.itemsById.get(id), session.contents.itemsById.get(old.newItemId(id))];
  if (!was || !is) return [];
  const title = titleOf(old.masterKey, was, encTitle);
  return [{ id: is.id, encTitle: sealRecord(itemKeyOf(session.masterKey, is), 'item-title', is.id, title) }];
}

/** The newest of the history, up to what a server takes, in requests of one package each. */
export async function bringHistory(session: VaultSession, old: OldVault, onEach: () => void): Promise<void> {
  const waiting = new Map<string, Past & { itemCount: number }>();

  function batchFor(packageId: string) {
    const batch = waiting.get(packageId) ?? { sends: [], deliveries: [], itemCount: 0 };
    waiting.set(packageId, batch);
    return batch;
  }

  async function send(packageId: string) {
    const { sends, deliveries } = batchFor(packageId);
    waiting.delete(packageId);
    await session.call(routes.bringHistory, {
      params: { id: old.newId(packageId) },
      body: { sends, deliveries },
    });
    onEach();
  }

  let itemsLeft = MAX_PAST_ITEMS;
  for (const { packageId, occurrence, items } of old.state.sends) {
    if ((itemsLeft -= items.length) < 0) break;
    if (batchFor(packageId).itemCount + items.length >= ITEMS_AT_ONCE) await send(packageId);
    const batch = batchFor(packageId);
    batch.sends.push({ occurrence, items: items.flatMap((item) => pastItem(session, old, item)) });
    batch.itemCount += items.length || 1;
  }
  for (const delivery of old.state.deliveries.slice(0, MAX_PAST_DELIVERIES)) {
    const count = batchFor(delivery.packageId).deliveries.push(pastDelivery(old, delivery));
    if (count === DELIVERIES_AT_ONCE) await send(delivery.packageId);
  }
  for (const packageId of [...waiting.keys()]) await send(packageId);
}
