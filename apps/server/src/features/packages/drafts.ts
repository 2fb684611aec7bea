import { MAX_PACKAGES, type PackageFields, Refusal, tiesOf } from '@sealpost/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import { addressBookOf, checkContents } from './checks';
import { storeContents } from './contents';
import { packageFor } from './rows';
import { packages } from './tables';

export async function createDrafts(
  tx: Transaction,
  ownerId: string,
  drafts: { id: string; fields: PackageFields }[],
  now: Date,
): Promise<void> {
  if (drafts.length === 0) return;
  const kept = await tx.$count(packages, and(eq(packages.ownerId, ownerId), eq(packages.deleted, false)));
  const book = await addressBookOf(tx, ownerId);
  for (const { id, fields } of drafts) {
    const created = await tx
      .insert(packages)
      .values({ ...fields, id, ownerId, revision: 1, state: 'draft', createdAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning({ id: packages.id });
    // The id is taken, so this refuses: as stale if the package is this owner's.
    if (created.length === 0) await packageFor(tx, { ownerId, id, revision: 0 });
    await checkContents(tx, ownerId, fields, book);
  }
  if (kept + drafts.length > MAX_PACKAGES) throw new Refusal('package_limit');
  await storeContents(
    tx,
    drafts.map(({ id, fields }) => ({ ...fields, ties: tiesOf(fields), packageId: id })),
  );
}

/** A deleted package keeps its record for Activity. One that was never activated has no line there to name. */
export const forgetDeletedDrafts: Chore = {
  name: 'forget-deleted-drafts',
  async run({ db }) {
    await db.delete(packages).where(and(eq(packages.deleted, true), isNull(packages.activatedAt)));
  },
};
