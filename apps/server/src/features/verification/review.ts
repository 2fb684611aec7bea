// What an owner's own changes do to reports and verifiers. The caller holds the owner's lock.
import { isLive, type Outcome } from '@sealpost/contract';
import { eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, Transaction } from '../../platform/context';
import type { WholePackage } from '../packages/contents';
import { askVerifiers } from './asking';
import { storeMoves } from './reports';
import { noteSend } from './sent';
import { ended, recounted } from './stages';
import { verifiers } from './tables';
import { invitationMail, type Ending } from './verifier-mail';
import { deathTermsOf, standingReports, watchedPackages } from './watched';
import { setRole } from '../trusted/roles';

/** Invites each address that has come to be named, and ends the links of each that no longer is. */
export async function followNames(
  context: Context,
  tx: Transaction,
  ownerId: string,
  ending?: Ending,
): Promise<void> {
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
  const holders = [...known, ...added].map(({ address }) => address).filter((address) => named.has(address));
  await setRole(context, tx, ownerId, 'verifier', holders);
  if (added.length > 0) {
    await tx.insert(verifiers).values(added);
    await invitationMail.queue(
      context,
      tx,
      added.map(({ id }) => ({ verifierId: id })),
    );
  }
  await askVerifiers(context, tx, ownerId, ending);
}

/** Brings a package's report into line with the package, which is already written and is left as it is. */
export async function followPackage(
  context: Context,
  tx: Transaction,
  { before, after, cancelsReport, sentItemIds }: Outcome<WholePackage> & { before: WholePackage },
): Promise<void> {
  if (after.state === 'draft' || !(deathTermsOf(before.conditionTree) || deathTermsOf(after.conditionTree)))
    return;
  if (after.deathConfirmed && sentItemIds?.length) await noteSend(tx, after);
  const gainsVerifiers = !deathTermsOf(before.conditionTree);
  if (!cancelsReport && !gainsVerifiers && after.state === before.state) return;

  const report = (await standingReports(tx, after.ownerId)).find(({ packageId }) => packageId === after.id);
  if (report && (cancelsReport || isLive(after.state) || report.stage !== 'confirmed')) {
    // A package that another condition has finished leaves its report nothing to decide.
    const moved =
      cancelsReport || !isLive(after.state)
        ? ended(report, 'cancelled')
        : recounted(report, after.state === 'active', context.clock.now());
    await storeMoves(context, tx, [{ before: report, after: moved }]);
  }
  await followNames(context, tx, after.ownerId, cancelsReport ? 'changed' : 'overtaken');
}
