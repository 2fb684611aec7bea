import { loadCourierKey } from '@sealpost/sealing/envelopes';
import type { Mailer } from '../platform/mail/mailer';
import { layOut } from '../platform/mail/layout';
import type { Courier } from '../platform/mail/courier';
import { linkLetter } from './link-letter';
import openEnvelope from './open-envelope';

export { generateCourierKey as newCourierKeyFile } from '@sealpost/sealing/envelopes';

interface CourierParts {
  /** The text of the key file, or null if it is missing. */
  keyFile: string | null;
  mail: Mailer;
  /** Where links lead. It is the courier's own setting, never taken from an order. */
  publicUrl: string;
  /** Where envelopes are opened, if not on this thread. */
  open?: typeof openEnvelope;
}

/** Rejects if the key file is not a courier key. */
export async function localCourier(parts: CourierParts): Promise<Courier> {
  const { keyFile, mail, open = openEnvelope } = parts;
  const key = keyFile === null ? null : await loadCourierKey(keyFile);
  return {
    publicKey: async () => key?.publicKey ?? null,
    keyId: async () => key?.keyId ?? null,
    async post(order) {
      if (keyFile === null || order.courierKeyId !== key?.keyId) return { outcome: 'held' };
      // A thread that dies says nothing about the envelope.
      const content = await open({ ...order, keyFile }).catch(() => 'held' as const);
      if (content === 'held') return { outcome: 'held' };
      if (content?.address !== order.address) return { outcome: 'unusable' };
      return mail.send(layOut(linkLetter(order, content, parts.publicUrl)));
    },
  };
}
