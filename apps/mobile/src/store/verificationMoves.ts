// "I'm alive", and the offer that follows it.
import type { OpenVault, Package, Person } from '@sealpost/client';
import { conditionsOfKind, formatList, updateCondition } from '@sealpost/conditions';
import { canMove } from '@sealpost/contract';
import { router } from 'expo-router';
import { confirm, toast } from '@/store/prompts';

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

async function offerToRemove(vault: OpenVault, reporter: Person): Promise<void> {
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
        ? [
            `Nobody else verifies ${formatList(alone.map((one) => `“${one.name}”`))}, so you will need to choose someone.`,
          ]
        : []),
    ].join(' '),
    confirmLabel: possible.length > 0 ? 'Remove' : 'Choose someone else',
    cancelLabel: 'Keep',
    danger: possible.length > 0,
  });
  if (!agreed) return;

  for (const { named, conditionTree } of possible) await vault.packages.update(named, { conditionTree });
  if (alone[0]) return router.push(`/package/${alone[0].id}/conditions`);
  await vault.people.update(reporter, { isVerifier: false });
  toast.success(`${name} is no longer a verifier.`);
}

/** Cancels every report first, so that nothing after it can leave one standing. */
export async function cancelDeathReports(vault: OpenVault): Promise<void> {
  const standing = vault.contents.verifications.filter(({ cancellable }) => cancellable);
  await vault.account.cancelDeathReports();

  // The last moment may have passed while the notice was on screen.
  const after = vault.contents.verifications;
  if (standing.some(({ id }) => after.some((report) => report.id === id && report.state === 'confirmed'))) {
    toast.error('A package had already been sent. You can revoke its links in Activity.', {
      label: 'Show',
      onPress: () => router.navigate('/activity'),
    });
  } else toast.success('The report is cancelled. We have told your verifiers.');

  for (const reporterId of new Set(standing.flatMap(({ confirmedBy }) => confirmedBy.slice(0, 1)))) {
    const reporter = vault.contents.peopleById.get(reporterId);
    if (reporter) await offerToRemove(vault, reporter);
  }
}
