import { lte, min } from 'drizzle-orm';
import { lockOwner } from '../accounts/owner-lock';
import { defineSteps, forEachOwner, OWNERS_A_RUN } from '../accounts/owner-steps';
import type { Duty } from '../../platform/feature';
import { askVerifiers } from './asking';
import { moveReports } from './reports';
import { lapseOf, stepped } from './stages';
import { reports, verifiers } from './tables';
import { standingReports } from './watched';

/** Reminds owners, ends waits, and closes reports that never reached their quorum. */
export const stepReports = defineSteps('step-death-reports', reports, async (context, tx, ownerId, now) => {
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
