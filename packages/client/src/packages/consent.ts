// Each move asks its question first, and gives undefined if the owner says no.
import type { Reader } from '@sealpost/conditions';
import { isLive, isRefusal } from '@sealpost/contract';
import type { OpenVault } from '../open-vault';
import type { Contents, Package } from '../vault/contents';
import type { PackageDraft } from './actions';
import { outcomeOf } from './outlook';
import { splitByRecipient } from './planning/handover';
import { peopleWith } from './planning/names';
import {
  beforeDeleting,
  beforePausing,
  beforeRequiringCards,
  beforeSaving,
  beforeSendingAtOnce,
  beforeSendNow,
  sendsOnActivation,
  type MoveQuestion,
} from './planning/questions';
import type { OnProgress } from './sealing';

/** A vault, and a way to put a yes-or-no question to its owner. */
export interface Asking {
  vault: OpenVault;
  confirm(question: MoveQuestion): Promise<boolean>;
}

/** The server has the last word on what sends at once, so its refusal is what raises the question. */
async function withConsent<Moved>(
  owner: Asking,
  question: MoveQuestion,
  move: (sendAtOnce: boolean) => Promise<Moved>,
) {
  try {
    return await move(false);
  } catch (failure) {
    if (!isRefusal(failure, 'consent_needed')) throw failure;
    return (await owner.confirm(question)) ? move(true) : undefined;
  }
}

/** A report of the owner's death stands on this package. */
export const isReported = ({ verifications }: Pick<Contents, 'verifications'>, { id }: Pick<Package, 'id'>) =>
  verifications.some(({ packageId, cancellable }) => packageId === id && cancellable);

/** Says what an edit would bring about, and has `save` make it if the owner agrees. */
async function withAgreement<Saved>(
  owner: Asking,
  seen: Package,
  changes: Partial<PackageDraft>,
  save: (sendAtOnce: boolean) => Promise<Saved>,
) {
  const { vault } = owner;
  const edited = { ...seen, ...changes };
  const { peopleById } = vault.contents;
  const needCards = edited.recipientIds.filter((id) => !seen.keyCards || !seen.recipientIds.includes(id));
  if (isLive(seen.state) && edited.keyCards && needCards.length > 0) {
    if (!(await owner.confirm(beforeRequiringCards([{ ...edited, recipientIds: needCards }], peopleById))))
      return;
  }
  const outcome = outcomeOf(seen, { kind: 'edit', schedule: edited }, peopleById, vault.now());
  const question = beforeSaving(edited, outcome, isReported(vault.contents, seen), vault.contents);
  if (question && !(await owner.confirm(question))) return;
  const isAgreed = Boolean(outcome.sentItemIds?.length);
  return withConsent(owner, beforeSendingAtOnce('edit', [edited], peopleById), (sendAtOnce) =>
    save(sendAtOnce || isAgreed),
  );
}

export const savePackageEdit = (
  owner: Asking,
  seen: Package,
  changes: Partial<PackageDraft>,
  onProgress?: OnProgress,
) =>
  withAgreement(owner, seen, changes, (sendAtOnce) =>
    owner.vault.packages.update(seen, changes, { sendAtOnce, onProgress }),
  );

export function splitPackage(owner: Asking, seen: Package, changes: Partial<PackageDraft>) {
  const { vault } = owner;
  const whole = { ...seen, ...changes };
  const [kept = whole] = splitByRecipient(
    whole,
    peopleWith(whole.recipientIds, vault.contents.peopleById),
    vault.now(),
  );
  return withAgreement(owner, seen, kept, (sendAtOnce) =>
    vault.packages.split(seen, changes, { sendAtOnce }),
  );
}

/** Asks once for all the drafts, then has them saved and seals them one by one. Says whether all are active. */
export async function activatePackages(
  owner: Asking,
  drafts: (PackageDraft & { id: string })[],
  keyCards: boolean,
  save: () => Promise<Package[]>,
  onProgress: OnProgress,
): Promise<boolean> {
  const { vault } = owner;
  const { peopleById } = vault.contents;
  const immediate = drafts.filter((draft) => sendsOnActivation(draft, peopleById, vault.now()));
  if (keyCards && !(await owner.confirm(beforeRequiringCards(drafts, peopleById)))) return false;
  if (
    immediate.length > 0 &&
    !(await owner.confirm(beforeSendingAtOnce('activate', immediate, peopleById)))
  ) {
    return false;
  }

  onProgress?.(0);
  const saved = (await save()).filter(({ state }) => state === 'draft');
  for (const [index, draft] of saved.entries()) {
    const isAsShown = draft.openingChosen && draft.keyCards === keyCards;
    const seen = isAsShown ? draft : await vault.packages.update(draft, { keyCards, openingChosen: true });
    await vault.packages.activate(seen, {
      sendAtOnce: immediate.some(({ id }) => id === seen.id),
      onProgress: (share) => onProgress?.((index + share) / saved.length),
    });
    onProgress?.((index + 1) / saved.length);
  }
  return true;
}

export const pausePackage = async (owner: Asking, seen: Package) =>
  (await owner.confirm(beforePausing(seen, isReported(owner.vault.contents, seen))))
    ? owner.vault.packages.pause(seen)
    : undefined;

export const resumePackage = (owner: Asking, seen: Package) =>
  withConsent(owner, beforeSendingAtOnce('resume', [seen], owner.vault.contents.peopleById), (sendAtOnce) =>
    owner.vault.packages.resume(seen, { sendAtOnce }),
  );

export async function sendPackageNow(owner: Asking, seen: Package, reader: Reader) {
  const { vault } = owner;
  const { move, question } = beforeSendNow(seen, vault.contents, vault.now(), reader);
  if (!(await owner.confirm(question))) return undefined;
  if (move === 'send-today') await vault.packages.sendToday(seen);
  else await vault.packages.approve(seen, { sendAtOnce: move === 'send' });
  return move;
}

export async function deletePackage(owner: Asking, seen: Package): Promise<boolean> {
  const { vault } = owner;
  const holders = seen.occurrence > 0 ? await vault.deliveries.linkHolders({ packageId: seen.id }) : [];
  if (!(await owner.confirm(beforeDeleting(seen, holders, vault.contents.peopleById)))) return false;
  await vault.packages.remove(seen);
  return true;
}
