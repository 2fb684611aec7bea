import { envelopeKeyId } from '@sealpost/sealing/envelopes';

/** Tells from the first 24 characters of an envelope, which name its key, whether the courier could not open it. */
export function sealedToOtherKey(envelopeStart: string | null, keyId: string | null): boolean {
  try {
    return !envelopeStart || envelopeKeyId(envelopeStart) !== keyId;
  } catch {
    return true;
  }
}
