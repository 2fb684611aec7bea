// The rows that a device keeps track of, and how one version of a row is told from another.
import type { ItemRow, PackageRow, PersonRow, SealedVault, User } from '@sealpost/contract';
import { remembered } from '../../remembered';

/** Enough of a row to say what it was and to put it back. It is part of what a device stores. */
export type KeptRow =
  | { kind: 'trusted'; id: string; encRecord: string }
  | ({ kind: 'person' } & Pick<PersonRow, 'id' | 'encRecord' | 'birthDate' | 'timeZone' | 'isVerifier'>)
  | ({ kind: 'package'; approved: boolean } & Pick<
      PackageRow,
      'id' | 'encRecord' | 'state' | 'conditionTree' | 'repeatContents' | 'occurrence'
    >)
  | ({ kind: 'item' } & Pick<ItemRow, 'id' | 'versionId' | 'encTitle' | 'encMeta' | 'wrappedItemKey'>);

export type Kind = KeptRow['kind'];

export interface Version {
  key: string;
  /** Tells this version of the sealed record from every other. */
  mark: string;
  /**
   * Grows with changes that leave the record alone, such as a pause or a send. It is only the server's word, so a
   * fall can raise an alarm and a rise never quiets one.
   */
  progress: number;
  row: KeptRow;
}

export const keyOf = (kind: Kind, id: string) => `${kind}.${id}`;

/** 48 bits of a record's random nonce, which cannot be changed without breaking its seal. */
const markOf = (sealed: string) => sealed.slice(2, 10);

const version = (row: KeptRow, progress: number): Version => ({
  key: keyOf(row.kind, row.id),
  mark: row.kind === 'item' ? row.versionId : markOf(row.encRecord),
  progress,
  row,
});

const ofAccount = remembered(({ id, keys }: User) =>
  version({ kind: 'trusted', id, encRecord: keys?.encTrusted ?? '' }, 0),
);

const ofPerson = remembered(({ id, encRecord, birthDate, timeZone, isVerifier, revision }: PersonRow) =>
  version({ kind: 'person', id, encRecord, birthDate, timeZone, isVerifier }, revision),
);

const ofPackage = remembered((row: PackageRow) => {
  const { id, encRecord, state, conditionTree, repeatContents, occurrence } = row;
  const kept = { id, encRecord, state, conditionTree, repeatContents, occurrence };
  return version({ kind: 'package', ...kept, approved: row.manualAt !== null }, row.revision + occurrence);
});

const ofItem = remembered(({ id, versionId, encTitle, encMeta, wrappedItemKey, updatedAt }: ItemRow) =>
  version({ kind: 'item', id, versionId, encTitle, encMeta, wrappedItemKey }, Date.parse(updatedAt)),
);

/** By key. A deleted package does not count, nor does an unfinished upload, which the server may discard. */
export const versionsIn = remembered(({ user, people, packages, items }: SealedVault) => {
  // One of the two would be checked and the other used.
  if ([people, packages, items].some((rows) => new Set(rows.map(({ id }) => id)).size < rows.length)) {
    throw new Error('The server sent two versions of one record.');
  }
  const versions = [
    ofAccount(user),
    ...people.map(ofPerson),
    ...packages.filter(({ deleted }) => !deleted).map(ofPackage),
    ...items.filter(({ uploaded }) => uploaded).map(ofItem),
  ];
  return new Map(versions.map((one) => [one.key, one])) as ReadonlyMap<string, Version>;
});
