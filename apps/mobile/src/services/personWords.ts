import { readableAddress } from '@sealpost/contract';
import type { Contents, MovedDelivery, Person } from '@sealpost/client';
import { ageIfKnown, clockAt, formatDay, formatTime, type Reader, zoneCity } from '@sealpost/conditions';
import { search } from './search';

const ADULT_AGE = 18;

export const searchPeople = (people: Person[], query: string) =>
  search(people, query, ({ name, email }) => `${name} ${readableAddress(email ?? '')}`);

export function mailLine({ email, careOfId }: Person, people: Contents['peopleById']): string {
  return email ? readableAddress(email) : `Care of ${people.get(careOfId ?? '')?.name ?? 'nobody yet'}`;
}

export const timeLine = ({ timeZone }: Person, now: Date, reader: Reader) =>
  `${formatTime(clockAt(now, timeZone).time, reader.hour12)} in ${zoneCity(timeZone)}`;

const ageOf = ({ birthDate, timeZone }: Person, now: Date) =>
  ageIfKnown(birthDate, clockAt(now, timeZone).date);

export function ageLine(person: Person, now: Date): string | undefined {
  const age = ageOf(person, now);
  if (age === undefined) return undefined;
  return age < 1 ? 'Under 1' : `Age ${age}`;
}

export const isChild = (person: Person, now: Date) => (ageOf(person, now) ?? ADULT_AGE) < ADULT_AGE;

/** An invitation belongs to an address, so a child in a verifier's care carries it too. */
export const servesAsVerifier = ({ isVerifier, email, invitation }: Person) =>
  isVerifier || (email !== null && invitation !== 'none');

export function movedLine({ moved, from, to }: MovedDelivery, timeZone: string, now: Date): string {
  const name = `“${moved.name}”`;
  if (from && !to) return `${name} will no longer be sent on ${formatDay(from, timeZone)}, or after that.`;
  if (!to) return `${name} will wait for the new birthday.`;
  const instead = from ? ` instead of ${formatDay(from, timeZone)}` : '';
  return `${name} will be sent ${to <= now ? 'at once' : `on ${formatDay(to, timeZone)}`}${instead}.`;
}
