// What depends on a person, so that the owner sees what a change to them would do before making it.
import { birthdayPeopleIn, peopleIn } from '@sealpost/conditions';
import { confirmersOf, goesByItself, isLive } from '@sealpost/contract';
import type { Contents, Package, Person } from '../vault/contents';
import { nextSends } from '../packages/outlook';

/** Far enough to meet an age condition that stands beside a repeat's first sends. */
const SENDS_COMPARED = 1000;

export const inCareOf = (personId: string, { people }: Contents): Person[] =>
  people.filter(({ careOfId }) => careOfId === personId);

/** The activated packages that go, or went, to this person or to someone in their care. */
export function packagesMailedTo(personId: string, contents: Contents): Package[] {
  const named = new Set([personId, ...inCareOf(personId, contents).map(({ id }) => id)]);
  return contents.packages.filter(
    ({ state, recipientIds }) => state !== 'draft' && recipientIds.some((id) => named.has(id)),
  );
}

/** The packages with an envelope waiting for this person, or for someone in their care, as a recipient or a confirmer. */
export function packagesSealedFor(personId: string, contents: Contents): Package[] {
  const named = new Set([personId, ...inCareOf(personId, contents).map(({ id }) => id)]);
  return contents.packages.filter(
    (one) => goesByItself(one) && [...one.recipientIds, ...confirmersOf(one)].some((id) => named.has(id)),
  );
}

/** The active and paused packages of which a person is a recipient, a verifier or the one whose birthday it follows. */
export const packagesNeeding = (personId: string, { packages }: Contents): Package[] =>
  packages.filter(
    ({ state, recipientIds, conditionTree }) =>
      isLive(state) && (recipientIds.includes(personId) || peopleIn(conditionTree).includes(personId)),
  );

export interface MovedDelivery {
  moved: Package;
  /** The first send that differs. Absent where it has no date, as when it also waits for a death. */
  from?: Date;
  to?: Date;
}

/** The live packages that wait for this person's birthday, and what another birth date does to each. */
export function movedByBirthDate(person: Person, birthDate: string | null, contents: Contents, now: Date) {
  if (birthDate === person.birthDate) return [];
  const changed = new Map(contents.peopleById).set(person.id, { ...person, birthDate });
  return contents.packages
    .filter(
      ({ state, conditionTree }) => isLive(state) && birthdayPeopleIn(conditionTree).includes(person.id),
    )
    .map((moved): MovedDelivery => {
      const before = nextSends(moved, contents.peopleById, now, SENDS_COMPARED);
      const after = nextSends(moved, changed, now, SENDS_COMPARED);
      const first = (before.length > after.length ? before : after).findIndex(
        (_, index) => before[index]?.getTime() !== after[index]?.getTime(),
      );
      return { moved, from: before[first], to: after[first] };
    });
}
