import { formatDay } from '@sealpost/conditions';
import { LIVE_STATES } from '@sealpost/contract';
import { and, eq, inArray, isNull, lte, min, notInArray, or, sql } from 'drizzle-orm';
import { findOwner } from '../../features/accounts/account';
import { lockOwners } from '../../features/accounts/owner-lock';
import type { Owner } from '../../features/accounts/tables';
import { among } from '../../platform/database/many-rows';
import type { Transaction } from '../../platform/context';
import type { Duty } from '../../platform/feature';
import { defineLivingOwnerMail } from '../../features/verification/living-owner-mail';
import { DAY, later } from '../../platform/time';
import { addressBookOf } from '../../features/packages/checks';
import { BATCH } from '../../features/packages/schedule';
import { addressChecks, packageRecipients, packages } from '../../features/packages/tables';

const isLivePackage = inArray(packages.state, LIVE_STATES);
/** Its next send has no date, or follows half a year in which nobody had a cause to notice an address. */
const isFarOff = or(
  isNull(packages.nextDueAt),
  sql`${packages.nextDueAt} > coalesce(${packages.evaluatedUntil}, ${packages.activatedAt}) + interval '183 days'`,
);
const aYearAfter = (now: Date) => later(now, 365 * DAY);

function askForCopy({ vaultCopy, timeZone }: Owner): string {
  const last = vaultCopy
    ? `You last downloaded your vault on ${formatDay(vaultCopy.madeAt, timeZone ?? 'UTC')}.`
    : 'You have never downloaded your vault.';
  return `Please make a new copy as well, since no server lasts for ever. ${last} Choose “Download everything” under Settings, and “Make a sealed copy” on the page of each person who has far to wait.`;
}

const addressCheckMail = defineLivingOwnerMail('address-check', async ({ db }, ownerId) => {
  const found = await db
    .selectDistinct({ id: packageRecipients.recipientId })
    .from(packageRecipients)
    .innerJoin(packages, eq(packages.id, packageRecipients.packageId))
    .where(and(eq(packages.ownerId, ownerId), isLivePackage, isFarOff));
  const book = await addressBookOf(db, ownerId);
  if (found.length === 0) return null;
  return {
    subject: 'Are these addresses still right?',
    blocks: [
      'You have packages waiting to be sent, and addresses change over the years. They will go to:',
      { list: [...new Set(found.flatMap(({ id }) => book.get(id)?.email ?? []))].sort() },
      'If one is out of date, change it under People, and check your verifiers’ addresses there too.',
      askForCopy(await findOwner(db, ownerId)),
    ],
  };
});

/** Starts the yearly check of an owner's addresses, unless it is already running. */
export async function watchAddresses(tx: Transaction, ownerId: string, now: Date): Promise<void> {
  await tx
    .insert(addressChecks)
    .values({ ownerId, dueAt: aYearAfter(now) })
    .onConflictDoNothing();
}

export const askToCheckAddresses: Duty = {
  name: 'check-addresses',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(addressChecks.dueAt) }).from(addressChecks);
    return row?.at ?? null;
  },
  run: (context) =>
    context.db.transaction(async (tx) => {
      const now = context.clock.now();
      const isDue = lte(addressChecks.dueAt, now);
      const found = await tx.select().from(addressChecks).where(isDue).limit(BATCH);
      await lockOwners(tx, found);
      const ids = found.map(({ ownerId }) => ownerId);
      const inBatch = and(isDue, among(addressChecks.ownerId, ids));
      const waiting = tx
        .select({ ownerId: packages.ownerId })
        .from(packages)
        .where(and(isLivePackage, among(packages.ownerId, ids)));
      await tx.delete(addressChecks).where(and(inBatch, notInArray(addressChecks.ownerId, waiting)));
      const due = await tx
        .update(addressChecks)
        .set({ dueAt: aYearAfter(now) })
        .where(inBatch)
        .returning();
      await addressCheckMail.queue(context, tx, due);
    }),
};
