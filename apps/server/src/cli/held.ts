import { and, eq, lte, notInArray } from 'drizzle-orm';
import { users } from '../features/accounts/tables';
import type { Context } from '../platform/context';
import { awaitsSending, deliveries } from '../features/deliveries/tables';
import { endHold, heldSince } from '../platform/operations/hold';
import type { Say } from '../platform/operations/report';
import { packages } from '../features/packages/tables';
import { reports } from '../features/verification/tables';

const NOT_HELD = 'This vault is not held: deliveries go out as they fall due.';

/** What could go out on release, by owner, since only they know whether it should. */
async function waitingLines({ db, clock }: Context): Promise<string[]> {
  const owner = users.email;
  const overdue = await db
    .select({ owner, packageId: packages.id, at: packages.nextDueAt })
    .from(packages)
    .innerJoin(users, eq(users.id, packages.ownerId))
    .where(lte(packages.nextDueAt, clock.now()));
  const unsent = await db
    .selectDistinct({ owner, packageId: deliveries.packageId, at: deliveries.createdAt })
    .from(deliveries)
    .innerJoin(users, eq(users.id, deliveries.ownerId))
    .where(awaitsSending);
  const reported = await db
    .select({ owner, packageId: reports.packageId, at: reports.startedAt })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.ownerId))
    .innerJoin(packages, eq(packages.id, reports.packageId))
    .where(and(notInArray(reports.stage, ['rejected', 'cancelled']), eq(packages.state, 'active')));

  const kinds = { 'overdue since': overdue, 'mail unsent since': unsent, 'death reported on': reported };
  return Object.entries(kinds)
    .flatMap(([kind, rows]) =>
      rows.map((row) => `  ${row.owner}  package ${row.packageId}  ${kind} ${row.at?.toISOString()}`),
    )
    .sort();
}

export async function listHeld(context: Context, say: Say): Promise<void> {
  const since = await heldSince(context.db);
  if (!since) return say(NOT_HELD);
  say(
    `Deliveries are held. This vault was restored from a backup of ${since}, and knows of no cancel since then.`,
  );
  const lines = await waitingLines(context);
  say(lines.length > 0 ? 'Waiting:' : 'Nothing is overdue.');
  for (const line of lines) say(line);
  say('Owners can sign in meanwhile, to pause or cancel again. Then run “sealpost release”.');
}

export async function releaseHeld({ db }: Context, say: Say): Promise<void> {
  if (!(await heldSince(db))) return say(NOT_HELD);
  await endHold(db);
  say('Released. What is overdue goes out now, or as soon as a server is running.');
}
