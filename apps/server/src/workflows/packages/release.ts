import { conditionsOfKind, dueSend, type Facts } from '@sealpost/conditions';
import { updateRows } from '../../platform/database/many-rows';
import type { Context, Transaction } from '../../platform/context';
import { createDeliveries, type Send } from '../../features/deliveries/create';
import { packageChanged } from '../../features/verification/review';
import { contentsOf, itemsToSend } from '../../features/packages/contents';
import { tellOfSkippedSends } from './skipped-sends';
import { birthDatesFor, factsFor, isFinished, SCHEDULE, scheduled } from '../../features/packages/schedule';
import { packages, type StoredPackage } from '../../features/packages/tables';

interface Step {
  before: StoredPackage;
  after: StoredPackage;
  /** Undefined if nothing is due; empty if a send is due with nothing to hold. */
  itemIds?: string[];
}

interface Circumstances {
  now: Date;
  birthDates: Facts['birthDates'];
  /** A send that the owner asks for, whatever the tree says. */
  demanded?: { once: boolean };
}

function stepOf(before: StoredPackage, held: string[], { now, birthDates, demanded }: Circumstances): Step {
  if (before.state !== 'active') return { before, after: scheduled(before, birthDates, now) };
  const due = dueSend(before.conditionTree, factsFor(before, birthDates, now), now);
  const itemIds = due || demanded ? itemsToSend(before, held) : undefined;
  const after = itemIds
    ? {
        ...before,
        evaluatedUntil: now,
        onceSent: before.onceSent || due?.once === true || demanded?.once === true,
        occurrence: before.occurrence + (itemIds.length > 0 ? 1 : 0),
        sentItemIds: [...new Set([...before.sentItemIds, ...itemIds])],
      }
    : before;
  const state = isFinished(after, factsFor(after, birthDates, now)) ? 'delivered' : after.state;
  return { before, itemIds, after: scheduled({ ...after, state }, birthDates, now) };
}

/**
 * Sends whatever these packages have due, and stores when each is next due. The caller holds their owners' locks.
 * Deliveries, their queued mail and the packages' progress commit together, so a send is never lost or doubled.
 */
export async function releasePackages(
  context: Context,
  tx: Transaction,
  rows: StoredPackage[],
  now: Date,
  demanded?: { once: boolean },
): Promise<void> {
  const birthDates = await birthDatesFor(tx, rows);
  const contents = await contentsOf(tx, rows);
  const steps = rows.map((row) => stepOf(row, contents(row.id).itemIds, { now, birthDates, demanded }));

  await updateRows(
    tx,
    packages,
    ['state', 'evaluatedUntil', 'onceSent', 'occurrence', 'sentItemIds', ...SCHEDULE],
    steps.map(({ after }) => after),
  );
  const sends = steps.flatMap(({ after, itemIds }): Send[] =>
    itemIds?.length ? [{ of: after, itemIds }] : [],
  );
  await createDeliveries(context, tx, sends);
  await tellOfSkippedSends(
    context,
    tx,
    steps.filter(({ itemIds }) => itemIds?.length === 0).map(({ after }) => after),
  );
  for (const { before, after } of steps) {
    const hadVerifiers = conditionsOfKind(after.conditionTree, 'death').length > 0;
    if (hadVerifiers && after.state !== before.state) await packageChanged(context, tx, { before, after });
  }
}
