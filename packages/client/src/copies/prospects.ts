// A slip cannot be taken back, so it rests on no forecast: a send falls between the soonest that it can and the latest.
import { type Facts, upcomingDeliveries, withAllGranted } from '@sealpost/conditions';
import { factsAt, sendsLeft } from '@sealpost/contract';
import { progressOf } from '../packages/outlook';
import type { Package } from '../vault/contents';

export interface Prospects {
  /** If nothing more happens. Whoever makes a copy is alive, whatever has been reported. */
  latest: Facts;
  /** If all that has no date happens now, and every report stands. */
  soonest: Facts;
}

export function prospectsOf(planned: Package, birthDates: Facts['birthDates'], now: Date): Prospects {
  const progress = progressOf(planned);
  const facts = factsAt(progress, birthDates, now);
  return {
    latest: { ...facts, quorumAt: null, silentAt: null },
    soonest: withAllGranted(planned.conditionTree, { ...facts, quorumAt: progress.quorumAt }, now),
  };
}

/** The days of the turns that a queue has something for. */
export const turnDates = (planned: Package, facts: Facts): Date[] =>
  upcomingDeliveries(planned.conditionTree, facts, sendsLeft(planned));
