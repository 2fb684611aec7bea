import type { ConditionGroup, ConditionNode } from '@sealpost/conditions';
import { isLive, isStanding, type PastProgress, routes } from '@sealpost/contract';
import { isAsSealed } from '../packages/binding';
import { fieldsOf } from '../packages/edits';
import { withRows } from '../vault/changes';
import type { Package } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import type { OldVault } from './old-vault';
import type { MoveRecord, PackageNote } from './record';

function withNewPeople(node: ConditionNode, newId: OldVault['newId']): ConditionNode {
  switch (node.kind) {
    case 'and':
    case 'or':
      return { ...node, children: node.children.map((child) => withNewPeople(child, newId)) };
    case 'age':
    case 'birthday':
    case 'birthdays': {
      // A draft's birthday may not be anyone's yet.
      const recipientId = node.params.recipientId && newId(node.params.recipientId);
      return { ...node, params: { ...node.params, recipientId } } as ConditionNode;
    }
    case 'death':
      return { ...node, params: { ...node.params, verifierIds: node.params.verifierIds.map(newId) } };
    case 'event':
      return { ...node, params: { ...node.params, confirmerIds: node.params.confirmerIds.map(newId) } };
    case 'now':
    case 'manual':
    case 'date':
    case 'recurring':
    case 'silence':
      return node;
  }
}

/** A report of death, a silence and an event that its owner could still stop all stay behind. */
const pastProgressOf = (old: OldVault, planned: Package): PastProgress => ({
  state: planned.state === 'active' ? 'paused' : planned.state,
  deleted: planned.deleted,
  createdAt: planned.createdAt,
  activatedAt: planned.activatedAt,
  evaluatedUntil: planned.evaluatedUntil,
  onceSent: planned.onceSent,
  manualAt: planned.manualAt,
  events: planned.events.flatMap(({ isMet, holdEndsAt, confirmedBy, ...event }) =>
    isMet && holdEndsAt ? { ...event, isMet, holdEndsAt, confirmedBy: old.newId(confirmedBy) } : [],
  ),
  occurrence: planned.occurrence,
  sentItemIds: planned.sentItemIds.map(old.newItemId),
});

/** With the deleted ones that Activity still names, oldest first. */
export const packagesIn = ({ contents }: OldVault): Package[] =>
  [...contents.packagesById.values()]
    .filter(({ deleted, occurrence }) => !deleted || occurrence > 0)
    .reverse();

export async function bringPackage(session: VaultSession, old: OldVault, planned: Package): Promise<void> {
  const { itemsById, packagesById } = session.contents;
  const id = old.newId(planned.id);
  if (packagesById.has(id)) return;
  const isHere = (itemId: string) => itemsById.get(itemId)?.uploaded === true;
  const ties = Object.entries(planned.ties ?? {}).map(([itemId, tie]) => [old.newItemId(itemId), tie]);
  const draft = {
    ...planned,
    conditionTree: withNewPeople(planned.conditionTree, old.newId) as ConditionGroup,
    itemIds: planned.itemIds.map(old.newItemId).filter(isHere),
    recipientIds: planned.recipientIds.map(old.newId),
    ties: Object.fromEntries(ties),
  };
  const body = {
    fields: fieldsOf(session, id, draft, planned.originId ?? planned.id),
    progress: pastProgressOf(old, planned),
  };
  session.apply(withRows('packages', [await session.call(routes.bringPackage, { params: { id }, body })]));
}

export function aboutPackages({ contents }: VaultSession, old: OldVault): MoveRecord['packageNotes'] {
  const reported = new Set(old.state.verifications.filter(isStanding).map(({ packageId }) => packageId));
  return old.contents.packages.flatMap((planned) => {
    const live = isLive(planned.state);
    const { sending = 0, delayed = 0, failed = 0 } = planned.unsent ?? {};
    const applies: Record<PackageNote, boolean> = {
      'was-paused': planned.state === 'paused',
      'not-as-sealed': !isAsSealed(old.masterKey, planned, old.contents.peopleById),
      'lost-items': live && planned.itemIds.some((id) => !contents.itemsById.has(old.newItemId(id))),
      'death-report':
        live && (planned.deathConfirmed || planned.silentAt !== null || reported.has(planned.id)),
      'event-held': live && planned.events.some(({ isMet }) => !isMet),
      unsent: sending + delayed + failed > 0,
    };
    return (Object.keys(applies) as PackageNote[])
      .filter((note) => applies[note])
      .map((note): [string, PackageNote] => [old.newId(planned.id), note]);
  });
}
