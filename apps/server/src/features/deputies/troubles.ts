import { and, isNull } from 'drizzle-orm';
import type { Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { later, MINUTE } from '../../platform/time';
import { wards } from './tables';

/** The troubles of one day's sends come within moments of each other, and make one mail. */
const TOGETHER_MS = 10 * MINUTE;

/** Notes that these deliveries failed or lie unopened, so that their recipients' deputies come to hear of it. */
export async function noteTroubles(
  tx: Transaction,
  rows: { recipientId: string | null }[],
  now: Date,
): Promise<void> {
  const personIds = rows.flatMap(({ recipientId }) => recipientId ?? []);
  if (personIds.length === 0) return;
  await tx
    .update(wards)
    .set({ troubledAt: now, lookAt: later(now, TOGETHER_MS) })
    .where(and(among(wards.personId, personIds), isNull(wards.lookAt)));
}
