import { conditionsOfKind, updateCondition, type ConditionTree } from '@sealpost/conditions';
import type { Person } from '../../vault/contents';
import type { PackageDraft } from '../actions';

/** The people whose birthdays a tree waits for. */
export const birthdayPeopleIn = (tree: ConditionTree): string[] => [
  ...new Set(conditionsOfKind(tree, 'age').map(({ params }) => params.recipientId)),
];

/** The same conditions on another person's birthdays. Dates keep their zone, since moving one could send early. */
export const onBirthdaysOf = (person: Person, tree: ConditionTree, insteadOf: string[]): ConditionTree =>
  conditionsOfKind(tree, 'age')
    .filter(({ params }) => insteadOf.includes(params.recipientId) && params.recipientId !== person.id)
    .map((age) => ({ ...age, params: { ...age.params, recipientId: person.id, timeZone: person.timeZone } }))
    .reduce((changed, age) => updateCondition(changed, age), tree);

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
export function splitByRecipient(draft: PackageDraft, recipients: Person[]): PackageDraft[] {
  const subjectIds = birthdayPeopleIn(draft.conditionTree);
  const subject = recipients.find(({ id }) => subjectIds.includes(id));
  const others = recipients.filter((person) => person !== subject);
  return [...(subject ? [subject] : []), ...others].map((person) => ({
    ...draft,
    recipientIds: [person.id],
    conditionTree: onBirthdaysOf(person, draft.conditionTree, subjectIds),
  }));
}
