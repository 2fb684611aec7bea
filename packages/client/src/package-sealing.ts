import { Refusal, type Sealing } from '@sealpost/contract';
import {
  keyCard,
  keyToText,
  randomKey,
  recipientSecret,
  sealLinkName,
  sealRecord,
  toFragment,
  wrapKey,
  wrapPackageKey,
  type Key,
} from '@sealpost/sealing';
import { courierKeyId, sealEnvelope } from '@sealpost/sealing/envelopes';
import { itemKeyOf, mailAddressOf, type Contents, type Package } from './contents';
import { pinnedCourierKey } from './courier-trust';
import { openPackageKeys, type PackageRecord } from './owner-records';
import type { VaultSession } from './vault-session';

const MS_BETWEEN_FRAMES = 12;

/** Hears what share of the sealing is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

export interface SealingOptions {
  /** Makes a new package key and link secret, so that nothing sealed before opens what is sealed now. */
  rotate?: boolean;
  /** The people as they will be, when a change to one of them is saved with this sealing. */
  people?: Contents['peopleById'];
  /** Sends the link here instead of to the recipient. */
  address?: string;
  onProgress?: OnProgress;
}

/** Maps in slices of time, so that the screen is drawn while hundreds of keys are wrapped. */
async function mapYielding<From, To>(
  all: From[],
  make: (from: From) => To | Promise<To>,
  onSlice: (done: number) => void,
): Promise<To[]> {
  const made: To[] = [];
  let sliceBegan = performance.now();
  for (const from of all) {
    made.push(await make(from));
    if (performance.now() - sliceBegan < MS_BETWEEN_FRAMES) continue;
    onSlice(made.length / all.length);
    await new Promise((resume) => setTimeout(resume));
    sliceBegan = performance.now();
  }
  return made;
}

function found<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new Refusal('stale');
  return value;
}

interface Link extends Pick<SealingOptions, 'address'> {
  recipientId: string;
  secret: Key;
  packageKey: Key;
  courierKey: string;
  people: Contents['peopleById'];
}

/** One recipient's way to a package key: its wrap under their secret, and the envelope that brings them that. */
export async function sealLink(
  masterKey: Key,
  { id: packageId, name, greeting, keyCards }: PackageRecord & Pick<Package, 'id'>,
  { recipientId, secret, packageKey, courierKey, people, address }: Link,
) {
  const person = found(people.get(recipientId));
  const card = keyCards ? keyCard(masterKey, recipientId) : undefined;
  const content = {
    address: address ?? found(mailAddressOf(person, people)),
    secret: toFragment(secret),
    name: person.name,
    greeting,
    careOfName: person.careOfId === null ? undefined : people.get(person.careOfId)?.name,
  };
  return {
    recipientId,
    address: content.address,
    wrappedPackageKey: wrapPackageKey(secret, packageId, packageKey, card),
    encName: sealLinkName(secret, packageId, name),
    envelope: await sealEnvelope(courierKey, { packageId, recipientId }, content),
  };
}

/** Makes all that a send needs, so that it can happen years after the owner last opened the app. */
export async function sealPackage(
  session: VaultSession,
  sealed: PackageRecord & Pick<Package, 'id' | 'wrappedKeys'>,
  { rotate, people = session.contents.peopleById, address, onProgress }: SealingOptions,
): Promise<Sealing> {
  const { masterKey } = session;
  const { id: packageId, wrappedKeys } = sealed;
  const courierKey = await pinnedCourierKey(session);
  const { packageKey, linkSecret } =
    rotate || wrappedKeys === null
      ? { packageKey: randomKey(), linkSecret: randomKey() }
      : openPackageKeys(masterKey, packageId, wrappedKeys);

  function wrapItem(itemId: string) {
    const itemKey = itemKeyOf(masterKey, found(session.contents.itemsById.get(itemId)));
    return { itemId, wrappedItemKey: wrapKey(packageKey, 'packaged-item-key', itemId, itemKey) };
  }

  function sealFor(recipientId: string) {
    const secret = recipientSecret(linkSecret, recipientId);
    return sealLink(masterKey, sealed, { recipientId, secret, packageKey, courierKey, people, address });
  }

  // An envelope costs far more than a wrap, so the envelopes take most of the bar.
  const items = await mapYielding(sealed.itemIds, wrapItem, (done) => onProgress?.(0.2 * done));
  const recipients = await mapYielding(sealed.recipientIds, sealFor, (done) =>
    onProgress?.(0.2 + 0.8 * done),
  );
  return {
    courierKeyId: courierKeyId(courierKey),
    wrappedKeys: sealRecord(masterKey, 'package-keys', packageId, {
      packageKey: keyToText(packageKey),
      linkSecret: keyToText(linkSecret),
    }),
    encNote: sealRecord(packageKey, 'package-note', packageId, sealed.note),
    items,
    recipients,
  };
}
