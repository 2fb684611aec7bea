import { countOf, formatMoment, type Reader } from '@sealpost/conditions';
import type { Verification } from '@sealpost/contract';
import type { Tone } from '@sealpost/contract/colours';

/** Where a report stands, as a chip and as a sentence about what happens next. */
export function reportStanding(
  report: Verification,
  paused: boolean,
  reader: Reader,
): { label: string; tone: Tone; next: string } {
  const { state, cancellable, waitingUntil, quorum, confirmedBy } = report;
  const missing = quorum - confirmedBy.length;
  if (state === 'cancelled')
    return { label: 'Cancelled', tone: 'neutral', next: 'Every answer was cleared.' };
  if (state === 'rejected')
    return { label: 'Closed', tone: 'neutral', next: 'It was taken back, or not confirmed in time.' };
  if (state === 'confirmed') {
    const next = cancellable
      ? 'The wait is over. You can still cancel whatever has not been sent.'
      : 'The wait ended without a cancel.';
    return { label: 'Confirmed', tone: 'error', next };
  }
  if (waitingUntil) {
    const next = `Unless you cancel by ${formatMoment(new Date(waitingUntil), reader)}, your death counts as confirmed.`;
    return { label: 'Waiting', tone: 'error', next };
  }
  const pending = { label: 'Pending verification', tone: 'warning' } as const;
  if (paused) return { ...pending, next: 'No wait runs while the package is paused.' };
  if (missing > 0)
    return { ...pending, next: `${countOf(missing, 'more confirmation')} would start the wait.` };
  return { ...pending, next: 'The wait begins once our warning email to you has gone.' };
}
