import { asciiDigits } from '@sealpost/conditions/digits';
import deburr from 'lodash/deburr';

const fold = (text: string) =>
  deburr(asciiDigits(text.normalize('NFKD')))
    .replaceAll('’', "'")
    .toLowerCase();

/** Keeps the entries whose text holds every word of the query, whatever its case and accents. */
export function search<Entry>(entries: Entry[], query: string, textOf: (entry: Entry) => string): Entry[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const text = fold(textOf(entry));
    return words.every((word) => text.includes(word));
  });
}
