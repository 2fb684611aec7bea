import { type ConditionTree, findProblems, peopleIn } from '@sealpost/conditions';
import {
  addressOf,
  confirmersOf,
  factsAt,
  type Outcome,
  Refusal,
  type RefusalDetails,
  type Sealing,
} from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { among } from '../../platform/database/many-rows';
import type { Database } from '../../platform/context';
import { isUploaded, items, itemVersions } from '../items/tables';
import { people } from '../people/tables';
import type { ItemsAndRecipients, WholePackage } from './contents';
import type { PackageOutline } from './rows';

type Problems = NonNullable<RefusalDetails['problems']>;

/** An owner's people by id, each with the address that their mail goes to. */
export async function addressBookOf(db: Database, ownerId: string) {
  const rows = await db
    .select({ id: people.id, email: people.email, careOfId: people.careOfId, birthDate: people.birthDate })
    .from(people)
    .where(eq(people.ownerId, ownerId));
  const byId = new Map(rows.map((row) => [row.id, row]));
  return new Map(rows.map((row) => [row.id, { ...row, email: addressOf(row, (id) => byId.get(id)) ?? '' }]));
}

export type AddressBook = Awaited<ReturnType<typeof addressBookOf>>;

export const birthDatesIn = (book: AddressBook) =>
  Object.fromEntries([...book.values()].map(({ id, birthDate }) => [id, birthDate]));

/** Refuses items and people that are not this owner's, and gives what else would stop these contents being sent. */
export async function checkContents(
  db: Database,
  ownerId: string,
  { itemIds, recipientIds }: ItemsAndRecipients,
  book: AddressBook,
): Promise<Problems> {
  const found = await db
    .select({ uploaded: isUploaded })
    .from(items)
    .innerJoin(itemVersions, eq(itemVersions.id, items.versionId))
    .where(and(eq(items.ownerId, ownerId), among(items.id, itemIds)));
  if (found.length < itemIds.length || !recipientIds.every((id) => book.has(id))) {
    throw new Refusal('not_found', {}, 'An item or person in this package no longer exists.');
  }
  const faults = {
    'no-items': itemIds.length === 0,
    'no-recipients': recipientIds.length === 0,
    'upload-unfinished': found.some(({ uploaded }) => !uploaded),
  };
  return Object.entries(faults).flatMap(([code, applies]) => (applies ? [{ code }] : []));
}

/** The errors in a package's tree. `savedTree` is the one before this change, if the package had been activated. */
export function treeErrors(
  row: PackageOutline,
  savedTree: ConditionTree | undefined,
  book: AddressBook,
  now: Date,
): Problems {
  return findProblems(row.conditionTree, {
    now,
    people: peopleIn(row.conditionTree).flatMap((id) => book.get(id) ?? []),
    recipientIds: [],
    saved: savedTree && { tree: savedTree, facts: factsAt(row, {}, now) },
  })
    .filter(({ severity }) => severity === 'error')
    .map(({ code, nodeId, personId }) => ({ code, nodeId, personId }));
}

export function requireReady(packageId: string, problems: Problems): void {
  if (problems.length > 0) throw new Refusal('not_ready', { problems, packageIds: [packageId] });
}

export function requireCourierKey(
  { courierKeyId }: Pick<Sealing, 'courierKeyId'>,
  presentKeyId: string | null,
): void {
  if (!presentKeyId)
    throw new Refusal('unavailable', {}, 'The server’s courier is away just now. Please try again later.');
  if (courierKeyId !== presentKeyId) throw new Refusal('courier_changed');
}

export function sameIds(listed: string[], expected: string[]): boolean {
  const distinct = new Set(listed);
  return listed.length === expected.length && expected.every((id) => distinct.has(id));
}

/** A sealing that misses anything would fail only years later, with nobody there to mend it. */
export function requireWholeSealing(
  packageId: string,
  sealing: Sealing,
  { itemIds, recipientIds }: ItemsAndRecipients,
  addressFor: (recipientId: string) => string | undefined,
): void {
  const whole =
    sameIds(
      sealing.items.map(({ itemId }) => itemId),
      itemIds,
    ) &&
    sameIds(
      sealing.recipients.map(({ recipientId }) => recipientId),
      recipientIds,
    ) &&
    sealing.recipients.every(({ recipientId, address }) => address === addressFor(recipientId));
  if (!whole) throw new Refusal('stale', { packageIds: [packageId] });
}

/** An event whose confirmer has no envelope could never be confirmed. */
export function requireConfirmers(
  { confirmers = [] }: Sealing,
  row: PackageOutline,
  book: AddressBook,
): void {
  const whole =
    sameIds(
      confirmers.map(({ personId }) => personId),
      confirmersOf(row),
    ) && confirmers.every(({ personId, address }) => address === book.get(personId)?.email);
  if (!whole) throw new Refusal('stale', { packageIds: [row.id] });
}

/** Refuses a change that sends one of these packages at once, unless the owner has agreed to that. */
export function requireConsent(outcomes: Outcome<WholePackage>[], given: boolean): void {
  const packageIds = outcomes.filter(({ sentItemIds }) => sentItemIds?.length).map(({ after }) => after.id);
  if (!given && packageIds.length > 0) throw new Refusal('consent_needed', { packageIds });
}
