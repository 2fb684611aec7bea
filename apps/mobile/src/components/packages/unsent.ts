import type { Package } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import type { Tone } from '@sealpost/contract/colours';

interface UnsentWords {
  label: string;
  tone: Tone;
  line: string;
}

/** The worst that is true of a package's deliveries. Undefined once a mail server has taken them all. */
export function unsentWords({ state, unsent }: Pick<Package, 'state' | 'unsent'>): UnsentWords | undefined {
  if (!unsent) return undefined;
  const { failed, delayed, sending, ended } = unsent;
  if (failed > 0)
    return { label: 'Failed', tone: 'error', line: `${countOf(failed, 'email')} could not be sent` };
  if (delayed > 0)
    return { label: 'Delayed', tone: 'error', line: `${countOf(delayed, 'email')} could not go yet` };
  if (sending > 0)
    return { label: 'Sending', tone: 'warning', line: `${countOf(sending, 'email')} about to go` };
  // On a package that goes on, this is old news which nothing would ever clear.
  if (state !== 'delivered') return undefined;
  return { label: 'Ended', tone: 'neutral', line: `${countOf(ended, 'email')} never went` };
}
