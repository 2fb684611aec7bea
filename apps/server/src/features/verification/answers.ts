import { isLive, Refusal, type VerifierStatus } from '@sealpost/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { withOwner } from '../accounts/owner-lock';
import type { Context, Database, Transaction } from '../../platform/context';
import { notifyOwner } from '../accounts/notices';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY } from '../../platform/time';
import { deniedMail } from './owner-mail';
import { moveReports, type ReportMove } from './reports';
import { earliestEnd, gathering, isOpen, recounted } from './stages';
import { verifiers, type Report, type Verifier } from './tables';
import { askMail } from './verifier-mail';
import { watchedPackages, type WatchedPackage } from './watched';

type Answer = VerifierStatus['answer'];

/** Each confirmation can alarm the owner and the other verifiers. Taking one back is never limited. */
const CONFIRMATIONS_A_DAY = 10;

/** A package as it concerns one verifier. */
type Ballot = WatchedPackage & { personId: string };

async function ballotsOf(db: Database, { ownerId, address }: Verifier): Promise<Ballot[]> {
  return (await watchedPackages(db, ownerId)).flatMap((watched) => {
    const personId = watched.voters.get(address);
    return personId ? { ...watched, personId } : [];
  });
}

function answerOn({ report, personId }: Ballot): Answer {
  if (report?.confirmedBy.includes(personId)) return 'died';
  return report?.deniedBy.includes(personId) ? 'not_true' : 'none';
}

function newReport(ownerId: string, { id, terms: { quorum, waitingDays } }: Ballot, now: Date): Report {
  const votes = { confirmedBy: [], deniedBy: [] };
  return {
    ...gathering(now),
    ...votes,
    id: randomUUID(),
    ownerId,
    packageId: id,
    quorum,
    waitingDays,
    startedAt: now,
  };
}

/** A paused package takes no new confirmation, but one that it already has can always be taken back. */
function moveFor(ownerId: string, ballot: Ballot, answer: Answer, now: Date): ReportMove | undefined {
  const { state, report: before, personId } = ballot;
  const counts = answer === 'died' ? state === 'active' : isLive(state) && before !== undefined;
  if (!counts || answerOn(ballot) === answer) return undefined;
  const report = before ?? newReport(ownerId, ballot, now);
  const listed = (ids: string[], under: Answer) => [
    ...ids.filter((id) => id !== personId),
    ...(answer === under ? [personId] : []),
  ];
  const voted = {
    ...report,
    confirmedBy: listed(report.confirmedBy, 'died'),
    deniedBy: listed(report.deniedBy, 'not_true'),
  };
  return { before, after: recounted(voted, state === 'active', now) };
}

async function askTheOthers(context: Context, tx: Transaction, reporter: Verifier, opened: Ballot[]) {
  const addresses = opened.flatMap(({ voters }) => [...voters.keys()]);
  const named = await tx
    .update(verifiers)
    .set({ deniedUnasked: false })
    .where(and(eq(verifiers.ownerId, reporter.ownerId), inArray(verifiers.address, addresses)))
    .returning({ verifierId: verifiers.id });
  await askMail.queue(
    context,
    tx,
    named.filter(({ verifierId }) => verifierId !== reporter.id),
  );
}

/** One answer counts for every active package that names the verifier. */
export const recordAnswer = (context: Context, { id, ownerId }: Verifier, answer: Answer) =>
  withOwner(context, ownerId, async (tx) => {
    const now = context.clock.now();
    const [named] = await tx.select().from(verifiers).where(eq(verifiers.id, id));
    if (!named) throw new Refusal('link_invalid');
    const ballots = await ballotsOf(tx, named);
    const moves = ballots.flatMap((ballot) => moveFor(ownerId, ballot, answer, now) ?? []);
    const timesToday = async () => (await countUse(context, `${answer}:${id}`, DAY, tx)).count;

    if (answer === 'died' && moves.length > 0 && (await timesToday()) > CONFIRMATIONS_A_DAY) {
      throw new Refusal(
        'rate_limited',
        {},
        'You have changed your answer many times today. Please try again tomorrow.',
      );
    }
    await moveReports(context, tx, moves, 'withdrawn');

    const opened = ballots.filter(({ report, state }) => answer === 'died' && !report && state === 'active');
    if (opened.length > 0) await askTheOthers(context, tx, named, opened);
    const denied = moves.find(({ after }) => answer === 'not_true' && after.stage !== 'rejected');
    if (denied && (await timesToday()) === 1) {
      await notifyOwner(context, tx, { ownerId, kind: 'death_denied', packageId: denied.after.packageId });
      await deniedMail.queue(context, tx, [{ ownerId }]);
    }

    const deniedUnasked =
      answer === 'not_true' && !denied && !ballots.some((ballot) => answerOn(ballot) === answer);
    await tx.update(verifiers).set({ deniedUnasked }).where(eq(verifiers.id, id));
    return statusFor(tx, { ...named, deniedUnasked }, now);
  });

function stageOf(ballots: Ballot[], standing: Report[]): VerifierStatus['stage'] {
  const isActive = ballots.some(({ state }) => state === 'active');
  if (!isActive && !standing.some(({ stage }) => stage === 'confirmed')) return 'paused';
  const open = isActive ? standing.filter(isOpen) : [];
  if (open.some(({ stage }) => stage !== 'gathering')) return 'waiting';
  if (open.length > 0) return 'gathering';
  return standing.length > 0 ? 'confirmed' : 'quiet';
}

/** Folds all of a verifier's packages into one picture, so that it tells nothing of how many there are. */
export async function statusFor(db: Database, verifier: Verifier, now: Date): Promise<VerifierStatus> {
  const all = await ballotsOf(db, verifier);
  const active = all.filter(({ state }) => state === 'active');
  const ballots = active.length > 0 ? active : all;
  const standing = ballots.flatMap(({ report }) => report ?? []);

  // A confirmation shows only if every active package has it, so that one that lacks it is asked for again.
  const answers = ballots.map(answerOn);
  const died = active.length > 0 ? answers.every((answer) => answer === 'died') : answers.includes('died');
  const denied = answers.includes('not_true') || verifier.deniedUnasked;

  const [nearest] = ballots
    .map(({ terms, report }) => ({ ...terms, needed: terms.quorum - (report?.confirmedBy.length ?? 0) }))
    .filter(({ needed }) => needed > 0)
    .sort((a, b) => a.needed - b.needed || a.waitingDays - b.waitingDays);
  const [soonest] = standing
    .filter((report) => isOpen(report) && report.stage !== 'gathering')
    .sort((a, b) => earliestEnd(a, now).getTime() - earliestEnd(b, now).getTime());
  return {
    answer: died ? 'died' : denied ? 'not_true' : 'none',
    stage: stageOf(ballots, standing),
    confirmationsNeeded: nearest?.needed ?? 0,
    waitingDays: (soonest ?? nearest ?? standing[0])?.waitingDays ?? 0,
    waitingUntil: soonest ? earliestEnd(soonest, now).toISOString() : null,
  };
}
