import { LIVE_STATES } from '@sealpost/contract';
import { eq, inArray, max, min } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { packages } from '../packages/tables';
import { deliveries, deliveryWraps } from './tables';

/** Why deliveries are, or will be, held. Null if the courier can open all that is still to be sent. */
export async function courierProblem(context: Pick<Context, 'courier' | 'db'>): Promise<string | null> {
  const present = await context.courier.keyId();
  if (!present) return 'The courier has no key or cannot be reached. Deliveries are held.';
  // The least and the greatest tell whether all are the same, and an index gives those two at once.
  const ends = (column: PgColumn) => ({ least: min(column), greatest: max(column) });
  const needed = [
    ...(await context.db
      .select(ends(packages.courierKeyId))
      .from(packages)
      .where(inArray(packages.state, LIVE_STATES))),
    ...(await context.db
      .select(ends(deliveryWraps.courierKeyId))
      .from(deliveries)
      .innerJoin(deliveryWraps, eq(deliveryWraps.id, deliveries.id))
      .where(eq(deliveries.status, 'pending'))),
  ];
  return needed.flatMap(Object.values).some((id) => id !== null && id !== present)
    ? 'The courier’s key is not the one that stored envelopes were sealed to. Their deliveries are held.'
    : null;
}
