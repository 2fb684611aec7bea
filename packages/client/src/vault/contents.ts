import {
  addressOf,
  tiesOf,
  type ItemRow,
  type NewItem,
  type PackageRow,
  type PersonRow,
  type ServerInfo,
  type SealedVault,
  type Usage,
  type User,
  type Verification,
} from '@sealpost/contract';
import { plainSize, SealingError, unwrapKey, type Key } from '@sealpost/sealing';
import { openFirstLine } from '../items/first-lines';
import { openItemMeta, openItemTitle, type ItemMeta } from '../items/records';
import { openPackageRecord, openPersonRecord, type PackageRecord, type PersonRecord } from './owner-records';
import { remembered } from '../remembered';
import { withEventNames } from '../events/names';

export interface ItemDetails {
  readonly title: string;
  readonly meta: ItemMeta;
  readonly plainBytes: number;
  /** How a message begins. One that release 0.1.0 stored has none until it is opened. */
  readonly firstLine?: string;
}

export type Item = ItemRow & ItemDetails;
export type Person = PersonRow & PersonRecord;
export type Package = PackageRow &
  PackageRecord & {
    /** The server would send its items on other days than its owner's record says. */
    isRetied?: boolean;
  };

/** The decrypted vault. Whatever did not change keeps its identity from one value to the next. */
export interface Contents {
  account: User;
  server: ServerInfo;
  usage: Usage;
  /** Newest first. */
  items: Item[];
  /** By name. */
  people: Person[];
  /** Newest first, without the deleted ones. */
  packages: Package[];
  verifications: Verification[];
  itemsById: ReadonlyMap<string, Item>;
  peopleById: ReadonlyMap<string, Person>;
  /** With the deleted ones, which Activity still names. */
  packagesById: ReadonlyMap<string, Package>;
}

const UNREADABLE = 'Cannot be decrypted';

/** One damaged row must not shut the owner out of all the others. */
function orIfDamaged<T>(open: () => T, damaged: T): T {
  try {
    return open();
  } catch (error) {
    if (error instanceof SealingError) return damaged;
    throw error;
  }
}

export const itemKeyOf = (masterKey: Key, item: Pick<NewItem, 'id' | 'wrappedItemKey'>): Key =>
  unwrapKey(masterKey, 'item-key', item.id, item.wrappedItemKey);

/** A title that an item has, or once had. */
export const titleOf = (
  masterKey: Key,
  item: Pick<NewItem, 'id' | 'wrappedItemKey'>,
  encTitle: string,
): string =>
  orIfDamaged(() => openItemTitle(itemKeyOf(masterKey, item), { id: item.id, encTitle }), UNREADABLE);

/** Decrypts on first use, so that unlocking costs only the rows on screen. */
export function openItem<Row extends NewItem>(masterKey: Key, row: Row): Row & ItemDetails {
  let title: string | undefined;
  let meta: ItemMeta | undefined;
  let firstLine: string | undefined;
  const details: ItemDetails = {
    plainBytes: plainSize(row.sizeBytes),
    get title() {
      return (title ??= titleOf(masterKey, row, row.encTitle));
    },
    get firstLine() {
      if (!row.encFirstLine) return undefined;
      return (firstLine ??= orIfDamaged(() => openFirstLine(itemKeyOf(masterKey, row), row), undefined));
    },
    get meta() {
      return (meta ??= orIfDamaged(() => openItemMeta(itemKeyOf(masterKey, row), row), {
        fileName: '',
        mimeType: '',
      }));
    },
  };
  return Object.assign(details, row);
}

const openPerson = (masterKey: Key, row: PersonRow): Person => ({
  ...row,
  ...orIfDamaged(() => openPersonRecord(masterKey, row.id, row.encRecord), {
    name: UNREADABLE,
    email: null,
    careOfId: null,
  }),
});

function openPackage(masterKey: Key, row: PackageRow): Package {
  const record = orIfDamaged(() => openPackageRecord(masterKey, row.id, row.encRecord), {
    name: UNREADABLE,
    note: '',
    greeting: '',
    itemIds: [],
    recipientIds: [],
    keyCards: true,
  });
  // The server may drop what was deleted from these lists, but it cannot add to them.
  const stillIn = (kept: string[]) => Set.prototype.has.bind(new Set(kept));
  const itemIds = record.itemIds.filter(stillIn(row.itemIds));
  const repeatContents = record.ties ? 'planned' : row.repeatContents;
  const ties = tiesOf({ itemIds, repeatContents, ties: record.ties });
  return {
    ...row,
    ...record,
    conditionTree: withEventNames(row.conditionTree, record.eventNames),
    itemIds,
    repeatContents,
    ties,
    isRetied: repeatContents !== row.repeatContents || itemIds.some((id) => ties?.[id] !== row.ties?.[id]),
    recipientIds: record.recipientIds.filter(stillIn(row.recipientIds)),
  };
}

const newestFirst = (a: { createdAt: string }, b: { createdAt: string }) =>
  Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
const collator = new Intl.Collator();
const byName = (a: Person, b: Person) => collator.compare(a.name, b.name);

function listed<Row extends object, Opened extends { id: string }>(
  open: (row: Row) => Opened,
  order: (a: Opened, b: Opened) => number,
  isShown: (opened: Opened) => boolean = () => true,
) {
  const openOnce = remembered(open);
  return remembered((rows: Row[]) => {
    const all = rows.map(openOnce).reverse().sort(order);
    return { list: all.filter(isShown), byId: new Map(all.map((one) => [one.id, one])) };
  });
}

/** Gives a function that decrypts a sealed vault, opening only the rows that it has not seen before. */
export function contentsReader(masterKey: Key): (sealedVault: SealedVault) => Contents {
  const readItems = listed((row: ItemRow): Item => openItem(masterKey, row), newestFirst);
  const readPeople = listed((row: PersonRow) => openPerson(masterKey, row), byName);
  const readPackages = listed(
    (row: PackageRow) => openPackage(masterKey, row),
    newestFirst,
    ({ deleted }) => !deleted,
  );

  return remembered((sealedVault: SealedVault) => {
    const items = readItems(sealedVault.items);
    const people = readPeople(sealedVault.people);
    const packages = readPackages(sealedVault.packages);
    return {
      account: sealedVault.user,
      server: sealedVault.server,
      usage: {
        storageBytes: sealedVault.user.storageUsedBytes,
        items: items.list.length,
        people: people.list.length,
      },
      items: items.list,
      people: people.list,
      packages: packages.list,
      verifications: sealedVault.verifications,
      itemsById: items.byId,
      peopleById: people.byId,
      packagesById: packages.byId,
    };
  });
}

/** Where a person's mail goes, by the owner's own records. */
export const mailAddressOf = (person: Person, people: Contents['peopleById']): string | null =>
  addressOf(person, (id) => people.get(id));
