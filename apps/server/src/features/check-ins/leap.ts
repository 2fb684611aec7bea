import { gt, gte } from 'drizzle-orm';
import type { Transaction } from '../../platform/context';
import type { Leap } from '../../platform/operations/vault-clock';
import { DAY, later } from '../../platform/time';
import { checkIns } from '../accounts/check-in-tables';
import { noteOutage } from './outages';
import { outages } from './tables';

/** A smaller leap back only makes a silence that much longer, which is not worth touching every owner for. */
export const rewindsCheckIns = ({ byMs }: Leap) => byMs <= -DAY;

/** Nobody saw the time of a leap pass, so none of it is silence. */
export async function checkInsAfterLeap(tx: Transaction, leap: Leap): Promise<void> {
  const { byMs, to } = leap;
  if (byMs > 0) await noteOutage(tx, { startedAt: later(to, -byMs), endedAt: to });
  if (!rewindsCheckIns(leap)) return;

  // What was stamped by the later clock would otherwise wait for that time to come again.
  await tx.delete(outages).where(gte(outages.startedAt, to));
  await tx.update(outages).set({ endedAt: to }).where(gt(outages.endedAt, to));
  for (const column of ['quietSince', 'countedFrom', 'nextStepAt'] as const)
    await tx
      .update(checkIns)
      .set({ [column]: to })
      .where(gt(checkIns[column], to));
}
