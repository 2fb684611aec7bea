import { MAX_PACKAGES, type PackageFields, Refusal } from '@sealpost/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import { withOwner } from '../accounts/owner-lock';
import { addressBookOf, checkContents } from './checks';
import { storeContents } from './contents';
import { packageFor, packageRow, type PackageTarget } from './rows';
import { packages } from './tables';

export const createDraft = (context: Context, target: PackageTarget, fields: PackageFields) =>
  withOwner(context, target.ownerId, async (tx) => {
    const { ownerId, id } = target;
    const now = context.clock.now();
    const created = await tx
      .insert(packages)
      .values({ ...fields, id, ownerId, revision: 1, state: 'draft', createdAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning({ id: packages.id });
    // The id is taken, so this refuses: as stale if the package is this owner's.
    if (created.length === 0) return packageRow(tx, await packageFor(tx, target));
    const kept = await tx.$count(packages, and(eq(packages.ownerId, ownerId), eq(packages.deleted, false)));
    if (kept > MAX_PACKAGES) throw new Refusal('package_limit');
    await checkContents(tx, ownerId, fields, await addressBookOf(tx, ownerId));
    await storeContents(tx, [{ ...fields, packageId: id }]);
    return packageRow(tx, target);
  });

/** A deleted package keeps its record for Activity. One that was never activated has no line there to name. */
export const forgetDeletedDrafts: Chore = {
  name: 'forget-deleted-drafts',
  async run({ db }) {
    await db.delete(packages).where(and(eq(packages.deleted, true), isNull(packages.activatedAt)));
  },
};
