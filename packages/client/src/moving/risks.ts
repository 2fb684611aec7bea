import type { Risk } from '../packages/arrival';
import { peopleWith } from '../packages/planning/names';
import { remembered } from '../remembered';
import type { Contents, Package } from '../vault/contents';
import { type CopyStanding, sealedCopyStanding, vaultCopyStanding } from './marks';

/** Many packages ask about the same person. */
const standingsIn = remembered<Contents, Map<string, CopyStanding>>(() => new Map());

/** What would be lost with this server. Only an active package is in a sealed copy. */
export function copyRisks({ state, recipientIds }: Package, contents: Contents): Risk[] {
  if (state !== 'active') return [];
  const known = standingsIn(contents);
  const risks = peopleWith(recipientIds, contents.peopleById).flatMap((person): Risk[] => {
    const standing = known.get(person.id) ?? sealedCopyStanding(person, contents);
    known.set(person.id, standing);
    if (standing.is === 'current') return [];
    const isMissing = standing.is === 'missing';
    return [
      {
        key: `sealed-copy ${person.id}`,
        message: isMissing
          ? `${person.name} has no sealed copy, which would reach them even if this server closed.`
          : `What is planned for ${person.name} has changed since their sealed copy was made.`,
        fixLabel: isMissing ? 'Make a sealed copy' : 'Make a new one',
        fix: { kind: 'sealed-copy', personId: person.id },
      },
    ];
  });
  const whole = vaultCopyStanding(contents).is;
  if (whole === 'current') return risks;
  const message =
    whole === 'missing'
      ? 'You have no copy of your vault, so you could not take it to another server if this one closed.'
      : 'Your vault has changed since you last downloaded a copy of it.';
  return [
    ...risks,
    { key: 'vault-copy', message, fixLabel: 'Download everything', fix: { kind: 'vault-copy' } },
  ];
}
