import { addressOf } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { people, type Person } from './tables';

export const storedPeople = (db: Database, ownerId: string): Promise<Person[]> =>
  db.select().from(people).where(eq(people.ownerId, ownerId)).orderBy(people.createdAt, people.id);

/** Where each person's mail goes, by their id. */
export function addressesOf(everyone: Person[]): Map<string, string | null> {
  const byId = new Map(everyone.map((person) => [person.id, person]));
  return new Map(everyone.map((person) => [person.id, addressOf(person, (id) => byId.get(id))]));
}
