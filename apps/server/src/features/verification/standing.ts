import { deathStanding, type DeathStanding } from '@sealpost/contract';
import type { Database } from '../../platform/context';
import { verificationRows } from './rows';
import { watchedPackages, type WatchedPackage } from './watched';

export type Standing = DeathStanding & { packages: WatchedPackage[] };

/** The owner's standing, worked out by the same function and from the same rows as in their app. */
export async function readStanding(db: Database, ownerId: string, now: Date): Promise<Standing> {
  const packages = await watchedPackages(db, ownerId);
  return {
    ...deathStanding({ packages, verifications: await verificationRows(db, ownerId, now) }),
    packages,
  };
}
