import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { packageConfirmers } from '../packages/confirmer-tables';
import { packages } from '../packages/tables';

/** Who can confirm something in which of an owner's packages: all of them, or those at one address. */
export const confirmerRows = (db: Database, ownerId: string, address?: string) =>
  db
    .select({ confirmer: packageConfirmers, planned: packages })
    .from(packageConfirmers)
    .innerJoin(packages, eq(packages.id, packageConfirmers.packageId))
    .where(
      and(
        eq(packages.ownerId, ownerId),
        address === undefined ? undefined : eq(packageConfirmers.address, address),
      ),
    )
    .orderBy(packages.createdAt, packages.id, packageConfirmers.personId);
