import { emailSchema, LIVE_STATES, type Plan } from '@sealpost/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { eraseAccount } from '../workflows/accounts/erase';
import { users } from '../features/accounts/tables';
import { forEachBlob } from '../platform/blobs/for-each-blob';
import { neededByBackups } from '../platform/blobs/needed-by-backups';
import type { Context } from '../platform/context';
import { items, itemVersions } from '../features/items/tables';
import { writeJournal } from '../platform/journal/journal';
import { placeName } from '../platform/off-site/place';
import { DAYS_KEPT } from '../workflows/backups/off-site/prune';
import { counted, progress, type Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { packages } from '../features/packages/tables';

async function accountOf({ db }: Context, typed: string) {
  const email = emailSchema.safeParse(typed).data ?? typed;
  const [owner] = await db.select().from(users).where(eq(users.email, email));
  if (!owner) throw new OperatorError(`No account has the address ${email}.`);
  return owner;
}

export async function showOrSetPlan(
  context: Context,
  { email, plan }: { email: string; plan?: Plan },
  say: Say,
) {
  const owner = await accountOf(context, email);
  if (!plan) return say(`${owner.email} is on the ${owner.plan} plan.`);
  await context.db.update(users).set({ plan }).where(eq(users.id, owner.id));
  say(`${owner.email} is now on the ${plan} plan.`);
}

export async function eraseByEmail(
  context: Context,
  { email, confirmed }: { email: string; confirmed: boolean },
  say: Say,
) {
  const { db } = context;
  const owner = await accountOf(context, email);
  const itemCount = await db.$count(items, eq(items.ownerId, owner.id));
  const waiting = await db.$count(
    packages,
    and(eq(packages.ownerId, owner.id), inArray(packages.state, LIVE_STATES)),
  );
  const loss = `${owner.email}, with ${counted(itemCount, 'item')}, ${counted(waiting, 'package')} still to be delivered, and every link`;
  if (!confirmed)
    throw new OperatorError(`This would erase ${loss}. It cannot be undone. Add --yes to go ahead.`);

  const blobs = await db
    .select({ key: itemVersions.blobKey })
    .from(itemVersions)
    .innerJoin(items, eq(items.id, itemVersions.itemId))
    .where(eq(items.ownerId, owner.id));
  await eraseAccount(context, owner.id, 'operator');
  // No server may be running to do the rest.
  await writeJournal(context);
  const isNeeded = await neededByBackups(context.settings);
  const [spared, unneeded] = partition(blobs, ({ key }) => isNeeded(key));
  const tell = progress(say);
  let removed = 0;
  await forEachBlob(unneeded, ({ key }) => {
    tell(`Removing blobs: ${removed++} of ${unneeded.length}`);
    return context.blobs.remove(key);
  });
  say(`Erased ${loss}.`);
  if (placeName(context.settings)) say(`It leaves the off-site backups after ${DAYS_KEPT} more daily ones.`);
  if (spared.length > 0) {
    say(
      `The daily backups still hold the account and name ${counted(spared.length, 'blob')} of it. A running server removes both within about a week.`,
    );
  }
}
