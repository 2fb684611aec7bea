import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isBirthDate, isRepeat, nextBirthdayYear, occasionsOf, occasionWithKey } from '..';
import { birthdays, every, facts, NOW } from '../../test/family';
import { soundCondition } from '../../test/random-trees';

const keyed = (repeat, birthDates, span) =>
  occasionsOf(repeat, birthDates, span).map(({ key, date }) => [key, date]);

test('a birthday keeps its key when the birth date, the clock or the ages change', () => {
  const planned = birthdays('lily', { fromAge: 5, toAge: 6 });
  expect(keyed(planned, { lily: '2022-09-06' }, {})).toEqual([
    [5, '2027-09-06'],
    [6, '2028-09-06'],
  ]);
  const changed = birthdays('lily', { fromAge: 6, toAge: 7, time: '00:00', timeZone: 'Asia/Manila' });
  expect(keyed(changed, { lily: '2020-02-29' }, {})).toEqual([
    [6, '2026-02-28'],
    [7, '2027-02-28'],
  ]);
});

test('birthdays with no ages keep their keys when the year of birth is learnt', () => {
  for (const lola of ['--02-11', '1954-02-11'])
    expect(keyed(birthdays('lola'), { lola }, { from: NOW, limit: 1 })).toEqual([[2027, '2027-02-11']]);
});

test('a repeat that is unfinished, or lacks a birth date or year, has no occasions', () => {
  for (const repeat of [every('weekly', ''), birthdays('ana'), birthdays('lola', { toAge: 90 })]) {
    expect(occasionsOf(repeat, facts.birthDates, {})).toEqual([]);
    expect(occasionWithKey(repeat, facts.birthDates, 80)).toBeUndefined();
  }
});

test('a span holds both its ends, and a key finds an occasion only if the repeat has it', () => {
  fc.assert(
    fc.property(soundCondition.filter(isRepeat), (repeat) => {
      const find = (key) => occasionWithKey(repeat, facts.birthDates, key);
      const listed = occasionsOf(repeat, facts.birthDates, { limit: 30 });
      fc.pre(listed.length > 0);
      const [first, last] = [listed[0], listed.at(-1)];
      expect(listed.map(({ key }) => find(key))).toEqual(listed);
      expect([find(first.key - 1), find(1e6)]).toEqual([undefined, undefined]);
      expect(find(last.key + 1)).toEqual(
        occasionsOf(repeat, facts.birthDates, { from: last.millis + 1, limit: 1 })[0],
      );
      const span = (inset) => ({ from: first.millis + inset, until: last.millis - inset });
      expect(occasionsOf(repeat, facts.birthDates, span(0))).toEqual(listed);
      expect(occasionsOf(repeat, facts.birthDates, span(1))).toEqual(listed.slice(1, -1));
    }),
    { seed: 2027, numRuns: 200 },
  );
});

test('the next birthday goes by their own clock, and is never the day of birth', () => {
  const at = (time, timeZone = 'America/Toronto') => ({ time, timeZone });
  expect(nextBirthdayYear('--01-10', at('09:00'), NOW)).toBe(2027);
  expect(nextBirthdayYear('--01-10', at('00:00'), NOW)).toBe(2028);
  expect(nextBirthdayYear('2027-01-10', at('09:00'), NOW)).toBe(2028);
  expect(nextBirthdayYear('--12-31', at('23:00'), '2027-01-01T01:00:00Z')).toBe(2026);
});

test('a birth date with no year is still a real day', () => {
  const typed = ['--02-29', '--02-30', '--13-01', '--2-11', '---', '-- 02-11', '--02-11 ', '2023-02-29'];
  expect(typed.filter(isBirthDate)).toEqual(['--02-29']);
});
