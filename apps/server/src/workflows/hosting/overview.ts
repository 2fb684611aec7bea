// What the operator is shown, by `sealpost status` and in the monthly mail.
import { and, asc, eq, lte } from 'drizzle-orm';
import { users } from '../../features/accounts/tables';
import { deliveries, isSend } from '../../features/deliveries/tables';
import { packages } from '../../features/packages/tables';
import type { Context } from '../../platform/context';
import { placeName } from '../../platform/off-site/place';
import { DAY, later } from '../../platform/time';
import { lastBackup } from '../backups/off-site/back-up';

export const COMING_DAYS = 30;

export const toTheMinute = (at: Date | string) =>
  `${new Date(at).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

export const comingSends = ({ db, clock }: Context) =>
  db
    .select({ owner: users.email, at: packages.nextDueAt })
    .from(packages)
    .innerJoin(users, eq(users.id, packages.ownerId))
    .where(lte(packages.nextDueAt, later(clock.now(), COMING_DAYS * DAY)))
    .orderBy(asc(packages.nextDueAt));

export const failedSends = ({ db }: Context) =>
  db
    .select({
      owner: users.email,
      to: deliveries.address,
      reason: deliveries.failReason,
      at: deliveries.createdAt,
    })
    .from(deliveries)
    .innerJoin(users, eq(users.id, deliveries.ownerId))
    .where(and(eq(deliveries.status, 'failed'), isSend))
    .orderBy(asc(deliveries.createdAt));

export async function backupStanding(context: Context): Promise<string> {
  const place = placeName(context.settings);
  if (!place)
    return 'No off-site backup is set, so Sealpost keeps no copy beyond this machine. “sealpost setup” sets one.';
  const last = await lastBackup(context);
  return last
    ? `The last backup, of ${toTheMinute(last.createdAt)}, is in ${place}. It passed a trial restore.`
    : `No backup has been made to ${place} yet.`;
}
