import type { PersonRow } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { addressesOf, storedPeople } from '../../features/people/rows';
import { verifiers } from '../../features/verification/tables';
import type { Database } from '../../platform/context';
import { stoppedAddresses } from '../../features/people/mail-stops';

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
