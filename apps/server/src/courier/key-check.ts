import { LIVE_STATES } from '@sealpost/contract';
import { courierKeyId, envelopeKeyId } from '@sealpost/sealing/envelopes';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { deliveries, deliveryWraps, snapshots } from '../deliveries/tables';
import { packages } from '../packages/tables';

/** The id of the key that the courier holds now, or null while it has none or is away. */
export async function presentCourierKeyId({ courier }: Pick<Context, 'courier'>): Promise<string | null> {
  const publicKey = await courier.publicKey();
  return publicKey && courierKeyId(publicKey);
}

const idsOf = (rows: { id: string | null }[]) => [...new Set(rows.flatMap(({ id }) => id ?? []))];

/** Tells from the first 24 characters of an envelope, which name its key, whether the courier could not open it. */
export function sealedToOtherKey(envelopeStart: string | null, keyId: string | null): boolean {
  try {
    return !envelopeStart || envelopeKeyId(envelopeStart) !== keyId;
  } catch {
    return true;
  }
}

/** Why deliveries are, or will be, held. Null if the courier can open all that is still to be sent. */
export async function courierProblem(context: Pick<Context, 'courier' | 'db'>): Promise<string | null> {
  const present = await presentCourierKeyId(context);
  if (!present) return 'The courier has no key or cannot be reached. Deliveries are held.';
  const needed = idsOf([
    ...(await context.db
      .selectDistinct({ id: packages.courierKeyId })
      .from(packages)
      .where(inArray(packages.state, LIVE_STATES))),
    ...(await context.db
      .selectDistinct({ id: snapshots.courierKeyId })
      .from(deliveries)
      .innerJoin(deliveryWraps, eq(deliveryWraps.deliveryId, deliveries.id))
      .innerJoin(snapshots, eq(snapshots.id, deliveryWraps.snapshotId))
      .where(eq(deliveries.status, 'pending'))),
  ]);
  return needed.some((id) => id !== present)
    ? 'The courier’s key is not the one that stored envelopes were sealed to. Their deliveries are held.'
    : null;
}
