// Outages are written down once for the whole server, and each silence takes them off when its own step comes.
import { gt, sql } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import type { Duty } from '../../platform/feature';
import { heldSince } from '../../platform/operations/hold';
import { later, MINUTE } from '../../platform/time';
import { checkIns } from '../accounts/check-in-tables';
import { type Outage, outages } from './tables';

const LOOK_MS = 5 * MINUTE;

/** Oldest first. */
export const outagesSince = (db: Database, moment: Date) =>
  db.select().from(outages).where(gt(outages.endedAt, moment)).orderBy(outages.startedAt);

export async function noteOutage(db: Database, outage: Outage): Promise<void> {
  await db
    .insert(outages)
    .values(outage)
    .onConflictDoUpdate({
      target: outages.startedAt,
      set: { endedAt: sql`greatest(${outages.endedAt}, excluded.ended_at)` },
    });
}

interface Look {
  at: Date;
  /** By `performance.now`, which runs on while a process is frozen or its database hangs. */
  elapsedMs: number;
  /** Kept until it is both over and stored, since it may be the database that is down. */
  outage?: Outage;
}

const lastLooks = new WeakMap<Context, Look>();

function lastLook(context: Context): Look {
  const look = lastLooks.get(context) ?? { at: context.clock.now(), elapsedMs: performance.now() };
  lastLooks.set(context, look);
  return look;
}

/** Whether we could ask an owner, and hear from those who know them. A restored vault that is held gives no codes. */
async function isServing({ db, mail }: Context): Promise<boolean> {
  const [anyone] = await db.select({ id: checkIns.ownerId }).from(checkIns).limit(1);
  return !anyone || (!(await heldSince(db)) && (await mail.isReachable()));
}

/** Brings the outages up to this moment, and says whether all is well. Call it outside any transaction. */
export async function lookForOutage(context: Context): Promise<boolean> {
  const isUp = await isServing(context).catch(() => false);
  const [last, at, elapsedMs] = [lastLook(context), context.clock.now(), performance.now()];
  // It may have begun just after the look before, and may last until just before the next.
  const outage =
    isUp && elapsedMs - last.elapsedMs < 2 * LOOK_MS
      ? last.outage
      : { startedAt: last.outage?.startedAt ?? last.at, endedAt: later(at, isUp ? 0 : LOOK_MS) };
  const look: Look = { at, elapsedMs, outage };
  lastLooks.set(context, look);
  if (outage) await noteOutage(context.db, outage);
  if (isUp) look.outage = undefined;
  return isUp;
}

/** For what fails while a process runs. The time in which none runs is a leap of the clock. */
export const watchForOutages: Duty = {
  name: 'watch-for-outages',
  runsWhileHeld: true,
  async nextDueAt(context) {
    const now = context.clock.now();
    return Math.abs(Number(now) - Number(lastLook(context).at)) < LOOK_MS ? null : now;
  },
  run: async (context) => void (await lookForOutage(context)),
};
