// A package's keys name the record and the addresses that they were made for. So any device can tell when the
// server pairs them with an older record or address, or claims a tap that was never given.
import { goesByItself, Refusal } from '@sealpost/contract';
import { digestOf, SealingError, type Key } from '@sealpost/sealing';
import { mailAddressOf, type Contents, type Package } from '../vault/contents';
import { openPackageKeys } from '../vault/owner-records';
import { editionOfRecord } from '../vault/rollback/stamps';
import type { VaultSession } from '../vault/session';

type People = Contents['peopleById'];

export function madeFor(
  { encRecord, recipientIds }: Pick<Package, 'encRecord' | 'recipientIds'>,
  people: People,
) {
  const addresses = recipientIds.map((id) => {
    const person = people.get(id);
    // A device that had not heard of a deputy would seal envelopes that they could not move.
    const deputyIds = person?.appointments?.map((appointment) => ` ${appointment.id}`).join('') ?? '';
    return `${id} ${person && mailAddressOf(person, people)}${deputyIds}`;
  });
  return { record: digestOf(encRecord), addresses: digestOf(addresses.join('\n')) };
}

/** False if the package, as the server shows it, is not what its owner last left with the courier. */
export function isAsSealed(masterKey: Key, planned: Package, people: People): boolean {
  if (!goesByItself(planned)) return true;
  if (planned.wrappedKeys === null || planned.isRetied) return false;
  try {
    const sealed = openPackageKeys(masterKey, planned.id, planned.wrappedKeys).madeFor;
    // Keys from release 0.1.0 name nothing, so all that can be asked is that their record is from then too.
    if (!sealed) return editionOfRecord(masterKey, planned.id, planned.encRecord) === 0;
    const shown = madeFor(planned, people);
    return sealed.record === shown.record && sealed.addresses === shown.addresses;
  } catch (error) {
    if (error instanceof SealingError) return false;
    throw error;
  }
}

/** Comes before any sealing that carries over what the server shows, without the owner having looked at it. */
export function requireAsSealed({ masterKey, contents }: VaultSession, planned: Package): void {
  if (isAsSealed(masterKey, planned, contents.peopleById)) return;
  throw new Refusal(
    'wrong_state',
    { packageIds: [planned.id] },
    `“${planned.name}” is not as you last sealed it. Open that package and check it first.`,
  );
}
