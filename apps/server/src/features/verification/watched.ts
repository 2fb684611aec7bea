import { conditionsOfKind, type ConditionOf, type ConditionTree } from '@sealpost/conditions';
import { LIVE_STATES, type PackageState } from '@sealpost/contract';
import { and, eq, inArray, isNull, notInArray, or } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { packages } from '../packages/tables';
import { addressesOf, storedHouseholds } from '../people/rows';
import { reports, type Report } from './tables';

/** A package with a death condition that is live, or that was delivered after a confirmed death. */
export interface WatchedPackage {
  id: string;
  state: PackageState;
  conditionTree: ConditionTree;
  terms: ConditionOf<'death'>['params'];
  /** Its verifiers' person ids, by address: one address is one vote. */
  voters: Map<string, string>;
  report: Report | undefined;
}

export const deathTermsOf = (tree: ConditionTree) => conditionsOfKind(tree, 'death')[0]?.params;

export const standingReports = (db: Database, ownerId: string): Promise<Report[]> =>
  db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.ownerId, ownerId),
        notInArray(reports.stage, ['rejected', 'cancelled']),
        isNull(reports.cancelledAt),
      ),
    );

export async function watchedPackages(db: Database, ownerId: string): Promise<WatchedPackage[]> {
  const { id, state, conditionTree, deathConfirmed, deleted, movedIn } = packages;
  const rows = await db
    .select({ id, state, conditionTree })
    .from(packages)
    .where(
      and(
        eq(packages.ownerId, ownerId),
        eq(deleted, false),
        eq(movedIn, false),
        or(inArray(state, LIVE_STATES), deathConfirmed),
      ),
    );
  const verifierIds = rows.flatMap(({ conditionTree }) => deathTermsOf(conditionTree)?.verifierIds ?? []);
  const addresses = addressesOf(await storedHouseholds(db, ownerId, verifierIds));
  const standing = new Map((await standingReports(db, ownerId)).map((report) => [report.packageId, report]));

  return rows.flatMap((row) => {
    const terms = deathTermsOf(row.conditionTree);
    if (!terms) return [];
    const voters = new Map<string, string>();
    for (const personId of terms.verifierIds) {
      const address = addresses.get(personId);
      if (address) voters.set(address, personId);
    }
    return { ...row, terms, voters, report: standing.get(row.id) };
  });
}
