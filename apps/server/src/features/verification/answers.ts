import { isLive, Refusal, type Answered, type VerifierStatus } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { withOwner } from '../accounts/owner-lock';
import type { Context } from '../../platform/context';
import { notifyOwner } from '../accounts/notices';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY } from '../../platform/time';
import { deniedMail, takenBackMail } from './owner-mail';
import { moveReports, type ReportMove } from './reports';
import { gathering, isEnded, recounted } from './stages';
import { readStanding } from './standing';
import { verifiers, type Report, type Verifier } from './tables';
import { ballotsOf, statusOf } from './verifier-status';
import type { WatchedPackage } from './watched';

type Answer = VerifierStatus['answer'];

/** Each confirmation can alarm the owner and the other verifiers. Taking one back is never limited. */
const CONFIRMATIONS_A_DAY = 10;

function newReport(
  ownerId: string,
  { id, terms: { quorum, waitingDays } }: WatchedPackage,
  now: Date,
): Report {
  return {
    ...gathering(now),
    id: randomUUID(),
    ownerId,
    packageId: id,
    quorum,
    waitingDays,
    confirmedBy: [],
    deniedBy: [],
    startedAt: now,
    sends: [],
    cancelledAt: null,
    awaitsReview: false,
  };
}

const listed = (ids: string[], id: string, isListed: boolean) =>
  isListed ? [...new Set([...ids, id])] : ids.filter((other) => other !== id);

/**
 * A confirmation counts only for an active package that names the verifier. It can be taken back from any, and
 * "Not true" is said of the death itself, so every report shows it.
 */
function moveFor(
  watched: WatchedPackage,
  verifier: Verifier & { personId: string },
  answer: Answer,
  now: Date,
): ReportMove[] {
  const { state, voters, report: before } = watched;
  const personId = voters.get(verifier.address) ?? verifier.personId;
  const counts = answer === 'died' && state === 'active' && voters.has(verifier.address);
  if (!before && !counts) return [];
  const report = before ?? newReport(verifier.ownerId, watched, now);
  const voted = {
    ...report,
    confirmedBy:
      answer === 'died' && !counts ? report.confirmedBy : listed(report.confirmedBy, personId, counts),
    deniedBy: listed(report.deniedBy, personId, answer === 'not_true'),
  };
  if (isDeepStrictEqual(voted, before)) return [];
  return [{ before, after: isLive(state) ? recounted(voted, state === 'active', now) : voted }];
}

export const recordAnswer = (context: Context, { id, ownerId }: Verifier, answer: Answer) =>
  withOwner(context, ownerId, async (tx): Promise<Answered> => {
    const now = context.clock.now();
    const [named] = await tx.select().from(verifiers).where(eq(verifiers.id, id));
    const standing = await readStanding(tx, ownerId, now);
    const ballots = named ? ballotsOf(standing, named.address) : [];
    if (!named || !ballots[0]) throw new Refusal('link_invalid');
    const status = statusOf(standing, named);
    if (answer === 'died' && !status.canConfirm)
      return { ...status, effect: status.answer === 'died' ? 'recorded' : 'not_counted' };

    const voter = { ...named, personId: ballots[0].personId };
    const moves = standing.packages.flatMap((watched) => moveFor(watched, voter, answer, now));
    const timesToday = async () => (await countUse(context, `${answer}:${id}`, DAY, tx)).count;
    if (answer === 'died' && moves.length > 0 && (await timesToday()) > CONFIRMATIONS_A_DAY) {
      throw new Refusal(
        'rate_limited',
        {},
        'You have changed your answer many times today. Please try again tomorrow.',
      );
    }
    await moveReports(context, tx, moves, 'withdrawn');

    const isTooLate =
      answer !== 'died' && standing.sent.length > 0 && ballots.some(({ isConfirmed }) => isConfirmed);
    const left = moves.find(({ after }) => !isEnded(after))?.after;
    if (left && (answer === 'not_true' || isTooLate) && (await timesToday()) === 1) {
      await notifyOwner(context, tx, { ownerId, kind: 'death_denied', packageId: left.packageId });
      await (isTooLate ? takenBackMail : deniedMail).queue(context, tx, [{ ownerId }]);
    }

    const answered = await readStanding(tx, ownerId, now);
    const deniedUnasked = answer === 'not_true' && !answered.isReported;
    await tx.update(verifiers).set({ deniedUnasked }).where(eq(verifiers.id, id));
    return {
      ...statusOf(answered, { ...named, deniedUnasked }),
      effect: isTooLate ? 'too_late' : 'recorded',
    };
  });
