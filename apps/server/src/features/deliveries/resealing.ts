// Sealing an existing delivery anew: for a corrected address, another courier key, or a resend. Its snapshot and
// package key stay, so it shows what it always did. Only its link secret and envelope are new.
import { type DeliverySealing, Refusal } from '@sealpost/contract';
import { and, eq, ne } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit';
import { among, updateRows } from '../../platform/database/many-rows';
import type { Context, Database, Transaction } from '../../platform/context';
import { type AddressBook, requireCourierKey } from '../packages/checks';
import { packageRecipients } from '../packages/tables';
import { revokeDeliveries } from './ending';
import { beginMailings } from './history';
import { isUnsent } from './link-mail';
import { mailAgain } from './reissue';
import { awaitsSending, deliveries, deliveryWraps, isSend, snapshots, type StoredDelivery } from './tables';

/** What the owner needs to seal one delivery anew or, with no id, all that are unsent. */
export async function listSnapshots(db: Database, ownerId: string, deliveryId?: string) {
  const { snapshotId, courierKeyId } = deliveryWraps;
  const found = await db
    .select({ id: deliveries.id, recipientId: deliveries.recipientId, snapshotId, courierKeyId })
    .from(deliveries)
    .innerJoin(deliveryWraps, eq(deliveryWraps.id, deliveries.id))
    .where(
      and(
        eq(deliveries.ownerId, ownerId),
        isSend,
        deliveryId ? eq(deliveries.id, deliveryId) : awaitsSending,
      ),
    );
  const sharing = groupBy(found, (row) => row.snapshotId);
  const rows = await db
    .select()
    .from(snapshots)
    .where(among(snapshots.id, Object.keys(sharing)));
  return { snapshots: rows.map((row) => ({ ...row, deliveries: sharing[row.id] ?? [] })) };
}

/** What a new sealing must agree with. The courier is asked for its key before the owner's lock, as it can be slow. */
interface SealedFor {
  book: AddressBook;
  courierKeyId: string | null;
}

/** Stores a new sealing for each of these deliveries. It must be made out to its person's present address. */
export async function resealDeliveries(
  tx: Transaction,
  rows: Pick<StoredDelivery, 'id' | 'recipientId'>[],
  sealings: Map<string, DeliverySealing>,
  { book, courierKeyId }: SealedFor,
  resealedAt: Date,
): Promise<void> {
  if (rows.length === 0) return;
  const resealed = rows.map(({ id, recipientId }) => {
    const sealing = sealings.get(id);
    if (!sealing || sealing.address !== book.get(recipientId ?? '')?.email)
      throw new Refusal('stale', { deliveryId: id });
    requireCourierKey(sealing, courierKeyId);
    return { ...sealing, id, resealedAt };
  });
  const wraps = ['courierKeyId', 'keyCards', 'wrappedPackageKey', 'encName', 'envelope', 'change'] as const;
  await updateRows(tx, deliveryWraps, wraps, resealed);
  await updateRows(tx, deliveries, ['address', 'resealedAt'], resealed);
}

/**
 * Ends the links sent to these people's old addresses. What had not arrived there goes to the new ones, unless
 * the person has since been taken out of its package. What is unsent at an address that stays is tried again if it
 * was sealed anew, as it is for a new deputy.
 */
export async function followAddresses(
  context: Context,
  tx: Transaction,
  personIds: string[],
  sealings: Map<string, DeliverySealing>,
  sealedFor: SealedFor,
): Promise<void> {
  const { id, packageId, recipientId, address, status } = deliveries;
  const open = await tx
    .select({ id, recipientId, address, status, stillIn: packageRecipients.packageId })
    .from(deliveries)
    .leftJoin(
      packageRecipients,
      and(eq(packageRecipients.packageId, packageId), eq(packageRecipients.recipientId, recipientId)),
    )
    .where(and(among(recipientId, personIds), isSend, ne(status, 'revoked')));
  const [staying, astray] = partition(
    open,
    (row) => row.address === sealedFor.book.get(row.recipientId ?? '')?.email,
  );
  const at = context.clock.now();
  if (astray.length > 0) await revokeDeliveries(tx, among(id, astray), { reason: 'address_changed', at });
  for (const [cause, rows] of [
    ['new_address', astray],
    ['resend', staying.filter((row) => sealings.has(row.id))],
  ] as const) {
    const following = rows.filter((row) => isUnsent(row) && row.stillIn !== null);
    if (following.length === 0) continue;
    await resealDeliveries(tx, following, sealings, sealedFor, at);
    await mailAgain(context, tx, following, 'delivery');
    await beginMailings(tx, following, { cause, at });
  }
}
