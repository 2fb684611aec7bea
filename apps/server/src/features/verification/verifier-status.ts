// The owner's standing as one verifier may know it: no package, recipient or other verifier is named or counted.
import type { VerifierStatus } from '@sealpost/contract';
import type { Standing } from './standing';
import type { Verifier } from './tables';

/** Each package that names this address, with the person whom it means by it. */
export const ballotsOf = ({ packages }: Standing, address: string) =>
  packages.flatMap((watched) => {
    const personId = watched.voters.get(address);
    if (!personId) return [];
    return { ...watched, personId, isConfirmed: watched.report?.confirmedBy.includes(personId) ?? false };
  });

function stageOf(standing: Standing, ballots: ReturnType<typeof ballotsOf>): VerifierStatus['stage'] {
  const { isReported, waitEnded, deadlines, shortfalls } = standing;
  const takesPart = ballots.some(
    ({ state, report }) => state === 'active' || (waitEnded && report?.stage === 'confirmed'),
  );
  if (!takesPart) return ballots.some(({ state }) => state === 'paused') ? 'paused' : 'closed';
  if (!isReported) return 'quiet';
  if (deadlines.length > 0) return 'waiting';
  return shortfalls.length > 0 ? 'gathering' : 'confirmed';
}

export function statusOf(standing: Standing, { address, deniedUnasked }: Verifier): VerifierStatus {
  const ballots = ballotsOf(standing, address);
  const active = ballots.filter(({ state }) => state === 'active');
  const personIds = ballots.map(({ personId }) => personId);
  const stage = stageOf(standing, ballots);

  // A confirmation shows only if every active package has it, so that one that lacks it is asked for again.
  const died =
    active.length > 0
      ? active.every(({ isConfirmed }) => isConfirmed)
      : ballots.some(({ isConfirmed }) => isConfirmed);
  const denied = standing.isReported ? standing.deniedBy.some((id) => personIds.includes(id)) : deniedUnasked;

  const ownShortfall = standing.shortfalls.find(({ awaitedIds }) =>
    awaitedIds.some((id) => personIds.includes(id)),
  );
  const shortfall = ownShortfall ?? standing.shortfalls[0];
  const [deadline] = standing.deadlines;
  const waiting = standing.packages.find(({ id }) => id === deadline?.packageId);
  return {
    answer: stage === 'closed' ? 'none' : died ? 'died' : denied ? 'not_true' : 'none',
    stage,
    confirmationsNeeded: shortfall?.needed ?? 0,
    waitingDays: (shortfall ?? (waiting ?? ballots[0])?.terms)?.waitingDays ?? 0,
    waitingUntil: deadline?.at ?? null,
    canConfirm: active.length > 0,
    isNeeded: ownShortfall !== undefined,
    waitEnded: standing.waitEnded,
    hasSent: standing.sent.length > 0,
  };
}

/**
 * Whether there is a question to put to them. "Not true" is an answer, until a wait has ended with no word from the
 * owner: someone who said it before they knew would otherwise hold a package back for good.
 */
export function isAsked({ stage, answer, canConfirm, isNeeded, waitEnded }: VerifierStatus): boolean {
  if (!canConfirm || (stage !== 'gathering' && stage !== 'waiting')) return false;
  return answer === 'none' || (answer === 'not_true' && isNeeded && waitEnded);
}
