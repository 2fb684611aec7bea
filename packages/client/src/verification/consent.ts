// What the owner is offered once a report of their death is over.
import { conditionsOfKind, countOf, formatList, updateCondition } from '@sealpost/conditions';
import { canMove, deathStanding } from '@sealpost/contract';
import type { Asking } from '../packages/consent';
import type { Package, Person } from '../vault/contents';
import { quotedNames, reportersOf, whatHasGone } from './wording';

/** Each package that can still be edited and names this verifier, with its death condition as it would be without them. */
function withoutVerifier(packages: Package[], personId: string) {
  return packages.flatMap((named) => {
    const [death] = conditionsOfKind(named.conditionTree, 'death');
    if (!death?.params.verifierIds.includes(personId) || !canMove(named.state, 'edit')) return [];
    const verifierIds = death.params.verifierIds.filter((id) => id !== personId);
    const quorum = Math.min(death.params.quorum, verifierIds.length);
    const conditionTree = updateCondition(named.conditionTree, {
      ...death,
      params: { ...death.params, verifierIds, quorum },
    });
    return { named, conditionTree, quorum, needsFewer: quorum < death.params.quorum };
  });
}

/** Undefined if the owner keeps them. Otherwise the packages that have no other verifier, and so still name them. */
async function offerToRemove({ vault, confirm }: Asking, reporter: Person): Promise<Package[] | undefined> {
  const { name } = reporter;
  const edits = withoutVerifier(vault.contents.packages, reporter.id);
  const possible = edits.filter(({ quorum }) => quorum > 0);
  const alone = edits.filter(({ quorum }) => quorum === 0).map(({ named }) => named);
  if (edits.length === 0) return;

  const agreed = await confirm({
    title: `${possible.length > 0 ? 'Remove' : 'Replace'} ${name} as a verifier?`,
    message: [
      `${name} made this report, and could make another.`,
      ...possible
        .filter(({ needsFewer }) => needsFewer)
        .map(({ named, quorum }) => `“${named.name}” would then need only ${quorum} to confirm.`),
      ...(alone.length > 0
        ? [`Nobody else verifies ${quotedNames(alone)}, so you will need to choose someone.`]
        : []),
    ].join(' '),
    confirmLabel: possible.length > 0 ? 'Remove' : 'Choose someone else',
    cancelLabel: 'Keep',
    danger: possible.length > 0,
  });
  if (!agreed) return;

  for (const { named, conditionTree } of possible) await vault.packages.update(named, { conditionTree });
  if (alone.length === 0) await vault.people.update(reporter, { isVerifier: false });
  return alone;
}

/**
 * Offers to revoke what the reports sent, and to remove whoever made them. Says what was done, and gives a package
 * that needs another verifier. Until the first offer is answered, the reports await review on every device.
 */
export async function reviewDeathReports(owner: Asking): Promise<{ done: string[]; toEdit?: Package }> {
  const { vault } = owner;
  const { toReview } = deathStanding(vault.contents);
  if (toReview.length === 0) return { done: [] };
  const revocable = toReview.filter(({ liveLinks }) => liveLinks > 0);
  const links = countOf(
    revocable.reduce((sum, { liveLinks }) => sum + liveLinks, 0),
    'link',
  );
  const revoke =
    revocable.length > 0 &&
    (await owner.confirm({
      title: 'Revoke what has been sent?',
      message: `${whatHasGone(revocable, vault.contents)} Revoking ends ${links}, but cannot take back what has been read or saved.`,
      confirmLabel: 'Revoke',
      cancelLabel: 'Leave it',
      danger: true,
    }));
  await vault.account.reviewDeathReports(
    toReview.map(({ id }) => id),
    { revoke },
  );

  const removed: string[] = [];
  let toEdit: Package | undefined;
  for (const reporter of reportersOf(toReview, vault.contents)) {
    const alone = await offerToRemove(owner, reporter);
    if (alone?.length === 0) removed.push(reporter.name);
    toEdit ??= alone?.[0];
  }
  const done = revoke ? [`${links} revoked.`] : [];
  if (removed.length > 0)
    done.push(
      `${formatList(removed)} ${removed.length === 1 ? 'is no longer a verifier' : 'are no longer verifiers'}.`,
    );
  return { done, toEdit };
}
