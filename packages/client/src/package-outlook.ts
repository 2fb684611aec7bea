// What the app can tell of a package's future without asking the server. Both run `changePackage`.
import {
  findProblems,
  upcomingDeliveries,
  type ConditionPerson,
  type Facts,
  type Problem,
  type ProblemContext,
} from '@sealpost/conditions';
import { changePackage, factsAt, type Outcome, type PackageChange, type Progress } from '@sealpost/contract';
import { mailAddressOf, type Contents, type Package } from './contents';
import type { PackageDraft } from './packages';
import { remembered } from './remembered';

type People = Contents['peopleById'];

/** The people as the engine takes them: a child in someone's care has that adult's address. */
const conditionPeople = remembered((people: People): ConditionPerson[] =>
  [...people.values()].map((person) => ({ ...person, email: mailAddressOf(person, people) ?? '' })),
);

const birthDatesOf = remembered((people: People) =>
  Object.fromEntries([...people.values()].map(({ id, birthDate }) => [id, birthDate])),
);

const dateOf = (instant: string | null) => (instant ? new Date(instant) : null);

const progressOf = (planned: Package): Progress => ({
  ...planned,
  activatedAt: dateOf(planned.activatedAt),
  evaluatedUntil: dateOf(planned.evaluatedUntil),
  manualAt: dateOf(planned.manualAt),
  quorumAt: dateOf(planned.quorumAt),
});

/** What the server will make of a change. */
export const outcomeOf = (planned: Package, change: PackageChange, people: People, now: Date): Outcome =>
  changePackage(progressOf(planned), change, birthDatesOf(people), now);

/** A forecast takes it that a wait after a reported death will run to its end. */
const expectedFacts = (planned: Package, people: People, now: Date): Facts =>
  factsAt({ ...progressOf(planned), deathConfirmed: true }, birthDatesOf(people), now);

/** What the engine needs to check, word or draw a tree. `saved` is the package being edited, if there is one. */
export function conditionContext(
  people: People,
  recipientIds: string[],
  now: Date,
  saved?: Package,
): ProblemContext {
  return {
    people: conditionPeople(people),
    recipientIds,
    now,
    saved: saved?.activatedAt
      ? { tree: saved.conditionTree, facts: expectedFacts(saved, people, now) }
      : undefined,
  };
}

/** The next sends that have a date: for a paused package as if resumed now, for a draft as if activated now. */
export function nextSends(planned: Package, people: People, now: Date, limit: number): Date[] {
  if (planned.state === 'delivered' || planned.state === 'cancelled') return [];
  const facts = expectedFacts(planned, people, now);
  const settled = planned.state === 'paused' ? { ...facts, evaluatedUntil: now } : facts;
  return upcomingDeliveries(planned.conditionTree, settled, limit);
}

export type Blocker =
  | { kind: 'no-recipients' }
  | { kind: 'no-items' }
  | { kind: 'uploading'; itemIds: string[] }
  | { kind: 'condition'; problem: Problem };

/** Everything that stops a draft from being activated, or an edit of an activated package from being saved. */
export function blockersOf(draft: PackageDraft, contents: Contents, now: Date, saved?: Package): Blocker[] {
  const uploading = draft.itemIds.filter((id) => !contents.itemsById.get(id)?.uploaded);
  const context = conditionContext(contents.peopleById, draft.recipientIds, now, saved);
  const blockers: Blocker[] = [];
  if (draft.recipientIds.length === 0) blockers.push({ kind: 'no-recipients' });
  if (draft.itemIds.length === 0) blockers.push({ kind: 'no-items' });
  if (uploading.length > 0) blockers.push({ kind: 'uploading', itemIds: uploading });
  for (const problem of findProblems(draft.conditionTree, context)) {
    if (problem.severity === 'error') blockers.push({ kind: 'condition', problem });
  }
  return blockers;
}
