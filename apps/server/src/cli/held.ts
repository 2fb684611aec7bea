import { and, eq, inArray, lte, notInArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../features/accounts/tables';
import type { Context } from '../platform/context';
import { awaitsSending, deliveries, links } from '../features/deliveries/tables';
import { journalFolder } from '../platform/journal/files';
import { endHold, heldSince } from '../platform/operations/hold';
import { counted, type Say } from '../platform/operations/report';
import { packages } from '../features/packages/tables';
import { reports } from '../features/verification/tables';
import { replayJournal } from '../workflows/backups/replay';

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
      rows.map((row) => `${row.owner}  package ${row.packageId}  ${kind} ${row.at?.toISOString()}`),
    )
    .sort();
}

/** All that an owner may have stopped, if no journal says what they did. */
async function revivedLines({ db }: Context): Promise<string[]> {
  const theirs = (ownerId: PgColumn, where: SQL) => and(eq(ownerId, users.id), where);
  const hasLink = inArray(deliveries.id, db.select({ id: links.deliveryId }).from(links));
  const accounts = await db
    .select({
      email: users.email,
      active: db.$count(packages, theirs(packages.ownerId, eq(packages.state, 'active'))),
      linked: db.$count(deliveries, theirs(deliveries.ownerId, hasLink)),
    })
    .from(users)
    .orderBy(users.email);
  return accounts.map(
    ({ email, active, linked }) =>
      `${email}  the account, ${counted(active, 'active package')} and ${counted(linked, 'mailed link')}`,
  );
}

export async function listHeld(context: Context, say: Say): Promise<void> {
  const since = await heldSince(context.db);
  if (!since) return say(NOT_HELD);
  const sayList = (heading: string, lines: string[], ifNone: string) =>
    say(lines.length > 0 ? [heading, ...lines].join('\n  ') : ifNone);
  const { isComplete, done } = await replayJournal(context);
  const journal = journalFolder(context.settings);

  say(`Deliveries are held. This vault was restored from a backup of ${since}.`);
  if (isComplete || done.length > 0) {
    sayList(
      `Done again, from the journal in ${journal}:`,
      done,
      `The journal in ${journal} has nothing to do again.`,
    );
  }
  if (!isComplete) {
    say(
      `The journal in ${journal} is missing or damaged, or does not reach back to this backup. So any other pause, revoke, deletion, erasure, changed address, stop of mail or “I’m alive” since then is undone.`,
    );
    sayList('These are back as they were:', await revivedLines(context), 'It holds no account.');
  }
  sayList('Waiting:', await waitingLines(context), 'Nothing is overdue.');
  say('Owners can sign in meanwhile, to look at their packages. Then run “sealpost release”.');
}

export async function releaseHeld(context: Context, say: Say): Promise<void> {
  if (!(await heldSince(context.db))) return say(NOT_HELD);
  await replayJournal(context);
  await endHold(context.db);
  say('Released. What is overdue goes out now, or as soon as a server is running.');
}
