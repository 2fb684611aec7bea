// What the "I'm alive" link of a warning shows and does. It needs no sign-in, so its powers end with its report's waits.
import { Refusal, type AliveStatus, type DeathStanding, type Verification } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { withOwner } from '../accounts/owner-lock';
import { users } from '../accounts/tables';
import type { Context, Database, Transaction } from '../../platform/context';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY, later } from '../../platform/time';
import { hashToken } from '../../platform/tokens';
import { newLinkMail } from './owner-mail';
import { cancelAllReports } from './reports';
import { verificationRows } from './rows';
import { revokeSentBy } from './sent';
import { GATHERING_DAYS } from './stages';
import { readStanding } from './standing';
import { aliveLinks, reports } from './tables';

const NEW_LINKS_A_DAY = 3;

/**
 * Once a wait has ended, a report that lacks its quorum stays open for good. It must not let whoever reads a dead
 * owner's mail cancel everything years later.
 */
const isRunning = ({ reports: standing, waitEnded, deadlines }: DeathStanding, now: Date) =>
  deadlines.length > 0 ||
  standing.some(
    ({ state, startedAt }) =>
      state === 'open' && (!waitEnded || now < later(new Date(startedAt), GATHERING_DAYS * DAY)),
  );

function stateOf(standing: DeathStanding, own: Verification[], now: Date): AliveStatus['state'] {
  if (standing.reports.length === 0)
    return own.some(({ cancelledAt }) => cancelledAt) ? 'cancelled' : 'closed';
  if (!isRunning(standing, now)) return 'over';
  return standing.reports.some(({ id }) => own.some((report) => report.id === id)) ? 'running' : 'another';
}

async function readLink(db: Database, token: string, now: Date) {
  const linked = await db
    .select({ id: reports.id, ownerId: reports.ownerId, senderName: users.displayName })
    .from(aliveLinks)
    .innerJoin(reports, eq(reports.id, aliveLinks.reportId))
    .innerJoin(users, eq(users.id, reports.ownerId))
    .where(eq(aliveLinks.tokenHash, hashToken(token)));
  if (!linked[0]) throw new Refusal('link_invalid');
  const { ownerId, senderName } = linked[0];
  const standing = await readStanding(db, ownerId, now);
  const all = await verificationRows(db, ownerId, now);
  const own = all.filter(({ id }) => linked.some((link) => link.id === id));
  const state = stateOf(standing, own, now);

  // One cancel ends them all, with those that began after this link was written.
  const cancelledAt = own.find((report) => report.cancelledAt)?.cancelledAt;
  const ended = all.filter(
    (report) => own.includes(report) || (cancelledAt && report.cancelledAt === cancelledAt),
  );
  const sent = standing.reports.length > 0 ? standing.sent : ended.filter(({ sends }) => sends > 0);
  const liveLinks = sent.reduce((sum, report) => sum + report.liveLinks, 0);
  const isJustCancelled = state === 'cancelled' && now < later(new Date(cancelledAt ?? 0), DAY);
  const status: AliveStatus = {
    senderName,
    state,
    waitingUntil: standing.deadlines[0]?.at ?? null,
    waitEnded: standing.waitEnded,
    packagesSent: sent.length,
    liveLinks,
    canRevoke: isJustCancelled && liveLinks > 0 && sent.every(({ awaitsReview }) => awaitsReview),
  };
  return { ownerId, sent, status };
}

export const aliveStatus = async ({ db, clock }: Context, token: string) =>
  (await readLink(db, token, clock.now())).status;

/** The link is read again under the lock, so that an act that came too late is never answered as if it had worked. */
async function actByLink(
  context: Context,
  token: string,
  act: (tx: Transaction, link: Awaited<ReturnType<typeof readLink>>) => Promise<void>,
): Promise<AliveStatus> {
  const read = (db: Database) => readLink(db, token, context.clock.now());
  return withOwner(context, (await read(context.db)).ownerId, async (tx) => {
    await act(tx, await read(tx));
    return (await read(tx)).status;
  });
}

export const cancelByLink = (context: Context, token: string) =>
  actByLink(context, token, async (tx, { ownerId, status: { state } }) => {
    if (state === 'running') await cancelAllReports(context, tx, ownerId);
    else if (state !== 'cancelled') throw new Refusal('link_invalid');
  });

export const revokeByLink = (context: Context, token: string) =>
  actByLink(context, token, async (tx, { sent, status: { state, canRevoke, liveLinks } }) => {
    if (canRevoke) await revokeSentBy(context, tx, sent);
    else if (state !== 'cancelled' || liveLinks > 0) throw new Refusal('link_invalid');
  });

/** An old mail may have been forwarded, so its link cancels no later report. The new one goes to the owner alone. */
export async function mailNewLink(context: Context, token: string): Promise<void> {
  await actByLink(context, token, async (tx, { ownerId, status: { state } }) => {
    if (state !== 'another') throw new Refusal('link_invalid');
    if ((await countUse(context, `alive-links:${ownerId}`, DAY, tx)).count > NEW_LINKS_A_DAY) {
      throw new Refusal(
        'rate_limited',
        {},
        `We have emailed you ${NEW_LINKS_A_DAY} links in the past day, and sent none this time. Use one of those, or open Sealpost.`,
      );
    }
    await newLinkMail.queue(context, tx, [{ ownerId }]);
  });
}
