// Every step finds what an earlier try has done and leaves it, so a move can be cut short anywhere and run again.
import { countOf } from '@sealpost/conditions';
import { formatSize, limitPassed, PLAN_LIMITS, planNames, Refusal, routes } from '@sealpost/contract';
import type { Item } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import { bringHistory } from './bring-history';
import { bringItems, type Transfer } from './bring-items';
import { aboutPackages, bringPackage, packagesIn } from './bring-packages';
import { aboutPeople, bringPeople } from './bring-people';
import { carrySealedCopies } from './made-copies';
import type { OldVault } from './old-vault';
import { moveRecordOf, sealMoveRecord } from './record';

export interface BringInOptions extends Transfer {
  /** Items of the copy that cannot be read, and that the owner has agreed to go on without. */
  without?: Pick<Item, 'id'>[];
  onProgress?(step: 'items' | 'plans', share: number): void;
}

const refused = (message: string) => new Refusal('vault_in_use', {}, message);

/** Whether this vault has already arrived. Throws if the account cannot take it. */
export function hasArrived(session: VaultSession, { manifest, newId }: OldVault): boolean {
  const { account, people, packages } = session.contents;
  if (manifest.accountId === account.id)
    throw refused(
      'This is a copy of the vault that you are in. Bring it into a new account, here or on another server.',
    );
  const isInUse = people.length + packages.length > 0;
  if (account.move?.id !== newId(manifest.accountId)) {
    if (isInUse) throw new Refusal('vault_in_use');
    return false;
  }
  if (account.move.stage !== 'arriving') return true;
  // What has arrived says how far each package had got, and another copy may say otherwise.
  if (isInUse && moveRecordOf(session)?.copyId !== manifest.id)
    throw refused('Part of another copy of this vault has already arrived. Choose that same copy to finish.');
  return false;
}

/** Throws the refusal that the plan would meet before the end. */
export function requireRoom({ contents }: VaultSession, old: OldVault, items: Item[]): void {
  const { account, usage, itemsById, peopleById } = contents;
  const newItems = items.filter(({ id }) => !itemsById.has(old.newItemId(id)));
  const more = {
    items: newItems.length,
    storageBytes: newItems.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    people: old.contents.people.filter(({ id }) => !peopleById.has(old.newId(id))).length,
  };
  const limit = limitPassed(account.plan, usage, more);
  if (!limit) return;
  const what = limit === 'item_limit' ? 'items' : limit === 'people_limit' ? 'people' : 'storageBytes';
  const say = (amount: number) =>
    what === 'storageBytes'
      ? formatSize(amount)
      : what === 'items'
        ? countOf(amount, 'item')
        : `${amount} people`;
  throw new Refusal(
    limit,
    {},
    `This vault needs room for ${say(usage[what] + more[what])}, and the ${planNames[account.plan]} plan holds ${say(PLAN_LIMITS[account.plan][what])}.`,
  );
}

/** An item that the owner has deleted since an earlier try stays deleted. */
async function itemsWanted(session: VaultSession, old: OldVault, without: Pick<Item, 'id'>[]) {
  const { proofs } = await session.call(routes.listDeletionProofs, {});
  const unwanted = new Set([...proofs.map(({ id }) => id), ...without.map(({ id }) => old.newItemId(id))]);
  return old.items.filter(({ id }) => !unwanted.has(old.newItemId(id)));
}

async function bringPlans(session: VaultSession, old: OldVault, { signal, onProgress }: BringInOptions) {
  const packages = packagesIn(old);
  const steps = old.contents.people.length + 2 * packages.length + 1;
  let done = 0;
  function step() {
    if (signal.aborted) throw new Error('The move was stopped.');
    onProgress?.('plans', Math.min(1, ++done / steps));
  }
  await bringPeople(session, old, step);
  for (const planned of packages) {
    await bringPackage(session, old, planned);
    step();
  }
  await bringHistory(session, old, step);
  await carrySealedCopies(session, old);
  const { months, awayUntil } = old.state.checkIns;
  const isAway = awayUntil !== null && new Date(awayUntil) > session.now();
  await session.call(routes.setCheckIns, { body: { months, ...(isAway && { awayUntil }) } });
}

/** Gives the items that the copy turns out not to hold whole. If there are any, it has stopped before the people. */
export async function bringIn(
  session: VaultSession,
  old: OldVault,
  options: BringInOptions,
): Promise<Item[]> {
  const { without = [], onProgress } = options;
  await session.refresh();
  if (hasArrived(session, old)) return [];
  const wanted = await itemsWanted(session, old, without);
  requireRoom(session, old, wanted);

  const id = old.newId(old.manifest.accountId);
  const source = { copyId: old.manifest.id, madeAt: old.manifest.madeAt };
  await session.call(routes.saveMove, {
    body: { id, stage: 'arriving', encRecord: sealMoveRecord(session, source) },
  });
  await session.refresh();
  const unreadable = await bringItems(session, old, wanted, options, (share) => onProgress?.('items', share));
  if (unreadable.length > 0) return unreadable;
  for (const item of without) {
    const begun = session.contents.itemsById.get(old.newItemId(item.id));
    if (begun?.uploaded === false) await session.call(routes.deleteItem, { params: { id: begun.id } });
  }
  await session.refresh();
  await bringPlans(session, old, options);

  const encRecord = sealMoveRecord(session, {
    ...source,
    ...aboutPeople(old),
    packageNotes: aboutPackages(session, old),
    lostTitles: old.contents.items
      .filter((item) => !session.contents.itemsById.has(old.newItemId(item.id)))
      .map(({ title }) => title),
  });
  const dates = {
    items: old.items.map((item) => ({ id: old.newItemId(item.id), createdAt: item.createdAt })),
    people: old.contents.people.map((person) => ({
      id: old.newId(person.id),
      createdAt: person.createdAt,
      checkedAt: person.checkedAt ?? null,
    })),
  };
  await session.call(routes.saveMove, { body: { id, stage: 'review', encRecord, dates } });
  await session.refresh();
  return [];
}
