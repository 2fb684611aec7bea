import type { PersonRow } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { addressesOf, storedHouseholds } from '../../features/people/rows';
import { verifiers } from '../../features/verification/tables';
import type { Database } from '../../platform/context';
import { covers, stopsOf } from '../../features/people/mail-stops';
import { arrangementsOf, changeRow, deputyRowsFor } from '../../features/deputies/rows';
import { holdersOf, trustOf } from '../../features/trusted/roles';

/** Those of `ids` that are this owner's people, as their app sees them. */
export async function personRows(
  db: Database,
  ownerId: string,
  now: Date,
  ids: string[],
): Promise<PersonRow[]> {
  const households = await storedHouseholds(db, ownerId, ids);
  const addresses = addressesOf(households);
  const wanted = new Set(ids);
  const stops = await stopsOf(db, ownerId);
  const named = await db.select().from(verifiers).where(eq(verifiers.ownerId, ownerId));
  const invitations = new Map(named.map(({ address, invitation }) => [address, invitation]));
  const trusted = await holdersOf(db, ownerId);
  const all = await arrangementsOf(db, ownerId);
  return households
    .filter(({ id }) => wanted.has(id))
    .map((person) => {
      const holder = trusted.find((one) => one.address === person.email);
      const deputies = deputyRowsFor(person.id, all, trusted, now);
      const changes = all.changesOf(person.id).map((change) => changeRow(change, now));
      const address = addresses.get(person.id) ?? '';
      return {
        ...person,
        invitation: invitations.get(address) ?? 'none',
        mailStopped: covers(stops.get(address), person.careOfId !== null),
        ...(holder && { trust: trustOf(holder) }),
        ...(deputies.length > 0 && { deputies }),
        ...(changes.length > 0 && { addressChanges: changes }),
        checkedAt: person.checkedAt?.toISOString(),
        createdAt: person.createdAt.toISOString(),
      };
    });
}
