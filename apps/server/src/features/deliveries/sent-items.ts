import type { SentItem } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Database } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { sentItems } from './history-tables';
import { deliveries } from './tables';

/** The first items that each of some deliveries held, as a look-up. */
export async function sentItemsOf(db: Database, rows: { id: string }[], most: number) {
  const first = db
    .select()
    .from(sentItems)
    .where(
      and(eq(sentItems.packageId, deliveries.packageId), eq(sentItems.occurrence, deliveries.occurrence)),
    )
    .orderBy(sentItems.position)
    .limit(most)
    .as('first');
  const found = await db
    .select({ deliveryId: deliveries.id, id: first.itemId, encTitle: first.encTitle })
    .from(deliveries)
    .crossJoinLateral(first)
    .where(among(deliveries.id, rows))
    .orderBy(first.position);
  const itemsOf = groupBy(found, ({ deliveryId }) => deliveryId);
  return (delivery: { id: string }): SentItem[] =>
    (itemsOf[delivery.id] ?? []).map(({ id, encTitle }) => ({ id, encTitle }));
}
