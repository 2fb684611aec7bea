import { conditionsOfKind, type ConditionTree } from '@sealpost/conditions';
import { type CheckInChoices, USUAL_CHECK_INS } from '@sealpost/contract/check-ins';
import { and, eq, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { type CheckIn, checkIns } from '../accounts/check-in-tables';
import { users } from '../accounts/tables';
import { packageOutlines } from '../packages/rows';
import { packages, type StoredPackage } from '../packages/tables';
import { isOwnerGone } from '../verification/reports';
import { deathTermsOf } from '../verification/watched';
import type { Stakes } from './stages';

export const silenceMonthsOf = (tree: ConditionTree) => conditionsOfKind(tree, 'silence')[0]?.params.months;

/** `usedAt` is set if the account has been used since the row last saw it. */
export async function readCheckIn(db: Database, ownerId: string) {
  const [found] = await db
    .select({ checkIn: checkIns, lastActiveAt: users.lastActiveAt })
    .from(checkIns)
    .innerJoin(users, eq(users.id, checkIns.ownerId))
    .where(eq(checkIns.ownerId, ownerId));
  if (!found) return undefined;
  const { checkIn, lastActiveAt } = found;
  return { checkIn, usedAt: Number(lastActiveAt) === Number(checkIn.activeAt) ? undefined : lastActiveAt };
}

/** Undefined unless the owner is being asked, or was and has not been heard from. */
export async function standingSilence(db: Database, ownerId: string): Promise<CheckIn | undefined> {
  const found = await readCheckIn(db, ownerId);
  return found && !found.usedAt && found.checkIn.stage !== 'quiet' ? found.checkIn : undefined;
}

export async function choicesOf(db: Database, ownerId: string): Promise<CheckInChoices> {
  const [row] = await db.select().from(checkIns).where(eq(checkIns.ownerId, ownerId));
  return row ? { months: row.months, awayUntil: row.awayUntil?.toISOString() ?? null } : USUAL_CHECK_INS;
}

export async function storeCheckIn(tx: Database, checkIn: CheckIn): Promise<void> {
  await tx.update(checkIns).set(checkIn).where(eq(checkIns.ownerId, checkIn.ownerId));
}

export const activePackages = (db: Database, ownerId: string) =>
  packageOutlines(db, ownerId, eq(packages.state, 'active'));

export async function stakesOf(db: Database, ownerId: string): Promise<Stakes> {
  const active = await activePackages(db, ownerId);
  const namesDeath = active.some((row) => deathTermsOf(row.conditionTree) && !row.deathConfirmed);
  return {
    awaitsDeath: namesDeath && !(await isOwnerGone(db, ownerId)),
    silences: active.flatMap((row) => (row.silentAt ? [] : (silenceMonthsOf(row.conditionTree) ?? []))),
  };
}

/** A send can fall due between an owner's return and the step that notices it. The caller holds the owners' locks. */
export async function withoutBrokenSilences(
  tx: Transaction,
  rows: StoredPackage[],
): Promise<StoredPackage[]> {
  const ownerIds = rows.flatMap(({ silentAt, ownerId }) => (silentAt ? [ownerId] : []));
  if (ownerIds.length === 0) return rows;
  const back = await tx
    .select({ id: users.id })
    .from(checkIns)
    .innerJoin(users, eq(users.id, checkIns.ownerId))
    .where(and(among(users.id, ownerIds), ne(users.lastActiveAt, checkIns.activeAt)));
  return rows.map((row) => (back.some(({ id }) => id === row.ownerId) ? { ...row, silentAt: null } : row));
}
