import {
  birthdayPeopleIn,
  conditionsIn,
  isOnBirthday,
  nextBirthdayYear,
  updateCondition,
  isClockTime,
  type ConditionTree,
  type OnBirthday,
} from '@sealpost/conditions';
import type { Person } from '../../vault/contents';
import type { PackageDraft } from '../actions';

function handedTo({ id, timeZone, birthDate }: Person, condition: OnBirthday, now: Date): OnBirthday {
  const theirs = { ...condition, params: { ...condition.params, recipientId: id, timeZone } } as OnBirthday;
  if (theirs.kind !== 'birthday' || !birthDate || !isClockTime(theirs.params.time)) return theirs;
  return { ...theirs, params: { ...theirs.params, year: nextBirthdayYear(birthDate, theirs.params, now) } };
}

/**
 * The same conditions on another person's birthdays, where a single birthday becomes their next one.
 * Dates keep their zone, since moving one could send early.
 */
export const onBirthdaysOf = (
  person: Person,
  tree: ConditionTree,
  insteadOf: string[],
  now: Date,
): ConditionTree =>
  conditionsIn(tree)
    .filter(isOnBirthday)
    .filter(({ params }) => insteadOf.includes(params.recipientId) && params.recipientId !== person.id)
    .reduce((changed, condition) => updateCondition(changed, handedTo(person, condition, now)), tree);

/** "For Maya at 18" as "For Leo at 18". Only a whole name is replaced, so Al leaves "Album" alone. */
export function renamed(title: string, from: string, to: string): string {
  const isLetter = (character = '') => character.toLowerCase() !== character.toUpperCase();
  const [first = '', ...pieces] = title.split(from);
  return pieces.reduce(
    (before, after) => before + (isLetter(before.at(-1)) || isLetter(after[0]) ? from : to) + after,
    first,
  );
}

/** One package a recipient, each on their own birthday. Whoever it was written for comes first. */
export function splitByRecipient(draft: PackageDraft, recipients: Person[], now: Date): PackageDraft[] {
  const subjectIds = birthdayPeopleIn(draft.conditionTree);
  const subject = recipients.find(({ id }) => subjectIds.includes(id));
  const others = recipients.filter((person) => person !== subject);
  return [...(subject ? [subject] : []), ...others].map((person) => ({
    ...draft,
    recipientIds: [person.id],
    conditionTree: onBirthdaysOf(person, draft.conditionTree, subjectIds, now),
  }));
}
