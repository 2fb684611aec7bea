// A report is kept for each package, but the owner and the verifiers live through one event. Every mail, page and
// screen about it is written from this one standing, so that none can be true of one package and false of another.
import { conditionsOfKind, type ConditionTree } from '@sealpost/conditions';
import type { PackageState } from './package-states';
import type { Verification } from './verification';

/** An active package that does not have its quorum. */
export interface Shortfall {
  packageId: string;
  needed: number;
  waitingDays: number;
  /** Its verifiers who have not confirmed. */
  awaitedIds: string[];
}

export interface DeathStanding {
  /** The reports that the owner has yet to answer, oldest first. Those of packages that have gone are among them. */
  reports: Verification[];
  /** Someone's confirmation stands. */
  isReported: boolean;
  /** The waits that are running, soonest first. */
  deadlines: { packageId: string; at: string }[];
  /** A wait has ended, and the confirmations that began it still stand. */
  waitEnded: boolean;
  /** Nearest to its quorum first. A package that nobody has answered for counts too. */
  shortfalls: Shortfall[];
  /** The reports after whose wait something was sent. */
  sent: Verification[];
  confirmedBy: string[];
  deniedBy: string[];
  /** Reports that are over, whose makers and sends the owner has not been shown. */
  toReview: Verification[];
}

interface Watched {
  id: string;
  state: PackageState;
  conditionTree: ConditionTree;
}

/** The owner has yet to answer it, and it has not fallen apart. */
export const isStanding = ({ state, cancelledAt }: Verification) =>
  (state === 'open' || state === 'confirmed') && cancelledAt === null;

function shortfallOf({ id, state, conditionTree }: Watched, reports: Verification[]): Shortfall[] {
  const [death] = conditionsOfKind(conditionTree, 'death');
  if (!death || state !== 'active') return [];
  const { quorum, waitingDays, verifierIds } = death.params;
  const confirmedBy = reports.find(({ packageId }) => packageId === id)?.confirmedBy ?? [];
  const awaitedIds = verifierIds.filter((verifierId) => !confirmedBy.includes(verifierId));
  const needed = quorum - confirmedBy.length;
  return needed > 0 ? [{ packageId: id, needed, waitingDays, awaitedIds }] : [];
}

export function deathStanding(vault: { packages: Watched[]; verifications: Verification[] }): DeathStanding {
  const all = [...vault.verifications].sort((a, b) => a.startedAt.localeCompare(b.startedAt));
  const reports = all.filter(isStanding);
  const waitEnded = reports.some(
    ({ state, confirmedBy, quorum }) => state === 'confirmed' && confirmedBy.length >= quorum,
  );
  return {
    reports,
    isReported: waitEnded || reports.some(({ cancellable }) => cancellable),
    deadlines: reports
      .flatMap(({ packageId, earliestEnd: at }) => (at ? { packageId, at } : []))
      .sort((a, b) => a.at.localeCompare(b.at)),
    waitEnded,
    shortfalls: vault.packages
      .flatMap((watched) => shortfallOf(watched, reports))
      .sort((a, b) => a.needed - b.needed || a.waitingDays - b.waitingDays),
    sent: reports.filter(({ sends }) => sends > 0),
    confirmedBy: [...new Set(reports.flatMap(({ confirmedBy }) => confirmedBy))],
    deniedBy: [...new Set(reports.flatMap(({ deniedBy }) => deniedBy))],
    toReview: all.filter(({ awaitsReview }) => awaitsReview),
  };
}
