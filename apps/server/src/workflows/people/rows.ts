import type { PersonRow } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { addressesOf, storedPeople } from '../../features/people/rows';
import { verifiers } from '../../features/verification/tables';
import type { Database } from '../../platform/context';
import { covers, stopsOf } from '../../features/people/mail-stops';

export async function personRows(db: Database, ownerId: string): Promise<PersonRow[]> {
  const everyone = await storedPeople(db, ownerId);
  const addresses = addressesOf(everyone);
  const stops = await stopsOf(db, ownerId);
  const named = await db.select().from(verifiers).where(eq(verifiers.ownerId, ownerId));
  const invitations = new Map(named.map(({ address, invitation }) => [address, invitation]));
  return everyone.map((person) => {
    const address = addresses.get(person.id) ?? '';
    return {
      ...person,
      invitation: invitations.get(address) ?? 'none',
      mailStopped: covers(stops.get(address), person.careOfId !== null),
      createdAt: person.createdAt.toISOString(),
    };
  });
}
