import moment from 'moment-timezone';
import { DAY, type Instant, MINUTE, millisOf, utcClock, utcMillis } from './calendar';

/**
 * Zone rules come from the data shipped with this package and never from the runtime, whose copy
 * can be years old and differs between phone, browser and server.
 */
export const ZONE_DATA_VERSION: string = moment.tz.dataVersion;

let zoneNames: Set<string> | undefined;

export function isTimeZone(timeZone: string): boolean {
  zoneNames ??= new Set(moment.tz.names());
  return zoneNames.has(timeZone);
}

// The library rewrites a name on every look-up, which costs more than finding the offset.
const rules = new Map<string, moment.MomentZone>();

/** How far the zone's clocks are ahead of UTC at that moment, in milliseconds. */
export function offsetAt(millis: number, timeZone: string): number {
  const zone = rules.get(timeZone) ?? moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`Unknown time zone: ${timeZone}`);
  rules.set(timeZone, zone);
  return -Math.round(zone.utcOffset(millis) * MINUTE) || 0;
}

/** What calendars and clocks in the zone show at that moment. */
export function clockAt(instant: Instant, timeZone: string): { date: string; time: string } {
  const millis = millisOf(instant);
  return utcClock(millis + offsetAt(millis, timeZone));
}

interface ResolvedTime {
  millis: number;
  /** Set when the clocks change across that time. */
  oddity?: 'skipped' | 'repeated';
}

/** A skipped time moves forward by the gap; a repeated one means its first pass. */
export function resolveWallTime(date: string, time: string, timeZone: string): ResolvedTime {
  const wall = utcMillis(date, time);
  const before = offsetAt(wall - DAY, timeZone);
  const after = offsetAt(wall + DAY, timeZone);
  if (before === after) return { millis: wall - before };

  const fitsBefore = offsetAt(wall - before, timeZone) === before;
  const fitsAfter = offsetAt(wall - after, timeZone) === after;
  if (fitsBefore === fitsAfter) return { millis: wall - before, oddity: fitsBefore ? 'repeated' : 'skipped' };
  return { millis: wall - (fitsBefore ? before : after) };
}

/** The moment at which clocks in the zone show this date and time. */
export const instantOf = (date: string, time: string, timeZone: string): Date =>
  new Date(resolveWallTime(date, time, timeZone).millis);
