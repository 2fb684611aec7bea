import { countOf, formatList } from '@sealpost/conditions';
import type { Contents, Person } from '../../vault/contents';

const MOST_NAMES = 3;

/** "Ana, Raj and Sam", or "Ana, Raj and 7 others". */
export function namesOf(people: readonly Pick<Person, 'name'>[], most = MOST_NAMES): string {
  const named = people.length > most ? most - 1 : most;
  const names = people.slice(0, named).map(({ name }) => name);
  return formatList(people.length > named ? [...names, countOf(people.length - named, 'other')] : names);
}

/** “You are 5” and “You are 6”, or “You are 5”, “You are 6” and 7 other items. */
export function titlesOf(itemIds: readonly string[], items: Contents['itemsById']): string {
  const named = itemIds.length > MOST_NAMES ? MOST_NAMES - 1 : MOST_NAMES;
  const titles = itemIds.slice(0, named).map((id) => `“${items.get(id)?.title ?? 'An item'}”`);
  return formatList(
    itemIds.length > named ? [...titles, countOf(itemIds.length - named, 'other item')] : titles,
  );
}

/** The people with these ids, in order, without any who have been deleted since. */
export const peopleWith = (ids: readonly string[], people: Contents['peopleById']): Person[] =>
  ids.flatMap((id) => people.get(id) ?? []);
