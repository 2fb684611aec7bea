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

/** A line is a send, an item, a delivery, a mailing or an event. This many stay under the limit on values in a body. */
const LINES_AT_ONCE = 1000;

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
  const waiting = new Map<string, Past & { lines: number }>();

  function batchFor(packageId: string) {
    const batch = waiting.get(packageId) ?? { sends: [], deliveries: [], lines: 0 };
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

  async function withRoomFor(lines: number, packageId: string) {
    const held = batchFor(packageId).lines;
    if (held > 0 && held + lines > LINES_AT_ONCE) await send(packageId);
    const batch = batchFor(packageId);
    batch.lines += lines;
    return batch;
  }

  let itemsLeft = MAX_PAST_ITEMS;
  for (const { packageId, occurrence, items } of old.state.sends) {
    if ((itemsLeft -= items.length) < 0) break;
    const batch = await withRoomFor(1 + items.length, packageId);
    batch.sends.push({ occurrence, items: items.flatMap((item) => pastItem(session, old, item)) });
  }
  for (const delivery of old.state.deliveries.slice(0, MAX_PAST_DELIVERIES)) {
    const past = pastDelivery(old, delivery);
    const lines = past.history.reduce((sum, { events }) => sum + 1 + events.length, 1);
    (await withRoomFor(lines, delivery.packageId)).deliveries.push(past);
  }
  for (const packageId of [...waiting.keys()]) await send(packageId);
}
