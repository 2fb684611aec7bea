// What resuming would do to each package that has arrived.
import { upcomingDeliveries } from '@sealpost/conditions';
import { canRunOut, factsAt, isPlanner, plannedSends, repeats } from '@sealpost/contract';
import { MAX_DEPUTIES } from '@sealpost/contract/deputies';
import { deputiesOf } from '../deputies/changes';
import { birthDatesOf, blockersOf, nextSends, outcomeOf, progressOf } from '../packages/outlook';
import type { Contents, Package, Person } from '../vault/contents';
import type { MoveRecord, PackageNote, PersonNote } from './record';

export interface ReviewedPackage {
  planned: Package;
  /** What resuming sends at once. */
  sentItemIds: string[];
  /** Resuming finishes it, since its last day has passed. */
  ends: boolean;
  /** The first send that fell due after the copy was made. The old server may have made it. */
  missedAt: Date | null;
  /** If the old server did, the next send from here would hold the same again. */
  mayRepeat: boolean;
  nextAt: Date | null;
  notes: PackageNote[];
  canResume: boolean;
  /** Nothing about it is in doubt. */
  isSuggested: boolean;
}

export interface MoveReview {
  madeAt: string;
  packages: ReviewedPackage[];
  /** Of packages that are not waiting to be resumed. */
  otherNotes: { planned: Package; note: PackageNote }[];
  personNotes: { person: Person; note: PersonNote }[];
  deputies: { ward: Person; person: Person }[];
  lostTitles: string[];
}

/** The first send that a package had still to make, if its time has come. */
export function overdueAt(planned: Package, people: Contents['peopleById'], now: Date): Date | null {
  const facts = factsAt(progressOf(planned), birthDatesOf(people), now);
  const [first] = isPlanner(planned)
    ? plannedSends(planned, facts).map(({ at }) => at)
    : upcomingDeliveries(planned.conditionTree, facts, 1);
  return first && first <= now ? first : null;
}

function reviewed(
  planned: Package,
  notes: PackageNote[],
  wereAllPaused: boolean,
  contents: Contents,
  now: Date,
): ReviewedPackage {
  const { peopleById } = contents;
  const { sentItemIds, ends } = outcomeOf(planned, { kind: 'resume' }, peopleById, now);
  const wasPaused = notes.includes('was-paused');
  const missedAt = wasPaused ? null : overdueAt(planned, peopleById, now);
  const mayRepeat = missedAt !== null && canRunOut(planned) && !isPlanner(planned);
  const canResume = blockersOf(planned, contents, now, planned).length === 0;
  // An owner who paused everything before making the copy did so in order to move.
  const needsLook =
    (wasPaused && !wereAllPaused) || notes.some((note) => note === 'not-as-sealed' || note === 'lost-items');
  const goesNow = Boolean(sentItemIds?.length);
  return {
    planned,
    sentItemIds: sentItemIds ?? [],
    ends,
    missedAt,
    mayRepeat,
    nextAt: goesNow && !repeats(planned) ? null : (nextSends(planned, peopleById, now, 1)[0] ?? null),
    notes,
    canResume,
    isSuggested: canResume && !needsLook && !mayRepeat && !goesNow,
  };
}

export function reviewOf(record: MoveRecord, contents: Contents, now: Date): MoveReview {
  const { peopleById, packagesById } = contents;
  const notesOf = ({ id }: Package) => record.packageNotes.flatMap(([of, note]) => (of === id ? note : []));
  const waiting = contents.packages.filter(({ movedIn }) => movedIn);
  const wereAllPaused = contents.packages
    .filter(({ state, originId }) => originId && (state === 'paused' || state === 'active'))
    .every((one) => notesOf(one).includes('was-paused'));
  const hadStopped = new Set(record.personNotes.flatMap(([id, note]) => (note === 'mail-stopped' ? id : [])));
  return {
    madeAt: record.madeAt,
    packages: waiting.map((planned) => {
      const one = reviewed(planned, notesOf(planned), wereAllPaused, contents, now);
      return planned.recipientIds.some((id) => hadStopped.has(id)) ? { ...one, isSuggested: false } : one;
    }),
    otherNotes: record.packageNotes.flatMap(([id, note]) => {
      const planned = packagesById.get(id);
      return planned && !planned.deleted && !planned.movedIn && note === 'unsent' ? { planned, note } : [];
    }),
    personNotes: record.personNotes.flatMap(([id, note]) => {
      const person = peopleById.get(id);
      return person ? { person, note } : [];
    }),
    deputies: record.deputies.flatMap(({ wardId, personId }) => {
      const [ward, person] = [peopleById.get(wardId), peopleById.get(personId)];
      if (!ward || !person?.email) return [];
      const named = deputiesOf(ward, contents);
      return named.length < MAX_DEPUTIES && !named.some((one) => one.person.id === personId)
        ? { ward, person }
        : [];
    }),
    lostTitles: record.lostTitles,
  };
}
