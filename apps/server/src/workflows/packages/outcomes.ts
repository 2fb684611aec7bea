import { type BirthDates, goesByItself, isPlanner, type Outcome } from '@sealpost/contract';
import { createDeliveries } from '../../features/deliveries/create';
import { dropSealings, type WholePackage } from '../../features/packages/contents';
import { SCHEDULE, scheduled } from '../../features/packages/schedule';
import { packages } from '../../features/packages/tables';
import { followPackage } from '../../features/verification/review';
import type { Context, Transaction } from '../../platform/context';
import { updateRows } from '../../platform/database/many-rows';
import { tellOwners } from './package-mail';
import { followEvents } from '../../features/events/follow';

const PROGRESS = [
  'state',
  'evaluatedUntil',
  'onceSent',
  'manualAt',
  'quorumAt',
  'deathConfirmed',
  'events',
  'silentAt',
  'occurrence',
  'sentItemIds',
] as const;

/**
 * Carries out what `changePackage` worked out. The caller holds the owners' locks. Deliveries, their queued mail
 * and the packages' progress commit together, so a send is never lost or doubled.
 */
export async function storeOutcomes(
  context: Context,
  tx: Transaction,
  outcomes: (Outcome<WholePackage> & { before: WholePackage })[],
  birthDates: BirthDates,
  now: Date,
): Promise<void> {
  const rows = outcomes.map(({ after }) => scheduled(after, birthDates, now));
  await updateRows(tx, packages, [...PROGRESS, ...SCHEDULE], rows);
  await createDeliveries(
    context,
    tx,
    outcomes.flatMap(({ after, sentItemIds }) =>
      sentItemIds?.length ? { of: after, itemIds: sentItemIds } : [],
    ),
  );
  // A planner's empty day is meant to be skipped, and its owner heard of it beforehand.
  const skipped = outcomes.filter(({ after, sentItemIds }) => sentItemIds?.length === 0 && !isPlanner(after));
  await tellOwners(
    context,
    tx,
    skipped.map(({ after: { id, ownerId } }) => ({ kind: 'send_skipped', ownerId, packageId: id })),
  );
  await dropSealings(
    tx,
    rows.filter((row) => row.wrappedKeys !== null && !goesByItself(row)),
  );
  for (const outcome of outcomes) await followPackage(context, tx, outcome);
  for (const outcome of outcomes) await followEvents(context, tx, outcome);
}
