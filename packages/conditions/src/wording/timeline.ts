import { factsOf, personIn } from '../problems/problem';
import { upcomingDeliveries } from '../schedule/sends';
import { ageIfKnown } from '../time/birth-dates';
import { dateFrom, dateParts, DAY, millisOf, monthsAfter } from '../time/calendar';
import { clockAt, instantOf } from '../time/zones';
import type { ConditionTree } from '../tree/schema';
import { formatCountdown, formatDate, formatOwnClock, formatTime, formatZone } from './dates';
import { nameOf, type WordingContext } from './names';
import { suppose, type Undated, type WhatIf } from './what-if';

export interface TimelineSend {
  at: Date;
  /** From 0 at today to 1 at the end of the line. */
  position: number;
  /** In the first recipient's zone. */
  day: string;
  countdown: string;
  /** The items run out before it, so it is skipped unless more are added. */
  isEmpty: boolean;
  /** What is planned for this very send. */
  itemIds?: string[];
  /** "Maya, aged 18: 09:00 Toronto time", then "14:00 for you". */
  clocks: string[];
}

export interface Timeline {
  sends: TimelineSend[];
  /** Whether more sends follow those listed. */
  continues: boolean;
  ticks: Array<{ label: string; position: number }>;
  supposed: Array<{ kind: Undated['kind']; position: number }>;
}

const MOST_SENDS = 12;
const MOST_PEOPLE = 3;
const MOST_TICKS = 5;
const TICK_MONTHS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600, 1200];

function describeSend(at: Date, context: WordingContext) {
  const { reader, recipientIds } = context;
  const zoneOf = (id: string | undefined) => personIn(context, id)?.timeZone ?? reader.timeZone;
  const mainZone = zoneOf(recipientIds[0]);
  const main = clockAt(at, mainZone);

  const clocks = recipientIds.slice(0, MOST_PEOPLE).map((id) => {
    const { date, time } = clockAt(at, zoneOf(id));
    const years = ageIfKnown(personIn(context, id)?.birthDate, date);
    const age = years === undefined ? '' : `, aged ${years}`;
    const otherDay = date === main.date ? '' : `${formatDate(date, 'dayMonth')}, `;
    return `${nameOf(id, context)}${age}: ${otherDay}${formatTime(time, reader.hour12)} ${formatZone(zoneOf(id))}`;
  });
  const own =
    clocks.length > 0
      ? formatOwnClock(at, mainZone, reader)
      : `${formatTime(main.time, reader.hour12)} for you`;
  return {
    at,
    day: formatDate(main.date, 'weekday'),
    countdown: formatCountdown(at, context.now),
    clocks: own ? [...clocks, own] : clocks,
  };
}

/** Round years, or months when the line is short. */
function ticksBetween(start: number, end: number, timeZone: string) {
  const months = (end - start) / (30.44 * DAY);
  const step = TICK_MONTHS.find((size) => months / size <= MOST_TICKS) ?? months;
  const { year, month } = dateParts(clockAt(start, timeZone).date);
  const first = monthsAfter(dateFrom(year, month, 1), step - ((year * 12 + month - 1) % step));
  return Array.from({ length: MOST_TICKS }, (_, index) => {
    const date = monthsAfter(first, index * step);
    const label = date.endsWith('-01-01') ? date.slice(0, 4) : formatDate(date, 'month');
    return { label, millis: instantOf(date, '00:00', timeZone).getTime() };
  }).filter(({ millis }) => millis <= end);
}

/** The next sends, placed on a line that starts today. */
export function buildTimeline(tree: ConditionTree, context: WordingContext, whatIf: WhatIf = {}): Timeline {
  const { facts, supposed } = suppose(tree, factsOf(context), whatIf, context);
  const start = millisOf(context.now);
  // Repeats that fell in a pause are skipped, so none behind today is drawn.
  const evaluatedUntil = Math.max(start - 1, millisOf(facts.evaluatedUntil ?? 0));
  // A one-time send whose moment has passed goes now, and takes in a repeat that falls now too.
  const upcoming = upcomingDeliveries(tree, { ...facts, evaluatedUntil }, MOST_SENDS + 2);
  const moments = [...new Set(upcoming.map((at) => Math.max(start, at.getTime())))].map((at) => new Date(at));
  const shown = moments.slice(0, MOST_SENDS);
  const last = Math.max(start + 60 * DAY, ...shown.map(Number), ...supposed.map(({ millis }) => millis));
  const end = last + (last - start) * 0.08;
  const place = (millis: number) => Math.max(0, (millis - start) / (end - start));

  return {
    sends: shown.map((at, index) => ({
      ...describeSend(at, context),
      position: place(at.getTime()),
      isEmpty: context.planned
        ? !context.planned.has(at.getTime())
        : index >= (context.saved?.sendsLeft ?? Infinity),
      itemIds: context.planned?.get(at.getTime()),
    })),
    continues: moments.length > shown.length,
    ticks: ticksBetween(start, end, context.reader.timeZone).map(({ label, millis }) => ({
      label,
      position: place(millis),
    })),
    supposed: supposed.map(({ kind, millis }) => ({ kind, position: place(millis) })),
  };
}
