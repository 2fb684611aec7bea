import { formatDay } from '@sealpost/conditions';
import type { Tone } from '@sealpost/contract/colours';
import type { Trust } from '@sealpost/contract/trusted';

/** Whether a verifier, deputy or confirmer has accepted, and when they were last heard from. */
export function trustLook(
  { answer, answeredAt, isAsked, mail }: Trust,
  timeZone: string,
): { label: string; tone: Tone } {
  const day = answeredAt && formatDay(answeredAt, timeZone);
  if (mail === 'failed' && (isAsked || answer === 'none'))
    return { label: 'Our email did not arrive', tone: 'error' };
  if (answer === 'declined') return { label: 'Would rather not', tone: 'error' };
  if (answer === 'none') return { label: 'Has not accepted yet', tone: 'warning' };
  return isAsked
    ? { label: `No answer since ${day}`, tone: 'warning' }
    : { label: `Accepted ${day}`, tone: 'success' };
}
