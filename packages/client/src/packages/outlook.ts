// What the app can tell of a package's future without asking the server. Both run `changePackage`.
import {
  findProblems,
  upcomingDeliveries,
  type ConditionPerson,
  type Facts,
  type Problem,
  type ProblemContext,
} from '@sealpost/conditions';
import {
  changePackage,
  factsAt,
  isLive,
  isPlanner,
  lacksPlannedRepeat,
  plannedSends,
  sendsLeft,
  unsentOccasions,
  type Outcome,
  type PackageChange,
  type Progress,
  type Schedule,
  type Stock,
} from '@sealpost/contract';
import { mailAddressOf, type Contents, type Package } from '../vault/contents';
import type { PackageDraft } from './actions';
import { remembered } from '../remembered';

type People = Contents['peopleById'];

/** The people as the engine takes them: a child in someone's care has that adult's address. */
const conditionPeople = remembered((people: People): ConditionPerson[] =>
  [...people.values()].map((person) => ({ ...person, email: mailAddressOf(person, people) ?? '' })),
);

export const birthDatesOf = remembered((people: People) =>
  Object.fromEntries([...people.values()].map(({ id, birthDate }) => [id, birthDate])),
);

const dateOf = (instant: string | null) => (instant ? new Date(instant) : null);

export const progressOf = (planned: Package): Progress => ({
  ...planned,
  activatedAt: dateOf(planned.activatedAt),
  evaluatedUntil: dateOf(planned.evaluatedUntil),
  manualAt: dateOf(planned.manualAt),
  quorumAt: dateOf(planned.quorumAt),
  silentAt: dateOf(planned.silentAt),
});

/** What the server will make of a change. */
export const outcomeOf = (planned: Package, change: PackageChange, people: People, now: Date): Outcome =>
  changePackage(progressOf(planned), change, birthDatesOf(people), now);

/** A forecast takes it that a wait after a reported death or event will run to its end, and that a pause ends now. */
function expectedFacts(planned: Progress, people: People, now: Date): Facts {
  const evaluatedUntil = planned.state === 'paused' ? now : planned.evaluatedUntil;
  const events = planned.events.map((event) => ({ ...event, isMet: true }));
  return factsAt({ ...planned, deathConfirmed: true, events, evaluatedUntil }, birthDatesOf(people), now);
}

export const itemsByMoment = (planner: Stock, people: People) =>
  new Map(unsentOccasions(planner, birthDatesOf(people)).map(({ at, itemIds }) => [at.getTime(), itemIds]));

/**
 * What the engine needs to check, word or draw a tree. `saved` is the package being shown, if there is one, and
 * `edits` what is about to be saved to it: the forecast is that of the result.
 */
export function conditionContext(
  people: People,
  recipientIds: string[],
  now: Date,
  saved?: Package,
  edits: Partial<Schedule> = {},
): ProblemContext {
  const draft = { people: conditionPeople(people), recipientIds, now };
  if (!saved) return draft;
  const schedule = { ...saved, ...edits };
  const context = { ...draft, planned: isPlanner(schedule) ? itemsByMoment(schedule, people) : undefined };
  if (!saved.activatedAt) return context;
  const planned = isLive(saved.state)
    ? outcomeOf(saved, { kind: 'edit', schedule }, people, now).changed
    : progressOf(saved);
  return {
    ...context,
    saved: {
      tree: saved.conditionTree,
      facts: expectedFacts(planned, people, now),
      isPaused: saved.state === 'paused',
      sendsLeft: isLive(saved.state) ? sendsLeft(planned) : undefined,
    },
  };
}

/** The next sends that have a date and something to hold. A draft is taken as activated now. */
export function nextSends(planned: Package, people: People, now: Date, limit: number): Date[] {
  if (planned.state === 'delivered' || planned.state === 'cancelled') return [];
  const facts = expectedFacts(progressOf(planned), people, now);
  if (isPlanner(planned))
    return plannedSends(planned, facts)
      .slice(0, limit)
      .map(({ at }) => at);
  return upcomingDeliveries(planned.conditionTree, facts, Math.min(limit, sendsLeft(planned)));
}

export type Blocker =
  | { kind: 'no-recipients' }
  | { kind: 'no-items' }
  | { kind: 'no-planned-repeat' }
  | { kind: 'uploading'; itemIds: string[] }
  | { kind: 'condition'; problem: Problem };

/** Everything that stops a draft from being activated, or an edit of an activated package from being saved. */
export function blockersOf(draft: PackageDraft, contents: Contents, now: Date, saved?: Package): Blocker[] {
  const uploading = draft.itemIds.filter((id) => !contents.itemsById.get(id)?.uploaded);
  const context = conditionContext(contents.peopleById, draft.recipientIds, now, saved, draft);
  const blockers: Blocker[] = [];
  if (draft.recipientIds.length === 0) blockers.push({ kind: 'no-recipients' });
  if (draft.itemIds.length === 0) blockers.push({ kind: 'no-items' });
  if (lacksPlannedRepeat(draft)) blockers.push({ kind: 'no-planned-repeat' });
  if (uploading.length > 0) blockers.push({ kind: 'uploading', itemIds: uploading });
  for (const problem of findProblems(draft.conditionTree, context)) {
    if (problem.severity === 'error') blockers.push({ kind: 'condition', problem });
  }
  return blockers;
}
