// The link in an owner's warning. It needs no sign-in, so its power ends with the hold.
import { Refusal } from '@sealpost/contract';
import type { HoldStatus } from '@sealpost/contract/events';
import { eq } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import { hashToken } from '../../platform/tokens';
import { withOwner } from '../accounts/owner-lock';
import { users } from '../accounts/tables';
import { packages } from '../packages/tables';
import { earliestEnd } from '../verification/stages';
import { isHeld } from './holds';
import { confirmerAddress } from './owner-mail';
import { stopEvent } from './reports';
import { eventReports, holdLinks } from './tables';

async function readLink(db: Database, token: string, now: Date) {
  const [found] = await db
    .select({ report: eventReports, senderName: users.displayName, packageState: packages.state })
    .from(holdLinks)
    .innerJoin(eventReports, eq(eventReports.id, holdLinks.reportId))
    .innerJoin(packages, eq(packages.id, eventReports.packageId))
    .innerJoin(users, eq(users.id, eventReports.ownerId))
    .where(eq(holdLinks.tokenHash, hashToken(token)));
  if (!found) throw new Refusal('link_invalid');
  const { report, senderName, packageState } = found;
  const isRunning = isHeld(report);
  // Another condition may have sent the package meanwhile, and "stopped" would then be false comfort.
  const isOver = report.stage === 'confirmed' || packageState === 'delivered';
  const status: HoldStatus = {
    senderName,
    state: isOver ? 'over' : isRunning ? 'running' : 'stopped',
    confirmedBy: isRunning ? await confirmerAddress(db, report) : null,
    endsAt: isRunning && report.stage !== 'gathering' ? earliestEnd(report, now).toISOString() : null,
  };
  return { report, status };
}

export const holdStatus = async ({ db, clock }: Context, token: string) =>
  (await readLink(db, token, clock.now())).status;

export async function stopByLink(context: Context, token: string): Promise<HoldStatus> {
  const read = (db: Database) => readLink(db, token, context.clock.now());
  return withOwner(context, (await read(context.db)).report.ownerId, async (tx) => {
    const { report, status } = await read(tx);
    if (status.state === 'running') await stopEvent(context, tx, report);
    return (await read(tx)).status;
  });
}
