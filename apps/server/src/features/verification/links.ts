import { Refusal } from '@sealpost/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { hashToken } from '../../platform/tokens';
import type { Context, Database } from '../../platform/context';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY } from '../../platform/time';
import { earliestEnd, OPEN_STAGES } from './stages';
import { aliveLinks, reports, verifierLinks, verifiers } from './tables';
import { lostLinksMail } from './verifier-mail';

const LOST_LINK_MAILS_A_DAY = 3;

export async function verifierOfLink(db: Database, token: string) {
  const [found] = await db
    .select({ verifier: verifiers, senderName: users.displayName })
    .from(verifierLinks)
    .innerJoin(verifiers, eq(verifiers.id, verifierLinks.verifierId))
    .innerJoin(users, eq(users.id, verifiers.ownerId))
    .where(eq(verifierLinks.tokenHash, hashToken(token)));
  if (!found) throw new Refusal('link_invalid');
  return { ...found, subject: `verifier:${found.verifier.id}` };
}

/** Says nothing of whether the address is anyone's verifier, nor of whether a mail went. */
export async function mailLinksAgain(context: Context, address: string): Promise<void> {
  const { count } = await countUse(context, `verifier-links:${address}`, DAY);
  const named = await context.db
    .select({ id: verifiers.id })
    .from(verifiers)
    .where(eq(verifiers.address, address));
  if (named.length === 0 || count > LOST_LINK_MAILS_A_DAY) return;
  await lostLinksMail.queue(context, context.db, [{ verifierIds: named.map(({ id }) => id) }]);
}

export async function aliveLinkOf(db: Database, token: string, now: Date) {
  const [soonest] = await db
    .select({ report: reports, senderName: users.displayName })
    .from(aliveLinks)
    .innerJoin(reports, eq(reports.id, aliveLinks.reportId))
    .innerJoin(users, eq(users.id, reports.ownerId))
    .where(and(eq(aliveLinks.tokenHash, hashToken(token)), inArray(reports.stage, OPEN_STAGES)))
    .orderBy(reports.waitingUntil)
    .limit(1);
  if (!soonest) throw new Refusal('link_invalid');
  const { report, senderName } = soonest;
  return {
    ownerId: report.ownerId,
    senderName,
    waitingUntil: report.waitingUntil && earliestEnd(report, now).toISOString(),
  };
}
