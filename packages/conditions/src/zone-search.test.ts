import { rawTimeZones } from '@vvo/tzdb';
import { expect, test } from 'vitest';
import { searchZones } from './zone-search';

test.each([
  ['Mumbai', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
  ['Bombay', 'Asia/Kolkata'],
  ['India', 'Asia/Kolkata'],
  ['Kiev', 'Europe/Kyiv'],
  ['Kyiv', 'Europe/Kyiv'],
  ['sao paulo', 'America/Sao_Paulo'],
  [' SÃO  PAULO ', 'America/Sao_Paulo'],
  ['Seattle', 'America/Los_Angeles'],
  ['syd', 'Australia/Sydney'],
  ['London', 'Europe/London'],
  ['London, Ontario', 'America/Toronto'],
  ['U.K.', 'Europe/London'],
  ['Ciudad Juárez', 'America/Ciudad_Juarez'],
  ['America/New_York', 'America/New_York'],
  ['utc', 'UTC'],
  ['GMT', 'UTC'],
  ['EST', 'America/New_York'],
  ['pdt', 'America/Los_Angeles'],
  ['IST', 'Asia/Kolkata'],
  ['AEST', 'Australia/Sydney'],
  ['UTC+5:30', 'Asia/Kolkata'],
  ['gmt -8', 'America/Los_Angeles'],
  ['+0545', 'Asia/Kathmandu'],
])('“%s” finds %s first', (typed, timeZone) => {
  expect(searchZones(typed)[0]?.timeZone).toBe(timeZone);
});

test('a country with several zones offers each', () => {
  expect(
    searchZones('Australia')
      .slice(0, 4)
      .map(({ name }) => name),
  ).toEqual(['Sydney', 'Brisbane', 'Perth', 'Adelaide']);
});

test('a country’s cities come before places that only begin like it', () => {
  expect(searchZones('india', 5).map(({ timeZone }) => timeZone)).toEqual(Array(5).fill('Asia/Kolkata'));
});

test('every zone can be reached', () => {
  const unreachable = rawTimeZones.filter(
    ({ name }) => !searchZones(name).some(({ timeZone }) => timeZone === name),
  );
  expect(unreachable.map(({ name }) => name)).toEqual([]);
});

test('nothing is found for nothing, or for nonsense', () => {
  expect([searchZones('  '), searchZones('qqqq'), searchZones('constructor')]).toEqual([[], [], []]);
});
