// When deputies are written to about their wards.
import { and, eq, gt, isNull, lte, min, type SQL } from 'drizzle-orm';
import { lockOwner } from '../../features/accounts/owner-lock';
import { deputies, wards } from '../../features/deputies/tables';
import { packageRecipients, packages } from '../../features/packages/tables';
import { isOwnerGone } from '../../features/verification/reports';
import type { Database } from '../../platform/context';
import type { Duty } from '../../platform/feature';
import { DAY, HOUR, later } from '../../platform/time';
import { mailDeputies } from './mail';

const NOTICE_MS = 7 * DAY;
/** How long a living owner has to see to a trouble before their deputies hear of it. */
const OWNERS_TURN_MS = 7 * DAY;

/** The soonest send to a ward that their deputy has not been told to expect. It walks the index of due times. */
async function soonestUntold(db: Database, also?: SQL) {
  const [found] = await db
    .select({ dueAt: packages.nextDueAt, ward: wards, address: deputies.address })
    .from(wards)
    .innerJoin(deputies, eq(deputies.id, wards.deputyId))
    .innerJoin(packageRecipients, eq(packageRecipients.recipientId, wards.personId))
    .innerJoin(packages, eq(packages.id, packageRecipients.packageId))
    .where(and(gt(packages.nextDueAt, wards.toldUntil), isNull(packages.stuckSince), also))
    .orderBy(packages.nextDueAt)
    .limit(1);
  return found?.dueAt ? { ...found, dueAt: found.dueAt } : undefined;
}

export const announceDeliveries: Duty = {
  name: 'announce-deliveries',
  async nextDueAt({ db }) {
    const soonest = await soonestUntold(db);
    return soonest ? later(soonest.dueAt, -NOTICE_MS) : null;
  },
  run: (context) =>
    context.db.transaction(async (tx) => {
      const now = context.clock.now();
      const soonest = await soonestUntold(tx, lte(packages.nextDueAt, later(now, NOTICE_MS)));
      if (!soonest) return;
      const { dueAt, ward, address } = soonest;
      const claimed = await tx
        .update(wards)
        .set({ toldUntil: dueAt })
        .where(and(eq(wards.id, ward.id), eq(wards.toldUntil, ward.toldUntil)))
        .returning();
      if (claimed.length === 0 || dueAt < later(now, HOUR)) return;
      const topic = { kind: 'coming', personId: ward.personId, dueAt: dueAt.toISOString() } as const;
      await mailDeputies(context, tx, [{ ownerId: ward.ownerId, address }], topic);
    }),
};

export const tellOfTroubles: Duty = {
  name: 'tell-deputies-of-troubles',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(wards.lookAt) }).from(wards);
    return row?.at ?? null;
  },
  run: (context) =>
    context.db.transaction(async (tx) => {
      const now = context.clock.now();
      const [first] = await tx.select().from(wards).where(lte(wards.lookAt, now)).limit(1);
      const owner = first && (await lockOwner(tx, first.ownerId));
      if (!owner) return;
      const isGone = await isOwnerGone(tx, owner.id);
      const due = await tx
        .select({ ward: wards, deputy: deputies })
        .from(wards)
        .innerJoin(deputies, eq(deputies.id, wards.deputyId))
        .where(and(eq(wards.ownerId, owner.id), lte(wards.lookAt, now)));
      for (const { ward, deputy } of due) {
        const troubledAt = ward.troubledAt ?? now;
        const turnEnds = later(troubledAt, OWNERS_TURN_MS);
        const waits = !isGone && now < turnEnds;
        await tx
          .update(wards)
          .set(waits ? { lookAt: turnEnds } : { lookAt: null, troubledAt: null })
          .where(eq(wards.id, ward.id));
        if (!waits && (isGone || owner.lastActiveAt <= troubledAt))
          await mailDeputies(context, tx, [deputy], { kind: 'trouble', personId: ward.personId });
      }
    }),
};
