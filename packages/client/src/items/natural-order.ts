/** Sorted as a person numbers things, with "Scan 2" before "Scan 10". */
export function inNaturalOrder<Entry>(entries: readonly Entry[], nameOf: (entry: Entry) => string): Entry[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  return [...entries].sort((one, other) => compare(nameOf(one), nameOf(other)));
}
