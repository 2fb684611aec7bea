import { lte, min } from 'drizzle-orm';
import { lockOwner } from '../accounts/owner-lock';
import type { Context } from '../../platform/context';
import type { Duty } from '../../platform/feature';
import { askVerifiers } from './asking';
import { moveReports } from './reports';
import { lapseOf, stepped } from './stages';
import { reports, verifiers } from './tables';
import { standingReports } from './watched';

const OWNERS_A_RUN = 100;

/** A clock that is ahead may be right, after an outage in which the owner could not cancel. Its leap makes up for that. */
const mayHaveBeenDown = ({ clock }: Context) => (clock.doubt()?.aheadMs ?? 0) > 0;

/** One owner's failure holds up nobody else. */
async function forEachOwner(owners: { id: string }[], work: (ownerId: string) => Promise<void>) {
  const failures: unknown[] = [];
  for (const { id } of owners) await work(id).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

const stepReportsOf = (context: Context, ownerId: string) =>
  context.db.transaction(async (tx) => {
    await context.clock.hold(tx);
    if (mayHaveBeenDown(context)) return;
    await lockOwner(tx, ownerId);
    // Read under the lock: a cancel, a vote or another server may have come first.
    const now = context.clock.now();
    const standing = await standingReports(tx, ownerId);
    const lapsesAt = lapseOf(standing, now);
    const due = standing.filter(({ nextStepAt }) => nextStepAt && nextStepAt <= now);
    await moveReports(
      context,
      tx,
      due.map((before) => ({ before, after: stepped(before, lapsesAt, now) })),
      'lapsed',
    );
  });

/** Reminds owners, ends waits, and closes reports that never reached their quorum. */
export const stepReports: Duty = {
  name: 'step-death-reports',
  async nextDueAt(context) {
    if (mayHaveBeenDown(context)) return null;
    const [row] = await context.db.select({ at: min(reports.nextStepAt) }).from(reports);
    return row?.at ?? null;
  },
  async run(context) {
    const owners = await context.db
      .selectDistinct({ id: reports.ownerId })
      .from(reports)
      .where(lte(reports.nextStepAt, context.clock.now()))
      .limit(OWNERS_A_RUN);
    await forEachOwner(owners, (id) => stepReportsOf(context, id));
  },
};

export const remindVerifiers: Duty = {
  name: 'remind-verifiers',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(verifiers.remindAt) }).from(verifiers);
    return row?.at ?? null;
  },
  async run(context) {
    const owners = await context.db
      .selectDistinct({ id: verifiers.ownerId })
      .from(verifiers)
      .where(lte(verifiers.remindAt, context.clock.now()))
      .limit(OWNERS_A_RUN);
    await forEachOwner(owners, (id) =>
      context.db.transaction(async (tx) => {
        await lockOwner(tx, id);
        await askVerifiers(context, tx, id);
      }),
    );
  },
};
