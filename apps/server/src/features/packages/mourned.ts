import { and, eq, lte, or } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { users } from '../accounts/tables';
import { packages } from './tables';

/** Those of these owners whose death is confirmed for a package, or whose silence is met, and who have not been back since. */
export async function mournedAmong(db: Database, ownerIds: string[]): Promise<Set<string>> {
  const found = await db
    .selectDistinct({ id: users.id })
    .from(packages)
    .innerJoin(users, eq(users.id, packages.ownerId))
    .where(
      and(
        among(users.id, ownerIds),
        or(
          and(packages.deathConfirmed, lte(users.lastActiveAt, packages.quorumAt)),
          lte(users.lastActiveAt, packages.silentAt),
        ),
      ),
    );
  return new Set(found.map(({ id }) => id));
}
