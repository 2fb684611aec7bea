// Also bundled on its own, as the script of the courier's threads.
import {
  type CourierKey,
  type EnvelopeBinding,
  type EnvelopeContent,
  loadCourierKey,
} from '@sealpost/sealing/envelopes';
import pLimit from 'p-limit';

type Opening = EnvelopeBinding & { keyFile: string; envelope: string };

const keys = new Map<string, Promise<CourierKey>>();
/** Envelopes that are begun together finish together, and the mail server would stand idle until then. */
const aFewAtATime = pLimit(4);

/** Null if the envelope is damaged. The error could quote what it holds, so that goes no further. */
export default async function openEnvelope(opening: Opening): Promise<EnvelopeContent | null> {
  const key = keys.get(opening.keyFile) ?? loadCourierKey(opening.keyFile);
  keys.set(opening.keyFile, key);
  const { open } = await key;
  return aFewAtATime(() => open(opening, opening.envelope)).catch(() => null);
}
