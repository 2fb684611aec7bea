import { expect, test } from 'vitest';
import { allOf, anyOf, buildTimeline, formatCountdown, formatZone, formatZoneGap } from '..';
import { death, every, NOW, on, to, TORONTO, turns } from '../../test/family';

const daughter = anyOf(turns('maya', 25), allOf(turns('maya', 18), death()));

test('a send is given with each person’s age and clock, and the owner’s', () => {
  const { sends } = buildTimeline(allOf(on('2030-03-12', '00:00', 'Australia/Sydney')), to('priya maya'));
  expect(sends).toMatchObject([
    {
      day: 'Tuesday 12 March 2030',
      countdown: 'in 3 years',
      clocks: [
        'Priya: 00:00 Sydney time',
        'Maya, aged 9: 11 March, 09:00 Toronto time',
        '11 March, 09:00 for you',
      ],
    },
  ]);
});

test('supposing a death redraws the line', () => {
  const dayIf = (whatIf) => buildTimeline(daughter, to('maya'), whatIf).sends.map(({ day }) => day);
  expect(dayIf({})).toEqual(['Wednesday 17 May 2045']);
  expect(dayIf({ death: '2030-01-01' })).toEqual(['Monday 17 May 2038']);
  expect(dayIf({ death: '2040-01-01' })).toEqual(['Sunday 15 January 2040']);
  expect(dayIf({ death: 'unfinished' })).toEqual(['Wednesday 17 May 2045']);
});

test('the line is marked in round years, or in months when it is short', () => {
  const labels = (tree) => buildTimeline(tree, to('maya')).ticks.map(({ label }) => label);
  expect(labels(daughter)).toEqual(['2030', '2035', '2040', '2045']);
  expect(labels(allOf(every('weekly', '2027-01-11')))).toEqual(['Feb', 'Mar', 'Apr']);
});

test.each([
  ['2027-01-10T12:00:00Z', 'now'],
  ['2027-01-10T12:00:30Z', 'in 1 minute'],
  ['2027-01-10T12:10:00Z', 'in 10 minutes'],
  ['2027-02-23T12:00:00Z', 'in 44 days'],
  ['2028-06-10T12:00:00Z', 'in 17 months'],
  ['2038-05-17T13:00:00Z', 'in 11 years'],
  ['2027-01-07T12:00:00Z', '3 days ago'],
])('%s is %s', (instant, words) => {
  expect(formatCountdown(instant, NOW)).toBe(words);
});

test('zones are named by city, and by their distance from the owner', () => {
  expect(['Asia/Calcutta', 'America/Argentina/Buenos_Aires', 'UTC', 'Etc/GMT+5'].map(formatZone)).toEqual([
    'Kolkata time',
    'Buenos Aires time',
    'UTC',
    'UTC−5',
  ]);
  expect(formatZoneGap('Asia/Kolkata', { timeZone: TORONTO }, NOW)).toBe('10 h 30 min ahead of you');
  expect(formatZoneGap('America/Los_Angeles', { timeZone: TORONTO }, NOW)).toBe('3 h behind you');
});
