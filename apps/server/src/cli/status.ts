import { formatSize } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { users } from '../features/accounts/tables';
import { packages } from '../features/packages/tables';
import type { Context } from '../platform/context';
import { counted, listed, type Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { closesOn } from '../workflows/hosting/closing';
import {
  backupStanding,
  COMING_DAYS,
  comingSends,
  failedSends,
  toTheMinute,
} from '../workflows/hosting/overview';
import { storageUsedBy } from '../workflows/usage';

async function accountLines({ db }: Context): Promise<string[]> {
  const { id, email, plan, lastActiveAt } = users;
  const active = db.$count(packages, and(eq(packages.ownerId, users.id), eq(packages.state, 'active')));
  const lines = [];
  for (const one of await db.select({ id, email, plan, lastActiveAt, active }).from(users).orderBy(email)) {
    const size = formatSize(await storageUsedBy(db, one.id));
    const seen = one.lastActiveAt.toISOString().slice(0, 10);
    lines.push(
      `${one.email}  ${one.plan} plan, ${size}, ${counted(one.active, 'active package')}, last here ${seen}`,
    );
  }
  return lines;
}

export async function showStatus(context: Context, say: Say): Promise<void> {
  const closing = await closesOn(context.db);
  say(
    `Sealpost at ${context.settings.publicUrl}${closing ? `, which has given notice of closing on ${closing}` : ''}`,
  );

  const accounts = await accountLines(context);
  say(`\nAccounts: ${accounts.length}`);
  for (const line of accounts) say(`        ${line}`);
  const coming = (await comingSends(context)).map(
    ({ owner, at }) => `${at && toTheMinute(at)}  from ${owner}`,
  );
  say(`\nDue within ${COMING_DAYS} days: ${coming.length}${listed(coming)}`);
  const failed = (await failedSends(context)).map(
    ({ owner, to, reason, at }) =>
      `${toTheMinute(at)}  from ${owner} to ${to}: ${reason?.replaceAll('_', ' ')}`,
  );
  say(`\nFailed deliveries: ${failed.length}${listed(failed)}`);
  say(`\n${await backupStanding(context)}\n`);

  const problems = await context.problems();
  for (const { what, advice } of problems) say(`PROBLEM  ${what}\n         ${advice}`);
  if (problems.length > 0) throw new OperatorError(`${counted(problems.length, 'problem')} to mend.`);
  say('The vault has no problem.');
}
