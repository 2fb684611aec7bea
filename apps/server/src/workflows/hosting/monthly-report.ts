import { users } from '../../features/accounts/tables';
import type { Context } from '../../platform/context';
import { readFact, writeFact } from '../../platform/operations/facts';
import { takeLease } from '../../platform/operations/lease';
import { counted } from '../../platform/operations/report';
import { DAY } from '../../platform/time';
import { mailOperator, problemBlocks } from './operator-mail';
import { backupStanding, COMING_DAYS, comingSends, failedSends } from './overview';

const EVERY_MS = 30 * DAY;

export const MONTHLY_REPORT = 'monthly-report';

async function mailReport(context: Context): Promise<void> {
  // Whoever reads this mail has it, whatever became of the last try.
  const problems = (await context.problems()).filter(({ name }) => name !== `upkeep:${MONTHLY_REPORT}`);
  await mailOperator(
    context,
    problems.length > 0 ? 'Sealpost still needs your help' : 'All is well with Sealpost',
    [
      ...problemBlocks(problems),
      {
        list: [
          `It keeps ${counted(await context.db.$count(users), 'account')}.`,
          `Packages due within ${COMING_DAYS} days: ${(await comingSends(context)).length}.`,
          `Deliveries that have not reached their reader: ${(await failedSends(context)).length}.`,
          await backupStanding(context),
        ],
      },
      `This comes every 30 days. If it stops coming, look at the server. Keep ${new URL(context.settings.publicUrl).hostname}, the mail account and the backup place paid for.`,
    ],
  );
}

/** The first call only starts the count. */
export async function reportMonthly(context: Context): Promise<void> {
  const { db, clock, settings } = context;
  const endLease = settings.operator && (await takeLease(db, MONTHLY_REPORT));
  if (!endLease) return;
  try {
    const last = await readFact(db, 'monthly_report');
    if (last && Math.abs(clock.now().getTime() - Date.parse(last)) < EVERY_MS) return;
    if (last) await mailReport(context);
    await writeFact(db, 'monthly_report', clock.now().toISOString());
  } finally {
    await endLease();
  }
}
