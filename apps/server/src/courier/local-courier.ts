import { envelopeKeyId, loadCourierKey } from '@sealpost/sealing/envelopes';
import { setImmediate as breathe } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Mailer } from '../adapters/mail/mailer';
import { layOut } from '../mail/layout';
import type { Courier } from './courier';
import { linkLetter } from './link-letter';

export { generateCourierKey as newCourierKeyFile } from '@sealpost/sealing/envelopes';

interface CourierParts {
  /** The text of the key file, or null if it is missing. */
  keyFile: string | null;
  mail: Mailer;
  /** Where links lead. It is the courier's own setting, never taken from an order. */
  publicUrl: string;
}

/** Rejects if the key file is not a courier key. */
export async function localCourier(parts: CourierParts): Promise<Courier> {
  const key = parts.keyFile === null ? null : await loadCourierKey(parts.keyFile);
  // Opening takes milliseconds of this thread, so requests get a turn between one envelope and the next.
  const oneAtATime = pLimit(1);
  return {
    publicKey: async () => key?.publicKey ?? null,
    async post(order) {
      if (!key) return { outcome: 'held' };
      let mail;
      try {
        if (envelopeKeyId(order.envelope) !== key.keyId) return { outcome: 'held' };
        const content = await oneAtATime(() => breathe().then(() => key.open(order, order.envelope)));
        if (content.address !== order.address) return { outcome: 'unusable' };
        mail = layOut(linkLetter(order, content, parts.publicUrl));
      } catch {
        // The error could quote what the envelope holds, so it goes no further.
        return { outcome: 'unusable' };
      }
      const { outcome } = await parts.mail.send(mail);
      return { outcome };
    },
  };
}
