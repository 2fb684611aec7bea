// Each move asks its question first, and gives undefined if the owner says no.
import {
  beforeDeleting,
  beforePausing,
  beforeRequiringCards,
  beforeSaving,
  beforeSendingAtOnce,
  beforeSendNow,
  outcomeOf,
  peopleWith,
  sendsOnActivation,
  splitByRecipient,
  type MoveQuestion,
  type OpenVault,
  type Package,
  type PackageDraft,
  type SaveOptions,
} from '@sealpost/client';
import type { Reader } from '@sealpost/conditions';
import { isLive, isRefusal } from '@sealpost/contract';
import { confirm } from './prompts';

type OnProgress = SaveOptions['onProgress'];

/** The server has the last word on what sends at once, so its refusal is what raises the question. */
async function withConsent<Moved>(question: MoveQuestion, move: (sendAtOnce: boolean) => Promise<Moved>) {
  try {
    return await move(false);
  } catch (failure) {
    if (!isRefusal(failure, 'consent_needed')) throw failure;
    return (await confirm(question)) ? move(true) : undefined;
  }
}

/** A report of the owner's death stands on this package. */
export const isReported = ({ contents }: OpenVault, { id }: Package) =>
  contents.verifications.some(({ packageId, cancellable }) => packageId === id && cancellable);

/** Says what an edit would bring about, and has `save` make it if the owner agrees. */
async function withAgreement<Saved>(
  vault: OpenVault,
  seen: Package,
  changes: Partial<PackageDraft>,
  save: (sendAtOnce: boolean) => Promise<Saved>,
) {
  const edited = { ...seen, ...changes };
  const { peopleById } = vault.contents;
  const needCards = edited.recipientIds.filter((id) => !seen.keyCards || !seen.recipientIds.includes(id));
  if (isLive(seen.state) && edited.keyCards && needCards.length > 0) {
    if (!(await confirm(beforeRequiringCards([{ ...edited, recipientIds: needCards }], peopleById)))) return;
  }
  const outcome = outcomeOf(seen, { kind: 'edit', schedule: edited }, peopleById, vault.now());
  const question = beforeSaving(edited, outcome, isReported(vault, seen), peopleById);
  if (question && !(await confirm(question))) return;
  const isAgreed = Boolean(outcome.sentItemIds?.length);
  return withConsent(beforeSendingAtOnce('edit', [edited], peopleById), (sendAtOnce) =>
    save(sendAtOnce || isAgreed),
  );
}

export const savePackageEdit = (
  vault: OpenVault,
  seen: Package,
  changes: Partial<PackageDraft>,
  onProgress?: OnProgress,
) =>
  withAgreement(vault, seen, changes, (sendAtOnce) =>
    vault.packages.update(seen, changes, { sendAtOnce, onProgress }),
  );

export function splitPackage(vault: OpenVault, seen: Package, changes: Partial<PackageDraft>) {
  const whole = { ...seen, ...changes };
  const [kept = whole] = splitByRecipient(whole, peopleWith(whole.recipientIds, vault.contents.peopleById));
  return withAgreement(vault, seen, kept, (sendAtOnce) =>
    vault.packages.split(seen, changes, { sendAtOnce }),
  );
}

/** Asks once for all the drafts, then has them saved and seals them one by one. Says whether all are active. */
export async function activatePackages(
  vault: OpenVault,
  drafts: (PackageDraft & { id: string })[],
  keyCards: boolean,
  save: () => Promise<Package[]>,
  onProgress: OnProgress,
): Promise<boolean> {
  const { peopleById } = vault.contents;
  const immediate = drafts.filter((draft) => sendsOnActivation(draft, peopleById, vault.now()));
  if (keyCards && !(await confirm(beforeRequiringCards(drafts, peopleById)))) return false;
  if (immediate.length > 0 && !(await confirm(beforeSendingAtOnce('activate', immediate, peopleById)))) {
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

export const pausePackage = async (vault: OpenVault, seen: Package) =>
  (await confirm(beforePausing(seen, isReported(vault, seen)))) ? vault.packages.pause(seen) : undefined;

export const resumePackage = (vault: OpenVault, seen: Package) =>
  withConsent(beforeSendingAtOnce('resume', [seen], vault.contents.peopleById), (sendAtOnce) =>
    vault.packages.resume(seen, { sendAtOnce }),
  );

export async function sendPackageNow(vault: OpenVault, seen: Package, reader: Reader) {
  const { move, question } = beforeSendNow(seen, vault.contents, vault.now(), reader);
  if (!(await confirm(question))) return undefined;
  if (move === 'send-today') await vault.packages.sendToday(seen);
  else await vault.packages.approve(seen, { sendAtOnce: move === 'send' });
  return move;
}

export async function deletePackage(vault: OpenVault, seen: Package): Promise<boolean> {
  const holders = seen.occurrence > 0 ? await vault.deliveries.linkHolders({ packageId: seen.id }) : [];
  if (!(await confirm(beforeDeleting(seen, holders, vault.contents.peopleById)))) return false;
  await vault.packages.remove(seen);
  return true;
}
