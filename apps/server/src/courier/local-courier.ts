import { addressKey, keyFromText, openWard, parseFragment, SealingError, type Key } from '@sealpost/sealing';
import { loadCourierKey } from '@sealpost/sealing/envelopes';
import type { Mailer } from '../platform/mail/mailer';
import { layOut, type LetterContent } from '../platform/mail/layout';
import type { ConfirmerOrder, Courier, CourierResult, DeputyOrder, Order } from '../platform/mail/courier';
import { destinationOf } from './addresses';
import { type Deputation, deputyLetter } from './deputy-letter';
import { linkLetter } from './link-letter';
import type { AddressMemory } from './memory';
import openEnvelope from './open-envelope';
import { confirmerLetter } from './confirmer-letter';

export { generateCourierKey as newCourierKeyFile } from '@sealpost/sealing/envelopes';

export interface CourierParts {
  /** The text of the key file, or null if it is missing. */
  keyFile: string | null;
  mail: Mailer;
  /** Where links lead. It is the courier's own setting, never taken from an order. */
  publicUrl: string;
  bounces: Courier['bounces'];
  /** Where envelopes are opened, if not on this thread. */
  open?: typeof openEnvelope;
  /** Only a courier that runs apart has one: inside the vault's process it would guard against nobody. */
  memory?: AddressMemory;
}

type Written = LetterContent | 'held' | 'unusable';

function wardNamesIn(secret: Key, wards: DeputyOrder['appointments'][number]['wards']) {
  return wards.flatMap(({ personId, encWard }) => {
    try {
      return [[personId, openWard(secret, personId, encWard).name] as const];
    } catch (error) {
      if (error instanceof SealingError) return [];
      throw error;
    }
  });
}

/** Rejects if the key file is not a courier key. */
export async function localCourier(parts: CourierParts): Promise<Courier> {
  const { keyFile, mail, memory, open = openEnvelope } = parts;
  const key = keyFile === null ? null : await loadCourierKey(keyFile);

  async function toRecipient(order: Order): Promise<Written> {
    const { packageId, recipientId, envelope } = order;
    if (keyFile === null || order.courierKeyId !== key?.keyId) return 'held';
    const content = await open({ packageId, recipientId, envelope, keyFile });
    if (!content) return 'unusable';
    const to = destinationOf(recipientId, content, content.addressKeys?.map(keyFromText) ?? [], order.change);
    if (to.address !== order.address) return 'unusable';
    if (memory && !content.isPreview && !(await memory.admits(recipientId, to))) return 'unusable';
    return linkLetter(order, content, to, parts.publicUrl);
  }

  /** Each secret in the link has earned its place there by itself. */
  async function toDeputy(order: DeputyOrder): Promise<Written> {
    const readable = order.appointments.filter(({ courierKeyId }) => courierKeyId === key?.keyId);
    if (keyFile === null || readable.length === 0) return 'held';
    const deputation: Deputation = { name: undefined, fragment: '', wardNames: new Map() };
    for (const { deputyId, envelope, change, isOffer, wards } of readable) {
      const content = await open({ deputyId, envelope, keyFile });
      const secret = content && parseFragment(content.secret);
      if (!secret) continue;
      const to = destinationOf(deputyId, content, [addressKey(secret, deputyId)], change);
      if (to.address !== order.address) continue;
      if (memory && !(await memory.admits(deputyId, to, { isTentative: isOffer }))) continue;
      deputation.fragment += content.secret;
      if (to.counter === 0) deputation.name = content.name;
      for (const [personId, name] of wardNamesIn(secret, wards)) deputation.wardNames.set(personId, name);
    }
    return deputation.fragment ? deputyLetter(order, deputation, parts.publicUrl) : 'unusable';
  }

  async function toConfirmer(order: ConfirmerOrder): Promise<Written> {
    const { confirmerOf, envelope } = order;
    if (keyFile === null || order.courierKeyId !== key?.keyId) return 'held';
    const content = await open({ confirmerOf, envelope, keyFile });
    return content?.address === order.address ? confirmerLetter(order, content, parts.publicUrl) : 'unusable';
  }

  async function post(writing: Promise<Written>): Promise<CourierResult> {
    // A thread that dies, or a disk that fails, says nothing about the envelope.
    const letter = await writing.catch(() => 'held' as const);
    return typeof letter === 'string' ? { outcome: letter } : mail.send(layOut(letter));
  }

  return {
    publicKey: async () => key?.publicKey ?? null,
    keyId: async () => key?.keyId ?? null,
    bounces: parts.bounces,
    post: (order) => post(toRecipient(order)),
    postToDeputy: (order) => post(toDeputy(order)),
    postToConfirmer: (order) => post(toConfirmer(order)),
  };
}
