import { conditionsOfKind } from '@sealpost/conditions';
import { TEXT_LIMITS } from '@sealpost/contract';
import type { Contents } from '../../vault/contents';
import type { PackageDraft } from '../actions';
import { namesOf, peopleWith } from './names';

type Named = Pick<PackageDraft, 'name' | 'conditionTree' | 'recipientIds'>;
type Pattern = (names: string, tree: Named['conditionTree']) => string | undefined;

const repeatsEvery = (tree: Named['conditionTree'], frequency: string) =>
  conditionsOfKind(tree, 'recurring').some(({ params }) => params.frequency === frequency);

/** The names that packages are given until their owner writes one. Each is undefined where it would be untrue. */
export const NAMES = {
  plain: (names: string) => `For ${names}`,
  atAge(names, tree) {
    const [age, another] = conditionsOfKind(tree, 'age');
    return age && !another ? `For ${names} at ${age.params.years}` : undefined;
  },
  gone: (names, tree) =>
    conditionsOfKind(tree, 'death').length > 0 ? `For ${names}, when I’m gone` : undefined,
  yearly: (names, tree) => (repeatsEvery(tree, 'yearly') ? `For ${names}, each year` : undefined),
  monthly: (names, tree) => (repeatsEvery(tree, 'monthly') ? `For ${names}, every month` : undefined),
  birthday: (names) => `Happy birthday, ${names}`,
  birthdays: (names, tree) =>
    conditionsOfKind(tree, 'birthdays').length > 0 ? `Birthday letters for ${names}` : undefined,
} satisfies Record<string, Pattern>;

export type NamePattern = keyof typeof NAMES;

export const automaticName = (pattern: NamePattern, names: string, tree: Named['conditionTree']): string =>
  [...(NAMES[pattern](names, tree) ?? NAMES.plain(names))].slice(0, TEXT_LIMITS.title).join('');

/** The name of an edited package. One that was automatic follows its people and conditions, and any other stays. */
export function followedName(
  before: Named,
  after: Named,
  peopleBefore: Contents['peopleById'],
  peopleAfter = peopleBefore,
): string {
  if (after.name !== before.name || after.recipientIds.length === 0) return after.name;
  const namesBefore = namesOf(peopleWith(before.recipientIds, peopleBefore));
  const pattern = (Object.keys(NAMES) as NamePattern[]).find(
    (each) => automaticName(each, namesBefore, before.conditionTree) === before.name,
  );
  if (!pattern) return after.name;
  return automaticName(pattern, namesOf(peopleWith(after.recipientIds, peopleAfter)), after.conditionTree);
}
