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

function versionsOf<Row extends { id: string }>(versionOf: (row: Row) => Version, counts = (_: Row) => true) {
  return remembered((rows: Row[]) => {
    // One of the two would be checked and the other used.
    if (new Set(rows.map(({ id }) => id)).size < rows.length)
      throw new Error('The server sent two versions of one record.');
    return rows.filter(counts).map(versionOf);
  });
}

const ofPeople = versionsOf(ofPerson);
const ofPackages = versionsOf(ofPackage, ({ deleted }) => !deleted);
const ofItems = versionsOf(ofItem, ({ uploaded }) => uploaded);

/** Each refresh makes a new vault object, mostly of the same parts, so it is the parts that are remembered. */
const ofParts = remembered((user: User) =>
  remembered((people: PersonRow[]) =>
    remembered((packages: PackageRow[]) =>
      remembered((items: ItemRow[]): ReadonlyMap<string, Version> => {
        const byKey = new Map<string, Version>();
        for (const some of [[ofAccount(user)], ofPeople(people), ofPackages(packages), ofItems(items)])
          for (const one of some) byKey.set(one.key, one);
        return byKey;
      }),
    ),
  ),
);

/** By key. A deleted package does not count, nor does an unfinished upload, which the server may discard. */
export const versionsIn = ({ user, people, packages, items }: SealedVault) =>
  ofParts(user)(people)(packages)(items);
