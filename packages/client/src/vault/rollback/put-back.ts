// Makes the server hold what this device knew, through the owner's ordinary actions.
import { canMove, isLive, isRefusal, routes } from '@sealpost/contract';
import type { Contents, Package } from '../contents';
import { itemActions } from '../../items/actions';
import { packageActions, packageDraftSchema, type PackageDraft } from '../../packages/actions';
import { peopleActions } from '../../people/actions';
import { packagesSealedFor } from '../../people/outlook';
import { checked } from '../../typed-input';
import { VaultSession } from '../session';
import { compare, type Difference } from './compare';
import { versionsIn, type Kind } from './versions';

const ofKind = <Of extends Kind>(kind: Of, differences: Difference[]) =>
  differences.filter((difference) => difference.kind === kind) as Difference<Of>[];

const within = (ids: string[], allowed: string[]) => ids.every((id) => allowed.includes(id));

/**
 * The differences that can be put back. People and packages are saved one at a time, and each save seals what the
 * server holds for the rest. So one is left out if that would seal anything to an old address or a former recipient.
 */
export function restorable(differences: Difference[], contents: Contents): Difference[] {
  const knownPackages = new Map(ofKind('package', differences).map(({ id, known }) => [id, known]));
  const misdirected = ofKind('person', differences)
    .filter(({ known, now }) => known && (known.email !== now?.email || known.careOfId !== now?.careOfId))
    .map(({ id }) => id);
  const reaches = (recipientIds: string[], personId: string) =>
    recipientIds.some((id) => id === personId || contents.peopleById.get(id)?.careOfId === personId);

  function isSafeToSeal(sealed: Package, personId: string): boolean {
    if (misdirected.some((id) => id !== personId && reaches(sealed.recipientIds, id))) return false;
    if (!knownPackages.has(sealed.id)) return true;
    const known = knownPackages.get(sealed.id);
    // One that was deleted is deleted again before anything is sealed.
    if (!known) return true;
    if (!canMove(sealed.state, 'edit')) return false;
    return within(sealed.recipientIds, known.recipientIds) && within(sealed.itemIds, known.itemIds);
  }

  const canSave = (personId: string) =>
    packagesSealedFor(personId, contents).every((sealed) => isSafeToSeal(sealed, personId));

  return differences.filter((difference) => {
    if (difference.change === 'back' || difference.kind === 'trusted') return true;
    // A device keeps no copy of an item's content.
    if (difference.kind === 'item') return false;
    if (difference.kind === 'person') return canSave(difference.id);
    const now = contents.packagesById.get(difference.id);
    // The server keeps the id of a deleted package, and takes no change to it.
    if (now && !canMove(now.state, 'edit')) return false;
    if (!now || now.state === 'draft') return true;
    return misdirected.every((id) => !reaches(difference.known?.recipientIds ?? [], id) || canSave(id));
  });
}

/** A session that may seal: it takes the vault as the owner has just seen it, and stops if that goes back again. */
function workingCopyOf({ api, platform, masterKey, sealedVault }: VaultSession): VaultSession {
  const session = new VaultSession({ api, platform }, masterKey, sealedVault);
  session.watch.memory.set(compare(masterKey, new Map(), versionsIn(sealedVault)).learned);
  return session;
}

/** Starts no sending: a package that was lost comes back as a draft, and none is activated or resumed. */
export async function putBack(reviewed: VaultSession, differences: Difference[]): Promise<void> {
  const session = workingCopyOf(reviewed);
  const packages = packageActions(session);
  const people = peopleActions(session);
  const chosen = restorable(differences, session.contents);
  const returned = chosen.filter(({ change }) => change === 'back');
  const changed = chosen.filter(({ change }) => change !== 'back');
  const packageNow = (id: string) => session.contents.packagesById.get(id);

  const save = (now: Package, changes: Partial<PackageDraft>) =>
    packages.isAsSealed(now) ? packages.update(now, changes) : packages.sealAsShown({ ...now, ...changes });

  /** The row's next version then follows the known one too, which ends the alarm on every device. */
  const supersede = ({ key, accepted }: Difference) => session.watch.memory.set([[key, accepted]]);

  for (const { id } of ofKind('package', returned)) await packages.remove({ id });
  for (const { id, known } of ofKind('package', changed)) {
    let now = packageNow(id);
    if (!known || !now || !isLive(now.state)) continue;
    if (now.state === 'active' && known.state !== 'active') now = await packages.pause(now);
    if (now.manualAt && !known.approved) await packages.withdrawApproval(now);
  }

  for (const difference of ofKind('trusted', changed)) {
    if (!difference.known) continue;
    supersede(difference);
    const encTrusted = session.sealOwnerRecord('trusted', difference.id, difference.known.record);
    const user = await session.call(routes.updateAccount, { body: { encTrusted } });
    session.apply((sealedVault) => ({ ...sealedVault, user }));
  }

  const wantsCards = new Set(ofKind('package', differences).map(({ id, known }) => known?.keyCards && id));
  const carersFirst = ofKind('person', changed).sort((a, b) => +!a.known?.email - +!b.known?.email);
  for (const difference of carersFirst) {
    const { id, known } = difference;
    if (!known) continue;
    const now = session.contents.peopleById.get(id);
    if (!now) {
      supersede(difference);
      // Their packages and their key card go by this id.
      await people.add(known, id, known.printed);
      continue;
    }
    const wanted = { ...now, ...known };
    const sealedFor = packagesSealedFor(id, session.contents);
    const asWanted = new Map(session.contents.peopleById).set(id, wanted);
    // Where only the person's row went back, the envelopes are still the right ones.
    const needsNoSealing = sealedFor.some(
      (one) => !packages.isAsSealed(one) && packages.isAsSealed(one, asWanted),
    );
    // Otherwise they are sealed from the packages as they now are, which must not be without their key cards.
    for (const one of needsNoSealing ? [] : sealedFor) {
      if (wantsCards.has(one.id) && !one.keyCards) await save(one, { keyCards: true });
    }
    supersede(difference);
    const deputies = {
      appointments: known.appointments ?? [],
      settles: known.epoch !== now.epoch && !needsNoSealing,
    };
    await people.update(needsNoSealing ? wanted : now, { knownAs: undefined, ...known }, deputies);
  }

  // From here on one refusal, such as for a date that has passed, does not hold up the rest.
  const refusals: Error[] = [];
  const attempt = (saving: Promise<unknown>) =>
    saving.catch((error: unknown) => (isRefusal(error) ? refusals.push(error) : Promise.reject(error)));

  for (const difference of ofKind('package', changed)) {
    const { id, known } = difference;
    if (!known) continue;
    const { itemsById, peopleById } = session.contents;
    const draft = {
      specialDay: undefined,
      ...checked(packageDraftSchema, known),
      itemIds: known.itemIds.filter((itemId) => itemsById.has(itemId)),
      recipientIds: known.recipientIds.filter((personId) => peopleById.has(personId)),
    };
    supersede(difference);
    const now = packageNow(id);
    await attempt(now ? save(now, draft) : packages.create(draft, id, known.originId));
  }
  for (const { id } of ofKind('item', returned)) await attempt(itemActions(session).remove({ id }));
  for (const { id } of ofKind('person', returned)) await attempt(people.remove({ id }));
  if (refusals[0]) throw refusals[0];
}
