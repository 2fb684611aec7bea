import { randomUUID } from 'node:crypto';
import type { Sealing } from '@sealpost/contract';
import { insertRows } from '../../platform/database/many-rows';
import type { Context, Transaction } from '../../platform/context';
import type { StoredPackage } from '../packages/tables';
import { beginMailings } from './history';
import { sentItems } from './history-tables';
import { queueLinkMail } from './posting';
import { presentSealingOf } from './sealed';
import { deliveries, deliveryWraps, snapshotItems, snapshots, type StoredDelivery } from './tables';
import { changesInForce } from '../deputies/rows';

export interface Send {
  /** The package, its `occurrence` already counting this send. */
  of: StoredPackage;
  itemIds: string[];
}

interface Consignment extends Omit<typeof snapshots.$inferInsert, 'id'> {
  courierKeyId: string;
  keyCards: boolean;
  items: Pick<typeof snapshotItems.$inferInsert, 'versionId' | 'encTitle' | 'wrappedItemKey'>[];
  recipients: (Sealing['recipients'][number] & Pick<typeof deliveryWraps.$inferInsert, 'change'>)[];
  delivery: Pick<StoredDelivery, 'ownerId' | 'occurrence'> &
    Partial<Pick<StoredDelivery, 'expiresAt' | 'followUpAt'>>;
}

/** Stores a snapshot of each consignment, with a delivery and its queued mail for each recipient. */
export async function consign(
  context: Context,
  tx: Transaction,
  wanted: Consignment[],
  occasion: 'delivery' | 'preview',
) {
  const createdAt = context.clock.now();
  const taken = wanted.map((snapshot) => ({ ...snapshot, id: randomUUID() }));
  await insertRows(tx, snapshots, taken);
  await insertRows(
    tx,
    snapshotItems,
    taken.flatMap(({ id, items }) => items.map((item, position) => ({ ...item, snapshotId: id, position }))),
  );
  const made = taken.flatMap(({ id, packageId, courierKeyId, keyCards, items, recipients, delivery }) =>
    recipients.map((recipient) => ({
      ...recipient,
      ...delivery,
      id: randomUUID(),
      packageId,
      snapshotId: id,
      courierKeyId,
      keyCards,
      status: 'pending' as const,
      itemCount: items.length,
      round: 0,
      createdAt,
    })),
  );
  await insertRows(tx, deliveries, made);
  await insertRows(tx, deliveryWraps, made);
  await beginMailings(tx, made, { cause: 'release', at: createdAt });
  await queueLinkMail(context, tx, made, occasion);
}

export async function createDeliveries(context: Context, tx: Transaction, sends: Send[]): Promise<void> {
  if (sends.length === 0) return;
  const sealingOf = await presentSealingOf(
    tx,
    sends.map(({ of }) => of),
  );
  const recipientIds = sends.flatMap(({ of }) =>
    sealingOf(of).recipients.map(({ recipientId }) => recipientId),
  );
  const changes = await changesInForce(tx, recipientIds);
  const consignments = sends.map(({ of, itemIds }) => {
    const { heading, items, recipients: sealed } = sealingOf(of);
    const recipients = sealed.map((recipient) => {
      const change = changes.get(recipient.recipientId);
      return change ? { ...recipient, address: change.address, change } : recipient;
    });
    const delivery = { ownerId: of.ownerId, occurrence: of.occurrence };
    return { ...heading, recipients, delivery, items: itemIds.flatMap((id) => items.get(id) ?? []) };
  });
  await consign(context, tx, consignments, 'delivery');
  await insertRows(
    tx,
    sentItems,
    consignments.flatMap(({ delivery: { occurrence }, items }) =>
      items.map((item, position) => ({ ...item, occurrence, position })),
    ),
  );
}
