import type { Slip } from '@sealpost/client';
import { clockAt } from '@sealpost/conditions';
import { digestOf } from '@sealpost/sealing';
import { createEvents, type DateArray, type EventAttributes } from 'ics';

const YEARS_A_DISK = 5;

interface Holding {
  recipient: string;
  sender: string;
  slips: Slip[];
  now: Date;
}

/** A whole day, so that it is the slip's own date wherever the holder lives. */
function wholeDay(date: string) {
  const next = new Date(Date.parse(date) + 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  const parts = (day: string) => day.split('-').map(Number) as DateArray;
  return { start: parts(date), end: parts(next), transp: 'TRANSPARENT' } as const;
}

/** The same in every later file, so that a calendar moves an entry instead of adding another. */
const uidOf = (...parts: string[]) => `${digestOf(parts.join(' '))}@sealpost`;

/** The holder's dates. It has no slip's words, and nothing of what the slips open. */
export function calendarFile({ recipient, sender, slips, now }: Holding): string {
  const dated = slips.flatMap(({ at, proviso, timeZone, label, planned, occasion }): EventAttributes[] => {
    if (!at) return [];
    // The condition comes first, since a calendar cuts a long title short.
    const title = `${proviso ? `Only ${proviso}: give` : 'Give'} ${recipient} a sealed slip from ${sender}`;
    return [
      {
        ...wholeDay(clockAt(at, timeZone).date),
        uid: uidOf(planned.originId ?? planned.id, occasion, recipient),
        title,
        description: `It is labelled “${label}”. Give it with a copy of the ZIP file. The cover sheet says how to open it.`,
        alarms: [
          { action: 'display', description: `${title} in a week`, trigger: { days: 7, before: true } },
        ],
      },
    ];
  });
  const renewal: EventAttributes = {
    ...wholeDay(`${now.getUTCFullYear() + YEARS_A_DISK}-${now.toISOString().slice(5, 7)}-01`),
    recurrenceRule: `FREQ=YEARLY;INTERVAL=${YEARS_A_DISK}`,
    uid: uidOf(sender, recipient),
    title: `Copy ${recipient}’s sealed copy to a new disk`,
    description: `Disks wear out. Keep the ZIP file from ${sender} in two places until the last slip has been opened.`,
  };
  const { error, value } = createEvents([...dated, renewal], { productId: 'Sealpost' });
  if (!value) throw error;
  return value;
}
