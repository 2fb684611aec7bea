// What a change does to a package. The server applies this and the app shows it first, so the two cannot differ.
import {
  birthdayPeopleIn,
  conditionsOfKind,
  type ConditionTree,
  dueSend,
  emptyTree,
  type Facts,
  findNode,
  needs,
  sameConditions,
  sendNowEffect,
  upcomingDeliveries,
} from '@sealpost/conditions';
import { isLive, stateAfter, type PackageMove } from './package-states';
import { isPlanner, plannedSends, tiesOf, unsentItems, type Schedule } from './planner';
import { type BirthDates, factsAt, isFinished, type Progress, repeats } from './progress';
import { Refusal } from './refusal';
import { keptThroughEdit, keptThroughMove, withHoldsSuspended } from './event-progress';
import { itemsToSend, nothingNew, waitingOccasions } from './send-contents';

export type PackageChange =
  | { kind: 'activate' | 'pause' | 'resume' | 'approve' | 'withdrawApproval' | 'sendToday' | 'delete' }
  | { kind: 'edit'; schedule: Schedule }
  /** The birth dates as they will be, and the people whose mail will go somewhere else. */
  | { kind: 'people'; birthDates: BirthDates; movedIds: string[] }
  /** Nothing but time has passed. */
  | { kind: 'time' };

export interface Outcome<Package extends Progress = Progress> {
  /** With the change made, and nothing sent yet. */
  changed: Package;
  after: Package;
  /** What goes at once. Empty if a send is due with nothing to hold, and null if none is due. */
  sentItemIds: string[] | null;
  /** The change must bring keys for the courier. */
  needsSealing: boolean;
  clearsApproval: boolean;
  /** Any report of the owner's death is cancelled for this package, with its votes. */
  cancelsReport: boolean;
  /** The conditions whose confirmation no longer counts, and would have to be given again. */
  clearedEventIds: string[];
  /** It will never send again. */
  ends: boolean;
  /** An item that was waiting for a later send goes now, and those behind it move up. */
  usesPlannedItemId: string | null;
  /** Items of a planner that were still to go, and that the change leaves with no day to come. */
  strandedItemIds: string[];
  /** It stops being a planner, so its items no longer wait for their own days. */
  unties: boolean;
}

const MOVES: Record<Exclude<PackageChange['kind'], 'people' | 'time'>, PackageMove> = {
  activate: 'activate',
  edit: 'edit',
  pause: 'pause',
  resume: 'resume',
  approve: 'sendNow',
  withdrawApproval: 'edit',
  sendToday: 'sendNow',
  delete: 'delete',
};

export const verifiersOf = ({ conditionTree }: Pick<Schedule, 'conditionTree'>) =>
  conditionsOfKind(conditionTree, 'death').flatMap(({ params }) => params.verifierIds);

/** Nothing can go until the owner taps Send now. */
export const needsTap = ({ conditionTree, manualAt }: { conditionTree: ConditionTree; manualAt?: unknown }) =>
  !manualAt && needs(conditionTree, 'manual');

/** Only a package that must be able to go while its owner is away leaves keys with the courier. */
export const goesByItself = (planned: Parameters<typeof needsTap>[0] & Pick<Progress, 'state' | 'movedIn'>) =>
  isLive(planned.state) && !planned.movedIn && !needsTap(planned);

/**
 * The `evaluatedUntil` after an owner's change, which looks only forward. A send that has fallen due but not yet
 * gone stays in view, so that a change made in that instant cannot lose it.
 */
function lookingForward({ state, conditionTree }: Progress, facts: Facts, now: Date): Date {
  const [dueAt] = state === 'active' ? upcomingDeliveries(conditionTree, facts, 1) : [];
  return dueAt && dueAt <= now ? new Date(dueAt.getTime() - 1) : now;
}

/** The server that a package came from may have had its clock ahead of this one's. */
const laterOf = (now: Date, settled: Date | null) => (settled && settled > now ? settled : now);

/** A tap approves the Manual condition that it was given to, never one added later. */
function keptApproval({ conditionTree, manualAt }: Progress, edited: ConditionTree): Date | null {
  const [manual] = conditionsOfKind(conditionTree, 'manual');
  return manual && findNode(edited, manual.id)?.kind === 'manual' ? manualAt : null;
}

/** What the change itself sets, before anything is sent. */
function effectOf(before: Progress, change: PackageChange, facts: Facts, now: Date): Partial<Progress> {
  const takesTap = () => sendNowEffect(before.conditionTree, facts, now).effect !== 'no-manual';
  const fromNowOn = () => ({ evaluatedUntil: lookingForward(before, facts, now) });
  switch (change.kind) {
    case 'activate':
      return { activatedAt: now };
    case 'edit': {
      const { conditionTree, itemIds, repeatContents } = change.schedule;
      const schedule = { conditionTree, itemIds, repeatContents, ties: tiesOf(change.schedule) };
      if (before.state === 'draft') return schedule;
      return { ...schedule, ...fromNowOn(), manualAt: keptApproval(before, conditionTree) };
    }
    case 'people': {
      const movesBirthday = birthdayPeopleIn(before.conditionTree).some(
        (id) => change.birthDates[id] !== facts.birthDates[id],
      );
      return movesBirthday ? fromNowOn() : {};
    }
    case 'resume':
      // Repeats that fell in the pause are now behind it. A one-time send is not.
      return { evaluatedUntil: laterOf(now, before.movedIn ? before.evaluatedUntil : null), movedIn: false };
    case 'approve':
      if (!takesTap()) throw new Refusal('wrong_state');
      return { ...fromNowOn(), manualAt: now };
    case 'withdrawApproval':
      if (!before.manualAt) throw new Refusal('wrong_state');
      return { manualAt: null };
    case 'sendToday':
      if (takesTap() || needsTap(before)) throw new Refusal('wrong_state');
      if (itemsToSend(before, facts.birthDates, now).length === 0) throw nothingNew(before);
      return {};
    case 'delete':
      return { conditionTree: emptyTree(), itemIds: [], sentItemIds: [] };
    case 'pause':
    case 'time':
      return {};
  }
}

