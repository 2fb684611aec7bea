import { Refusal, type Sealing } from '@sealpost/contract';
import {
  courierKeyId,
  previewCard,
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
import { Unreachable } from '../http/api';
import { itemKeyOf, mailAddressOf, type Contents, type Package } from '../vault/contents';
import { pinnedCourierKey } from './courier-trust';
import type { PackageRecord } from '../vault/owner-records';
import { madeFor } from './binding';
import type { VaultSession } from '../vault/session';
import { mapYielding } from '../yielding';
import { deputyPartOf } from '../deputies/changes';
import { personSecrets } from '../people/secrets';
import { sealConfirmers } from '../events/sealing';

/** Hears what share of the sealing is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

export interface SealingOptions {
  /** The people as they will be, when a change to one of them is saved with this sealing. */
  people?: Contents['peopleById'];
  /** Makes a preview: the link goes to this address, and opens only with the preview's words. */
  previewTo?: string;
  onProgress?: OnProgress;
}

/** The web app fetches this code when it first seals, which needs the server anyway. */
export const envelopes = () =>
  import('@sealpost/sealing/envelopes').catch((cause: unknown) => Promise.reject(new Unreachable(cause)));

function found<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new Refusal('stale');
  return value;
}

interface Link extends Pick<SealingOptions, 'previewTo'> {
  recipientId: string;
  secret: Key;
  packageKey: Key;
  courierKey: string;
  people: Contents['peopleById'];
}

/** One recipient's way to a package key: its wrap under their secret, and the envelope that brings them that. */
export async function sealLink(
  masterKey: Key,
  { id: packageId, name, greeting, specialDay, keyCards }: PackageRecord & Pick<Package, 'id'>,
  { recipientId, secret, packageKey, courierKey, people, previewTo }: Link,
) {
  const person = found(people.get(recipientId));
  const ownCard = keyCards ? personSecrets(masterKey, person).card : undefined;
  const card = previewTo ? previewCard(masterKey, packageId) : ownCard;
  const content = {
    address: previewTo ?? found(mailAddressOf(person, people)),
    secret: toFragment(secret),
    name: person.name,
    greeting,
    knownAs: person.knownAs,
    specialDay,
    careOfName: person.careOfId === null ? undefined : people.get(person.careOfId)?.name,
    ...(previewTo ? { isPreview: true } : deputyPartOf(masterKey, person)),
  };
  return {
    recipientId,
    address: content.address,
    wrappedPackageKey: wrapPackageKey(secret, packageId, packageKey, card),
    encName: sealLinkName(secret, packageId, { name, knownAs: person.knownAs }),
    envelope: await (await envelopes()).sealEnvelope(courierKey, { packageId, recipientId }, content),
  };
}

/**
 * Makes all that a send needs, so that it can happen years after the owner last opened the app. The keys are new each
 * time, so nothing that was sealed before, for other people or without a card, opens what is sealed now.
 */
export async function sealPackage(
  session: VaultSession,
  sealed: PackageRecord & Pick<Package, 'id' | 'encRecord' | 'conditionTree'>,
  { people = session.contents.peopleById, previewTo, onProgress }: SealingOptions,
): Promise<Sealing> {
  const { masterKey } = session;
  const { id: packageId } = sealed;
  const courierKey = await pinnedCourierKey(session);
  const [packageKey, linkSecret] = [randomKey(), randomKey()];

  function wrapItem(itemId: string) {
    const itemKey = itemKeyOf(masterKey, found(session.contents.itemsById.get(itemId)));
    return { itemId, wrappedItemKey: wrapKey(packageKey, 'packaged-item-key', itemId, itemKey) };
  }

  function sealFor(recipientId: string) {
    const secret = recipientSecret(linkSecret, recipientId);
    return sealLink(masterKey, sealed, { recipientId, secret, packageKey, courierKey, people, previewTo });
  }

  // Loading is a long task of its own, so it is kept apart from the first envelope's.
  await envelopes();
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
      madeFor: madeFor(sealed, people),
    }),
    encNote: sealRecord(packageKey, 'package-note', packageId, sealed.note),
    items,
    recipients,
    confirmers: previewTo
      ? undefined
      : await sealConfirmers(sealed, {
          masterKey,
          courierKey,
          people,
          seal: (await envelopes()).sealEnvelope,
        }),
  };
}
