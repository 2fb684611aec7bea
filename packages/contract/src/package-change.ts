// What a change does to a package. The server applies this and the app shows it first, so the two cannot differ.
import {
  birthdayPeopleIn,
  canSendAgain,
  conditionsOfKind,
  type ConditionTree,
  dueSend,
  emptyTree,
  type Facts,
  findNode,
  hasRepeat,
  needs,
  sameConditions,
  sendNowEffect,
  upcomingDeliveries,
} from '@sealpost/conditions';
import { isLive, stateAfter, type PackageMove, type PackageState } from './package-states';
import type { RepeatContents } from './packages';
import { Refusal } from './refusal';

/** What an owner chooses that bears on when a package goes, and with what. */
export interface Schedule {
  conditionTree: ConditionTree;
  itemIds: string[];
  repeatContents: RepeatContents;
}

/** A schedule, and how far it has got. */
export interface Progress extends Schedule {
  state: PackageState;
  activatedAt: Date | null;
  evaluatedUntil: Date | null;
  onceSent: boolean;
  manualAt: Date | null;
  quorumAt: Date | null;
  deathConfirmed: boolean;
  occurrence: number;
  sentItemIds: string[];
}

export type BirthDates = Facts['birthDates'];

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
  /** It will never send again. */
  ends: boolean;
  /** An item that was waiting for a later send goes now, and those behind it move up. */
  usesPlannedItemId: string | null;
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

export const repeats = ({ conditionTree }: Pick<Schedule, 'conditionTree'>) => hasRepeat(conditionTree);

export const verifiersOf = ({ conditionTree }: Pick<Schedule, 'conditionTree'>) =>
  conditionsOfKind(conditionTree, 'death').flatMap(({ params }) => params.verifierIds);

/** Nothing can go until the owner taps Send now. */
export const needsTap = ({ conditionTree, manualAt }: { conditionTree: ConditionTree; manualAt?: unknown }) =>
  !manualAt && needs(conditionTree, 'manual');

/** Only a package that must be able to go while its owner is away leaves keys with the courier. */
export const goesByItself = (planned: Parameters<typeof needsTap>[0] & Pick<Progress, 'state'>) =>
  isLive(planned.state) && !needsTap(planned);

type Stock = Schedule & Pick<Progress, 'sentItemIds'>;

const canRunOut = (planned: Schedule) => repeats(planned) && planned.repeatContents !== 'everything';

function unsentItems({ itemIds, sentItemIds }: Stock): string[] {
  const sent = new Set(sentItemIds);
  return itemIds.filter((id) => !sent.has(id));
}

/** What a send would hold now. It may be nothing. */
export function itemsToSend(planned: Stock): string[] {
  if (!canRunOut(planned)) return planned.itemIds;
  return unsentItems(planned).slice(0, planned.repeatContents === 'next' ? 1 : undefined);
}

/** How many more sends would hold something, if nothing were added. */
export function sendsLeft(planned: Stock): number {
  if (!canRunOut(planned)) return Infinity;
  const { length } = unsentItems(planned);
  return planned.repeatContents === 'next' ? length : Math.min(1, length);
}

export const nothingNew = () =>
  new Refusal(
    'wrong_state',
    {},
    'Everything in this package has already been sent. Add something new first.',
  );

type Timing = Omit<Progress, 'itemIds'>;

/** A draft is taken as activated now. A death counts only once its wait has been seen out. */
export const factsAt = (planned: Timing, birthDates: BirthDates, now: Date): Facts => ({
  birthDates,
  activatedAt: planned.activatedAt ?? now,
  evaluatedUntil: planned.evaluatedUntil,
  onceSent: planned.onceSent,
  manualAt: planned.manualAt,
  quorumAt: planned.deathConfirmed ? planned.quorumAt : null,
});

/** A package that does not repeat is finished only by its send, whatever its tree seems to say. */
export const isFinished = (planned: Timing, facts: Facts) =>
  (planned.onceSent || repeats(planned)) && !canSendAgain(planned.conditionTree, facts);

/**
 * The `evaluatedUntil` after an owner's change, which looks only forward. A send that has fallen due but not yet
 * gone stays in view, so that a change made in that instant cannot lose it.
 */
function lookingForward({ state, conditionTree }: Progress, facts: Facts, now: Date): Date {
  const [dueAt] = state === 'active' ? upcomingDeliveries(conditionTree, facts, 1) : [];
  return dueAt && dueAt <= now ? new Date(dueAt.getTime() - 1) : now;
}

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
      const schedule = { conditionTree, itemIds, repeatContents };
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
      return { evaluatedUntil: now };
    case 'approve':
      if (!takesTap()) throw new Refusal('wrong_state');
      return { ...fromNowOn(), manualAt: now };
    case 'withdrawApproval':
      if (!before.manualAt) throw new Refusal('wrong_state');
      return { manualAt: null };
    case 'sendToday':
      if (takesTap() || needsTap(before)) throw new Refusal('wrong_state');
      if (itemsToSend(before).length === 0) throw nothingNew();
      return {};
    case 'delete':
      return { conditionTree: emptyTree(), itemIds: [], sentItemIds: [] };
    case 'pause':
    case 'time':
      return {};
  }
}

function cancelsReport(before: Progress, changed: Progress, change: PackageChange): boolean {
  const verifierIds = before.state === 'draft' ? [] : verifiersOf(before);
  if (verifierIds.length === 0) return false;
  if (change.kind === 'people') return verifierIds.some((id) => change.movedIds.includes(id));
  return !sameConditions(before.conditionTree, changed.conditionTree);
}

/** `isDemanded` is a send that the owner asks for, whatever the tree says. */
function sendWhatIsDue<Package extends Progress>(
  planned: Package,
  birthDates: BirthDates,
  now: Date,
  isDemanded: boolean,
) {
  if (planned.state !== 'active') return { after: planned, sentItemIds: null };
  const due = dueSend(planned.conditionTree, factsAt(planned, birthDates, now), now);
  const sentItemIds = due || isDemanded ? itemsToSend(planned) : null;
  const sent: Package = sentItemIds
    ? {
        ...planned,
        evaluatedUntil: now,
        onceSent: planned.onceSent || due?.once === true || (isDemanded && !repeats(planned)),
        occurrence: planned.occurrence + (sentItemIds.length > 0 ? 1 : 0),
        sentItemIds: [...new Set([...planned.sentItemIds, ...sentItemIds])],
      }
    : planned;
  const isOver = isFinished(sent, factsAt(sent, birthDates, now));
  return { after: isOver ? { ...sent, state: 'delivered' as const } : sent, sentItemIds };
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
  const changed = isCancelled ? { ...edited, quorumAt: null, deathConfirmed: false } : edited;

  const { after, sentItemIds } = sendWhatIsDue(
    changed,
    kind === 'people' ? change.birthDates : birthDates,
    now,
    kind === 'sendToday',
  );
  const jumpsTheQueue = kind === 'sendToday' && repeats(before) && before.repeatContents === 'next';
  return {
    changed,
    // A wait that is under way runs only while the package is active.
    after: after.state === 'active' || after.deathConfirmed ? after : { ...after, quorumAt: null },
    sentItemIds,
    needsSealing: goesByItself(changed) && (kind === 'edit' || !goesByItself(before)),
    clearsApproval: kind === 'edit' && before.manualAt !== null && changed.manualAt === null,
    cancelsReport: isCancelled,
    ends: after.state === 'delivered' && before.state !== 'delivered',
    usesPlannedItemId: (jumpsTheQueue && sentItemIds?.[0]) || null,
  };
}
