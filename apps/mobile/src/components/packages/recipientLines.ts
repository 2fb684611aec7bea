import type { Contents, Person } from '@sealpost/client';
import { readableAddress, repeats } from '@sealpost/contract';
import { conditionsIn, type ConditionTree, type Reader } from '@sealpost/conditions';
import { twoClocks } from './outlook';

export function addressLine({ email, careOfId }: Person, people: Contents['peopleById']): string {
  const adult = careOfId === null ? undefined : people.get(careOfId);
  const address = readableAddress((adult ? adult.email : email) ?? '');
  return adult ? `Care of ${adult.name}, ${address}` : address;
}

/** The next send on this person's clock and the owner's, unless the summary has already said just that. */
export function arrivalLine(
  person: Person,
  conditionTree: ConditionTree,
  at: Date | undefined,
  reader: Reader,
) {
  const repeating = repeats({ conditionTree });
  const isElsewhere = conditionsIn(conditionTree).some(
    ({ params }) => 'timeZone' in params && params.timeZone !== person.timeZone,
  );
  if (!at || !(repeating || isElsewhere)) return undefined;
  return twoClocks(at, person.timeZone, reader);
}
