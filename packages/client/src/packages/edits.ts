import { tiesOf, type PackageChange, type PackageFields } from '@sealpost/contract';
import type { Package } from '../vault/contents';
import type { PackageRecord } from '../vault/owner-records';
import { requireAsSealed } from './binding';
import { outcomeOf } from './outlook';
import { sealPackage, type SealingOptions } from './sealing';
import type { PackageDraft } from './actions';
import type { VaultSession } from '../vault/session';
import { apartFromNames } from '../events/names';

export function fieldsOf(
  session: VaultSession,
  id: string,
  draft: PackageDraft,
  originId = session.contents.packagesById.get(id)?.originId,
): PackageFields {
  const { repeatContents, name, note, greeting, itemIds, recipientIds, keyCards, openingChosen } = draft;
  const ties = tiesOf(draft);
  const { conditionTree, eventNames } = apartFromNames(draft.conditionTree);
  const record: PackageRecord = {
    eventNames,
    name,
    note,
    greeting,
    specialDay: draft.specialDay,
    itemIds,
    ties,
    recipientIds,
    keyCards,
    openingChosen,
    originId,
  };
  const encRecord = session.sealOwnerRecord('package', id, record);
  return { encRecord, conditionTree, itemIds, ties: ties ?? {}, recipientIds, repeatContents, keyCards };
}

/** The keys for the courier, if the change leaves the package able to go without its owner. */
export function sealingFor(
  session: VaultSession,
  seen: Package,
  change: PackageChange,
  options: SealingOptions,
  after = seen,
) {
  if (!outcomeOf(seen, change, session.contents.peopleById, session.now()).needsSealing) return undefined;
  requireAsSealed(session, seen);
  return sealPackage(session, after, options);
}

/** All that the server needs for an edit. */
export async function sealEdit(
  session: VaultSession,
  seen: Package,
  draft: PackageDraft,
  options: SealingOptions,
) {
  const fields = fieldsOf(session, seen.id, draft);
  const change = { kind: 'edit', schedule: draft } as const;
  // The draft keeps its events' names, and may be a whole package that still has the old record.
  const edited = { ...seen, ...fields, ...draft, encRecord: fields.encRecord };
  return {
    fields,
    sealing: await sealingFor(session, seen, change, options, edited),
  };
}
