import { canMove, type PackageMove, type PackageRow, Refusal, stateAfter } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import type { Context, Transaction } from '../../platform/context';
import { packageChanged } from '../../features/verification/review';
import { requireConsent } from '../../features/packages/checks';
import { releasePackages } from './release';
import { packageRows, storedPackages } from '../../features/packages/rows';
import { packages, type StoredPackage } from '../../features/packages/tables';

export interface PackageTarget {
  ownerId: string;
  id: string;
  /** The revision that the owner was looking at. Only a deletion goes ahead without one. */
  revision?: number;
}

/** The package that a request is about, if it is this owner's, unchanged since they saw it, and open to the move. */
export async function packageFor(
  tx: Transaction,
  { ownerId, id, revision }: PackageTarget,
  move: PackageMove,
) {
  const [row] = await storedPackages(tx, ownerId, [id]);
  if (!row || row.deleted) throw new Refusal('not_found');
  if (revision !== undefined && revision !== row.revision) throw new Refusal('stale', { packageIds: [id] });
  if (!canMove(row.state, move)) throw new Refusal('wrong_state');
  return row;
}

export async function packageRow(tx: Transaction, { ownerId, id }: PackageTarget): Promise<PackageRow> {
  const [row] = await packageRows(tx, ownerId, [id]);
  if (!row) throw new Refusal('not_found');
  return row;
}

export interface Change {
  move: PackageMove;
  now: Date;
  set?: Partial<StoredPackage>;
  /** The owner has agreed to a send at once. */
  sendAtOnce?: boolean;
  demanded?: { once: boolean };
}

/** The end of every owner's move: store it, tell verification, and send whatever it made due. */
export async function commitChange(
  context: Context,
  tx: Transaction,
  before: StoredPackage,
  { move, now, set, sendAtOnce = false, demanded }: Change,
): Promise<PackageRow> {
  const state = stateAfter(before.state, move) ?? before.state;
  const changes = {
    ...set,
    state,
    revision: before.revision + 1,
    updatedAt: now,
    nextDueAt: null,
    stuckSince: null,
  };
  await tx.update(packages).set(changes).where(eq(packages.id, before.id));
  if (before.state === 'draft' && move !== 'activate') return packageRow(tx, before);

  await packageChanged(context, tx, { before, after: { ...before, ...changes } });
  // Verification may have cleared the votes, so the package is read again.
  const rows = await storedPackages(tx, before.ownerId, [before.id]);
  await requireConsent(tx, rows, now, sendAtOnce);
  await releasePackages(
    context,
    tx,
    rows.filter((row) => row.state === 'active'),
    now,
    demanded,
  );
  return packageRow(tx, before);
}
