import { personIn, type ProblemContext } from '../problems/problem';
import type { Reader } from './dates';

export interface WordingContext extends ProblemContext {
  reader: Reader;
}

/** Two people of one name are told apart by their addresses. */
export function nameOf(id: string | undefined, context: Pick<ProblemContext, 'people'>): string {
  const person = personIn(context, id);
  if (!person) return 'someone';
  if (!person.name) return person.email;
  const isShared = context.people.some((other) => other !== person && other.name === person.name);
  return isShared ? `${person.name} (${person.email})` : person.name;
}

/** "Ana, Raj and Sam". */
export function formatList(words: readonly string[], joiner: 'and' | 'or' = 'and'): string {
  return words.length < 2
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} ${joiner} ${words[words.length - 1]}`;
}

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);
