import type { OwnerNotice } from '@sealpost/contract';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import { DAY, later } from '../../platform/time';
import { notices } from './notice-tables';

const LISTED = 50;
const KEPT_MS = 120 * DAY;

/** Leaves a push notice for the owner, if and only if the transaction commits. */
export async function notifyOwner(
  context: Context,
  tx: Database,
  ...told: { ownerId: string; kind: OwnerNotice['kind']; packageId?: string }[]
): Promise<void> {
  if (told.length === 0) return;
  await tx.insert(notices).values(told.map((notice) => ({ ...notice, createdAt: context.clock.now() })));
}

export async function noticesAfter(db: Database, ownerId: string, after: number): Promise<OwnerNotice[]> {
  const latest = await db
    .select()
    .from(notices)
    .where(and(eq(notices.ownerId, ownerId), gt(notices.sequence, Math.min(after, 2 ** 31 - 1))))
    .orderBy(desc(notices.sequence))
    .limit(LISTED);
  return latest.reverse().map(({ sequence, kind, packageId, createdAt }) => ({
    sequence,
    kind,
    packageId,
    createdAt: createdAt.toISOString(),
  }));
}

export const forgetOldNotices: Chore = {
  name: 'forget-old-notices',
  async run({ db, clock }) {
    await db.delete(notices).where(lt(notices.createdAt, later(clock.now(), -KEPT_MS)));
  },
};
