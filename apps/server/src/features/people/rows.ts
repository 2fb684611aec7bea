import { addressOf } from '@sealpost/contract';
import { and, eq, or } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { among, amongSelected } from '../../platform/database/many-rows';
import { people, type Person } from './tables';

export const storedPeople = (db: Database, ownerId: string): Promise<Person[]> =>
  db.select().from(people).where(eq(people.ownerId, ownerId)).orderBy(people.createdAt, people.id);

/** These of an owner's people, with their carers and those in their care. */
export function storedHouseholds(db: Database, ownerId: string, ids: string[]): Promise<Person[]> {
  const carers = db.select({ id: people.careOfId }).from(people).where(among(people.id, ids));
  const wanted = or(among(people.id, ids), amongSelected(people.id, carers), among(people.careOfId, ids));
  return db
    .select()
    .from(people)
    .where(and(eq(people.ownerId, ownerId), wanted));
}

/** Where each person's mail goes, by their id. */
export function addressesOf(everyone: Person[]): Map<string, string | null> {
  const byId = new Map(everyone.map((person) => [person.id, person]));
  return new Map(everyone.map((person) => [person.id, addressOf(person, (id) => byId.get(id))]));
}
