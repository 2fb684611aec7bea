// Whether a copy is out of date. A mark is a digest of what the server stores anyway, so it gives nothing away.
import { birthdayPeopleIn, type ConditionNode } from '@sealpost/conditions';
import type { MadeCopy, SealedVault } from '@sealpost/contract';
import { digestOf } from '@sealpost/sealing';
import { remembered } from '../remembered';
import type { Contents, Person } from '../vault/contents';

type Rows = Pick<SealedVault, 'items' | 'people' | 'packages'>;

/** A database reorders keys, and a device's own changes reorder rows. */
const markOf = (lines: unknown[][]) =>
  digestOf(
    lines
      .map((line) => JSON.stringify(line))
      .sort()
      .join('\n'),
  );

const treeLine = ({ kind, params, children }: ConditionNode): unknown[] => [
  kind,
  Object.entries(params)
    .filter(([key, value]) => key !== 'name' && value !== undefined)
    .sort(([a], [b]) => (a < b ? -1 : 1)),
  children.map(treeLine),
];

const itemLine = ({ versionId, encTitle }: Rows['items'][number]) => [versionId, encTitle];

/** A send that uses something up counts, since a move from an older copy would send it again. A plain repeat's does not. */
export const vaultMarkOf = ({ items, people, packages }: Rows, keys: SealedVault['user']['keys']) =>
  markOf([
    [keys?.wrappedMasterKey, keys?.recoveryWrappedMasterKey],
    ...items.filter(({ uploaded }) => uploaded).map(itemLine),
    ...people.map(({ encRecord, addressChanges = [] }) => [
      encRecord,
      addressChanges.map(({ stage }) => stage),
    ]),
    ...packages
      .filter(({ deleted }) => !deleted)
      .map((one) => [
        one.encRecord,
        one.state,
        one.onceSent,
        one.manualAt,
        one.sentItemIds.length,
        one.events,
      ]),
  ]);

/** Of what is planned for one person. Time passing, and sends going as planned, leave it as it is. */
export function sealedMarkOf(personId: string, { packages, itemsById, peopleById }: Contents): string {
  const theirs = packages.filter(
    ({ state, recipientIds }) =>
      (state === 'active' || state === 'delivered') && recipientIds.includes(personId),
  );
  return markOf(
    theirs.map((one) => [
      one.encRecord,
      treeLine(one.conditionTree),
      one.manualAt,
      one.itemIds.map((id) => itemsById.get(id)).map((item) => item && itemLine(item)),
      birthdayPeopleIn(one.conditionTree).map((id) => peopleById.get(id)?.birthDate),
    ]),
  );
}

export type CopyStanding = { is: 'missing' } | { is: 'current' | 'outdated'; madeAt: string };

const standingOf = (made: MadeCopy | null | undefined, mark: () => string): CopyStanding =>
  made ? { is: made.mark === mark() ? 'current' : 'outdated', madeAt: made.madeAt } : { is: 'missing' };

export const vaultCopyStanding = remembered((contents: Contents) =>
  standingOf(contents.account.vaultCopy, () => vaultMarkOf(contents, contents.account.keys)),
);

export const sealedCopyStanding = ({ id, sealedCopy }: Person, contents: Contents) =>
  standingOf(sealedCopy, () => sealedMarkOf(id, contents));
