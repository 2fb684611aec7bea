import { addressOf, type PersonRow } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { stoppedAddresses } from './mail-stops';
import { verifiers } from '../verification/tables';
import { people, type Person } from './tables';

export const storedPeople = (db: Database, ownerId: string): Promise<Person[]> =>
  db.select().from(people).where(eq(people.ownerId, ownerId)).orderBy(people.createdAt, people.id);

/** Where each person's mail goes, by their id. */
export function addressesOf(everyone: Person[]): Map<string, string | null> {
  const byId = new Map(everyone.map((person) => [person.id, person]));
  return new Map(everyone.map((person) => [person.id, addressOf(person, (id) => byId.get(id))]));
}

export async function personRows(db: Database, ownerId: string): Promise<PersonRow[]> {
  const everyone = await storedPeople(db, ownerId);
  const addresses = addressesOf(everyone);
  const stopped = await stoppedAddresses(db, ownerId);
  const named = await db.select().from(verifiers).where(eq(verifiers.ownerId, ownerId));
  const invitations = new Map(named.map(({ address, invitation }) => [address, invitation]));
  return everyone.map((person) => {
    const address = addresses.get(person.id) ?? '';
    return {
      ...person,
      invitation: invitations.get(address) ?? 'none',
      mailStopped: stopped.has(address),
      createdAt: person.createdAt.toISOString(),
    };
  });
}
