/** An entry of its own, because its tables are large: load it when a search begins. */
import { rawTimeZones } from '@vvo/tzdb';
import cities from 'city-timezones/data/cityMap.json';
import { isTimeZone } from './time/zones';
import { zoneCity } from './wording/dates';
import { asciiDigits } from './digits';

export interface Place {
  timeZone: string;
  name: string;
  /** "Ontario, Canada". */
  region: string;
}

interface Entry extends Place {
  /** Folded names that this place answers to. */
  names: string[];
  /** Folded words that narrow a search down, as in "london ontario". */
  around: string;
  weight: number;
  /** These two are set on the place that a zone is named after. The offset is that of standard time. */
  abbreviations?: string[];
  offsetMinutes?: number;
}

/** What people type, for places that the tables list otherwise. */
const ALSO_KNOWN_AS = new Map([
  ['bombay', 'mumbai'],
  ['bangalore', 'bengaluru'],
  ['madras', 'chennai'],
  ['peking', 'beijing'],
  ['nyc', 'new york'],
  ['us', 'united states'],
  ['usa', 'united states'],
  ['uae', 'united arab emirates'],
  ['uk', 'united kingdom'],
  ['britain', 'united kingdom'],
  ['england', 'united kingdom'],
  ['scotland', 'united kingdom'],
  ['wales', 'united kingdom'],
  ['holland', 'netherlands'],
]);

const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .toLowerCase()
    .replace(/[\s,_/-]+/g, ' ')
    .trim();

function listPlaces(): Entry[] {
  const entries = new Map<string, Entry>();
  const zoneWeights = new Map<string, number>();
  for (const { city, city_ascii, province, country, iso2, timezone, pop } of cities) {
    if (!timezone || !isTimeZone(timezone)) continue;
    const name = fold(city_ascii);
    const region = province && province !== city ? `${province}, ${country}` : country;
    const entry = {
      timeZone: timezone,
      name: city,
      region,
      names: [name],
      around: fold(region),
      weight: pop,
    };
    const key = `${name} ${iso2}`;
    const namesake = entries.get(key);
    // The largest of a country's namesakes holds the plain key, by which the zone table below finds it.
    const [larger, smaller] = namesake && namesake.weight >= pop ? [namesake, entry] : [entry, namesake];
    entries.set(key, larger);
    if (smaller) entries.set(`${key} ${smaller.region}`, smaller);
    zoneWeights.set(timezone, (zoneWeights.get(timezone) ?? 0) + pop);
  }

  // The zone table is kept up to date and the city table is not, so it has the last word.
  for (const zone of rawTimeZones) {
    const { name: timeZone, group, mainCities, countryName, countryCode, alternativeName } = zone;
    if (!isTimeZone(timeZone)) continue;
    const country = fold(countryName);
    const capital = zoneCity(timeZone);
    for (const name of [...mainCities.filter(Boolean), capital]) {
      const key = `${fold(name)} ${countryCode}`;
      const known = entries.get(key);
      const entry = known ?? { region: countryName, around: country, weight: 0 };
      entries.set(key, { ...entry, timeZone, name, names: [fold(name)] });
    }
    const entry = entries.get(`${fold(capital)} ${countryCode}`);
    if (!entry) continue;
    const formerNames = group.map((alias) => alias.slice(alias.lastIndexOf('/') + 1));
    entry.names.push(country, ...[timeZone, alternativeName, ...formerNames].map(fold));
    entry.abbreviations = [zone.abbreviation, zone.dstAbbreviation ?? ''].map(fold);
    entry.offsetMinutes = zone.rawOffsetInMinutes;
    entry.weight = Math.max(entry.weight, zoneWeights.get(timeZone) ?? 0);
  }

  const utc = { timeZone: 'UTC', name: 'UTC', region: 'Universal time', around: '', weight: Infinity };
  return [
    ...entries.values(),
    { ...utc, names: ['utc'], abbreviations: ['utc', 'gmt'], offsetMinutes: 0 },
  ].sort((a, b) => b.weight - a.weight);
}

let places: Entry[] | undefined;

/** The tests for a match, the closest first. */
const matchers = (query: string): Array<(entry: Entry) => boolean> => [
  ({ abbreviations }) => abbreviations?.includes(query) === true,
  ({ names }) => names[0] === query,
  ({ names }) => names.includes(query),
  ({ around }) => ` ${around}`.endsWith(` ${query}`),
  ({ names }) => names[0]?.startsWith(query) === true,
  ({ names, around }) => {
    const words = ` ${names[0]} ${around}`;
    return query.split(' ').every((word) => words.includes(` ${word}`));
  },
  ({ names }) => names.some((name) => name.startsWith(query)),
];

/** The minutes in "UTC+5:30" or "GMT -8". */
function offsetIn(typed: string): number | undefined {
  const [, sign, hours, minutes = 0] =
    /^(?:utc|gmt)? *([-+−]) *(\d\d?)(?::?([0-5]\d))?$/i.exec(asciiDigits(typed).trim()) ?? [];
  return sign ? (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)) : undefined;
}

/** Finds zones by city, former name, province, country, abbreviation or offset, whatever the case and accents. */
export function searchZones(typed: string, limit = 30): Place[] {
  const query = ALSO_KNOWN_AS.get(fold(typed)) ?? fold(typed);
  if (query === '') return [];
  places ??= listPlaces();
  const found = new Set<Entry>();
  const offset = offsetIn(typed);
  const atOffset = ({ offsetMinutes }: Entry) => offsetMinutes === offset;
  for (const matches of offset === undefined ? matchers(query) : [atOffset]) {
    for (const entry of places) if (found.size < limit && matches(entry)) found.add(entry);
  }
  return [...found].map(({ timeZone, name, region }) => ({ timeZone, name, region }));
}
