// The server says what deputies have changed. The app believes only what it can check against its own records.
import { Refusal } from '@sealpost/contract';
import type { AddressChangeRow } from '@sealpost/contract/deputies';
import { addressKey, deputySecret, isProvedBy, type Key, keyToText } from '@sealpost/sealing';
import type { Contents, Person } from '../vault/contents';

const keyOf = (masterKey: Key, deputyId: string, subjectId: string) =>
  addressKey(deputySecret(masterKey, deputyId), subjectId);

/** Whether one of this person's deputies really asked for a change: to the person's address, or to their own role. */
export function isGenuine(masterKey: Key, ward: Person, change: AddressChangeRow): boolean {
  const { deputyId, subjectId, epoch } = change;
  const fits = subjectId === deputyId || (subjectId === ward.id && epoch >= (ward.epoch ?? 0));
  const isNamed = ward.appointments?.some(({ id }) => id === deputyId) ?? false;
  return fits && isNamed && isProvedBy(keyOf(masterKey, deputyId, subjectId), change);
}

/** The address that a deputy has given this person, until the owner keeps or undoes it. */
export const unsettledChangeOf = (masterKey: Key, person: Person): AddressChangeRow | undefined =>
  person.addressChanges?.find(
    (change) =>
      change.stage === 'done' && change.subjectId === person.id && isGenuine(masterKey, person, change),
  );

export function requireSettled(masterKey: Key, person: Person): void {
  const change = unsettledChangeOf(masterKey, person);
  if (!change) return;
  throw new Refusal(
    'wrong_state',
    { personIds: [person.id] },
    `A deputy has moved ${person.name}’s mail to ${change.address}. Open ${person.name} under People, and keep or undo that first.`,
  );
}

/** What a person's envelopes hold so that their deputies can move them. */
export function deputyPartOf(masterKey: Key, person: Person) {
  requireSettled(masterKey, person);
  const addressKeys = person.appointments?.map(({ id }) => keyToText(keyOf(masterKey, id, person.id)));
  return { epoch: person.epoch, addressKeys };
}

/** A person's deputies: those that the owner's record names and the server still has. */
export function deputiesOf(ward: Person, { peopleById }: Pick<Contents, 'peopleById'>) {
  return (ward.appointments ?? []).flatMap(({ id, personId }) => {
    const row = ward.deputies?.find((one) => one.id === id);
    const person = peopleById.get(personId);
    return row && person ? { ...row, person } : [];
  });
}

export type Deputy = ReturnType<typeof deputiesOf>[number];

/** The people whom this one was named to look after. */
export const wardsOf = (personId: string, contents: Contents): Person[] =>
  contents.people.filter((ward) => deputiesOf(ward, contents).some(({ person }) => person.id === personId));
