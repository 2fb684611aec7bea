import { courierKeyId } from '@sealpost/sealing';
import { envelopeKeyId } from '@sealpost/sealing/envelopes';
import type { Context } from '../platform/context';

/** The id of the key that the courier holds now, or null while it has none or is away. */
export async function presentCourierKeyId({ courier }: Pick<Context, 'courier'>): Promise<string | null> {
  const publicKey = await courier.publicKey();
  return publicKey && courierKeyId(publicKey);
}

/** Tells from the first 24 characters of an envelope, which name its key, whether the courier could not open it. */
export function sealedToOtherKey(envelopeStart: string | null, keyId: string | null): boolean {
  try {
    return !envelopeStart || envelopeKeyId(envelopeStart) !== keyId;
  } catch {
    return true;
  }
}
