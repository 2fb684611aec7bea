// A copy is untrusted. Whatever it says, a package arrives unable to send, with no keys and nobody asked anything.
import { conditionsOfKind, peopleIn } from '@sealpost/conditions';
import { MAX_PACKAGES, type PackageFields, type PastProgress, Refusal, tiesOf } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { eventReports } from '../../features/events/tables';
import { addressBookOf, checkContents } from '../../features/packages/checks';
import { storeContents } from '../../features/packages/contents';
import { packages } from '../../features/packages/tables';
import type { Context, Transaction } from '../../platform/context';
import { insertRows } from '../../platform/database/many-rows';
import { packageRow } from '../packages/rows';
import { whileArriving } from './stages';

/** Deleted packages count toward no other limit. */
const MAX_DELETED = 10 * MAX_PACKAGES;

interface Brought {
  fields: PackageFields;
  progress: PastProgress;
}

export const dateOrNull = (instant: string | null) => (instant === null ? null : new Date(instant));

function isPossible({ fields, progress }: Brought, now: Date): boolean {
  const { state, deleted, activatedAt, evaluatedUntil, manualAt, onceSent, occurrence, events } = progress;
  const eventIds = conditionsOfKind(fields.conditionTree, 'event').map(({ id }) => id);
  const metIds = new Set(events.map(({ nodeId }) => nodeId).filter((id) => eventIds.includes(id)));
  if (metIds.size < events.length || events.some(({ holdEndsAt }) => new Date(holdEndsAt) > now))
    return false;
  if (state !== 'draft')
    return activatedAt !== null && (state === 'delivered' || deleted === (state === 'cancelled'));
  const marks = [deleted, activatedAt, evaluatedUntil, manualAt, onceSent, occurrence];
  return !marks.some(Boolean) && events.length + progress.sentItemIds.length === 0;
}

async function requireFit(tx: Transaction, ownerId: string, { fields, progress }: Brought): Promise<void> {
  const book = await addressBookOf(tx, ownerId);
  await checkContents(tx, ownerId, fields, book);
  // The scheduler reads the birth dates of whomever a live tree names.
  if (progress.state === 'paused' && !peopleIn(fields.conditionTree).every((id) => book.has(id)))
    throw new Refusal('not_found', {}, 'A person in this package’s conditions no longer exists.');
  const alike = await tx.$count(
    packages,
    and(eq(packages.ownerId, ownerId), eq(packages.deleted, progress.deleted)),
  );
  if (alike > (progress.deleted ? MAX_DELETED : MAX_PACKAGES)) throw new Refusal('package_limit');
}

export const bringPackage = (context: Context, ownerId: string, id: string, brought: Brought) =>
  whileArriving(context, ownerId, async (tx) => {
    const { fields, progress } = brought;
    const now = context.clock.now();
    if (!isPossible(brought, now))
      throw new Refusal('invalid_request', {}, 'No server could have left a package as this copy has it.');
    const [created] = await tx
      .insert(packages)
      .values({
        ...fields,
        ...progress,
        id,
        ownerId,
        revision: 1,
        movedIn: progress.state === 'paused',
        createdAt: new Date(progress.createdAt),
        activatedAt: dateOrNull(progress.activatedAt),
        evaluatedUntil: dateOrNull(progress.evaluatedUntil),
        manualAt: dateOrNull(progress.manualAt),
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning({ id: packages.id });
    if (created) {
      await requireFit(tx, ownerId, brought);
      await storeContents(tx, [{ ...fields, ties: tiesOf(fields), packageId: id }]);
      // So that its confirmers see that it has happened, and its owner can still take that back.
      const reports = progress.events.map(({ nodeId, confirmedBy, confirmedAt, holdEndsAt }) => ({
        id: randomUUID(),
        ownerId,
        packageId: id,
        nodeId,
        confirmedBy,
        startedAt: new Date(confirmedAt),
        stage: 'confirmed' as const,
        waitingDays: 0,
        waitingUntil: new Date(holdEndsAt),
      }));
      await insertRows(tx, eventReports, reports);
    }
    return packageRow(tx, { ownerId, id });
  });
