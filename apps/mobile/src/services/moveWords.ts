import type { CopyStanding, PackageNote, PersonNote, ReviewedPackage, Person } from '@sealpost/client';
import { countOf, formatDay, formatMoment, type Reader } from '@sealpost/conditions';

export function copyStandingLine(standing: CopyStanding, { timeZone }: Reader): string {
  if (standing.is === 'missing') return 'No copy has been made yet.';
  const made = `Made on ${formatDay(standing.madeAt, timeZone)}`;
  return standing.is === 'current' ? `${made}, and up to date.` : `${made}. It is out of date.`;
}

export const PACKAGE_NOTES: Record<PackageNote, string> = {
  'was-paused': 'It was paused when the copy was made.',
  'not-as-sealed':
    'The old server did not have it as you last sealed it. Check its days and its people first.',
  'lost-items': 'Something that it held did not come with it.',
  'death-report': 'A report that you had died, or a silence, stood on it. That has not come with it.',
  'event-held': 'Someone had just said that its event has happened. They will have to say so again.',
  unsent:
    'One of its sends had not reached everyone, and that one will not go from here. To send it, duplicate the package.',
};

export const PERSON_NOTES: Record<PersonNote, (person: Person) => string> = {
  'address-moved': ({ name, email }) =>
    `A deputy had given ${name} a new address${email ? `, ${email}` : ''}. Their mail now goes there.`,
  'address-waiting': ({ name }) =>
    `A deputy had asked for a new address for ${name}, which had not taken effect. Check the address.`,
  'mail-stopped': ({ name }) =>
    `${name} had stopped mail from you. This server does not know that, so ask them before you resume anything for them.`,
  'deputy-moved': ({ name }) =>
    `A deputy for ${name} had moved their role to another address, and is not invited. Name whoever holds it now.`,
};

/** What resuming a package does, and what is in doubt about it. */
export function resumeLines(reviewed: ReviewedPackage, recipients: string, reader: Reader) {
  const { sentItemIds, missedAt, mayRepeat, nextAt, ends, canResume, notes } = reviewed;
  const missed =
    missedAt &&
    `A send fell due on ${formatDay(missedAt, reader.timeZone)}, and this copy does not show it as sent.`;
  const goesNow = sentItemIds.length > 0;
  const doubts = notes.map((note) => PACKAGE_NOTES[note]);
  if (missed && goesNow) doubts.unshift(`${missed} If the old server sent it, it would go twice.`);
  else if (mayRepeat)
    doubts.unshift(
      `${missed} If the old server sent it, take that item out before you resume, or it goes twice.`,
    );
  else if (missed) doubts.unshift(`${missed} It is skipped here.`);

  if (!canResume) return { effect: 'It can’t be resumed as it is. Open it to see what it needs.', doubts };
  if (goesNow)
    return { effect: `Sends ${countOf(sentItemIds.length, 'item')} to ${recipients} at once.`, doubts };
  if (ends) return { effect: 'Its last day has passed, so resuming finishes it and sends nothing.', doubts };
  const next = nextAt
    ? `Next goes to ${recipients} on ${formatMoment(nextAt, reader)}.`
    : `Waits for its conditions, then goes to ${recipients}.`;
  return { effect: next, doubts };
}
