// Where the courier may mail a secret: to the address in its envelope, or to one that a deputy has proved.
import type { ProvedChange } from '@sealpost/contract/deputies';
import { isProvedBy, type Key } from '@sealpost/sealing';
import type { EnvelopeContent } from '@sealpost/sealing/envelopes';

export interface Destination {
  epoch: number;
  /** 0 for the envelope's own address. */
  counter: number;
  address: string;
  forAnother?: boolean;
}

/** The change, if one of `keys` proves it and the owner has not settled the address since. Otherwise the envelope's. */
export function destinationOf(
  subjectId: string,
  { address, epoch = 0 }: EnvelopeContent,
  keys: Key[],
  change: ProvedChange | undefined,
): Destination {
  const holds =
    change?.subjectId === subjectId && change.epoch >= epoch && keys.some((key) => isProvedBy(key, change));
  return holds ? change : { epoch, counter: 0, address };
}
