// What an owner's own changes do to reports and verifiers. The caller holds the owner's lock.
import { sameConditions } from '@sealpost/conditions';
import { isLive } from '@sealpost/contract';
import { eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, Transaction } from '../../platform/context';
import type { StoredPackage } from '../packages/tables';
import { cancelReports, moveReports } from './reports';
import { recounted } from './stages';
import { verifiers } from './tables';
import { invitationMail } from './verifier-mail';
import { deathTermsOf, liveReports, standingReports, watchedPackages } from './watched';

/** Invites each address that has come to be named, and ends the links of each that no longer is. */
async function followNames(context: Context, tx: Transaction, ownerId: string): Promise<void> {
  const watched = await watchedPackages(tx, ownerId);
  const addressesIn = (some: typeof watched) => new Set(some.flatMap(({ voters }) => [...voters.keys()]));
  const known = await tx.select().from(verifiers).where(eq(verifiers.ownerId, ownerId));

  const named = addressesIn(watched);
  const droppedIds = known.filter(({ address }) => !named.has(address)).map(({ id }) => id);
  if (droppedIds.length > 0) await tx.delete(verifiers).where(inArray(verifiers.id, droppedIds));

  const uninvited = addressesIn(watched.filter(({ state }) => isLive(state)));
  for (const { address } of known) uninvited.delete(address);
  const added = [...uninvited].map((address) => ({
    id: randomUUID(),
    ownerId,
    address,
    invitation: 'pending' as const,
  }));
  if (added.length === 0) return;
  await tx.insert(verifiers).values(added);
  await invitationMail.queue(
    context,
    tx,
    added.map(({ id }) => ({ verifierId: id })),
  );
}

/** Call it once a package's activation, edit, pause, resumption, completion or deletion is written. */
export async function packageChanged(
  context: Context,
  tx: Transaction,
  { before, after }: { before: StoredPackage; after: StoredPackage },
): Promise<void> {
  if (!deathTermsOf(before.conditionTree) && !deathTermsOf(after.conditionTree)) return;
  const report = (await standingReports(tx, after.ownerId)).find(({ packageId }) => packageId === after.id);
  if (report) {
    if (after.deleted || !sameConditions(before.conditionTree, after.conditionTree)) {
      await cancelReports(context, tx, [report], 'changed');
    } else if (isLive(after.state)) {
      const recount = recounted(report, after.state === 'active', context.clock.now());
      await moveReports(context, tx, [{ before: report, after: recount }]);
    } else if (report.stage !== 'confirmed') {
      // Another condition sent the package first, so the report has nothing left to decide.
      await cancelReports(context, tx, [report]);
    }
  }
  await followNames(context, tx, after.ownerId);
}

/** Call it once these people's mail goes somewhere else. Gives the packages whose votes that cleared. */
export async function addressesChanged(
  context: Context,
  tx: Transaction,
  ownerId: string,
  personIds: string[],
) {
  const watched = await watchedPackages(tx, ownerId);
  const naming = watched.filter(({ terms }) => terms.verifierIds.some((id) => personIds.includes(id)));
  if (naming.length === 0) return [];
  const cleared = liveReports(naming);
  await cancelReports(context, tx, cleared, 'changed');
  await followNames(context, tx, ownerId);
  return cleared.map(({ packageId }) => packageId);
}
