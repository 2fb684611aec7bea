// Whether a copy is out of date. A mark is a digest of what the server stores anyway, so it gives nothing away.
import { birthdayPeopleIn, type ConditionNode } from '@sealpost/conditions';
import { canRunOut, isPlanner, type MadeCopy, type SealedVault } from '@sealpost/contract';
import { digestOf } from '@sealpost/sealing';
import { prospectsOf, turnDates } from '../copies/prospects';
import { birthDatesOf } from '../packages/outlook';
import { remembered } from '../remembered';
import type { Contents, Package, Person } from '../vault/contents';

type Rows = Pick<SealedVault, 'items' | 'people' | 'packages'>;

/** A database reorders keys, and a device's own changes reorder rows. */
const digestOfLines = (lines: unknown[][]) =>
  digestOf(
    lines
      .map((line) => JSON.stringify(line))
      .sort()
      .join('\n'),
  );

/** In parts, since damage and turns date a copy in one direction only: see `stillHolds`. */
function markOf(plan: unknown[][], items: Rows['items'], turns: string[] = []): string {
  const lacking = items.filter(({ damaged }) => damaged).map(itemLine);
  return [digestOfLines(plan), lacking.length > 0 ? digestOfLines(lacking) : '', ...turns].join('.');
}

/** A copy is no worse for what has been damaged since it was made, nor for a queue that has since run out. */
function stillHolds(madeMark: string, presentMark: string): boolean {
  const [madePlan, madeLacking, ...madeTurns] = madeMark.split('.');
  const [plan, lacking, ...turns] = presentMark.split('.');
  return (
    madePlan === plan &&
    (!madeLacking || madeLacking === lacking) &&
    turns.every((turn) => madeTurns.includes(turn))
  );
}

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
  markOf(
    [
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
    ],
    items,
  );

/** A queue's last turn and its day. Sends that go as planned move neither, but a day missed or added does. */
function lastTurnOf(planned: Package, people: Contents['peopleById']): string[] {
  const { id, state, activatedAt, occurrence } = planned;
  if (state !== 'active' || !activatedAt || !canRunOut(planned) || isPlanner(planned)) return [];
  const { latest } = prospectsOf(planned, birthDatesOf(people), new Date(activatedAt));
  const dates = turnDates(planned, latest);
  return dates.length > 0 ? [digestOfLines([[id, occurrence + dates.length, dates.at(-1)]]).slice(0, 8)] : [];
}

/** Of what is planned for one person. It still holds after time has passed, and sends have gone as planned. */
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
    theirs.flatMap(({ itemIds }) => itemIds.flatMap((id) => itemsById.get(id) ?? [])),
    theirs.flatMap((one) => lastTurnOf(one, peopleById)),
  );
}

export type CopyStanding = { is: 'missing' } | { is: 'current' | 'outdated'; madeAt: string };

const standingOf = (made: MadeCopy | null | undefined, mark: () => string): CopyStanding =>
  made
    ? { is: stillHolds(made.mark, mark()) ? 'current' : 'outdated', madeAt: made.madeAt }
    : { is: 'missing' };

export const vaultCopyStanding = remembered((contents: Contents) =>
  standingOf(contents.account.vaultCopy, () => vaultMarkOf(contents, contents.account.keys)),
);

export const sealedCopyStanding = ({ id, sealedCopy }: Person, contents: Contents) =>
  standingOf(sealedCopy, () => sealedMarkOf(id, contents));