/** What is left of other people's word, and of the owner's silence, which any change of theirs breaks. */
function reportsAfter(before: Progress, edited: Progress, change: PackageChange) {
  const kept = keptThroughEdit(before.events, before.conditionTree, edited.conditionTree);
  const events = change.kind === 'people' ? keptThroughMove(kept, change.movedIds) : kept;
  return {
    events: edited.state === 'paused' ? withHoldsSuspended(events) : events,
    silentAt: change.kind === 'time' ? before.silentAt : null,
  };
}

function cancelsReport(before: Progress, changed: Progress, change: PackageChange): boolean {
  const verifierIds = before.state === 'draft' ? [] : verifiersOf(before);
  if (verifierIds.length === 0) return false;
  if (change.kind === 'people') return verifierIds.some((id) => change.movedIds.includes(id));
  return !sameConditions(before.conditionTree, changed.conditionTree);
}

/**
 * What goes now, and the moment up to which that settles the repeats. Missed repeats make one send, but a planner's
 * make one each: this gives the oldest, and leaves the others due.
 */
function nextSend(planned: Progress, birthDates: BirthDates, now: Date, isDemanded: boolean) {
  const facts = factsAt(planned, birthDates, now);
  const due = dueSend(planned.conditionTree, facts, now);
  if (!due && !isDemanded) return undefined;
  if (!isPlanner(planned)) {
    const once = due?.once === true || (isDemanded && !repeats(planned));
    return { itemIds: itemsToSend(planned, birthDates, now), until: now, once };
  }
  const [first] = plannedSends(planned, facts);
  if (first && first.at <= now) return { itemIds: first.itemIds, until: first.at, once: false };
  return { itemIds: isDemanded ? itemsToSend(planned, birthDates, now) : [], until: now, once: false };
}

/** `isDemanded` is a send that the owner asks for, whatever the tree says. */
function sendWhatIsDue<Package extends Progress>(
  planned: Package,
  birthDates: BirthDates,
  now: Date,
  isDemanded: boolean,
) {
  if (planned.state !== 'active') return { after: planned, sentItemIds: null };
  const send = nextSend(planned, birthDates, now, isDemanded);
  const sent: Package = send
    ? {
        ...planned,
        evaluatedUntil: send.until,
        onceSent: planned.onceSent || send.once,
        occurrence: planned.occurrence + (send.itemIds.length > 0 ? 1 : 0),
        sentItemIds: [...new Set([...planned.sentItemIds, ...send.itemIds])],
      }
    : planned;
  const isOver = isFinished(sent, factsAt(sent, birthDates, now));
  return {
    after: isOver ? { ...sent, state: 'delivered' as const } : sent,
    sentItemIds: send?.itemIds ?? null,
  };
}

const waitingItems = (planned: Progress, birthDates: BirthDates, now: Date) =>
  isPlanner(planned)
    ? waitingOccasions(planned, birthDates, now).flatMap(({ itemIds }) => itemIds)
    : unsentItems(planned);

function strandedBy(before: Progress, changed: Progress, dates: [BirthDates, BirthDates], now: Date) {
  if (!isLive(before.state) || !isPlanner(changed)) return [];
  const wasWaiting = new Set(waitingItems(before, dates[0], now));
  const isWaiting = new Set(waitingItems(changed, dates[1], now));
  return changed.itemIds.filter((id) => wasWaiting.has(id) && !isWaiting.has(id));
}

/** Throws the refusal of a change that the package is not open to. */
export function changePackage<Package extends Progress>(
  before: Package,
  change: PackageChange,
  birthDates: BirthDates,
  now: Date,
): Outcome<Package> {
  const { kind } = change;
  const state = kind === 'time' || kind === 'people' ? before.state : stateAfter(before.state, MOVES[kind]);
  if (!state) throw new Refusal('wrong_state');
  const edited = { ...before, ...effectOf(before, change, factsAt(before, birthDates, now), now), state };
  const isCancelled = cancelsReport(before, edited, change);
  const changed = {
    ...edited,
    ...reportsAfter(before, edited, change),
    ...(isCancelled && { quorumAt: null, deathConfirmed: false }),
  };

  const newDates = kind === 'people' ? change.birthDates : birthDates;
  const { after, sentItemIds } = sendWhatIsDue(changed, newDates, now, kind === 'sendToday');
  const jumpsTheQueue = kind === 'sendToday' && repeats(before) && before.repeatContents === 'next';
  return {
    changed,
    // A wait that is under way runs only while the package is active.
    after: after.state === 'active' || after.deathConfirmed ? after : { ...after, quorumAt: null },
    sentItemIds,
    needsSealing: goesByItself(changed) && (kind === 'edit' || !goesByItself(before)),
    clearsApproval: kind === 'edit' && before.manualAt !== null && changed.manualAt === null,
    cancelsReport: isCancelled,
    clearedEventIds: before.events
      .map(({ nodeId }) => nodeId)
      .filter((id) => !changed.events.some(({ nodeId }) => nodeId === id)),
    ends: after.state === 'delivered' && before.state !== 'delivered',
    usesPlannedItemId: (jumpsTheQueue && sentItemIds?.[0]) || null,
    strandedItemIds:
      kind === 'edit' || kind === 'people' ? strandedBy(before, changed, [birthDates, newDates], now) : [],
    unties: isLive(before.state) && isPlanner(before) && !isPlanner(changed),
  };
}
